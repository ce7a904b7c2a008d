import { SPORT_CONFIGS } from '../../catalog/sports.ts';
import type { Dependencies } from '../../dependencies.ts';
import type { Mail } from '../../lib/mailer.ts';
import { findCurrentUser } from '../me/queries.ts';
import { getNotificationSettings } from '../notifications/readQueries.ts';
import { findMemberRun, type MemberRun } from './queries.ts';

export type RunMailKind = 'run_changed' | 'run_cancelled';

const WORDING_BY_KIND: Record<RunMailKind, { subjectPrefix: string; change: string }> = {
  run_changed: { subjectPrefix: 'Updated', change: 'has a new time or location' },
  run_cancelled: { subjectPrefix: 'Cancelled', change: 'has been cancelled' },
};

function formatStart({ startsAt, timeZone }: MemberRun): string {
  const start = new Date(startsAt);
  const date = start.toLocaleDateString('en-US', { timeZone, weekday: 'long', month: 'long', day: 'numeric' });
  const time = start.toLocaleTimeString('en-US', {
    timeZone,
    hour: 'numeric',
    minute: '2-digit',
    timeZoneName: 'short',
  });
  return `${date} at ${time}`;
}

function composeMail(kind: RunMailKind, run: MemberRun, email: string): Mail {
  const { subjectPrefix, change } = WORDING_BY_KIND[kind];
  const start = formatStart(run);
  const coordinates = run.lat === null ? '' : ` (${run.lat}, ${run.lng})`;
  return {
    to: email,
    subject: `${subjectPrefix}: ${run.squadName}, ${start}`,
    text: [
      `${SPORT_CONFIGS[run.sport].label} with ${run.squadName} ${change}.`,
      `When: ${start}\nWhere: ${run.locationText}${coordinates}`,
      "You're getting this email because you answered Going or Maybe in Runback.",
    ].join('\n\n'),
  };
}

/** Sends nothing when, since the job was enqueued, the recipient left the squad or a cancellation replaced the change. */
export async function sendRunMail(
  { database, clock, mailer }: Dependencies,
  { kind, runId, userId }: { kind: RunMailKind; runId: string; userId: string },
): Promise<void> {
  const run = await findMemberRun(database, runId, userId);
  const recipient = await findCurrentUser(database, userId, clock.getCurrentTime());
  if (!run || !recipient || (kind === 'run_changed' && run.status === 'cancelled')) {
    return;
  }
  const { disabledKinds } = await getNotificationSettings(database, userId);
  if (!disabledKinds.includes(kind)) {
    await mailer.sendMail(composeMail(kind, run, recipient.email));
  }
}
