import { computeCurrentModelField } from '../../src/geomagnetism/currentModel';
import { computeModelField } from '../../src/geomagnetism/model';

const COLORADO = { lat: 40, lon: -105 };

it('reads the altitude as meters', () => {
  const model = computeCurrentModelField({ ...COLORADO, altM: 274 }, Date.UTC(2017, 0, 1));

  expect(model.fieldElements.f).toBeCloseTo(52_245, 0);
});

it('takes a missing altitude as 0', () => {
  const model = computeCurrentModelField({ ...COLORADO, altM: null }, Date.UTC(2017, 0, 1));

  expect(model.fieldElements.f).toBeCloseTo(52_252, 0);
});

it.each([
  [2022, 'WMM2020'],
  [2027, 'WMM2025'],
  [2031, 'WMM2025'],
] as const)('evaluates in %d the edition %s', (year, edition) => {
  const model = computeCurrentModelField({ ...COLORADO, altM: 0 }, Date.UTC(year, 0, 1));

  expect(model).toEqual(computeModelField({ edition, ...COLORADO, altKm: 0, decimalYear: year }));
});
