import { createGravityFilter } from '../../src/geomagnetism/gravityFilter';
import { computeMagneticHeading, convertMagneticToTrue } from '../../src/geomagnetism/heading';
import { createOrientationFilter } from '../../src/geomagnetism/orientationFilter';
import { createSensors } from '../../src/platform/sensors';
import type { SensorSample } from '../../src/types/platform';
import { normalizeSignedAngle } from '../../src/utils/angles';
import { createFakePlatform } from '../fakes/createFakePlatform';
import { replayTrace } from './replayTrace';

jest.mock('expo-sensors', () => jest.requireActual('../platform/mocks/expoSensors'));

/** In Grenoble in 2016, where the traces were recorded. */
const DECLINATION_DEG = 1.47;

/** Compares the newest heading with motion capture at every row that has a valid reference. */
async function computeRmsErrorDeg(computeHeading: (sample: SensorSample) => number | null) {
  let magneticHeading = NaN;
  const unsubscribe = createSensors(createFakePlatform().lifecycle).subscribe((sample) => {
    magneticHeading = computeHeading(sample) ?? NaN;
  });

  const squaredErrors: number[] = [];
  await replayTrace((row) => {
    if (row.ref_valid !== 1) return;
    const trueHeading = convertMagneticToTrue(magneticHeading, DECLINATION_DEG);
    squaredErrors.push(normalizeSignedAngle(trueHeading - row.ref_heading_deg) ** 2);
  });
  unsubscribe();
  return Math.sqrt(squaredErrors.reduce((sum, value) => sum + value) / squaredErrors.length);
}

it('is within 9° RMS of motion capture on a real trace, before display smoothing', async () => {
  const gravityFilter = createGravityFilter();

  const rmsErrorDeg = await computeRmsErrorDeg(({ acceleration, magneticField, timestampMs }) => {
    const gravity = gravityFilter.estimateGravity(acceleration, timestampMs);
    return gravity && computeMagneticHeading(gravity, magneticField, 'faceUp');
  });

  expect(rmsErrorDeg).toBeLessThan(9);
});

it('is within 9° RMS of motion capture on a real trace, after display smoothing', async () => {
  const filter = createOrientationFilter();

  const rmsErrorDeg = await computeRmsErrorDeg(
    (sample) => filter.estimateOrientation(sample)?.magneticHeading ?? null,
  );

  expect(rmsErrorDeg).toBeLessThan(9);
});
