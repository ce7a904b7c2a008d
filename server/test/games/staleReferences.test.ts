import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { test } from 'node:test';
import { HOUR_MS } from '../../src/lib/clock.ts';
import { blockUser } from '../support/friends.ts';
import {
  buildPlayer,
  buildTeamEvent,
  getGame,
  playGame,
  sendEvents,
  startGame,
  updateGame,
  withdrawFromGame,
} from '../support/games.ts';
import { acceptGuestLink, createGuestFixture, createGuestLink } from '../support/guestLinks.ts';
import { createRunFixture } from '../support/runs.ts';
import { createSquad } from '../support/squads.ts';
import { START_TIME, startTestServer } from '../support/testServer.ts';

const server = await startTestServer();

const FUTURE_TIME = '2030-01-01T00:00:00Z';
const DELETED_USER = { user: null, guestName: null, isDeletedUser: true };
const UNNAMED_GUEST = { user: null, guestName: null, isDeletedUser: false };

function getIdentity({ user, guestName, isDeletedUser }) {
  return { user, guestName, isDeletedUser };
}

function createTwoUsers() {
  return Promise.all([server.createUser(), server.createUser()]);
}

test('stores a squad that the host has left, and its run, as null', async () => {
  const { host, squad, run } = await createRunFixture(server);
  await host.delete(`/squads/${squad.id}/members/${host.id}`);

  const game = await startGame(host, { squadId: squad.id, runId: run.id });

  assert.deepEqual([game.squadId, game.runId], [null, null]);
});

async function playGameAndLeaveSquad(selectParents) {
  const { host, squad, run } = await createRunFixture(server);
  const game = await playGame(host, selectParents(run));
  await host.delete(`/squads/${squad.id}/members/${host.id}`);
  return { host, run, game };
}

test('keeps the squad and the run of a game that its host edits after leaving the squad', async () => {
  const { host, run, game } = await playGameAndLeaveSquad(({ id, squadId }) => ({ squadId, runId: id }));

  const { body } = await updateGame(host, game);

  assert.deepEqual([body.revision, body.squadId, body.runId], [1, run.squadId, run.id]);
});

test('stores a squad that the host has left as null when an update is the first to name it', async () => {
  const { host, run, game } = await playGameAndLeaveSquad(() => ({}));

  const { body } = await updateGame(host, game, { squadId: run.squadId });

  assert.equal(body.squadId, null);
});

test('stores a newly named run of a squad that the host has left as null', async () => {
  const { host, run, game } = await playGameAndLeaveSquad(({ squadId }) => ({ squadId }));

  const { body } = await updateGame(host, game, { runId: run.id });

  assert.deepEqual([body.squadId, body.runId], [run.squadId, null]);
});

test('stores an unknown run as null and keeps the squad', async () => {
  const host = await server.createUser();
  const squad = await createSquad(host);

  const game = await startGame(host, { squadId: squad.id, runId: randomUUID() });

  assert.deepEqual([game.squadName, game.runId], ['Tuesday Hoops', null]);
});

test('stores a run of another squad as null', async () => {
  const { host, run } = await createRunFixture(server);
  const otherSquad = await createSquad(host);

  const game = await startGame(host, { squadId: otherSquad.id, runId: run.id });

  assert.deepEqual([game.squadId, game.runId], [otherSquad.id, null]);
});

test('stores a user who no longer exists as a deleted user', async () => {
  const host = await server.createUser();

  const game = await startGame(host, { teamB: [{ id: randomUUID() }] });

  assert.deepEqual(getIdentity(game.players[1]), DELETED_USER);
});

test('stores a user who blocked the host as an unnamed guest', async () => {
  const [host, ana] = await createTwoUsers();
  await blockUser(ana, host);

  const game = await startGame(host, { teamB: [ana] });

  assert.deepEqual(getIdentity(game.players[1]), UNNAMED_GUEST);
});

