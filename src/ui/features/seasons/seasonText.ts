import { t } from 'i18next';
import type { SeasonProgress, SeasonSummary, Standing } from '@domain/generated/api';
import { parseCalendarDate } from '@domain/seasons';
import { getSportConfig } from '@domain/sports';
import { formatDate } from '@ui/shared/format/dates';
import { formatPercentage, formatRecord } from '@ui/shared/format/stats';

export function formatCalendarDate(calendarDate: string): string {
  return formatDate(parseCalendarDate(calendarDate));
}

/** "Jun 1 – Aug 31 · 18 games", with the sport when the season is limited to one. */
export function formatSeasonDetails({ startsOn, endsOn, gameCount, sport }: SeasonSummary): string {
  const dateRange = `${formatCalendarDate(startsOn)} – ${formatCalendarDate(endsOn)}`;
  const sportLabel = sport && getSportConfig(sport).label;
  return [dateRange, t('common.gameCount', { count: gameCount }), sportLabel].filter(Boolean).join(' · ');
}

export function formatProgress({ phase, remainingDayCount }: SeasonProgress, startsOn: string): string {
  switch (phase) {
    case 'upcoming':
      return t('seasons.progress.upcoming', { date: formatCalendarDate(startsOn) });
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
