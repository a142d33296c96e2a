import { getChunkKey } from '../../../src/services/sessions/sessionKeys';
import type { Scene, SceneDriver } from '../scene';

const PASTURE = 'North pasture grid';

type Step = (driver: SceneDriver) => Promise<unknown>;

const openSession =
  (name: string): Step =>
  async (driver) => {
    await driver.openTab('Data');
    await driver.pressControl(new RegExp(name));
    await driver.waitForText('Mean F');
  };

const press =
  (name: string, role?: Parameters<SceneDriver['pressControl']>[1]): Step =>
  (driver) =>
    driver.pressControl(name, role);

const waitForText =
  (text: string | RegExp): Step =>
  (driver) =>
    driver.waitForText(text);

const scrollToPanes: Step = ({ page }) =>
  page.getByRole('radio', { name: 'Graph' }).evaluate((element) => element.scrollIntoView());

const showMap = press('Map', 'radio');
const showSummary = press('Summary', 'radio');
const showAnomaly = press('Anomaly', 'checkbox');
const showHeatMap = press('Heat map', 'checkbox');
const pressMapCenter: Step = ({ page }) => page.getByTestId('grid-map').click();
const pressMapCell: Step = ({ page }) =>
  page.getByTestId('grid-map').click({ position: { x: 110, y: 110 } });

const scrubGraph: Step = async ({ page }) => {
  const graph = page.getByRole('slider', { name: /^Graph from/ });
  await graph.hover({ position: { x: 220, y: 100 } });
  await page.mouse.down();
  await graph.hover({ position: { x: 150, y: 100 } });
  await graph.hover({ position: { x: 90, y: 100 } });
  await page.mouse.up();
};

/** Stores "Test walk" with the first readings of the newest demo session. */
const seedShortSession =
  (readingCount: number): Step =>
  ({ page }) =>
    page.evaluate(async (count) => {
      const { sessions } = simulator.services;
      const [source] = await sessions.listSessions();
      const readings = (await sessions.readChunk(source.id, 0)) ?? [];
      const { id } = await sessions.createSession({ ...source, id: 'short', name: 'Test walk' });
      await sessions.appendReadings(id, readings.slice(0, count));
      await sessions.closeSession(id, Date.parse(source.startedAt) + count * 1000);
    }, readingCount);

function getNewestSessionId({ page }: SceneDriver): Promise<string> {
  return page.evaluate(async () => (await simulator.services.sessions.listSessions())[0].id);
}

const corruptSecondChunk: Step = async (driver) => {
  const chunkKey = getChunkKey(await getNewestSessionId(driver), 1);
  await driver.page.evaluate((key) => simulator.memoryStore.setItem(key, '{'), chunkKey);
};

const corruptEveryRecord: Step = ({ page }) =>
  page.evaluate(() => {
    const { entries } = simulator.memoryStore;
    for (const key of entries.keys()) if (key.startsWith('session')) entries.set(key, '{');
  });

const deleteNewestSession: Step = async (driver) => {
  const sessionId = await getNewestSessionId(driver);
  await driver.page.evaluate((id) => simulator.services.sessions.deleteSession(id), sessionId);
};

/** Holds a task at a fixed progress: the store answers that many more reads, and then none. */
const stallReadsAfter =
  (readCount: number): Step =>
  ({ page }) =>
    page.evaluate((count) => {
      const { memoryStore } = simulator;
      const getItem = memoryStore.getItem.bind(memoryStore);
      let remainingCount = count;
      memoryStore.getItem = (key) =>
        key.startsWith('session-content/') && remainingCount-- <= 0
          ? new Promise(() => {})
          : getItem(key);
    }, readCount);

const startRecording: Step = async (driver) => {
  await driver.pressControl('Start');
  await driver.waitForText('Stop');
  await driver.advanceTime(45_000);
};

function createScene(name: string, data: 'none' | 'survey' | 'large', steps: Step[]): Scene {
  return {
    name: `session-${name}`,
    scenario: { data },
    async prepare(driver) {
      for (const step of steps) await step(driver);
    },
  };
}

