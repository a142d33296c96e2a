import type { Vector3 } from '../../src/types/geomagnetism';
import type { SensorSample } from '../../src/types/platform';
import { toRadians } from '../../src/utils/angles';

/** Degrees, applied in this order to a phone that lies face up with its top edge to the north. */
export interface Attitude {
  /** Clockwise from the x axis of the field's frame. */
  heading: number;
  /** Positive raises the top edge. */
  pitch: number;
  /** Positive lowers the right edge. */
  roll: number;
}

const UP: Vector3 = { x: 0, y: 0, z: -1 };

function rotateAxes(first: number, second: number, degrees: number): [number, number] {
  const cosine = Math.cos(toRadians(degrees));
  const sine = Math.sin(toRadians(degrees));
  return [first * cosine + second * sine, second * cosine - first * sine];
}

/** Expresses a north-east-down vector in device axes. */
export function rotateToDevice(vector: Vector3, { heading, pitch, roll }: Attitude): Vector3 {
  const [levelForward, levelRight] = rotateAxes(vector.x, vector.y, heading);
  const [pitchedDown, forward] = rotateAxes(vector.z, levelForward, pitch);
  const [right, down] = rotateAxes(levelRight, pitchedDown, roll);
  return { x: right, y: forward, z: -down };
}

/** The sample of an ideal phone at rest in `field` (north-east-down, nT). */
export function createIdealSample(
  timestampMs: number,
  field: Vector3,
  attitude: Attitude,
): SensorSample {
  return {
    timestampMs,
    magneticField: rotateToDevice(field, attitude),
    acceleration: rotateToDevice(UP, attitude),
  };
}
