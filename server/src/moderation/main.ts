import { parseConfig } from '../config.ts';
import { closeDependencies, createDependencies } from '../dependencies.ts';
import { systemClock } from '../lib/clock.ts';
import { checkDatabaseConnection, checkMigrationsApplied, runEntryPoint } from '../startup.ts';
import { runModerationCommand } from './commands.ts';

await runEntryPoint(async () => {
  const dependencies = createDependencies(parseConfig(process.env), systemClock);
  await checkDatabaseConnection(dependencies.database);
  await checkMigrationsApplied(dependencies.database);
  const output = await runModerationCommand(dependencies, process.argv.slice(2));
  process.stdout.write(`${output}\n`);
  await closeDependencies(dependencies);
});
