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
    ['5,280 ft', 'ambiguousSeparator'],
    ['-1.001', 'outOfRange'],
    ['850.01', 'outOfRange'],
  ])('refuses %j as %s', (text, errorCode) => {
    expect(parseAltitude(text, '.')).toEqual({ isValid: false, errorCode });
  });

  test('reads three digits after a comma as decimals in a decimal-comma locale', () => {
    expect(parseAltitude('1,655', ',')).toEqual({ isValid: true, altKm: 1.655 });
  });

  test('refuses three digits after a point in a decimal-comma locale', () => {
    expect(parseAltitude('1.655', ',')).toEqual({
      isValid: false,
      errorCode: 'ambiguousSeparator',
    });
  });

  test('checks the range after applying the default sign', () => {
    expect(parseAltitude('2', '.', -1)).toEqual({ isValid: false, errorCode: 'outOfRange' });
  });
});
