import { millisecondsInDay } from 'date-fns/constants';

/** Returns year + (dayOfYear − 1) / daysInYear for the UTC date of `timeMs`. */
export function convertTimeToDecimalYear(timeMs: number): number {
  const year = new Date(timeMs).getUTCFullYear();
  const yearStartMs = Date.UTC(year, 0, 1);
  const elapsedDayCount = Math.floor((timeMs - yearStartMs) / millisecondsInDay);
  const daysInYear = (Date.UTC(year + 1, 0, 1) - yearStartMs) / millisecondsInDay;
  return year + elapsedDayCount / daysInYear;
}

/** `date` is a valid `YYYY-MM-DD`. That form parses as UTC, so the time zone has no effect. */
export function convertDateToDecimalYear(date: string): number {
  return convertTimeToDecimalYear(Date.parse(date));
}
