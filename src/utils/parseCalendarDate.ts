import { isMatch } from 'date-fns/isMatch';
import { isValid } from 'date-fns/isValid';
import { lightFormat } from 'date-fns/lightFormat';
import { parse } from 'date-fns/parse';

import type { ParseResult } from '../types/parsing';
import { normalizeTypedText } from './typedText';

export type DateErrorCode = 'empty' | 'malformed' | 'ambiguousOrder' | 'nonexistent';

const MONTH_NAME = '[a-z]{3,}';

/** The patterns require four-digit years and three-letter months; date-fns would accept less. */
const NOTATIONS = [
  { pattern: /^\d{4} \d\d? \d\d?$/, formats: ['yyyy M d'] },
  { pattern: /^20\d{6}$/, formats: ['yyyyMMdd'] },
  { pattern: /^\d\d? \d\d? \d{4}$/, formats: ['d M yyyy', 'M d yyyy'] },
  { pattern: new RegExp(`^\\d\\d? ${MONTH_NAME} \\d{4}$`), formats: ['d MMMM yyyy'] },
  { pattern: new RegExp(`^${MONTH_NAME} \\d\\d? \\d{4}$`), formats: ['MMMM d yyyy'] },
  { pattern: new RegExp(`^\\d{4} ${MONTH_NAME} \\d\\d?$`), formats: ['yyyy MMMM d'] },
];

/** Returns the `yyyy-MM-dd` date that a calendar in the device's time zone shows. */
export function toCalendarDate(time: Date | number): string {
  return lightFormat(time, 'yyyy-MM-dd');
}

/** Leaves the day, month and year in lower case, with one space between them. */
function normalizeDateText(text: string): string {
  return normalizeTypedText(text)
    .toLowerCase()
    .replace(/(\d)(st|nd|rd|th)\b/, '$1')
    .replace(/[a-z]+/g, (word) => (word === 'sept' ? ' sep ' : ` ${word} `))
    .replace(/[-/., ]+/g, ' ')
    .trim();
}

/** Returns a `yyyy-MM-dd` date, which is the same in every time zone. */
export function parseCalendarDate(text: string): ParseResult<{ date: string }, DateErrorCode> {
  const dateText = normalizeDateText(text);
  if (dateText === '') return { isValid: false, errorCode: 'empty' };

  const notation = NOTATIONS.find(({ pattern }) => pattern.test(dateText));
  const monthName = /[a-z]+/.exec(dateText)?.[0];
  if (!notation || (monthName && !isMatch(monthName, 'MMMM'))) {
    return { isValid: false, errorCode: 'malformed' };
  }

  const dates = notation.formats
    .map((format) => parse(dateText, format, 0))
    .filter(isValid)
    .map(toCalendarDate);
  if (dates.length === 0) return { isValid: false, errorCode: 'nonexistent' };
  if (new Set(dates).size > 1) return { isValid: false, errorCode: 'ambiguousOrder' };
  return { isValid: true, date: dates[0] };
}
