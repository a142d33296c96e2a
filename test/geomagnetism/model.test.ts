import { computeModelField, type ModelInput } from '../../src/geomagnetism/model';
import { findElementsOutsideTolerance } from '../support/findElementsOutsideTolerance';

const COLORADO_2017: ModelInput = {
  edition: 'WMM2015',
  lat: 40,
  lon: -105,
  altKm: 0,
  decimalYear: 2017,
};

// Rows of the test values that NOAA NCEI and BGS publish with each edition.
const PUBLISHED_VALUES = [
  {
    input: { edition: 'WMM2015', lat: 80, lon: 0, altKm: 0, decimalYear: 2015 },
    fieldElements: {
      decl: -3.85,
      incl: 83.04,
      f: 54836.0,
      h: 6642.1,
      x: 6627.1,
      y: -445.9,
      z: 54432.3,
    },
    yearlyChange: { decl: 0.44, incl: 0.02, f: 8.9, h: -14.5, x: -11.1, y: 51.5, z: 10.8 },
  },
  {
    input: { edition: 'WMM2020', lat: 0, lon: 120, altKm: 100, decimalYear: 2022.5 },
    fieldElements: {
      decl: -0.05,
      incl: -15.37,
      f: 39092.4,
      h: 37694.1,
      x: 37694.0,
      y: -35.3,
      z: -10362.0,
    },
    yearlyChange: { decl: -0.09, incl: 0.07, f: 10.2, h: 23.0, x: 22.9, y: -56.1, z: 45.1 },
  },
  {
    input: { edition: 'WMM2025', lat: -80, lon: 240, altKm: 100, decimalYear: 2027.5 },
    fieldElements: {
      decl: 67.93,
      incl: -72.1,
      f: 51825.7,
      h: 15927.0,
      x: 5984.0,
      y: 14760.1,
      z: -49317.7,
    },
    yearlyChange: { decl: -0.11, incl: 0.03, f: -83.7, h: 4.0, x: 30.6, y: -8.0, z: 89.2 },
  },
] as const;

describe.each(PUBLISHED_VALUES)('$input.edition', ({ input, fieldElements, yearlyChange }) => {
  it('gives the published elements', () => {
    const actual = computeModelField(input).fieldElements;

    expect(findElementsOutsideTolerance(actual, fieldElements)).toEqual([]);
  });

  it('gives the published yearly change', () => {
    const actual = computeModelField(input).yearlyChange;

    expect(findElementsOutsideTolerance(actual, yearlyChange)).toEqual([]);
  });
});

it('gives a west declination in Halifax', () => {
  const { fieldElements } = computeModelField({ ...COLORADO_2017, lat: 44.65, lon: -63.57 });

  expect(fieldElements.decl).toBeCloseTo(-17.46, 2);
});

describe('uncertainty', () => {
  it('comes from the error table, with a declination term that depends on H', () => {
    expect(computeModelField(COLORADO_2017).uncertainty).toEqual({
      decl: expect.closeTo(0.3476, 4),
      incl: 0.22,
      f: 152,
      h: 133,
      x: 138,
      y: 89,
      z: 165,
    });
  });

  it('is limited to 180° of declination at the magnetic pole', () => {
    const northDipPole = { lat: 86.29, lon: -160.06, decimalYear: 2015 };

    const { uncertainty } = computeModelField({ ...COLORADO_2017, ...northDipPole });

    expect(uncertainty.decl).toBe(180);
  });
});

describe('geographic poles', () => {
  it.each([
    { lat: 90, h: 1902 },
    { lat: -90, h: 16_761 },
  ])('gives H $h at latitude $lat', ({ lat, h }) => {
    expect(computeModelField({ ...COLORADO_2017, lat, lon: 0 }).fieldElements.h).toBeCloseTo(h, 0);
  });

  it.each([0, 90, -135])('gives the same F at the north pole for longitude %d', (lon) => {
    const { fieldElements } = computeModelField({ ...COLORADO_2017, lat: 90, lon });

    expect(fieldElements.f).toBeCloseTo(56_631, 0);
  });

  describe.each([90, -90])('at latitude %d', (lat) => {
    it.each(['fieldElements', 'yearlyChange'] as const)('has continuous %s', (group) => {
      const atPole = computeModelField({ ...COLORADO_2017, lat });
      const nearPole = computeModelField({ ...COLORADO_2017, lat: lat * (1 - 1e-7) });

      expect(findElementsOutsideTolerance(atPole[group], nearPole[group])).toEqual([]);
    });
  });
});
