import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { test } from 'node:test';
import { buildGuest, buildTeamEvent, playGame, sendEvents } from '../support/games.ts';
import { listNotificationKinds } from '../support/notifications.ts';
import { endSeason, getSeason, startSeason } from '../support/seasons.ts';
import { createSquadWithMember } from '../support/squads.ts';
import { startTestServer } from '../support/testServer.ts';

const server = await startTestServer();

/** In the season's only game the member, Ben, beats the admin, Zoe, 11-10. */
async function createSeasonWithGame() {
  const { admin, member, squad } = await createSquadWithMember(server);
  const game = await playGame(admin, { squadId: squad.id, teamB: [member], scoreA: 10, scoreB: 11 });
  return { admin, member, squad, game, season: await startSeason(admin, squad) };
}

test('stores the standings that the season had', async () => {
  const { admin, member, season } = await createSeasonWithGame();

  const response = await endSeason(admin, season, member);

  assert.deepEqual(response.body.standings, season.standings);
});

test("lists an ended season with its champion's record", async () => {
  const { admin, member, squad, season } = await createSeasonWithGame();
  await endSeason(admin, season, member);

  const response = await member.get(`/squads/${squad.id}/seasons`);

  assert.deepEqual(response.body.items[0].champion, {
    rank: 1,
    user: { id: member.id, handle: member.handle, displayName: 'Ben', avatarUrl: null },
    gameCount: 1,
    winCount: 1,
    lossCount: 0,
    tieCount: 0,
    winPercentage: 100,
  });
});

test('lists the active season first, then the most recent', async () => {
  const { admin, squad } = await createSquadWithMember(server);
  await endSeason(admin, await startSeason(admin, squad, { name: 'Summer', startsOn: '2026-06-01' }));
  await endSeason(admin, await startSeason(admin, squad, { name: 'Fall', startsOn: '2026-09-01' }));
  await startSeason(admin, squad, { name: 'All year', startsOn: '2026-01-01' });

  const response = await admin.get(`/squads/${squad.id}/seasons`);

  assert.deepEqual(
    response.body.items.map(season => season.name),
    ['All year', 'Fall', 'Summer'],
  );
});

test('leaves the squad without an active season', async () => {
  const { admin, member, squad, season } = await createSeasonWithGame();

  await endSeason(admin, season, member);

  assert.deepEqual((await admin.get(`/squads/${squad.id}/active-season`)).body, { season: null });
});

test('accepts a champion who is not the leader', async () => {
  const { admin, season } = await createSeasonWithGame();

  const response = await endSeason(admin, season, admin);

  assert.equal(response.body.champion.rank, 2);
});

test('rejects a champion who is not in the standings', async () => {
  const { admin, season } = await createSeasonWithGame();

  const response = await endSeason(admin, season, await server.createUser());

  assert.deepEqual(Object.keys(response.body.fieldErrors), ['championUserId']);
});

test('requires a champion when the season has standings', async () => {
  const { admin, season } = await createSeasonWithGame();

  const response = await endSeason(admin, season, null);

  assert.deepEqual(Object.keys(response.body.fieldErrors), ['championUserId']);
});

test('keeps the season active after a rejected champion', async () => {
  const { admin, season } = await createSeasonWithGame();

  await endSeason(admin, season, null);

  assert.equal((await getSeason(admin, season)).status, 'active');
});

test('ends a season that only guests played without a champion', async () => {
  const { admin, squad } = await createSquadWithMember(server);
  await playGame(admin, { squadId: squad.id, teamA: ['Big Mike'] });

  const { body } = await endSeason(admin, await startSeason(admin, squad), null);

  assert.deepEqual([body.status, body.champion], ['ended', null]);
});

test('answers a repeated end with the same season', async () => {
  const { admin, member, season } = await createSeasonWithGame();
  const { body: endedSeason } = await endSeason(admin, season, member);

  const response = await endSeason(admin, season, member);

  assert.deepEqual([response.status, response.body], [200, endedSeason]);
});

test('rejects another champion for an ended season', async () => {
  const { admin, member, season } = await createSeasonWithGame();
  await endSeason(admin, season, member);

  const response = await endSeason(admin, season, admin);

  assert.equal(response.body.code, 'season_ended');
});

test('notifies a member of the champion once when the end is sent twice concurrently', async () => {
  const { admin, member, season } = await createSeasonWithGame();

  await Promise.all([endSeason(admin, season, member), endSeason(admin, season, member)]);

  const kinds = await listNotificationKinds(member);
  assert.equal(kinds.filter(kind => kind === 'champion').length, 1);
});

test('does not change an ended season when its game is edited', async () => {
  const { admin, member, game, season } = await createSeasonWithGame();
  const { body: endedSeason } = await endSeason(admin, season, member);

  await sendEvents(admin, game, [buildTeamEvent('A', 2, { sequenceNumber: 3 })]);

  assert.deepEqual(await getSeason(admin, season), endedSeason);
});

test('does not change an ended season when its game is deleted', async () => {
  const { admin, member, game, season } = await createSeasonWithGame();
  const { body: endedSeason } = await endSeason(admin, season, member);

  await admin.delete(`/games/${game.id}`);

  assert.deepEqual(await getSeason(admin, season), endedSeason);
});

test('does not change an ended season when its guest is linked to a user', async () => {
  const { admin, member, squad } = await createSquadWithMember(server);
  const guest = buildGuest();
  await playGame(admin, { squadId: squad.id, teamB: [guest], scoreB: 11 });
  const { body: endedSeason } = await endSeason(admin, await startSeason(admin, squad), admin);
  const { body: link } = await admin.post('/guest-links', {
    id: randomUUID(),
    guestId: guest.guestId,
    userId: member.id,
  });

  const response = await member.post(`/guest-links/${link.id}/accept`);

  assert.equal(response.status, 200);
  assert.deepEqual(await getSeason(admin, endedSeason), endedSeason);
});

test("keeps a deleted user's stored standing without the user", async () => {
  const { admin, member, season } = await createSeasonWithGame();
  await endSeason(admin, season, admin);

  await member.delete('/me');

  const { standings } = await getSeason(admin, season);
  assert.deepEqual(standings[0], { ...season.standings[0], user: null });
});

test("keeps a deleted champion's record without the user", async () => {
  const { admin, member, season } = await createSeasonWithGame();
  const { body: endedSeason } = await endSeason(admin, season, member);

  await member.delete('/me');

  assert.deepEqual((await getSeason(admin, season)).champion, { ...endedSeason.champion, user: null });
});
