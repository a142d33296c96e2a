import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { SafeAreaInsetsContext, SafeAreaFrameContext } from 'react-native-safe-area-context';

import { App } from '../../app/App';
import { createServices, type Services } from '../../src/services/createServices';
import { createFakePlatform, type FakePlatform } from '../fakes/createFakePlatform';

const SAFE_AREA_INSETS = { top: 47, right: 0, bottom: 34, left: 0 };
const SAFE_AREA_FRAME = { x: 0, y: 0, width: 390, height: 844 };
const TRANSITION_MS = 600;

interface RenderOptions {
  platform?: FakePlatform;
  /** Stores data through services of an earlier launch. */
  seed?: (services: Services) => Promise<unknown>;
  hasSeenWelcome?: boolean;
}

/** Launches the real app on a fake phone and waits for the tab bar. */
export async function renderApp({
  platform = createFakePlatform(),
  seed,
  hasSeenWelcome = true,
}: RenderOptions = {}) {
  const earlierServices = createServices(platform);
  if (hasSeenWelcome) await earlierServices.settings.updateSettings({ hasSeenWelcome });
  await seed?.(earlierServices);

  const services = createServices(platform);
  render(
    <SafeAreaFrameContext value={SAFE_AREA_FRAME}>
      <SafeAreaInsetsContext value={SAFE_AREA_INSETS}>
        <App services={services} />
      </SafeAreaInsetsContext>
    </SafeAreaFrameContext>,
  );
  await advanceTime(0);
  await screen.findByLabelText('Calculator', { includeHiddenElements: true });
  await advanceTime(0);
  return { platform, services };
}

export async function advanceTime(durationMs: number) {
  await act(() => jest.advanceTimersByTimeAsync(durationMs));
}

/** Presses a control and lets the promises that it starts settle. No time passes. */
export async function pressControl(name: string | RegExp, role = 'button') {
  fireEvent.press(await screen.findByRole(role, { name }));
  await advanceTime(0);
}

/** Presses a button that opens or closes a screen, and waits for the transition. */
export async function navigateWithButton(name: string | RegExp) {
  await pressControl(name);
  await advanceTime(TRANSITION_MS);
}

export async function openTab(name: 'Record' | 'Data' | 'Compass' | 'Calculator') {
  fireEvent.press(await screen.findByLabelText(name));
  await advanceTime(0);
}
