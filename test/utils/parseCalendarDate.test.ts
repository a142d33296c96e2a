import * as fc from 'fast-check';

import { parseCalendarDate } from '../../src/utils/parseCalendarDate';
import { PROPERTY_OPTIONS } from '../support/typedCoordinates';

describe('parseCalendarDate', () => {
  test.each([
    '2017-01-05',
    '2017/1/5',
    '2017.01.05',
    '2017. 1. 5.',
    '2017\u201301\u201305',
    '２０１７／１／５',
    '20170105',
    '5 Jan 2017',
    ' 5th january, 2017 ',
    '05-JAN-2017',
    '05JAN2017',
    'Jan. 5, 2017',
    '2017 Jan 5',
  ])('reads %j as 2017-01-05', (text) => {
    expect(parseCalendarDate(text)).toEqual({ isValid: true, date: '2017-01-05' });
  });

  test.each([
    ['25/12/2017', '2017-12-25'],
    ['12/25/2017', '2017-12-25'],
    ['05.05.2017', '2017-05-05'],
    ['5 Sept 2017', '2017-09-05'],
    ['1st August 2017', '2017-08-01'],
    ['2016-02-29', '2016-02-29'],
  ])('reads %j, which has one meaning, as %s', (text, date) => {
    expect(parseCalendarDate(text)).toEqual({ isValid: true, date });
  });

  test.each([
    ['', 'empty'],
    ['2017', 'malformed'],
    ['2017.5', 'malformed'],
    ['17-01-05', 'malformed'],
    ['5 J 2017', 'malformed'],
    ['5 janvier 2017', 'malformed'],
    ['05012017', 'malformed'],
    ['2017-01-05T23:00:00Z', 'malformed'],
    ['01/05/2017', 'ambiguousOrder'],
    ['2017-02-30', 'nonexistent'],
    ['2017-02-29', 'nonexistent'],
    ['2017-13-45', 'nonexistent'],
    ['31 Jun 2017', 'nonexistent'],
  ])('refuses %j as %s', (text, errorCode) => {
    expect(parseCalendarDate(text)).toEqual({ isValid: false, errorCode });
  });

  test('reads every ISO date as itself', () => {
    const times = fc.date({ min: new Date('2012'), max: new Date('2035'), noInvalidDate: true });
    fc.assert(
      fc.property(times, (time) => {
        const date = time.toISOString().slice(0, 10);
        expect(parseCalendarDate(date)).toEqual({ isValid: true, date });
      }),
      PROPERTY_OPTIONS,
    );
  });
});
