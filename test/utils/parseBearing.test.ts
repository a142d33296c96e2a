import { parseBearing } from '../../src/utils/parseBearing';

describe('parseBearing', () => {
  test.each([
    ['0', 0],
    ['045', 45],
    ['82,5°', 82.5],
    [`82°30'`, 82.5],
    ['360', 360],
  ])('reads %j as %d', (text, degrees) => {
    expect(parseBearing(text)).toEqual({ isValid: true, degrees });
  });

  test.each([
    ['', 'empty'],
    ['100M', 'malformed'],
    ['N45E', 'malformed'],
    ['-10', 'outOfRange'],
    ['360.1', 'outOfRange'],
  ])('refuses %j as %s', (text, errorCode) => {
    expect(parseBearing(text)).toEqual({ isValid: false, errorCode });
  });
});
