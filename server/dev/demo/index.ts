import sql from 'sql-template-tag';
import { buildApp } from '../../src/app.ts';
import type { Config } from '../../src/config.ts';
import { closeDependencies, type Dependencies } from '../../src/dependencies.ts';
import type { Queryable } from '../../src/lib/database.ts';
import { createDevelopmentDependencies } from '../dependencies.ts';
import { createManualClock, type ManualClock } from '../fakes/manualClock.ts';
import { createDemoFriends } from './friends.ts';
import { createDemoGames } from './games.ts';
import { createDemoGuestLinks } from './guestLinks.ts';
import { createDemoHighlights } from './highlights.ts';
import { createDemoMessages } from './messages.ts';
import { createDemoRuns } from './runs.ts';
import { createDemoSeasons } from './seasons.ts';
import { createDemoSquads } from './squads.ts';
import { createDemoSubscriptions, renewDemoSubscription } from './subscriptions.ts';
import { createDemoUsers } from './users.ts';

const DEMO_STEPS = [
  createDemoFriends,
  createDemoSquads,
  createDemoSubscriptions,
  createDemoGames,
  createDemoRuns,
  createDemoSeasons,
  createDemoHighlights,
  createDemoGuestLinks,
  createDemoMessages,
];

async function runDemoSteps(dependencies: Dependencies, clock: ManualClock): Promise<void> {
  const now = clock.getCurrentTime();
  const app = await buildApp(dependencies);
  try {
    const users = await createDemoUsers(app, dependencies);
    for (const runStep of DEMO_STEPS) {
      clock.setTime(now);
      await runStep({ app, users, now, clock });
    }
  } finally {
    await app.close();
  }
}

/** The table `demo_load_in_progress` exists from the start of a load until its end, so an interrupted load leaves it. */
async function deleteInterruptedLoad(database: Queryable): Promise<void> {
  if (await database.hasRow(sql`SELECT WHERE to_regclass('demo_load_in_progress') IS NOT NULL`)) {
    // stat_events has no foreign key, so CASCADE does not reach it.
    await database.executeStatement(sql`TRUNCATE users, stat_events CASCADE`);
  }
}

/** Fills a database that has no users, through the real routes. An interrupted load starts again. */
export async function loadDemoDataOnce(config: Config): Promise<void> {
  const clock = createManualClock(new Date());
  const dependencies = createDevelopmentDependencies(config, clock);
  const { database } = dependencies;
  try {
    await deleteInterruptedLoad(database);
    if (!(await database.hasRow(sql`SELECT FROM users LIMIT 1`))) {
      await database.executeStatement(sql`CREATE TABLE IF NOT EXISTS demo_load_in_progress ()`);
      await runDemoSteps(dependencies, clock);
      await database.executeStatement(sql`DROP TABLE demo_load_in_progress`);
    }
    await renewDemoSubscription(dependencies);
  } finally {
    await closeDependencies(dependencies);
  }
}
