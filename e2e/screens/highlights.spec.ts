import { createUser, signIn } from '../support/api';
import { checkScreen } from '../support/checkScreen';
import { test } from '../support/fixtures';
import { addPlays, createFinalGame, createLiveGame, getGameLink } from '../support/games';
import {
  createHighlight,
  createHighlights,
  expectPlayback,
  getTiles,
  installDemoCamera,
  recordHighlight,
  startRecording,
} from '../support/highlights';
import { LONG_NAME } from '../support/people';
import {
  denyPermission,
  failRequests,
  getButton,
  getVisibleText,
  openTab,
  pressButton,
  restartApp,
  setOnline,
  stallRequests,
} from '../support/phone';
import { createProUser } from '../support/pro';

const PORTRAIT = { width: 390, height: 844 };
const LANDSCAPE = { width: 844, height: 390 };
const UPLOAD_URL = '**/highlights/*/upload?*';
const REEL_URL = '**/users/*/highlights*';

async function openLiveGame(openApp) {
  const ana = await createProUser();
  const [cleo, dev, max] = await Promise.all(['Cleo Diaz', 'Dev Patel', LONG_NAME].map(name => createUser(name)));
  const game = await createLiveGame(ana, { teamA: [ana, cleo, dev], teamB: [max, 'Big Mike'] });
  await addPlays(ana, game, [
    { team: 'A', points: 116 },
    { team: 'B', points: 113 },
  ]);
  const page = await openApp(ana, { link: getGameLink(game) });
  await installDemoCamera(page);
  return page;
}

/** Keeps the reel in view when `checkScreen` changes the phone or text size. */
async function showReel(page) {
  await openTab(page, 'Profile');
  await page.getByRole('heading', { name: 'Highlight reel' }).evaluate(heading => {
    const observer = new ResizeObserver(() => heading.scrollIntoView({ block: 'center' }));
    for (let element = heading; element; element = element.parentElement) {
      observer.observe(element);
    }
  });
}

test('capture', async ({ openApp }) => {
  const page = await openLiveGame(openApp);
  await startRecording(page);
  await checkScreen(page, 'capture-recording');

  await pressButton(page, 'Stop recording');
  await page.getByRole('checkbox', { name: 'Cleo Diaz' }).click();
  await pressButton(page, 'Pause');
  await checkScreen(page, 'capture-review');

  await pressButton(page, 'Close');
  await checkScreen(page, 'capture-discard');

  await restartApp(page);
  await installDemoCamera(page);
  await showReel(page);
  await checkScreen(page, 'reel-draft');

  await page.getByRole('button', { name: /^Unsaved highlight/ }).click();
  await page.getByRole('checkbox', { name: 'Cleo Diaz', checked: true }).waitFor();
  await expectPlayback(page);
  await pressButton(page, 'Pause');
  await pressButton(page, 'Enlarge video');
  await checkScreen(page, 'capture-restored');

  await pressButton(page, 'Retake');
  await pressButton(page, 'Discard and retake');
  await getButton(page, 'Record').click({ trial: true });
  await checkScreen(page, 'capture');

  await page.setViewportSize(LANDSCAPE);
  await checkScreen(page, 'capture-landscape');
});

test('capture without a camera', async ({ openApp }) => {
  const page = await openLiveGame(openApp);
  await page.evaluate(() => {
    navigator.mediaDevices.getUserMedia = () => Promise.reject(new Error('the camera is in use'));
  });
  await pressButton(page, 'Highlight');
  await getButton(page, 'Retry').waitFor();
  await checkScreen(page, 'capture-error');

  await pressButton(page, 'Close');
  await denyPermission(page, 'camera');
  await pressButton(page, 'Highlight');
  await checkScreen(page, 'capture-denied');
});

test('reel and player', async ({ openApp }) => {
  const page = await openApp(await signIn('maya@example.com'));
  await openTab(page, 'Profile');
  await getTiles(page).last().scrollIntoViewIfNeeded();
  await checkScreen(page, 'reel');

  await getTiles(page).nth(1).click();
  await expectPlayback(page);
  await pressButton(page, 'Pause');
  await checkScreen(page, 'player');

  await page.setViewportSize(LANDSCAPE);
  await checkScreen(page, 'player-landscape');

  await page.setViewportSize(PORTRAIT);
  await pressButton(page, 'More options');
  await checkScreen(page, 'player-menu');

  await pressButton(page, 'Remove my tag');
  await checkScreen(page, 'player-untag');
});

test('player states', async ({ openApp }) => {
  const max = await createUser(LONG_NAME);
  const game = await createFinalGame(max);
  const highlight = await createHighlight(max, game, { taggedUsers: [max] });
  const page = await openApp(max, { link: getGameLink(game) });
  await openTab(page, 'Highlights');
  await getTiles(page).waitFor();
  await checkScreen(page, 'game-highlights');

  await failRequests(page, '**/clip.mp4?*');
  await getTiles(page).click();
  await getButton(page, 'Retry').waitFor();
  await checkScreen(page, 'player-error');

  await setOnline(page, false);
  await checkScreen(page, 'player-offline');

  await pressButton(page, 'More options');
  await pressButton(page, 'Delete highlight');
  await checkScreen(page, 'player-delete');

  await max.delete(`/highlights/${highlight.id}`);
  await setOnline(page, true);
  await getButton(page, 'Go back').click({ trial: true });
  await checkScreen(page, 'player-gone');
});

test('unsent clips', async ({ openApp }) => {
  const page = await openLiveGame(openApp);
  await page.route(UPLOAD_URL, route =>
    route.fulfill({ status: 400, json: { code: 'clip_too_long', message: 'injected' } }),
  );
  await recordHighlight(page, ['Cleo Diaz']);
  await stallRequests(page, UPLOAD_URL);
  await recordHighlight(page);
  await recordHighlight(page);
  await restartApp(page);
  await showReel(page);
  await checkScreen(page, 'reel-uploading');

  await getTiles(page).nth(1).click();
  await pressButton(page, 'Pause');
  await checkScreen(page, 'player-uploading');

  await pressButton(page, 'Next highlight');
  await pressButton(page, 'Pause');
  await checkScreen(page, 'player-rejected');

  await pressButton(page, 'Discard');
  await checkScreen(page, 'player-discard');

  await pressButton(page, 'Keep it');
  await pressButton(page, 'Close');
  await setOnline(page, false);
  await getButton(page, 'Retry upload').first().scrollIntoViewIfNeeded();
  await checkScreen(page, 'reel-retry');
});

test('reel states', async ({ openApp }) => {
  const page = await openApp(await createUser());
  await stallRequests(page, REEL_URL);
  await showReel(page);
  await checkScreen(page, 'reel-loading');

  await failRequests(page, REEL_URL);
  await restartApp(page);
  await showReel(page);
  await getButton(page, 'Retry').waitFor();
  await checkScreen(page, 'reel-error');

  await page.unroute(REEL_URL);
  await pressButton(page, 'Retry');
  await getVisibleText(page, 'No highlights yet').waitFor();
  await checkScreen(page, 'reel-empty');
});

test('full reel', async ({ openApp }) => {
  const ana = await createProUser();
  await createHighlights(ana, await createFinalGame(ana), 10);
  await createHighlights(ana, await createFinalGame(ana), 4);
  const page = await openApp(ana);
  await openTab(page, 'Profile');
  await pressButton(page, 'See all highlights');
  await checkScreen(page, 'reel-all');
});
