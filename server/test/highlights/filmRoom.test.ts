import assert from 'node:assert/strict';
import { test } from 'node:test';
import { blockUser } from '../support/friends.ts';
import { playGame } from '../support/games.ts';
import { createHighlight, createPendingHighlight } from '../support/highlights.ts';
import { listIdsByPage, listItemIds } from '../support/pages.ts';
import { subscribeToPro } from '../support/purchases.ts';
import { startTestServer } from '../support/testServer.ts';

const server = await startTestServer();
const maya = await server.createUser({ handle: 'maya' });
const sam = await server.createUser({ handle: 'sam' });
const blockedUser = await server.createUser();
await subscribeToPro(maya, { expiresAt: '2027-02-01T00:00:00Z' });

const teamB = [sam, blockedUser];
const basketballGame = await playGame(maya, { teamB, sport: 'basketball', startedAt: '2027-01-05T18:00:00Z' });
const soccerGame = await playGame(maya, { teamB, sport: 'soccer', startedAt: '2027-01-06T18:00:00Z', scoreA: 1 });

const layup = await createHighlight(maya, basketballGame, { recordedAt: '2027-01-05T18:01:00Z', taggedUsers: [sam] });
const dunk = await createHighlight(sam, basketballGame, { recordedAt: '2027-01-05T18:02:00Z', taggedUsers: [maya] });
const goal = await createHighlight(maya, soccerGame, { recordedAt: '2027-01-06T18:01:00Z', taggedUsers: [sam] });

// None of these three belongs in maya's Film Room.
await createHighlight(sam, soccerGame, { taggedUsers: [sam] });
await createPendingHighlight(maya, soccerGame);
await createHighlight(blockedUser, soccerGame, { taggedUsers: [maya] });
await blockUser(maya, blockedUser);

test('pages the highlights that the user uploaded or is tagged in, newest first', async () => {
  assert.deepEqual(await listIdsByPage(maya, '/film-room?limit=2'), [[goal.id, dunk.id], [layup.id]]);
});

test('filters by sport', async () => {
  assert.deepEqual(await listItemIds(maya, '/film-room?sport=soccer'), [goal.id]);
});

test('filters by game', async () => {
  assert.deepEqual(await listItemIds(maya, `/film-room?gameId=${basketballGame.id}`), [dunk.id, layup.id]);
});

test('filters by tagged player, without the highlights that the player only uploaded', async () => {
  assert.deepEqual(await listItemIds(maya, `/film-room?taggedUserId=${sam.id}`), [goal.id, layup.id]);
});

test('combines filters', async () => {
  assert.deepEqual(await listItemIds(maya, `/film-room?sport=basketball&taggedUserId=${sam.id}`), [layup.id]);
});

test('counts the highlights of each sport', async () => {
  const { body } = await maya.get('/film-room/filters');

  assert.deepEqual(body.sports, [
    { sport: 'basketball', highlightCount: 2 },
    { sport: 'soccer', highlightCount: 1 },
  ]);
});

test('counts the highlights of each tagged player', async () => {
  const { body } = await maya.get('/film-room/filters');

  const options = body.taggedUsers.map(({ user, highlightCount }) => `${user.handle} ${highlightCount}`);
  assert.deepEqual(options, ['sam 2', 'maya 1']);
});

test('has no filter options for a user without highlights', async () => {
  const user = await server.createUser();
  await subscribeToPro(user);

  const { body } = await user.get('/film-room/filters');

  assert.deepEqual(body, { sports: [], taggedUsers: [] });
});

test('pages the game options, newest first', async () => {
  assert.deepEqual(await listIdsByPage(maya, '/film-room/games?limit=1'), [[soccerGame.id], [basketballGame.id]]);
});

test('lists the game options of one sport with their highlight counts', async () => {
  const { body } = await maya.get('/film-room/games?sport=soccer');

  assert.deepEqual(body.items, [
    {
      id: soccerGame.id,
      sport: 'soccer',
      status: 'final',
      startedAt: '2027-01-06T18:00:00.000Z',
      scoreA: 1,
      scoreB: 0,
      squadName: null,
      highlightCount: 1,
    },
  ]);
});

test('answers pro_required after the subscription expires', async () => {
  server.clock.setTime('2027-02-01T00:00:00Z');

  const response = await maya.get('/film-room');

  assert.equal(response.body.code, 'pro_required');
});
