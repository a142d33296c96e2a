import type { DecimalSeparator, ParseResult, Sign } from '../types/parsing';
import { convertDecimal, DECIMAL_PATTERN, splitSign } from './typedText';

export type AltitudeErrorCode = 'empty' | 'malformed' | 'ambiguousSeparator' | 'outOfRange';

/** The range in which the World Magnetic Model meets its specification. */
export const ALTITUDE_RANGE_KM = { min: -1, max: 850 };

const UNITS = [
  { pattern: /^(km|kilomet(er|re)s?)?$/i, metersPerUnit: 1000 },
  { pattern: /^(m|met(er|re)s?)$/i, metersPerUnit: 1 },
  { pattern: /^(ft|feet|foot)$/i, metersPerUnit: 0.3048 },
];

const NUMBER_AND_UNIT = new RegExp(`^${DECIMAL_PATTERN} ?([a-z]*)$`, 'i');
const THOUSANDS_GROUPING = /^[1-9]\d{0,2}[.,]\d{3}$/;

/**
 * The unit is km unless the text names another. `1,000` is accepted only where `decimalSeparator`,
 * the locale's, is a comma, and `1.000` only where it is a point.
 */
export function parseAltitude(
  text: string,
  decimalSeparator: DecimalSeparator,
  defaultSign: Sign = 1,
): ParseResult<{ altKm: number }, AltitudeErrorCode> {
  const { sign, unsignedText } = splitSign(text);
  if (unsignedText === '') return { isValid: false, errorCode: 'empty' };

  const match = NUMBER_AND_UNIT.exec(unsignedText);
  const unit = match && UNITS.find(({ pattern }) => pattern.test(match[2]));
  if (!match || !unit) return { isValid: false, errorCode: 'malformed' };

  const numberText = match[1];
  if (THOUSANDS_GROUPING.test(numberText) && !numberText.includes(decimalSeparator)) {
    return { isValid: false, errorCode: 'ambiguousSeparator' };
  }

  const altKm = ((sign ?? defaultSign) * convertDecimal(numberText) * unit.metersPerUnit) / 1000;
  if (altKm < ALTITUDE_RANGE_KM.min || altKm > ALTITUDE_RANGE_KM.max) {
    return { isValid: false, errorCode: 'outOfRange' };
  }
  return { isValid: true, altKm };
}
