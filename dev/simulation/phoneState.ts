import type { Coordinates } from '../../src/types/location';
import type { Scenario } from '../scenario';
import type { Attitude } from './attitude';
import {
  computeWalkerState,
  offsetCoordinates,
  SURVEY_ORIGIN,
  type GroundOffset,
  type SurveyPlan,
} from './survey';

const WALK_PLAN: SurveyPlan = { lineLengthM: 80, lineSpacingM: 5, lineCount: 12 };
const POLAR_ORIGIN: Coordinates = { lat: 84, lon: 140 };
const STATIONARY_HEADING = 38;

export const GROUND_ALTITUDE_M = 1624;

export interface PhoneState {
  groundOffset: GroundOffset;
  coordinates: Coordinates;
  /** The heading is relative to true north. */
  attitude: Attitude;
}

function computeAttitude({ motion }: Scenario, elapsedSec: number, walkHeading: number): Attitude {
  switch (motion) {
    case 'walking':
      return {
        heading: walkHeading + 3 * Math.sin(elapsedSec),
        pitch: 1 + Math.sin(1.7 * elapsedSec),
        roll: Math.sin(1.1 * elapsedSec),
      };
    case 'level':
      return { heading: STATIONARY_HEADING, pitch: 0.6, roll: 0.9 };
    case 'tilted':
      return { heading: STATIONARY_HEADING, pitch: 12, roll: -7 };
    case 'upright':
      return { heading: STATIONARY_HEADING, pitch: 88, roll: 0 };
    case 'faceDown':
      return { heading: STATIONARY_HEADING, pitch: 0, roll: 180 };
    case 'tumbling':
      return { heading: 113 * elapsedSec, pitch: 71 * elapsedSec, roll: 43 * elapsedSec };
  }
}

/** Where the simulated phone is and how it is held, `elapsedMs` after launch. */
export function computePhoneState(scenario: Scenario, elapsedMs: number): PhoneState {
  const elapsedSec = elapsedMs / 1000;
  const walker = computeWalkerState(WALK_PLAN, scenario.motion === 'walking' ? elapsedSec : 0);
  const origin = scenario.location === 'polar' ? POLAR_ORIGIN : SURVEY_ORIGIN;
  return {
    groundOffset: walker,
    coordinates: offsetCoordinates(origin, walker),
    attitude: computeAttitude(scenario, elapsedSec, walker.heading),
  };
}
