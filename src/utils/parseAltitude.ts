import type { DecimalSeparator, ParseResult, Sign } from '../types/parsing';
import { convertDecimal, DECIMAL_PATTERN, splitSign } from './typedText';

export type AltitudeErrorCode = 'empty' | 'malformed' | 'ambiguousSeparator' | 'outOfRange';

/** The range in which the World Magnetic Model meets its specification. */
export const ALTITUDE_RANGE_KM = { min: -1, max: 850 };

const METERS_PER_KM = 1000;

const UNITS = [
  { pattern: /^(km|kilomet(er|re)s?)?$/i, metersPerUnit: METERS_PER_KM },
  { pattern: /^(m|met(er|re)s?)$/i, metersPerUnit: 1 },
  { pattern: /^(ft|feet|foot)$/i, metersPerUnit: 0.3048 },
];

const NUMBER_AND_UNIT = new RegExp(`^${DECIMAL_PATTERN} ?([a-z]*)$`, 'i');
const THOUSANDS_GROUPING = /^[1-9]\d{0,2}[.,]\d{3}$/;

/**
 * A separator before three digits is plausible as a decimal separator of km, and as a thousands
 * separator of m and ft. Returns null when the locale's `decimalSeparator` implies the opposite.
 */
function convertNumber(
  numberText: string,
  isKilometers: boolean,
  decimalSeparator: DecimalSeparator,
): number | null {
  if (!THOUSANDS_GROUPING.test(numberText)) return convertDecimal(numberText);
  const isDecimalInLocale = numberText.includes(decimalSeparator);
  if (isKilometers) return isDecimalInLocale ? convertDecimal(numberText) : null;
  return isDecimalInLocale ? null : Number(numberText.replace(/[.,]/, ''));
}

/** The unit is km unless the text names another. `decimalSeparator` is the locale's. */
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

  const value = convertNumber(match[1], unit.metersPerUnit === METERS_PER_KM, decimalSeparator);
  if (value === null) return { isValid: false, errorCode: 'ambiguousSeparator' };

  const altKm = ((sign ?? defaultSign) * value * unit.metersPerUnit) / METERS_PER_KM;
  if (altKm < ALTITUDE_RANGE_KM.min || altKm > ALTITUDE_RANGE_KM.max) {
    return { isValid: false, errorCode: 'outOfRange' };
  }
  return { isValid: true, altKm };
}
