import { t } from 'i18next';
import type { RunSummary } from '@domain/generated/api';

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
