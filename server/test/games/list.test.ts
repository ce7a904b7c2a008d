import assert from 'node:assert/strict';
import { test } from 'node:test';
import { createFriendship } from '../support/friends.ts';
import { listGames, playGame, startGame } from '../support/games.ts';
import { createRunFixture, createSquadFixture } from '../support/runs.ts';
import { startSeason } from '../support/seasons.ts';
import { START_TIME, startTestServer } from '../support/testServer.ts';

const server = await startTestServer();

async function listGameIds(viewer, query) {
  return (await listGames(viewer, query)).map(game => game.id);
}

test('describes a final game from the side of the viewer', async () => {
  const { host, ana, ben, squad } = await createSquadFixture(server);
  const options = { squadId: squad.id, teamA: [host], teamB: [ana, ben], stats: [[ana, 'two_pointer', 2]], scoreA: 5 };
  const game = await playGame(host, options);

  const items = await listGames(ana);

  assert.deepEqual(items, [
    {
      id: game.id,
      sport: 'basketball',
      status: 'final',
      hostId: host.id,
      squadId: squad.id,
      squadName: 'Tuesday Hoops',
      runId: null,
      seasonId: null,
      scoreA: 5,
      scoreB: 4,
      winner: 'A',
      targetScore: null,
      winByTwo: false,
      startedAt: START_TIME,
      subject: { team: 'B', outcome: 'loss', points: 4, statCounts: { two_pointer: 2 } },
      otherPlayerName: null,
      isOtherPlayerOpponent: false,
    },
  ]);
});

test("names the subject's teammate in a game without a squad", async () => {
  const host = await server.createUser();
  await playGame(host, { teamA: ['Big Mike'], teamB: [host, 'Ben'] });

  const [item] = await listGames(host);

  assert.deepEqual([item.otherPlayerName, item.isOtherPlayerOpponent], ['Ben', false]);
});

test('names an opponent when the subject has no teammate', async () => {
  const host = await server.createUser();
  await playGame(host, { teamB: ['Big Mike'] });

  const [item] = await listGames(host);

  assert.deepEqual([item.otherPlayerName, item.isOtherPlayerOpponent], ['Big Mike', true]);
});

test('names a user by their first name', async () => {
  const [host, nora] = await Promise.all([server.createUser(), server.createUser({ displayName: 'Nora Lindqvist' })]);
  await playGame(host, { teamB: [nora] });

  const [item] = await listGames(host);

  assert.equal(item.otherPlayerName, 'Nora');
});

test('names the opponent in a live game', async () => {
  const host = await server.createUser();
  await startGame(host, { teamB: ['Big Mike'] });

  const [item] = await listGames(host);

  assert.deepEqual([item.otherPlayerName, item.isOtherPlayerOpponent], ['Big Mike', true]);
});

test('names no opponent of a host who only kept score', async () => {
  const host = await server.createUser();
  await playGame(host, { teamA: ['Ben'], teamB: ['Big Mike'] });

  const [item] = await listGames(host);

  assert.deepEqual([item.otherPlayerName, item.isOtherPlayerOpponent], ['Ben', false]);
});

test('gives the team and no outcome for a live game', async () => {
  const host = await server.createUser();
  await startGame(host);

  const [item] = await listGames(host);

  assert.deepEqual(item.subject, { team: 'A', outcome: null, points: null, statCounts: {} });
});

test('has no subject for a host who only kept score', async () => {
  const host = await server.createUser();
  await playGame(host, { teamA: ['Mike'] });

  const [item] = await listGames(host);

  assert.equal(item.subject, null);
});

test("lists the games that the viewer hosts or plays in, newest first, without their squad's others", async () => {
  const { host, ana, squad } = await createSquadFixture(server);
  const playedGame = await playGame(host, { teamB: [ana], startedAt: '2027-01-02T10:00:00Z' });
  const hostedGame = await playGame(ana, { teamA: ['Mike'], startedAt: '2027-01-03T10:00:00Z' });
  const liveGame = await startGame(host, { teamB: [ana], startedAt: '2027-01-01T10:00:00Z' });
  await startGame(host, { squadId: squad.id });

  assert.deepEqual(await listGameIds(ana), [hostedGame.id, playedGame.id, liveGame.id]);
});

