import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { test } from 'node:test';
import { getGame, playGame } from '../support/games.ts';
import { uploadImage } from '../support/images.ts';
import { startSeason } from '../support/seasons.ts';
import { createSquad, createSquadWithMember } from '../support/squads.ts';
import { startTestServer } from '../support/testServer.ts';

const server = await startTestServer();

function buildNewSquad(fields = {}) {
  return { id: randomUUID(), name: 'Tuesday Hoops', timeZone: 'UTC', ...fields };
}

test('makes the creator of a squad its admin', async () => {
  const user = await server.createUser();

  const response = await user.post('/squads', buildNewSquad());

  assert.equal(response.body.role, 'admin');
});

test('answers a repeated create with the same squad', async () => {
  const user = await server.createUser();
  const newSquad = buildNewSquad();

  const [first, second] = await Promise.all([user.post('/squads', newSquad), user.post('/squads', newSquad)]);

  assert.deepEqual([second.status, second.body], [201, first.body]);
});

test("rejects the id of another user's squad", async () => {
  const { member, squad } = await createSquadWithMember(server);

  const response = await member.post('/squads', buildNewSquad({ id: squad.id }));

  assert.equal(response.body.code, 'id_in_use');
});

for (const [field, value] of [
  ['name', 'FC'],
  ['name', 'n'.repeat(40)],
  ['timeZone', 'Asia/Kolkata'],
  ['timeZone', 'Asia/Calcutta'],
  ['timeZone', 'Europe/Kiev'],
  ['timeZone', 'America/Argentina/Buenos_Aires'],
  ['timeZone', 'America/Port-au-Prince'],
  ['timeZone', 'US/Pacific'],
  ['timeZone', 'Etc/GMT+5'],
  ['timeZone', 'Singapore'],
  ['timeZone', 'GMT'],
]) {
  test(`accepts ${field} ${value}`, async () => {
    const user = await server.createUser();

    const response = await user.post('/squads', buildNewSquad({ [field]: value }));

    assert.equal(response.body[field], value);
  });
}

for (const [timeZone, expectedTimeZone] of [
  ['GMT+05:30', 'Asia/Kolkata'],
  ['GMT+0545', 'Asia/Kathmandu'],
  ['GMT-08:00', 'Etc/GMT+8'],
  ['UTC+3', 'Etc/GMT-3'],
  ['+00:00', 'Etc/GMT-0'],
  ['EST5EDT', 'America/New_York'],
  ['CET', 'Europe/Brussels'],
  ['PRC', 'Asia/Shanghai'],
]) {
  test(`stores timeZone ${timeZone} as ${expectedTimeZone}`, async () => {
    const user = await server.createUser();

    const response = await user.post('/squads', buildNewSquad({ timeZone }));

    assert.equal(response.body.timeZone, expectedTimeZone);
  });
}

for (const [field, value] of [
  ['name', ' x '],
  ['name', 'n'.repeat(41)],
  ['timeZone', ''],
  ['timeZone', 'Mars/Olympus'],
  ['timeZone', 'GMT+15:00'],
  ['timeZone', 'GMT+05:17'],
  ['timeZone', 'Europe/Paris5'],
  ['timeZone', 'SystemV/EST5EDT'],
  ['timeZone', 'posix/Europe/Paris'],
  ['timeZone', 'UTC\0'],
]) {
  test(`rejects ${field} ${JSON.stringify(value)} and names the field`, async () => {
    const user = await server.createUser();

    const response = await user.post('/squads', buildNewSquad({ [field]: value }));

    assert.deepEqual(Object.keys(response.body.fieldErrors), [field]);
  });
}

test("lists the user's squads by name, with role and member count", async () => {
  const { admin, member } = await createSquadWithMember(server, { name: 'Tuesday Hoops' });
  await createSquad(member, { name: 'early Dinks' });
  await createSquad(admin, { name: 'Sunday Fives' });

  const response = await member.get('/squads');

  assert.deepEqual(
    response.body.items.map(({ name, role, memberCount }) => [name, role, memberCount]),
    [
      ['early Dinks', 'admin', 1],
      ['Tuesday Hoops', 'member', 2],
    ],
  );
});

test('has no sport before the first game', async () => {
  const squad = await createSquad(await server.createUser());

  assert.equal(squad.sport, null);
});

test('has the sport of the game that started last', async () => {
  const { admin, squad } = await createSquadWithMember(server);
  await playGame(admin, { squadId: squad.id, sport: 'soccer', startedAt: '2027-01-07T18:00:00Z' });
  await playGame(admin, { squadId: squad.id, sport: 'ultimate', startedAt: '2027-01-06T18:00:00Z' });

  const response = await admin.get(`/squads/${squad.id}`);

  assert.equal(response.body.sport, 'soccer');
});

test('renames a squad', async () => {
  const { admin, squad } = await createSquadWithMember(server);

  const response = await admin.patch(`/squads/${squad.id}`, { name: '  Friday   Hoops ' });

  assert.deepEqual(response.body, { ...squad, name: 'Friday Hoops' });
});

test('uses an uploaded image as the photo', async () => {
  const { admin, squad } = await createSquadWithMember(server);
  const { body: image } = await uploadImage(admin);

  const response = await admin.patch(`/squads/${squad.id}`, { photoImageId: image.id });

  assert.equal(response.body.photoUrl, image.url);
});

test('removes the photo', async () => {
  const admin = await server.createUser();
  const { body: image } = await uploadImage(admin);
  const { body: squad } = await admin.post('/squads', buildNewSquad({ photoImageId: image.id }));

  const response = await admin.patch(`/squads/${squad.id}`, { photoImageId: null });

  assert.deepEqual([squad.photoUrl, response.body.photoUrl], [image.url, null]);
});

test("rejects another user's image as the photo", async () => {
  const { admin, member, squad } = await createSquadWithMember(server);
  const { body: image } = await uploadImage(member);

  const response = await admin.patch(`/squads/${squad.id}`, { photoImageId: image.id });

  assert.deepEqual(Object.keys(response.body.fieldErrors), ['photoImageId']);
});

test('removes a deleted squad from the lists of its members', async () => {
  const { admin, member, squad } = await createSquadWithMember(server);

  await admin.delete(`/squads/${squad.id}`);

  assert.deepEqual((await member.get('/squads')).body.items, []);
});

test('detaches a game from its deleted squad and season', async () => {
  const { admin, squad } = await createSquadWithMember(server);
  await startSeason(admin, squad);
  const game = await playGame(admin, { squadId: squad.id });

  await admin.delete(`/squads/${squad.id}`);

  const { squadId, seasonId } = await getGame(admin, game);
  assert.deepEqual([squadId, seasonId], [null, null]);
});

test('keeps the games of a deleted squad in careers', async () => {
  const { admin, squad } = await createSquadWithMember(server);
  await playGame(admin, { squadId: squad.id, scoreA: 1 });

  await admin.delete(`/squads/${squad.id}`);

  assert.equal((await admin.get(`/users/${admin.id}/career`)).body.splits[0].winCount, 1);
});
