import { addWeeks } from 'date-fns/addWeeks';
import { isEqual } from 'date-fns/isEqual';
import type { RunSummary } from '../generated/api';

/** Returns `start` or its first weekly repeat at which none of `runs` starts, and null when a series covers them all. */
export function skipScheduledWeeks(start: Date, runs: RunSummary[]): Date | null {
  const scheduledRun = runs.find(run => isEqual(run.startsAt, start));
  if (!scheduledRun) {
    return start;
  }
  return scheduledRun.repeatsWeekly ? null : skipScheduledWeeks(addWeeks(start, 1), runs);
}
