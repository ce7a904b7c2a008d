import { differenceInCalendarISOWeeks } from 'date-fns/differenceInCalendarISOWeeks';
import { endOfISOWeek } from 'date-fns/endOfISOWeek';
import { format } from 'date-fns/format';
import { subDays } from 'date-fns/subDays';
import { t } from 'i18next';
import type { Run, RunRecapPlayer, RunSummary } from '@domain/generated/api';
import { LIMITS } from '@domain/generated/catalog';
import { findCoordinates, formatCoordinates, type Coordinates } from '@domain/runs/coordinates';
import { isRsvpOpen } from '@domain/runs/timing';
import { getSportConfig } from '@domain/sports';
import { formatTime, formatWeekdayDate } from '@ui/shared/format/dates';
import { getPlayerName } from '@ui/shared/games/playerNames';
import { formatHeadcount, getRunBadge } from '@ui/shared/runs/runLabels';

const WEEK_NAME_BY_OFFSET: Partial<Record<number, 'last' | 'current' | 'next'>> = {
  [-1]: 'last',
  0: 'current',
  1: 'next',
};

/** "This week", "Jan 25 – 31" or "Mar 29 – Apr 4", with the year when the week ends in another one. */
export function formatWeek(weekStart: Date, now: Date): string {
  const weekName = WEEK_NAME_BY_OFFSET[differenceInCalendarISOWeeks(weekStart, now)];
  if (weekName) {
    return t(`runs.weeks.${weekName}`);
  }
  const weekEnd = endOfISOWeek(weekStart);
  const endPattern = weekEnd.getMonth() === weekStart.getMonth() ? 'd' : 'MMM d';
  const range = `${format(weekStart, 'MMM d')} – ${format(weekEnd, endPattern)}`;
  return weekEnd.getFullYear() === now.getFullYear() ? range : `${range}, ${weekEnd.getFullYear()}`;
}

/** "Tue, Jan 12 · 6:30 PM". */
export function formatDateTime(timestamp: string): string {
  return `${formatWeekdayDate(timestamp)} · ${formatTime(timestamp)}`;
}

/** "Basketball · Tuesday Hoops". */
export function formatSportAndSquad({ sport, squadName }: Pick<RunSummary, 'sport' | 'squadName'>): string {
  return `${getSportConfig(sport).label} · ${squadName}`;
}

/** Names the day on which the next run of the series opens, until that has happened. */
export function formatSeries(nextWeekStartsAt: string, now: Date): string {
  const opensAt = subDays(nextWeekStartsAt, LIMITS.run.openAheadDays);
  return opensAt > now
    ? t('runs.detail.nextWeekOpens', {
        startDate: format(nextWeekStartsAt, 'MMM d'),
        openDate: format(opensAt, 'MMM d'),
      })
    : t('runs.detail.repeatsWeekly');
}

/** "40.8010, −73.9720". */
export function formatPin({ lat, lng }: Coordinates): string {
  return `${lat.toFixed(4)}, ${lng.toFixed(4)}`.replace(/-/g, '−');
}

export function formatShareText(run: Run, now: Date): string {
  const coordinates = findCoordinates(run);
  const lines = [
    t('runs.detail.shareHeading', { sport: getSportConfig(run.sport).label, squadName: run.squadName }),
    formatDateTime(run.startsAt),
    coordinates ? `${run.locationText} (${formatCoordinates(coordinates)})` : run.locationText,
    run.note,
    isRsvpOpen(run, now) ? formatHeadcount(run) : getRunBadge(run, now).label,
    isRsvpOpen(run, now) && t('runs.detail.shareLink', { url: `runback://runs/${run.id}` }),
  ];
  return lines.filter(Boolean).join('\n');
}

export function getRecapPlayerName(player: RunRecapPlayer): string {
  return getPlayerName({ ...player, isDeletedUser: false });
}
