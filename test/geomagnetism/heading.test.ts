import { assert, double, integer, property, record } from 'fast-check';

import { createIdealSample, type Attitude } from '../../dev/simulation/attitude';
import {
  computeMagneticHeading,
  getCompassPoint,
  roundHeading,
  selectPosture,
} from '../../src/geomagnetism/heading';
import type { Posture } from '../../src/types/compass';
import type { Vector3 } from '../../src/types/geomagnetism';
import { normalizeSignedAngle } from '../../src/utils/angles';

const PROPERTY_OPTIONS = { seed: 1, numRuns: 1000 };
const MAX_ERROR_DEG = 1e-6;

const createAngleArbitrary = (min: number, max: number) =>
  integer({ min: min * 100, max: max * 100 }).map((hundredths) => hundredths / 100);

/** Any field on Earth outside the zones around the magnetic poles. */
const fieldArbitrary = record({
  x: double({ min: 2000, max: 42_000, noNaN: true }),
  z: integer({ min: -67_000, max: 61_000 }),
}).map(({ x, z }) => ({ x, y: 0, z }));

function computeHeadingError(
  field: Vector3,
  attitude: Attitude,
  posture: Posture,
  expected: number,
) {
  const { acceleration, magneticField } = createIdealSample(0, field, attitude);
  const heading = computeMagneticHeading(acceleration, magneticField, posture) ?? NaN;
  return Math.abs(normalizeSignedAngle(heading - expected));
}

describe('computeMagneticHeading', () => {
  it('gives the direction of the top edge at any attitude', () => {
    const attitudeArbitrary = record({
      heading: createAngleArbitrary(0, 360),
      pitch: createAngleArbitrary(-89, 89),
      roll: createAngleArbitrary(-180, 180),
    });

    assert(
      property(fieldArbitrary, attitudeArbitrary, (field, attitude) => {
        const error = computeHeadingError(field, attitude, 'faceUp', attitude.heading);
        expect(error).toBeLessThan(MAX_ERROR_DEG);
      }),
      PROPERTY_OPTIONS,
    );
  });

  it('gives the direction of the camera at any upright pitch', () => {
    const attitudeArbitrary = record({
      heading: createAngleArbitrary(0, 360),
      pitch: createAngleArbitrary(50, 130),
    });

    assert(
      property(fieldArbitrary, attitudeArbitrary, (field, { heading, pitch }) => {
        const error = computeHeadingError(field, { heading, pitch, roll: 0 }, 'upright', heading);
        expect(error).toBeLessThan(MAX_ERROR_DEG);
      }),
      PROPERTY_OPTIONS,
    );
  });

  it('gives the direction of the camera when the phone stands on its long edge', () => {
    assert(
      property(fieldArbitrary, createAngleArbitrary(0, 360), (field, heading) => {
        // With the right edge down, the camera faces 90° to the left of the top edge.
        const attitude = { heading, pitch: 0, roll: 90 };
        const error = computeHeadingError(field, attitude, 'upright', heading - 90);
        expect(error).toBeLessThan(MAX_ERROR_DEG);
      }),
      PROPERTY_OPTIONS,
    );
  });

  it('gives 90° for an upright phone with north on its left', () => {
    const magneticField = { x: -20_000, y: -48_000, z: 0 };

    expect(computeMagneticHeading({ x: 0, y: 1, z: 0 }, magneticField, 'upright')).toBeCloseTo(90);
  });

  it('gives no heading in a vertical field', () => {
    const magneticField = { x: 0, y: 0, z: -56_000 };

    expect(computeMagneticHeading({ x: 0, y: 0, z: 1 }, magneticField, 'faceUp')).toBeNull();
  });
});

describe('selectPosture', () => {
  it.each([
    [0, 'faceUp'],
    [90, 'upright'],
    [180, 'faceDown'],
  ] as const)('at a tilt of %d° is %s, whatever it was before', (tilt, expectedPosture) => {
    const postures = (['faceUp', 'upright', 'faceDown'] as const).map((previousPosture) =>
      selectPosture(tilt, previousPosture),
    );

    expect(postures).toEqual([expectedPosture, expectedPosture, expectedPosture]);
  });

  it.each(['faceUp', 'upright'] as const)('stays %s between the two limits', (posture) => {
    expect(selectPosture(57, posture)).toBe(posture);
  });
});

it('rounds a heading of 359.6° to 0°', () => {
  expect(roundHeading(359.6)).toBe(0);
});

it.each([
  [0, 'n'],
  [22, 'n'],
  [23, 'ne'],
  [180, 's'],
  [337, 'nw'],
  [338, 'n'],
])('names %d° as %s', (heading, expectedPoint) => {
  expect(getCompassPoint(heading)).toBe(expectedPoint);
});
