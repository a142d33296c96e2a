import * as fc from 'fast-check';

import type { Axis } from '../../src/utils/parseCoordinate';

export const PROPERTY_OPTIONS = { seed: 20170101, numRuns: 300 };

const UNIT_SETS = [
  ['°', "'", '"'],
  ['º', '’', '”'],
  ['˚ ', '′ ', '″'],
  ['° ', "' ", "''"],
  ['d', 'm', 's'],
];

/** Generates a coordinate in degrees, DM or DMS, with a sign or letter, and its expected value. */
export function createTypedCoordinate(axis: Axis) {
  const [positiveLetter, negativeLetter] = axis === 'latitude' ? 'NS' : 'EW';
  return fc
    .record({
      parts: fc.tuple(fc.nat(axis === 'latitude' ? 89 : 179), fc.nat(59), fc.nat(59)),
      partCount: fc.integer({ min: 1, max: 3 }),
      fraction: fc.stringMatching(/^\d{0,4}$/),
      decimalSeparator: fc.constantFrom('.', ','),
      notation: fc.constantFrom<string | string[]>(' ', ':', '\u00a0', ...UNIT_SETS),
      isNegative: fc.boolean(),
      signStyle: fc.constantFrom('hyphen', 'minusSign', 'prefix', 'suffix'),
      isLowerCase: fc.boolean(),
    })
    .map(({ parts, partCount, fraction, decimalSeparator, notation, ...style }) => {
      const numbers = parts
        .slice(0, partCount)
        .map((part, index) => (fraction && index === partCount - 1 ? `${part}.${fraction}` : part))
        .map(String);
      const magnitude = numbers.reduce((sum, part, index) => sum + Number(part) / 60 ** index, 0);
      const angleText = (
        typeof notation === 'string'
          ? numbers.join(notation)
          : numbers.map((part, index) => part + notation[index]).join('')
      ).replace('.', decimalSeparator);

      const letter = style.isNegative ? negativeLetter : positiveLetter;
      const typedLetter = style.isLowerCase ? letter.toLowerCase() : letter;
      const text = {
        hyphen: style.isNegative ? `-${angleText}` : angleText,
        minusSign: style.isNegative ? `\u2212${angleText}` : `+${angleText}`,
        prefix: typedLetter + angleText,
        suffix: `${angleText} ${typedLetter}`,
      }[style.signStyle];
      return { text, degrees: style.isNegative ? -magnitude : magnitude };
    });
}
