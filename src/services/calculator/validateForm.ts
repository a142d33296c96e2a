import { findEditionForDate } from '../../geomagnetism/editions';
import type { CalculationInput } from '../../types/calculation';
import type { ModelEdition } from '../../types/geomagnetism';
import type { DecimalSeparator, ParseResult } from '../../types/parsing';
import { roundTo } from '../../utils/numbers';
import { parseAltitude, type AltitudeErrorCode } from '../../utils/parseAltitude';
import { parseCalendarDate, type DateErrorCode } from '../../utils/parseCalendarDate';
import { parseCoordinate, type Axis, type CoordinateErrorCode } from '../../utils/parseCoordinate';
import { splitCoordinatePair } from '../../utils/splitCoordinatePair';
import type { CalculatorForm, SignedField } from './calculatorForm';

/** 0.1 m of latitude. Rounding lets a reopened calculation show exactly the input that it used. */
const INPUT_FRACTION_DIGITS = 6;

export interface FormErrors {
  latitude?: CoordinateErrorCode | 'pair';
  longitude?: CoordinateErrorCode | 'pair';
  altitude?: AltitudeErrorCode;
  date?: DateErrorCode | 'outsideEdition';
}

export interface FormValidation {
  /** Null when any field has an error. */
  input: CalculationInput | null;
  errors: FormErrors;
}

function validateCoordinate(
  { text, toggleSign }: SignedField,
  axis: Axis,
): ParseResult<{ degrees: number }, CoordinateErrorCode | 'pair'> {
  if (splitCoordinatePair(text)) return { isValid: false, errorCode: 'pair' };
  return parseCoordinate(text, axis, toggleSign);
}

function validateDate(
  text: string,
  edition: ModelEdition,
): ParseResult<{ date: string }, DateErrorCode | 'outsideEdition'> {
  const result = parseCalendarDate(text);
  if (result.isValid && findEditionForDate(result.date) !== edition) {
    return { isValid: false, errorCode: 'outsideEdition' };
  }
  return result;
}

export function validateForm(
  form: CalculatorForm,
  decimalSeparator: DecimalSeparator,
): FormValidation {
  const latitude = validateCoordinate(form.latitude, 'latitude');
  const longitude = validateCoordinate(form.longitude, 'longitude');
  const altitude = parseAltitude(form.altitude.text, decimalSeparator, form.altitude.toggleSign);
  const date = validateDate(form.date, form.edition);

  if (latitude.isValid && longitude.isValid && altitude.isValid && date.isValid) {
    const input = {
      edition: form.edition,
      lat: roundTo(latitude.degrees, INPUT_FRACTION_DIGITS),
      lon: roundTo(longitude.degrees, INPUT_FRACTION_DIGITS),
      altKm: roundTo(altitude.altKm, INPUT_FRACTION_DIGITS),
      date: date.date,
    };
    return { input, errors: {} };
  }

  const errors = {
    latitude: latitude.isValid ? undefined : latitude.errorCode,
    longitude: longitude.isValid ? undefined : longitude.errorCode,
    altitude: altitude.isValid ? undefined : altitude.errorCode,
    date: date.isValid ? undefined : date.errorCode,
  };
  return { input: null, errors };
}

export function isSameInput(a: CalculationInput, b: CalculationInput): boolean {
  const keys = ['edition', 'lat', 'lon', 'altKm', 'date'] as const;
  return keys.every((key) => a[key] === b[key]);
}
