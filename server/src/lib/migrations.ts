import path from 'node:path';
import { runMigrations as runWorkerMigrations } from 'graphile-worker';
import { runner as runSqlMigrations } from 'node-pg-migrate';
import type { Logger } from 'pino';
import { createWorkerLogger } from '../jobs/workerLogger.ts';

export const SQL_MIGRATION_OPTIONS = {
  dir: path.join(import.meta.dirname, '../../db/migrations'),
  direction: 'up',
  migrationsTable: 'schema_migrations',
  singleTransaction: true,
} as const;

export async function migrateDatabase(databaseUrl: string, logger: Logger): Promise<void> {
  await runWorkerMigrations({ connectionString: databaseUrl, logger: createWorkerLogger(logger) });
  const migrations = await runSqlMigrations({
    ...SQL_MIGRATION_OPTIONS,
    databaseUrl,
    log: message => logger.debug(message),
  });
  logger.info(`applied ${migrations.length} migrations`);
}
