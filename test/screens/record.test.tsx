import { act, fireEvent, screen } from '@testing-library/react-native';
import { Dimensions } from 'react-native';

import * as appTextModule from '../../src/components/ui/AppText';
import { MAX_READING_COUNT } from '../../src/services/sessions/sessionRepository';
import { createFakePlatform, type FakePlatform } from '../fakes/createFakePlatform';
import { DENIED, GRANTED, UNDETERMINED } from '../fakes/FakeLocationProvider';
import { loadNewestReadings } from '../support/recordingFixtures';
import {
  advanceTime,
  navigateWithButton,
  openTab,
  pressControl,
  renderApp,
} from '../support/renderApp';
import { performSensorCheck, simulateSensorErrors } from '../support/sensorCheckMotion';
import { createTestReading, NO_POSITION, seedSession } from '../support/sessionFixtures';

afterEach(() => jest.restoreAllMocks());

/** Launches the app and waits for the first live values. */
async function openRecordTab(configurePlatform?: (platform: FakePlatform) => void) {
  const platform = createFakePlatform();
  configurePlatform?.(platform);
  const app = await renderApp({ platform });
  await advanceTime(1000);
  return app;
}

async function recordFor(durationSec: number) {
  await pressControl('Start');
  await advanceTime(durationSec * 1000 + 100);
}

function expectLiveValues({ z, h, f }: { z: string; h: string; f: string }) {
  expect(screen.getByLabelText(`Down Z: ${z} nanotesla`)).toBeOnTheScreen();
  expect(screen.getByLabelText(`Horizontal H: ${h} nanotesla`)).toBeOnTheScreen();
  expect(screen.getByLabelText(`Total field F: ${f} nanotesla`)).toBeOnTheScreen();
}

test('acceptance check 2: 10 s at a 1 s interval give 10 readings, with Z, H and F updating live', async () => {
  const { platform, services } = await openRecordTab();

  await recordFor(5);
  expectLiveValues({ z: '48,000', h: '20,000', f: '52,000' });
  platform.sensors.field = { x: 30_000, y: 0, z: 40_000 };
  await advanceTime(5000);

  expectLiveValues({ z: '40,000', h: '30,000', f: '50,000' });
  expect(screen.getByText('10 readings · every 1 s')).toBeOnTheScreen();
  expect(await loadNewestReadings(services)).toHaveLength(10);
});

test.each(['heading', 'pitch', 'roll'] as const)(
  'acceptance check 3: turning the phone 90° in %s changes F, Z and H by less than 2%%',
  async (axis) => {
    const { platform, services } = await openRecordTab();
    await recordFor(2);

    for (let degrees = 10; degrees <= 90; degrees += 10) {
      platform.sensors.attitude = { ...platform.sensors.attitude, [axis]: degrees };
      await advanceTime(100);
    }
    await advanceTime(2100);

    const readings = await loadNewestReadings(services);
    const [before, after] = [readings[0], readings[readings.length - 1]];
    for (const element of ['f', 'z', 'h'] as const) {
      expect(Math.abs(after[element] / before[element] - 1)).toBeLessThan(0.02);
    }
  },
);

describe('before Start', () => {
  test('the field is live and checked against the model', async () => {
    await openRecordTab();

    expectLiveValues({ z: '48,000', h: '20,000', f: '52,000' });
    expect(screen.getByText(/^Model F 51,\d{3} nT$/)).toBeOnTheScreen();
    expect(screen.getByText(/^Good · 1\.\d%$/)).toBeOnTheScreen();
  });

  test('the trace forgets a value after 60 s', async () => {
    const { platform } = await openRecordTab();
    platform.sensors.field = { x: 30_000, y: 0, z: 40_000 };

    await advanceTime(58_000);
    expect(screen.getByRole('img', { name: /between 50,000 and 52,000/ })).toBeOnTheScreen();
    await advanceTime(3000);
    expect(screen.getByRole('img', { name: /between 50,000 and 50,000/ })).toBeOnTheScreen();
  });

  test('a phone without a magnetometer shows "Sensor not available" and no Start', async () => {
    await openRecordTab(({ sensors }) => (sensors.hasMagnetometer = false));

    expect(screen.getByText('Sensor not available')).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: 'Start' })).toBeNull();
  });

  test('a sensor that stops delivering replaces the values with a notice', async () => {
    const { platform } = await openRecordTab();
    platform.sensors.isSuspended = true;
    await advanceTime(3000);

    expect(screen.getByText('No data from the sensor')).toBeOnTheScreen();
    expect(screen.getByLabelText('Total field F: no value')).toBeOnTheScreen();
  });

  test('the sensors and the GPS stop on another tab', async () => {
    const { platform } = await openRecordTab();
    await openTab('Data');

    expect(platform.sensors.listenerCount).toBe(0);
    expect(platform.location.watchedAccuracyModes).toEqual([]);
  });
});

