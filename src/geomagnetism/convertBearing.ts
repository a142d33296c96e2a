import { convertMagneticToTrue } from './heading';

export type NorthReference = 'true' | 'magnetic';

/** Returns the same direction from the other north, in [0, 360). `declination` is positive east. */
export function convertBearing(degrees: number, from: NorthReference, declination: number): number {
  // The inverse conversion is the same rotation with the opposite sign.
  return convertMagneticToTrue(degrees, from === 'magnetic' ? declination : -declination);
}
