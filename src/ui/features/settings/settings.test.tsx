import { act, fireEvent, screen, within } from '@testing-library/react-native';
import { buildGameSetup } from '@testing/builders/games';
import { USER_ID } from '@testing/builders/users';
import { openTab, pressButton, pressControl, renderApp } from '@testing/renderApp';

async function openSettings(routes = {}) {
  const app = await renderApp({ routes });
  await openTab('Profile');
  await pressButton('Settings');
  return app;
}

async function confirmSheet(title, buttonName) {
  const sheet = await screen.findByLabelText(title);
  await act(async () => fireEvent.press(within(sheet).getByRole('button', { name: buttonName })));
}

test('stores the chosen theme', async () => {
  const { device } = await openSettings();

  await pressControl('radio', 'Dark');

  expect(await device.storage.getItem('themePreference')).toBe('dark');
});

test('shows the app version', async () => {
  await openSettings();

  expect(screen.getByText(/^Runback version \d+\.\d+\.\d+$/)).toBeOnTheScreen();
});

test('signs out without a connection', async () => {
  const { device } = await openSettings();
  await pressButton('Sign out');

  await confirmSheet('Sign out?', 'Sign out');

  await screen.findByRole('button', { name: 'Email me a code' });
  expect(await device.secureStorage.readSecret()).toBeNull();
});

test('warns of an unsent game before sign-out', async () => {
  const { session } = await openSettings();
  await act(async () => session.games.startGame(buildGameSetup()));

  await pressButton('Sign out');

  expect(await screen.findByText('1 unsent game')).toBeOnTheScreen();
});

test('shares the exported games with a byte order mark', async () => {
  const csvResponse = new Response('Date,Sport', { headers: { 'content-type': 'text/csv' } });
  const { device } = await openSettings({ 'GET /me/games.csv': csvResponse });

  await pressButton(/^Export my games/);

  expect(device.sharing.shareTextFile.mock.calls[0][0].content).toBe('\uFEFFDate,Sport');
});

test('leaves nothing of a deleted account on the phone', async () => {
  const { device, session } = await openSettings({ 'DELETE /me': undefined });
  await session.storage.setItem('draft', '{}');
  await pressButton('Delete account');

  await confirmSheet('Delete your account?', 'Delete my account');

  await screen.findByText('Your account was deleted.');
  expect((await device.storage.getAllKeys()).filter(key => key.includes(USER_ID))).toEqual([]);
});
