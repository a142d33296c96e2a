import * as fc from 'fast-check';

import { createIdealSample, type Attitude } from '../../dev/simulation/attitude';
import { computeRotationMatrix, rotateToNorthEastDown } from '../../src/geomagnetism/rotation';
import type { Vector3 } from '../../src/types/geomagnetism';

const FACE_UP = { x: 0, y: 0, z: 1 };
const anyAngle = fc.double({ min: -180, max: 180, noNaN: true });
const anyAttitude = fc.record({ heading: anyAngle, pitch: anyAngle, roll: anyAngle });

function measureField(field: Vector3, attitude: Attitude) {
  const { acceleration, magneticField } = createIdealSample(0, field, attitude);
  return rotateToNorthEastDown(acceleration, magneticField);
}

test('a face-up phone in the field (0, 20, −48) µT has H 20,000 and Z 48,000', () => {
  const field = rotateToNorthEastDown(FACE_UP, { x: 0, y: 20_000, z: -48_000 });

  expect(field).toEqual({ x: 20_000, y: 0, z: 48_000 });
});

test.each([
  ['the northern hemisphere', { x: 20_000, y: 0, z: 48_000 }],
  ['the southern hemisphere', { x: 18_000, y: 0, z: -55_000 }],
  ['the magnetic equator', { x: 38_000, y: 0, z: 0 }],
  ['a dip pole', { x: 0, y: 0, z: 57_000 }],
])('Z and H are the same at any attitude in %s', (_name, field) => {
  fc.assert(
    fc.property(anyAttitude, (attitude) => {
      const { x, z } = measureField(field, attitude);
      expect(x).toBeCloseTo(field.x, 3);
      expect(z).toBeCloseTo(field.z, 3);
    }),
    { seed: 1 },
  );
});

test('the whole horizontal field counts as north, whatever the declination', () => {
  const field = measureField(
    { x: 12_000, y: 16_000, z: 48_000 },
    { heading: 0, pitch: 0, roll: 0 },
  );

  expect(field).toEqual({ x: expect.closeTo(20_000), y: 0, z: expect.closeTo(48_000) });
});

test.each([
  ['vertical', { x: 0, y: 0, z: -57_000 }],
  ['zero', { x: 0, y: 0, z: 0 }],
  ['NaN', { x: NaN, y: 20_000, z: -48_000 }],
])('a %s field defines no rotation matrix', (_name, magneticField) => {
  expect(computeRotationMatrix(FACE_UP, magneticField)).toBeNull();
});
