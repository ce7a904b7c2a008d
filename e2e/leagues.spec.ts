import { createUser } from './support/api';
import { expect, test } from './support/fixtures';
import { openTab, pressButton, setOnline } from './support/phone';

test('shows the Leagues preview and saves the notify toggle', async ({ openApp }) => {
  const user = await createUser();
  const page = await openApp(user);

  await openTab(page, 'Leagues');
  await page.getByRole('switch', { name: 'Notify me' }).click();

  await expect(page.getByText('Coming soon')).toBeVisible();
  await expect.poll(() => user.get('/me/league-interest')).toEqual({ isInterested: true });
});

test('saves a toggle that failed offline when Retry is pressed', async ({ openApp }) => {
  const user = await createUser();
  const page = await openApp(user);
  await openTab(page, 'Leagues');
  await page.getByRole('switch', { name: 'Notify me' }).waitFor();
  await setOnline(page, false);
  await page.getByRole('switch', { name: 'Notify me' }).click();
  await page.getByRole('alert').waitFor();
  await setOnline(page, true);

  await pressButton(page, 'Retry');

  await expect.poll(() => user.get('/me/league-interest')).toEqual({ isInterested: true });
});
