import { createUser } from './support/api';
import { draftPlayer, openDraft, startGame } from './support/draft';
import { expect, test } from './support/fixtures';
import { createFinalGame, getGameLink } from './support/games';
import {
  createHighlight,
  createHighlights,
  expectPlayback,
  getPinnedTiles,
  getTiles,
  listReel,
  readPlaybackPosition,
  recordHighlight,
  startRecording,
} from './support/highlights';
import { createFriendship } from './support/people';
import {
  denyPermission,
  getButton,
  getVisibleText,
  openTab,
  pressButton,
  restartApp,
  setOnline,
} from './support/phone';

async function openFirstReelClip(page) {
  await openTab(page, 'Profile');
  await getTiles(page).first().click();
}

async function openOwnClips(openApp, highlightCount) {
  const ana = await createUser();
  await createHighlights(ana, await createFinalGame(ana), highlightCount);
  const page = await openApp(ana);
  await openFirstReelClip(page);
  return { ana, page };
}

test('a free user with 3 highlights gets the paywall and no recording', async ({ openApp }) => {
  const ana = await createUser();
  const page = await openApp(ana);
  await startGame(page);
  await recordHighlight(page);
  await recordHighlight(page);
  await recordHighlight(page);
  await expect.poll(() => listReel(ana)).toHaveLength(3);

  await pressButton(page, 'Highlight');

  await expect(getVisibleText(page, "You've used this game's 3 free highlights.")).toBeVisible();
  await expect(page.locator('video')).toHaveCount(0);
});

test('a denied camera shows the settings prompt while the timer runs', async ({ openApp }) => {
  const page = await openApp(await createUser());
  await startGame(page);
  await denyPermission(page, 'camera');

  await pressButton(page, 'Highlight');

  await expect(getButton(page.getByRole('dialog', { name: 'Camera access is off' }), 'Open Settings')).toBeVisible();
  await expect(page.getByRole('timer')).not.toHaveText(await page.getByRole('timer').innerText());
});

test('a clip recorded offline survives a restart, uploads, and plays for a tagged teammate', async ({ openApp }) => {
  const [ana, cleo] = await Promise.all([createUser(), createUser('Cleo Diaz')]);
  await createFriendship(ana, cleo);
  const page = await openApp(ana);
  await openDraft(page);
  await draftPlayer(page, 'Cleo Diaz', 'Team B');
  await pressButton(page, 'Next');
  await setOnline(page, false);
  await pressButton(page, 'Start');
  await recordHighlight(page, ['Cleo Diaz']);

  await restartApp(page);
  await openFirstReelClip(page);
  await expect(getVisibleText(page, 'Waiting to upload')).toBeVisible();
  await expectPlayback(page);

  await setOnline(page, true);
  await expect(getButton(page, 'Pin to reel')).toBeVisible();

  const cleoPage = await openApp(cleo);
  await openFirstReelClip(cleoPage);
  await expect(getButton(cleoPage, 'Tagged: Cleo Diaz')).toBeVisible();
  await expectPlayback(cleoPage);
});

test('the server accepts a recording that stopped at the 15-second limit', async ({ openApp }) => {
  const ana = await createUser();
  const page = await openApp(ana);
  await startGame(page);
  await startRecording(page);

  await pressButton(page, 'Save highlight');

  await expect.poll(() => listReel(ana)).toHaveLength(1);
});

test("the summary's Highlights tab plays the game's clips", async ({ openApp }) => {
  const ana = await createUser();
  const game = await createFinalGame(ana);
  await createHighlight(ana, game);
  const page = await openApp(ana, { link: getGameLink(game) });
  await openTab(page, 'Highlights');

  await getTiles(page).click();

  await expectPlayback(page);
});

test('a pinned clip moves to the front of the reel', async ({ openApp }) => {
  const { page } = await openOwnClips(openApp, 2);
  await pressButton(page, 'Next highlight');

  await pressButton(page, 'Pin to reel');
  await pressButton(page, 'Close');

  await expect(getTiles(page).first().and(getPinnedTiles(page))).toBeVisible();
});

test('a swipe up shows the next clip', async ({ openApp }) => {
  const { page } = await openOwnClips(openApp, 2);
  await expectPlayback(page);

  await page.mouse.move(195, 450);
  await page.mouse.down();
  await page.mouse.move(195, 250, { steps: 5 });
  await page.mouse.up();

  await expect(page.getByRole('heading', { name: '2 of 2' })).toBeVisible();
});

test('a tap on the middle of the scrubber seeks to the middle of the clip', async ({ openApp }) => {
  const { ana, page } = await openOwnClips(openApp, 1);
  const [{ durationSec }] = await listReel(ana);
  await expectPlayback(page);
  await pressButton(page, 'Pause');

  await page.getByRole('slider', { name: 'Playback position' }).click();

  await expect.poll(() => readPlaybackPosition(page)).toBeCloseTo(durationSec / 2, 1);
});

test('deleting the only clip returns to an empty reel', async ({ openApp }) => {
  const { page } = await openOwnClips(openApp, 1);
  await pressButton(page, 'More options');
  await pressButton(page, 'Delete highlight');

  await pressButton(page, 'Delete');

  await expect(getVisibleText(page, 'No highlights yet')).toBeVisible();
});

test("removing a tag takes the clip off that player's reel", async ({ openApp }) => {
  const [ana, cleo] = await Promise.all([createUser(), createUser('Cleo Diaz')]);
  await createHighlight(ana, await createFinalGame(ana, { teamB: [cleo] }), { taggedUsers: [cleo] });
  const page = await openApp(cleo);
  await openFirstReelClip(page);
  await pressButton(page, 'More options');
  await pressButton(page, 'Remove my tag');

  await pressButton(page, 'Remove tag');

  await expect(getVisibleText(page, 'No highlights yet')).toBeVisible();
});
