import { randomUUID } from 'node:crypto';
import { createUser } from '../support/api';
import { checkScreen } from '../support/checkScreen';
import { expect, test } from '../support/fixtures';
import {
  addPlayerStat,
  addPlays,
  addTeamPoints,
  createLiveGame,
  endGame,
  expectLiveScore,
  getGameLink,
  getPlayerButton,
  listGuestNames,
} from '../support/games';
import {
  failRequests,
  getButton,
  getVisibleText,
  openLink,
  pressButton,
  setOnline,
  stallRequests,
} from '../support/phone';
import { openScoreboard } from '../support/scoreboard';

const PORTRAIT_VIEWPORT = { width: 390, height: 844 };
const LANDSCAPE_VIEWPORT = { width: 844, height: 390 };
const LONG_NAME = 'Maximiliana Wolfeschlegelsteinhausen Jr.';

function getTimeBefore(durationSec) {
  return new Date(Date.now() - durationSec * 1000).toISOString();
}

function listPlays(statKey, playerIndexes) {
  return playerIndexes.map(playerIndex => ({ playerIndex, statKey }));
}

function hasOverlap(firstBox, secondBox) {
  return firstBox.y < secondBox.y + secondBox.height && secondBox.y < firstBox.y + firstBox.height;
}

/** Returns the names of the parts of the scoreboard that share any vertical space with the toast. */
async function listCoveredParts(page, buttonName) {
  const locatorsByName = {
    timer: page.getByRole('timer'),
    score: page.getByRole('heading', { name: /^Team A: / }),
    button: getButton(page, buttonName),
  };
  const toastBox = await page.getByRole('alert').boundingBox();
  const boxes = await Promise.all(Object.values(locatorsByName).map(locator => locator.boundingBox()));
  return Object.keys(locatorsByName).filter((_, index) => hasOverlap(toastBox, boxes[index]));
}

test('scoreboard', async ({ openApp }) => {
  const host = await createUser('Maya Chen');
  const game = await createLiveGame(host, {
    teamA: [host, 'Dev', 'Jo', 'Kai', 'Lena'],
    teamB: ['Sam', 'Tess', 'Omar', 'Ben', 'Big Mike'],
    targetScore: 21,
    startedAt: getTimeBefore(510),
  });
  await addPlays(host, game, [
    ...listPlays('two_pointer', [0, 0, 1, 1, 3, 7, 9]),
    ...listPlays('three_pointer', [2, 5, 5, 6]),
    ...listPlays('rebound', [0, 0, 0]),
    ...listPlays('assist', [0, 0]),
  ]);
  const page = await openScoreboard(openApp, host, game);
  await addPlayerStat(page, 'Maya Chen', '3-pointer');
  await checkScreen(page, 'scoreboard');

  await getPlayerButton(page, 'Maya Chen').click();
  await checkScreen(page, 'scoreboard-stat-sheet');

  await pressButton(page, '2-pointer');
  await setOnline(page, false);
  await addTeamPoints(page, 'A', 3);
  await checkScreen(page, 'scoreboard-target-offline');

  await pressButton(page, 'Team A scored 3. Who scored?');
  await checkScreen(page, 'scoreboard-credit');

  await pressButton(page, 'Kai');
  await pressButton(page, 'End Game');
  await checkScreen(page, 'scoreboard-end-game');
});

test('scoreboard with 11 a side, a three-digit score and an abandoned timer', async ({ openApp }) => {
  const host = await createUser();
  const game = await createLiveGame(host, {
    sport: 'football',
    teamA: [host, LONG_NAME, ...listGuestNames('Home', 9)],
    teamB: listGuestNames('Away', 11),
    startedAt: getTimeBefore(41 * 3600),
  });
  await addPlays(host, game, [...listPlays('touchdown', Array(18).fill(1)), { team: 'B', points: 108 }]);
  const page = await openScoreboard(openApp, host, game);
  await pressButton(page, 'End Game');
  await checkScreen(page, 'scoreboard-end-abandoned');

  await pressButton(page, 'Keep playing');
  await page.getByRole('dialog').waitFor({ state: 'detached' });
  await getPlayerButton(page, LONG_NAME).click();
  await checkScreen(page, 'scoreboard-large-stat-sheet');

  await pressButton(page, 'Touchdown');
  await expect(getVisibleText(page, 'Unfinished')).toBeVisible();
  await checkScreen(page, 'scoreboard-large');

  await page.setViewportSize(LANDSCAPE_VIEWPORT);
  await checkScreen(page, 'scoreboard-landscape');
});

