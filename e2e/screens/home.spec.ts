import { createUser, signIn } from '../support/api';
import { checkScreen } from '../support/checkScreen';
import { addGuests, openDraft } from '../support/draft';
import { expect, test } from '../support/fixtures';
import { createFinalGame, createLiveGame } from '../support/games';
import { failRequests, getVisibleText, pressButton, restartApp, setOnline, stallRequests } from '../support/phone';
import { signInWithCode } from '../support/signIn';
import { createSquad, getSquadLink, LONG_SQUAD_NAME } from '../support/squads';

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

test("a squad's game log numbers the games of each day", async ({ openApp }) => {
  const host = await createUser();
  const squad = await createSquad(host, [], LONG_SQUAD_NAME);
  await createFinalGame(host, { squadId: squad.id });
  await createFinalGame(host, { squadId: squad.id, teamA: ['Cal'] });
  await createFinalGame(host, { squadId: squad.id, plays: [{ team: 'B', points: 108 }] });
  const page = await openApp(host, { link: getSquadLink(squad, 'stats') });

  await pressButton(page, 'Game log');

  await expect(page.getByRole('button', { name: /^Game 3, .*0 to 108, Loss$/ })).toBeVisible();
  await checkScreen(page, 'game-log-squad');
});

test('empty home', async ({ openApp }) => {
  const page = await openApp(await signIn('rookie@example.com'));
  await getVisibleText(page, 'Log your first game').waitFor();
  await checkScreen(page, 'home-empty');

  await setOnline(page, false);
  await checkScreen(page, 'home-offline');
});

test('home before and during the first game', async ({ openApp }) => {
  const host = await createUser();
  const page = await openApp(host);
  await openDraft(page);
  await addGuests(page, ['Ben']);
  await restartApp(page);
  await getVisibleText(page, 'Log your first game').waitFor();
  await checkScreen(page, 'home-draft');

  await setOnline(page, false);
  await pressButton(page, /^Continue your draft/);
  await pressButton(page, 'Next');
  await pressButton(page, 'Start');
  await pressButton(page, 'Close');
  await getVisibleText(page, 'Your first game is on').waitFor();
  await checkScreen(page, 'home-first-game-live');

  await createLiveGame(host, { sport: 'soccer', startedAt: '2025-06-10T23:00:00.000Z' });
  await setOnline(page, true);
  await getVisibleText(page, 'Unfinished').waitFor();
  await checkScreen(page, 'home-unfinished-game');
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
