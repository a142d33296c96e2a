import { Socket } from 'node:net';

import { Kysely, PostgresDialect } from 'kysely';
import { Pool, type PoolConfig } from 'pg';
import Cursor from 'pg-cursor';

import type { Database, Tables } from './schema';

const CONNECTION_TIMEOUT_MS = 5_000;
const SOCKET_TIMEOUT_MARGIN_MS = 1_000;

/** Connects on first use. Without `queryTimeoutMs`, a query may run for any length of time. */
export function createDatabase(databaseUrl: string, queryTimeoutMs?: number): Database {
  const pool = new Pool({
    connectionString: databaseUrl,
    connectionTimeoutMillis: CONNECTION_TIMEOUT_MS,
    ...(queryTimeoutMs !== undefined && createTimeoutConfig(queryTimeoutMs)),
  });
  // Without listeners, a lost connection ends the process. There is nothing to handle: the pool
  // discards the connection, and a query that was using it rejects with the same error.
  pool.on('error', () => {});
  pool.on('connect', (client) => client.on('error', () => {}));
  return new Kysely<Tables>({ dialect: new PostgresDialect({ pool, cursor: Cursor }) });
}

function createTimeoutConfig(queryTimeoutMs: number): PoolConfig {
  return {
    statement_timeout: queryTimeoutMs,
    // A host that stops answering enforces no `statement_timeout`. pg's `query_timeout` would
    // return the unusable connection to the pool, so the socket is destroyed instead.
    stream: () => {
      const socket = new Socket();
      return socket.setTimeout(queryTimeoutMs + SOCKET_TIMEOUT_MARGIN_MS, () =>
        socket.destroy(new Error(`PostgreSQL did not answer within ${queryTimeoutMs} ms`)),
      );
    },
  };
}
