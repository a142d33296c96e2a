import type { ParseResult } from '../types/parsing';
import { convertDecimal, DECIMAL_PATTERN, normalizeTypedText } from './typedText';

export type AngleErrorCode =
  | 'empty'
  | 'malformed'
  | 'packedDigits'
  | 'misplacedDecimals'
  | 'minutesOutOfRange'
  | 'secondsOutOfRange';

/** Minutes and seconds are never padded to three digits, so `40 015` is not 40°15'. */
const SUBUNIT = String.raw`(?!0\d\d)(\d+(?:[.,]\d*)?)`;
const ANGLE_PATTERNS = [
  new RegExp(`^${DECIMAL_PATTERN}(?: ?°)?$`),
  new RegExp(`^${DECIMAL_PATTERN}(?: ?[°:] ?| )${SUBUNIT}(?: ?')?$`),
  new RegExp(`^${DECIMAL_PATTERN}(?: ?[°:] ?| )${SUBUNIT}(?: ?[':] ?| )${SUBUNIT}(?: ?")?$`),
];

/** `0030` and `4038` are degrees and minutes in aviation notation, or lack a decimal separator. */
const PACKED_DIGITS = /^\d{4}/;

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
  if (!match) return { isValid: false, errorCode: 'malformed' };
  if (PACKED_DIGITS.test(angleText)) return { isValid: false, errorCode: 'packedDigits' };

  const parts = match.slice(1);
  if (parts.slice(0, -1).some((part) => /[.,]/.test(part))) {
    return { isValid: false, errorCode: 'misplacedDecimals' };
  }

  const [degrees, minutes = 0, seconds = 0] = parts.map(convertDecimal);
  if (minutes >= 60) return { isValid: false, errorCode: 'minutesOutOfRange' };
  if (seconds >= 60) return { isValid: false, errorCode: 'secondsOutOfRange' };
  return { isValid: true, degrees: degrees + minutes / 60 + seconds / 3600 };
}
