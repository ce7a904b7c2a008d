import assert from 'node:assert/strict';
import { test } from 'node:test';
import sql from 'sql-template-tag';
import { buildNewGame, deleteEvent, playGame, sendEvents, updateGame } from '../support/games.ts';
import { START_TIME, startTestServer } from '../support/testServer.ts';

const server = await startTestServer();

async function createDeletedGame() {
  const host = await server.createUser();
  const game = await playGame(host, { stats: [[host, 'two_pointer']] });
  await host.delete(`/games/${game.id}`);
  return { host, game };
}

test('answers 404 for a deleted game', async () => {
  const { host, game } = await createDeletedGame();

  const response = await host.get(`/games/${game.id}`);

  assert.equal(response.status, 404);
});

test('deletes the events with their game', async () => {
  const { game } = await createDeletedGame();

  const hasEvent = await server.dependencies.database.hasRow(sql`SELECT FROM stat_events WHERE game_id = ${game.id}`);

  assert.equal(hasEvent, false);
});

test('accepts a repeated deletion', async () => {
  const { host, game } = await createDeletedGame();

  const response = await host.delete(`/games/${game.id}`);

  assert.equal(response.status, 204);
});

const delayedWrites = {
  creation: (host, game) => host.post('/games', buildNewGame(host, { id: game.id })),
  update: (host, game) => updateGame(host, game),
  event: (host, game) => sendEvents(host, game, game.events),
  'event deletion': (host, game) => deleteEvent(host, game, game.events[0]),
  result: (host, game) => host.post(`/games/${game.id}/final`, { endedAt: START_TIME, elapsedSec: 0 }),
};

for (const [description, sendWrite] of Object.entries(delayedWrites)) {
  test(`answers a delayed ${description} with game_deleted`, async () => {
    const { host, game } = await createDeletedGame();

    const response = await sendWrite(host, game);

    assert.deepEqual([response.status, response.body.code], [410, 'game_deleted']);
  });
}

test('rejects a creation that arrives after the deletion of its unseen id', async () => {
  const host = await server.createUser();
  const newGame = buildNewGame(host);
  await host.delete(`/games/${newGame.id}`);

  const response = await host.post('/games', newGame);

  assert.equal(response.body.code, 'game_deleted');
});

test('creates a game whose unseen id another user deleted', async () => {
  const [host, otherUser] = await Promise.all([server.createUser(), server.createUser()]);
  const newGame = buildNewGame(host);
  await otherUser.delete(`/games/${newGame.id}`);

  const response = await host.post('/games', newGame);

  assert.equal(response.status, 201);
});
