import { DAY_MS } from '../../lib/clock.ts';
import type { SeasonProgress } from './schemas.ts';

/** ISO 8601 dates in the squad's time zone. */
interface SeasonDates {
  startsOn: string;
  endsOn: string;
  today: string;
}

function countDaysBetween(earlierDate: string, laterDate: string): number {
  return (Date.parse(laterDate) - Date.parse(earlierDate)) / DAY_MS;
}

export function computeSeasonProgress({ startsOn, endsOn, today }: SeasonDates): SeasonProgress {
  if (today > endsOn) {
    return { phase: 'overdue', remainingDayCount: 0, elapsedFraction: 1 };
  }
  const remainingDayCount = countDaysBetween(today, endsOn);
  if (today < startsOn) {
    return { phase: 'upcoming', remainingDayCount, elapsedFraction: 0 };
  }
  const totalDayCount = countDaysBetween(startsOn, endsOn) + 1;
  return {
    phase: 'in_progress',
    remainingDayCount,
    elapsedFraction: countDaysBetween(startsOn, today) / totalDayCount,
  };
}
