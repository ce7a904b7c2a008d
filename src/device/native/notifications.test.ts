import notifee from '@notifee/react-native';
import { Platform } from 'react-native';
import { notifications } from './notifications';

jest.mock('@notifee/react-native', () => ({
  __esModule: true,
  AlarmType: { SET_AND_ALLOW_WHILE_IDLE: 'inexact', SET_EXACT_AND_ALLOW_WHILE_IDLE: 'exact' },
  AndroidImportance: {},
  AndroidNotificationSetting: { ENABLED: 1 },
  AndroidStyle: { BIGTEXT: 'big-text' },
  TriggerType: {},
  default: {
    cancelDisplayedNotification: jest.fn(),
    cancelTriggerNotification: jest.fn(),
    createChannel: jest.fn(),
    createTriggerNotification: jest.fn(),
    displayNotification: jest.fn(),
    getNotificationSettings: jest.fn(async () => ({ android: { alarm: 1 } })),
    getTriggerNotificationIds: jest.fn(async () => []),
  },
}));
jest.useFakeTimers({ now: new Date('2027-03-09T12:00:00Z') });

const NOTIFICATION = { id: 'run-1', title: 'New run', body: 'Riverside Park', url: 'runback://runs/1' };
const REMINDER = { ...NOTIFICATION, triggerTime: new Date('2027-03-09T18:00:00Z') };

beforeEach(() => jest.clearAllMocks());

it('displays a notification that opens the app at its link', async () => {
  await notifications.displayNotification(NOTIFICATION);

  expect(notifee.displayNotification.mock.lastCall[0]).toMatchObject({
    id: 'run-1',
    data: { url: 'runback://runs/1' },
    android: { channelId: 'updates', pressAction: { id: 'default' } },
  });
});

it.each([
  ['android', '&lt;b>A &amp; B&lt;/b><br>&lt;3'],
  ['ios', '<b>A & B</b>\n<3'],
])('shows markup in a message as text on %s', async (platform, expectedBody) => {
  jest.replaceProperty(Platform, 'OS', platform);

  await notifications.displayNotification({ ...NOTIFICATION, body: '<b>A & B</b>\n<3' });

  expect(notifee.displayNotification.mock.lastCall[0].body).toBe(expectedBody);
});

it.each([
  ['Tuesday\nRiverside Park', { type: 'big-text', text: 'Tuesday<br>Riverside Park' }],
  ['', undefined],
])('gives the body %j the Android style %j', async (body, expectedStyle) => {
  jest.replaceProperty(Platform, 'OS', 'android');

  await notifications.displayNotification({ ...NOTIFICATION, body });

  expect(notifee.displayNotification.mock.lastCall[0].android.style).toEqual(expectedStyle);
});

it('removes a displayed notification by its id', async () => {
  await notifications.cancelNotification('run-1');

  expect(notifee.cancelDisplayedNotification.mock.calls).toEqual([['run-1']]);
});

it('cancels only the reminders that are no longer listed', async () => {
  notifee.getTriggerNotificationIds.mockResolvedValueOnce(['run-1', 'run-2']);

  await notifications.replaceReminders([REMINDER]);

  expect(notifee.cancelTriggerNotification.mock.calls).toEqual([['run-2']]);
});

it('skips a reminder whose time has passed', async () => {
  await notifications.replaceReminders([{ ...REMINDER, triggerTime: new Date('2027-03-09T12:00:00Z') }]);

  expect(notifee.createTriggerNotification).not.toHaveBeenCalled();
});

it.each([
  ['exact', 1],
  ['inexact', 0],
])('schedules an %s alarm when the alarm setting is %d', async (expectedType, alarm) => {
  notifee.getNotificationSettings.mockResolvedValueOnce({ android: { alarm } });

  await notifications.replaceReminders([REMINDER]);

  expect(notifee.createTriggerNotification.mock.lastCall[1]).toEqual({
    timestamp: Date.parse('2027-03-09T18:00:00Z'),
    alarmManager: { type: expectedType },
  });
});
