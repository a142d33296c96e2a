import { fireEvent, screen } from '@testing-library/react-native';
import { Platform } from 'react-native';

import { createServices } from '../../src/services/createServices';
import { createFakePlatform, type FakePlatform } from '../fakes/createFakePlatform';
import { DENIED, UNDETERMINED } from '../fakes/FakeLocationProvider';
import { advanceTime, navigateWithButton, pressControl, renderApp } from '../support/renderApp';

const TOGGLE_NAME = 'Background reporting';
const DENIAL_TEXT = /needs permission to always use your location/;

function getToggle() {
  return screen.getByRole('switch', { name: TOGGLE_NAME, includeHiddenElements: true });
}

async function openSettings(platform = createFakePlatform()) {
  const app = await renderApp({ platform });
  await navigateWithButton('Settings');
  return app;
}

async function turnOnInSettings(platform?: FakePlatform) {
  const app = await openSettings(platform);
  await pressControl(TOGGLE_NAME, 'switch');
  await pressControl('Continue');
  return app;
}

async function createReportingPlatform() {
  const platform = createFakePlatform();
  await createServices(platform).background.turnOn();
  return platform;
}

function createDenyingPlatform() {
  const platform = createFakePlatform();
  platform.location.backgroundResponse = DENIED;
  return platform;
}

describe('turning on', () => {
  it('acceptance check 7: denying "always" returns the toggle to off and shows the explanation', async () => {
    const { platform } = await openSettings(createDenyingPlatform());

    await pressControl(TOGGLE_NAME, 'switch');
    expect(getToggle()).toBeChecked();
    await pressControl('Continue');

    expect(getToggle()).not.toBeChecked();
    expect(screen.getByText(DENIAL_TEXT)).toBeOnTheScreen();
    expect(platform.backgroundTask.options).toBeNull();
  });

  it('links to the system settings after a denial', async () => {
    const { platform } = await turnOnInSettings(createDenyingPlatform());

    await pressControl('Open system settings');

    expect(platform.device.systemSettingsOpenCount).toBe(1);
  });

  it('shows the battery warning beforehand', async () => {
    await openSettings();

    expect(screen.getByText(/can drain the battery sharply/)).toBeOnTheScreen();
  });

  it("names this system's choice before it requests the permission", async () => {
    const { platform } = await openSettings();

    await pressControl(TOGGLE_NAME, 'switch');

    const choice = Platform.OS === 'ios' ? /Change to Always Allow/ : /Allow all the time/;
    expect(screen.getByText(choice)).toBeOnTheScreen();
    expect(platform.location.permissionRequestCount).toBe(0);
  });

  it('stays off when the explanation is cancelled', async () => {
    await openSettings();

    await pressControl(TOGGLE_NAME, 'switch');
    await pressControl('Cancel');

    expect(getToggle()).not.toBeChecked();
  });

  it('explains a denial of the foreground permission', async () => {
    const platform = createFakePlatform();
    platform.location.foregroundPermission = UNDETERMINED;
    platform.location.foregroundResponse = DENIED;
    await openSettings(platform);

    await pressControl(TOGGLE_NAME, 'switch');

    expect(screen.getByText(DENIAL_TEXT)).toBeOnTheScreen();
  });

  it('asks for location services when they are off', async () => {
    const { platform } = await openSettings();
    platform.location.areServicesEnabled = false;

    await pressControl(TOGGLE_NAME, 'switch');

    expect(screen.getByText(/Turn on location services .* first/)).toBeOnTheScreen();
  });

  it('stays off with a message when the setting cannot be saved', async () => {
    const { platform } = await openSettings();
    platform.keyValueStore.isFull = true;

    await pressControl(TOGGLE_NAME, 'switch');
    await pressControl('Continue');

    expect(getToggle()).not.toBeChecked();
    expect(screen.getByText(/could not be saved/)).toBeOnTheScreen();
  });

  it('is disabled without a magnetometer', async () => {
    const platform = createFakePlatform();
    platform.sensors.hasMagnetometer = false;
    await openSettings(platform);

    expect(getToggle()).toBeDisabled();
  });

  it('starts the task once "always" is granted', async () => {
    const { platform } = await turnOnInSettings();

    expect(getToggle()).toBeChecked();
    expect(platform.backgroundTask.options).not.toBeNull();
  });
});

describe('while on', () => {
  it('stops the task when turned off', async () => {
    const { platform } = await turnOnInSettings();

    await pressControl(TOGGLE_NAME, 'switch');

    expect(platform.backgroundTask.options).toBeNull();
  });

  it('stores the interval', async () => {
    const { platform } = await turnOnInSettings();

    fireEvent(screen.getByLabelText('Background interval'), 'slidingComplete', 60);
    await advanceTime(0);

    expect((await createServices(platform).settings.loadSettings()).backgroundIntervalMin).toBe(60);
  });

  it('shows the time of a reading that an earlier process took', async () => {
    const platform = await createReportingPlatform();
    const { background, formatter } = createServices(platform);
    const fix = { lat: 40, lon: -105, altM: 274, horizAccM: 4, timeMs: Date.now() };
    await Promise.all([background.handleFix(fix), advanceTime(3000)]);

    await openSettings(platform);

    const expectedText = `Last reading: Today, ${formatter.formatTime(fix.timeMs)}`;
    expect(screen.getByText(expectedText)).toBeOnTheScreen();
  });

  it('says how long readings have been missing, and what to do', async () => {
    const platform = await createReportingPlatform();
    jest.setSystemTime(Date.now() + 3 * 3_600_000);

    await openSettings(platform);

    expect(screen.getByText(/None has arrived for 3 h\. .*after restarting/)).toBeOnTheScreen();
  });

  it('turns off and explains at the launch after the permission is revoked', async () => {
    const platform = await createReportingPlatform();
    platform.location.backgroundPermission = DENIED;

    await renderApp({ platform });
    expect(screen.getByText(DENIAL_TEXT)).toBeOnTheScreen();
    await pressControl('Close');
    await navigateWithButton('Settings');

    expect(getToggle()).not.toBeChecked();
  });
});
