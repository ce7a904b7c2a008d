import assert from 'node:assert/strict';
import { test } from 'node:test';
import { buildTeamEvent, playGame, sendEvents, startGame } from '../support/games.ts';
import { createSquadWithMember, getMemberUrl } from '../support/squads.ts';
import { startTestServer } from '../support/testServer.ts';

const server = await startTestServer();

/** The admin, Zoe, plays on team A against the member, Ben. */
async function createFixture() {
  const { admin, member, squad } = await createSquadWithMember(server);
  const playSquadGame = options => playGame(admin, { squadId: squad.id, teamB: [member], ...options });
  return {
    admin,
    member,
    squad,
    playSquadGame,
    playSquadGames: (gameCount, options) =>
      Promise.all(Array.from({ length: gameCount }, () => playSquadGame(options))),
    getStats: async (query = '') => (await admin.get(`/squads/${squad.id}/stats${query}`)).body,
  };
}

function listPointsPerGame(stats) {
  return stats.contributors.map(({ user, pointsPerGame }) => `${user.displayName} ${pointsPerGame}`);
}

test('has empty stats until a game of the squad is final', async () => {
  const { admin, squad, getStats } = await createFixture();
  await startGame(admin, { squadId: squad.id });
  await playGame(admin, { scoreA: 5 });

  const stats = await getStats();

  assert.deepEqual(stats, {
    sports: [],
    gameCount: 0,
    totalPoints: 0,
    maxWinCount: 0,
    contributors: [],
    topScorer: null,
  });
});

test('totals games, points and wins over all sports', async () => {
  const { playSquadGame, playSquadGames, getStats } = await createFixture();
  await playSquadGames(2, { scoreA: 11, scoreB: 7 });
  await playSquadGame({ sport: 'soccer', scoreB: 3 });

  const { gameCount, totalPoints, maxWinCount } = await getStats();

  assert.deepEqual({ gameCount, totalPoints, maxWinCount }, { gameCount: 3, totalPoints: 39, maxWinCount: 2 });
});

test('limits the totals to the requested sport', async () => {
  const { playSquadGame, playSquadGames, getStats } = await createFixture();
  await playSquadGames(2, { scoreA: 11, scoreB: 7 });
  await playSquadGame({ sport: 'soccer', scoreB: 3 });

  const { gameCount, totalPoints, maxWinCount } = await getStats('?sport=soccer');

  assert.deepEqual({ gameCount, totalPoints, maxWinCount }, { gameCount: 1, totalPoints: 3, maxWinCount: 1 });
});

test('lists every played sport, most played first, also under a filter', async () => {
  const { playSquadGame, playSquadGames, getStats } = await createFixture();
  await playSquadGame({ sport: 'basketball' });
  await playSquadGames(2, { sport: 'soccer' });

  const stats = await getStats('?sport=basketball');

  assert.deepEqual(stats.sports, ['soccer', 'basketball']);
});

test('orders contributors by points per game', async () => {
  const { admin, member, playSquadGame, getStats } = await createFixture();
  await playSquadGame({ stats: [[admin, 'two_pointer']] });
  await playSquadGame({ stats: [[member, 'three_pointer']] });

  const stats = await getStats();

  assert.deepEqual(listPointsPerGame(stats), ['Ben 1.5', 'Zoe 1']);
});

test('omits guests and former members from the contributors', async () => {
  const { member, squad, playSquadGame, getStats } = await createFixture();
  await playSquadGame({ teamB: [member, 'Big Mike'] });
  await member.delete(getMemberUrl(squad, member));

  const stats = await getStats();

  assert.deepEqual(listPointsPerGame(stats), ['Zoe 0']);
});

test('excludes a game of mostly team points from points per game', async () => {
  const { admin, playSquadGame, getStats } = await createFixture();
  await playSquadGame({ stats: [[admin, 'two_pointer']] });
  await playSquadGame({ scoreA: 11 });

  const stats = await getStats();

  assert.deepEqual(listPointsPerGame(stats), ['Zoe 2', 'Ben 0']);
});

test('has no top scorer before a member has 3 games', async () => {
  const { admin, playSquadGames, getStats } = await createFixture();
  await playSquadGames(2, { stats: [[admin, 'two_pointer']] });

  const stats = await getStats();

  assert.equal(stats.topScorer, null);
});

test('prefers a member with 3 games to a higher average from 2 games as top scorer', async () => {
  const { admin, member, playSquadGame, playSquadGames, getStats } = await createFixture();
  await playSquadGames(2, { stats: [[member, 'three_pointer', 5]] });
  await playSquadGame({ teamB: ['Big Mike'], stats: [[admin, 'two_pointer']] });

  const { topScorer } = await getStats();

  assert.deepEqual([topScorer.user.displayName, topScorer.pointsPerGame], ['Zoe', 0.7]);
});

test('has no top scorer when no member has scored', async () => {
  const { playSquadGames, getStats } = await createFixture();
  await playSquadGames(3, {});

  const stats = await getStats();

  assert.equal(stats.topScorer, null);
});

test('moves the win when 11-10 is edited to 11-12', async () => {
  const { admin, playSquadGame, getStats } = await createFixture();
  const game = await playSquadGame({ scoreA: 11, scoreB: 10 });

  await sendEvents(admin, game, [buildTeamEvent('B', 2, { sequenceNumber: 3 })]);

  const { contributors } = await getStats();
  assert.deepEqual(
    contributors.map(({ user, winCount }) => `${user.displayName} ${winCount}`),
    ['Ben 1', 'Zoe 0'],
  );
});
