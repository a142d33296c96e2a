import type { CompassAccuracy } from './location';

export type Posture = 'faceUp' | 'upright' | 'faceDown';

/** Angles from the horizontal, in degrees. */
export interface Level {
  /** Positive when the top edge is raised. */
  pitch: number;
  /** Positive when the right edge is lowered. */
  roll: number;
  /** The screen's total angle: 0 face up, 90 upright, 180 face down. */
  tilt: number;
}

export interface Orientation extends Level {
  /** Degrees clockwise from magnetic north, in [0, 360). */
  magneticHeading: number;
  posture: Posture;
  /** The measured total intensity, in nT. */
  f: number;
}

/**
 * What the Compass tab shows. Each member is a primitive, rounded as it is displayed, so that a
 * component that reads one re-renders only for a visible change. Angles are in degrees.
 */
export interface CompassState extends Level {
  /** True when `declination` is known, otherwise magnetic. Null without sensor data. */
  heading: number | null;
  /** `heading` without rounding. */
  dialHeading: number | null;
  magneticHeading: number | null;
  /** Null without sensor data; `pitch`, `roll` and `tilt` are then 0. */
  posture: Posture | null;
  isLevel: boolean;
  isSensorSilent: boolean;
  /** Positive east. Null without a usable position. */
  declination: number | null;
  isDeclinationUnreliable: boolean;
  /** Null unless `declination` comes from a position that is no longer current. */
  positionAgeMs: number | null;
  isModelExpired: boolean;
  /** Null when unknown. */
  accuracy: CompassAccuracy | null;
  hasInterference: boolean;
}
