import { createUser } from './support/api';
import { startGame } from './support/draft';
import { expect, test } from './support/fixtures';
import {
  addPlayerStat,
  addTeamPoints,
  createLiveGame,
  endGame,
  expectLiveScore,
  getGameLink,
  waitForServerGame,
} from './support/games';
import { getButton, getVisibleText, openTab, pressButton, restartApp, setOnline } from './support/phone';
import { openScoreboard } from './support/scoreboard';
import { createSquad } from './support/squads';

async function openNewGame(openApp, options = {}) {
  const host = await createUser();
  const page = await openApp(host);
  await startGame(page, options);
  return { host, page };
}

function expectServerEventCount(host, expectedCount) {
  return expect.poll(async () => (await waitForServerGame(host, 'live')).events).toHaveLength(expectedCount);
}

test('a 2–0 basketball game shows its winner and counts in the career', async ({ openApp }) => {
  const { page } = await openNewGame(openApp, { teamA: ['Al'], teamB: ['Ben'] });

  await addPlayerStat(page, 'Al', '2-pointer');
  await endGame(page);

  await expect(page.getByRole('heading', { name: 'Final score: Team A 2, Team B 0' })).toBeVisible();
  await expect(getVisibleText(page, 'TEAM A WINS')).toBeVisible();
  await pressButton(page, 'Back');
  await openTab(page, 'Profile');
  await expect(getVisibleText(page, /^100\.0%.*1–0 · 1 game$/)).toBeVisible();
});

test('Undo at 2–0 removes the event', async ({ openApp }) => {
  const { host, page } = await openNewGame(openApp);
  await addTeamPoints(page, 'A', 2);
  await expectServerEventCount(host, 1);

  await pressButton(page, 'Undo');

  await expectLiveScore(page, 0, 0);
  await expectServerEventCount(host, 0);
});

test('a game that is scored and ended offline syncs with its 3 events', async ({ openApp }) => {
  const { host, page } = await openNewGame(openApp);
  await setOnline(page, false);
  await addPlayerStat(page, 'Ana Bell', '3-pointer');
  await addPlayerStat(page, 'Ben', 'Rebound');
  await addTeamPoints(page, 'B', 2);
  await endGame(page);
  await expect(getVisibleText(page, /^Not synced yet/)).toBeVisible();

  await setOnline(page, true);

  const { events } = await waitForServerGame(host);
  expect(events.map(event => event.statKey)).toEqual(['three_pointer', 'rebound', 'team_points']);
  await expect(getVisibleText(page, /^Not synced yet/)).toBeHidden();
});

test('a live game resumes offline after the app is killed', async ({ openApp }) => {
  const { host, page } = await openNewGame(openApp);
  await addTeamPoints(page, 'A', 3);
  await addTeamPoints(page, 'B', 2);
  await expectServerEventCount(host, 2);
  await setOnline(page, false);

  await restartApp(page);
  await page.getByRole('button', { name: /^Resume: / }).click();
  await expectLiveScore(page, 3, 2);
  await pressButton(page, 'Undo');

  await expectLiveScore(page, 3, 0);
});

test('a discarded game leaves the phone and the server', async ({ openApp }) => {
  const { host, page } = await openNewGame(openApp);
  await waitForServerGame(host, 'live');

  await pressButton(page, 'More options');
  await pressButton(page, 'Discard game');
  await pressButton(page, 'Discard');

  await expect(getVisibleText(page, 'Log your first game')).toBeVisible();
  await expect.poll(async () => (await host.get('/games')).items).toEqual([]);
});

test("a squad member's scoreboard follows the host's score, timer and result", async ({ openApp }) => {
  const host = await createUser();
  const member = await createUser('Cy Dunn');
  const squad = await createSquad(host, [member]);
  const game = await createLiveGame(host, { squadId: squad.id });
  const hostPage = await openScoreboard(openApp, host, game);
  const memberPage = await openApp(member, { link: getGameLink(game) });
  await expectLiveScore(memberPage, 0, 0);

  await addTeamPoints(hostPage, 'A', 3);
  await expectLiveScore(memberPage, 3, 0);
  await expect(getButton(memberPage, 'Undo')).toBeHidden();

  await pressButton(hostPage, 'Reset timer');
  await pressButton(hostPage, 'Reset');
  await expect(memberPage.getByRole('timer')).toHaveText('20:00');

  await endGame(hostPage);
  await expect(getVisibleText(memberPage, 'TEAM A WINS')).toBeVisible();
});

test("the host's other phone can end the game", async ({ openApp }) => {
  const { host, page } = await openNewGame(openApp);
  await addTeamPoints(page, 'B', 2);
  const otherPage = await openApp(host, { link: getGameLink(await waitForServerGame(host, 'live')) });
  await expectLiveScore(otherPage, 0, 2);

  await endGame(otherPage);

  await expect(page.getByRole('heading', { name: 'Final score: Team A 0, Team B 2' })).toBeVisible();
});
