import assert from 'node:assert/strict';
import { test } from 'node:test';
import { createClip, createClipOfSize } from '../support/clips.ts';
import { startGame } from '../support/games.ts';
import { createPendingHighlight, requestUpload, uploadFiles } from '../support/highlights.ts';
import { subscribeToPro } from '../support/purchases.ts';
import { startTestServer } from '../support/testServer.ts';

const MEGABYTE = 1024 * 1024;

const server = await startTestServer();
const freeUser = await server.createUser();
const proUser = await server.createUser();
await subscribeToPro(proUser, { purchasedAt: '2027-01-01T00:00:00Z', expiresAt: '2027-02-01T00:00:00Z' });

function createPendingHighlights(uploader, game, count) {
  return Promise.all(Array.from({ length: count }, () => createPendingHighlight(uploader, game)));
}

async function createFailedHighlight(uploader, game) {
  const highlight = await createPendingHighlight(uploader, game);
  await uploadFiles(uploader, highlight, { clip: 'not a video' });
  return highlight;
}

async function uploadClipToNewGame(uploader, clip) {
  const highlight = await createPendingHighlight(uploader, await startGame(uploader));
  return uploadFiles(uploader, highlight, { clip });
}

for (const { plan, user, maxCount, maxDurationSec, maxBytes } of [
  { plan: 'free', user: freeUser, maxCount: 3, maxDurationSec: 15, maxBytes: 25 * MEGABYTE },
  { plan: 'Pro', user: proUser, maxCount: 10, maxDurationSec: 60, maxBytes: 100 * MEGABYTE },
]) {
  test(`rejects highlight ${maxCount + 1} of a ${plan} user in one game`, async () => {
    const game = await startGame(user);
    await createPendingHighlights(user, game, maxCount);

    const response = await requestUpload(user, game);

    assert.equal(response.body.code, 'highlight_limit_reached');
  });

  test(`accepts ${maxCount} of 15 concurrent highlights from a ${plan} user`, async () => {
    const game = await startGame(user);

    const responses = await Promise.all(Array.from({ length: 15 }, () => requestUpload(user, game)));

    assert.equal(responses.filter(response => response.status === 201).length, maxCount);
  });

  test(`rejects a declared duration of ${maxDurationSec + 2} s from a ${plan} user`, async () => {
    const response = await requestUpload(user, await startGame(user), { durationSec: maxDurationSec + 2 });

    assert.equal(response.body.code, 'clip_too_long');
  });

  test(`accepts a file of ${maxDurationSec + 1} s from a ${plan} user`, async () => {
    const response = await uploadClipToNewGame(user, await createClip(maxDurationSec + 1));

    assert.equal(response.status, 204);
  });

  test(`rejects a file of ${maxDurationSec + 1.5} s that a ${plan} user declared as 2 s`, async () => {
    const response = await uploadClipToNewGame(user, await createClip(maxDurationSec + 1.5));

    assert.deepEqual(response.body.fieldErrors, { clip: `exceeds ${maxDurationSec} seconds` });
  });

  test(`accepts a file of ${maxBytes} bytes from a ${plan} user`, async () => {
    const response = await uploadClipToNewGame(user, await createClipOfSize(maxBytes));

    assert.equal(response.status, 204);
  });

  test(`rejects a file of ${maxBytes + 1} bytes from a ${plan} user`, async () => {
    const response = await uploadClipToNewGame(user, await createClipOfSize(maxBytes + 1));

    assert.deepEqual(response.body.fieldErrors, { clip: `exceeds ${maxBytes} bytes` });
  });
}

test('rejects a file of 30 s whose header declares less than a second', async () => {
  const clip = await createClip(30);
  for (const [boxType, durationOffset] of [
    ['mvhd', 20],
    ['tkhd', 24],
    ['mdhd', 20],
  ]) {
    clip.writeUInt32BE(1, clip.indexOf(boxType) + durationOffset);
  }

  const response = await uploadClipToNewGame(freeUser, clip);

  assert.equal(response.body.code, 'clip_too_long');
});

test("does not count another uploader's highlights", async () => {
  const game = await startGame(proUser, { teamB: [freeUser] });
  await createPendingHighlights(proUser, game, 3);

  const response = await requestUpload(freeUser, game);

  assert.equal(response.status, 201);
});

test('accepts a repeated request at the limit', async () => {
  const game = await startGame(freeUser);
  const [{ id }] = await createPendingHighlights(freeUser, game, 3);

  const response = await requestUpload(freeUser, game, { id });

  assert.equal(response.status, 201);
});

test('does not count a highlight whose upload failed', async () => {
  const game = await startGame(freeUser);
  await createPendingHighlights(freeUser, game, 2);
  await createFailedHighlight(freeUser, game);

  const response = await requestUpload(freeUser, game);

  assert.equal(response.status, 201);
});

test('rejects a repeated request for a failed highlight once others have reached the limit', async () => {
  const game = await startGame(freeUser);
  const { id } = await createFailedHighlight(freeUser, game);
  await createPendingHighlights(freeUser, game, 3);

  const response = await requestUpload(freeUser, game, { id });

  assert.equal(response.body.code, 'highlight_limit_reached');
});

test('accepts 3 of 5 concurrent uploads to the URLs of failed highlights', async () => {
  const game = await startGame(freeUser);
  const highlights = [];
  while (highlights.length < 5) {
    highlights.push(await createFailedHighlight(freeUser, game));
  }

  const responses = await Promise.all(highlights.map(highlight => uploadFiles(freeUser, highlight)));

  assert.deepEqual(responses.map(response => response.status).sort(), [204, 204, 204, 409, 409]);
});

test('applies the Pro limits to a game that started before a current subscription', async () => {
  const game = await startGame(proUser, { startedAt: '2026-12-31T23:50:00Z' });

  const response = await requestUpload(proUser, game, { durationSec: 60 });

  assert.equal(response.status, 201);
});

test('keeps the Pro limits until 7 days after expiry for a game that started during the subscription', async () => {
  const game = await startGame(proUser);
  server.clock.setTime('2027-02-07T23:59:59Z');
  const highlight = await createPendingHighlight(proUser, game, { durationSec: 60 });

  const response = await uploadFiles(proUser, highlight, { clip: await createClip(60) });

  assert.equal(response.status, 204);
});

for (const { description, startedAt, now } of [
  { description: '7 days after expiry', startedAt: '2027-01-08T18:00:00Z', now: '2027-02-08T00:00:00Z' },
  { description: 'to a game that started at expiry', startedAt: '2027-02-01T00:00:00Z', now: '2027-02-02T00:00:00Z' },
  {
    description: 'to a game that started before an expired subscription',
    startedAt: '2026-12-31T00:00:00Z',
    now: '2027-02-02T00:00:00Z',
  },
]) {
  test(`applies the free limits ${description}`, async () => {
    server.clock.setTime(now);
    const game = await startGame(proUser, { startedAt });

    const response = await requestUpload(proUser, game, { durationSec: 60 });

    assert.deepEqual(response.body.fieldErrors, { durationSec: 'exceeds 15 seconds' });
  });
}
