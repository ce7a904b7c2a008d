import assert from 'node:assert/strict';
import { test } from 'node:test';
import { createFriendship, createUserPair } from '../support/friends.ts';
import { playGame, startGame } from '../support/games.ts';
import { createSquad } from '../support/squads.ts';
import { startTestServer } from '../support/testServer.ts';

const server = await startTestServer();

const GAME_HEADERS =
  '"Date","Sport","Squad","Hosted","Result","Team","Team score","Opponent score","Minutes","Teammates","Opponents","My points"';

async function exportGames(user, query = '') {
  const { body } = await user.get(`/me/games.csv?${query}`);
  const [header, ...rows] = new TextDecoder().decode(body).trimEnd().split('\r\n');
  return { header, rows };
}

async function exportRowWithGuest(guestName) {
  const user = await server.createUser();
  await playGame(user, { teamB: [guestName] });
  return (await exportGames(user)).rows[0];
}

test('is sent as a CSV attachment', async () => {
  const user = await server.createUser();

  const { headers } = await user.get('/me/games.csv');

  assert.equal(headers['content-type'], 'text/csv; charset=utf-8');
  assert.equal(headers['content-disposition'], 'attachment; filename="runback-games.csv"');
});

test('starts with a UTF-8 byte order mark', async () => {
  const user = await server.createUser();

  const { body } = await user.get('/me/games.csv');

  assert.equal(body.subarray(0, 3).toString('hex'), 'efbbbf');
});

test('has only the header for a user without games', async () => {
  assert.deepEqual(await exportGames(await server.createUser()), { header: GAME_HEADERS, rows: [] });
});

test("writes a played game from the user's side, with the stats of its sport", async () => {
  const host = await server.createUser({ displayName: 'Sam Okafor' });
  const user = await server.createUser();
  const squad = await createSquad(host, { members: [user], name: 'Early Dinks' });
  const teams = { teamA: [host, 'Ana'], teamB: [user, 'Big Mike'] };
  await playGame(host, { sport: 'pickleball', squadId: squad.id, ...teams, scoreA: 1, stats: [[user, 'ace', 3]] });

  assert.deepEqual(await exportGames(user), {
    header: `${GAME_HEADERS},"Point","Ace","Side out won","Service fault"`,
    rows: [
      '"2027-01-08 18:00","Pickleball","Early Dinks","No","Win","B",3,1,10,"Big Mike","Ana, Sam Okafor",3,0,3,0,0',
    ],
  });
});

test('writes a game that the user only hosted without stats', async () => {
  const user = await server.createUser();
  await playGame(user, { sport: 'pickleball', teamA: ['Ana'], teamB: ['Ben'], scoreA: 9, scoreB: 11 });

  assert.deepEqual((await exportGames(user)).rows, [
    '"2027-01-08 18:00","Pickleball",,"Yes","Did not play","A",9,11,10,"Ana","Ben",,,,,',
  ]);
});

test('lists the newest game first', async () => {
  const user = await server.createUser();
  await playGame(user, { startedAt: '2026-01-01T18:00:00Z' });
  await playGame(user, { startedAt: '2026-06-01T18:00:00Z' });

  assert.match((await exportGames(user)).rows[0], /^"2026-06-01 18:00"/);
});

test('omits a live game', async () => {
  const user = await server.createUser();
  await startGame(user);

  assert.deepEqual((await exportGames(user)).rows, []);
});

test("omits a friend's game", async () => {
  const [user, friend] = await createUserPair(server);
  await createFriendship(user, friend);
  await playGame(friend);

  assert.deepEqual((await exportGames(user)).rows, []);
});

test('omits the name of a squad that the user is not a member of', async () => {
  const [user, host] = await createUserPair(server);
  const squad = await createSquad(host);
  await playGame(host, { squadId: squad.id, teamB: [user] });

  assert.match((await exportGames(user)).rows[0], /"Basketball",,"No"/);
});

test('writes a deleted user as Former player', async () => {
  const [user, opponent] = await createUserPair(server);
  await playGame(user, { teamB: [opponent] });
  await opponent.delete('/me');

  assert.match((await exportGames(user)).rows[0], /,"Former player",/);
});

test('escapes a guest name that a spreadsheet would evaluate', async () => {
  assert.match(await exportRowWithGuest('=1+1'), /,"'=1\+1",/);
});

test('keeps accents, commas and quotes in one cell', async () => {
  assert.match(await exportRowWithGuest('Jokić, "Joker"'), /,"Jokić, ""Joker""",/);
});

test('writes start times in the requested time zone', async () => {
  const user = await server.createUser();
  await playGame(user, { startedAt: '2026-07-01T04:00:00Z' });

  const { rows } = await exportGames(user, 'timeZone=America/Los_Angeles');

  assert.match(rows[0], /^"2026-06-30 21:00"/);
});

test('writes start times at the requested UTC offset', async () => {
  const user = await server.createUser();
  await playGame(user, { startedAt: '2026-07-01T04:00:00Z' });

  const { rows } = await exportGames(user, 'timeZone=GMT%2B05:30');

  assert.match(rows[0], /^"2026-07-01 09:30"/);
});

test('rejects an unknown time zone', async () => {
  const user = await server.createUser();

  const response = await user.get('/me/games.csv?timeZone=Mars/Olympus');

  assert.deepEqual(Object.keys(response.body.fieldErrors), ['timeZone']);
});
