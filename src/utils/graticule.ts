import { normalizeSignedAngle } from './angles';
import { getVisibleBounds, projectToScreen, type MapCamera } from './mapCamera';
import { listMultiples } from './numbers';

const MAX_LINE_SPACING = 110;
/** Steps of 10° and more divide 90° or 180°, so that the lines meet at the antimeridian. */
const LARGE_STEPS = [60, 30, 15, 10];
/** Nearer a pole, parallels at the largest steps would fall off the Mercator map. */
const MAX_LATITUDE_STEP = 30;

export interface GraticuleLine {
  degrees: number;
  /** In points: x for a meridian and y for a parallel. */
  position: number;
}

export interface Graticule {
  meridians: GraticuleLine[];
  parallels: GraticuleLine[];
  /** The decimals that tell neighboring lines apart. */
  fractionDigits: number;
}

/** The largest of 1, 2 or 5 times a power of ten that does not exceed `value`. */
export function roundDownToStep(value: number): number {
  const magnitude = 10 ** Math.floor(Math.log10(value));
  return magnitude * ([5, 2].find((digit) => digit * magnitude <= value) ?? 1);
}

function selectStep(maxDegrees: number): number {
  return LARGE_STEPS.find((step) => step <= maxDegrees) ?? roundDownToStep(maxDegrees);
}

export function computeGraticule(camera: MapCamera): Graticule {
  const { center, scale, width, height } = camera;
  const { minLat, maxLat } = getVisibleBounds(camera);
  const lonStep = selectStep(MAX_LINE_SPACING / scale);
  const maxLatStep = ((maxLat - minLat) * MAX_LINE_SPACING) / height;
  const latStep = selectStep(Math.min(maxLatStep, MAX_LATITUDE_STEP));
  const halfLonSpan = width / 2 / scale;

  return {
    meridians: listMultiples(lonStep, center.lon - halfLonSpan, center.lon + halfLonSpan).map(
      (lon) => ({
        degrees: normalizeSignedAngle(lon),
        position: width / 2 + (lon - center.lon) * scale,
      }),
    ),
    parallels: listMultiples(latStep, minLat, maxLat).map((lat) => ({
      degrees: lat,
      position: projectToScreen(camera, { lat, lon: center.lon }).y,
    })),
    fractionDigits: Math.max(0, -Math.floor(Math.log10(Math.min(lonStep, latStep)))),
  };
}
