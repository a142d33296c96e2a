import { millisecondsInHour } from 'date-fns/constants';

export const MAX_KP = 9;

/** `issuedAt` starts a 3-hour interval, so a value that is up to date is 3 to 6 hours old. */
const MAX_FRESH_AGE_MS = 9 * millisecondsInHour;

export type KpLevel = 'quiet' | 'active' | 'storm';

/** `kp` is a whole number. */
export function classifyKp(kp: number): KpLevel {
  if (kp < 4) return 'quiet';
  return kp < 5 ? 'active' : 'storm';
}

/** True when the feed should have issued a newer value by `timeMs`. */
export function isKpOutdated(issuedAt: string, timeMs: number): boolean {
  return timeMs - Date.parse(issuedAt) > MAX_FRESH_AGE_MS;
}
