import { act, screen } from '@testing-library/react-native';

import { MAX_MAP_OVERLAY_COUNT } from '../../src/constants/map';
import { CROWD_DEBOUNCE_MS } from '../../src/hooks/useCrowdPoints';
import type { MapBounds } from '../../src/types/map';
import { getBoundsCenter } from '../../src/utils/geo';
import { createFakePlatform, type FakePlatform } from '../fakes/createFakePlatform';
import { DENIED } from '../fakes/FakeLocationProvider';
import { BOULDER_BOUNDS, createCrowdPoint, createCrowdPoints } from '../support/crowdFixtures';
import {
  advanceTime,
  navigateWithButton,
  openTab,
  pressControl,
  renderApp,
} from '../support/renderApp';
import { createTestReadings, seedSession } from '../support/sessionFixtures';

const MINUTE_MS = 60_000;
const SHARE_LABEL = 'Share with the science agency';

async function setConnected(platform: FakePlatform, isConnected: boolean) {
  act(() => platform.connectivity.setConnected(isConnected));
  await advanceTime(0);
}

describe('sharing a session', () => {
  async function openSession({ hasSharingConsent = true, readingCount = 3 } = {}) {
    const { platform } = await renderApp({
      async seed(services) {
        await services.settings.updateSettings({ hasSharingConsent });
        await seedSession(services, { name: 'Quarry', readings: createTestReadings(readingCount) });
      },
    });
    await openTab('Data');
    await navigateWithButton(/Quarry/);
    return { platform, server: platform.backendServer };
  }

  test.each([0, 10])(
    'acceptance check 8: offline it is queued, and uploaded when the network returns after %i minutes',
    async (offlineMin) => {
      const { platform, server } = await openSession();
      await setConnected(platform, false);

      await pressControl(SHARE_LABEL);
      await advanceTime(offlineMin * MINUTE_MS);
      expect(screen.getByText('Queued')).toBeOnTheScreen();
      await setConnected(platform, true);

      expect(screen.getByText(/3 readings uploaded/)).toBeOnTheScreen();
      expect(server.getStoredReadingIds()).toHaveLength(3);
    },
  );

  test.each([503, 'timeout'] as const)(
    'acceptance check 8: after the answer %s it is queued, and uploaded within 5 minutes',
    async (behavior) => {
      const { server } = await openSession();
      server.behavior = behavior;

      await pressControl(SHARE_LABEL);
      await advanceTime(15_000);
      expect(screen.getByText(/Next try at/)).toBeOnTheScreen();
      server.behavior = 200;
      await advanceTime(MINUTE_MS);

      expect(screen.getByText(/3 readings uploaded/)).toBeOnTheScreen();
    },
  );

  test('the first share asks for consent, and declining sends nothing', async () => {
    const { server } = await openSession({ hasSharingConsent: false });

    await pressControl(SHARE_LABEL);
    expect(screen.getByText(/does not remove shared readings/)).toBeOnTheScreen();
    await pressControl('Not now');

    expect(server.requests).toHaveLength(0);
  });

  test('agreeing uploads the session', async () => {
    const { server } = await openSession({ hasSharingConsent: false });

    await pressControl(SHARE_LABEL);
    await pressControl('Agree and share');

    expect(server.getStoredReadingIds()).toHaveLength(3);
  });

  test('progress counts the uploaded readings', async () => {
    const { server } = await openSession({ readingCount: 2100 });
    server.latencyMs = 1000;

    await pressControl(SHARE_LABEL);
    await advanceTime(1500);

    expect(screen.getByText('2,000 of 2,100 readings')).toBeOnTheScreen();
  });

  test('cancelling an upload offers Share again', async () => {
    const { server } = await openSession();
    server.behavior = 'timeout';
    await pressControl(SHARE_LABEL);

    await pressControl('Cancel upload');

    expect(screen.getByRole('button', { name: SHARE_LABEL })).toBeEnabled();
  });

  test('Retry uploads a failed session', async () => {
    const { server } = await openSession();
    server.behavior = 400;
    await pressControl(SHARE_LABEL);
    expect(screen.getByText('Upload failed')).toBeOnTheScreen();
    server.behavior = 200;

    await pressControl('Retry');

    expect(screen.getByText(/3 readings uploaded/)).toBeOnTheScreen();
  });

  test('a full store is reported', async () => {
    const { platform } = await openSession();
    platform.keyValueStore.isFull = true;

    await pressControl(SHARE_LABEL);

    expect(screen.getByText(/could not be saved/)).toBeOnTheScreen();
  });

  test('the Data list shows the new state', async () => {
    await openSession();
    await pressControl(SHARE_LABEL);

    await navigateWithButton('Back');

    expect(screen.getByRole('button', { name: /Quarry/ })).toHaveTextContent(/Shared/);
  });
});

describe('auto-share', () => {
  async function pressAutoShare() {
    const app = await renderApp();
    await navigateWithButton('Settings');
    await pressControl('Auto-share', 'switch');
    return app;
  }

  test('declining the dialog leaves it off', async () => {
    await pressAutoShare();

    await pressControl('Not now');

    expect(screen.getByRole('switch', { name: 'Auto-share' })).not.toBeChecked();
  });

  test('once on, it uploads a recording at Stop', async () => {
    const { platform } = await pressAutoShare();
    await pressControl('Turn on');
    await navigateWithButton('Back');
    await pressControl('Start');
    await advanceTime(3000);
    expect(platform.backendServer.acceptedShares).toHaveLength(0);

    await navigateWithButton('Stop');

    expect(screen.getByText(/readings uploaded/)).toBeOnTheScreen();
  });
});

