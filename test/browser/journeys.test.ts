import { readFile } from 'node:fs/promises';

import Papa from 'papaparse';
import type { Browser } from 'playwright-core';

import { startDevelopmentApi } from '../../dev/backend/startDevelopmentApi';
import { createScenarioUrl } from '../../dev/browser/createScenarioUrl';
import { launchChromium } from '../../dev/browser/launchChromium';
import { servePreview, type Preview } from '../../dev/browser/servePreview';
import type { Scenario } from '../../dev/scenario';
import { SceneDriver } from '../../dev/screenshots/scene';
import { computeMean } from '../../src/utils/statistics';
import { setUpBackend } from '../server/support/setUpBackend';

/** Metro bundles the whole app, which takes minutes with a cold cache on a small machine. */
const EXPORT_TIMEOUT_MS = 600_000;
const RECORDING_DURATION_SEC = 10;
const CSV_HEADER = 'session,time_utc,lat,lon,alt_m,z_nt,h_nt,f_nt,model_f_nt,diff_pct,quality';

const backend = setUpBackend();
let preview: Preview;
let browser: Browser;

beforeAll(async () => {
  preview = await servePreview();
  browser = await launchChromium();
}, EXPORT_TIMEOUT_MS);

afterAll(async () => {
  await browser?.close();
  await preview?.close();
});

/** Opens a fresh install and skips its welcome sheet. */
async function launchApp(scenario: Partial<Scenario> = {}) {
  const page = await browser.newPage({ viewport: { width: 390, height: 844 }, locale: 'en-US' });
  backend.cleanups.push(() => page.context().close());
  await page.goto(createScenarioUrl(preview.url, scenario));
  const driver = new SceneDriver(page);
  await driver.pressControl('Skip');
  return driver;
}

/** Ends on Session Detail. Returns the number of readings, which varies with the machine's speed. */
async function recordSession(driver: SceneDriver) {
  await driver.pressControl('Start');
  await driver.waitForText('Stop');
  await driver.advanceTime(RECORDING_DURATION_SEC * 1000);
  await driver.pressControl('Stop');
  await driver.waitForText('Mean F');
  const [session] = await driver.page.evaluate(() => simulator.services.sessions.listSessions());
  expect(session.readingCount).toBeGreaterThanOrEqual(RECORDING_DURATION_SEC - 1);
  return session.readingCount;
}

it('records a session, shares it through the server and finds it on the Crowd Map', async () => {
  const api = await startDevelopmentApi(backend.environment);
  backend.cleanups.push(api.close);
  // A phone that stays in one spot keeps every reading in one crowd cell.
  const driver = await launchApp({ apiUrl: api.url, motion: 'level' });
  const readingCount = await recordSession(driver);

  await driver.pressControl('Share with the science agency');
  await driver.pressControl('Agree and share');
  await driver.waitForText(`${readingCount} readings uploaded`);
  await driver.pressControl('Back');
  await driver.openTab('Data');
  await driver.pressControl('Crowd map');
  await driver.waitForText('1 area with readings');

  const readings = await backend.selectReadings();
  expect(readings).toHaveLength(readingCount);
  const publishedReadings = readings.filter(
    ({ lat, quality }) => lat !== null && quality !== 'poor',
  );
  const summary = await driver.page
    .getByLabel(/^Map of shared readings/)
    .getAttribute('aria-label');
  const displayedF = Number(summary?.match(/([\d,]+) nT/)?.[1].replace(',', ''));
  const expectedF = computeMean(publishedReadings.map(({ f }) => f));
  expect(Math.abs(displayedF - expectedF)).toBeLessThanOrEqual(0.5);
});

it('records a session, shows its graph and map, and downloads one CSV row per reading', async () => {
  const driver = await launchApp({ network: 'offline' });
  const readingCount = await recordSession(driver);

  await driver.page.getByLabel(/^Graph from/).waitFor();
  await driver.pressControl('Map', 'radio');
  await driver.page.getByLabel(/^Map of \d+ readings/).waitFor();
  const download = driver.page.waitForEvent('download');
  await driver.pressControl('Export CSV');

  const csv = await readFile(await (await download).path(), 'utf8');
  const { meta, data } = Papa.parse(csv, { header: true, skipEmptyLines: true });
  expect(meta.fields?.join()).toBe(CSV_HEADER);
  expect(data).toHaveLength(readingCount);
});
