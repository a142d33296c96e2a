import type { SharedReading, ShareRequest } from '@isogon/contract';

export const CONTRIBUTOR_ID = '3f2b8c1e-7a4d-4e6f-9b0a-5c1d2e3f4a5b';

export function createReading(overrides: Partial<SharedReading> = {}): SharedReading {
  return {
    id: 'reading-0',
    sessionId: 'session-1',
    t: '2020-03-04T12:34:56.789Z',
    lat: 40.012345,
    lon: -105.271234,
    altM: 1655.2,
    horizAccM: 4.5,
    bx: 20_000,
    by: 0,
    bz: 48_000,
    z: 48_000,
    h: 20_000,
    f: 52_000,
    modelF: 52_252,
    diffPct: 0.48,
    quality: 'good',
    ...overrides,
  };
}

/** A request with one reading for each element, which has its own ID unless it names one. */
export function createShareRequest(readings: Partial<SharedReading>[] = [{}]): ShareRequest {
  return {
    contributorId: CONTRIBUTOR_ID,
    sessionId: 'session-1',
    readings: readings.map((overrides, index) =>
      createReading({ id: `reading-${index}`, ...overrides }),
    ),
  };
}

export function createRequestOfSize(readingCount: number): ShareRequest {
  return createShareRequest(Array.from({ length: readingCount }, () => ({})));
}
