/** The server process that supervisor.ts starts and kills. Its one argument is the Config as JSON. */
import { createDevelopmentDependencies } from '../../../dev/dependencies.ts';
import { buildApp } from '../../../src/app.ts';
import { systemClock } from '../../../src/lib/clock.ts';
import { startServer } from '../../../src/server.ts';

process.once('disconnect', () => process.exit());

const dependencies = createDevelopmentDependencies(JSON.parse(process.argv[2]), systemClock);
await startServer(await buildApp(dependencies), dependencies);
process.send('started');