const createPastureScene = (name: string, ...steps: Step[]): Scene =>
  createScene(name, 'survey', [openSession(PASTURE), ...steps]);

const createLargeScene = (name: string, ...steps: Step[]): Scene =>
  createScene(`large-${name}`, 'large', [
    openSession('Valley survey'),
    waitForText('Total F'),
    ...steps,
  ]);

export const SCENES: Scene[] = [
  createPastureScene('graph'),
  createPastureScene('graph-scrubbed', scrubGraph),
  createPastureScene('graph-zoomed', press('Zoom in'), press('Zoom in'), press('Marker 2')),
  createPastureScene('graph-anomaly', showAnomaly, press('Horizontal H', 'checkbox')),
  createPastureScene(
    'graph-no-series',
    ...['Total F', 'Down Z', 'Horizontal H'].map((name) => press(name, 'checkbox')),
  ),
  createScene('graph-gap', 'survey', [openSession('Creek trail'), scrollToPanes]),
  createScene('graph-background', 'survey', [openSession('Background')]),
  createPastureScene('map', showMap),
  createPastureScene('map-anomaly', showMap, showAnomaly),
  createPastureScene('map-heat', showMap, showAnomaly, showHeatMap),
  createPastureScene('map-cell', showMap, showHeatMap, pressMapCell),
  createPastureScene('map-marker', showSummary, press('Show on map'), pressMapCenter),
  createScene('map-trail-heat', 'survey', [
    openSession('Creek trail'),
    showMap,
    showHeatMap,
    scrollToPanes,
  ]),
  createPastureScene('summary', showSummary),
  createPastureScene('dialog-rename', press('Rename')),
  createPastureScene('dialog-delete', press('Delete recording')),
  createScene('dialog-delete-recording', 'none', [
    startRecording,
    openSession('Recording, '),
    press('Delete recording'),
  ]),
  createPastureScene('dialog-marker-note', showSummary, press('Edit note of marker 2')),
  createPastureScene('dialog-marker-delete', showSummary, press('Delete marker 2')),
  createPastureScene('dialog-export-formats', press('More export formats')),
  createScene('state-loading', 'survey', [stallReadsAfter(0), openSession(PASTURE)]),
  createScene('state-no-readings', 'survey', [seedShortSession(0), openSession('Test walk')]),
  createScene('state-markers-only', 'none', [
    (driver) => driver.updateScenario({ sensor: 'silent' }),
    press('Start'),
    press('Marker'),
    ({ page }) => page.waitForTimeout(500),
    press('Stop'),
    waitForText('No readings'),
  ]),
  createScene('state-one-reading', 'survey', [seedShortSession(1), openSession('Test walk')]),
  createScene('state-no-model', 'survey', [openSession('Schoolyard')]),
  createScene('state-no-positions', 'survey', [openSession('Schoolyard'), showMap]),
  createScene('state-recording', 'none', [startRecording, openSession('Recording, ')]),
  createScene('state-unreadable', 'survey', [corruptSecondChunk, openSession(PASTURE)]),
  createScene('state-load-failed', 'survey', [corruptEveryRecord, openSession(PASTURE)]),
  createPastureScene('state-deleted', deleteNewestSession),
  createLargeScene('graph'),
  createLargeScene('graph-zoomed', ...Array<Step>(6).fill(press('Zoom in'))),
  createLargeScene('map', showMap),
  createLargeScene('map-zoomed', showMap, ...Array<Step>(3).fill(press('Zoom in'))),
  createLargeScene('summary', showSummary, waitForText('Strongest anomaly')),
  createLargeScene('map-strongest', showSummary, press('Show on map')),
  createLargeScene('heat-progress', showMap, stallReadsAfter(60), showHeatMap),
  createLargeScene('heat', showMap, showHeatMap, (driver) =>
    driver.page.getByRole('img', { name: /^Heat map of/ }).waitFor(),
  ),
  createLargeScene('summary-progress', stallReadsAfter(60), showSummary),
  createLargeScene('summary-cancelled', stallReadsAfter(60), showSummary, press('Cancel')),
  createLargeScene('export-progress', stallReadsAfter(60), press('Export CSV')),
];
