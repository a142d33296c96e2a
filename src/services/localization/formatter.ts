import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import { parseISO } from 'date-fns/parseISO';
import type { i18n } from 'i18next';

import type { Coordinates } from '../../types/location';
import type { Device } from '../../types/platform';

const MINUS_SIGN = '−';

/** Numbers and dates in the device's locale. Times are Unix milliseconds. */
export interface Formatter {
  /** `51,482`, `−0.10` */
  formatNumber(value: number, fractionDigits?: number): string;
  /** `+8.35`, `−114`, `0` */
  formatSignedNumber(value: number, fractionDigits?: number): string;
  /** `40.0150°N 105.2705°W` */
  formatCoordinates(coordinates: Coordinates, fractionDigits?: number): string;
  /** `09:14` */
  formatTime(timeMs: number): string;
  /** `09:14:07` */
  formatTimeWithSeconds(timeMs: number): string;
  /** `4 Jan` */
  formatDayAndMonth(timeMs: number): string;
  /** `4 Jan 2027` */
  formatDate(timeMs: number): string;
  /** `1 Jan 2017` for `2017-01-01`, in every time zone */
  formatCalendarDate(calendarDate: string): string;
  /** `Today`, `Yesterday` or the date */
  formatRelativeDay(timeMs: number, currentTimeMs: number): string;
  /** `12 s`, `42 min`, `1 h 48 min` */
  formatDuration(durationMs: number): string;
  /** `40 m`, `1.2 km` */
  formatDistance(distanceM: number): string;
}

export function createFormatter({ locale, uses24HourClock }: Device, { t }: i18n): Formatter {
  // Constructing an Intl formatter crosses into native code on Hermes, so instances are reused.
  const numberFormats = new Map<number, Intl.NumberFormat>();

  function formatMagnitude(value: number, fractionDigits: number): string {
    const numberFormat =
      numberFormats.get(fractionDigits) ??
      new Intl.NumberFormat(locale, {
        minimumFractionDigits: fractionDigits,
        maximumFractionDigits: fractionDigits,
      });
    numberFormats.set(fractionDigits, numberFormat);
    return numberFormat.format(Math.abs(value));
  }

  // Hermes on iOS lacks the `signDisplay` option. A value that rounds to zero has no sign.
  function formatWithSign(value: number, fractionDigits: number, positiveSign: string): string {
    const magnitude = formatMagnitude(value, fractionDigits);
    if (Number(value.toFixed(fractionDigits)) === 0) return magnitude;
    return (value < 0 ? MINUS_SIGN : positiveSign) + magnitude;
  }

  function formatNumber(value: number, fractionDigits = 0): string {
    return formatWithSign(value, fractionDigits, '');
  }

  // Not cached: an instance keeps the time zone of its construction, and travelers change zones.
  function formatDateTime(timeMs: number, options: Intl.DateTimeFormatOptions): string {
    return new Intl.DateTimeFormat(locale, options).format(timeMs);
  }

  function formatDate(timeMs: number): string {
    return formatDateTime(timeMs, { day: 'numeric', month: 'short', year: 'numeric' });
  }

  // Not `timeStyle`: with it, Hermes on iOS ignores `hourCycle`.
  const timeOptions: Intl.DateTimeFormatOptions = {
    hour: uses24HourClock ? '2-digit' : 'numeric',
    minute: '2-digit',
    ...(uses24HourClock !== null && { hourCycle: uses24HourClock ? 'h23' : 'h12' }),
  };

  return {
    formatNumber,
    formatDate,

    formatSignedNumber: (value, fractionDigits = 0) => formatWithSign(value, fractionDigits, '+'),

    formatCoordinates({ lat, lon }, fractionDigits = 4) {
      const latitudeHemisphere = t(lat < 0 ? 'hemisphere.south' : 'hemisphere.north');
      const longitudeHemisphere = t(lon < 0 ? 'hemisphere.west' : 'hemisphere.east');
      const latitude = `${formatMagnitude(lat, fractionDigits)}°${latitudeHemisphere}`;
      const longitude = `${formatMagnitude(lon, fractionDigits)}°${longitudeHemisphere}`;
      return `${latitude} ${longitude}`;
    },

    formatTime: (timeMs) => formatDateTime(timeMs, timeOptions),

    formatTimeWithSeconds: (timeMs) =>
      formatDateTime(timeMs, { ...timeOptions, second: '2-digit' }),

    formatDayAndMonth: (timeMs) => formatDateTime(timeMs, { day: 'numeric', month: 'short' }),

    formatCalendarDate: (calendarDate) => formatDate(parseISO(calendarDate).getTime()),

    formatRelativeDay(timeMs, currentTimeMs) {
      const ageInDays = differenceInCalendarDays(currentTimeMs, timeMs);
      if (ageInDays === 0) return t('day.today');
      if (ageInDays === 1) return t('day.yesterday');
      return formatDate(timeMs);
    },

    formatDuration(durationMs) {
      const seconds = Math.max(0, Math.round(durationMs / 1000));
      if (seconds < 60) return t('duration.seconds', { seconds });
      const totalMinutes = Math.round(seconds / 60);
      const hours = Math.floor(totalMinutes / 60);
      const minutes = totalMinutes % 60;
      if (hours === 0) return t('duration.minutes', { minutes });
      if (minutes === 0) return t('duration.hours', { hours });
      return t('duration.hoursAndMinutes', { hours, minutes });
    },

    formatDistance(distanceM) {
      if (Math.round(distanceM) < 1000) {
        return t('distance.meters', { value: formatNumber(distanceM) });
      }
      const kilometers = Math.round(distanceM / 100) / 10;
      const fractionDigits = Number.isInteger(kilometers) ? 0 : 1;
      return t('distance.kilometers', { value: formatNumber(kilometers, fractionDigits) });
    },
  };
}
