import assert from 'node:assert/strict';
import { test } from 'node:test';
import { getGame, playGame } from '../support/games.ts';
import { endSeason, getSeason, startSeason, updateSeason } from '../support/seasons.ts';
import { createSquadWithMember } from '../support/squads.ts';
import { startTestServer } from '../support/testServer.ts';

const server = await startTestServer();

/** The squad's only game is a basketball game that the admin won on 2026-12-15. */
async function createSeasonFixture(seasonFields = {}) {
  const { admin, squad } = await createSquadWithMember(server);
  const startedAt = '2026-12-15T18:00:00Z';
  const game = await playGame(admin, { squadId: squad.id, sport: 'basketball', startedAt, scoreA: 1 });
  return { admin, squad, game, season: await startSeason(admin, squad, seasonFields) };
}

for (const [field, value] of [
  ['name', 'Winter Cup'],
  ['sport', 'soccer'],
  ['startsOn', '2026-11-01'],
  ['endsOn', '2027-03-31'],
]) {
  test(`stores a new ${field}`, async () => {
    const { admin, season } = await createSeasonFixture();

    await updateSeason(admin, season, { [field]: value });

    assert.equal((await getSeason(admin, season))[field], value);
  });
}

test('keeps the fields that an update omits', async () => {
  const { admin, season } = await createSeasonFixture();
  await updateSeason(admin, season, { sport: 'soccer', endsOn: '2027-03-31' });

  const { body } = await updateSeason(admin, season, { name: 'Winter Cup' });

  assert.deepEqual([body.sport, body.startsOn, body.endsOn], ['soccer', '2026-12-01', '2027-03-31']);
});

test('stores both of two concurrent updates of different fields', async () => {
  const { admin, season } = await createSeasonFixture();

  await Promise.all([
    updateSeason(admin, season, { name: 'Winter Cup' }),
    updateSeason(admin, season, { endsOn: '2027-03-31' }),
  ]);

  const { name, endsOn } = await getSeason(admin, season);
  assert.deepEqual([name, endsOn], ['Winter Cup', '2027-03-31']);
});

test('rejects a startsOn after the stored endsOn', async () => {
  const { admin, season } = await createSeasonFixture();

  const response = await updateSeason(admin, season, { startsOn: '2027-03-01' });

  assert.equal(response.body.code, 'validation_failed');
});

test('rejects an endsOn before startsOn and names the field', async () => {
  const { admin, season } = await createSeasonFixture();

  const response = await updateSeason(admin, season, { startsOn: '2026-12-01', endsOn: '2026-11-30' });

  assert.deepEqual(Object.keys(response.body.fieldErrors), ['endsOn']);
});

for (const fields of [{ startsOn: '2026-12-16' }, { endsOn: '2026-12-14' }, { sport: 'soccer' }]) {
  test(`drops a game that does not fit ${JSON.stringify(fields)}`, async () => {
    const { admin, season } = await createSeasonFixture();

    const { body } = await updateSeason(admin, season, fields);

    assert.deepEqual([body.gameCount, body.standings], [0, []]);
  });
}

test('adds a game that the new dates include to the standings', async () => {
  const { admin, season } = await createSeasonFixture({ startsOn: '2027-01-01' });

  const response = await updateSeason(admin, season, { startsOn: '2026-12-15' });

  assert.equal(response.body.standings[0].winCount, 1);
});

test('adds a game of another sport when sport becomes null', async () => {
  const { admin, season } = await createSeasonFixture({ sport: 'soccer' });

  const response = await updateSeason(admin, season, { sport: null });

  assert.equal(response.body.gameCount, 1);
});

test('leaves a game in its ended season when the new dates include it', async () => {
  const { admin, squad, game, season: endedSeason } = await createSeasonFixture();
  await endSeason(admin, endedSeason, admin);
  const season = await startSeason(admin, squad, { startsOn: '2027-01-01' });

  await updateSeason(admin, season, { startsOn: '2026-12-01' });

  assert.equal((await getGame(admin, game)).seasonId, endedSeason.id);
});

test('rejects an update of an ended season', async () => {
  const { admin, season } = await createSeasonFixture();
  await endSeason(admin, season, admin);

  const response = await updateSeason(admin, season, { name: 'Winter Cup' });

  assert.equal(response.body.code, 'season_ended');
});
