import { addDays } from 'date-fns/addDays';
import { addHours } from 'date-fns/addHours';
import { addWeeks } from 'date-fns/addWeeks';
import { differenceInWeeks } from 'date-fns/differenceInWeeks';
import { setHours } from 'date-fns/setHours';
import { startOfDay } from 'date-fns/startOfDay';
import { pickChangedFields } from '../changes';
import type { Run, RunSummary } from '../generated/api';

const DEFAULT_START_HOUR = 18;
const MIN_NOTICE_HOURS = 1;

/** What the editor sets. */
export type RunFields = Pick<
  Run,
  'sport' | 'startsAt' | 'locationText' | 'lat' | 'lng' | 'note' | 'capacity' | 'guestCount' | 'repeatsWeekly'
>;

/** Omits unchanged fields, so that an edit of a series keeps what its later runs have of their own. */
export function getChangedFields(run: Run, { lat, lng, ...otherFields }: RunFields): Partial<RunFields> {
  const hasNewPin = lat !== run.lat || lng !== run.lng;
  return { ...pickChangedFields(run, otherFields), ...(hasNewPin && { lat, lng }) };
}

/** The next repeat of the weekday and time of `lastRun`, unless its series covers that. Otherwise the next evening. */
export function suggestStartTime(lastRun: RunSummary | undefined, now: Date): Date {
  if (lastRun && !lastRun.repeatsWeekly) {
    const elapsedWeekCount = Math.max(0, differenceInWeeks(now, lastRun.startsAt));
    return addWeeks(lastRun.startsAt, elapsedWeekCount + 1);
  }
  const todayStart = setHours(startOfDay(now), DEFAULT_START_HOUR);
  return todayStart >= addHours(now, MIN_NOTICE_HOURS) ? todayStart : addDays(todayStart, 1);
}
