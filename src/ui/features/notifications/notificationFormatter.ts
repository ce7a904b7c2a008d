import { t } from 'i18next';
import type { NotificationContent, NotificationFormatter } from '@data/notifications/notificationSync';
import type { Notification, RunSummary } from '@domain/generated/api';
import { getSportConfig } from '@domain/sports';
import { formatTime, formatWeekdayDate } from '@ui/shared/format/dates';
import { formatMessagePreview, getSenderName } from '@ui/shared/squads/messageText';
import { getNotificationTarget, getRunTarget } from './notificationTarget';

type RunFields = Pick<RunSummary, 'sport' | 'startsAt' | 'locationText'>;

/** The date is never relative, because a displayed notification keeps its text overnight. */
function formatRunValues(run: RunFields): Record<'sport' | 'date' | 'time' | 'location', string> {
  return {
    sport: getSportConfig(run.sport).label,
    date: formatWeekdayDate(run.startsAt),
    time: formatTime(run.startsAt),
    location: run.locationText,
  };
}

function formatText(notification: Notification, recipientId: string): Omit<NotificationContent, 'url'> {
  const { kind, actor, squad, run, season } = notification;
  const contentKey = kind === 'champion' && season?.champion?.id === recipientId ? 'ownChampionship' : kind;
  const deletedUserName = t('games.formerPlayer');
  const values = {
    name: actor?.displayName ?? deletedUserName,
    squadName: squad?.name ?? '',
    seasonName: season?.name ?? '',
    championName: season?.champion?.displayName ?? deletedUserName,
  };
  switch (contentKey) {
    case 'run_created':
    case 'run_changed':
    case 'run_cancelled':
    case 'waitlist_promoted':
      return {
        title: t(`notifications.content.runTitles.${contentKey}`, values),
        body: run ? t('notifications.content.runBody', formatRunValues(run)) : '',
      };
    default:
      // A newer server can send a kind that this version of the app does not know.
      return {
        title: t([`notifications.content.${contentKey}.title`, 'notifications.content.unknown.title'], values),
        body: t([`notifications.content.${contentKey}.body`, 'notifications.content.unknown.body'], values),
      };
  }
}

export const notificationFormatter: NotificationFormatter = {
  formatNotification: (notification, recipientId) => ({
    ...formatText(notification, recipientId),
    url: getNotificationTarget(notification).url,
  }),
  formatMessage: (message, recipientId) => formatMessagePreview(getSenderName(message, recipientId), message.text),
  formatReminder(run) {
    const values = { ...formatRunValues(run), squadName: run.squadName };
    return {
      title: t('notifications.content.reminder.title', values),
      body: t('notifications.content.reminder.body', values),
      url: getRunTarget(run.id).url,
    };
  },
};
