import { randomUUID } from 'node:crypto';
import { readFile } from 'node:fs/promises';
import path from 'node:path';
import { expect } from '@playwright/test';
import { getButton, getVisibleText, pressButton } from './phone';

const CLIP_DIRECTORY = path.join(__dirname, '../../server/dev/demo/clips');
const CLIP_NAMES = ['three-pointer', 'give-and-go', 'free-throw', 'corner-shot'];

async function readClipFile(fileName) {
  return new File([await readFile(path.join(CLIP_DIRECTORY, fileName))], fileName);
}

/** Uploads one of the demo clips through the API. */
export async function createHighlight(uploader, game, { taggedUsers = [], clipName = CLIP_NAMES[0] } = {}) {
  const { highlight, uploadUrl } = await uploader.post('/highlights', {
    id: randomUUID(),
    gameId: game.id,
    durationSec: 5,
    taggedUserIds: taggedUsers.map(user => user.id),
  });
  const body = new FormData();
  body.append('clip', await readClipFile(`${clipName}.mp4`));
  body.append('thumbnail', await readClipFile(`${clipName}.jpg`));
  expect((await fetch(uploadUrl, { method: 'POST', body })).status).toBe(204);
  return highlight;
}

export async function createHighlights(uploader, game, count, taggedUsers = []) {
  const highlights = [];
  for (let index = 0; index < count; index += 1) {
    highlights.push(
      await createHighlight(uploader, game, { taggedUsers, clipName: CLIP_NAMES[index % CLIP_NAMES.length] }),
    );
  }
  return highlights;
}

export async function listReel(user) {
  return (await user.get(`/users/${user.id}/highlights`)).items;
}

/** Replaces Chromium's test pattern with a demo picture, until the app restarts. */
export async function installDemoCamera(page) {
  const jpeg = await readFile(path.join(CLIP_DIRECTORY, `${CLIP_NAMES[0]}.jpg`));
  await page.evaluate(
    async bytes => {
      const image = await createImageBitmap(new Blob([Uint8Array.from(bytes)]));
      const canvas = Object.assign(document.createElement('canvas'), { width: image.width, height: image.height });
      // A canvas stream emits a frame only after a draw.
      setInterval(() => canvas.getContext('2d').drawImage(image, 0, 0), 100);
      navigator.mediaDevices.getUserMedia = async () => canvas.captureStream();
    },
    [...jpeg],
  );
}

export function getTiles(page) {
  return page.getByRole('button', { name: /^\w+ highlight, / });
}

export function getPinnedTiles(page) {
  return page.getByRole('button', { name: /^\w+ highlight, .*, pinned$/ });
}

/** Goes from the scoreboard to a recording that has run for at least a second. */
export async function startRecording(page) {
  await pressButton(page, 'Highlight');
  await pressButton(page, 'Record');
  await expect(page.getByRole('timer')).not.toHaveText(/^(0:15|1:00) left$/);
}

/** Records and saves a clip, and returns to the scoreboard. */
export async function recordHighlight(page, taggedNames = []) {
  await startRecording(page);
  await pressButton(page, 'Stop recording');
  for (const name of taggedNames) {
    await page.getByRole('checkbox', { name }).click();
  }
  await pressButton(page, 'Save highlight');
  await getButton(page, 'Highlight').waitFor();
  await getVisibleText(page, 'Highlight saved.').waitFor({ state: 'hidden' });
}

export function readPlaybackPosition(page) {
  return page.locator('video').evaluate(video => video.currentTime);
}

export function expectPlayback(page) {
  return expect.poll(() => readPlaybackPosition(page)).toBeGreaterThan(0);
}
