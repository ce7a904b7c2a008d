/** Runs before the development server, whose watch mode would keep waiting after a failed start. */
import { runEntryPoint } from '../src/startup.ts';
import { createDevelopmentConfig } from './config.ts';
import { checkDatabaseServer } from './databases.ts';

await runEntryPoint(() => checkDatabaseServer(createDevelopmentConfig().DATABASE_URL));