describe('location', () => {
  const INACCURATE_POSITION = { lat: 40, lon: -105, altM: null, horizAccM: 1400 };

  test('a fix shows its coordinates and accuracy', async () => {
    await openRecordTab();

    expect(screen.getByText('40.0000°N 105.0000°W')).toBeOnTheScreen();
    expect(screen.getByText('± 4 m')).toBeOnTheScreen();
  });

  test.each<[string, Partial<FakePlatform['location']>]>([
    ['Allow location', { foregroundPermission: UNDETERMINED }],
    ['Location is not allowed', { foregroundPermission: DENIED }],
    ['Location is approximate', { foregroundPermission: { ...GRANTED, isApproximate: true } }],
    ['Location is turned off', { areServicesEnabled: false }],
    ['No GPS fix', { position: null }],
    ['Weak GPS fix', { position: INACCURATE_POSITION }],
  ])('the card can say "%s"', async (title, state) => {
    await openRecordTab(({ location }) => Object.assign(location, state));

    expect(screen.getByText(title)).toBeOnTheScreen();
  });

  test('a short window, which hides the card, shows a missing fix in the header', async () => {
    jest
      .spyOn(Dimensions, 'get')
      .mockReturnValue({ width: 320, height: 568, scale: 2, fontScale: 1 });
    await openRecordTab(({ location }) => (location.position = null));

    expect(screen.getByText('No GPS')).toBeOnTheScreen();
  });

  test('without any position the screen says that the check needs one', async () => {
    await openRecordTab(({ location }) => (location.position = null));

    expect(screen.getByText('Quality needs a location')).toBeOnTheScreen();
  });

  test('a last known position shows its age', async () => {
    const { platform } = await openRecordTab();
    platform.location.position = null;
    jest.setSystemTime(Date.now() + 12 * 60_000);
    await advanceTime(1000);

    expect(screen.getByText('Model F uses your position from 12 min ago.')).toBeOnTheScreen();
  });

  test('a denial links to the system settings', async () => {
    const { platform } = await openRecordTab(
      ({ location }) => (location.foregroundPermission = DENIED),
    );
    await pressControl('Location is not allowed');

    expect(platform.device.systemSettingsOpenCount).toBe(1);
  });

  test("with location turned off, nothing links to the app's settings, which lack that switch", async () => {
    await openRecordTab(({ location }) => (location.areServicesEnabled = false));
    expect(screen.queryByRole('button', { name: 'Location is turned off' })).toBeNull();

    await pressControl('Start');
    expect(screen.queryByRole('button', { name: 'Open system settings' })).toBeNull();
  });

  test('Start asks for the permission and then records positions', async () => {
    const { services } = await openRecordTab(
      ({ location }) => (location.foregroundPermission = UNDETERMINED),
    );
    await recordFor(1);

    expect(await loadNewestReadings(services)).toMatchObject([{ lat: 40, lon: -105 }]);
  });

  test('after a denial the user can record without positions', async () => {
    const { services } = await openRecordTab(
      ({ location }) => (location.foregroundPermission = DENIED),
    );
    await pressControl('Start');
    await pressControl('Record anyway');
    await advanceTime(1100);

    expect(await loadNewestReadings(services)).toMatchObject([{ ...NO_POSITION, quality: 'poor' }]);
  });

  test('after a denial, Cancel starts nothing', async () => {
    const { services } = await openRecordTab(
      ({ location }) => (location.foregroundPermission = DENIED),
    );
    await pressControl('Start');
    await pressControl('Cancel');

    expect(await services.sessions.listSessions()).toEqual([]);
  });
});

