import { buildApp } from './app.ts';
import { parseConfig } from './config.ts';
import { createDependencies } from './dependencies.ts';
import { systemClock } from './lib/clock.ts';
import { startServer } from './server.ts';
import { checkDatabaseConnection, checkMigrationsApplied, prepareMediaDirectory, runEntryPoint } from './startup.ts';

await runEntryPoint(async () => {
  const dependencies = createDependencies(parseConfig(process.env), systemClock);
  await checkDatabaseConnection(dependencies.database);
  await checkMigrationsApplied(dependencies.database);
  await prepareMediaDirectory(dependencies.mediaStore.rootDirectory);
  await startServer(await buildApp(dependencies), dependencies);
});
