import { createChat, expectMessages, postMessage, readStorage } from './support/chat';
import { expect, test } from './support/fixtures';
import {
  listDisplayedNotifications,
  listReminders,
  openNotifications,
  pressNotification,
  waitForNotification,
  waitUntilConnected,
} from './support/notifications';
import {
  denyPermission,
  getButton,
  getVisibleText,
  openLink,
  openTab,
  pressButton,
  restartApp,
  setOnline,
  stallRequests,
} from './support/phone';
import { createRun, getRunLink, sendRsvp } from './support/runs';

const NEW_RUN_TITLE = 'New run in Tuesday Hoops';
const RUN_NOTE = 'Bring a dark shirt';

/** `page` is Ben's phone, on Home. */
async function openConnectedApp(openApp) {
  const chat = await createChat();
  const page = await openApp(chat.ben);
  await waitUntilConnected(page);
  return { ...chat, page };
}

async function listDisplayedTitles(page) {
  return (await listDisplayedNotifications(page)).map(notification => notification.title);
}

test('a pressed notification opens its run from a cold start', async ({ openApp }) => {
  const { ana, squad, page } = await openConnectedApp(openApp);
  await createRun(ana, squad, { note: RUN_NOTE });
  const { url } = await waitForNotification(page, NEW_RUN_TITLE);

  await page.goto(`/app.html?link=${encodeURIComponent(url)}`);

  await expect(page.getByText(RUN_NOTE)).toBeVisible();
});

test('a message that was missed while offline is displayed once and opens its chat', async ({ openApp }) => {
  const { ana, squad, page } = await openConnectedApp(openApp);
  await setOnline(page, false);
  await postMessage(ana, squad, 'Court 2 at seven');

  await setOnline(page, true);
  await pressNotification(page, 'Tuesday Hoops');
  await expectMessages(page, ['Court 2 at seven']);

  await restartApp(page);
  await createRun(ana, squad);
  await expect.poll(() => listDisplayedTitles(page)).toEqual([NEW_RUN_TITLE]);
});

test('opening a chat from the squad list removes only its notification', async ({ openApp }) => {
  const { ana, squad, page } = await openConnectedApp(openApp);
  await createRun(ana, squad);
  await postMessage(ana, squad, 'Court 2 at seven');
  await waitForNotification(page, 'Tuesday Hoops');
  // The server would otherwise report the notification as deleted.
  await stallRequests(page, /\/read-position/);

  await openTab(page, 'Squads');
  await page.getByRole('button', { name: /^Tuesday Hoops, / }).click();

  await expect.poll(() => listDisplayedTitles(page)).toEqual([NEW_RUN_TITLE]);
});

test('a message in the chat on screen is not displayed as a notification', async ({ openApp }) => {
  const { ana, squad, link, page } = await openConnectedApp(openApp);
  // Reading the message would otherwise delete its notification on the server.
  await stallRequests(page, /\/read-position/);
  await openLink(page, link);
  await page.getByText('Start the conversation').waitFor();

  await postMessage(ana, squad, 'Court 2 at seven');
  await createRun(ana, squad);

  await expect.poll(() => listDisplayedTitles(page)).toEqual([NEW_RUN_TITLE]);
});

test('a kind that is switched off is not displayed', async ({ openApp }) => {
  const { ana, ben, squad, page } = await openConnectedApp(openApp);
  await openNotifications(page);
  await pressButton(page, 'Notification settings');

  await page.getByRole('switch', { name: 'New runs' }).click();
  await expect.poll(() => ben.get('/me/notification-settings')).toEqual({ disabledKinds: ['run_created'] });
  await createRun(ana, squad);
  await postMessage(ana, squad, 'Court 2 at seven');

  await expect.poll(() => listDisplayedTitles(page)).toEqual(['Tuesday Hoops']);
});

test('with the permission denied, the list still leads to a new run', async ({ openApp }) => {
  const { ana, squad, page } = await openConnectedApp(openApp);
  await denyPermission(page, 'notifications');
  await createRun(ana, squad, { note: RUN_NOTE });

  await pressButton(page, 'Notifications, 1 unread');
  await page.getByRole('button', { name: NEW_RUN_TITLE }).click();

  await expect(page.getByText(RUN_NOTE)).toBeVisible();
});

test('opening the list clears the unread count and keeps the mark until it closes', async ({ openApp }) => {
  const { ana, ben, squad, page } = await openConnectedApp(openApp);
  await createRun(ana, squad);

  await pressButton(page, 'Notifications, 1 unread');
  await expect.poll(() => ben.get('/notifications/unread-count')).toEqual({ unreadCount: 0 });

  await expect(page.getByRole('button', { name: `Unread, ${NEW_RUN_TITLE}` })).toBeVisible();
  await pressButton(page, 'Back');
  await expect(getButton(page, 'Notifications')).toBeVisible();
});

test('a waitlisted player gets the reminder once promoted', async ({ openApp }) => {
  const { ana, ben, squad, page } = await openConnectedApp(openApp);
  const run = await createRun(ana, squad, { capacity: 2, guestCount: 1 });
  await sendRsvp(ben, run, 'going');
  await expect(getVisibleText(page, 'Waitlist #1')).toBeVisible();
  expect(await listReminders(page)).toEqual([]);

  await sendRsvp(ana, run, 'out');

  const triggerTime = new Date(Date.parse(run.startsAt) - 3_600_000).toISOString();
  await expect.poll(() => listReminders(page)).toMatchObject([{ url: getRunLink(run), triggerTime }]);
});

test('a revoked token signs out and removes notifications, reminders and messages', async ({ openApp }) => {
  const { ana, ben, squad, page } = await openConnectedApp(openApp);
  await createRun(ben, squad);
  await postMessage(ana, squad, 'Court 2 at seven');
  await waitForNotification(page, 'Tuesday Hoops');
  await expect.poll(() => listReminders(page)).toHaveLength(1);
  await expect.poll(() => readStorage(page)).toContain('Court 2 at seven');

  await ben.post('/auth/sign-out');

  await expect(getButton(page, 'Email me a code')).toBeVisible();
  await expect.poll(() => listReminders(page)).toEqual([]);
  expect(await listDisplayedTitles(page)).toEqual([]);
  await expect.poll(() => readStorage(page)).not.toContain('Court 2 at seven');
});
