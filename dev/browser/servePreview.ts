import { execFile } from 'node:child_process';
import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { promisify } from 'node:util';

import fastifyStatic from '@fastify/static';
import fastify from 'fastify';

const DEV_DIRECTORY = path.resolve(__dirname, '..');

export interface Preview {
  url: string;
  close(): Promise<void>;
}

/** Exports the dev entry for the web, and serves it on a free loopback port. */
export async function servePreview(): Promise<Preview> {
  const outputDirectory = await mkdtemp(path.join(tmpdir(), 'isogon-preview-'));
  await promisify(execFile)(
    process.execPath,
    [
      require.resolve('expo/bin/cli'),
      'export',
      '--platform',
      'web',
      '--output-dir',
      outputDirectory,
    ],
    { cwd: DEV_DIRECTORY, env: { ...process.env, NODE_ENV: 'production', EXPO_OFFLINE: '1' } },
  );

  const server = fastify({ forceCloseConnections: true });
  await server.register(fastifyStatic, { root: outputDirectory });
  return {
    url: await server.listen({ host: '127.0.0.1', port: 0 }),
    async close() {
      await server.close();
      await rm(outputDirectory, { recursive: true });
    },
  };
}
