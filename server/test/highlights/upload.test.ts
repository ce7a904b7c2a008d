import assert from 'node:assert/strict';
import { test } from 'node:test';
import sharp from 'sharp';
import { DAY_MS } from '../../src/lib/clock.ts';
import { createClip, readClipFixture } from '../support/clips.ts';
import { startGame } from '../support/games.ts';
import {
  buildUploadForm,
  createPendingHighlight,
  getHighlight,
  uploadFiles,
  VALID_PARTS,
} from '../support/highlights.ts';
import { createSolidImage } from '../support/images.ts';
import { listMediaFiles } from '../support/mediaFiles.ts';
import { startTestServer } from '../support/testServer.ts';

const server = await startTestServer();
const user = await server.createUser();

async function createUpload() {
  return createPendingHighlight(user, await startGame(user), { durationSec: 10 });
}

async function downloadClip(highlight) {
  return server.anonymous.get(highlight.videoUrl);
}

test('serves the uploaded bytes from videoUrl', async () => {
  const highlight = await createUpload();

  await uploadFiles(server.anonymous, highlight);

  assert.deepEqual((await downloadClip(highlight)).body, VALID_PARTS.clip);
});

test('serves the clip as video/mp4 from a path with a file extension', async () => {
  const highlight = await createUpload();

  await uploadFiles(user, highlight);

  assert.match(highlight.videoUrl, /\/clip\.mp4\?/);
  assert.equal((await downloadClip(highlight)).headers['content-type'], 'video/mp4');
});

test('scales the thumbnail down to 720 pixels', async () => {
  const highlight = await createUpload();

  await uploadFiles(user, highlight, { thumbnail: await createSolidImage(1080, 1920).toBuffer() });

  const { width, height } = await sharp((await user.get(highlight.thumbnailUrl)).body).metadata();
  assert.deepEqual([width, height], [405, 720]);
});

for (const [fileName, expectedDurationSec] of [
  ['quicktime.mov', 2],
  ['chromium-h264.mp4', 2],
  ['chromium-vp9-two-fragments.mp4', 7],
]) {
  test(`stores ${fileName} with its measured duration`, async () => {
    const highlight = await createUpload();

    await uploadFiles(user, highlight, { clip: await readClipFixture(fileName) });

    const { uploadState, durationSec } = await getHighlight(user, highlight);
    assert.deepEqual([uploadState, durationSec], ['uploaded', expectedDurationSec]);
  });
}

for (const [description, clip] of [
  ['an empty file', ''],
  ['a text file', 'not a video'],
  ['a JPEG file', VALID_PARTS.thumbnail],
  ['a WebM file', await readClipFixture('chromium.webm')],
  ['an MP4 file without video', await readClipFixture('audio-only.mp4')],
  ['an MP4 file without its last byte', VALID_PARTS.clip.subarray(0, -1)],
  ['a truncated QuickTime file', (await readClipFixture('quicktime.mov')).subarray(0, -100)],
  ['a truncated fragmented MP4 file', (await readClipFixture('chromium-vp9-two-fragments.mp4')).subarray(0, -100)],
]) {
  test(`rejects ${description} as the clip`, async () => {
    const response = await uploadFiles(user, await createUpload(), { clip });

    assert.equal(response.body.code, 'invalid_clip');
  });
}

test('rejects a thumbnail that is not an image', async () => {
  const response = await uploadFiles(user, await createUpload(), { thumbnail: 'not an image' });

  assert.equal(response.body.code, 'invalid_image');
});

test('rejects a thumbnail over 10 MB', async () => {
  const response = await uploadFiles(user, await createUpload(), { thumbnail: Buffer.alloc(10 * 1024 * 1024 + 1) });

  assert.deepEqual(response.body.fieldErrors, { thumbnail: 'exceeds 10485760 bytes' });
});

for (const [description, body, expectedFieldName] of [
  ['without a clip', buildUploadForm({ thumbnail: VALID_PARTS.thumbnail }), 'clip'],
  ['without a thumbnail', buildUploadForm({ clip: VALID_PARTS.clip }), 'thumbnail'],
  ['with an unknown part', buildUploadForm({ video: VALID_PARTS.clip }), 'body'],
  ['with a third part', buildUploadForm({ ...VALID_PARTS, video: VALID_PARTS.clip }), 'body'],
  ['that is JSON', { clip: 'clip.mp4' }, 'body'],
]) {
  test(`rejects a body ${description} and names ${expectedFieldName}`, async () => {
    const { uploadUrl } = await createUpload();

    const response = await user.post(uploadUrl, body);

    assert.deepEqual(Object.keys(response.body.fieldErrors), [expectedFieldName]);
  });
}

test('accepts the thumbnail before the clip', async () => {
  const { uploadUrl } = await createUpload();

  const response = await user.post(
    uploadUrl,
    buildUploadForm({ thumbnail: VALID_PARTS.thumbnail, clip: VALID_PARTS.clip }),
  );

  assert.equal(response.status, 204);
});

for (const [description, parts] of [
  ['a truncated clip', { clip: VALID_PARTS.clip.subarray(0, -1) }],
  ['a clip that is too long', { clip: await createClip(17) }],
  ['a clip that is too large', { clip: Buffer.alloc(26 * 1024 * 1024) }],
  ['an invalid thumbnail', { thumbnail: 'not an image' }],
]) {
  test(`leaves no file on disk after ${description}`, async () => {
    const expectedFiles = await listMediaFiles(server);

    await uploadFiles(user, await createUpload(), parts);

    assert.deepEqual(await listMediaFiles(server), expectedFiles);
  });
}

test('accepts a valid clip at the URL that rejected an invalid one', async () => {
  const highlight = await createUpload();
  await uploadFiles(user, highlight, { clip: 'not a video' });

  const response = await uploadFiles(user, highlight);

  assert.equal(response.status, 204);
});

test('keeps the first clip when an upload is repeated', async () => {
  const highlight = await createUpload();
  await uploadFiles(user, highlight);

  const response = await uploadFiles(user, highlight, { clip: await createClip(5) });

  assert.equal(response.status, 204);
  assert.deepEqual((await downloadClip(highlight)).body, VALID_PARTS.clip);
});

test('rejects an upload to a deleted highlight', async () => {
  const highlight = await createUpload();
  await user.delete(`/highlights/${highlight.id}`);

  const response = await uploadFiles(user, highlight);

  assert.equal(response.status, 404);
});

test('rejects an upload URL after a day', async () => {
  const highlight = await createUpload();
  server.clock.advanceTime(DAY_MS);

  const response = await uploadFiles(user, highlight);

  assert.equal(response.status, 403);
});

test("rejects an upload URL with another highlight's signature", async () => {
  const highlight = await createUpload();
  const otherHighlight = await createUpload();

  const response = await uploadFiles(user, { uploadUrl: highlight.uploadUrl.replace(highlight.id, otherHighlight.id) });

  assert.equal(response.status, 403);
});
