import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { test } from 'node:test';
import { buildGuest, buildNewGame, buildPlayer, playGame, startGame } from '../support/games.ts';
import { START_TIME, startTestServer } from '../support/testServer.ts';

const server = await startTestServer();

function buildGuestNames(count) {
  return Array.from({ length: count }, (_, index) => `Guest ${index}`);
}

test('starts a live game whose timer runs since its start', async () => {
  const host = await server.createUser({ displayName: 'Maya Chen' });
  const newGame = buildNewGame(host, { teamB: ['Big Mike'], targetScore: 21, winByTwo: true });
  const [hostPlayer, guestPlayer] = newGame.players;
  const hostSummary = { id: host.id, handle: host.handle, displayName: 'Maya Chen', avatarUrl: null };

  const response = await host.post('/games', newGame);

  assert.equal(response.status, 201);
  assert.deepEqual(response.body, {
    id: newGame.id,
    sport: 'basketball',
    status: 'live',
    hostId: host.id,
    host: hostSummary,
    squadId: null,
    squadName: null,
    runId: null,
    seasonId: null,
    scoreA: 0,
    scoreB: 0,
    winner: null,
    targetScore: 21,
    winByTwo: true,
    startedAt: START_TIME,
    endedAt: null,
    elapsedSec: 0,
    editableUntil: null,
    revision: 0,
    timer: { accumulatedSec: 0, runningSince: START_TIME },
    players: [
      { id: hostPlayer.id, team: 'A', user: hostSummary, guestId: null, guestName: null, isDeletedUser: false },
      {
        id: guestPlayer.id,
        team: 'B',
        user: null,
        guestId: guestPlayer.guestId,
        guestName: 'Big Mike',
        isDeletedUser: false,
      },
    ],
    events: [],
    canRemoveSelf: false,
  });
});

test('keeps the players in draft order', async () => {
  const host = await server.createUser();
  const players = [buildPlayer('Zed', 'B'), buildPlayer('Mia', 'A'), buildPlayer('Abe', 'B')];

  const game = await startGame(host, { players });

  assert.deepEqual(
    game.players.map(player => player.guestName),
    ['Zed', 'Mia', 'Abe'],
  );
});

test('uses the player id as the guestId of a guest who has only a name', async () => {
  const host = await server.createUser();

  const game = await startGame(host, { teamB: [{ guestName: 'Mike' }] });

  assert.equal(game.players[1].guestId, game.players[1].id);
});

test('stores a guest name as text with its whitespace collapsed', async () => {
  const host = await server.createUser();

  const game = await startGame(host, { teamB: [' Jokić\n "O\'Neal" \\u0000 🏀 '] });

  assert.equal(game.players[1].guestName, 'Jokić "O\'Neal" \\u0000 🏀');
});

test('answers a repeated creation with the stored game', async () => {
  const host = await server.createUser();
  const game = await playGame(host, { scoreA: 2 });

  const response = await host.post('/games', buildNewGame(host, { id: game.id }));

  assert.deepEqual([response.status, response.body], [201, game]);
});

test("rejects the id of another user's game", async () => {
  const [host, otherUser] = await Promise.all([server.createUser(), server.createUser()]);
  const game = await startGame(host);

  const response = await otherUser.post('/games', buildNewGame(otherUser, { id: game.id }));

  assert.equal(response.body.code, 'id_in_use');
});

test('accepts 60 players', async () => {
  const host = await server.createUser();

  const game = await startGame(host, { teamB: buildGuestNames(59) });

  assert.equal(game.players.length, 60);
});

const guest = buildGuest();
const user = { id: randomUUID() };
const player = { id: randomUUID() };
const invalidGames = [
  ['an empty team', { teamB: [] }, 'players'],
  ['61 players', { teamB: buildGuestNames(60) }, 'players'],
  ['one user twice', { teamB: [user, user] }, 'players'],
  ['one guest twice', { teamB: [guest, guest] }, 'players'],
  ['one player id twice', { players: ['A', 'B'].map(team => ({ ...player, team })) }, 'players'],
  ['a player who is both a user and a guest', { teamB: [{ ...user, ...guest }] }, 'players.1.userId'],
  ['a blank guest name', { teamB: ['  '] }, 'players.1.guestName'],
  ['a guest name of 41 characters', { teamB: ['x'.repeat(41)] }, 'players.1.guestName'],
  ['a guest name with NUL', { teamB: ['a\0b'] }, 'players.1.guestName'],
  ['an unknown sport', { sport: 'curling' }, 'sport'],
  ['an impossible date', { startedAt: '2027-02-30T10:00:00Z' }, 'startedAt'],
  ['a target score of 1,000', { targetScore: 1000 }, 'targetScore'],
];

for (const [description, options, expectedField] of invalidGames) {
  test(`rejects a game with ${description}`, async () => {
    const host = await server.createUser();

    const response = await host.post('/games', buildNewGame(host, options));

    assert.deepEqual([response.status, Object.keys(response.body.fieldErrors)], [400, [expectedField]]);
  });
}
