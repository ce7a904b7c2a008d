import { buildChannel, buildDeletedMessage, buildMessage } from '@testing/builders/chat';
import { buildNotification, NOTIFICATION_SQUAD } from '@testing/builders/notifications';
import { buildPage } from '@testing/builders/pages';
import { buildRun, RUN_ID } from '@testing/builders/runs';
import { SQUAD_ID } from '@testing/builders/squads';
import { createErrorResponse } from '@testing/fakeApi';
import { advanceTime, startTestRealtime } from '@testing/realtime';
import { startNotificationSync } from './notificationSync';

const ACKNOWLEDGE_ROUTE = 'POST /notifications/acknowledge';
const READ_ROUTE = 'POST /notifications/read';
const CHAT_NOTIFICATION = buildNotification({ kind: 'chat', squad: NOTIFICATION_SQUAD });
const CONTENT = { title: 'Title', body: 'Body', url: 'runback://friends' };
const FORMATTER = {
  formatNotification: () => CONTENT,
  formatMessage: ({ text }) => text,
  formatReminder: () => CONTENT,
};

/** The fake server's pages hold one notification. */
async function startNotifications({ pending = [], runs = [], routes = {}, device = undefined } = {}) {
  const server = { pending, runs };
  const phone = await startTestRealtime({
    device,
    routes: {
      'POST /devices': undefined,
      'GET /notifications/pending': () => ({
        items: server.pending.slice(0, 1),
        nextCursor: server.pending[1]?.id ?? null,
      }),
      [ACKNOWLEDGE_ROUTE]: ({ body }) => {
        server.pending = server.pending.filter(({ id }) => !body.ids.includes(id));
      },
      [READ_ROUTE]: undefined,
      'GET /runs': () => buildPage(...server.runs),
      ...routes,
    },
  });
  const visibleSquadIds = new Set();
  const sync = await startNotificationSync(phone.context, phone.realtime, FORMATTER, { visibleSquadIds });
  const { notifications, permissions } = phone.context.device;
  await Promise.all([sync.synchronize(), phone.completeHandshake()]);

  return {
    ...phone,
    server,
    sync,
    visibleSquadIds,
    notifications,
    permissions,
    listDisplayedIds: () => notifications.displayNotification.mock.calls.map(([{ id }]) => id),
    listCancelledIds: () => notifications.cancelNotification.mock.calls.flat(),
    listReminders: () => notifications.replaceReminders.mock.lastCall[0],
    pushNotification(notification) {
      server.pending = [...server.pending, notification];
      return phone.emitFrame({ type: 'notification.new', notificationId: notification.id });
    },
  };
}

test('sends each of its requests once at a cold start', async () => {
  const { api } = await startNotifications();

  const routes = ['POST /devices', 'GET /notifications/pending', 'GET /runs'];
  expect(routes.map(route => api.listRequests(route).length)).toEqual([1, 1, 1]);
});

test('displays every page of what it missed', async () => {
  const pending = [buildNotification({ id: 'first' }), buildNotification({ id: 'second' })];

  const { listDisplayedIds } = await startNotifications({ pending });

  expect(listDisplayedIds()).toEqual(['first', 'second']);
});

test('displays a pushed notification once, also after a reconnection', async () => {
  const { notifications, pushNotification, reconnectSocket } = await startNotifications();

  await pushNotification(buildNotification());
  await reconnectSocket();

  expect(notifications.displayNotification.mock.calls).toEqual([[{ id: 'notification-1', ...CONTENT }]]);
});

test('does not display a notification again after a failed acknowledgement and a restart', async () => {
  const pending = [buildNotification()];
  const routes = { [ACKNOWLEDGE_ROUTE]: createErrorResponse(503, 'service_unavailable') };
  const earlierLaunch = await startNotifications({ pending, routes });
  earlierLaunch.sync.stop();

  const { server, listDisplayedIds } = await startNotifications({ pending, device: earlierLaunch.context.device });

  expect(listDisplayedIds()).toEqual(['notification-1']);
  expect(server.pending).toEqual([]);
});

test("displays a squad's chat notifications under one id", async () => {
  const { listDisplayedIds } = await startNotifications({ pending: [CHAT_NOTIFICATION] });

  expect(listDisplayedIds()).toEqual([`chat:${SQUAD_ID}`]);
});

test("displays the squad's last message in a chat notification", async () => {
  const routes = { 'GET /channels': buildPage(buildChannel({ lastMessage: buildMessage(7) })) };

  const { notifications } = await startNotifications({ pending: [CHAT_NOTIFICATION], routes });

  expect(notifications.displayNotification.mock.lastCall[0].body).toBe('Message 7');
});

test('cancels a chat notification when the message that it quotes is deleted', async () => {
  const routes = { 'GET /channels': buildPage(buildChannel({ lastMessage: buildMessage(7) })) };
  const { emitFrame, listCancelledIds } = await startNotifications({ pending: [CHAT_NOTIFICATION], routes });

  await emitFrame({ type: 'message.deleted', message: buildDeletedMessage(7) });

  expect(listCancelledIds()).toEqual([`chat:${SQUAD_ID}`]);
});

test('displays the general text of a chat notification when its message cannot be fetched', async () => {
  const { notifications } = await startNotifications({ pending: [CHAT_NOTIFICATION] });

  expect(notifications.displayNotification.mock.lastCall[0].body).toBe('Body');
});

