import { toRadians } from '../../utils/angles';

/** Returns the offset from the dial's center in screen axes. `bearing` 0 is up and 90 is right. */
export function getDialPoint(bearing: number, distance: number): { x: number; y: number } {
  return {
    x: distance * Math.sin(toRadians(bearing)),
    y: -distance * Math.cos(toRadians(bearing)),
  };
}
