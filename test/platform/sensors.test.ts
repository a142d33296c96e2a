import { Platform } from 'react-native';

import { createSensors } from '../../src/platform/sensors';
import type { SensorSample } from '../../src/types/platform';
import { createFakePlatform } from '../fakes/createFakePlatform';
import {
  Accelerometer,
  destroyActivity,
  IOS_CALIBRATION_MS,
  Magnetometer,
  MagnetometerUncalibrated,
  pauseActivity,
  resetSensors,
  resumeActivity,
  simulateFaceUpPhone,
} from './mocks/expoSensors';

jest.mock('expo-sensors', () => jest.requireActual('./mocks/expoSensors'));

beforeEach(() => {
  resetSensors();
  simulateFaceUpPhone();
});

function setUpSensors() {
  const { lifecycle } = createFakePlatform();
  const sensors = createSensors(lifecycle);
  function collectSamples() {
    const samples: SensorSample[] = [];
    const unsubscribe = sensors.subscribe((sample) => samples.push(sample));
    return { samples, unsubscribe };
  }
  return { sensors, lifecycle, collectSamples };
}

function countSamplesInOneSecond(samples: SensorSample[]) {
  const initialCount = samples.length;
  jest.advanceTimersByTime(1000);
  return samples.length - initialCount;
}

describe('samples', () => {
  it('converts the field from µT to nT', () => {
    const { samples } = setUpSensors().collectSamples();
    jest.advanceTimersByTime(1000);
    expect(samples[0].magneticField).toEqual({ x: 0, y: 20_000, z: -48_000 });
  });

  it("reports acceleration with Android's signs on all three axes", () => {
    const nativeSign = Platform.OS === 'ios' ? -1 : 1;
    Accelerometer.value = { x: 0.36 * nativeSign, y: 0.48 * nativeSign, z: 0.8 * nativeSign };
    const { samples } = setUpSensors().collectSamples();
    jest.advanceTimersByTime(1000);
    expect(samples[0].acceleration).toEqual({ x: 0.36, y: 0.48, z: 0.8 });
  });

  it('converts the timestamp from seconds to milliseconds', () => {
    const { samples } = setUpSensors().collectSamples();
    Accelerometer.emitEvent({ x: 0, y: 0, z: 1 });
    Magnetometer.emitEvent({ x: 0, y: 20, z: -48 }, 12.5);
    expect(samples[0].timestampMs).toBe(12_500);
  });

  it('delivers between 40 and 50 samples a second', () => {
    const { samples } = setUpSensors().collectSamples();
    jest.advanceTimersByTime(IOS_CALIBRATION_MS);
    const sampleCount = countSamplesInOneSecond(samples);
    expect(sampleCount).toBeGreaterThanOrEqual(40);
    expect(sampleCount).toBeLessThanOrEqual(50);
  });

  it('drops zero vectors from the magnetometer', () => {
    Magnetometer.value = { x: 0, y: 0, z: 0 };
    const { samples } = setUpSensors().collectSamples();
    expect(countSamplesInOneSecond(samples)).toBe(0);
  });

  it('delivers nothing before the first accelerometer event', () => {
    Accelerometer.value = null;
    const { samples } = setUpSensors().collectSamples();
    expect(countSamplesInOneSecond(samples)).toBe(0);
  });

  it('never listens to the uncalibrated magnetometer', () => {
    setUpSensors().collectSamples();
    expect(MagnetometerUncalibrated.getListenerCount()).toBe(0);
  });

  it('delivers to a new subscriber after the clock is set back', () => {
    const { collectSamples } = setUpSensors();
    const firstSubscriber = collectSamples();
    jest.advanceTimersByTime(1000);
    firstSubscriber.unsubscribe();
    jest.setSystemTime(Date.now() - 3_600_000);
    expect(countSamplesInOneSecond(collectSamples().samples)).toBeGreaterThanOrEqual(20);
  });
});

describe('subscriptions', () => {
  it('keeps delivering to one subscriber when another comes and goes', () => {
    const { collectSamples } = setUpSensors();
    const { samples } = collectSamples();
    collectSamples().unsubscribe();
    expect(countSamplesInOneSecond(samples)).toBeGreaterThanOrEqual(20);
  });

  it('loses no sample when a second subscriber starts in the foreground', () => {
    const { collectSamples } = setUpSensors();
    const { samples } = collectSamples();
    jest.advanceTimersByTime(IOS_CALIBRATION_MS);
    const expectedCount = countSamplesInOneSecond(samples);
    collectSamples();
    expect(countSamplesInOneSecond(samples)).toBe(expectedCount);
  });

  it('releases the sensors with the last subscriber', () => {
    const { collectSamples } = setUpSensors();
    [collectSamples(), collectSamples()].forEach(({ unsubscribe }) => unsubscribe());
    expect([Accelerometer.isRegistered, Magnetometer.isRegistered]).toEqual([false, false]);
  });

  it('delivers to a subscriber that starts behind a locked screen while another one exists', () => {
    const { collectSamples, lifecycle } = setUpSensors();
    collectSamples();
    pauseActivity();
    lifecycle.setActive(false);
    expect(countSamplesInOneSecond(collectSamples().samples)).toBeGreaterThanOrEqual(20);
  });

  it('delivers again in the foreground after the activity was destroyed', () => {
    const { collectSamples, lifecycle } = setUpSensors();
    const { samples } = collectSamples();
    destroyActivity();
    resumeActivity();
    lifecycle.setActive(true);
    expect(countSamplesInOneSecond(samples)).toBeGreaterThanOrEqual(20);
  });

  it('starts no sensor on a return to the foreground without a subscriber', () => {
    setUpSensors().lifecycle.setActive(true);
    expect(Magnetometer.isRegistered).toBe(false);
  });
});

describe('availability', () => {
  it('is true with every sensor', async () => {
    expect(await setUpSensors().sensors.isAvailable()).toBe(true);
  });

  it.each([
    ['magnetometer', Magnetometer],
    ['accelerometer', Accelerometer],
  ])('is false without the %s', async (_name, sensor) => {
    sensor.isAvailable = false;
    expect(await setUpSensors().sensors.isAvailable()).toBe(false);
  });

  it('depends on the uncalibrated magnetometer on iOS only', async () => {
    MagnetometerUncalibrated.isAvailable = false;
    expect(await setUpSensors().sensors.isAvailable()).toBe(Platform.OS === 'android');
  });
});