test('displays nothing for the chat on screen', async () => {
  const { visibleSquadIds, pushNotification, listDisplayedIds } = await startNotifications();
  visibleSquadIds.add(SQUAD_ID);

  await pushNotification(CHAT_NOTIFICATION);

  expect(listDisplayedIds()).toEqual([]);
});

test('acknowledges without displaying when the permission is missing', async () => {
  const { server, permissions, pushNotification, listDisplayedIds } = await startNotifications();
  permissions.hasPermission.mockResolvedValue(false);

  await pushNotification(buildNotification());

  expect([listDisplayedIds(), server.pending]).toEqual([[], []]);
});

test('cancels a notification of an earlier launch when its link is opened offline', async () => {
  const earlierLaunch = await startNotifications({ pending: [CHAT_NOTIFICATION] });
  const { sync, api, listCancelledIds } = await startNotifications({ device: earlierLaunch.context.device });
  delete api.routes[READ_ROUTE];

  await Promise.allSettled([sync.markOpenedNotificationsRead(url => url === CONTENT.url)]);

  expect(listCancelledIds()).toEqual([`chat:${SQUAD_ID}`]);
});

test('marks a notification read on the server when its link is opened', async () => {
  const { sync, api } = await startNotifications({ pending: [buildNotification()] });

  await sync.markOpenedNotificationsRead(url => url === CONTENT.url);

  expect(api.listRequests(READ_ROUTE)).toMatchObject([{ body: { ids: ['notification-1'] } }]);
});

test('keeps a notification when another link is opened', async () => {
  const { sync, listCancelledIds } = await startNotifications({ pending: [buildNotification()] });

  await sync.markOpenedNotificationsRead(url => url === 'runback://guests');

  expect(listCancelledIds()).toEqual([]);
});

test('cancels every notification when all are marked read', async () => {
  const pending = [buildNotification({ id: 'first' }), buildNotification({ id: 'second' })];
  const { sync, listCancelledIds } = await startNotifications({ pending });

  await sync.markAllNotificationsRead();

  expect(listCancelledIds()).toEqual(['first', 'second']);
});

test('cancels only the notifications that were read or deleted elsewhere', async () => {
  const [read, deleted, unread] = ['read', 'deleted', 'unread'].map(id => buildNotification({ id }));
  const { api, emitFrame, listCancelledIds } = await startNotifications({ pending: [read, deleted, unread] });
  api.routes['GET /notifications'] = buildPage(unread, { ...read, isRead: true });

  await emitFrame({ type: 'notifications.updated' });

  expect(listCancelledIds()).toEqual(['read', 'deleted']);
});

test('clears notifications and reminders when it stops', async () => {
  const { sync, notifications } = await startNotifications();

  sync.stop();
  await advanceTime();

  expect(notifications.clearNotifications).toHaveBeenCalledTimes(1);
});

test('displays nothing from a response that arrives after it stopped', async () => {
  const { sync, api, emitFrame, listDisplayedIds } = await startNotifications();
  api.routes['GET /notifications/pending'] = () => {
    sync.stop();
    return buildPage(buildNotification());
  };

  await emitFrame({ type: 'notification.new' });

  expect(listDisplayedIds()).toEqual([]);
});

test('schedules a reminder an hour before a run that the user is going to', async () => {
  const { listReminders } = await startNotifications({ runs: [buildRun({ startsAt: '2099-01-12T23:00:00.000Z' })] });

  expect(listReminders()).toEqual([
    { id: `reminder:${RUN_ID}`, triggerTime: new Date('2099-01-12T22:00:00Z'), ...CONTENT },
  ]);
});

test('moves a reminder with its run', async () => {
  const { server, emitFrame, listReminders } = await startNotifications({ runs: [buildRun()] });
  server.runs = [buildRun({ startsAt: '2099-01-13T18:30:00.000Z' })];

  await emitFrame({ type: 'run.updated', runId: RUN_ID });

  expect(listReminders()).toMatchObject([{ triggerTime: new Date('2099-01-13T17:30:00Z') }]);
});

test('removes a reminder when the notification of its cancellation arrives', async () => {
  const { server, pushNotification, listReminders } = await startNotifications({ runs: [buildRun()] });
  server.runs = [buildRun({ status: 'cancelled' })];

  await pushNotification(buildNotification({ kind: 'run_cancelled', run: buildRun() }));

  expect(listReminders()).toEqual([]);
});

test.each([
  { status: 'cancelled' },
  { viewerAnswer: 'maybe' },
  { viewerWaitlistPosition: 1 },
  { startsAt: '2020-01-01T00:00:00.000Z' },
])('removes the reminder of a run that changed to %j while the socket was closed', async change => {
  const { server, sync, listReminders } = await startNotifications({ runs: [buildRun()] });
  server.runs = [buildRun(change)];

  await sync.synchronize();

  expect(listReminders()).toEqual([]);
});

test('keeps the scheduled reminders while the runs cannot be fetched', async () => {
  const { notifications } = await startNotifications({
    routes: { 'GET /runs': createErrorResponse(403, 'forbidden') },
  });

  expect(notifications.replaceReminders).not.toHaveBeenCalled();
});