describe('the Crowd Map', () => {
  const getDots = (platform: FakePlatform) =>
    platform.getMapProps().markers.filter(({ kind }) => kind === 'dot');

  async function moveMap(platform: FakePlatform, bounds: MapBounds, waitMs = CROWD_DEBOUNCE_MS) {
    act(() => platform.getMapProps().onVisibleBoundsChange({ ...bounds }));
    await advanceTime(waitMs);
  }

  async function openCrowdMap(points = [createCrowdPoint()], platform = createFakePlatform()) {
    const server = platform.backendServer;
    server.crowdPoints = points;
    await renderApp({ platform });
    await openTab('Data');
    await navigateWithButton('Crowd map');
    act(() => platform.getMapProps().onLoad());
    await moveMap(platform, BOULDER_BOUNDS);
    return { platform, server };
  }

  test('colors the points of the visible area by F, with a legend', async () => {
    const { platform } = await openCrowdMap([
      createCrowdPoint({ f: 52_000 }),
      createCrowdPoint({ lat: 40.025, f: 52_375 }),
    ]);

    expect(getDots(platform)).toMatchObject([
      { lat: 40.015, color: { fraction: 0 } },
      { lat: 40.025, color: { fraction: 375 / 400 } },
    ]);
    expect(
      screen.getByRole('img', { name: /Total field F, nT, from 52,000 to 52,400/ }),
    ).toBeOnTheScreen();
  });

  test('a tap on a dot shows its values and its UTC day', async () => {
    const { platform } = await openCrowdMap();

    act(() => platform.getMapProps().onMarkerPress(getDots(platform)[0].id));

    for (const text of ['52,110', 'Z 47,800 nT · H 20,900 nT', 'Newest reading 4 Jan 2027']) {
      expect(screen.getByText(text)).toBeOnTheScreen();
    }
  });

  test('1,000 points stay within the marker limit', async () => {
    const { platform } = await openCrowdMap(createCrowdPoints(1000));

    expect(screen.getByText('1,000 areas with readings')).toBeOnTheScreen();
    expect(platform.getMapProps().markers.length).toBeLessThanOrEqual(MAX_MAP_OVERLAY_COUNT);
  });

  test('says when there are no readings', async () => {
    await openCrowdMap([]);

    expect(screen.getByText('No readings here')).toBeOnTheScreen();
  });

  test('says that it is loading until the server answers', async () => {
    const platform = createFakePlatform();
    platform.backendServer.latencyMs = 1000;
    await openCrowdMap([], platform);
    expect(screen.getByText('Loading readings')).toBeOnTheScreen();

    await advanceTime(1000);

    expect(screen.queryByText('Loading readings')).toBeNull();
  });

  test('quick movements cause one request, for the last area', async () => {
    const { platform, server } = await openCrowdMap();

    for (const maxLat of [41, 42, 43]) await moveMap(platform, { ...BOULDER_BOUNDS, maxLat }, 100);
    await advanceTime(CROWD_DEBOUNCE_MS);

    expect(server.requests.map(({ params }) => params.maxLat)).toEqual([40.1, 43]);
  });

  test('a slow response for an earlier area is ignored', async () => {
    const { platform, server } = await openCrowdMap();
    server.latencyMs = 5000;
    await moveMap(platform, BOULDER_BOUNDS);
    Object.assign(server, { latencyMs: 0, crowdPoints: [createCrowdPoint({ lat: 40.5 })] });

    await moveMap(platform, { ...BOULDER_BOUNDS, maxLat: 41 }, 5000);

    expect(getDots(platform)).toMatchObject([{ lat: 40.5 }]);
    expect(screen.queryByText('Crowd data is unavailable')).toBeNull();
  });

  test('a refusing server shows the banner with the cached points', async () => {
    const { platform, server } = await openCrowdMap();
    server.behavior = 503;

    await moveMap(platform, BOULDER_BOUNDS);

    expect(screen.getByText('Crowd data is unavailable')).toBeOnTheScreen();
    expect(getDots(platform)).toHaveLength(1);
  });

  test('the banner goes when the network returns', async () => {
    const { platform } = await openCrowdMap();
    await setConnected(platform, false);
    await moveMap(platform, BOULDER_BOUNDS);
    expect(screen.getByText('Crowd data is unavailable')).toBeOnTheScreen();

    await setConnected(platform, true);
    await advanceTime(CROWD_DEBOUNCE_MS);

    expect(screen.queryByText('Crowd data is unavailable')).toBeNull();
  });

  test('"Go to my location" centers the map on a new fix', async () => {
    const { platform } = await openCrowdMap();
    platform.location.position = { lat: 44.65, lon: -63.57, altM: 10, horizAccM: 5 };

    await pressControl('Go to my location');

    expect(getBoundsCenter(platform.getMapProps().cameraBounds)).toEqual({
      lat: expect.closeTo(44.65),
      lon: expect.closeTo(-63.57),
    });
  });

  test('"Go to my location" explains a denied permission', async () => {
    const { platform } = await openCrowdMap();
    platform.location.foregroundPermission = DENIED;

    await pressControl('Go to my location');

    expect(screen.getByText('Location access is off for Isogon.')).toBeOnTheScreen();
  });
});
