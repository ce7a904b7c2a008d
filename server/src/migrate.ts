import { pino } from 'pino';
import { loadEnvironmentFile, parseConfig } from './config.ts';
import { migrateDatabase } from './lib/migrations.ts';

loadEnvironmentFile();
await migrateDatabase(parseConfig(process.env).DATABASE_URL, pino());
