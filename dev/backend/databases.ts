import { randomUUID } from 'node:crypto';

import { sql, type RawBuilder } from 'kysely';
import { DatabaseError } from 'pg';

import { createDatabase } from '../../server/src/database/createDatabase';

const DEFAULT_DATABASE_URL = 'postgres://isogon:isogon@localhost:5432/isogon_development';
const MAINTENANCE_DATABASE_NAME = 'postgres';
const UNKNOWN_DATABASE_SQLSTATE = '3D000';

export interface TemporaryDatabase {
  url: string;
  drop(): Promise<void>;
}

export function getDevelopmentDatabaseUrl(): string {
  return process.env.DATABASE_URL || DEFAULT_DATABASE_URL;
}

/** Returns true if it created the database. */
export async function createDatabaseIfMissing(databaseUrl: string): Promise<boolean> {
  try {
    await executeStatement(databaseUrl, sql`select 1`);
    return false;
  } catch (error) {
    if (!(error instanceof DatabaseError && error.code === UNKNOWN_DATABASE_SQLSTATE)) throw error;
  }
  const name = decodeURIComponent(new URL(databaseUrl).pathname.slice(1));
  const maintenanceUrl = replaceDatabaseName(databaseUrl, MAINTENANCE_DATABASE_NAME);
  await executeStatement(maintenanceUrl, sql`create database ${sql.id(name)}`);
  return true;
}

/** Names a database beside the development one, for a test or a benchmark, without creating it. */
export function reserveTemporaryDatabase(): TemporaryDatabase {
  const name = `isogon_temporary_${randomUUID().replaceAll('-', '')}`;
  const url = replaceDatabaseName(getDevelopmentDatabaseUrl(), name);
  const maintenanceUrl = replaceDatabaseName(url, MAINTENANCE_DATABASE_NAME);
  return {
    url,
    drop: () =>
      executeStatement(maintenanceUrl, sql`drop database if exists ${sql.id(name)} with (force)`),
  };
}

export async function createTemporaryDatabase(): Promise<TemporaryDatabase> {
  const database = reserveTemporaryDatabase();
  try {
    await createDatabaseIfMissing(database.url);
  } catch (cause) {
    throw new Error('Cannot create a database. Start PostgreSQL, or set DATABASE_URL.', { cause });
  }
  return database;
}

function replaceDatabaseName(databaseUrl: string, name: string): string {
  const url = new URL(databaseUrl);
  url.pathname = name;
  return url.href;
}

async function executeStatement(
  databaseUrl: string,
  statement: RawBuilder<unknown>,
): Promise<void> {
  const database = createDatabase(databaseUrl);
  try {
    await statement.execute(database);
  } finally {
    await database.destroy();
  }
}
