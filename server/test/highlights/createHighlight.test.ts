import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { test } from 'node:test';
import { DAY_MS } from '../../src/lib/clock.ts';
import { blockUser } from '../support/friends.ts';
import { playGame, startGame } from '../support/games.ts';
import { createHighlight, createPendingHighlight, requestUpload, uploadFiles } from '../support/highlights.ts';
import { START_TIME, startTestServer } from '../support/testServer.ts';

const server = await startTestServer();
const host = await server.createUser();
const player = await server.createUser({ handle: 'player' });

test('creates a pending highlight with a signed upload URL', async () => {
  const game = await startGame(host);

  const { body } = await requestUpload(host, game);

  assert.equal(body.highlight.uploadState, 'pending');
  assert.match(body.uploadUrl, /^https:\/\/api\.runback\.test\/highlights\/.+\/upload\?expires=\d+&signature=/);
});

test('accepts a highlight from a player who is not the host', async () => {
  const game = await startGame(host, { teamB: [player] });

  const response = await requestUpload(player, game);

  assert.equal(response.status, 201);
});

test('accepts a highlight from a host who only keeps score', async () => {
  const game = await startGame(host, { teamA: [player] });

  const response = await requestUpload(host, game);

  assert.equal(response.status, 201);
});

test('accepts a highlight a month after the game became final', async () => {
  const game = await playGame(host);
  server.clock.advanceTime(30 * DAY_MS);

  const response = await requestUpload(host, game);

  assert.equal(response.status, 201);
});

test('tells the host that the game was deleted', async () => {
  const game = await startGame(host);
  await host.delete(`/games/${game.id}`);

  const response = await requestUpload(host, game);

  assert.equal(response.body.code, 'game_deleted');
});

test('returns a usable upload URL when the request is repeated after the first URL expired', async () => {
  const game = await startGame(host);
  const { id } = await createPendingHighlight(host, game);
  server.clock.advanceTime(DAY_MS);

  const repeated = await createPendingHighlight(host, game, { id });

  assert.equal((await uploadFiles(host, repeated)).status, 204);
});

test('returns no upload URL for a highlight that is already uploaded', async () => {
  const game = await startGame(host);
  const { id } = await createHighlight(host, game);

  const { body } = await requestUpload(host, game, { id });

  assert.deepEqual([body.highlight.uploadState, body.uploadUrl], ['uploaded', null]);
});

test("rejects the id of another user's highlight", async () => {
  const game = await startGame(host, { teamB: [player] });
  const { id } = await createPendingHighlight(host, game);

  const response = await requestUpload(player, game, { id });

  assert.equal(response.body.code, 'id_in_use');
});

test("rejects the id of the uploader's highlight in another game", async () => {
  const { id } = await createHighlight(host, await startGame(host));

  const response = await requestUpload(host, await startGame(host), { id });

  assert.equal(response.body.code, 'id_in_use');
});

test('drops duplicate tags, and the tags of users who are not players', async () => {
  const game = await startGame(host, { teamB: [player] });
  const taggedUsers = [player, player, await server.createUser(), { id: randomUUID() }];

  const highlight = await createPendingHighlight(host, game, { taggedUsers });

  assert.deepEqual(
    highlight.taggedUsers.map(user => user.handle),
    ['player'],
  );
});

test('drops the tag of a player who blocked the uploader', async () => {
  const blocker = await server.createUser();
  const game = await startGame(host, { teamB: [blocker] });
  await blockUser(blocker, host);

  const highlight = await createPendingHighlight(host, game, { taggedUsers: [blocker] });

  assert.deepEqual(highlight.taggedUsers, []);
});

for (const [recordedAt, expected] of [
  ['2027-01-08T09:30:00-08:00', '2027-01-08T17:30:00.000Z'],
  ['2031-01-01T00:00:00Z', START_TIME],
  [undefined, START_TIME],
]) {
  test(`stores recordedAt ${recordedAt} as ${expected}`, async () => {
    const highlight = await createPendingHighlight(host, await startGame(host), { recordedAt });

    assert.equal(highlight.recordedAt, expected);
  });
}

test('rounds a fractional durationSec', async () => {
  const highlight = await createPendingHighlight(host, await startGame(host), { durationSec: 7.6 });

  assert.equal(highlight.durationSec, 8);
});

for (const durationSec of [-1, 1e300, '12']) {
  test(`rejects durationSec ${JSON.stringify(durationSec)} and names the field`, async () => {
    const response = await requestUpload(host, await startGame(host), { durationSec });

    assert.deepEqual(Object.keys(response.body.fieldErrors), ['durationSec']);
  });
}
