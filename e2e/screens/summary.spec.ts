import { createUser, signIn } from '../support/api';
import { checkScreen } from '../support/checkScreen';
import { startGame } from '../support/draft';
import { test } from '../support/fixtures';
import { createFinalGame, getGameLink } from '../support/games';
import { LONG_NAME } from '../support/people';
import {
  getButton,
  getVisibleText,
  openTab,
  pressButton,
  restartApp,
  setOnline,
  stallRequests,
} from '../support/phone';
import { createSquadWithMember } from '../support/squads';

async function openSummary(openApp, user, game) {
  const page = await openApp(user, { link: getGameLink(game) });
  await getVisibleText(page, 'Game summary').waitFor();
  return page;
}

async function openDemoSummary(openApp) {
  const maya = await signIn('maya@example.com');
  const { items } = await maya.get('/games?status=final');
  return openSummary(openApp, maya, items[0]);
}

/** An edit of a synced game can then fetch the game, and stays unsent. */
function dropUpdateRequests(page) {
  return page.route(/\/api\/games/, route => (route.request().method() === 'PUT' ? route.abort() : route.fallback()));
}

test('summary', async ({ openApp }) => {
  const page = await openDemoSummary(openApp);
  await checkScreen(page, 'summary');

  await openTab(page, 'Plays');
  await checkScreen(page, 'summary-plays');

  await pressButton(page, 'Share game');
  await checkScreen(page, 'summary-share');
});

test('summary of a three-digit tie with long names, seen by a drafted stranger', async ({ openApp }) => {
  const player = await createUser(LONG_NAME);
  const plays = [
    { playerIndex: 0, statKey: 'touchdown' },
    { team: 'A', points: 102 },
    { team: 'B', points: 108 },
  ];
  const game = await createFinalGame(await createUser(), { sport: 'football', teamB: [player], plays });
  await checkScreen(await openSummary(openApp, player, game), 'summary-tie');
});

test('summary of a soccer game', async ({ openApp }) => {
  const host = await createUser();
  const game = await createFinalGame(host, { sport: 'soccer', plays: [{ playerIndex: 0, statKey: 'goal' }] });
  await checkScreen(await openSummary(openApp, host, game), 'summary-soccer');
});

test('editor of plays', async ({ openApp }) => {
  const page = await openDemoSummary(openApp);
  await pressButton(page, 'Edit game');
  await checkScreen(page, 'editor-plays');

  await page.getByRole('button', { name: /hit a/ }).first().click();
  await checkScreen(page, 'editor-play-menu');

  await pressButton(page, 'Change player or stat');
  await checkScreen(page, 'editor-play-picker');

  await pressButton(page, 'Maya');
  await checkScreen(page, 'editor-stat-picker');
});

test('editor of players and details', async ({ openApp }) => {
  const page = await openDemoSummary(openApp);
  await pressButton(page, 'Edit game');
  await openTab(page, 'Details');
  await checkScreen(page, 'editor-details');

  await pressButton(page, 'Delete game');
  await checkScreen(page, 'editor-delete');

  await pressButton(page, 'Cancel');
  await openTab(page, 'Players');
  await checkScreen(page, 'editor-players');

  await pressButton(page, 'Add players');
  await page
    .getByRole('button', { name: /^Add .* to Team A$/ })
    .first()
    .click();
  await checkScreen(page, 'editor-add-players');
});

test('editor of a live game', async ({ openApp }) => {
  const page = await openApp(await createUser());
  await startGame(page, { targetScore: 21 });
  await pressButton(page, 'More options');
  await pressButton(page, /^Edit game/);
  await getVisibleText(page, 'No plays yet').waitFor();
  await checkScreen(page, 'editor-live-empty');

  await openTab(page, 'Details');
  await checkScreen(page, 'editor-live-details');
});

test('editor of a game in a former squad, and during a save', async ({ openApp }) => {
  const { member: host, squad } = await createSquadWithMember();
  const game = await createFinalGame(host, { squadId: squad.id });
  await host.delete(`/squads/${squad.id}/members/${host.id}`);
  const page = await openSummary(openApp, host, game);
  await pressButton(page, 'Edit game');
  await openTab(page, 'Details');
  await getVisibleText(page, 'A squad you left').waitFor();
  await setOnline(page, false);
  await checkScreen(page, 'editor-former-squad-offline');

  await setOnline(page, true);
  await openTab(page, 'Plays');
  await stallRequests(page, /\/api\/games/);
  await pressButton(page, 'Add a play');
  await pressButton(page, '+2 for Team B');
  await getButton(page, 'Saving…').waitFor();
  await checkScreen(page, 'editor-saving');
});

test('corrections to a logged game, one of which conflicts with another phone', async ({ openApp }) => {
  const host = await createUser();
  const game = await createFinalGame(host, { teamB: ['Bne'], plays: [{ team: 'A', points: 111 }] });
  const page = await openSummary(openApp, host, game);
  await pressButton(page, 'Edit game');
  await pressButton(page, /^Team A scored 111/);
  await pressButton(page, 'Change points');
  await page.getByLabel('Points for Team A').fill('0');
  await pressButton(page, 'Save');
  await checkScreen(page, 'editor-points-invalid');

  await page.getByLabel('Points for Team A').fill('11');
  await pressButton(page, 'Save');
  await openTab(page, 'Players');
  await pressButton(page, 'Bne, 0 pts');
  await checkScreen(page, 'editor-last-player-menu');

  await pressButton(page, /^Rename guest/);
  await page.getByLabel('Guest name').fill('Ben');
  await checkScreen(page, 'editor-rename-guest');

  await dropUpdateRequests(page);
  await pressButton(page, 'Save');
  await pressButton(page, 'Done');
  await getVisibleText(page, /^Not synced yet\./).waitFor();
  await checkScreen(page, 'summary-pending');

  const [hostPlayer, guest] = game.players;
  await host.put(`/games/${game.id}`, {
    ...game,
    revision: 1,
    players: [hostPlayer, { ...guest, guestName: 'Benny' }],
  });
  await page.unrouteAll();
  await restartApp(page);
  await pressButton(page, /Couldn't sync$/);
  await getVisibleText(page, 'Edited on two phones').waitFor();
  await checkScreen(page, 'summary-edit-conflict');
});

test('editor after the edit window', async ({ openApp }) => {
  const host = await createUser();
  const game = await createFinalGame(host);
  const page = await openSummary(openApp, host, game);
  await page.clock.install();
  await pressButton(page, 'Edit game');
  await getButton(page, 'Add a play').waitFor();
  await page.clock.fastForward('25:00:00');
  await getVisibleText(page, 'This game is locked').waitFor();
  await checkScreen(page, 'editor-locked');
});
