import type { Dependencies } from '../../dependencies.ts';
import { lockSquad } from '../../lib/access.ts';
import type { Transaction } from '../../lib/database.ts';
import { lockManagedRun, requireRunStatus } from './access.ts';
import { notifyAttendees, publishRunUpdate } from './notifications.ts';
import { listFutureRunsOfHost, updateRunStatus, type RunState } from './queries.ts';
import type { RunScope } from './schemas.ts';
import { deleteSeries, listLaterRuns } from './seriesQueries.ts';
import { isUpcoming } from './timing.ts';
import { runWriteTransaction, type WriteContext } from './writeContext.ts';

async function applyCancellation(context: WriteContext, run: RunState): Promise<void> {
  const wasScheduled = await updateRunStatus(context.transaction, run.id, 'cancelled');
  if (wasScheduled && isUpcoming(run, context.now)) {
    await notifyAttendees(context, run, 'run_cancelled');
  }
  publishRunUpdate(context, run);
}

/** Accepts a run that is already cancelled, so that a retry succeeds and the run's series can still be stopped. */
export function cancelRun(dependencies: Dependencies, userId: string, runId: string, scope: RunScope): Promise<void> {
  return runWriteTransaction(dependencies, userId, async context => {
    const run = await lockManagedRun(context.transaction, runId, userId);
    requireRunStatus(run, ['scheduled', 'cancelled']);

    await applyCancellation(context, run);
    if (scope === 'following') {
      for (const laterRun of await listLaterRuns(context.transaction, run)) {
        await applyCancellation(context, laterRun);
      }
      await deleteSeries(context.transaction, run);
    }
  });
}

/** For account deletion. Call it after `removeUserFromSquads`, which locks the squads in order, and before the user is deleted. */
export async function cancelFutureRunsOfHost(
  transaction: Transaction,
  { eventPublisher, clock }: Dependencies,
  hostId: string,
): Promise<void> {
  const context = { transaction, eventPublisher, actorId: hostId, now: clock.getCurrentTime() };
  for (const run of await listFutureRunsOfHost(transaction, hostId, context.now)) {
    await lockSquad(transaction, run.squadId);
    await applyCancellation(context, run);
  }
}
