import { clearStoredData } from '../../src/services/clearStoredData';
import { WORLD_BOUNDS } from '../../src/utils/geo';
import { createTestReadings, createTestWaypoint, seedSession } from '../support/sessionFixtures';
import { launchServices, restartServices } from '../support/storageFaults';

async function launchWithData() {
  const services = launchServices();
  const { settings, calculations, crowd, exporter, records } = services;
  await settings.updateSettings({ intervalSec: 5 });
  await seedSession(services, {
    readings: createTestReadings(1001),
    waypoints: [createTestWaypoint()],
  });
  await calculations.saveCalculation(
    calculations.createCalculation({
      edition: 'WMM2015',
      lat: 40,
      lon: -105,
      altKm: 0,
      date: '2017-01-01',
    }),
  );
  await crowd.fetchPoints(WORLD_BOUNDS);
  await records.writeRecord('lastFix', { lat: 40, lon: -105, timeMs: 0, altM: null, horizAccM: 4 });
  await exporter.exportTable('table', ['a'], [[1]]);
  return services;
}

test('removes sessions, calculations, the crowd cache and the last position', async () => {
  const services = await launchWithData();

  await clearStoredData(services);

  expect(await services.platform.keyValueStore.getAllKeys()).toEqual(['settings']);
});

test('removes unreadable sessions', async () => {
  const services = await launchWithData();
  await services.platform.keyValueStore.setItem('session/corrupt', '{');

  await clearStoredData(services);

  expect(await services.platform.keyValueStore.getAllKeys()).toEqual(['settings']);
});

test('keeps the settings and the contributor ID', async () => {
  const services = await launchWithData();
  const expectedSettings = await services.settings.loadSettings();

  await clearStoredData(services);

  expect(await (await restartServices(services)).settings.loadSettings()).toEqual(expectedSettings);
});

test('deletes the export files', async () => {
  const services = await launchWithData();

  await clearStoredData(services);

  expect(services.platform.fileExporter.files.size).toBe(0);
});

test('runs the other steps when one fails', async () => {
  const services = await launchWithData();
  jest.spyOn(services.platform.fileExporter, 'deleteAllFiles').mockImplementation(() => {
    throw new Error('EACCES');
  });

  await expect(clearStoredData(services)).rejects.toThrow('EACCES');

  expect(await services.platform.keyValueStore.getAllKeys()).toEqual(['settings']);
});
