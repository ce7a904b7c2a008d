import type { Dependencies } from '../../dependencies.ts';
import { lockSquad } from '../../lib/access.ts';
import type { Transaction } from '../../lib/database.ts';
import { openRsvps } from './rsvps.ts';
import { attachOpenedRuns, insertDueRuns, insertSeries, listDueSeries } from './seriesQueries.ts';
import { runWriteTransaction } from './writeContext.ts';

export async function startSeries(transaction: Transaction, runId: string): Promise<void> {
  await insertSeries(transaction, runId);
  await attachOpenedRuns(transaction, runId);
}

/** Idempotent, also across instances: the due weeks are computed again under the squad's lock. */
export async function openWeeklyRuns(dependencies: Dependencies): Promise<void> {
  const { database, clock } = dependencies;
  for (const series of await listDueSeries(database, clock.getCurrentTime())) {
    await runWriteTransaction(dependencies, series.hostId, async context => {
      await lockSquad(context.transaction, series.squadId);
      for (const run of await insertDueRuns(context.transaction, series.id, context.now)) {
        await openRsvps(context, run, series.hostId);
      }
    });
  }
}
