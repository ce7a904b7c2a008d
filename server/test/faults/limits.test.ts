/**
 * The limits of a single request, against the built server under a heap cap. The limits that count stored rows, and
 * those of clips and socket frames, are tested with their resources.
 */
import assert from 'node:assert/strict';
import { test } from 'node:test';
import { buildNewGame, buildTeamEvent, sendEvents, startGame } from '../support/games.ts';
import { createSolidImage, uploadImage } from '../support/images.ts';
import { postMessage } from '../support/messages.ts';
import { startProductionServer } from '../support/productionServer.ts';
import { buildRun } from '../support/runs.ts';
import { createSquad } from '../support/squads.ts';

const TEST_OPTIONS = { timeout: 60_000 };
const MEGABYTE = 1024 * 1024;

const server = await startProductionServer({ NODE_OPTIONS: '--max-old-space-size=128' });
const user = await server.signIn();
const squad = await createSquad(user);
const game = await startGame(user);

const buildText = length => '球'.repeat(length);
const buildEvents = length => Array.from({ length }, () => buildTeamEvent('A', 1));
const postGame = fields => user.post('/games', buildNewGame(user, fields));
const postRun = fields => user.post('/runs', buildRun(squad, fields));

function sendBodyOfSize(byteCount) {
  return user.patch('/me', { padding: ' '.repeat(byteCount - '{"padding":""}'.length) });
}

async function uploadImageOfSize(byteCount) {
  return uploadImage(user, { content: Buffer.concat([await createSolidImage().toBuffer()], byteCount) });
}

async function uploadImageOfArea(pixelCount) {
  return uploadImage(user, { content: await createSolidImage(10_000, Math.ceil(pixelCount / 10_000)).toBuffer() });
}

for (const [limit, unit, fieldName, sendRequest] of [
  [256 * 1024, 'bytes', 'body', sendBodyOfSize],
  [60, 'items', 'players', count => postGame({ teamB: Array(count - 1).fill('Guest') })],
  [500, 'items', 'events', count => sendEvents(user, game, buildEvents(count))],
  [20, 'characters', 'handle', length => user.patch('/me', { handle: 'a'.repeat(length) })],
  [40, 'characters', 'displayName', length => user.patch('/me', { displayName: buildText(length) })],
  [40, 'characters', 'guestName', length => postGame({ teamB: [buildText(length)] })],
  [200, 'characters', 'locationText', length => postRun({ locationText: buildText(length) })],
  [500, 'characters', 'note', length => postRun({ note: buildText(length) })],
  [2000, 'characters', 'text', length => postMessage(user, squad.chatChannelId, { text: buildText(length) })],
  [100, 'items', 'limit', count => user.get(`/games?limit=${count}`)],
  [10 * MEGABYTE, 'bytes', 'file', uploadImageOfSize],
  [50_000_000, 'pixels', 'file', uploadImageOfArea],
]) {
  test(`accepts ${fieldName} with ${limit} ${unit}`, TEST_OPTIONS, async () => {
    const { status, body } = await sendRequest(limit);

    assert.ok(status < 300, body?.message);
  });

  test(`names the field and the limit for ${fieldName} with over ${limit} ${unit}`, TEST_OPTIONS, async () => {
    const { body } = await sendRequest(limit + 1);

    assert.match(body.message, new RegExp(`\\b${fieldName}\\b.*\\b${limit}\\b`));
  });
}

const INVALID_ITEMS = Array(80_000).fill({});

for (const [fieldName, sendRequest] of [
  ['players', () => postGame({ players: INVALID_ITEMS })],
  ['events', () => sendEvents(user, game, INVALID_ITEMS)],
  ['sports', () => user.patch('/me', { sports: INVALID_ITEMS })],
  ['ids', () => user.post('/notifications/read', { ids: INVALID_ITEMS })],
]) {
  test(`rejects ten concurrent requests with 80,000 invalid ${fieldName}`, TEST_OPTIONS, async () => {
    const responses = await Promise.all(Array.from({ length: 10 }, sendRequest));

    assert.deepEqual(new Set(responses.map(response => response.status)), new Set([400]));
  });
}
