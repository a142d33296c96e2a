/** Renders assets/images/logo.svg to the app's icons: `npx tsx dev/icons/renderIcons.ts`. */
import { readFile } from 'node:fs/promises';
import path from 'node:path';

import { THEMES } from '../../src/constants/themes';
import { launchChromium } from '../browser/launchChromium';

const IMAGE_DIRECTORY = path.join(__dirname, '../../assets/images');
const IMAGE_SIZE_PX = 1024;

/** Android crops an adaptive icon to any shape that contains the central 66 of 108 units. */
const ADAPTIVE_LOGO_SCALE = 0.53;

const light = THEMES.light.colors;
const dark = THEMES.dark.colors;

/** The CSS variables of the SVG. */
type Palette = Record<'lines' | 'ring' | 'north' | 'south', string>;

const ON_GREEN: Palette = {
  lines: light.primaryFill,
  ring: light.surface,
  north: light.surface,
  south: light.onPrimaryFill,
};
/** Android tints these images and uses only their alpha channel. */
const ALPHA_ONLY: Palette = { lines: '#fff9', ring: '#fff', north: '#fff', south: '#fff' };
const ON_LIGHT: Palette = {
  lines: light.primaryFill,
  ring: light.primary,
  north: light.primary,
  south: light.onPrimaryFill,
};
const ON_DARK: Palette = {
  lines: light.primary,
  ring: dark.primary,
  north: dark.text,
  south: dark.primaryFill,
};

const IMAGES = [
  { name: 'icon', palette: ON_GREEN, logoScale: 0.78, background: light.primary },
  { name: 'adaptive-icon', palette: ON_GREEN, logoScale: ADAPTIVE_LOGO_SCALE },
  { name: 'monochrome-icon', palette: ALPHA_ONLY, logoScale: ADAPTIVE_LOGO_SCALE },
  { name: 'notification-icon', palette: { ...ALPHA_ONLY, lines: 'none' }, logoScale: 0.92 },
  { name: 'splash-light', palette: ON_LIGHT, logoScale: 0.9 },
  { name: 'splash-dark', palette: ON_DARK, logoScale: 0.9 },
];

async function renderIcons(): Promise<void> {
  const logo = await readFile(path.join(IMAGE_DIRECTORY, 'logo.svg'), 'utf8');
  const browser = await launchChromium();
  const page = await browser.newPage({ viewport: { width: IMAGE_SIZE_PX, height: IMAGE_SIZE_PX } });

  for (const { name, palette, logoScale, background = 'transparent' } of IMAGES) {
    const variables = Object.entries(palette).map(([part, color]) => `--${part}: ${color};`);
    await page.setContent(`
      <style>
        body { margin: 0; height: 100vh; display: grid; place-items: center; background: ${background}; }
        svg { width: ${logoScale * IMAGE_SIZE_PX}px; ${variables.join(' ')} }
      </style>
      ${logo}`);
    await page.screenshot({
      path: path.join(IMAGE_DIRECTORY, `${name}.png`),
      omitBackground: true,
    });
  }
  await browser.close();
}

void renderIcons();
