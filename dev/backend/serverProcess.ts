import { spawn } from 'node:child_process';
import { once } from 'node:events';
import path from 'node:path';
import { createInterface } from 'node:readline';

export const SERVER_DIRECTORY = path.resolve(__dirname, '../../server');

export interface ServerProcess {
  url: string;
  /** Sends SIGTERM and resolves with the exit code. */
  stop(): Promise<number | null>;
}

/** Runs the production entry point in a process of its own, on a free loopback port. */
export async function startServerProcess(
  environment: Record<string, string> & { DATABASE_URL: string; KP_FEED_URL: string },
): Promise<ServerProcess> {
  const childProcess = spawn(process.execPath, ['--import', 'tsx', 'src/index.ts'], {
    cwd: SERVER_DIRECTORY,
    env: { ...process.env, ...environment, HOST: '127.0.0.1', PORT: '0', LOG_LEVEL: 'info' },
    stdio: ['ignore', 'pipe', 'inherit'],
  });
  const exitCode = once(childProcess, 'exit').then(([code]): number | null => code);

  const url = await new Promise<string>((resolve, reject) => {
    createInterface(childProcess.stdout).on('line', (line) => {
      const match = /Server listening at ([^"]+)/.exec(line);
      if (match) resolve(match[1]);
    });
    exitCode.then((code) => reject(new Error(`The server exited with code ${code}`)), reject);
  });

  return {
    url,
    stop() {
      childProcess.kill('SIGTERM');
      return exitCode;
    },
  };
}
