import type { Vector3 } from '../../src/types/geomagnetism';
import type { Coordinates } from '../../src/types/location';
import { toRadians } from '../../src/utils/angles';

const METERS_PER_DEGREE = 111_195;
const WALKING_SPEED_MPS = 1.2;

export const SURVEY_ORIGIN: Coordinates = { lat: 40.015, lon: -105.2705 };

/** Meters from the survey's origin. */
export interface GroundOffset {
  northM: number;
  eastM: number;
}

/** Parallel east-west lines, walked back and forth from the origin northward. */
export interface SurveyPlan {
  lineLengthM: number;
  lineSpacingM: number;
  lineCount: number;
}

/** A buried object that the ambient field magnetizes. */
export interface BuriedDipole extends GroundOffset {
  depthM: number;
  /** The field on the dipole's axis at a distance of `depthM`: about the anomaly's peak. */
  peakNt: number;
}

export function offsetCoordinates(
  origin: Coordinates,
  { northM, eastM }: GroundOffset,
): Coordinates {
  return {
    lat: origin.lat + northM / METERS_PER_DEGREE,
    lon: origin.lon + eastM / (METERS_PER_DEGREE * Math.cos(toRadians(origin.lat))),
  };
}

export function computeWalkDurationSec(plan: SurveyPlan): number {
  return (plan.lineCount * (plan.lineLengthM + plan.lineSpacingM)) / WALKING_SPEED_MPS;
}

/** The walker's position and true heading. The walk starts over after the last line. */
export function computeWalkerState(
  plan: SurveyPlan,
  elapsedSec: number,
): GroundOffset & { heading: number } {
  const { lineLengthM, lineSpacingM } = plan;
  const distanceM = (elapsedSec % computeWalkDurationSec(plan)) * WALKING_SPEED_MPS;
  const lineIndex = Math.floor(distanceM / (lineLengthM + lineSpacingM));
  const legDistanceM = distanceM % (lineLengthM + lineSpacingM);
  const alongLineM = Math.min(legDistanceM, lineLengthM);
  const isEastbound = lineIndex % 2 === 0;
  const lineHeading = isEastbound ? 90 : 270;
  return {
    northM: lineIndex * lineSpacingM + legDistanceM - alongLineM,
    eastM: isEastbound ? alongLineM : lineLengthM - alongLineM,
    heading: legDistanceM < lineLengthM ? lineHeading : 0,
  };
}

/** Returns `ambientField` plus the dipole's field at ground level, both north-east-down in nT. */
export function addDipoleField(
  ambientField: Vector3,
  dipole: BuriedDipole,
  position: GroundOffset,
): Vector3 {
  const { x, y, z } = ambientField;
  const intensity = Math.hypot(x, y, z);
  const northM = position.northM - dipole.northM;
  const eastM = position.eastM - dipole.eastM;
  const downM = -dipole.depthM;
  const distanceM = Math.hypot(northM, eastM, downM);

  // B = scale · (3 cos θ · r̂ − m̂), where θ is the angle between the moment m̂ and r̂.
  const scale = (dipole.peakNt / 2) * (dipole.depthM / distanceM) ** 3;
  const cosine = (x * northM + y * eastM + z * downM) / (intensity * distanceM);
  const addComponent = (ambient: number, offsetM: number): number =>
    ambient + scale * ((3 * cosine * offsetM) / distanceM - ambient / intensity);
  return { x: addComponent(x, northM), y: addComponent(y, eastM), z: addComponent(z, downM) };
}
