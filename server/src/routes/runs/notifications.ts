import { enqueueJob } from '../../jobs/enqueueJob.ts';
import { createNotifications } from '../notifications/service.ts';
import type { RunMailKind } from './mail.ts';
import type { RunReference } from './queries.ts';
import { listAttendeeIds } from './rsvpQueries.ts';
import type { WriteContext } from './writeContext.ts';

export function publishRunUpdate({ transaction, eventPublisher }: WriteContext, { id, squadId }: RunReference): void {
  transaction.runAfterCommit(() =>
    eventPublisher.publishEvent({ audience: { squadId }, change: { type: 'run.updated', runId: id, squadId } }),
  );
}

export function notifyUsers(
  { transaction, actorId, now }: WriteContext,
  run: RunReference,
  kind: RunMailKind | 'run_created' | 'waitlist_promoted',
  userIds: string[],
): Promise<void> {
  return createNotifications(transaction, {
    kind,
    userIds,
    actorId,
    squadId: run.squadId,
    runId: run.id,
    createdAt: now,
  });
}

/** Notifies the members who answered `going` or `maybe`, by push and by email. */
export async function notifyAttendees(context: WriteContext, run: RunReference, kind: RunMailKind): Promise<void> {
  const attendeeIds = await listAttendeeIds(context.transaction, run.id);
  const recipientIds = attendeeIds.filter(userId => userId !== context.actorId);
  await notifyUsers(context, run, kind, recipientIds);
  for (const userId of recipientIds) {
    await enqueueJob(context.transaction, 'sendRunMail', { kind, runId: run.id, userId });
  }
}
