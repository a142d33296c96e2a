import type { Coordinates } from '../../src/types/location';
import { toDegrees } from '../../src/utils/angles';
import type { Random } from '../simulation/random';
import { offsetCoordinates, SURVEY_ORIGIN } from '../simulation/survey';

const MIN_DISTANCE_M = 1_000;
const MAX_DISTANCE_M = 2_000_000;

/**
 * Half of the positions are uniform over the globe. The others surround the simulated phone at a
 * log-uniform distance, so that a map centered on it has points at every zoom level.
 */
export function createCrowdPositions(count: number, { nextUniform }: Random): Coordinates[] {
  function createGlobalPosition(): Coordinates {
    return { lat: toDegrees(Math.asin(2 * nextUniform() - 1)), lon: 360 * nextUniform() - 180 };
  }

  function createNearbyPosition(): Coordinates {
    const distanceM = MIN_DISTANCE_M * (MAX_DISTANCE_M / MIN_DISTANCE_M) ** nextUniform();
    const bearing = 2 * Math.PI * nextUniform();
    return offsetCoordinates(SURVEY_ORIGIN, {
      northM: distanceM * Math.cos(bearing),
      eastM: distanceM * Math.sin(bearing),
    });
  }

  return Array.from({ length: count }, (_, index) =>
    index % 2 === 0 ? createGlobalPosition() : createNearbyPosition(),
  );
}
