import { parseAltitude } from '../../src/utils/parseAltitude';

describe('parseAltitude', () => {
  test.each([
    ['0', 0],
    ['1.655', 1.655],
    ['1,5', 1.5],
    ['0,274', 0.274],
    ['\u22120.43', -0.43],
    ['-1', -1],
    ['850', 850],
    [' 10 KM ', 10],
    ['1655m', 1.655],
    ['-430 metres', -0.43],
    ['35000 ft', 10.668],
    ['35,000 ft', 10.668],
    ['1,655 m', 1.655],
  ])('reads %j as %d km', (text, altKm) => {
    expect(parseAltitude(text, '.')).toEqual({ isValid: true, altKm: expect.closeTo(altKm, 9) });
  });

  test.each([
    ['', 'empty'],
    ['1e2', 'malformed'],
    ['10 mi', 'malformed'],
    ['1 000', 'malformed'],
    ['1,000.5', 'malformed'],
    ['1,000', 'ambiguousSeparator'],
    ['35.000 ft', 'ambiguousSeparator'],
    ['1.655 m', 'ambiguousSeparator'],
    ['-1.001', 'outOfRange'],
    ['850.01', 'outOfRange'],
  ])('refuses %j as %s', (text, errorCode) => {
    expect(parseAltitude(text, '.')).toEqual({ isValid: false, errorCode });
  });

  test('reads three digits after a comma as decimals in a decimal-comma locale', () => {
    expect(parseAltitude('1,655', ',')).toEqual({ isValid: true, altKm: 1.655 });
  });

  test('reads a point as a thousands separator of meters in a decimal-comma locale', () => {
    expect(parseAltitude('1.655 m', ',')).toEqual({ isValid: true, altKm: 1.655 });
  });

  test.each(['1.655', '35,000 ft'])('refuses %j in a decimal-comma locale', (text) => {
    expect(parseAltitude(text, ',')).toEqual({ isValid: false, errorCode: 'ambiguousSeparator' });
  });

  test('checks the range after applying the default sign', () => {
    expect(parseAltitude('2', '.', -1)).toEqual({ isValid: false, errorCode: 'outOfRange' });
  });
});
