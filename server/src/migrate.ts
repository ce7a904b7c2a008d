import { parseDatabaseUrl } from './config.ts';
import { createDatabase } from './lib/database.ts';
import { createLogger } from './lib/logger.ts';
import { migrateDatabase } from './lib/migrations.ts';
import { checkDatabaseConnection, runEntryPoint } from './startup.ts';

await runEntryPoint(async () => {
  const databaseUrl = parseDatabaseUrl(process.env);
  const logger = createLogger('info');
  const database = createDatabase(databaseUrl, logger);
  await checkDatabaseConnection(database);
  await database.close();
  await migrateDatabase(databaseUrl, logger);
});
