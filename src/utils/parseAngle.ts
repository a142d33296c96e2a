import type { ParseResult } from '../types/parsing';
import { convertDecimal, DECIMAL_PATTERN, normalizeTypedText } from './typedText';

export type AngleErrorCode =
  'empty' | 'malformed' | 'misplacedDecimals' | 'minutesOutOfRange' | 'secondsOutOfRange';

const SUBUNIT = String.raw`(\d+(?:[.,]\d*)?)`;
const ANGLE_PATTERNS = [
  new RegExp(`^${DECIMAL_PATTERN}(?: ?°)?$`),
  new RegExp(`^${DECIMAL_PATTERN}(?: ?[°:] ?| )${SUBUNIT}(?: ?')?$`),
  new RegExp(`^${DECIMAL_PATTERN}(?: ?[°:] ?| )${SUBUNIT}(?: ?[':] ?| )${SUBUNIT}(?: ?")?$`),
];

/** In NMEA and aviation notation `0030` is 0°30', which must not be read as 30°. */
const PACKED_DEGREES_AND_MINUTES = /^0\d{3}/;

/** Rewrites every spelling of degrees, minutes and seconds as `°`, `'` and `"`. */
export function normalizeAngleText(text: string): string {
  return (
    normalizeTypedText(text)
      .replace(/[º˚⁰ᵒ]|deg(?:rees?)?(?![a-z])/gi, '°')
      .replace(/[′’‘´`ʹʼ]|min(?:utes?)?(?![a-z])/gi, "'")
      .replace(/[″”“ʺ]|''|sec(?:onds?)?(?![a-z])/gi, '"')
      // The letter s is a unit only after the unit m. Elsewhere it means south.
      .replace(/(m ?[\d.,]+ ?)s(?!outh)/gi, '$1"')
      .replace(/(\d ?)d/gi, '$1°')
      .replace(/(\d ?)m/gi, "$1'")
  );
}

/** Parses unsigned degrees, with optional minutes and seconds. */
export function parseAngle(text: string): ParseResult<{ degrees: number }, AngleErrorCode> {
  // Nautical charts print 30.5 minutes as 30'.5.
  const angleText = normalizeAngleText(text).replace(/(['"])([.,]\d+)$/, '$2$1');
  if (angleText === '') return { isValid: false, errorCode: 'empty' };

  const match = ANGLE_PATTERNS.map((pattern) => pattern.exec(angleText)).find(Boolean);
  if (!match || PACKED_DEGREES_AND_MINUTES.test(angleText)) {
    return { isValid: false, errorCode: 'malformed' };
  }

  const parts = match.slice(1);
  if (parts.slice(0, -1).some((part) => /[.,]/.test(part))) {
    return { isValid: false, errorCode: 'misplacedDecimals' };
  }

  const [degrees, minutes = 0, seconds = 0] = parts.map(convertDecimal);
  if (minutes >= 60) return { isValid: false, errorCode: 'minutesOutOfRange' };
  if (seconds >= 60) return { isValid: false, errorCode: 'secondsOutOfRange' };
  return { isValid: true, degrees: degrees + minutes / 60 + seconds / 3600 };
}
