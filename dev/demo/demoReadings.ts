import { computeCurrentModelField } from '../../src/geomagnetism/currentModel';
import { classifyQuality, computeDiffPct, MIN_SAMPLE_COUNT } from '../../src/geomagnetism/quality';
import type { NewReading } from '../../src/types/session';
import { createRandom } from '../simulation/random';
import {
  addDipoleField,
  computeWalkerState,
  offsetCoordinates,
  SURVEY_ORIGIN,
  type BuriedDipole,
  type GroundOffset,
  type SurveyPlan,
} from '../simulation/survey';

const ALTITUDE_M = 1655;
const SENSOR_BIAS_NT = 230;
const FIELD_NOISE_NT = 45;
const POSITION_NOISE_M = 0.4;

export interface DemoWalk {
  startMs: number;
  intervalSec: number;
  readingCount: number;
  getOffset: (elapsedSec: number) => GroundOffset;
  dipoles: BuriedDipole[];
}

export function followSurveyPlan(plan: SurveyPlan): DemoWalk['getOffset'] {
  return (elapsedSec) => computeWalkerState(plan, elapsedSec);
}

/** A path that winds northeast at about a meter a second. */
export function followTrail(elapsedSec: number): GroundOffset {
  return {
    northM: 0.6 * elapsedSec + 160 * Math.sin(elapsedSec / 330),
    eastM: 0.45 * elapsedSec + 240 * Math.sin(elapsedSec / 520 + 2),
  };
}

/** The readings of a slightly biased phone that is carried past `dipoles`. */
export function createWalkReadings(walk: DemoWalk): NewReading[] {
  const { nextGaussian, nextUniform } = createRandom(walk.readingCount);
  const origin = { ...SURVEY_ORIGIN, altM: ALTITUDE_M };
  const { x, y, z, f: modelF } = computeCurrentModelField(origin, walk.startMs).fieldElements;

  return Array.from({ length: walk.readingCount }, (_, index) => {
    const elapsedSec = (index + 1) * walk.intervalSec;
    const offset = walk.getOffset(elapsedSec);
    const field = walk.dipoles.reduce((sum, dipole) => addDipoleField(sum, dipole, offset), {
      x,
      y,
      z: z + SENSOR_BIAS_NT,
    });
    const measuredZ = field.z + FIELD_NOISE_NT * nextGaussian();
    const measuredH = Math.hypot(field.x, field.y) + FIELD_NOISE_NT * nextGaussian();
    const f = Math.hypot(measuredZ, measuredH);
    const diffPct = computeDiffPct(f, modelF);
    const { lat, lon } = offsetCoordinates(SURVEY_ORIGIN, {
      northM: offset.northM + POSITION_NOISE_M * nextGaussian(),
      eastM: offset.eastM + POSITION_NOISE_M * nextGaussian(),
    });
    return {
      timeMs: walk.startMs + elapsedSec * 1000,
      lat,
      lon,
      altM: ALTITUDE_M + nextGaussian(),
      horizAccM: 3 + 2 * nextUniform(),
      z: measuredZ,
      h: measuredH,
      f,
      modelF,
      diffPct,
      quality: classifyQuality(diffPct, MIN_SAMPLE_COUNT),
    };
  });
}

/** The reading as it is stored when the phone has never had a position. */
export function removePosition(reading: NewReading): NewReading {
  const position = { lat: null, lon: null, altM: null, horizAccM: null };
  return { ...reading, ...position, modelF: null, diffPct: null, quality: 'poor' };
}