test("adds the live games of the viewer's squads for status=live", async () => {
  const { host, ana, squad } = await createSquadFixture(server);
  const squadGame = await startGame(host, { squadId: squad.id });
  const ownGame = await startGame(ana, { squadId: squad.id, startedAt: '2027-01-01T10:00:00Z' });
  await playGame(ana, { squadId: squad.id });
  await startGame(host);

  assert.deepEqual(await listGameIds(ana, 'status=live'), [squadGame.id, ownGame.id]);
});

test('filters by sport and final status', async () => {
  const host = await server.createUser();
  const soccerGame = await playGame(host, { sport: 'soccer' });
  await startGame(host, { sport: 'soccer' });
  await playGame(host, { sport: 'ultimate' });

  assert.deepEqual(await listGameIds(host, 'sport=soccer&status=final'), [soccerGame.id]);
});

test('pages through live and final games with equal start times', async () => {
  const host = await server.createUser();
  const games = await Promise.all([playGame(host), startGame(host), playGame(host, { teamA: ['Mike'] })]);
  const { body: firstPage } = await host.get('/games?limit=2');

  const { body: secondPage } = await host.get(`/games?limit=2&cursor=${firstPage.nextCursor}`);

  assert.deepEqual(
    [...firstPage.items, ...secondPage.items].map(game => game.id),
    games
      .map(game => game.id)
      .sort()
      .reverse(),
  );
  assert.equal(secondPage.nextCursor, null);
});

test('lists the games that a friend played in, with that friend as the subject', async () => {
  const { host, ana, ben } = await createSquadFixture(server);
  await createFriendship(ana, ben);
  await playGame(host, { teamB: [ana], scoreB: 1 });
  await playGame(ana, { teamA: ['Mike'] });

  const items = await listGames(ben, `userId=${ana.id}`);

  assert.deepEqual(
    items.map(game => game.subject.outcome),
    ['win'],
  );
});

test("lists only those of a user's games that the viewer may see", async () => {
  const { ana, ben, squad } = await createSquadFixture(server);
  const squadGame = await playGame(ana, { squadId: squad.id });
  await playGame(ana);
  await startGame(ana);

  assert.deepEqual(await listGameIds(ben, `userId=${ana.id}`), [squadGame.id]);
});

test('shows a game to a friend of a host who only kept score', async () => {
  const [host, friend] = await Promise.all([server.createUser(), server.createUser()]);
  await createFriendship(host, friend);
  const game = await startGame(host, { teamA: ['Mike'] });

  const response = await friend.get(`/games/${game.id}`);

  assert.equal(response.status, 200);
});

async function createScopedGame() {
  const { admin, host, ana, squad, run } = await createRunFixture(server);
  const nonMember = await server.createUser();
  await startSeason(admin, squad);
  await playGame(host, { teamB: [ana] });
  return { host, ana, nonMember, game: await playGame(host, { runId: run.id, teamB: [nonMember] }) };
}

for (const filterName of ['squadId', 'seasonId', 'runId']) {
  test(`filters by ${filterName}`, async () => {
    const { ana, game } = await createScopedGame();

    assert.deepEqual(await listGameIds(ana, `${filterName}=${game[filterName]}`), [game.id]);
  });

  test(`combines userId with ${filterName}`, async () => {
    const { host, game } = await createScopedGame();

    assert.deepEqual(await listGameIds(host, `userId=${host.id}&${filterName}=${game[filterName]}`), [game.id]);
  });

  test(`answers a non-member's ${filterName} filter with 404`, async () => {
    const { nonMember, game } = await createScopedGame();

    const response = await nonMember.get(`/games?${filterName}=${game[filterName]}`);

    assert.equal(response.status, 404);
  });
}

test('answers a member of a squad without games with an empty page', async () => {
  const { ana, squad } = await createSquadFixture(server);

  const response = await ana.get(`/games?squadId=${squad.id}`);

  assert.deepEqual(response.body, { items: [], nextCursor: null });
});
