import { groupByDay } from '../../src/utils/groupByDay';

const getTimeMs = (date: Date) => date.getTime();

test('groups change at local midnight, newest day first', () => {
  const beforeMidnight = new Date(2027, 0, 9, 23, 59, 59);
  const midnight = new Date(2027, 0, 10);
  const evening = new Date(2027, 0, 10, 20);

  expect(groupByDay([beforeMidnight, evening, midnight], getTimeMs)).toEqual([
    { dayStartMs: midnight.getTime(), items: [evening, midnight] },
    { dayStartMs: new Date(2027, 0, 9).getTime(), items: [beforeMidnight] },
  ]);
});
