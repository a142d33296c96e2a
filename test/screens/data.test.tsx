import { fireEvent, screen } from '@testing-library/react-native';

import type { Services } from '../../src/services/createServices';
import { createFakePlatform } from '../fakes/createFakePlatform';
import {
  advanceTime,
  navigateWithButton,
  openTab,
  pressControl,
  renderApp,
} from '../support/renderApp';
import { createTestReadings, seedSession } from '../support/sessionFixtures';

const DAY_MS = 24 * 60 * 60 * 1000;

async function openDataTab(options?: Parameters<typeof renderApp>[0]) {
  const app = await renderApp(options);
  await openTab('Data');
  return app;
}

async function seedTwoSessions(services: Services) {
  await seedSession(services, { id: 'quarry', name: 'Quarry' });
  await seedSession(services, { id: 'creek', name: 'Creek' });
}

function seedSessionDaysAgo(services: Services, name: string, ageInDays: number) {
  const startedAt = new Date(Date.now() - ageInDays * DAY_MS).toISOString();
  return seedSession(services, { name, startedAt });
}

describe('the Data tab', () => {
  test('acceptance check 1: a fresh install shows the empty state and "Go to Record"', async () => {
    await openDataTab();

    expect(await screen.findByRole('heading', { name: 'No recordings yet' })).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Go to Record' })).toBeOnTheScreen();
  });

  test('"Go to Record" opens the Record tab', async () => {
    await openDataTab();

    await pressControl('Go to Record');

    expect(await screen.findByRole('button', { name: 'Start' })).toBeOnTheScreen();
  });

  test('shows the duration, reading count, mean F and share state of a session', async () => {
    const readings = createTestReadings(1200, (index) => ({ f: 51_000 + (index % 2) * 620 }));
    await openDataTab({ seed: (services) => seedSession(services, { name: 'Quarry', readings }) });

    const card = await screen.findByRole('button', { name: /Quarry/ });

    expect(card).toHaveTextContent(/51,310nT.* · 20 min · 1,200 readings.*On phone/);
  });

  test('groups sessions by day', async () => {
    await openDataTab({
      async seed(services) {
        await seedSessionDaysAgo(services, 'Creek', 1);
        await seedSessionDaysAgo(services, 'Quarry', 0);
      },
    });

    const texts = await screen.findAllByText(/^(Today|Yesterday|Quarry|Creek)$/);

    expect(texts.map(({ props }) => props.children)).toEqual([
      'Today',
      'Quarry',
      'Yesterday',
      'Creek',
    ]);
  });

  test('shows the growing count of a session that is recording', async () => {
    await renderApp();
    await pressControl('Start');
    await openTab('Data');

    await advanceTime(3500);

    expect(screen.getByRole('button', { name: /3 readings/ })).toHaveTextContent(/Recording$/);
  });

  test('opens the Crowd Map', async () => {
    const { platform } = await openDataTab();

    await navigateWithButton('Crowd map');

    expect(platform.getMapProps()).toMatchObject({ isInteractive: true });
  });

  test('offers a retry when the store cannot be listed', async () => {
    const platform = createFakePlatform();
    const getAllKeys = jest.spyOn(platform.keyValueStore, 'getAllKeys');
    await openDataTab({
      platform,
      seed: (services) =>
        seedTwoSessions(services).then(() => getAllKeys.mockRejectedValue(new Error('I/O error'))),
    });
    await screen.findByRole('heading', { name: 'Recordings did not load' });
    getAllKeys.mockRestore();

    await pressControl('Retry');

    expect(await screen.findByRole('button', { name: /Quarry/ })).toBeOnTheScreen();
  });
});

describe('with 1,000 sessions', () => {
  async function seedManySessions(services: Services) {
    for (let index = 0; index < 1000; index++) {
      await seedSessionDaysAgo(services, `Transect ${index}`, index / 3);
    }
  }

  test('only the first screen of cards is rendered', async () => {
    await openDataTab({ seed: seedManySessions });

    await screen.findByText('1,000 recordings · 3,000 readings');

    expect(screen.getAllByText(/^Transect/).length).toBeLessThan(50);
  });

  test('the launch and the list read no chunk', async () => {
    const { platform } = await openDataTab({ seed: seedManySessions });

    await screen.findByText('Transect 0');

    expect(platform.keyValueStore.readKeys.filter((key) => key.includes('/chunk/'))).toEqual([]);
  });
});

describe('an unreadable session record', () => {
  async function seedCorruptRecord(services: Services) {
    await seedTwoSessions(services);
    await services.platform.keyValueStore.setItem('session/creek', '{');
  }

  test('is reported beside the other sessions', async () => {
    await openDataTab({ seed: seedCorruptRecord });

    expect(await screen.findByText('1 recording cannot be read')).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: /Quarry/ })).toBeOnTheScreen();
  });

  test('can be deleted alone', async () => {
    await openDataTab({ seed: seedCorruptRecord });

    await pressControl('Delete damaged recordings');
    await pressControl('Delete');

    expect(screen.queryByText('1 recording cannot be read')).not.toBeOnTheScreen();
    expect(screen.getByRole('button', { name: /Quarry/ })).toBeOnTheScreen();
  });
});

