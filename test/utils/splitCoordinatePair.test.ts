import * as fc from 'fast-check';

import { parseCoordinate } from '../../src/utils/parseCoordinate';
import { splitCoordinatePair } from '../../src/utils/splitCoordinatePair';
import { createTypedCoordinate, PROPERTY_OPTIONS } from '../support/typedCoordinates';

function parsePair(text: string) {
  const pair = splitCoordinatePair(text);
  if (!pair) return null;
  return (['latitude', 'longitude'] as const).map((axis) => {
    const result = parseCoordinate(pair[axis].unsignedText, axis, pair[axis].sign ?? 1);
    return result.isValid ? result.degrees : result.errorCode;
  });
}

describe('splitCoordinatePair', () => {
  test.each([
    '40.015, -105.27',
    '40.015,-105.27',
    '40.015 -105.27',
    '40.015\t\u2212105.27\n',
    '40.015 / -105.27',
    '(40.015, -105.27)',
    '40,015, -105,27',
    '40,015; -105,27',
    '40,015 -105,27',
    '40.015° N, 105.27° W',
    '40.015, 105.27W',
    '40.015N105.27W',
    'N40.015W105.27',
    'N 40° 00.900 W 105° 16.200',
    `40°00'54.0"N 105°16'12.0"W`,
    '40 0 54 N 105 16 12 W',
    '40 0.9 -105 16.2',
    '40d0m54sN 105d16m12sW',
    '105.27 W, 40.015 N',
    'W105 16.2 N40 0.9',
    'N 40.015 - W 105.27',
    '40-00-54.0000N / 105-16-12.0000W',
    'Lat: 40.015, Lon: -105.27',
    'latitude 40.015\nlongitude -105.27',
    'lat=40.015; lng=-105.27',
  ])('reads %j as 40.015, −105.27', (text) => {
    expect(parsePair(text)).toEqual([expect.closeTo(40.015, 9), expect.closeTo(-105.27, 9)]);
  });

  test.each(['40, 105', '40.0 105.0', '40.0,105', '40° 105°', '40°N – 105°E'])(
    'reads %j as 40, 105',
    (text) => {
      expect(parsePair(text)).toEqual([40, 105]);
    },
  );

  test.each([
    ['a decimal comma', '40,105'],
    ['degrees and minutes', '40 30.5'],
    ['degrees and too many minutes', '40 105'],
    ['a space after the decimal point', '40. 5'],
    ['a space before the decimal comma', '40 ,5'],
    ['a dash that may be a sign or a separator', '40.5 - 30.5'],
    ['labeled values whose longitude comes first', 'Lon: 10.5, Lat: 50.5'],
    ['an exponent', '1e-5'],
    ['numbers that split in several ways', '40 30 15 10'],
    ['two latitudes', '40 N 50 S'],
    ['a letter that may belong to either value', '40.5 W 50.5'],
    ['a decimal comma after the degree sign', '40°,5'],
    ['degrees and minutes around a slash', '40/30'],
    ['three values', '-105.27,40.015,1655'],
    ['a GeoJSON position, whose longitude comes first', '[10.5, 50.5]'],
    ['a long text', '1, '.repeat(10_000)],
  ])('does not split %s', (_name, text) => {
    expect(splitCoordinatePair(text)).toBeNull();
  });

  test('does not swap a pair without letters whose first value is out of range', () => {
    expect(parsePair('-105.27, 40.015')).toEqual(['outOfRange', 40.015]);
  });

  test('splits a pair in packed aviation notation, so that each field names the cause', () => {
    expect(parsePair('4038N07346W')).toEqual(['packedDigits', 'packedDigits']);
  });

  test('never splits a single coordinate', () => {
    fc.assert(
      fc.property(
        fc.oneof(createTypedCoordinate('latitude'), createTypedCoordinate('longitude')),
        ({ text }) => splitCoordinatePair(text) === null,
      ),
      PROPERTY_OPTIONS,
    );
  });

  test('refuses a pair in any notation or reads its exact values', () => {
    fc.assert(
      fc.property(
        createTypedCoordinate('latitude'),
        fc.constantFrom(', ', '; ', ' / ', ' '),
        createTypedCoordinate('longitude'),
        (latitude, separator, longitude) => {
          const degrees = parsePair(latitude.text + separator + longitude.text);
          fc.pre(degrees !== null);
          expect(degrees).toEqual([
            expect.closeTo(latitude.degrees, 9),
            expect.closeTo(longitude.degrees, 9),
          ]);
        },
      ),
      PROPERTY_OPTIONS,
    );
  });
});
