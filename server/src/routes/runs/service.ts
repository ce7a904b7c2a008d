import type { Dependencies } from '../../dependencies.ts';
import { lockSquad, requireSquadMember } from '../../lib/access.ts';
import { ApiError, createFieldError } from '../../lib/errors.ts';
import { lockManagedRun, requireRunStatus } from './access.ts';
import { notifyAttendees, publishRunUpdate } from './notifications.ts';
import { findRunState, insertRun, updateRunFields, type RunState } from './queries.ts';
import { openRsvps, promoteWaitlist } from './rsvps.ts';
import type { NewRun, RunFields, RunUpdate } from './schemas.ts';
import { startSeries } from './series.ts';
import { deleteSeries, listLaterRuns, replaceFormerHost, updateSeries } from './seriesQueries.ts';
import { isUpcoming } from './timing.ts';
import { runWriteTransaction, type WriteContext } from './writeContext.ts';

const NOTIFIED_FIELD_NAMES = ['startsAt', 'locationText', 'lat', 'lng'] as const;

function requireCapacity(capacity: number | null, headcount: number, fieldName: 'capacity' | 'guestCount'): void {
  if (capacity !== null && headcount > capacity) {
    throw createFieldError(fieldName, `headcount ${headcount} exceeds capacity ${capacity}`);
  }
}

/** A repeated request by the same host changes nothing. */
export function createRun(dependencies: Dependencies, hostId: string, run: NewRun): Promise<void> {
  return runWriteTransaction(dependencies, hostId, async context => {
    const { transaction, now } = context;
    const { capacity = null, guestCount = 0 } = run;
    requireCapacity(capacity, guestCount + 1, 'capacity');
    await lockSquad(transaction, run.squadId);
    await requireSquadMember(transaction, run.squadId, hostId);

    if (!(await insertRun(transaction, run, hostId, now))) {
      const existingRun = await findRunState(transaction, run.id);
      if (existingRun?.hostId !== hostId) {
        throw new ApiError('id_in_use', `run ${run.id} belongs to another user`);
      }
      return;
    }
    if (run.repeatsWeekly) {
      await startSeries(transaction, run.id);
    }
    await openRsvps(context, run, hostId);
  });
}

/** Never moves a member back to the waitlist: fields that leave too little capacity are rejected. */
async function applyFields(context: WriteContext, previousRun: RunState, fields: RunFields): Promise<void> {
  const run = await updateRunFields(context.transaction, previousRun.id, fields);
  requireCapacity(run.capacity, run.headcount, run.capacity === previousRun.capacity ? 'guestCount' : 'capacity');

  const hasNewTimeOrLocation = NOTIFIED_FIELD_NAMES.some(fieldName => run[fieldName] !== previousRun[fieldName]);
  if (hasNewTimeOrLocation && (isUpcoming(previousRun, context.now) || isUpcoming(run, context.now))) {
    await notifyAttendees(context, run, 'run_changed');
  }
  await promoteWaitlist(context, run);
  publishRunUpdate(context, run);
}

async function applyFieldsToSeries(context: WriteContext, run: RunState, fields: RunFields): Promise<void> {
  const series = await updateSeries(context.transaction, run, fields);
  // An earlier edit of `run` alone can have given it a capacity or a guest count that its series does not have.
  if (series) {
    requireCapacity(series.capacity, series.guestCount + 1, fields.capacity ? 'capacity' : 'guestCount');
  }
  for (const laterRun of await listLaterRuns(context.transaction, run)) {
    const startsAt = fields.startsAt === undefined ? undefined : laterRun.seriesStartsAt;
    await applyFields(context, laterRun, { ...fields, startsAt });
  }
}

export function updateRun(dependencies: Dependencies, userId: string, runId: string, update: RunUpdate): Promise<void> {
  const { scope, repeatsWeekly, ...fields } = update;
  return runWriteTransaction(dependencies, userId, async context => {
    const run = await lockManagedRun(context.transaction, runId, userId);
    requireRunStatus(run, ['scheduled']);

    await applyFields(context, run, fields);
    if (scope === 'following') {
      await applyFieldsToSeries(context, run, fields);
    }
    if (repeatsWeekly === true && run.seriesId === null) {
      await replaceFormerHost(context.transaction, runId, userId);
      await startSeries(context.transaction, runId);
    }
    if (repeatsWeekly === false) {
      await deleteSeries(context.transaction, run);
    }
  });
}
