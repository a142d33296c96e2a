import { createRandom } from '../../../dev/simulation/random';
import { scaleVector } from '../../../src/geomagnetism/vector';
import { createServices } from '../../../src/services/createServices';
import { getChunkKey } from '../../../src/services/sessions/sessionKeys';
import { MAX_READING_COUNT } from '../../../src/services/sessions/sessionRepository';
import { computeMean } from '../../../src/utils/statistics';
import { createFakePlatform, type FakePlatform } from '../../fakes/createFakePlatform';
import { loadNewestReadings, startTestRecording } from '../../support/recordingFixtures';
import { createTestReading, NO_POSITION } from '../../support/sessionFixtures';

const START_TIME_MS = Date.parse('2027-01-10T12:00:00Z');
const HOUR_MS = 3_600_000;

beforeEach(() => jest.useFakeTimers({ now: START_TIME_MS }));
afterEach(() => jest.clearAllTimers());

/** Adds the two sample periods that the first sample and the end of the last interval need. */
function recordFor(durationSec: number) {
  return jest.advanceTimersByTimeAsync(durationSec * 1000 + 40);
}

function getResourceUse({ sensors, location, device }: FakePlatform) {
  return {
    usesSensors: sensors.listenerCount > 0,
    usesGps: location.watchedAccuracyModes.length > 0,
    isKeptAwake: device.isKeptAwake,
  };
}

const NO_RESOURCE_USE = { usesSensors: false, usesGps: false, isKeptAwake: false };

describe('readings', () => {
  test('one is stored for each interval', async () => {
    const recording = await startTestRecording({ intervalSec: 5 });
    await recordFor(15);

    const readings = await loadNewestReadings(recording);
    expect(readings.map(({ timeMs }) => timeMs - START_TIME_MS)).toEqual([5000, 10_000, 15_000]);
  });

  test('2% noise per axis and 5% spikes at 20 Hz leave F within 1% RMS', async () => {
    const { nextGaussian, nextUniform } = createRandom(7);
    const addNoise = (value: number) => value + 0.02 * 52_000 * nextGaussian();
    const platform = createFakePlatform();
    platform.sensors.sampleIntervalMs = 50;
    platform.sensors.transformSample = (sample) => {
      const { x, y, z } = scaleVector(sample.magneticField, nextUniform() < 0.05 ? 2 : 1);
      return { ...sample, magneticField: { x: addNoise(x), y: addNoise(y), z: addNoise(z) } };
    };
    const recording = await startTestRecording({ platform });
    await recordFor(120);

    const errors = (await loadNewestReadings(recording)).map(({ f }) => f / 52_000 - 1);
    expect(Math.sqrt(computeMean(errors.map((error) => error ** 2)))).toBeLessThan(0.01);
  });

  test('an interval of 4 samples is stored as poor', async () => {
    const platform = createFakePlatform();
    platform.sensors.sampleIntervalMs = 250;
    const recording = await startTestRecording({ platform });
    await recordFor(2);

    expect(await loadNewestReadings(recording)).toMatchObject([{ f: 52_000, quality: 'poor' }]);
  });

  test('they lose their position 30 s after the last fix', async () => {
    const recording = await startTestRecording();
    await recordFor(1);
    recording.platform.location.position = null;
    await recordFor(31);

    const readings = await loadNewestReadings(recording);
    expect(readings.slice(-2)).toMatchObject([{ lat: 40 }, { ...NO_POSITION, quality: 'good' }]);
  });
});

describe('a suspension', () => {
  test('10 s active, 60 s suspended and 10 s active give 20 readings and a gap', async () => {
    const recording = await startTestRecording();
    const { sensors } = recording.platform;
    await jest.advanceTimersByTimeAsync(10_000);
    sensors.isSuspended = true;
    await jest.advanceTimersByTimeAsync(60_000);
    sensors.isSuspended = false;
    await recordFor(10);

    const readings = await loadNewestReadings(recording);
    expect(readings.map(({ timeMs }) => (timeMs - START_TIME_MS) / 1000)).toEqual([
      ...[1, 2, 3, 4, 5, 6, 7, 8, 9, 10],
      ...[71, 72, 73, 74, 75, 76, 77, 78, 79, 80],
    ]);
  });

  test('leaving the app stores the part of a long interval measured so far', async () => {
    const recording = await startTestRecording({ intervalSec: 60 });
    await recordFor(45);
    recording.platform.lifecycle.setActive(false);
    await jest.advanceTimersByTimeAsync(0);

    expect(await loadNewestReadings(recording)).toHaveLength(1);
  });
});

