import type { LocalNotifications } from '@device/notifications';
import { openLink } from './links';
import { activityStore, switchStore } from './stores';

function removeNotification(id: string): void {
  activityStore.setState(state => ({ notifications: state.notifications.filter(other => other.id !== id) }));
}

export function pressNotification(id: string): void {
  const notification = activityStore.getState().notifications.find(candidate => candidate.id === id);
  if (!notification) {
    throw new Error(`no displayed notification has id ${id}`);
  }
  removeNotification(id);
  openLink(notification.url);
}

export const notifications: LocalNotifications = {
  displayNotification(notification) {
    if (switchStore.getState().permissions.notifications) {
      removeNotification(notification.id);
      activityStore.setState(state => ({ notifications: [notification, ...state.notifications] }));
    }
    return Promise.resolve();
  },
  cancelNotification(id) {
    removeNotification(id);
    return Promise.resolve();
  },
  replaceReminders(reminders) {
    activityStore.setState({
      reminders: reminders
        .filter(reminder => reminder.triggerTime.getTime() > Date.now())
        .map(reminder => ({ ...reminder, triggerTime: reminder.triggerTime.toISOString() })),
    });
    return Promise.resolve();
  },
  clearNotifications() {
    activityStore.setState({ notifications: [], reminders: [] });
    return Promise.resolve();
  },
};
