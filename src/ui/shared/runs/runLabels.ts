import { t } from 'i18next';
import type { RsvpAnswer, RunSummary } from '@domain/generated/api';
import { isInProgress, isOverdue, isRsvpOpen } from '@domain/runs/timing';
import { formatRelativeDay, formatTime, formatWeekdayDate } from '../format/dates';
import type { ColorName } from '../theme';

const COLOR_BY_ANSWER: Record<RsvpAnswer, ColorName> = { going: 'primary', maybe: 'warning', out: 'textSecondary' };
const COLOR_BY_STATUS = { played: 'primary', cancelled: 'danger', didnt_happen: 'textSecondary' } as const;

/** "Tomorrow, 6:30 PM". */
export function formatRelativeStart({ startsAt }: RunSummary): string {
  return `${formatRelativeDay(startsAt, formatWeekdayDate)}, ${formatTime(startsAt)}`;
}

/** "8 of 10 going", or "6 going" without a capacity. */
export function formatHeadcount({ headcount, capacity }: RunSummary): string {
  return capacity === null
    ? t('runs.headcount.going', { headcount })
    : t('runs.headcount.goingOfCapacity', { headcount, capacity });
}

/** "Going", "Waitlist #2", or "RSVP" before the viewer has answered. */
export function formatViewerAnswer({ viewerAnswer, viewerWaitlistPosition }: RunSummary): string {
  if (viewerWaitlistPosition !== null) {
    return t('runs.waitlistPosition', { position: viewerWaitlistPosition });
  }
  return viewerAnswer ? t(`runs.answers.${viewerAnswer}`) : t('runs.rsvp');
}

/** The viewer's answer while RSVPs are open, and the state of the run after that. */
export function getRunBadge(run: RunSummary, now: Date): { label: string; color: ColorName } {
  if (isOverdue(run, now)) {
    return { label: t('runs.statuses.overdue'), color: 'textSecondary' };
  }
  if (isInProgress(run, now)) {
    return { label: t('runs.statuses.started'), color: 'primary' };
  }
  if (run.status !== 'scheduled' && !isRsvpOpen(run, now)) {
    return { label: t(`runs.statuses.${run.status}`), color: COLOR_BY_STATUS[run.status] };
  }
  const answerColor = run.viewerAnswer ? COLOR_BY_ANSWER[run.viewerAnswer] : 'teamA';
  return { label: formatViewerAnswer(run), color: run.viewerWaitlistPosition === null ? answerColor : 'warning' };
}
