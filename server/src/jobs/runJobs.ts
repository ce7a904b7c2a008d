import { sendRunMail } from '../routes/runs/mail.ts';
import { handleRsvpDeletion } from '../routes/runs/rsvps.ts';
import { openWeeklyRuns } from '../routes/runs/series.ts';

export const runJobHandlers = { sendRunMail, handleRsvpDeletion, openWeeklyRuns };

/** graphile-worker crontab lines. A failed job is not retried, because the next one does the same work. */
export const runJobSchedules = ['*/5 * * * * openWeeklyRuns ?max=1'];
