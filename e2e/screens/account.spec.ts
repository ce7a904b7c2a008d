import { createUser, generateHandle, signIn } from '../support/api';
import { checkScreen } from '../support/checkScreen';
import { startGame } from '../support/draft';
import { test } from '../support/fixtures';
import { failRequests, getButton, openTab, pressButton, setOnline, stallRequests } from '../support/phone';
import { completeProfileSetup, requestCode, signInWithCode } from '../support/signIn';

test('sign-in', async ({ openApp }) => {
  const page = await openApp();
  await page.getByLabel('Email', { exact: true }).waitFor();
  await checkScreen(page, 'sign-in');

  await pressButton(page, 'Email me a code');
  await checkScreen(page, 'sign-in-invalid');

  await page.getByLabel('Email', { exact: true }).fill('ana@example.com');
  await setOnline(page, false);
  await pressButton(page, 'Email me a code');
  await checkScreen(page, 'sign-in-offline');

  await setOnline(page, true);
  await stallRequests(page, '**/auth/start');
  await pressButton(page, 'Email me a code');
  await checkScreen(page, 'sign-in-pending');
});

test('code entry', async ({ openApp }) => {
  const page = await openApp();
  const code = await requestCode(page, 'ana.bell@example.com');
  await page.getByRole('textbox', { name: 'Code' }).fill('481');
  await checkScreen(page, 'code-entry');

  await page.getByRole('textbox', { name: 'Code' }).fill(String(999_999 - Number(code)).padStart(6, '0'));
  await page.getByRole('alert').waitFor();
  await checkScreen(page, 'code-entry-invalid');

  await failRequests(page, '**/me');
  await page.getByRole('textbox', { name: 'Code' }).fill(code);
  await page.getByText("This didn't load").waitFor();
  await checkScreen(page, 'account-error');

  await stallRequests(page, '**/me');
  await pressButton(page, 'Retry');
  await checkScreen(page, 'account-loading');
});

// React logs a render error, which would fail a test that uses `openApp`.
test('render error', async ({ page }) => {
  await page.route('**/runs?filter=mine', route => route.fulfill({ json: { items: [null], nextCursor: null } }));
  await page.goto('/app.html');
  await signInWithCode(page, (await createUser()).email);
  await page.getByText('Something broke').waitFor();
  await checkScreen(page, 'crash');
});

test('profile setup', async ({ openApp }) => {
  const page = await openApp(await signIn(`${generateHandle()}@example.com`));
  await page.getByLabel('Display name').fill('Ana Bell');
  await page.getByRole('checkbox', { name: 'Basketball' }).click();
  await page.getByRole('checkbox', { name: 'Pickleball' }).click();
  await checkScreen(page, 'profile-setup');

  await completeProfileSetup(page, { displayName: '', handle: 'ana bell' });
  await checkScreen(page, 'profile-setup-invalid');
});

test('leagues', async ({ openApp }) => {
  const page = await openApp(await createUser());
  await failRequests(page, '**/league-interest');
  await openTab(page, 'Leagues');
  await getButton(page, 'Retry').waitFor();
  await checkScreen(page, 'leagues-error');

  await page.unroute('**/league-interest');
  await pressButton(page, 'Retry');
  await page.getByRole('switch', { name: 'Notify me' }).click();
  await checkScreen(page, 'leagues');
});

test('leagues before its setting has loaded', async ({ openApp }) => {
  const page = await openApp(await createUser());
  await stallRequests(page, '**/league-interest');
  await getButton(page, 'Start Game').waitFor();
  await setOnline(page, false);
  await openTab(page, 'Leagues');
  await checkScreen(page, 'leagues-offline');

  await setOnline(page, true);
  await page.getByRole('progressbar').waitFor();
  await checkScreen(page, 'leagues-loading');
});

test('settings', async ({ openApp }) => {
  const page = await openApp(await signIn('maya@example.com'));
  await openTab(page, 'Profile');
  await pressButton(page, 'Settings');
  await checkScreen(page, 'settings');

  await page.getByText(/^Runback version/).scrollIntoViewIfNeeded();
  await checkScreen(page, 'settings-account');

  await pressButton(page, 'Sign out');
  await checkScreen(page, 'settings-sign-out');

  await pressButton(page, 'Cancel');
  await pressButton(page, 'Delete account');
  await checkScreen(page, 'settings-delete-account');
});

test('sign-out with an unsent game', async ({ openApp }) => {
  const page = await openApp(await createUser());
  await page.getByRole('button', { name: 'Start Game' }).waitFor();
  await setOnline(page, false);
  await startGame(page);
  await pressButton(page, 'Close');
  await openTab(page, 'Profile');
  await pressButton(page, 'Settings');
  await pressButton(page, 'Sign out');
  await page.getByText('1 unsent game').waitFor();
  await checkScreen(page, 'settings-sign-out-unsent');
});

test('edit profile', async ({ openApp }) => {
  const page = await openApp(await signIn('sam@example.com'));
  await openTab(page, 'Profile');
  await pressButton(page, 'Edit profile');
  await checkScreen(page, 'edit-profile');

  await page.getByLabel('Display name').fill('Sammy');
  await pressButton(page, 'Back');
  await checkScreen(page, 'edit-profile-discard');
});
