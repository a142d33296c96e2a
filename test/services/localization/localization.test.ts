import { createLocalization } from '../../../src/services/localization/localization';
import { createFakePlatform } from '../../fakes/createFakePlatform';

function localizeDevice(locale: string, uses24HourClock: boolean | null = null) {
  return createLocalization({ ...createFakePlatform().device, locale, uses24HourClock });
}

const { formatter } = localizeDevice('en-GB');

afterEach(() => jest.restoreAllMocks());

it('formats numbers in the locale of the device', () => {
  expect(localizeDevice('de-DE').formatter.formatNumber(51482.25, 2)).toBe('51.482,25');
});

it('formats counts inside translations in the locale of the device', () => {
  expect(localizeDevice('de-DE').i18n.t('readingCount', { count: 2520 })).toBe('2.520 readings');
});

it('selects plural forms without Intl.PluralRules, which Hermes lacks', () => {
  jest.spyOn(Intl, 'PluralRules').mockImplementation(() => {
    throw new TypeError('Intl.PluralRules is not a constructor');
  });
  const { i18n } = localizeDevice('en-US');

  const labels = [0, 1, 2].map((count) => i18n.t('readingCount', { count }));

  expect(labels).toEqual(['0 readings', '1 reading', '2 readings']);
});

it.each([
  [8.347, '+8.35'],
  [-0.104, '−0.10'],
  [-0.004, '0.00'],
])('formats %d with its sign as %s', (value, expectedText) => {
  expect(formatter.formatSignedNumber(value, 2)).toBe(expectedText);
});

it('formats coordinates with hemisphere letters', () => {
  expect(formatter.formatCoordinates({ lat: -33.9, lon: -70.65 })).toBe('33.9000°S 70.6500°W');
});

it('follows the 24-hour setting of the device over its locale', () => {
  const timeMs = new Date(2027, 0, 10, 15, 32).getTime();

  expect(localizeDevice('en-US', true).formatter.formatTime(timeMs)).toBe('15:32');
});

it.each([
  [59_400, '59 s'],
  [59_600, '1 min'],
  [3_590_000, '1 h'],
  [6_480_000, '1 h 48 min'],
  [-5000, '0 s'],
])('formats a duration of %d ms as %s', (durationMs, expectedText) => {
  expect(formatter.formatDuration(durationMs)).toBe(expectedText);
});

it.each([
  [40, '40 m'],
  [999.6, '1 km'],
  [1240, '1.2 km'],
])('formats a distance of %d m as %s', (distanceM, expectedText) => {
  expect(formatter.formatDistance(distanceM)).toBe(expectedText);
});
