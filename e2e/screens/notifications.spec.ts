import { createUser, signIn } from '../support/api';
import { checkScreen } from '../support/checkScreen';
import { test } from '../support/fixtures';
import { getTiles } from '../support/highlights';
import { openNotifications } from '../support/notifications';
import { denyPermission, failRequests, getButton, pressButton, setOnline, stallRequests } from '../support/phone';

const LIST_URL_PATTERN = /\/notifications$/;

test('notifications', async ({ openApp }) => {
  const page = await openApp(await signIn('maya@example.com'));
  await stallRequests(page, /\/notifications\/read/);
  await openNotifications(page);
  await page
    .getByRole('button', { name: /^Unread/ })
    .first()
    .waitFor();
  await checkScreen(page, 'notifications');

  await page
    .getByRole('button', { name: /tagged you in a clip/ })
    .first()
    .click();
  await getTiles(page).first().waitFor();
  await checkScreen(page, 'game-highlights-all');

  await pressButton(page, 'Back');
  await setOnline(page, false);
  await checkScreen(page, 'notifications-offline');
});

test('notifications without permission', async ({ openApp }) => {
  const page = await openApp(await createUser());
  await denyPermission(page, 'notifications');
  await openNotifications(page);
  await page.getByText('All quiet').waitFor();
  await checkScreen(page, 'notifications-empty');

  await pressButton(page, 'Notification settings');
  await page.getByRole('switch', { name: 'Run changes' }).click();
  await checkScreen(page, 'notification-settings');
});

test('notification list states', async ({ openApp }) => {
  const page = await openApp(await createUser());
  await stallRequests(page, LIST_URL_PATTERN);
  await openNotifications(page);
  await checkScreen(page, 'notifications-loading');

  await failRequests(page, LIST_URL_PATTERN);
  await page.reload();
  await openNotifications(page);
  await getButton(page, 'Retry').waitFor();
  await checkScreen(page, 'notifications-error');
});
