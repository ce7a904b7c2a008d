import { writeFile } from 'node:fs/promises';
import { createDevelopmentConfig } from '../dev/config.ts';
import { buildApp } from '../src/app.ts';
import { LIMITS } from '../src/catalog/limits.ts';
import { SPORT_CONFIGS, SPORTS, TEAM_POINTS_STAT_KEY } from '../src/catalog/sports.ts';
import { createDependencies } from '../src/dependencies.ts';
import { systemClock } from '../src/lib/clock.ts';

const app = await buildApp(createDependencies(createDevelopmentConfig(), systemClock));
await app.ready();
const document = { ...app.swagger(), 'x-catalog': { SPORTS, SPORT_CONFIGS, TEAM_POINTS_STAT_KEY, LIMITS } };
await writeFile(new URL('../openapi.json', import.meta.url), `${JSON.stringify(document, null, 2)}\n`);
await app.close();
