import assert from 'node:assert/strict';
import { test } from 'node:test';
import { DAY_MS } from '../../src/lib/clock.ts';
import {
  buildNewGame,
  buildTeamEvent,
  deleteEvent,
  getGame,
  getScore,
  playGame,
  sendEvents,
  startGame,
  updateGame,
} from '../support/games.ts';
import { START_TIME, startTestServer } from '../support/testServer.ts';

const server = await startTestServer();

async function createExpiredGame() {
  const host = await server.createUser();
  const game = await playGame(host, { scoreA: 2, scoreB: 1 });
  const deletedEvent = game.events[1];
  await deleteEvent(host, game, deletedEvent);
  server.clock.advanceTime(DAY_MS);
  return { host, game: await getGame(host, game), deletedEvent };
}

test('starts the 24 hours when the server receives the result', async () => {
  const host = await server.createUser();

  const game = await playGame(host, { startedAt: '2026-12-01T10:00:00Z' });

  assert.equal(game.editableUntil, '2027-01-09T18:00:00.000Z');
});

test('accepts an edit in the last millisecond of the window', async () => {
  const host = await server.createUser();
  const game = await playGame(host);
  server.clock.advanceTime(DAY_MS - 1);

  await sendEvents(host, game, [buildTeamEvent('A', 1)]);

  assert.deepEqual(await getScore(host, game), [1, 0]);
});

test('accepts an edit of a game that has been live for a week', async () => {
  const host = await server.createUser();
  const game = await startGame(host);
  server.clock.advanceTime(7 * DAY_MS);

  const response = await updateGame(host, game, { targetScore: 11 });

  assert.equal(response.body.targetScore, 11);
});

const edits = {
  'a new event': ({ host, game }) => sendEvents(host, game, [buildTeamEvent('B', 3)]),
  'the deletion of an event': ({ host, game }) => deleteEvent(host, game, game.events[0]),
  'a new revision': ({ host, game }) => updateGame(host, game, { targetScore: 11 }),
  'the deletion of the game': ({ host, game }) => host.delete(`/games/${game.id}`),
};

for (const [description, sendEdit] of Object.entries(edits)) {
  test(`rejects ${description} after the window`, async () => {
    const fixture = await createExpiredGame();

    const response = await sendEdit(fixture);

    assert.equal(response.body.code, 'edit_window_expired');
    assert.deepEqual(await getGame(fixture.host, fixture.game), fixture.game);
  });
}

const replays = [
  ['the creation', 201, ({ host, game }) => host.post('/games', buildNewGame(host, { id: game.id }))],
  ['events', 204, ({ host, game, deletedEvent }) => sendEvents(host, game, [...game.events, deletedEvent])],
  ['the deletion of an event', 204, ({ host, game, deletedEvent }) => deleteEvent(host, game, deletedEvent)],
  ['a revision', 200, ({ host, game }) => updateGame(host, game, { revision: game.revision })],
  ['the result', 200, ({ host, game }) => host.post(`/games/${game.id}/final`, { endedAt: START_TIME, elapsedSec: 1 })],
];

for (const [description, expectedStatus, sendReplay] of replays) {
  test(`accepts a replay of ${description} after the window and changes nothing`, async () => {
    const fixture = await createExpiredGame();

    const response = await sendReplay(fixture);

    assert.equal(response.status, expectedStatus);
    assert.deepEqual(await getGame(fixture.host, fixture.game), fixture.game);
  });
}
