import { startOfISOWeek } from 'date-fns/startOfISOWeek';
import type { RunSummary } from '../generated/api';

interface WeekSection {
  /** Monday at 00:00. */
  weekStart: Date;
  runs: RunSummary[];
}

/** Groups by ISO week in the phone's time zone, and keeps the order of `runs`. */
export function groupRunsByWeek(runs: RunSummary[]): WeekSection[] {
  const sectionsByTime = new Map<number, WeekSection>();
  for (const run of runs) {
    const weekStart = startOfISOWeek(run.startsAt);
    const section = sectionsByTime.get(weekStart.getTime()) ?? { weekStart, runs: [] };
    section.runs.push(run);
    sectionsByTime.set(weekStart.getTime(), section);
  }
  return [...sectionsByTime.values()];
}
