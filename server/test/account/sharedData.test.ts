import assert from 'node:assert/strict';
import { test } from 'node:test';
import { DAY_MS } from '../../src/lib/clock.ts';
import { getCareer } from '../support/careers.ts';
import { createUserPair } from '../support/friends.ts';
import { buildTeamEvent, getGame, playGame, sendEvents, startGame } from '../support/games.ts';
import { createHighlight, getHighlight } from '../support/highlights.ts';
import { createRun, createRunFixture, getRun, listNotifiedNames, setRsvp } from '../support/runs.ts';
import { createSquad } from '../support/squads.ts';
import { startTestServer } from '../support/testServer.ts';

const server = await startTestServer();

/** The user hosts a game and beats the opponent 5-2. */
async function playGameAgainstOpponent() {
  const [user, opponent] = await createUserPair(server);
  const stats = [
    [user, 'three_pointer'],
    [user, 'two_pointer'],
    [opponent, 'two_pointer'],
  ];
  return { user, opponent, game: await playGame(user, { teamB: [opponent], stats }) };
}

test('keeps the score and the winner of a game that the deleted user hosted', async () => {
  const { user, opponent, game } = await playGameAgainstOpponent();

  await user.delete('/me');

  const { scoreA, scoreB, winner } = await getGame(opponent, game);
  assert.deepEqual([scoreA, scoreB, winner], [5, 2, 'A']);
});

test("anonymizes the deleted user's player row", async () => {
  const { user, opponent, game } = await playGameAgainstOpponent();

  await user.delete('/me');

  const [player] = (await getGame(opponent, game)).players;
  assert.deepEqual([player.isDeletedUser, player.user, player.guestName], [true, null, null]);
});

test("leaves another player's career unchanged", async () => {
  const { user, opponent } = await playGameAgainstOpponent();
  await startGame(user, { teamB: [opponent] });
  const expectedCareer = await getCareer(opponent);

  await user.delete('/me');

  assert.deepEqual(await getCareer(opponent), expectedCareer);
});

test("keeps another player's highlight, without the deleted user's tag", async () => {
  const { user, opponent, game } = await playGameAgainstOpponent();
  const highlight = await createHighlight(opponent, game, { taggedUsers: [user] });

  await user.delete('/me');

  assert.deepEqual((await getHighlight(opponent, highlight)).taggedUsers, []);
});

test('deletes a live game that the deleted user hosts', async () => {
  const [user, opponent] = await createUserPair(server);
  const game = await startGame(user, { teamB: [opponent] });
  await createHighlight(user, game);

  await user.delete('/me');

  assert.equal((await opponent.get(`/games/${game.id}`)).status, 404);
});

test('ends a hosted live game at its last event when another player has a highlight in it', async () => {
  const [user, opponent] = await createUserPair(server);
  const game = await startGame(user, { teamB: [opponent] });
  await sendEvents(user, game, [buildTeamEvent('B', 3, { atSec: 90 })]);
  await createHighlight(opponent, game);
  server.clock.advanceTime(DAY_MS);

  await user.delete('/me');

  const { status, scoreB, endedAt } = await getGame(opponent, game);
  assert.deepEqual([status, scoreB, endedAt], ['final', 3, '2027-01-08T18:01:30.000Z']);
});

test('keeps a game live when the deleted user only plays in it', async () => {
  const [user, host] = await createUserPair(server);
  const game = await startGame(host, { teamB: [user] });

  await user.delete('/me');

  assert.equal((await getGame(host, game)).status, 'live');
});

test("promotes the earliest member when the deleted user was the squad's last admin", async () => {
  const [user, earliestMember] = await createUserPair(server);
  const squad = await createSquad(user, { members: [earliestMember] });
  server.clock.advanceTime(DAY_MS);
  const laterMember = await server.createUser();
  await laterMember.post('/squads/join', { inviteCode: squad.inviteCode });

  await user.delete('/me');

  assert.equal((await earliestMember.get(`/squads/${squad.id}`)).body.role, 'admin');
});

test('deletes a squad whose only member was the deleted user, and keeps its games', async () => {
  const [user, opponent] = await createUserPair(server);
  const squad = await createSquad(user);
  const run = await createRun(user, squad);
  const game = await playGame(user, { teamB: [opponent], squadId: squad.id, runId: run.id });

  await user.delete('/me');

  assert.equal((await getGame(opponent, game)).squadId, null);
});

test("cancels the deleted user's future run and notifies its attendees", async () => {
  const { host, ana, run } = await createRunFixture(server);
  await setRsvp(ana, run, 'going');

  await host.delete('/me');

  assert.equal((await getRun(ana, run)).status, 'cancelled');
  assert.deepEqual(await listNotifiedNames(server, run, 'run_cancelled'), ['Ana']);
});

test("removes the deleted user's RSVP and promotes the waitlisted player", async () => {
  const { host, ana, ben, run } = await createRunFixture(server, { capacity: 2 });
  await setRsvp(ana, run, 'going');
  await setRsvp(ben, run, 'going');

  await ana.delete('/me');
  await server.runPendingJobs();

  const { rsvps } = await getRun(host, run);
  assert.deepEqual(
    rsvps.map(rsvp => [rsvp.user.displayName, rsvp.waitlistPosition]),
    [
      ['Host', null],
      ['Ben', null],
    ],
  );
});
