import { spawn } from 'node:child_process';
import { once } from 'node:events';
import path from 'node:path';

import { formatError, runCommand } from '../../server/src/runCommand';
import { getDevelopmentDatabaseUrl } from '../backend/databases';
import { startDevelopmentApi, type DevelopmentApi } from '../backend/startDevelopmentApi';

const DEV_DIRECTORY = path.resolve(__dirname, '..');

/** Returns null, after printing the cause and its remedy, if the API cannot start. */
async function tryStartApi(): Promise<DevelopmentApi | null> {
  try {
    const api = await startDevelopmentApi({
      ...process.env,
      DATABASE_URL: getDevelopmentDatabaseUrl(),
    });
    console.log(`The API is running at ${api.url}`);
    return api;
  } catch (error) {
    const remedy =
      (error as NodeJS.ErrnoException).code === 'EADDRINUSE'
        ? 'Stop the program that uses its port, or set PORT.'
        : 'Start PostgreSQL and create the login in the README, or set DATABASE_URL to another one.';
    console.warn(
      `The API did not start (${formatError(error)}).\n${remedy}\n` +
        'The app runs without it: sharing, the Crowd Map and the Kp card show their offline states.\n',
    );
    return null;
  }
}

/** Runs Expo with this script's arguments. Expo prints the preview's address. Returns its exit code. */
async function runPreview(apiUrl: string | undefined): Promise<number> {
  const expoArguments = ['start', DEV_DIRECTORY, ...process.argv.slice(2)];
  const expo = spawn(process.execPath, [require.resolve('expo/bin/cli'), ...expoArguments], {
    stdio: 'inherit',
    env: {
      ...process.env,
      EXPO_OFFLINE: '1',
      // Skips the download of the native debugger, which a browser preview does not use.
      EXPO_UNSTABLE_HEADLESS: '1',
      EXPO_PUBLIC_API_URL: apiUrl ?? '',
    },
  });
  for (const signal of ['SIGINT', 'SIGTERM', 'SIGHUP'] as const) {
    process.on(signal, () => expo.kill(signal));
  }
  const [exitCode] = await once(expo, 'exit');
  return exitCode ?? 0;
}

runCommand(async () => {
  const api = await tryStartApi();
  try {
    process.exitCode = await runPreview(api?.url);
  } finally {
    await api?.close();
  }
});