test('keeps a deleted user and their points through a stale update', async () => {
  const [host, ana] = await createTwoUsers();
  const game = await playGame(host, { teamB: [ana], stats: [[ana, 'two_pointer']] });
  await ana.delete('/me');

  const { body } = await updateGame(host, game);

  assert.deepEqual([getIdentity(body.players[1]), body.scoreB], [DELETED_USER, 2]);
});

test('does not restore a user who removed themselves through a stale update', async () => {
  const [host, ana] = await createTwoUsers();
  const game = await startGame(host, { teamB: [ana] });
  await withdrawFromGame(ana, game);

  const { body } = await updateGame(host, game);

  assert.deepEqual(getIdentity(body.players[1]), UNNAMED_GUEST);
});

test('does not draft a user who removed themselves under a new player id', async () => {
  const [host, ana] = await createTwoUsers();
  const game = await startGame(host, { teamB: [ana] });
  await withdrawFromGame(ana, game);

  const { body } = await updateGame(host, game, { players: [game.players[0], buildPlayer(ana, 'B')] });

  assert.deepEqual(getIdentity(body.players[1]), UNNAMED_GUEST);
});

test('does not restore a linked guest through a stale update', async () => {
  const { host, friend, guest, game } = await createGuestFixture(server);
  await acceptGuestLink(friend, await createGuestLink(host, guest, friend));

  const { body } = await updateGame(host, game);

  assert.deepEqual([body.players[1].user.id, body.players[1].guestName], [friend.id, null]);
});

test('stores a user as an unnamed guest when a guest link already put them in the game', async () => {
  const { host, friend, guest, game } = await createGuestFixture(server);
  await acceptGuestLink(friend, await createGuestLink(host, guest, friend));

  const { body } = await updateGame(host, game, { players: [...game.players, buildPlayer(friend, 'A')] });

  assert.deepEqual(getIdentity(body.players[2]), UNNAMED_GUEST);
});

test('clamps a future start and timer to the present', async () => {
  const host = await server.createUser();

  const game = await startGame(host, { startedAt: FUTURE_TIME });

  assert.deepEqual([game.startedAt, game.timer.runningSince], [START_TIME, START_TIME]);
});

test('does not advance a clamped start with a later update', async () => {
  const host = await server.createUser();
  const game = await startGame(host, { startedAt: FUTURE_TIME });
  server.clock.advanceTime(HOUR_MS);

  const { body } = await updateGame(host, game, { startedAt: FUTURE_TIME });

  assert.equal(body.startedAt, START_TIME);
});

test('clamps a negative timer that runs since the future', async () => {
  const host = await server.createUser();
  const game = await startGame(host);

  const { body } = await updateGame(host, game, { timer: { accumulatedSec: -3600, runningSince: FUTURE_TIME } });

  assert.deepEqual(body.timer, { accumulatedSec: 0, runningSince: START_TIME });
});

test("clamps an event's negative, fractional or huge atSec", async () => {
  const host = await server.createUser();
  const game = await startGame(host);
  const events = [-3600, 12.7, 1e30].map((atSec, sequenceNumber) => buildTeamEvent('A', 1, { atSec, sequenceNumber }));

  await sendEvents(host, game, events);

  assert.deepEqual(
    (await getGame(host, game)).events.map(event => event.atSec),
    [0, 12, 2_147_483_647],
  );
});

test("ends a game at its start when the phone's clock jumped back an hour", async () => {
  const host = await server.createUser();
  const game = await startGame(host);

  const { body } = await host.post(`/games/${game.id}/final`, { endedAt: '2027-01-08T17:10:00Z', elapsedSec: -3000 });

  assert.deepEqual([body.endedAt, body.elapsedSec], [START_TIME, 0]);
});

test('clamps a future end to the present', async () => {
  const host = await server.createUser();
  const game = await startGame(host, { startedAt: '2027-01-08T17:00:00Z' });

  const { body } = await host.post(`/games/${game.id}/final`, { endedAt: FUTURE_TIME, elapsedSec: 600 });

  assert.equal(body.endedAt, START_TIME);
});
