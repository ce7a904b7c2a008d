import path from 'node:path';
import { runMigrations as runWorkerMigrations } from 'graphile-worker';
import { runner as runSqlMigrations } from 'node-pg-migrate';
import type { Logger } from 'pino';
import { createWorkerLogger } from '../jobs/workerLogger.ts';

const MIGRATIONS_DIRECTORY = path.join(import.meta.dirname, '../../db/migrations');

export async function migrateDatabase(databaseUrl: string, logger: Logger): Promise<void> {
  await runWorkerMigrations({ connectionString: databaseUrl, logger: createWorkerLogger(logger) });
  const migrations = await runSqlMigrations({
    databaseUrl,
    dir: MIGRATIONS_DIRECTORY,
    direction: 'up',
    migrationsTable: 'schema_migrations',
    singleTransaction: true,
    log: message => logger.debug(message),
  });
  logger.info(`applied ${migrations.length} migrations`);
}
