import assert from 'node:assert/strict';
import { test } from 'node:test';
import { createUserPair } from '../support/friends.ts';
import { playGame } from '../support/games.ts';
import { endSeason, startSeason } from '../support/seasons.ts';
import { createSquad } from '../support/squads.ts';
import { startTestServer } from '../support/testServer.ts';

const server = await startTestServer();

async function createEndedSeason() {
  const [champion, member] = await createUserPair(server);
  const squad = await createSquad(champion, { members: [member] });
  const season = await startSeason(champion, squad, { sport: 'basketball' });
  await playGame(champion, { squadId: squad.id, teamB: [member], scoreA: 11 });
  await endSeason(champion, season, champion);
  return { champion, member, squad, season };
}

async function listTitles(viewer, user) {
  return (await viewer.get(`/users/${user.id}`)).body.titles;
}

test('names the season and the squad of a title to a member of that squad', async () => {
  const { champion, member, squad, season } = await createEndedSeason();

  const [title] = await listTitles(member, champion);

  assert.deepEqual(title.season, { id: season.id, name: 'Winter 2027', squadId: squad.id, squadName: 'Tuesday Hoops' });
});

test('shows only the sport and the dates of a title to a non-member', async () => {
  const { champion } = await createEndedSeason();

  assert.deepEqual(await listTitles(await server.createUser(), champion), [
    { sport: 'basketball', startsOn: '2026-12-01', endsOn: '2027-02-28', season: null },
  ]);
});

test('gives no title to the other players of the season', async () => {
  const { member } = await createEndedSeason();

  assert.deepEqual(await listTitles(member, member), []);
});
