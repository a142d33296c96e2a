import type { Services } from '../../src/services/createServices';
import type { NewSession } from '../../src/services/sessions/sessionRepository';
import type { NewReading, Waypoint } from '../../src/types/session';

/** Three hours before the time at which the phone tests start. */
export const SESSION_START_MS = Date.parse('2027-01-10T09:00:00Z');

/** A good reading with a position. The repository derives `diffPct` from `f` and `modelF`. */
export function createTestReading(overrides: Partial<NewReading> = {}): NewReading {
  return {
    timeMs: SESSION_START_MS,
    lat: 40.015,
    lon: -105.2705,
    altM: 1655.2,
    horizAccM: 4,
    z: 48_000,
    h: 20_000,
    f: 52_000,
    modelF: 52_000,
    diffPct: 0,
    quality: 'good',
    ...overrides,
  };
}

export const NO_POSITION = { lat: null, lon: null, altM: null, horizAccM: null };

/** Readings one second and about a meter apart, the first one second after the session's start. */
export function createTestReadings(
  readingCount: number,
  getOverrides: (index: number) => Partial<NewReading> = () => ({}),
): NewReading[] {
  return Array.from({ length: readingCount }, (_, index) =>
    createTestReading({
      timeMs: SESSION_START_MS + (index + 1) * 1000,
      lat: (40_015_000 + index * 10) / 1e6,
      ...getOverrides(index),
    }),
  );
}

export function createTestWaypoint(overrides: Partial<Waypoint> = {}): Waypoint {
  return {
    id: 'waypoint-1',
    timeMs: SESSION_START_MS + 1000,
    lat: 40.015,
    lon: -105.2705,
    note: '',
    ...overrides,
  };
}

export function createNewSession(overrides: Partial<NewSession> & { id: string }): NewSession {
  return {
    name: 'Test session',
    startedAt: new Date(SESSION_START_MS).toISOString(),
    intervalSec: 1,
    accuracyMode: 'high',
    source: 'foreground',
    ...overrides,
  };
}

interface SeedOptions extends Partial<NewSession> {
  /** Defaults to `createTestReadings(3)`. */
  readings?: NewReading[];
  waypoints?: Waypoint[];
  /** True leaves the session as if it were still recording. */
  isOpen?: boolean;
}

/** Stores a session, closed at its last reading, and returns it. */
export async function seedSession(
  { sessions, platform }: Pick<Services, 'sessions' | 'platform'>,
  { readings = createTestReadings(3), waypoints = [], isOpen = false, ...fields }: SeedOptions = {},
) {
  const { id, startedAt } = await sessions.createSession(
    createNewSession({ id: platform.generateId(), ...fields }),
  );
  await sessions.appendReadings(id, readings);
  for (const waypoint of waypoints) await sessions.saveWaypoint(id, waypoint);
  if (!isOpen) await sessions.closeSession(id, readings.at(-1)?.timeMs ?? Date.parse(startedAt));
  return (await sessions.findSession(id))!;
}
