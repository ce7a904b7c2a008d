import { access, constants, mkdir, readdir } from 'node:fs/promises';
import path from 'node:path';
import sql from 'sql-template-tag';
import { ConfigurationError, loadEnvironmentFile } from './config.ts';
import type { Queryable } from './lib/database.ts';

/** Loads `.env` and calls `runCommand`. A ConfigurationError ends the process with its message and no stack trace. */
export async function runEntryPoint(runCommand: () => Promise<void>): Promise<void> {
  try {
    loadEnvironmentFile();
    await runCommand();
  } catch (error) {
    console.error(error instanceof ConfigurationError ? error.message : error);
    process.exit(1);
  }
}

export function createConfigurationError(summary: string, cause: unknown): ConfigurationError {
  const { code = '', message } = cause as NodeJS.ErrnoException;
  return new ConfigurationError(`${summary} (${message || code}).`);
}

export async function checkDatabaseConnection(database: Queryable): Promise<void> {
  try {
    await database.executeStatement(sql`SELECT 1`);
  } catch (error) {
    throw createConfigurationError('Cannot connect to DATABASE_URL', error);
  }
}

async function listAppliedMigrations(database: Queryable): Promise<string[]> {
  const hasTable = await database.hasRow(sql`SELECT WHERE to_regclass('schema_migrations') IS NOT NULL`);
  const rows = hasTable ? await database.queryRows<{ name: string }>(sql`SELECT name FROM schema_migrations`) : [];
  return rows.map(row => row.name);
}

export async function checkMigrationsApplied(database: Queryable): Promise<void> {
  const appliedNames = await listAppliedMigrations(database);
  const fileNames = await readdir(new URL('../db/migrations', import.meta.url));
  const pendingFileName = fileNames.find(
    name => name.endsWith('.sql') && !appliedNames.includes(path.parse(name).name),
  );
  if (pendingFileName !== undefined) {
    throw new ConfigurationError(`The database lacks migration ${pendingFileName}. Run "npm run migrate".`);
  }
}

export async function prepareMediaDirectory(directory: string): Promise<void> {
  try {
    await mkdir(directory, { recursive: true });
    await access(directory, constants.W_OK);
  } catch (error) {
    throw createConfigurationError('Cannot write to MEDIA_DIRECTORY', error);
  }
}
