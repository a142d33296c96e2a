import * as fc from 'fast-check';

import {
  createFormFromInput,
  fillLocationFix,
  getFieldSign,
  INITIAL_FORM,
  setFieldText,
  splitTypedPair,
  toggleFieldSign,
  type CalculatorForm,
  type SignedFieldName,
} from '../../../src/services/calculator/calculatorForm';
import { validateForm } from '../../../src/services/calculator/validateForm';
import { createTypedCoordinate, PROPERTY_OPTIONS } from '../../support/typedCoordinates';

const VALID_FORM = createFormFromInput(
  { edition: 'WMM2015', lat: 10, lon: 20, altKm: 0, date: '2017-01-01' },
  '.',
);

const getInput = (form: CalculatorForm) => validateForm(form, '.').input;
const getErrors = (form: CalculatorForm) => validateForm(form, '.').errors;

/** Clears the field and enters `text` one keystroke at a time. */
function typeText(form: CalculatorForm, name: SignedFieldName, text: string) {
  return [...text].reduce(
    (typedForm, character) => setFieldText(typedForm, name, typedForm[name].text + character),
    setFieldText(form, name, ''),
  );
}

describe('sign toggles', () => {
  test.each([
    ['-105.0', 1, -105],
    ['-105.0', -1, -105],
    ['105 E', -1, 105],
    ['105', -1, -105],
  ] as const)('%j with toggle sign %d is %d', (text, toggleSign, lon) => {
    expect(getInput({ ...VALID_FORM, longitude: { text, toggleSign } })?.lon).toBe(lon);
  });

  test('the toggle shows a typed letter before the number is complete', () => {
    expect(getFieldSign(typeText(VALID_FORM, 'longitude', 'w'), 'longitude')).toBe(-1);
  });

  test('pressing the toggle removes a typed sign and reverses it', () => {
    const form = toggleFieldSign(typeText(VALID_FORM, 'longitude', '-105.5'), 'longitude');
    expect(form.longitude).toEqual({ text: '105.5', toggleSign: 1 });
  });

  test('a letter that is typed on the way to a unit does not change the sign', () => {
    expect(getInput(typeText(VALID_FORM, 'latitude', '40 30 36 sec'))?.lat).toBe(40.51);
  });

  test('pressing the toggle negates a coordinate in any notation', () => {
    fc.assert(
      fc.property(createTypedCoordinate('latitude'), ({ text, degrees }) => {
        const form = toggleFieldSign(typeText(VALID_FORM, 'latitude', text), 'latitude');
        expect(getInput(form)?.lat).toBeCloseTo(-degrees, 5);
      }),
      PROPERTY_OPTIONS,
    );
  });
});

describe('coordinate pairs', () => {
  test.each(['latitude', 'longitude'] as const)('a pair pasted into %s fills both', (name) => {
    const form = setFieldText(VALID_FORM, name, '40.015, -105.27');
    expect(getInput(form)).toMatchObject({ lat: 40.015, lon: -105.27 });
  });

  test('an unsigned value in a pasted pair is positive whatever the toggle showed', () => {
    const westForm = toggleFieldSign(VALID_FORM, 'longitude');
    expect(getInput(setFieldText(westForm, 'latitude', '48.2, 16.4'))?.lon).toBe(16.4);
  });

  test('typing changes nothing but the text of the field', () => {
    const texts = fc
      .tuple(createTypedCoordinate('latitude'), createTypedCoordinate('longitude'))
      .map(([latitude, longitude]) => `${latitude.text}, ${longitude.text}`);
    fc.assert(
      fc.property(texts, (text) => {
        expect(typeText(VALID_FORM, 'latitude', text)).toEqual({
          ...VALID_FORM,
          latitude: { text, toggleSign: 1 },
        });
      }),
      PROPERTY_OPTIONS,
    );
  });

  test('deleting a character of a typed pair does not split it', () => {
    const typedForm = typeText(VALID_FORM, 'latitude', '40.015, -105.27');
    const form = setFieldText(typedForm, 'latitude', '40.15, -105.27');
    expect(form.longitude).toBe(VALID_FORM.longitude);
  });

  test('a typed pair is split at submission when the other field is empty', () => {
    const form = typeText({ ...INITIAL_FORM, date: '2017-01-01' }, 'latitude', '40.015, -105.27');
    expect(getInput(splitTypedPair(form))).toMatchObject({ lat: 40.015, lon: -105.27 });
  });

  test('a typed pair is refused when the other field has text', () => {
    const form = typeText(VALID_FORM, 'latitude', '40.015, -105.27');
    expect(getErrors(splitTypedPair(form))).toEqual({ latitude: 'pair' });
  });
});

describe('date limits', () => {
  test.each([
    ['WMM2015', '2014-01-01'],
    ['WMM2015', '2019-12-31'],
    ['WMM2020', '2020-01-01'],
    ['WMM2025', '2029-12-31'],
  ] as const)('%s accepts %s', (edition, date) => {
    expect(getInput({ ...VALID_FORM, edition, date })).toMatchObject({ edition, date });
  });

  test.each([
    ['WMM2015', '2013-12-31', 'outsideEdition'],
    ['WMM2015', '2020-01-01', 'outsideEdition'],
    ['WMM2015', '2017-02-30', 'nonexistent'],
    ['WMM2020', '2019-12-31', 'outsideEdition'],
    ['WMM2025', '2030-01-01', 'outsideEdition'],
  ] as const)('%s refuses %s as %s', (edition, date, errorCode) => {
    expect(getErrors({ ...VALID_FORM, edition, date })).toEqual({ date: errorCode });
  });
});

describe('filling the form', () => {
  const fix = { lat: -33.8567844, lon: 151.2152967, altM: 1655.4, horizAccM: 4, timeMs: 0 };

  test('a fix is rounded to about a meter, with its altitude in km', () => {
    expect(getInput(fillLocationFix(VALID_FORM, fix, '.'))).toMatchObject({
      lat: -33.85678,
      lon: 151.2153,
      altKm: 1.655,
    });
  });

  test('a fix without an altitude keeps the typed one', () => {
    const form = typeText(VALID_FORM, 'altitude', '2.5');
    expect(getInput(fillLocationFix(form, { ...fix, altM: null }, '.'))?.altKm).toBe(2.5);
  });

  test('a reopened input validates to exactly the same input in either locale', () => {
    const createMillionths = (min: number, max: number) =>
      fc.integer({ min: min * 1e6, max: max * 1e6 }).map((value) => value / 1e6);
    const positions = fc.record({
      lat: createMillionths(-90, 90),
      lon: createMillionths(-180, 180),
      altKm: createMillionths(-1, 850),
    });
    fc.assert(
      fc.property(positions, fc.constantFrom('.', ','), (position, separator) => {
        const input = { edition: 'WMM2020' as const, date: '2021-05-01', ...position };
        expect(validateForm(createFormFromInput(input, separator), separator).input).toEqual(input);
      }),
      PROPERTY_OPTIONS,
    );
  });
});
