import { Platform } from 'react-native';

import { createSensors } from '../../src/platform/sensors';
import { createServices } from '../../src/services/createServices';
import { computeMedian } from '../../src/utils/statistics';
import { createFakePlatform } from '../fakes/createFakePlatform';
import { loadNewestReadings } from '../support/recordingFixtures';
import { replayTrace } from './replayTrace';

jest.mock('expo-sensors', () => jest.requireActual('../platform/mocks/expoSensors'));

// The medians of 1 s readings that accompany the traces.
const EXPECTED = Platform.OS === 'android' ? { z: 35_700, h: 22_000 } : { z: 34_900, h: 21_900 };
const TOLERANCE_NT = 500;

test('a real trace recorded through the sensor adapter gives the reference Z and H', async () => {
  const platform = createFakePlatform();
  const services = createServices({ ...platform, sensors: createSensors(platform.lifecycle) });

  await services.recorder.startRecording();
  await replayTrace();
  await services.recorder.stopRecording();

  const readings = await loadNewestReadings(services);
  expect(readings).toHaveLength(59);
  for (const element of ['z', 'h'] as const) {
    const median = computeMedian(readings.map((reading) => reading[element]));
    expect(Math.abs(median - EXPECTED[element])).toBeLessThanOrEqual(TOLERANCE_NT);
  }
});
