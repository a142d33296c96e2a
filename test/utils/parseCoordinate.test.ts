import * as fc from 'fast-check';

import { parseCoordinate, type Axis } from '../../src/utils/parseCoordinate';
import { createTypedCoordinate, PROPERTY_OPTIONS } from '../support/typedCoordinates';

const expectDegrees = (text: string, axis: Axis, degrees: number) =>
  expect(parseCoordinate(text, axis)).toEqual({
    isValid: true,
    degrees: expect.closeTo(degrees, 5),
  });

describe('parseCoordinate', () => {
  test.each([
    ['40', 40],
    ['40,5', 40.5],
    ['40,105', 40.105],
    ['.5', 0.5],
    ['40.', 40],
    ['+40.5°', 40.5],
    ['- 40.5', -40.5],
    ['90', 90],
    ['-90', -90],
    ['40s', -40],
    ['s40', -40],
    ['40.5 South', -40.5],
    ['-40 S', -40],
    [`29°56'33.6"S`, -29.94267],
    ['N51 58,123', 51.96872],
    ['-0 30', -0.5],
    ['40:30:36', 40.51],
    ['40-30-36N', 40.51],
    ['40 30 36 s', -40.51],
    [`40°30'36S`, -40.51],
    [`40°30'.6 N`, 40.51],
    ['40d30m36s', 40.51],
    ['40d 30m 36s S', -40.51],
    ['S40D30M36S', -40.51],
    ['40 deg 30 min', 40.5],
    ['40 degrees 30 minutes 36 seconds south', -40.51],
  ])('reads the latitude %j as %d', (text, degrees) => expectDegrees(text, 'latitude', degrees));

  test.each([
    ['105 W', -105],
    ['W105', -105],
    ['105e', 105],
    ['005°30′W', -5.5],
    ['105d16m12s', 105.27],
    ['-180', -180],
    ['180', 180],
  ])('reads the longitude %j as %d', (text, degrees) => expectDegrees(text, 'longitude', degrees));

  test.each([
    ['a Unicode minus', '\u221240.51', -40.51],
    ['an en dash', '\u201340.51', -40.51],
    ['an ordinal indicator', '40º30.6', 40.51],
    ['a ring above', '40˚30.6', 40.51],
    ['typographic quotes', '40°30’36”', 40.51],
    ['doubled apostrophes', '40°30’36’’S', -40.51],
    ['no-break spaces', '\u00a040\u202f30.6\u00a0S\n', -40.51],
    ['full-width characters', '－４０．５１', -40.51],
    ['Arabic digits', '٤٠٫٥١', 40.51],
    ['bidi marks', '\u202a\u200e-40.51\u202c', -40.51],
  ])('accepts %s', (_name, text, degrees) => expectDegrees(text, 'latitude', degrees));

  test.each([
    ['', 'empty'],
    ['  ', 'empty'],
    ['-', 'empty'],
    ['N', 'empty'],
    ['40abc', 'malformed'],
    ['1e5', 'malformed'],
    ['0x10', 'malformed'],
    ['Infinity', 'malformed'],
    ['40²', 'malformed'],
    ['40.5.1', 'malformed'],
    ['--40', 'malformed'],
    ['40-30', 'malformed'],
    ['40 30 mins', 'malformed'],
    [`40°30"`, 'malformed'],
    [`30'`, 'malformed'],
    ['40 015', 'malformed'],
    ['40.015, -105.27', 'malformed'],
    ['0030N', 'packedDigits'],
    ['403823N', 'packedDigits'],
    ['N4038.4', 'packedDigits'],
    ['40.5 30', 'misplacedDecimals'],
    ['40. 5', 'misplacedDecimals'],
    [`12°61'`, 'minutesOutOfRange'],
    ['12 60', 'minutesOutOfRange'],
    ['12 30 60', 'secondsOutOfRange'],
    ['90.0001', 'outOfRange'],
    ['90 0 1 S', 'outOfRange'],
    ['40 W', 'wrongAxis'],
    ['-40 N', 'conflictingSigns'],
    ['+40 S', 'conflictingSigns'],
    ['N 40 S', 'conflictingSigns'],
    ['40d30m15S', 'ambiguousLetterS'],
    [`40°30'15s`, 'ambiguousLetterS'],
  ])('refuses the latitude %j as %s', (text, errorCode) => {
    expect(parseCoordinate(text, 'latitude')).toEqual({ isValid: false, errorCode });
  });

  test.each([
    ['180.1', 'outOfRange'],
    ['1e1', 'malformed'],
    ['105 N', 'wrongAxis'],
    ['-105 E', 'conflictingSigns'],
  ])('refuses the longitude %j as %s', (text, errorCode) => {
    expect(parseCoordinate(text, 'longitude')).toEqual({ isValid: false, errorCode });
  });

  test.each([
    ['105', -105],
    ['-105', -105],
    ['+105', 105],
    ['105 E', 105],
  ])('with a negative default sign reads %j as %d', (text, degrees) => {
    expect(parseCoordinate(text, 'longitude', -1)).toEqual({ isValid: true, degrees });
  });

  test('never returns −0', () => {
    expect(parseCoordinate('0 S', 'latitude')).toEqual({ isValid: true, degrees: 0 });
  });

  test.each(['latitude', 'longitude'] as const)('reads any notation of any %s', (axis) => {
    fc.assert(
      fc.property(createTypedCoordinate(axis), ({ text, degrees }) =>
        expectDegrees(text, axis, degrees),
      ),
      PROPERTY_OPTIONS,
    );
  });

  test('refuses a coordinate with a stray character at any index', () => {
    fc.assert(
      fc.property(
        createTypedCoordinate('latitude'),
        fc.nat(),
        fc.constantFrom(...'abxz#%?'),
        ({ text }, offset, character) => {
          const index = offset % (text.length + 1);
          const damagedText = text.slice(0, index) + character + text.slice(index);
          expect(parseCoordinate(damagedText, 'latitude').isValid).toBe(false);
        },
      ),
      PROPERTY_OPTIONS,
    );
  });

  test('refuses arbitrary text or returns degrees in range', () => {
    const text = fc.string({ unit: fc.constantFrom(...`0159.,-+ °'":NSdmse`), maxLength: 9 });
    fc.assert(
      fc.property(text, (typedText) => {
        const result = parseCoordinate(typedText, 'latitude');
        return !result.isValid || Math.abs(result.degrees) <= 90;
      }),
      PROPERTY_OPTIONS,
    );
  });
});