for (const { orientation, viewport, buttonName } of [
  { orientation: 'portrait', viewport: PORTRAIT_VIEWPORT, buttonName: 'End Game' },
  { orientation: 'landscape', viewport: LANDSCAPE_VIEWPORT, buttonName: 'Add 1 to Team A' },
]) {
  test(`a toast covers neither the timer, the score nor the main action in ${orientation}`, async ({ openApp }) => {
    const host = await createUser();
    const page = await openScoreboard(openApp, host, await createLiveGame(host, { targetScore: 21 }));
    await page.setViewportSize(viewport);
    await failRequests(page, '**/events');

    await addTeamPoints(page, 'A', 2);

    await expect.poll(() => listCoveredParts(page, buttonName)).toEqual([]);
    await checkScreen(page, `scoreboard-error-${orientation}`);
  });
}

test('scoreboard options and rejection', async ({ openApp }) => {
  const host = await createUser();
  const game = await createLiveGame(host, { sport: 'soccer' });
  const page = await openScoreboard(openApp, host, game);
  await checkScreen(page, 'scoreboard-empty');

  await getPlayerButton(page, 'Ben').click();
  await checkScreen(page, 'scoreboard-soccer-stat-sheet');

  await host.delete(`/games/${game.id}`);
  await pressButton(page, 'Own goal');
  await getVisibleText(page, "This game couldn't sync").waitFor();
  await checkScreen(page, 'scoreboard-rejected');

  await pressButton(page, 'Reset timer');
  await checkScreen(page, 'scoreboard-reset-timer');

  await pressButton(page, 'Reset');
  await pressButton(page, 'More options');
  await checkScreen(page, 'scoreboard-menu');

  await pressButton(page, 'Discard game');
  await checkScreen(page, 'scoreboard-discard');
});

test('a final game that has not synced', async ({ openApp }) => {
  const host = await createUser('Maya Chen');
  const game = await createLiveGame(host, {
    teamA: [host, 'Dev'],
    teamB: ['Sam', 'Tess'],
    startedAt: getTimeBefore(300),
  });
  await addPlays(host, game, listPlays('two_pointer', [0, 2, 3, 1, 0, 0, 2, 1]));
  const page = await openScoreboard(openApp, host, game);
  await setOnline(page, false);
  await endGame(page);
  await getVisibleText(page, /^Not synced yet/).waitFor();
  await checkScreen(page, 'summary-pending');

  await pressButton(page, 'Run it back');
  await addTeamPoints(page, 'A', 3);
  await pressButton(page, 'Close');
  await checkScreen(page, 'home-resume-unsynced');

  await host.delete(`/games/${game.id}`);
  await setOnline(page, true);
  await openLink(page, getGameLink(game));
  await getVisibleText(page, "This game couldn't sync").waitFor();
  await checkScreen(page, 'summary-rejected');
});

test('watching a live game', async ({ openApp }) => {
  const host = await createUser('Maya Chen');
  const player = await createUser('Sam Okafor');
  const game = await createLiveGame(host, {
    teamA: [host, 'Dev', 'Jo'],
    teamB: [player, 'Mike', 'Mike'],
    targetScore: 21,
    winByTwo: true,
    startedAt: getTimeBefore(180),
  });
  await addPlays(host, game, listPlays('two_pointer', [0, 3, 1, 3, 4, 0, 2, 0]));

  const page = await openApp(player, { link: getGameLink(game) });
  await expectLiveScore(page, 10, 6);
  await checkScreen(page, 'watch-game');

  await setOnline(page, false);
  await checkScreen(page, 'watch-game-offline');

  await pressButton(page, 'More options');
  await pressButton(page, 'Remove me from this game');
  await checkScreen(page, 'watch-game-remove-self');

  const hostPage = await openApp(host, { link: getGameLink(game) });
  await expectLiveScore(hostPage, 10, 6);
  await checkScreen(hostPage, 'watch-game-other-phone');

  await pressButton(hostPage, 'End Game');
  await checkScreen(hostPage, 'watch-game-other-phone-end');
});

test('a game that is not available', async ({ openApp }) => {
  const [missingId, stalledId, failedId, offlineId] = Array.from({ length: 4 }, () => randomUUID());
  const page = await openApp(await createUser(), { link: getGameLink({ id: missingId }) });
  await getVisibleText(page, 'This game is no longer here').waitFor();
  await checkScreen(page, 'game-gone');

  await stallRequests(page, `**/games/${stalledId}`);
  await openLink(page, getGameLink({ id: stalledId }));
  await checkScreen(page, 'game-loading');

  await failRequests(page, `**/games/${failedId}`);
  await openLink(page, getGameLink({ id: failedId }));
  await getVisibleText(page, "This didn't load").waitFor();
  await checkScreen(page, 'game-error');

  await setOnline(page, false);
  await openLink(page, getGameLink({ id: offlineId }));
  await checkScreen(page, 'game-offline');
});
