import { addDays } from 'date-fns/addDays';
import { clamp } from 'date-fns/clamp';
import { daysInWeek } from 'date-fns/constants';
import { formatISO } from 'date-fns/formatISO';
import { parseISO } from 'date-fns/parseISO';
import type { Game, SeasonSummary, Standing, UserSummary } from './generated/api';

const TOP_STANDING_COUNT = 5;

/** Returns local midnight of an ISO 8601 date. `new Date(calendarDate)` is UTC, which is the day before in the Americas. */
export function parseCalendarDate(calendarDate: string): Date {
  return parseISO(calendarDate);
}

/** Returns the ISO 8601 date of `date` on the phone's calendar. */
export function toCalendarDate(date: Date): string {
  return formatISO(date, { representation: 'date' });
}

/** A season includes both its first and its last day. */
export function calculateEndDate(startsOn: string, weekCount: number): string {
  return toCalendarDate(addDays(parseCalendarDate(startsOn), weekCount * daysInWeek - 1));
}

/** `endsOn`, or the earlier day in the season on which an admin ended it. */
export function getLastDay({ startsOn, endsOn, endedAt }: SeasonSummary): string {
  if (endedAt === null) {
    return endsOn;
  }
  return toCalendarDate(clamp(endedAt, { start: parseCalendarDate(startsOn), end: parseCalendarDate(endsOn) }));
}

/** The first five standings and that of `viewerId`. A table that this would shorten by one row stays whole. */
export function listTopStandings(standings: Standing[], viewerId: string): Standing[] {
  const topStandings = standings.filter(({ user }, index) => index < TOP_STANDING_COUNT || user?.id === viewerId);
  return standings.length - topStandings.length > 1 ? topStandings : standings;
}

export function countLeaders(standings: Standing[]): number {
  return standings.filter(standing => standing.rank === 1).length;
}

/** Returns the user with `selectedUserId` while they are in `standings`, and otherwise the leader. */
export function findChampion(standings: Standing[], selectedUserId: string | null): UserSummary | null {
  const users = standings.flatMap(standing => standing.user ?? []);
  return users.find(user => user.id === selectedUserId) ?? users[0] ?? null;
}

/** Ignores the date of `game`, which depends on the squad's time zone and is computed on the server. */
export function canCountTowardSeason(game: Game, season: SeasonSummary): boolean {
  return game.squadId === season.squadId && (season.sport === null || season.sport === game.sport);
}
