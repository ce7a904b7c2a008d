import assert from 'node:assert/strict';
import { test } from 'node:test';
import { buildGuest, playGame, startGame } from '../support/games.ts';
import { createRunFixture } from '../support/runs.ts';
import { startTestServer } from '../support/testServer.ts';

const server = await startTestServer();

async function getRecap(user, run) {
  return (await user.get(`/runs/${run.id}/recap`)).body;
}

function formatPlayer({ user, guestName, winCount, lossCount, tieCount, points }) {
  return `${user?.displayName ?? guestName} ${winCount}-${lossCount}-${tieCount}, ${points} points`;
}

test('is empty for a run without a final game', async () => {
  const { run, squad, host } = await createRunFixture(server);
  await startGame(host, { runId: run.id });
  await playGame(host, { squadId: squad.id });

  assert.deepEqual(await getRecap(host, run), { games: [], players: [], topScorers: [] });
});

test('lists the games in order of play', async () => {
  const { run, host, ana } = await createRunFixture(server);
  await playGame(host, { runId: run.id, startedAt: '2027-01-08T17:30:00Z', scoreA: 7 });
  await playGame(host, { runId: run.id, startedAt: '2027-01-08T17:00:00Z', scoreA: 11 });

  const { games } = await getRecap(ana, run);

  assert.deepEqual(
    games.map(game => game.scoreA),
    [11, 7],
  );
});

test('totals the record and the points of each user and guest, best record first', async () => {
  const { run, host, ana } = await createRunFixture(server);
  const mike = buildGuest('Mike');
  await playGame(host, { runId: run.id, teamA: [host, mike], teamB: [ana], stats: [[mike, 'three_pointer']] });
  await playGame(host, {
    runId: run.id,
    teamA: [ana, mike],
    teamB: [host],
    stats: [
      [mike, 'two_pointer'],
      [ana, 'one_pointer'],
    ],
  });
  await playGame(host, { runId: run.id, teamA: [ana], teamB: [host] });

  const { players } = await getRecap(host, run);

  assert.deepEqual(players.map(formatPlayer), ['Mike 2-0-0, 5 points', 'Ana 1-1-1, 1 points', 'Host 1-1-1, 0 points']);
});

test('keeps two guests with the same name apart', async () => {
  const { run, host } = await createRunFixture(server);
  await playGame(host, { runId: run.id, teamA: ['Mike'], teamB: ['Mike'], scoreA: 1 });

  const { players } = await getRecap(host, run);

  assert.deepEqual(players.map(formatPlayer), ['Mike 1-0-0, 0 points', 'Mike 0-1-0, 0 points']);
});

for (const [description, anaShotCount, benShotCount, expected] of [
  ['the player with the most points, also on the losing team', 1, 2, ['Ben']],
  ['every player who is tied on the most points', 2, 2, ['Ana', 'Ben']],
  ['nobody when only team points were scored', 0, 0, []],
]) {
  test(`names as top scorer ${description}`, async () => {
    const { run, host, ana, ben } = await createRunFixture(server);
    const stats = [
      [ana, 'two_pointer', anaShotCount],
      [ben, 'two_pointer', benShotCount],
    ];
    await playGame(host, { runId: run.id, teamA: [ana], teamB: [ben], stats, scoreA: 10 });

    const { topScorers } = await getRecap(host, run);

    assert.deepEqual(
      topScorers.map(player => player.user.displayName),
      expected,
    );
  });
}
