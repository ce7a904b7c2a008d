import assert from 'node:assert/strict';
import { test } from 'node:test';
import { createEventAppender } from '../../src/routes/games/eventService.ts';
import { lockGames } from '../../src/routes/games/locks.ts';
import {
  buildNewGame,
  buildPlayerEvent,
  buildTeamEvent,
  deleteEvent,
  finalizeGame,
  getGame,
  getScore,
  listGames,
  listResultRows,
  playGame,
  sendEvents,
  startGame,
  updateGame,
} from '../support/games.ts';
import { createRun } from '../support/runs.ts';
import { getSeason, startSeason } from '../support/seasons.ts';
import { createSquad } from '../support/squads.ts';
import { START_TIME, startTestServer } from '../support/testServer.ts';

const server = await startTestServer();

function runConcurrently(count, callback) {
  return Promise.all(Array.from({ length: count }, (_, index) => callback(index)));
}

function swapTeams(game) {
  return game.players.map(player => ({ ...player, team: { A: 'B', B: 'A' }[player.team] }));
}

function sumPoints(events) {
  return events.reduce((sum, event) => sum + event.points, 0);
}

/** The result rows that the events of a basketball game without team events must give. */
function recountResultRows({ players, events }) {
  return players.map(player => {
    const margin = 2 * sumPoints(events.filter(event => event.team === player.team)) - sumPoints(events);
    const playerEvents = events.filter(event => event.playerRef === player.id);
    const countStat = statKey => playerEvents.filter(event => event.statKey === statKey).length;
    return {
      outcome: ['loss', 'tie', 'win'][Math.sign(margin) + 1],
      points: sumPoints(playerEvents),
      statCounts: Object.fromEntries(playerEvents.map(({ statKey }) => [statKey, countStat(statKey)])),
      countsTowardAverages: true,
    };
  });
}

test('fifty games that share players equal a recount after they are ended and edited at once', async () => {
  const users = await runConcurrently(5, () => server.createUser());
  const [admin, ...members] = users;
  const squads = await runConcurrently(2, () => createSquad(admin, { members }));
  const seasons = await runConcurrently(2, index => startSeason(admin, squads[index]));
  const runs = await runConcurrently(2, index => createRun(admin, squads[index]));
  const getParents = index => ({ squadId: squads[index % 2].id, runId: runs[index % 2].id });
  const games = await runConcurrently(50, async index => {
    const host = users[index % 5];
    const game = await startGame(host, { ...getParents(index), teamB: users.toSpliced(index % 5, 1) });
    await sendEvents(
      host,
      game,
      game.players.map(player => buildPlayerEvent(player, 'one_pointer')),
    );
    return getGame(host, game);
  });

  const responses = await runConcurrently(50, index => {
    const [host, game] = [users[index % 5], games[index]];
    return Promise.all([
      host.post(`/games/${game.id}/final`, { endedAt: START_TIME, elapsedSec: 600 }),
      updateGame(host, game, { ...getParents(index + 1), players: swapTeams(game) }),
      deleteEvent(host, game, game.events[0]),
      sendEvents(host, game, [buildPlayerEvent(game.players[index % 2], 'three_pointer')]),
    ]);
  });

  for (const [index, { id }] of games.entries()) {
    const game = await getGame(admin, { id });
    assert.deepEqual(
      responses[index].map(response => response.status),
      [200, 200, 204, 204],
    );
    assert.deepEqual([game.scoreA + game.scoreB, game.seasonId], [7, seasons[(index + 1) % 2].id]);
    assert.deepEqual(await listResultRows(server, game), recountResultRows(game));
  }
});

test('credits the new team with events that race with a change of team', async () => {
  const host = await server.createUser();
  const game = await startGame(host);
  const scoreTenPoints = async () => {
    for (let count = 0; count < 10; count++) {
      await sendEvents(host, game, [buildPlayerEvent(game.players[0], 'one_pointer')]);
    }
  };

  await Promise.all([runConcurrently(4, scoreTenPoints), updateGame(host, game, { players: swapTeams(game) })]);

  assert.deepEqual(await getScore(host, game), [0, 40]);
});

