import {
  convertDateToDecimalYear,
  convertTimeToDecimalYear,
} from '../../src/geomagnetism/decimalYear';

it.each([
  ['2017-01-01', 2017],
  ['2017-12-31', 2017 + 364 / 365],
  ['2016-07-02', 2016.5],
  ['2016-12-31', 2016 + 365 / 366],
])('converts %s to %d', (date, expectedDecimalYear) => {
  expect(convertDateToDecimalYear(date)).toBe(expectedDecimalYear);
});

it('counts whole UTC days', () => {
  expect(convertTimeToDecimalYear(Date.parse('2017-01-01T23:59:59Z'))).toBe(2017);
});
