import { addHours } from 'date-fns/addHours';
import { isSameDay } from 'date-fns/isSameDay';
import type { Run, RunFilter, RunSummary } from '../generated/api';
import { LIMITS } from '../generated/catalog';

const CANCELLATION_NOTICE_HOURS = 48;
const EARLY_START_HOURS = 1;

export function hasStarted(run: RunSummary, now: Date): boolean {
  return new Date(run.startsAt) <= now;
}

/** A run stays upcoming for `overdueAfterHours` after its start, whatever its status. */
export function isUpcoming(run: RunSummary, now: Date): boolean {
  return addHours(run.startsAt, LIMITS.run.overdueAfterHours) >= now;
}

export function isOverdue(run: RunSummary, now: Date): boolean {
  return run.status === 'scheduled' && (run.isOverdue || !isUpcoming(run, now));
}

export function isRsvpOpen(run: RunSummary, now: Date): boolean {
  return isActive(run) && !hasStarted(run, now);
}

export function canEditRun(run: Run): boolean {
  return run.canManage && run.status === 'scheduled';
}

/** False for a run that was cancelled or did not happen. */
export function isActive(run: RunSummary): boolean {
  return run.status === 'scheduled' || run.status === 'played';
}

/** The first final game sets the status to `played`, while the run continues. */
export function isInProgress(run: RunSummary, now: Date): boolean {
  return isActive(run) && hasStarted(run, now) && isUpcoming(run, now);
}

/** True while the run is in progress, and for EARLY_START_HOURS before. */
export function isCurrentRun(run: RunSummary, now: Date): boolean {
  return isActive(run) && isUpcoming(run, now) && hasStarted(run, addHours(now, EARLY_START_HOURS));
}

/** A run that begins just after midnight is current before its day. */
export function canStartGameEarly(run: RunSummary, now: Date): boolean {
  return isRsvpOpen(run, now) && (isSameDay(run.startsAt, now) || isCurrentRun(run, now));
}

/** Returns the first upcoming active run that the viewer has not answered. `runs` is ordered earliest first. */
export function findUnansweredRun(runs: RunSummary[], now: Date): RunSummary | undefined {
  return runs.find(run => isActive(run) && isUpcoming(run, now) && run.viewerAnswer === null);
}

function isViewerAttending({ viewerAnswer }: RunSummary): boolean {
  return viewerAnswer === 'going' || viewerAnswer === 'maybe';
}

/** Returns the first upcoming run that the viewer answered `going` or `maybe`. `runs` is ordered earliest first. */
export function findNextRun(runs: RunSummary[], now: Date): RunSummary | undefined {
  return runs.find(run => isActive(run) && isUpcoming(run, now) && isViewerAttending(run));
}

/** The cancelled runs within the notice period that the viewer answered `going` or `maybe`. */
export function listCancelledRuns(runs: RunSummary[], now: Date): RunSummary[] {
  const periodEnd = addHours(now, CANCELLATION_NOTICE_HOURS);
  return runs.filter(
    run => run.status === 'cancelled' && isViewerAttending(run) && isUpcoming(run, now) && hasStarted(run, periodEnd),
  );
}

/** Returns the first upcoming active run of `squadId`. `runs` is ordered earliest first. */
export function findNextSquadRun(runs: RunSummary[], squadId: string, now: Date): RunSummary | undefined {
  return runs.find(run => run.squadId === squadId && isActive(run) && isUpcoming(run, now));
}

/** False for a run that a cached list still holds after time passed or the run was resolved. */
export function matchesRunFilter(run: RunSummary, filter: RunFilter, now: Date): boolean {
  return filter === 'overdue' ? isOverdue(run, now) : filter === 'past' || isUpcoming(run, now);
}
