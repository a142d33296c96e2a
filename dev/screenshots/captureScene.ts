import path from 'node:path';

import type { Browser, Page } from 'playwright-core';

import type { ThemeName } from '../../src/types/theme';
import { createScenarioUrl } from '../browser/createScenarioUrl';
import type { Scenario } from '../scenario';
import { auditPage } from './auditPage';
import { emulateLargeText, LAYOUTS, type Layout, type LayoutName } from './layouts';
import { SceneDriver, type Scene } from './scene';

const LAUNCH_TIMEOUT_MS = 180_000;
const ANIMATION_DURATION_MS = 450;
const REPAINT_DURATION_MS = 150;

const DEFAULT_SCENARIO: Partial<Scenario> = {
  welcome: 'skip',
  storage: 'memory',
  backend: 'ok',
  time: '2027-01-10T12:40:00Z',
};

export interface CaptureOptions {
  browser: Browser;
  previewUrl: string;
  outputDirectory: string;
  themeNames: ThemeName[];
  pixelRatio: number;
}

async function openPage(browser: Browser, layout: Layout, pixelRatio: number): Promise<Page> {
  const page = await browser.newPage({
    viewport: layout.viewport,
    deviceScaleFactor: pixelRatio,
    locale: 'en-GB',
    timezoneId: 'UTC',
  });
  const session = await page.context().newCDPSession(page);
  await session.send('Emulation.setSafeAreaInsetsOverride', { insets: layout.safeAreaInsets });
  // Keeps a development server from reloading the page when a file changes.
  await page.routeWebSocket(/.*/, () => {});
  // tsx wraps named functions in `__name(...)`, which functions that run in the page then call.
  await page.addInitScript('globalThis.__name = (target) => target');
  if (layout.fontScale === 2) await page.addInitScript(emulateLargeText);
  return page;
}

/** Runs in the page. */
function selectTheme(themePreference: ThemeName): Promise<void> {
  // A scene may have filled the store, which would reject the setting.
  simulator.memoryStore.isFull = false;
  return simulator.services.settings.updateSettings({ themePreference });
}

/** Writes one PNG for each theme, and returns the problems that it found. */
export async function captureScene(
  scene: Scene,
  layoutName: LayoutName,
  { browser, previewUrl, outputDirectory, themeNames, pixelRatio }: CaptureOptions,
): Promise<string[]> {
  const problems: string[] = [];
  const page = await openPage(browser, LAYOUTS[layoutName], pixelRatio);
  page.on('pageerror', (error) => problems.push(`uncaught error: ${error.message}`));
  const saveScreenshot = (suffix: string): Promise<Buffer> =>
    page.screenshot({
      path: path.join(outputDirectory, `${scene.name}.${layoutName}.${suffix}.png`),
    });

  try {
    const url = createScenarioUrl(previewUrl, {
      ...DEFAULT_SCENARIO,
      ...scene.scenario,
      fontScale: LAYOUTS[layoutName].fontScale,
    });
    await page.goto(url, { timeout: LAUNCH_TIMEOUT_MS });
    await page.locator('[role="tablist"]').waitFor({ timeout: LAUNCH_TIMEOUT_MS });
    await scene.prepare?.(new SceneDriver(page));
    await page.waitForTimeout(ANIMATION_DURATION_MS);
    problems.push(...(await page.evaluate(auditPage)));

    for (const themeName of themeNames) {
      await page.evaluate(selectTheme, themeName);
      await page.waitForTimeout(REPAINT_DURATION_MS);
      await saveScreenshot(themeName);
    }
  } catch (error) {
    problems.push(String(error));
    await saveScreenshot('failure');
  }
  await page.context().close();
  return problems;
}
