import type { CompassAccuracy } from '../types/location';
import { computeDiffPct, MAX_FAIR_DIFF_PCT } from './quality';

/** True when the measured F is too far from the model's to be the Earth's field alone. */
export function detectInterference(f: number, modelF: number): boolean {
  return computeDiffPct(f, modelF) > MAX_FAIR_DIFF_PCT;
}

/**
 * Returns the worse of the two. The system rates only its calibration, so it can report `high`
 * beside a magnet. A plausible F does not prove a calibration, so an unknown value stays null.
 */
export function combineAccuracy(
  systemAccuracy: CompassAccuracy | null,
  hasInterference: boolean,
): CompassAccuracy | null {
  return hasInterference && systemAccuracy !== 'unreliable' ? 'low' : systemAccuracy;
}

/** True for the two levels at which the compass needs calibration. */
export function isAccuracyLow(accuracy: CompassAccuracy | null): boolean {
  return accuracy === 'low' || accuracy === 'unreliable';
}
