import { addMinutes, startOfDay, subDays, subMinutes } from 'date-fns';

import type { Services } from '../../src/services/createServices';
import { MAX_READING_COUNT, type NewSession } from '../../src/services/sessions/sessionRepository';
import type { NewReading } from '../../src/types/session';
import type { BuriedDipole } from '../simulation/survey';
import {
  createWalkReadings,
  followSurveyPlan,
  followTrail,
  removePosition,
  type DemoWalk,
} from './demoReadings';

const MANY_SESSION_COUNT = 1000;
const PASTURE_DIPOLE: BuriedDipole = { northM: 44, eastM: 52, depthM: 14, peakNt: 2900 };

type DemoSession = Pick<NewSession, 'name'> &
  Partial<Pick<NewSession, 'source'>> &
  DemoWalk & { editReadings?: (readings: NewReading[]) => NewReading[] };

async function seedSession(
  { sessions, platform }: Services,
  { name, source = 'foreground', editReadings = (readings) => readings, ...walk }: DemoSession,
): Promise<{ id: string; readings: NewReading[] }> {
  const readings = editReadings(createWalkReadings(walk));
  const { id } = await sessions.createSession({
    id: platform.generateId(),
    name,
    source,
    startedAt: new Date(walk.startMs).toISOString(),
    intervalSec: walk.intervalSec,
    accuracyMode: 'high',
  });
  await sessions.appendReadings(id, readings);
  await sessions.closeSession(id, readings[readings.length - 1].timeMs);
  return { id, readings };
}

function getTimeOnEarlierDay(currentTimeMs: number, ageInDays: number, minute: number): number {
  return addMinutes(startOfDay(subDays(currentTimeMs, ageInDays)), minute).getTime();
}

async function seedPastureGrid(services: Services, currentTimeMs: number): Promise<void> {
  const { sessions, platform } = services;
  const { id, readings } = await seedSession(services, {
    name: 'North pasture grid',
    startMs: subMinutes(currentTimeMs, 70).getTime(),
    intervalSec: 1,
    readingCount: 2520,
    getOffset: followSurveyPlan({ lineLengthM: 105, lineSpacingM: 3, lineCount: 29 }),
    dipoles: [PASTURE_DIPOLE],
  });
  const strongestReading = readings.reduce((max, reading) => (reading.f > max.f ? reading : max));
  for (const [{ timeMs, lat, lon }, note] of [
    [readings[420], 'Gate post'],
    [strongestReading, 'Strongest here. Old well casing?'],
  ] as const) {
    await sessions.saveWaypoint(id, { id: platform.generateId(), timeMs, lat, lon, note });
  }
  await sessions.updateShareProgress(id, { state: 'uploaded', nextSequence: readings.length });
}

async function seedBackgroundDay(services: Services, currentTimeMs: number): Promise<void> {
  const startMs = subMinutes(currentTimeMs, 9 * 60 + 5).getTime();
  const { id } = await seedSession(services, {
    name: `Background, ${services.formatter.formatDayAndMonth(startMs)}`,
    source: 'background',
    startMs,
    intervalSec: 15 * 60,
    readingCount: 36,
    getOffset: (elapsedSec) => followTrail(elapsedSec / 8),
    dipoles: [{ ...followTrail(2000), depthM: 500, peakNt: -900 }],
  });
  await services.sessions.updateShareProgress(id, {
    state: 'queued',
    failedAttemptCount: 3,
    nextAttemptAt: addMinutes(currentTimeMs, 30).toISOString(),
  });
}

async function seedCreekTrail(services: Services, currentTimeMs: number): Promise<void> {
  const { id } = await seedSession(services, {
    name: 'Creek trail',
    startMs: getTimeOnEarlierDay(currentTimeMs, 1, 15 * 60 + 32),
    intervalSec: 1,
    readingCount: 6480,
    getOffset: followTrail,
    dipoles: [
      { ...followTrail(1400), depthM: 120, peakNt: 1100 },
      { ...followTrail(5200), depthM: 200, peakNt: -700 },
    ],
    // A gap of ten minutes.
    editReadings: (readings) => readings.filter((_, index) => index < 3100 || index >= 3700),
  });
  await services.sessions.updateShareProgress(id, { state: 'failed', failedAttemptCount: 4 });
}

/** One session in each share state. "Schoolyard" has no positions. */
export async function seedSurveySessions(services: Services): Promise<void> {
  const currentTimeMs = services.platform.clock.getTimeMs();
  await seedPastureGrid(services, currentTimeMs);
  await seedBackgroundDay(services, currentTimeMs);
  await seedCreekTrail(services, currentTimeMs);
  await seedSession(services, {
    name: 'Schoolyard',
    startMs: getTimeOnEarlierDay(currentTimeMs, 6, 10 * 60 + 20),
    intervalSec: 5,
    readingCount: 98,
    getOffset: followSurveyPlan({ lineLengthM: 80, lineSpacingM: 10, lineCount: 8 }),
    dipoles: [PASTURE_DIPOLE],
    editReadings: (readings) => readings.map(removePosition),
  });
}

/** "Valley survey": by default the largest possible session, with one spike. Returns its ID. */
export async function seedLargeSession(
  services: Services,
  readingCount = MAX_READING_COUNT,
): Promise<string> {
  const spikeIndex = Math.floor(readingCount * 0.618);
  const { id } = await seedSession(services, {
    name: 'Valley survey',
    startMs: services.platform.clock.getTimeMs() - (readingCount + 600) * 1000,
    intervalSec: 1,
    readingCount,
    getOffset: followSurveyPlan({ lineLengthM: 1590, lineSpacingM: 10, lineCount: 151 }),
    dipoles: [{ northM: 500, eastM: 1000, depthM: 300, peakNt: 900 }],
    editReadings: (readings) =>
      readings.map((reading, index) => {
        if (index !== spikeIndex) return reading;
        const z = reading.z + 6000;
        return { ...reading, z, f: Math.hypot(z, reading.h), quality: 'fair' };
      }),
  });
  return id;
}

/** "Transect 1" to "Transect 1000", three a day. */
export async function seedManySessions(services: Services): Promise<void> {
  const currentTimeMs = services.platform.clock.getTimeMs();
  for (let index = 0; index < MANY_SESSION_COUNT; index++) {
    await seedSession(services, {
      name: `Transect ${MANY_SESSION_COUNT - index}`,
      startMs: subMinutes(currentTimeMs, 60 + index * 8 * 60).getTime(),
      intervalSec: 10,
      readingCount: 20 + ((index * 7) % 40),
      getOffset: followTrail,
      dipoles: [{ ...followTrail(index % 400), depthM: 80, peakNt: 1500 }],
    });
  }
}
