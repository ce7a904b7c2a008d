import { randomBytes } from 'node:crypto';
import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import pg from 'pg';
import { pino } from 'pino';
import { ConfigurationError, type Config } from '../src/config.ts';
import { migrateDatabase } from '../src/lib/migrations.ts';

export interface TemporaryStorage {
  config: Pick<Config, 'DATABASE_URL' | 'MEDIA_DIRECTORY'>;
  deleteStorage(): Promise<void>;
}

function getDatabaseName(databaseUrl: string): string {
  return decodeURIComponent(new URL(databaseUrl).pathname.slice(1));
}

export function replaceDatabaseName(databaseUrl: string, databaseName: string): string {
  const url = new URL(databaseUrl);
  url.pathname = databaseName;
  return url.href;
}

/** Runs `text` in the `postgres` maintenance database of the server that `databaseUrl` names. */
async function runMaintenanceQuery(databaseUrl: string, text: string, values: string[] = []): Promise<pg.QueryResult> {
  const client = new pg.Client({
    connectionString: replaceDatabaseName(databaseUrl, 'postgres'),
    connectionTimeoutMillis: 15_000,
  });
  try {
    await client.connect();
  } catch (error) {
    const { code = '', message } = error as NodeJS.ErrnoException;
    throw new ConfigurationError(
      `Cannot connect to PostgreSQL at ${new URL(databaseUrl).host} (${message || code}). ` +
        'Start PostgreSQL, or set DATABASE_URL in the environment or in server/.env (see server/.env.example).',
    );
  }
  try {
    return await client.query(text, values);
  } finally {
    await client.end();
  }
}

export async function checkDatabaseServer(databaseUrl: string): Promise<void> {
  await runMaintenanceQuery(databaseUrl, 'SELECT');
}

/** Creates the database of `databaseUrl` if it does not exist, and migrates it. */
export async function prepareDatabase(databaseUrl: string): Promise<void> {
  const databaseName = getDatabaseName(databaseUrl);
  const { rowCount } = await runMaintenanceQuery(databaseUrl, 'SELECT FROM pg_database WHERE datname = $1', [
    databaseName,
  ]);
  if (rowCount === 0) {
    await runMaintenanceQuery(databaseUrl, `CREATE DATABASE ${pg.escapeIdentifier(databaseName)}`);
  }
  await migrateDatabase(databaseUrl, pino({ level: 'warn' }));
}

/** Creates a migrated database on the server that `databaseUrl` names, and an empty media directory. */
export async function createTemporaryStorage(databaseUrl: string): Promise<TemporaryStorage> {
  const databaseName = `runback_test_${randomBytes(6).toString('hex')}`;
  const temporaryDatabaseUrl = replaceDatabaseName(databaseUrl, databaseName);
  await prepareDatabase(temporaryDatabaseUrl);
  const mediaDirectory = await mkdtemp(path.join(tmpdir(), 'runback-media-'));
  return {
    config: { DATABASE_URL: temporaryDatabaseUrl, MEDIA_DIRECTORY: mediaDirectory },
    async deleteStorage() {
      await runMaintenanceQuery(databaseUrl, `DROP DATABASE ${databaseName} WITH (FORCE)`);
      await rm(mediaDirectory, { recursive: true, force: true });
    },
  };
}
