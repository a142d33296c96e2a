import { fireEvent, screen } from '@testing-library/react-native';

import packageJson from '../../package.json';
import { THEMES } from '../../src/constants/themes';
import { createServices } from '../../src/services/createServices';
import { SETTINGS_KEY } from '../../src/services/settings/settingsService';
import { createFakePlatform, type FakePlatform } from '../fakes/createFakePlatform';
import { UNDETERMINED } from '../fakes/FakeLocationProvider';
import { advanceTime, navigateWithButton, pressControl, renderApp } from '../support/renderApp';

function readStoredSettings(platform: FakePlatform) {
  return createServices(platform).settings.loadSettings();
}

describe('Settings', () => {
  it('stores the recording interval', async () => {
    const { platform } = await renderApp();
    await navigateWithButton('Settings');

    fireEvent(screen.getByLabelText('Recording interval'), 'slidingComplete', 30);
    await advanceTime(0);

    expect((await readStoredSettings(platform)).intervalSec).toBe(30);
  });

  it('stores the location accuracy', async () => {
    const { platform } = await renderApp();
    await navigateWithButton('Settings');

    await pressControl('Balanced', 'radio');

    expect((await readStoredSettings(platform)).accuracyMode).toBe('balanced');
  });

  it('says so when a change cannot be stored', async () => {
    const { platform } = await renderApp();
    await navigateWithButton('Settings');
    platform.keyValueStore.isFull = true;

    await pressControl('Balanced', 'radio');

    expect(screen.getByText(/could not be saved/)).toBeOnTheScreen();
  });

  it('replaces unreadable settings when the user asks', async () => {
    const platform = createFakePlatform();
    await platform.keyValueStore.setItem(SETTINGS_KEY, '{');
    await renderApp({ platform });
    await navigateWithButton('Review');
    await pressControl('Low', 'radio');

    await pressControl('Replace saved settings');

    expect((await readStoredSettings(platform)).accuracyMode).toBe('low');
  });

  it('applies the Night theme at once', async () => {
    await renderApp();
    await navigateWithButton('Settings');
    await navigateWithButton('Appearance');

    await pressControl('Night', 'radio');

    expect(screen.getByRole('heading', { name: 'Appearance' })).toHaveStyle({
      color: THEMES.night.colors.text,
    });
  });

  it('shows the version in About', async () => {
    await renderApp();
    await navigateWithButton('Settings');

    await navigateWithButton('About Isogon');

    expect(screen.getByText(`Version ${packageJson.version}`)).toBeOnTheScreen();
  });
});

describe('the welcome sheet', () => {
  async function completeWelcome() {
    await pressControl('Next');
    await pressControl('Next');
    await pressControl('Get started');
  }

  it('closes after its third page', async () => {
    await renderApp({ hasSeenWelcome: false });

    await completeWelcome();

    expect(screen.queryByText('Welcome to Isogon')).toBeNull();
  });

  it('requests no permission', async () => {
    const platform = createFakePlatform();
    platform.location.foregroundPermission = UNDETERMINED;
    await renderApp({ platform, hasSeenWelcome: false });

    await completeWelcome();

    expect(platform.location.permissionRequestCount).toBe(0);
  });

  it('does not return after Skip and a restart', async () => {
    const { platform } = await renderApp({ hasSeenWelcome: false });
    await pressControl('Skip');
    screen.unmount();

    await renderApp({ platform, hasSeenWelcome: false });

    expect(screen.queryByText('Welcome to Isogon')).toBeNull();
  });
});

describe('the error boundary', () => {
  it('returns to the app after a render error', async () => {
    const { services } = await renderApp();
    const consoleError = jest.spyOn(console, 'error').mockImplementation(() => {});
    const formatNumber = jest.spyOn(services.formatter, 'formatNumber').mockImplementation(() => {
      throw new Error('Injected render failure');
    });
    // The next live values render through `formatNumber`.
    await advanceTime(1000);
    formatNumber.mockRestore();
    consoleError.mockRestore();

    await pressControl('Try again');

    expect(screen.getByRole('button', { name: 'Start' })).toBeOnTheScreen();
  });
});
