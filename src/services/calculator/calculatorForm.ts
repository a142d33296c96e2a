import { findEditionForDate } from '../../geomagnetism/editions';
import type { CalculationInput } from '../../types/calculation';
import type { ModelEdition } from '../../types/geomagnetism';
import type { LocationFix } from '../../types/location';
import type { DecimalSeparator, Sign, SignedText } from '../../types/parsing';
import { roundTo } from '../../utils/numbers';
import { toCalendarDate } from '../../utils/parseCalendarDate';
import { splitHemisphere, type Axis } from '../../utils/parseCoordinate';
import { splitCoordinatePair } from '../../utils/splitCoordinatePair';
import { countInsertedCharacters, splitSign } from '../../utils/typedText';

/** About 1 m, which no phone's receiver betters. */
const FIX_FRACTION_DIGITS = 5;

export interface SignedField {
  text: string;
  /** The toggle's own state. It applies while `text` has neither a sign nor a hemisphere letter. */
  toggleSign: Sign;
}

export type SignedFieldName = Axis | 'altitude';

export type FieldName = SignedFieldName | 'date';

/** In screen order. */
export const FIELD_NAMES: FieldName[] = ['latitude', 'longitude', 'altitude', 'date'];

export interface CalculatorForm extends Record<SignedFieldName, SignedField> {
  edition: ModelEdition;
  date: string;
}

export const INITIAL_FORM: CalculatorForm = {
  edition: 'WMM2015',
  latitude: { text: '', toggleSign: 1 },
  longitude: { text: '', toggleSign: 1 },
  altitude: { text: '0', toggleSign: 1 },
  date: '',
};

function splitFieldText(name: SignedFieldName, text: string): SignedText {
  if (name === 'altitude') return splitSign(text);
  const coordinateText = splitHemisphere(text, name);
  return coordinateText.isValid ? coordinateText : { sign: null, unsignedText: text };
}

/**
 * Returns the sign that the toggle shows. A typed sign overrides the toggle without changing its
 * state, so a letter that is only passed through, as in `15 s` on the way to `15 sec`, has no effect.
 */
export function getFieldSign(form: CalculatorForm, name: SignedFieldName): Sign {
  return splitFieldText(name, form[name].text).sign ?? form[name].toggleSign;
}

/** Also removes a typed sign or hemisphere letter, which would override the toggle. */
export function toggleFieldSign(form: CalculatorForm, name: SignedFieldName): CalculatorForm {
  const { sign, unsignedText } = splitFieldText(name, form[name].text);
  const field: SignedField = {
    text: sign === null ? form[name].text : unsignedText,
    toggleSign: getFieldSign(form, name) === 1 ? -1 : 1,
  };
  return { ...form, [name]: field };
}

function fillCoordinatePair(form: CalculatorForm, text: string): CalculatorForm | null {
  const pair = splitCoordinatePair(text);
  if (!pair) return null;
  return {
    ...form,
    latitude: { text: pair.latitude.unsignedText, toggleSign: pair.latitude.sign ?? 1 },
    longitude: { text: pair.longitude.unsignedText, toggleSign: pair.longitude.sign ?? 1 },
  };
}

/** A pasted pair fills both coordinates. A keystroke changes only the text of its own field. */
export function setFieldText(form: CalculatorForm, name: FieldName, text: string): CalculatorForm {
  if (name === 'date') return { ...form, date: text };
  const editedForm = { ...form, [name]: { ...form[name], text } };
  // React Native has no paste event.
  const isPaste = countInsertedCharacters(form[name].text, text) > 1;
  if (name === 'altitude' || !isPaste) return editedForm;
  return fillCoordinatePair(form, text) ?? editedForm;
}

/** Splits a pair that was typed into one coordinate field, unless that would replace other text. */
export function splitTypedPair(form: CalculatorForm): CalculatorForm {
  const texts = [form.latitude.text, form.longitude.text].filter((text) => text.trim() !== '');
  return texts.length === 1 ? (fillCoordinatePair(form, texts[0]) ?? form) : form;
}

function createSignedField(value: number, decimalSeparator: DecimalSeparator): SignedField {
  return {
    text: String(Math.abs(value)).replace('.', decimalSeparator),
    toggleSign: value < 0 ? -1 : 1,
  };
}

/** Keeps the altitude field when the fix has no altitude. */
export function fillLocationFix(
  form: CalculatorForm,
  { lat, lon, altM }: LocationFix,
  decimalSeparator: DecimalSeparator,
): CalculatorForm {
  return {
    ...form,
    latitude: createSignedField(roundTo(lat, FIX_FRACTION_DIGITS), decimalSeparator),
    longitude: createSignedField(roundTo(lon, FIX_FRACTION_DIGITS), decimalSeparator),
    altitude:
      altM === null ? form.altitude : createSignedField(Math.round(altM) / 1000, decimalSeparator),
  };
}

/** Keeps the edition when none covers the date, which the validation then refuses. */
export function fillCurrentDate(form: CalculatorForm, timeMs: number): CalculatorForm {
  const date = toCalendarDate(timeMs);
  return { ...form, date, edition: findEditionForDate(date) ?? form.edition };
}

export function createFormFromInput(
  { edition, lat, lon, altKm, date }: CalculationInput,
  decimalSeparator: DecimalSeparator,
): CalculatorForm {
  return {
    edition,
    latitude: createSignedField(lat, decimalSeparator),
    longitude: createSignedField(lon, decimalSeparator),
    altitude: createSignedField(altKm, decimalSeparator),
    date,
  };
}