test('counts an event once when its retries arrive together', async () => {
  const host = await server.createUser();
  const game = await startGame(host);
  const events = [buildTeamEvent('A', 2)];

  await runConcurrently(8, () => sendEvents(host, game, events));

  assert.deepEqual(await getScore(host, game), [2, 0]);
});

test("rejects a player's events that arrive together with the host's", async () => {
  const [host, player] = await runConcurrently(2, () => server.createUser());
  const game = await startGame(host, { teamB: [player] });
  const requests = [
    { gameId: game.id, userId: host.id, events: [buildTeamEvent('A', 2)] },
    { gameId: game.id, userId: player.id, events: [buildTeamEvent('B', 3)] },
  ];

  const results = await Promise.allSettled(requests.map(createEventAppender(server.dependencies)));

  assert.deepEqual([results[1].reason.code, await getScore(host, game)], ['host_required', [2, 0]]);
});

test('accepts events that arrive together with invalid events of another game', async () => {
  const host = await server.createUser();
  const [game, otherGame] = await runConcurrently(2, () => startGame(host));
  const requests = [
    { gameId: game.id, userId: host.id, events: [buildTeamEvent('A', 2)] },
    {
      gameId: otherGame.id,
      userId: host.id,
      events: [buildTeamEvent('B', 3), buildPlayerEvent(game.players[0], 'steal')],
    },
  ];

  await Promise.allSettled(requests.map(createEventAppender(server.dependencies)));

  assert.deepEqual(
    [await getScore(host, game), await getScore(host, otherGame)],
    [
      [2, 0],
      [0, 0],
    ],
  );
});

test('stores events that arrive together with those of a locked game, while it is locked', async () => {
  const host = await server.createUser();
  const [game, lockedGame] = await runConcurrently(2, () => startGame(host));
  const requests = [game, lockedGame].map(({ id }) => ({
    gameId: id,
    userId: host.id,
    events: [buildTeamEvent('A', 2)],
  }));

  const { score, pendingAppend } = await server.dependencies.database.runTransaction(async transaction => {
    await lockGames(transaction, [lockedGame.id]);
    const appends = requests.map(createEventAppender(server.dependencies));
    await appends[0];
    return { score: await getScore(host, game), pendingAppend: appends[1] };
  });
  await pendingAppend;

  assert.deepEqual(score, [2, 0]);
});

test('accepts every one of several simultaneous creations of one game', async () => {
  const host = await server.createUser();
  const newGame = buildNewGame(host);

  const responses = await runConcurrently(3, () => host.post('/games', newGame));

  assert.deepEqual(
    responses.map(response => response.status),
    [201, 201, 201],
  );
});

test('leaves no game when its creation races with its deletion', async () => {
  const host = await server.createUser();

  await runConcurrently(10, () => {
    const newGame = buildNewGame(host);
    return Promise.all([host.post('/games', newGame), host.delete(`/games/${newGame.id}`)]);
  });

  assert.deepEqual(await listGames(host), []);
});

test('loses no game when results race with the start of a season', async () => {
  const host = await server.createUser();
  const squad = await createSquad(host);
  const games = await runConcurrently(8, () => startGame(host, { squadId: squad.id }));

  const [, season] = await Promise.all([
    runConcurrently(8, index => finalizeGame(host, games[index])),
    startSeason(host, squad),
  ]);

  assert.equal((await getSeason(host, season)).standings[0].gameCount, 8);
});

test('edits games while their players delete their accounts', async () => {
  const [host, ...players] = await runConcurrently(4, () => server.createUser());
  const games = await runConcurrently(5, () => playGame(host, { teamB: players }));
  const scoreFivePoints = async index => {
    for (let count = 0; count < 5; count++) {
      await sendEvents(host, games[index], [buildTeamEvent('A', 1)]);
    }
  };
  const deleteAccounts = async () => {
    for (const player of players) {
      await player.delete('/me');
    }
  };

  await Promise.all([runConcurrently(5, scoreFivePoints), deleteAccounts()]);

  for (const game of await runConcurrently(5, index => getGame(host, games[index]))) {
    assert.deepEqual([game.scoreA, game.players.filter(player => player.isDeletedUser).length], [5, 3]);
  }
});