describe('start', () => {
  test('runs the sensors and the GPS, and keeps the screen awake', async () => {
    const { platform } = await startTestRecording();
    await recordFor(0);

    expect(getResourceUse(platform)).toEqual({
      usesSensors: true,
      usesGps: true,
      isKeptAwake: true,
    });
  });

  test('two calls at once create one session', async () => {
    const { recorder, sessions } = createServices(createFakePlatform());
    await Promise.all([recorder.startRecording(), recorder.startRecording()]);

    expect(await sessions.listSessions()).toHaveLength(1);
  });

  test('sessions started in the same minute have different names', async () => {
    const { recorder, sessions } = await startTestRecording();
    await recordFor(5);
    await recorder.stopRecording();
    await recorder.startRecording();

    expect((await sessions.listSessions()).map(({ name }) => name)).toEqual([
      expect.stringMatching(/^Recording, \d+ Jan, \d\d:\d\d:05$/),
      expect.stringMatching(/^Recording, \d+ Jan, \d\d:\d\d$/),
    ]);
  });

  test('in a full store it gives a notice and records nothing', async () => {
    const platform = createFakePlatform();
    platform.keyValueStore.isFull = true;
    const { recorder, store } = createServices(platform);
    await recorder.startRecording();

    expect(store.get(recorder.noticeAtom)).toEqual({ cause: 'storageFull', sessionId: null });
    expect(getResourceUse(platform)).toEqual(NO_RESOURCE_USE);
  });
});

describe('stop', () => {
  test('closes the session at the time of the call', async () => {
    const { recorder, sessions, sessionId } = await startTestRecording();
    await recordFor(3);
    await recorder.stopRecording();

    expect((await sessions.findSession(sessionId))?.endedAt).toBe('2027-01-10T12:00:03.040Z');
  });

  test('does not end the session before its last reading', async () => {
    const recording = await startTestRecording({ intervalSec: 60 });
    await recordFor(20.2);
    await recording.recorder.stopRecording();

    const [{ timeMs }] = await loadNewestReadings(recording);
    const { endedAt } = (await recording.sessions.findSession(recording.sessionId))!;
    expect(Date.parse(endedAt!)).toBeGreaterThanOrEqual(timeMs);
  });

  test('releases the sensors, the GPS and the screen', async () => {
    const { recorder, platform } = await startTestRecording();
    await recordFor(3);
    await recorder.stopRecording();

    expect(getResourceUse(platform)).toEqual(NO_RESOURCE_USE);
  });

  test('offers the session to auto-share', async () => {
    const { recorder, sharing, sessionId } = await startTestRecording();
    const queueAutomaticShare = jest.spyOn(sharing, 'queueAutomaticShare');
    await recordFor(3);
    await recorder.stopRecording();

    expect(queueAutomaticShare.mock.calls).toEqual([[sessionId]]);
  });

  test('stores the part of a long interval measured so far', async () => {
    const recording = await startTestRecording({ intervalSec: 60 });
    await recordFor(20);
    await recording.recorder.stopRecording();

    expect(await loadNewestReadings(recording)).toMatchObject([{ f: 52_000, quality: 'good' }]);
  });

  test('the second of two calls at once does nothing', async () => {
    const { recorder, sessionId } = await startTestRecording();
    await recordFor(3);

    expect(await Promise.all([recorder.stopRecording(), recorder.stopRecording()])).toEqual([
      { status: 'saved', sessionId },
      { status: 'idle' },
    ]);
  });

  test('before any reading it discards the session', async () => {
    const { recorder, sessions } = await startTestRecording();

    expect(await recorder.stopRecording()).toEqual({ status: 'empty' });
    expect(await sessions.listSessions()).toEqual([]);
  });

  test('before any reading it keeps a session that has a waypoint', async () => {
    const { recorder, sessionId } = await startTestRecording();
    await recorder.addWaypoint();

    expect(await recorder.stopRecording()).toEqual({ status: 'saved', sessionId });
  });
});

describe('the clock set back by an hour', () => {
  async function recordAcrossClockChange() {
    const recording = await startTestRecording();
    await recordFor(5);
    jest.setSystemTime(Date.now() - HOUR_MS);
    await recordFor(5);
    return recording;
  }

  test('readings continue, without a position only until the next fix', async () => {
    const readings = await loadNewestReadings(await recordAcrossClockChange());

    expect(readings.map(({ lat }) => lat)).toEqual([40, 40, 40, 40, 40, null, 40, 40, 40, 40]);
  });

  test('the session keeps its duration', async () => {
    const { recorder, sessions, sessionId } = await recordAcrossClockChange();
    await recorder.stopRecording();

    const { endedAt } = (await sessions.findSession(sessionId))!;
    expect((Date.parse(endedAt!) - START_TIME_MS) / 1000).toBeCloseTo(10, 0);
  });
});