describe('clearing data', () => {
  test('acceptance check 9: two sessions and a calculation are gone from their lists', async () => {
    await renderApp({
      async seed(services) {
        const { createCalculation, saveCalculation } = services.calculations;
        await seedTwoSessions(services);
        await saveCalculation(
          createCalculation({
            edition: 'WMM2015',
            lat: 40,
            lon: -105,
            altKm: 0,
            date: '2017-01-01',
          }),
        );
      },
    });
    await navigateWithButton('Settings');

    await pressControl('Clear stored data');
    await pressControl('Clear data');

    await navigateWithButton('Back');
    await openTab('Data');
    expect(await screen.findByText('No recordings yet')).toBeOnTheScreen();
    await openTab('Calculator');
    await navigateWithButton('History');
    expect(await screen.findByText('No saved calculations')).toBeOnTheScreen();
  });

  test('Cancel keeps the sessions', async () => {
    await openDataTab({ seed: seedTwoSessions });

    await pressControl('Clear all data');
    await pressControl('Cancel');

    expect(screen.getByText('2 recordings · 6 readings')).toBeOnTheScreen();
  });

  test('stops a recording in progress', async () => {
    await renderApp();
    await pressControl('Start');
    await advanceTime(2500);
    await openTab('Data');

    await pressControl('Clear all data');
    await pressControl('Clear data');
    await advanceTime(2500);

    await pressControl('Go to Record');
    expect(await screen.findByRole('button', { name: 'Start' })).toBeOnTheScreen();
  });

  test('cancels a queued upload', async () => {
    const platform = createFakePlatform();
    platform.connectivity.setConnected(false);
    await openDataTab({
      platform,
      async seed(services) {
        await services.settings.updateSettings({ hasSharingConsent: true });
        await seedTwoSessions(services);
        await services.sessions.updateShareProgress('quarry', { state: 'queued' });
      },
    });
    await screen.findByText('Queued');

    await pressControl('Clear all data');
    await pressControl('Clear data');
    platform.connectivity.setConnected(true);
    await advanceTime(61_000);

    expect(platform.backendServer.acceptedShares).toEqual([]);
  });

  test('a failure is shown in the dialog', async () => {
    const { platform } = await openDataTab({ seed: seedTwoSessions });
    await pressControl('Clear all data');
    platform.keyValueStore.stopWritesAfter(0);

    await pressControl('Clear data');

    expect(screen.getByText('Some data could not be deleted. Try again.')).toBeOnTheScreen();
  });
});

describe('exporting a session', () => {
  async function openSession(readingCount: number) {
    const readings = createTestReadings(readingCount);
    const { platform } = await openDataTab({
      seed: (services) => seedSession(services, { id: 'quarry', name: 'Quarry', readings }),
    });
    await navigateWithButton(/Quarry/);
    return platform;
  }

  test('acceptance check 6: Export CSV shares the header and one row for each reading', async () => {
    const { fileExporter } = await openSession(12);

    await pressControl('Export CSV');

    const [header, ...rows] = fileExporter.sharedFiles[0].text.trimEnd().split('\r\n');
    expect(header).toBe(
      'session,time_utc,lat,lon,alt_m,z_nt,h_nt,f_nt,model_f_nt,diff_pct,quality',
    );
    expect(rows).toHaveLength(12);
  });

  test('a double tap opens one share sheet', async () => {
    const { fileExporter } = await openSession(12);
    const button = screen.getByRole('button', { name: 'Export CSV' });

    fireEvent.press(button);
    fireEvent.press(button);
    await advanceTime(0);

    expect(fileExporter.sharedFiles).toHaveLength(1);
  });

  test('another format is chosen from the sheet', async () => {
    const { fileExporter } = await openSession(12);

    await pressControl('More export formats');
    await navigateWithButton('KML');

    expect(fileExporter.sharedFiles).toMatchObject([{ fileName: 'Quarry.kml' }]);
  });

  test('a large export shows its progress', async () => {
    await openSession(5000);

    await pressControl('Export CSV');

    expect(screen.getByRole('progressbar', { name: 'Preparing CSV file' })).toBeOnTheScreen();
  });

  test('Cancel ends a large export without a share sheet', async () => {
    const { fileExporter } = await openSession(5000);
    await pressControl('Export CSV');

    await pressControl('Cancel export');
    await advanceTime(100);

    expect(fileExporter.sharedFiles).toEqual([]);
    expect(screen.getByRole('button', { name: 'Export CSV' })).toBeEnabled();
  });

  test('readings that are missing from the file are reported', async () => {
    const { keyValueStore } = await openSession(1012);
    await keyValueStore.setItem('session-content/quarry/chunk/0', '{');

    await pressControl('Export CSV');

    expect(
      await screen.findByText('1,000 readings are damaged and are not in the file.'),
    ).toBeOnTheScreen();
  });

  test('a full disk is reported', async () => {
    const { fileExporter } = await openSession(12);
    fileExporter.isDiskFull = true;

    await pressControl('Export CSV');

    expect(screen.getByText(/^The file could not be exported/)).toBeOnTheScreen();
  });
});
