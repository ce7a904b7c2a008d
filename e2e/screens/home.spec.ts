import { createUser, signIn } from '../support/api';
import { checkScreen } from '../support/checkScreen';
import { startGame } from '../support/draft';
import { test } from '../support/fixtures';
import { failRequests, getVisibleText, pressButton, restartApp, setOnline, stallRequests } from '../support/phone';
import { signInWithCode } from '../support/signIn';

test('home', async ({ openApp }) => {
  const page = await openApp(await signIn('maya@example.com'));
  await getVisibleText(page, 'Recent games').waitFor();
  await checkScreen(page, 'home');

  await pressButton(page, 'See all');
  await page.getByRole('button', { name: /Win$/ }).first().waitFor();
  await checkScreen(page, 'game-log');

  await page.getByRole('radio', { name: 'Football' }).click();
  await getVisibleText(page, 'No football games yet').waitFor();
  await checkScreen(page, 'game-log-empty');

  await setOnline(page, false);
  await page.getByRole('radio', { name: 'Ultimate' }).click();
  await checkScreen(page, 'game-log-offline');
});

test('empty home', async ({ openApp }) => {
  const page = await openApp(await signIn('rookie@example.com'));
  await getVisibleText(page, 'Log your first game').waitFor();
  await checkScreen(page, 'home-empty');

  await setOnline(page, false);
  await checkScreen(page, 'home-offline');
});

test('home during the first game', async ({ openApp }) => {
  const page = await openApp(await createUser());
  await startGame(page);
  await pressButton(page, 'Close');
  await getVisibleText(page, 'Your first game is on').waitFor();
  await checkScreen(page, 'home-first-game-live');
});

test('home before its games load', async ({ openApp }) => {
  const page = await openApp();
  await stallRequests(page, /\/api\/games/);
  await signInWithCode(page, (await createUser()).email);
  await page.getByRole('button', { name: 'Start Game' }).waitFor();
  await checkScreen(page, 'home-loading');

  await failRequests(page, /\/api\/games/);
  await restartApp(page);
  await getVisibleText(page, "This didn't load").waitFor();
  await checkScreen(page, 'home-error');
});
