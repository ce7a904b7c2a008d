import assert from 'node:assert/strict';
import { test } from 'node:test';
import { DAY_MS } from '../../src/lib/clock.ts';
import { getCareer } from '../support/careers.ts';
import { buildGuest, getGame, listGames, playGame, startGame } from '../support/games.ts';
import { acceptGuestLink, createGuestFixture, createGuestLink } from '../support/guestLinks.ts';
import { createSquadFixture } from '../support/runs.ts';
import { endSeason, getSeason, startSeason } from '../support/seasons.ts';
import { createSquad } from '../support/squads.ts';
import { startTestServer } from '../support/testServer.ts';

const server = await startTestServer();

async function linkGuest(host, guest, recipient) {
  return (await acceptGuestLink(recipient, await createGuestLink(host, guest, recipient))).body;
}

test('gives a guest who played twice 2 career games, also after the edit window', async () => {
  const { host, friend, guest } = await createGuestFixture(server);
  await playGame(host, { teamB: [guest], stats: [[guest, 'three_pointer']] });
  server.clock.advanceTime(30 * DAY_MS);

  await linkGuest(host, guest, friend);

  const [{ gameCount, winCount, pointsPerGame }] = (await getCareer(friend)).splits;
  assert.deepEqual({ gameCount, winCount, pointsPerGame }, { gameCount: 2, winCount: 2, pointsPerGame: 2.5 });
});

test('moves no game before the offer is accepted', async () => {
  const { host, friend, guest } = await createGuestFixture(server);

  await createGuestLink(host, guest, friend);

  assert.deepEqual(await listGames(friend), []);
});

test('answers a repeated acceptance with the same game count', async () => {
  const { host, friend, guest } = await createGuestFixture(server);
  const link = await linkGuest(host, guest, friend);

  const { body } = await acceptGuestLink(friend, link);

  assert.deepEqual([body.status, body.gameCount], ['accepted', 1]);
});

test('skips a game that already has the recipient', async () => {
  const { host, friend, guest } = await createGuestFixture(server);
  const sharedGame = await playGame(host, { teamA: [friend], teamB: [guest] });

  const link = await linkGuest(host, guest, friend);

  assert.equal(link.gameCount, 1);
  assert.deepEqual(await getGame(host, sharedGame), sharedGame);
});

test('moves a live game', async () => {
  const { host, friend, guest } = await createGuestFixture(server);
  const liveGame = await startGame(host, { teamB: [guest] });

  await linkGuest(host, guest, friend);

  assert.equal((await listGames(friend, 'status=live'))[0].id, liveGame.id);
});

test("moves another host's game only when it belongs to a squad of the sender", async () => {
  const { host, friend, guest, game } = await createGuestFixture(server);
  const otherHost = await server.createUser();
  const squad = await createSquad(otherHost, { members: [host] });
  const squadGame = await playGame(otherHost, { squadId: squad.id, teamB: [guest], startedAt: '2027-01-01T10:00:00Z' });
  await playGame(otherHost, { teamB: [guest] });

  await linkGuest(host, guest, friend);

  assert.deepEqual(
    (await listGames(friend)).map(item => item.id),
    [game.id, squadGame.id],
  );
});

test('leaves another guest of the same name unchanged', async () => {
  const { host, friend, guest } = await createGuestFixture(server);
  const otherGame = await playGame(host, { teamB: [buildGuest('Big Mike')] });

  await linkGuest(host, guest, friend);

  assert.deepEqual(await getGame(host, otherGame), otherGame);
});

async function createSeasonWithGuest() {
  const { admin, ana, squad } = await createSquadFixture(server);
  const guest = buildGuest();
  const season = await startSeason(admin, squad);
  await playGame(admin, { squadId: squad.id, teamB: [guest], scoreB: 1 });
  return { admin, ana, guest, season };
}

async function listStandingNames(viewer, season) {
  return (await getSeason(viewer, season)).standings.map(standing => standing.user.displayName);
}

test('adds the recipient to the standings of an active season', async () => {
  const { admin, ana, guest, season } = await createSeasonWithGuest();

  await linkGuest(admin, guest, ana);

  assert.deepEqual(await listStandingNames(ana, season), ['Ana', 'Admin']);
});

test('keeps the standings of an ended season', async () => {
  const { admin, ana, guest, season } = await createSeasonWithGuest();
  await endSeason(admin, season, admin);

  await linkGuest(admin, guest, ana);

  assert.deepEqual(await listStandingNames(ana, season), ['Admin']);
});

test("gives a guest's games to one recipient when offers from two hosts are accepted at once", async () => {
  const { admin, host, ana, ben, squad } = await createSquadFixture(server);
  const guest = buildGuest();
  await playGame(admin, { squadId: squad.id, teamB: [guest] });
  await playGame(host, { squadId: squad.id, teamB: [guest] });
  const links = [await createGuestLink(admin, guest, ana), await createGuestLink(host, guest, ben)];

  const responses = await Promise.all([acceptGuestLink(ana, links[0]), acceptGuestLink(ben, links[1])]);

  assert.deepEqual(responses.map(response => response.body.gameCount).sort(), [0, 2]);
});
