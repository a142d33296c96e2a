import type { Scene, SceneDriver } from '../scene';

const RESIZE_DELAY_MS = 800;

async function openCrowdMap(driver: SceneDriver): Promise<void> {
  await driver.openTab('Data');
  await driver.pressControl('Crowd map');
}

async function loadCrowdMap(driver: SceneDriver): Promise<void> {
  await openCrowdMap(driver);
  await driver.waitForText(/areas with readings/);
}

async function waitForResponse(driver: SceneDriver): Promise<void> {
  // A banner resizes the map, which then requests its area once more.
  await driver.page.waitForTimeout(RESIZE_DELAY_MS);
  await driver.page.getByText('Loading readings').waitFor({ state: 'hidden' });
}

export const SCENES: Scene[] = [
  { name: 'crowd', prepare: loadCrowdMap },
  { name: 'crowd-world', scenario: { location: 'noFix' }, prepare: loadCrowdMap },
  {
    name: 'crowd-selected',
    async prepare(driver) {
      // Like the server's, these points stay in place when the map resizes. One is at its center.
      await driver.page.evaluate(() => {
        const { backend } = simulator.services.platform;
        const { fetchCrowdPoints } = backend;
        backend.fetchCrowdPoints = async (bounds) => {
          const result = await fetchCrowdPoints(bounds);
          if (result.status === 'ok') {
            result.value[0].lat = (bounds.minLat + bounds.maxLat) / 2;
            result.value[0].lon = (bounds.minLon + bounds.maxLon) / 2;
          }
          backend.fetchCrowdPoints = async () => result;
          return result;
        };
      });
      await loadCrowdMap(driver);
      await driver.page.getByTestId('grid-map').click();
      await driver.waitForText(/Newest reading/);
    },
  },
  { name: 'crowd-loading', scenario: { backend: 'pending' }, prepare: openCrowdMap },
  {
    name: 'crowd-empty',
    async prepare(driver) {
      await driver.page.evaluate(() => {
        simulator.services.platform.backend.fetchCrowdPoints = async () => ({
          status: 'ok',
          value: [],
        });
      });
      await openCrowdMap(driver);
      await driver.waitForText('No readings here');
    },
  },
  {
    name: 'crowd-offline',
    scenario: { network: 'offline' },
    async prepare(driver) {
      await openCrowdMap(driver);
      await driver.waitForText('Crowd data is unavailable');
      await waitForResponse(driver);
    },
  },
  {
    name: 'crowd-offline-cached',
    async prepare(driver) {
      await loadCrowdMap(driver);
      await driver.updateScenario({ network: 'offline' });
      await driver.pressControl('Zoom out');
      await driver.waitForText('Crowd data is unavailable');
      await waitForResponse(driver);
    },
  },
  {
    name: 'crowd-storage-full',
    async prepare(driver) {
      await driver.page.evaluate(() => (simulator.memoryStore.isFull = true));
      await loadCrowdMap(driver);
      await waitForResponse(driver);
    },
  },
  {
    name: 'crowd-location-denied',
    scenario: { permission: 'denied' },
    async prepare(driver) {
      await loadCrowdMap(driver);
      await driver.pressControl('Go to my location');
      await driver.waitForText('Location access is off for Isogon.');
    },
  },
];
