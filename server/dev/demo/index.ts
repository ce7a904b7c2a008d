import sql from 'sql-template-tag';
import { buildApp } from '../../src/app.ts';
import type { Config } from '../../src/config.ts';
import { closeDependencies } from '../../src/dependencies.ts';
import { createDevelopmentDependencies } from '../dependencies.ts';
import { createManualClock } from '../fakes/manualClock.ts';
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

/** Fills a database that has no users, through the real routes. */
export async function loadDemoDataOnce(config: Config): Promise<void> {
  const now = new Date();
  const clock = createManualClock(now);
  const dependencies = createDevelopmentDependencies(config, clock);

  const existingUser = await dependencies.database.queryOptionalRow(sql`SELECT id FROM users LIMIT 1`);
  if (!existingUser) {
    const app = await buildApp(dependencies);
    const users = await createDemoUsers(app, dependencies);
    for (const runStep of DEMO_STEPS) {
      clock.setTime(now);
      await runStep({ app, users, now, clock });
    }
    await app.close();
  }
  await renewDemoSubscription(dependencies);
  await closeDependencies(dependencies);
}
