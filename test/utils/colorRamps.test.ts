import { computeRampFraction, getRampColor, PALETTES } from '../../src/utils/colorRamps';

function parseChannels(color: string) {
  const [red, green, blue] = [1, 3, 5].map((index) => parseInt(color.slice(index, index + 2), 16));
  return { red, green, blue };
}

test('every palette has the same odd number of colors', () => {
  expect(Object.values(PALETTES).map((palette) => palette.length)).toEqual([13, 13, 13]);
});

test('the diverging ramp is blue below zero and red above', () => {
  const [low, high] = [0, 1].map((fraction) =>
    parseChannels(getRampColor({ ramp: 'diverging', fraction }, 'light')),
  );

  expect(low.blue).toBeGreaterThan(low.red);
  expect(high.red).toBeGreaterThan(high.blue);
});

test.each(['sequential', 'diverging'] as const)(
  'in Night the %s ramp is red throughout',
  (ramp) => {
    for (let index = 0; index <= 12; index++) {
      const { red, green, blue } = parseChannels(
        getRampColor({ ramp, fraction: index / 12 }, 'night'),
      );
      expect(Math.max(green, blue)).toBeLessThan(red / 2);
    }
  },
);

test('in Night each step is clearly brighter than the last, so no two values look alike', () => {
  const brightnesses = PALETTES.red
    .map(parseChannels)
    .map(({ red, green, blue }) => red + green + blue);
  const steps = brightnesses.slice(1).map((brightness, index) => brightness - brightnesses[index]);

  expect(Math.min(...steps)).toBeGreaterThan(20);
});

test.each([
  [15, 10, 30, 0.25],
  [99, 10, 30, 1],
  [10, 10, 10, 0.5],
])('%i in the range %i to %i is at %f of the ramp', (value, min, max, expected) => {
  expect(computeRampFraction(value, min, max)).toBe(expected);
});
