import { existsSync } from 'node:fs';
import path from 'node:path';

import { chromium, type Browser } from 'playwright-core';

const EXECUTABLE_NAMES = ['chromium', 'chromium-browser'];

function findChromium(): string {
  const directories = (process.env.PATH ?? '').split(path.delimiter);
  const executablePath = directories
    .flatMap((directory) => EXECUTABLE_NAMES.map((name) => path.join(directory, name)))
    .find((candidate) => existsSync(candidate));
  if (!executablePath) throw new Error('chromium is not on PATH; install it or set CHROMIUM_PATH');
  return executablePath;
}

export function launchChromium(): Promise<Browser> {
  return chromium.launch({
    executablePath: process.env.CHROMIUM_PATH ?? findChromium(),
    args: ['--disable-gpu', '--disable-quic', '--font-render-hinting=none'],
  });
}
