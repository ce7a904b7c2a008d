import { buildApp } from './app.ts';
import { loadEnvironmentFile, parseConfig } from './config.ts';
import { createDependencies } from './dependencies.ts';
import { systemClock } from './lib/clock.ts';
import { startServer } from './server.ts';

loadEnvironmentFile();
const dependencies = createDependencies(parseConfig(process.env), systemClock);
await startServer(await buildApp(dependencies), dependencies);
