import { addWeeks } from 'date-fns/addWeeks';
import { isEqual } from 'date-fns/isEqual';
import type { RunSummary } from '../generated/api';

/** Returns the first weekly repeat of `start`, itself included, at which none of `runs` starts. */
export function skipScheduledWeeks(start: Date, runs: RunSummary[]): Date {
  const isScheduled = runs.some(run => isEqual(run.startsAt, start));
  return isScheduled ? skipScheduledWeeks(addWeeks(start, 1), runs) : start;
}
