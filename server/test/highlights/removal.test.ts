import assert from 'node:assert/strict';
import { test } from 'node:test';
import { buildPlayer, findPlayer, startGame, updateGame } from '../support/games.ts';
import { createHighlight, getHighlight, listPinnedIds, listReelIds, pinHighlights } from '../support/highlights.ts';
import { listFileNames } from '../support/mediaFiles.ts';
import { startTestServer } from '../support/testServer.ts';

const server = await startTestServer();

/** The host uploads the highlight, and both users are tagged in it. */
async function createSharedHighlight() {
  const host = await server.createUser({ displayName: 'Host' });
  const player = await server.createUser({ displayName: 'Player' });
  const game = await startGame(host, { teamB: [player] });
  return { host, player, game, highlight: await createHighlight(host, game, { taggedUsers: [host, player] }) };
}

async function listTaggedNames(viewer, highlight) {
  const { taggedUsers } = await getHighlight(viewer, highlight);
  return taggedUsers.map(user => user.displayName);
}

function replaceTeamB(host, game, participant) {
  return updateGame(host, game, { players: [findPlayer(game, host), buildPlayer(participant, 'B')] });
}

test("removes only the caller's tag", async () => {
  const { host, player, highlight } = await createSharedHighlight();

  await player.delete(`/highlights/${highlight.id}/tag`);

  assert.deepEqual(await listTaggedNames(host, highlight), ['Host']);
});

test('removes a highlight from the reel and the pins of a player who removes their tag', async () => {
  const { player, highlight } = await createSharedHighlight();
  await pinHighlights(player, [highlight.id]);

  await player.delete(`/highlights/${highlight.id}/tag`);

  assert.deepEqual(await listReelIds(player), []);
  assert.deepEqual(await listPinnedIds(player), []);
});

test('keeps a highlight in the reel of an uploader who removes their tag', async () => {
  const { host, highlight } = await createSharedHighlight();

  await host.delete(`/highlights/${highlight.id}/tag`);

  assert.deepEqual(await listTaggedNames(host, highlight), ['Player']);
  assert.deepEqual(await listReelIds(host), [highlight.id]);
});

test('removes the tag of a player whom the host removes from the game', async () => {
  const { host, game, highlight } = await createSharedHighlight();

  await replaceTeamB(host, game, 'Guest');

  assert.deepEqual(await listTaggedNames(host, highlight), ['Host']);
});

test('removes the tag of a player who withdraws from the game', async () => {
  const { host, player, game, highlight } = await createSharedHighlight();

  await player.delete(`/games/${game.id}/players/me`);

  assert.deepEqual(await listTaggedNames(host, highlight), ['Host']);
});

test('keeps the tag of a player who is removed and drafted again in one update', async () => {
  const { host, player, game, highlight } = await createSharedHighlight();

  await replaceTeamB(host, game, player);

  assert.deepEqual(await listTaggedNames(host, highlight), ['Host', 'Player']);
});

test('lets an uploader who is no longer a player delete their highlight', async () => {
  const { host, player, game } = await createSharedHighlight();
  const highlight = await createHighlight(player, game);
  await replaceTeamB(host, game, 'Guest');

  const response = await player.delete(`/highlights/${highlight.id}`);

  assert.equal(response.status, 204);
});

test("removes a deleted highlight from another user's pins", async () => {
  const { host, player, highlight } = await createSharedHighlight();
  await pinHighlights(player, [highlight.id]);

  await host.delete(`/highlights/${highlight.id}`);

  assert.deepEqual(await listPinnedIds(player), []);
});

test('deletes the files of a deleted highlight and of no other', async () => {
  const { host, game, highlight } = await createSharedHighlight();
  const otherHighlight = await createHighlight(host, game);

  await host.delete(`/highlights/${highlight.id}`);
  await server.runPendingJobs();

  assert.deepEqual(await listFileNames(server, highlight), []);
  assert.deepEqual(await listFileNames(server, otherHighlight), ['clip.mp4', 'thumbnail.jpg']);
});

test("deletes the files of a deleted game's highlights", async () => {
  const { host, game, highlight } = await createSharedHighlight();

  await host.delete(`/games/${game.id}`);
  await server.runPendingJobs();

  assert.deepEqual(await listFileNames(server, highlight), []);
});