describe('recording', () => {
  test('the timer counts from Start', async () => {
    await openRecordTab();
    await recordFor(3);

    expect(screen.getByRole('timer', { name: 'Recording for 00:00:03' })).toBeOnTheScreen();
  });

  test('it continues on another tab', async () => {
    const { services } = await openRecordTab();
    await recordFor(1);
    await openTab('Data');
    await advanceTime(3000);

    expect(await loadNewestReadings(services)).toHaveLength(4);
  });

  test('a suspension is not reported as a silent sensor', async () => {
    const { platform } = await openRecordTab();
    await recordFor(1);
    act(() => platform.lifecycle.setActive(false));
    platform.sensors.isSuspended = true;
    await advanceTime(60_000);
    act(() => platform.lifecycle.setActive(true));

    expect(screen.queryByText('No data from the sensor')).toBeNull();
  });

  test('Stop opens the session', async () => {
    await openRecordTab();
    await recordFor(2);
    await navigateWithButton('Stop');

    expect(await screen.findByRole('heading', { name: /^Recording, \d+ Jan/ })).toBeOnTheScreen();
  });

  test('Stop before the first reading says that nothing was saved', async () => {
    await openRecordTab();
    await recordFor(0.5);
    await pressControl('Stop');

    expect(screen.getByText(/nothing was saved/)).toBeOnTheScreen();
  });

  test('the second tap of a double tap on Start does not stop it', async () => {
    await openRecordTab();
    await recordFor(0.1);
    await pressControl('Stop');

    expect(screen.getByRole('button', { name: 'Stop' })).toBeOnTheScreen();
  });

  test('the second tap of a double tap on Stop does not start another', async () => {
    const { services } = await openRecordTab();
    await recordFor(2);
    await pressControl('Stop');
    await advanceTime(150);
    fireEvent.press(screen.getByLabelText('Start', { includeHiddenElements: true }));
    await advanceTime(0);

    expect(await services.sessions.listSessions()).toHaveLength(1);
  });

  test('Start, Marker and Stop each play a haptic', async () => {
    const { platform } = await openRecordTab();
    await recordFor(1);
    await pressControl('Marker');
    await pressControl('Stop');

    expect(platform.device.playedHaptics).toEqual(['medium', 'light', 'medium']);
  });

  test('only the changing values re-render', async () => {
    const appTextSpy = jest.spyOn(appTextModule, 'AppText');
    const { platform } = await openRecordTab();
    await recordFor(2);
    appTextSpy.mockClear();

    // Z changes sign, so H, F and the quality stay the same.
    platform.sensors.field = { x: 20_000, y: 0, z: -48_000 };
    for (let step = 0; step < 20; step++) await advanceTime(100);

    const renderedTexts = appTextSpy.mock.calls.map(([{ children }]) => children);
    expect(renderedTexts.sort()).toEqual(
      [
        ...['−48,000', 'nT'],
        ...['00:00:03', '00:00:04'],
        ...['3 readings · every\u00a01\u00a0s', '4 readings · every\u00a01\u00a0s'],
      ].sort(),
    );
  });
});

describe('notices', () => {
  test('in 2031 recording works, with the expired-model notice', async () => {
    jest.setSystemTime(new Date('2031-03-01T12:00:00Z'));
    const { services } = await openRecordTab();
    await recordFor(1);

    expect(screen.getByText('The magnetic model has expired')).toBeOnTheScreen();
    expect(await loadNewestReadings(services)).toMatchObject([{ quality: 'good' }]);
  });

  test('a full store stops the recording with a message, and the earlier readings open', async () => {
    const { platform } = await openRecordTab();
    await recordFor(3);
    platform.keyValueStore.isFull = true;
    await advanceTime(1000);
    expect(screen.getByText('Recording stopped: storage is full')).toBeOnTheScreen();

    await navigateWithButton('Open recording');
    expect(await screen.findByLabelText('Readings: 3')).toBeOnTheScreen();
  });

  test('a user on another tab is told about the 200,000-reading limit', async () => {
    const { sessions } = (await openRecordTab()).services;
    await recordFor(0);
    const [{ id }] = await sessions.listSessions();
    await sessions.appendReadings(id, Array(MAX_READING_COUNT - 1).fill(createTestReading()));
    await openTab('Calculator');
    await advanceTime(1000);

    // The query skips the banner, which is on the hidden Record tab.
    expect(screen.getByText('Recording stopped at 200,000 readings')).toBeOnTheScreen();
  });

  test('a session that a dead process left open is announced until dismissed', async () => {
    await renderApp({ seed: (services) => seedSession(services, { isOpen: true }) });
    expect(await screen.findByText('Your last recording was interrupted')).toBeOnTheScreen();

    await pressControl('Dismiss');
    expect(screen.queryByText('Your last recording was interrupted')).toBeNull();
  });
});