describe('an end that the user did not request', () => {
  test('a full store stops the recording with a notice', async () => {
    const { recorder, store, platform, sessionId } = await startTestRecording();
    await recordFor(3);
    platform.keyValueStore.isFull = true;
    await recordFor(2);

    expect(store.get(recorder.noticeAtom)).toEqual({ cause: 'storageFull', sessionId });
    expect(getResourceUse(platform)).toEqual(NO_RESOURCE_USE);
  });

  test('the readings from before the store was full still load', async () => {
    const recording = await startTestRecording();
    await recordFor(3);
    recording.platform.keyValueStore.isFull = true;
    await recordFor(2);

    expect(await loadNewestReadings(recording)).toHaveLength(3);
  });

  test('the 200,000th reading stops the recording with a notice', async () => {
    const { recorder, store, sessions, sessionId } = await startTestRecording();
    const earlierReadings = Array(MAX_READING_COUNT - 2).fill(createTestReading());
    await sessions.appendReadings(sessionId, earlierReadings);
    await recordFor(5);

    expect(store.get(recorder.noticeAtom)).toEqual({ cause: 'readingLimit', sessionId });
    expect(await sessions.findSession(sessionId)).toMatchObject({
      readingCount: 200_000,
      endedAt: expect.any(String),
    });
  });

  test('deleting the active session stops the recording at once, without a notice', async () => {
    const { recorder, store, sessions, platform, sessionId } = await startTestRecording({
      intervalSec: 60,
    });
    await sessions.deleteSession(sessionId);
    await recordFor(0);

    expect(store.get(recorder.noticeAtom)).toBeNull();
    expect(getResourceUse(platform)).toEqual(NO_RESOURCE_USE);
  });

  test('a reading that completes while all data is deleted does not restore the session', async () => {
    const { recorder, store, sessions } = await startTestRecording();
    await recordFor(1);
    const deletion = sessions.deleteAllSessions();
    jest.advanceTimersByTime(1000);
    await deletion;
    await recordFor(1);

    expect(await sessions.listSessions()).toEqual([]);
    expect(store.get(recorder.noticeAtom)).toBeNull();
  });

  test('aborting does not offer the session to auto-share', async () => {
    const { recorder, sharing } = await startTestRecording();
    const queueAutomaticShare = jest.spyOn(sharing, 'queueAutomaticShare');
    await recordFor(3);
    await recorder.abortRecording();

    expect(queueAutomaticShare).not.toHaveBeenCalled();
  });

  test('after the process dies, the next launch closes the session with a notice', async () => {
    const { platform, sessionId } = await startTestRecording();
    await recordFor(3.5);
    const { recorder, store, sessions } = createServices(
      createFakePlatform(platform.keyValueStore.clone()),
    );
    await recorder.recoverInterruptedSessions();

    expect(store.get(recorder.noticeAtom)).toEqual({ cause: 'interrupted', sessionId });
    expect(await sessions.findSession(sessionId)).toMatchObject({
      readingCount: 3,
      endedAt: '2027-01-10T12:00:03.000Z',
    });
  });
});

describe('a corrupt chunk in the active session', () => {
  async function recordAndCorruptChunk() {
    const recording = await startTestRecording();
    await recordFor(30);
    await recording.platform.keyValueStore.setItem(getChunkKey(recording.sessionId, 0), '{');
    return recording;
  }

  test('stops the recording with a notice of damage', async () => {
    const { recorder, store, sessionId } = await recordAndCorruptChunk();
    await recordFor(25);

    expect(store.get(recorder.noticeAtom)).toEqual({ cause: 'damaged', sessionId });
  });

  test('is reported as damage at Stop', async () => {
    const { recorder, store, sessionId } = await recordAndCorruptChunk();
    await recorder.stopRecording();

    expect(store.get(recorder.noticeAtom)).toEqual({ cause: 'damaged', sessionId });
  });

  test('is reported as damage at the launch after the process dies', async () => {
    const { platform, sessionId } = await recordAndCorruptChunk();
    const { recorder, store } = createServices(createFakePlatform(platform.keyValueStore.clone()));
    await recorder.recoverInterruptedSessions();

    expect(store.get(recorder.noticeAtom)).toEqual({ cause: 'damaged', sessionId });
  });
});

describe('a waypoint', () => {
  test('has the current time and position', async () => {
    const { recorder, sessions, sessionId } = await startTestRecording();
    await recordFor(2);
    await recorder.addWaypoint();

    expect(await sessions.listWaypoints(sessionId)).toMatchObject([
      { timeMs: Date.now(), lat: 40, lon: -105, note: '' },
    ]);
  });

  test('has no position when the fix is too inaccurate', async () => {
    const platform = createFakePlatform();
    platform.location.position = { lat: 40, lon: -105, altM: null, horizAccM: 900 };
    const { recorder, sessions, sessionId } = await startTestRecording({ platform });
    await recordFor(2);
    await recorder.addWaypoint();

    expect(await sessions.listWaypoints(sessionId)).toMatchObject([{ lat: null, lon: null }]);
  });
});
