import { createGravityFilter } from '../../geomagnetism/gravityFilter';
import { filterInterval, type FilteredField } from '../../geomagnetism/intervalFilter';
import { isValidMagneticField, rotateToNorthEastDown } from '../../geomagnetism/rotation';
import type { Vector3 } from '../../types/geomagnetism';
import type { SensorSample } from '../../types/platform';

/** A shorter part of an interval has too few samples to be worth a reading. */
const MIN_PARTIAL_INTERVAL_MS = 1000;

/** A screen that has had no result for this long says that the sensor delivers no data. */
export const SENSOR_TIMEOUT_MS = 3000;

export interface FieldSampler {
  /**
   * Returns the filtered field of the interval that `sample` is the first to lie beyond. Returns
   * null within an interval, and for an interval without a valid sample.
   */
  addSample(sample: SensorSample): FilteredField | null;
  /** Ends the current interval early. Returns null unless its samples span at least 1 s. */
  finishInterval(): FilteredField | null;
}

/** Intervals follow the samples' timestamps, because timers stop in the background and drift. */
export function createFieldSampler(intervalMs: number): FieldSampler {
  const gravityFilter = createGravityFilter();
  let worldFields: Vector3[] = [];
  let intervalStartMs = -Infinity;
  let lastTimestampMs = -Infinity;

  function startInterval(startMs: number): FilteredField | null {
    const completedFields = worldFields;
    worldFields = [];
    intervalStartMs = startMs;
    return completedFields.length > 0 ? filterInterval(completedFields) : null;
  }

  function advanceInterval(timestampMs: number): FilteredField | null {
    const elapsedIntervalCount = Math.floor((timestampMs - intervalStartMs) / intervalMs);
    if (elapsedIntervalCount === 0) return null;
    // Consecutive intervals abut. After a gap, the schedule restarts and nothing is backfilled.
    return startInterval(elapsedIntervalCount === 1 ? intervalStartMs + intervalMs : timestampMs);
  }

  return {
    addSample({ timestampMs, magneticField, acceleration }) {
      const completedField = advanceInterval(timestampMs);
      lastTimestampMs = timestampMs;
      const gravity = gravityFilter.estimateGravity(acceleration, timestampMs);
      if (gravity && isValidMagneticField(magneticField)) {
        worldFields.push(rotateToNorthEastDown(gravity, magneticField));
      }
      return completedField;
    },

    finishInterval() {
      const isLongEnough = lastTimestampMs - intervalStartMs >= MIN_PARTIAL_INTERVAL_MS;
      const partialField = startInterval(-Infinity);
      return isLongEnough ? partialField : null;
    },
  };
}