describe('Marker', () => {
  async function addMarker() {
    const { platform, services } = await openRecordTab();
    await recordFor(1);
    await pressControl('Marker');
    const [{ id }] = await services.sessions.listSessions();
    return { platform, listWaypoints: () => services.sessions.listWaypoints(id) };
  }

  test('one tap stores it', async () => {
    const { listWaypoints } = await addMarker();

    expect(screen.getByText('Marker 1 added')).toBeOnTheScreen();
    expect(await listWaypoints()).toMatchObject([{ lat: 40, lon: -105, note: '' }]);
  });

  test('"Add note" stores a note on it', async () => {
    const { listWaypoints } = await addMarker();
    await pressControl('Add note');
    fireEvent.changeText(screen.getByLabelText('Note'), 'Old well');
    await pressControl('Save');

    expect(await listWaypoints()).toMatchObject([{ lat: 40, note: 'Old well' }]);
  });

  test('"Add note" is not offered on another tab, where iOS cannot open its dialog', async () => {
    await addMarker();
    await openTab('Data');

    expect(screen.queryByRole('button', { name: 'Add note' })).toBeNull();
  });

  test('a failed save is reported', async () => {
    const { platform } = await addMarker();
    platform.keyValueStore.failOneWriteAfter(0);
    await pressControl('Marker');

    expect(screen.getByText(/could not be saved/)).toBeOnTheScreen();
  });
});

describe('Sensor check', () => {
  async function startSensorCheck(bias = { x: 0, y: 0, z: 0 }) {
    const { platform } = await openRecordTab(({ sensors }) =>
      simulateSensorErrors(sensors, { noiseNt: 400, bias }),
    );
    await navigateWithButton('Sensor check');
    await pressControl('Start check');
    return platform;
  }

  test('a clean phone passes', async () => {
    const { sensors } = await startSensorCheck();
    await performSensorCheck(sensors, advanceTime);

    expect(screen.getByRole('heading', { name: 'Good for surveys' })).toBeOnTheScreen();
  });

  test('a phone with a 3 µT bias fails, with advice', async () => {
    const { sensors } = await startSensorCheck({ x: 3000, y: 0, z: 0 });
    await performSensorCheck(sensors, advanceTime);

    expect(screen.getByRole('heading', { name: 'Not ready for surveys' })).toBeOnTheScreen();
    expect(screen.getByText('Remove a magnetic case')).toBeOnTheScreen();
  });

  test('a biased phone that is turned too early is still told to recalibrate', async () => {
    const { sensors } = await startSensorCheck({ x: 0, y: 0, z: 3000 });
    await advanceTime(3000);
    sensors.attitude = { heading: 0, pitch: 0, roll: 180 };
    await advanceTime(17_100);

    expect(screen.getByText('Repeat the figure-8')).toBeOnTheScreen();
  });

  test('a phone that is not turned gets "Not enough coverage"', async () => {
    await startSensorCheck();
    await advanceTime(20_100);

    expect(screen.getByRole('heading', { name: 'Not enough coverage' })).toBeOnTheScreen();
  });

  test('the screen stays awake only during the check', async () => {
    const { device } = await startSensorCheck();
    expect(device.isKeptAwake).toBe(true);

    await pressControl('Cancel');
    expect(device.isKeptAwake).toBe(false);
  });

  test('leaving the app interrupts it', async () => {
    const { lifecycle, sensors } = await startSensorCheck();
    act(() => lifecycle.setActive(false));

    expect(screen.getByText('The check was interrupted')).toBeOnTheScreen();
    expect(sensors.listenerCount).toBe(0);
  });
});
