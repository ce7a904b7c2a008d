import notifee, {
  AlarmType,
  AndroidImportance,
  AndroidNotificationSetting,
  AndroidStyle,
  TriggerType,
  type AndroidChannel,
  type Notification,
} from '@notifee/react-native';
import { Platform } from 'react-native';
import { v4 as createId } from 'uuid';
import type { LocalNotification, LocalNotifications } from '../notifications';

// Android's settings show the channel names to the user.
const UPDATES_CHANNEL: AndroidChannel = {
  id: 'updates',
  name: 'Runs, squads and friends',
  importance: AndroidImportance.HIGH,
  sound: 'default',
};
const REMINDERS_CHANNEL: AndroidChannel = { ...UPDATES_CHANNEL, id: 'reminders', name: 'Run reminders' };

const ACCENT_COLOR = '#046B4E';

/** On Android, notifee parses the title and the body as HTML. */
function escapeText(text: string): string {
  if (Platform.OS !== 'android') {
    return text;
  }
  return text.replaceAll('&', '&amp;').replaceAll('<', '&lt;').replaceAll('\n', '<br>');
}

function toNativeNotification({ id, title, body, url }: LocalNotification, channelId: string): Notification {
  return {
    id,
    title: escapeText(title),
    body: escapeText(body),
    // `instanceId` tells apart notifications that share an `id`.
    data: { url, instanceId: createId() },
    android: {
      channelId,
      smallIcon: 'ic_notification',
      color: ACCENT_COLOR,
      pressAction: { id: 'default' },
      // Android otherwise shows one line of the body. notifee rejects this style with empty text.
      ...(body !== '' && { style: { type: AndroidStyle.BIGTEXT, text: escapeText(body) } }),
    },
    ios: { sound: 'default' },
  };
}

/** Without the user's consent to exact alarms, Android drops an exact one and may delay an inexact one. */
async function getAlarmType(): Promise<AlarmType> {
  const settings = await notifee.getNotificationSettings();
  return settings.android.alarm === AndroidNotificationSetting.ENABLED
    ? AlarmType.SET_EXACT_AND_ALLOW_WHILE_IDLE
    : AlarmType.SET_AND_ALLOW_WHILE_IDLE;
}

export const notifications: LocalNotifications = {
  async displayNotification(notification) {
    await notifee.createChannel(UPDATES_CHANNEL);
    await notifee.displayNotification(toNativeNotification(notification, UPDATES_CHANNEL.id));
  },
  cancelNotification: id => notifee.cancelDisplayedNotification(id),
  async replaceReminders(reminders) {
    const reminderIds = new Set(reminders.map(reminder => reminder.id));
    const scheduledIds = await notifee.getTriggerNotificationIds();
    const staleIds = scheduledIds.filter(id => !reminderIds.has(id));
    await Promise.all(staleIds.map(id => notifee.cancelTriggerNotification(id)));

    await notifee.createChannel(REMINDERS_CHANNEL);
    const alarmType = await getAlarmType();
    // notifee throws for a trigger in the past.
    const futureReminders = reminders.filter(reminder => reminder.triggerTime.getTime() > Date.now());
    await Promise.all(
      futureReminders.map(reminder =>
        notifee.createTriggerNotification(toNativeNotification(reminder, REMINDERS_CHANNEL.id), {
          type: TriggerType.TIMESTAMP,
          timestamp: reminder.triggerTime.getTime(),
          alarmManager: { type: alarmType },
        }),
      ),
    );
  },
  clearNotifications: () => notifee.cancelAllNotifications(),
};
