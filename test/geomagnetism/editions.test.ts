import {
  findEditionForDate,
  getEditionForTime,
  isDeclinationUnreliable,
  isModelExpired,
} from '../../src/geomagnetism/editions';

it.each([
  ['2013-12-31', null],
  ['2014-01-01', 'WMM2015'],
  ['2019-12-31', 'WMM2015'],
  ['2020-01-01', 'WMM2020'],
  ['2024-12-31', 'WMM2020'],
  ['2025-01-01', 'WMM2025'],
  ['2029-12-31', 'WMM2025'],
  ['2030-01-01', null],
])('finds for the calendar date %s the edition %s', (date, expectedEdition) => {
  expect(findEditionForDate(date)).toBe(expectedEdition);
});

it.each([
  ['1970-01-01T00:00:00Z', 'WMM2015'],
  ['2024-12-31T23:59:59Z', 'WMM2020'],
  ['2025-01-01T00:00:00Z', 'WMM2025'],
  ['2031-06-01T00:00:00Z', 'WMM2025'],
])('uses at %s the valid or nearest edition, %s', (time, expectedEdition) => {
  expect(getEditionForTime(Date.parse(time))).toBe(expectedEdition);
});

it.each([
  ['2029-12-31T23:59:59Z', false],
  ['2030-01-01T00:00:00Z', true],
])('reports at %s that the model has expired: %s', (time, isExpired) => {
  expect(isModelExpired(Date.parse(time))).toBe(isExpired);
});

it.each([
  [4999, true],
  [5000, false],
])('reports at H %d nT that the declination is unreliable: %s', (h, isUnreliable) => {
  expect(isDeclinationUnreliable(h)).toBe(isUnreliable);
});
