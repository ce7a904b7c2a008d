import { InfiniteQueryObserver, onlineManager } from '@tanstack/react-query';
import { subHours } from 'date-fns/subHours';
import type { Reminder } from '@device/notifications';
import type { RunSummary } from '@domain/generated/api';
import { isRsvpOpen } from '@domain/runs/timing';
import { createRunListOptions } from '../runs/queries';
import type { SessionContext, SessionService } from '../session/sessionContext';
import type { NotificationFormatter } from './notificationSync';
import type { SessionNotifications } from './sessionNotifications';

const REMINDER_LEAD_HOURS = 1;

/** iOS keeps at most 64 scheduled notifications of an app. */
const MAX_REMINDER_COUNT = 50;

function needsReminder(run: RunSummary): boolean {
  return isRsvpOpen(run, new Date()) && run.viewerAnswer === 'going' && run.viewerWaitlistPosition === null;
}

/** Keeps one reminder scheduled for each run that the user is going to. It observes the list that Home also shows. */
export function startReminderSync(
  { api, queryClient }: SessionContext,
  notifications: SessionNotifications,
  formatter: NotificationFormatter,
): SessionService {
  // A retry waits for the foreground, and would keep a background fetch from finishing.
  const options = { ...createRunListOptions(api, { filter: 'mine' }), retry: false };
  const observer = new InfiniteQueryObserver(queryClient, options);
  let scheduledJson: string | null = null;
  let lastScheduling: Promise<unknown> = Promise.resolve();

  function createReminder(run: RunSummary): Reminder {
    const triggerTime = subHours(run.startsAt, REMINDER_LEAD_HOURS);
    return { id: `reminder:${run.id}`, triggerTime, ...formatter.formatReminder(run) };
  }

  function scheduleReminders(): void {
    const runs = observer.getCurrentResult().data;
    const reminders = runs?.filter(needsReminder).slice(0, MAX_REMINDER_COUNT).map(createReminder);
    if (reminders && JSON.stringify(reminders) !== scheduledJson) {
      scheduledJson = JSON.stringify(reminders);
      // The system can refuse without the permission. `synchronize` then schedules them again.
      lastScheduling = Promise.allSettled([notifications.replaceReminders(reminders)]);
    }
  }

  return {
    stop: observer.subscribe(scheduleReminders),
    async synchronize() {
      scheduledJson = null;
      if (onlineManager.isOnline()) {
        await observer.refetch({ cancelRefetch: false });
      }
      scheduleReminders();
      await lastScheduling;
    },
  };
}
