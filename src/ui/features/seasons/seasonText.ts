import { differenceInYears } from 'date-fns/differenceInYears';
import { format } from 'date-fns/format';
import { t } from 'i18next';
import type { SeasonProgress, SeasonSummary, Standing } from '@domain/generated/api';
import { getLastDay, parseCalendarDate } from '@domain/seasons';
import { getSportConfig } from '@domain/sports';
import { formatDate } from '@ui/shared/format/dates';
import { formatPercentage, formatRecord } from '@ui/shared/format/stats';

/** In a range shorter than a year, `endsOn` implies the year of `startsOn`. */
export function formatDateRange(startsOn: string, endsOn: string): string {
  if (startsOn === endsOn) {
    return formatDate(endsOn);
  }
  const startDate = parseCalendarDate(startsOn);
  const isUnderOneYear = differenceInYears(parseCalendarDate(endsOn), startDate) === 0;
  return `${format(startDate, isUnderOneYear ? 'MMM d' : 'MMM d, yyyy')} – ${formatDate(endsOn)}`;
}

/** "Jun 1 – Aug 31 · 18 games", with the sport when the season is limited to one. */
export function formatSeasonDetails(season: SeasonSummary): string {
  const { startsOn, gameCount, sport } = season;
  const dateRange = formatDateRange(startsOn, getLastDay(season));
  const sportLabel = sport && getSportConfig(sport).label;
  const gameCountText = t('common.gameCount', { count: gameCount }).replace(' ', '\u00a0');
  return [dateRange, gameCountText, sportLabel].filter(Boolean).join(' · ');
}

export function formatProgress({ phase, remainingDayCount }: SeasonProgress, startsOn: string): string {
  switch (phase) {
    case 'upcoming':
      return t('seasons.progress.upcoming', { date: formatDate(startsOn) });
    case 'overdue':
      return t('seasons.progress.overdue');
    case 'in_progress':
      return remainingDayCount === 0
        ? t('seasons.progress.lastDay')
        : t('seasons.progress.remaining', { count: remainingDayCount });
  }
}

export function getStandingName({ user }: Standing): string {
  return user?.displayName ?? t('games.formerPlayer');
}

/** "12–4 · 75.0%". */
export function formatStandingRecord(standing: Standing): string {
  return `${formatRecord(standing)} · ${formatPercentage(standing.winPercentage)}`;
}
