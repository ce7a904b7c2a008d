import assert from 'node:assert/strict';
import { test } from 'node:test';
import { getGame, playGame, startGame } from '../support/games.ts';
import { buildNewSeason, endSeason, getSeason, startSeason } from '../support/seasons.ts';
import { createSquad, createSquadWithMember } from '../support/squads.ts';
import { startTestServer } from '../support/testServer.ts';

const server = await startTestServer();

const JUNE_DATES = { startsOn: '2026-06-01', endsOn: '2026-06-30' };

test('rejects a second active season', async () => {
  const { admin, squad } = await createSquadWithMember(server);
  await startSeason(admin, squad);

  const response = await admin.post('/seasons', buildNewSeason(squad));

  assert.equal(response.body.code, 'season_already_active');
});

test('starts one of three concurrent seasons', async () => {
  const { admin, squad } = await createSquadWithMember(server);

  const responses = await Promise.all(Array.from({ length: 3 }, () => admin.post('/seasons', buildNewSeason(squad))));

  assert.deepEqual(responses.map(response => response.status).sort(), [201, 409, 409]);
});

test('answers a repeated start with the same season', async () => {
  const { admin, squad } = await createSquadWithMember(server);
  const season = await startSeason(admin, squad);

  const repeatedSeason = await startSeason(admin, squad, { id: season.id });

  assert.deepEqual(repeatedSeason, season);
});

test("rejects the id of another squad's season", async () => {
  const { admin, member, squad } = await createSquadWithMember(server);
  const season = await startSeason(admin, squad);

  const response = await member.post('/seasons', buildNewSeason(await createSquad(member), { id: season.id }));

  assert.equal(response.body.code, 'id_in_use');
});

test('accepts a season of one day', async () => {
  const { admin, squad } = await createSquadWithMember(server);

  const response = await admin.post(
    '/seasons',
    buildNewSeason(squad, { startsOn: '2027-01-08', endsOn: '2027-01-08' }),
  );

  assert.equal(response.status, 201);
});

for (const [field, value] of [
  ['name', ' '],
  ['name', 'n'.repeat(41)],
  ['sport', 'cricket'],
  ['startsOn', '2026-02-30'],
  ['endsOn', '2026-11-30'],
]) {
  test(`rejects ${field} ${JSON.stringify(value)} and names the field`, async () => {
    const { admin, squad } = await createSquadWithMember(server);

    const response = await admin.post('/seasons', buildNewSeason(squad, { startsOn: '2026-12-01', [field]: value }));

    assert.deepEqual(Object.keys(response.body.fieldErrors), [field]);
  });
}

for (const [startedAt, expectedGameCount] of [
  ['2026-05-31T23:59:00-07:00', 0],
  ['2026-06-01T00:00:00-07:00', 1],
  ['2026-06-30T21:00:00-07:00', 1],
  ['2026-07-01T00:00:00-07:00', 0],
]) {
  test(`backfills ${expectedGameCount} into a June season in Los Angeles for a game at ${startedAt}`, async () => {
    const { admin, squad } = await createSquadWithMember(server, { timeZone: 'America/Los_Angeles' });
    await playGame(admin, { squadId: squad.id, startedAt });

    const season = await startSeason(admin, squad, JUNE_DATES);

    assert.equal(season.gameCount, expectedGameCount);
  });
}

test('counts a backfilled game in the standings', async () => {
  const { admin, squad } = await createSquadWithMember(server);
  await playGame(admin, { squadId: squad.id, scoreA: 1 });

  const season = await startSeason(admin, squad);

  assert.equal(season.standings[0].winCount, 1);
});

test("backfills only the season's sport", async () => {
  const { admin, squad } = await createSquadWithMember(server);
  const soccerGame = await playGame(admin, { squadId: squad.id, sport: 'soccer' });
  await playGame(admin, { squadId: squad.id, sport: 'basketball' });

  const season = await startSeason(admin, squad, { sport: 'soccer' });

  const { body } = await admin.get(`/games?seasonId=${season.id}`);
  assert.deepEqual(
    body.items.map(game => game.id),
    [soccerGame.id],
  );
});

test('does not backfill a live game', async () => {
  const { admin, squad } = await createSquadWithMember(server);
  await startGame(admin, { squadId: squad.id });

  const season = await startSeason(admin, squad);

  assert.equal(season.gameCount, 0);
});

test("does not backfill another squad's game", async () => {
  const { admin, squad } = await createSquadWithMember(server);
  await playGame(admin, { squadId: (await createSquad(admin)).id });

  const season = await startSeason(admin, squad);

  assert.equal(season.gameCount, 0);
});

test('leaves a game in its ended season when a new season overlaps it', async () => {
  const { admin, squad } = await createSquadWithMember(server);
  const endedSeason = await startSeason(admin, squad);
  const game = await playGame(admin, { squadId: squad.id });
  await endSeason(admin, endedSeason, admin);

  await startSeason(admin, squad);

  assert.equal((await getGame(admin, game)).seasonId, endedSeason.id);
});

test('adds a game whose date enters the active season with a new time zone', async () => {
  const { admin, squad } = await createSquadWithMember(server, { timeZone: 'UTC' });
  const season = await startSeason(admin, squad, JUNE_DATES);
  await playGame(admin, { squadId: squad.id, startedAt: '2026-06-30T21:00:00-07:00' });

  await admin.patch(`/squads/${squad.id}`, { timeZone: 'America/Los_Angeles' });

  assert.equal((await getSeason(admin, season)).gameCount, 1);
});

test('drops a game whose date leaves the active season with a new time zone', async () => {
  const { admin, squad } = await createSquadWithMember(server, { timeZone: 'America/Los_Angeles' });
  const season = await startSeason(admin, squad, JUNE_DATES);
  await playGame(admin, { squadId: squad.id, startedAt: '2026-06-30T21:00:00-07:00' });

  await admin.patch(`/squads/${squad.id}`, { timeZone: 'UTC' });

  assert.deepEqual((await getSeason(admin, season)).standings, []);
});
