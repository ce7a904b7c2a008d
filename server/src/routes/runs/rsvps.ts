import type { Dependencies } from '../../dependencies.ts';
import { ApiError } from '../../lib/errors.ts';
import { listMemberIds } from '../squads/memberQueries.ts';
import { getMemberRun, lockSquadOfRun, requireRunStatus } from './access.ts';
import { notifyUsers, publishRunUpdate } from './notifications.ts';
import { findRunState, type RunReference, type RunState } from './queries.ts';
import { promoteWaitlistedRsvps, upsertRsvp } from './rsvpQueries.ts';
import type { RsvpAnswer, RunStatus } from './schemas.ts';
import { hasStarted, isUpcoming } from './timing.ts';
import { runWriteTransaction, type WriteContext } from './writeContext.ts';

/** A game that ends before the start of its run already sets `played`. */
const ACTIVE_STATUSES: RunStatus[] = ['scheduled', 'played'];

/** Answers `going` for the host of a new run, and broadcasts the run to its squad unless it has already started. */
export async function openRsvps(
  context: WriteContext,
  run: RunReference & { startsAt: string },
  hostId: string,
): Promise<void> {
  const { transaction, now } = context;
  await upsertRsvp(transaction, { run, userId: hostId, answer: 'going', isWaitlisted: false }, now);
  if (!hasStarted(run, now)) {
    await notifyUsers(context, run, 'run_created', await listMemberIds(transaction, run.squadId));
  }
  publishRunUpdate(context, run);
}

export async function promoteWaitlist(context: WriteContext, run: RunState): Promise<void> {
  if (ACTIVE_STATUSES.includes(run.status) && isUpcoming(run, context.now)) {
    await notifyUsers(context, run, 'waitlist_promoted', await promoteWaitlistedRsvps(context.transaction, run.id));
  }
}

export function setRsvp(dependencies: Dependencies, userId: string, runId: string, answer: RsvpAnswer): Promise<void> {
  return runWriteTransaction(dependencies, userId, async context => {
    const { transaction, now } = context;
    await lockSquadOfRun(transaction, runId);
    const run = await getMemberRun(transaction, runId, userId);
    if (hasStarted(run, now)) {
      throw new ApiError('rsvp_closed', `run ${runId} has startsAt ${run.startsAt}`);
    }
    requireRunStatus(run, ACTIVE_STATUSES);

    // Every `going` answer enters through the waitlist, so it never overtakes a member who is already waiting.
    await upsertRsvp(transaction, { run, userId, answer, isWaitlisted: answer === 'going' }, now);
    await promoteWaitlist(context, run);
    publishRunUpdate(context, run);
  });
}

/** Enqueued by the `handle_rsvp_deletion` trigger when a member leaves, is removed or deletes their account. */
export function handleRsvpDeletion(dependencies: Dependencies, { runId }: { runId: string }): Promise<void> {
  return runWriteTransaction(dependencies, null, async context => {
    await lockSquadOfRun(context.transaction, runId);
    const run = await findRunState(context.transaction, runId);
    if (run) {
      await promoteWaitlist(context, run);
      publishRunUpdate(context, run);
    }
  });
}
