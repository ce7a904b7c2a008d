import { LIMITS } from '../../catalog/limits.ts';
import { addMilliseconds, HOUR_MS } from '../../lib/clock.ts';

/** The earliest start of a run that is still upcoming at `now`. A scheduled run with an earlier start is overdue. */
export function getUpcomingCutoff(now: Date): Date {
  return addMilliseconds(now, -LIMITS.run.overdueAfterHours * HOUR_MS);
}

export function isUpcoming(run: { startsAt: string }, now: Date): boolean {
  return new Date(run.startsAt) >= getUpcomingCutoff(now);
}

export function hasStarted(run: { startsAt: string }, now: Date): boolean {
  return new Date(run.startsAt) <= now;
}
