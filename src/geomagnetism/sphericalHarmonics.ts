import type { Vector3 } from '../types/geomagnetism';
import type { GeocentricPoint } from './geocentric';

const REFERENCE_RADIUS_KM = 6371.2;

/** The coefficients of one degree n and order m, scaled for Gauss-normalized Legendre functions. */
interface HarmonicTerm {
  degree: number;
  g: number;
  h: number;
  gRate: number;
  hRate: number;
  /** K in the recurrence P(n + 1, m) = sin(lat) P(n, m) − K P(n − 1, m). */
  recurrenceFactor: number;
}

/** Indexed by order m; each entry holds the degrees from n = m upward. */
export type HarmonicSeries = HarmonicTerm[][];

/** Geocentric north-east-down vectors, in nT and nT per year. */
interface HarmonicSum {
  field: Vector3;
  rate: Vector3;
}

/** The Earth has no magnetic monopole, but the recurrence for order 0 starts at degree 0. */
const MONOPOLE_ROW = [0, 0, 0, 0, 0, 0];

/**
 * Takes `[n, m, g, h, gRate, hRate]` rows in order of degree. The Schmidt normalization moves into
 * the coefficients here, so that `sumHarmonicSeries` needs no square root.
 */
export function createHarmonicSeries(coefficientRows: number[][]): HarmonicSeries {
  const series: HarmonicSeries = [];
  for (const [degree, order, g, h, gRate, hRate] of [MONOPOLE_ROW, ...coefficientRows]) {
    const scale = computeSchmidtScale(degree, order);
    series[order] ??= [];
    series[order].push({
      degree,
      g: g * scale,
      h: h * scale,
      gRate: gRate * scale,
      hRate: hRate * scale,
      recurrenceFactor: (degree ** 2 - order ** 2) / (4 * degree ** 2 - 1),
    });
  }
  return series;
}

/**
 * Sums the gradient of the magnetic potential and its yearly change in one pass.
 * `legendre` is (a / r)^(n + 2) P(n, m), with a the reference radius, and `slope` is its derivative
 * by latitude. Both follow from the two previous degrees, so no table of them is kept.
 */
export function sumHarmonicSeries(
  series: HarmonicSeries,
  { radiusKm, sinLat, cosLat, sinLon, cosLon }: GeocentricPoint,
  yearsSinceEpoch: number,
): HarmonicSum {
  const radiusRatio = REFERENCE_RADIUS_KM / radiusKm;
  const radiusRatioSquared = radiusRatio * radiusRatio;
  const scaledSinLat = radiusRatio * sinLat;
  const scaledCosLat = radiusRatio * cosLat;

  let north = 0;
  let east = 0;
  let down = 0;
  let northRate = 0;
  let eastRate = 0;
  let downRate = 0;

  // The values at n = m, and cos(m × lon) and sin(m × lon), starting from m = 0.
  let sectoralLegendre = radiusRatioSquared;
  let sectoralSlope = 0;
  let cosOrderLon = 1;
  let sinOrderLon = 0;

  for (let order = 0; order < series.length; order += 1) {
    const terms = series[order];
    let legendre = sectoralLegendre;
    let slope = sectoralSlope;
    let previousLegendre = 0;
    let previousSlope = 0;

    for (let index = 0; index < terms.length; index += 1) {
      const { degree, g, h, gRate, hRate, recurrenceFactor } = terms[index];
      const amplitude = g * cosOrderLon + h * sinOrderLon;
      const amplitudeRate = gRate * cosOrderLon + hRate * sinOrderLon;
      const eastWeight = order * legendre;
      const downWeight = (degree + 1) * legendre;

      north -= amplitude * slope;
      northRate -= amplitudeRate * slope;
      east += (g * sinOrderLon - h * cosOrderLon) * eastWeight;
      eastRate += (gRate * sinOrderLon - hRate * cosOrderLon) * eastWeight;
      down -= amplitude * downWeight;
      downRate -= amplitudeRate * downWeight;

      const previousWeight = recurrenceFactor * radiusRatioSquared;
      const nextLegendre = scaledSinLat * legendre - previousWeight * previousLegendre;
      const nextSlope =
        scaledSinLat * slope + scaledCosLat * legendre - previousWeight * previousSlope;
      previousLegendre = legendre;
      previousSlope = slope;
      legendre = nextLegendre;
      slope = nextSlope;
    }

    sectoralSlope = scaledCosLat * sectoralSlope - scaledSinLat * sectoralLegendre;
    sectoralLegendre *= scaledCosLat;
    const nextCosOrderLon = cosOrderLon * cosLon - sinOrderLon * sinLon;
    sinOrderLon = sinOrderLon * cosLon + cosOrderLon * sinLon;
    cosOrderLon = nextCosOrderLon;
  }

  // The poles need no special case: in floating point cos(90°) is 6e-17 and not 0, and every east
  // term has cosLat as a factor, so the division keeps full precision.
  const rate = { x: northRate, y: eastRate / cosLat, z: downRate };
  const field = {
    x: north + yearsSinceEpoch * rate.x,
    y: east / cosLat + yearsSinceEpoch * rate.y,
    z: down + yearsSinceEpoch * rate.z,
  };
  return { field, rate };
}

/** Returns the ratio of the Schmidt semi-normalized to the Gauss-normalized Legendre function. */
function computeSchmidtScale(degree: number, order: number): number {
  const oddFactorial = computeFactorial(2 * degree) / (2 ** degree * computeFactorial(degree));
  const denominator = computeFactorial(degree - order) * computeFactorial(degree + order);
  return oddFactorial * Math.sqrt((order === 0 ? 1 : 2) / denominator);
}

function computeFactorial(value: number): number {
  return value <= 1 ? 1 : value * computeFactorial(value - 1);
}
