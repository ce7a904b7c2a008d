import assert from 'node:assert/strict';
import { test } from 'node:test';
import { DAY_MS, HOUR_MS } from '../../src/lib/clock.ts';
import { createFriendship } from '../support/friends.ts';
import { buildPlayer, getGame, listGames, playGame, updateGame, withdrawFromGame } from '../support/games.ts';
import { createSquadFixture } from '../support/runs.ts';
import { startTestServer } from '../support/testServer.ts';

const server = await startTestServer();

async function playGameWithStranger() {
  const [host, ana] = await Promise.all([server.createUser(), server.createUser()]);
  return { host, ana, game: await playGame(host, { teamB: [ana], stats: [[ana, 'two_pointer']] }) };
}

test('tells a drafted stranger that they may remove themselves', async () => {
  const { ana, game } = await playGameWithStranger();

  const { canRemoveSelf } = await getGame(ana, game);

  assert.equal(canRemoveSelf, true);
});

test('keeps the points of a player who leaves on an unnamed guest', async () => {
  const { host, ana, game } = await playGameWithStranger();

  await withdrawFromGame(ana, game);

  const { players, events } = await getGame(host, game);
  assert.deepEqual([players[1].user, players[1].guestName, players[1].isDeletedUser], [null, null, false]);
  assert.deepEqual(events, game.events);
});

test('removes the game from the history of a player who leaves', async () => {
  const { ana, game } = await playGameWithStranger();

  await withdrawFromGame(ana, game);

  assert.deepEqual(await listGames(ana), []);
});

test('accepts a repeated removal', async () => {
  const { ana, game } = await playGameWithStranger();
  await withdrawFromGame(ana, game);

  const response = await withdrawFromGame(ana, game);

  assert.equal(response.status, 204);
});

test('rejects a removal after 24 hours', async () => {
  const { ana, game } = await playGameWithStranger();
  server.clock.advanceTime(DAY_MS);

  const response = await withdrawFromGame(ana, game);

  assert.equal(response.status, 403);
});

test('gives 24 hours to a player who was added at the end of the edit window', async () => {
  const { host, game } = await playGameWithStranger();
  const ben = await server.createUser();
  server.clock.advanceTime(23 * HOUR_MS);
  await updateGame(host, game, { players: [...game.players, buildPlayer(ben, 'A')] });
  server.clock.advanceTime(23 * HOUR_MS);

  const response = await withdrawFromGame(ben, game);

  assert.equal(response.status, 204);
});

test('rejects the removal of a friend of the host', async () => {
  const { host, ana, game } = await playGameWithStranger();
  await createFriendship(host, ana);

  const response = await withdrawFromGame(ana, game);

  assert.equal(response.status, 403);
});

test("rejects the removal of a member of the game's squad", async () => {
  const { host, ana, squad } = await createSquadFixture(server);
  const game = await playGame(host, { squadId: squad.id, teamB: [ana] });

  const response = await withdrawFromGame(ana, game);

  assert.equal(response.status, 403);
});

test('rejects the removal of the host', async () => {
  const { host, game } = await playGameWithStranger();

  const response = await withdrawFromGame(host, game);

  assert.equal(response.status, 403);
});
