import { readdirSync } from 'node:fs';
import path from 'node:path';
import { parseArgs } from 'node:util';

import { z } from 'zod';

import { launchChromium } from '../browser/launchChromium';
import { servePreview } from '../browser/servePreview';
import { captureScene } from './captureScene';
import type { Scene } from './scene';

const SCENE_DIRECTORY = path.join(__dirname, 'scenes');
const OUTPUT_DIRECTORY = path.resolve(__dirname, '../../screenshots');

const { values: options } = parseArgs({
  options: {
    /** A running `npm run dev`. Without it, the dev entry is exported first. */
    url: { type: 'string' },
    /** A regular expression that matches the start of scene names. */
    filter: { type: 'string', default: '' },
    themes: { type: 'string', default: 'light,dark,night' },
    layouts: { type: 'string', default: 'regular,small,large-text' },
    'pixel-ratio': { type: 'string', default: '1' },
  },
});

async function loadScenes(): Promise<Scene[]> {
  const modules: { SCENES: Scene[] }[] = await Promise.all(
    readdirSync(SCENE_DIRECTORY).map((fileName) => import(path.join(SCENE_DIRECTORY, fileName))),
  );
  const namePattern = new RegExp(`^(${options.filter})`);
  return modules.flatMap(({ SCENES }) => SCENES).filter(({ name }) => namePattern.test(name));
}

async function captureScenes(): Promise<void> {
  const themeNames = z.array(z.enum(['light', 'dark', 'night'])).parse(options.themes.split(','));
  const layoutNames = z
    .array(z.enum(['regular', 'small', 'large-text']))
    .parse(options.layouts.split(','));
  const scenes = await loadScenes();
  const preview = options.url ? { url: options.url, close: async () => {} } : await servePreview();
  const browser = await launchChromium();
  const captureOptions = {
    browser,
    previewUrl: preview.url,
    outputDirectory: OUTPUT_DIRECTORY,
    themeNames,
    pixelRatio: Number(options['pixel-ratio']),
  };

  await Promise.all(
    layoutNames.map(async (layoutName) => {
      for (const scene of scenes) {
        for (const problem of await captureScene(scene, layoutName, captureOptions)) {
          console.error(`${scene.name}.${layoutName}: ${problem}`);
          process.exitCode = 1;
        }
      }
    }),
  );
  await browser.close();
  await preview.close();
  console.log(`Captured ${scenes.length} scenes in ${OUTPUT_DIRECTORY}`);
}

void captureScenes();
