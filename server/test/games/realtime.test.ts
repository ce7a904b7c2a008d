import assert from 'node:assert/strict';
import { test } from 'node:test';
import sql from 'sql-template-tag';
import {
  buildPlayer,
  buildTeamEvent,
  finalizeGame,
  playGame,
  sendEvents,
  startGame,
  updateGame,
} from '../support/games.ts';
import { createRunFixture, createSquadFixture } from '../support/runs.ts';
import { startSeason } from '../support/seasons.ts';
import { startTestServer } from '../support/testServer.ts';

const server = await startTestServer();

/** Returns a function that lists the events of `type` that were published after this call. */
function recordEvents(context, type) {
  const { mock } = context.mock.method(server.dependencies.eventPublisher, 'publishEvent');
  return () => mock.calls.map(call => call.arguments[0]).filter(event => event.change.type === type);
}

async function listDraftedUserIds(game) {
  const rows = await server.dependencies.database.queryRows(
    sql`SELECT user_id AS "userId" FROM notifications WHERE kind = 'drafted' AND game_id = ${game.id}`,
  );
  return rows.map(row => row.userId).sort();
}

const changes = [
  ['an event', 'live', (host, game) => sendEvents(host, game, [buildTeamEvent('A', 1)])],
  ['an update', 'live', updateGame],
  ['the result', 'final', finalizeGame],
  ['the deletion', 'deleted', (host, game) => host.delete(`/games/${game.id}`)],
];

for (const [description, status, sendChange] of changes) {
  test(`publishes ${description} to the host, the players and the squad`, async context => {
    const { host, ana, squad } = await createSquadFixture(server);
    const game = await startGame(host, { squadId: squad.id, teamA: [ana] });
    const listEvents = recordEvents(context, 'game.updated');

    await sendChange(host, game);

    assert.deepEqual(
      listEvents().map(({ audience, change }) => [audience.squadId, new Set(audience.userIds), change]),
      [[squad.id, new Set([host.id, ana.id]), { type: 'game.updated', gameId: game.id, status }]],
    );
  });
}

test('publishes a new game', async context => {
  const host = await server.createUser();
  const listEvents = recordEvents(context, 'game.updated');

  const game = await startGame(host);

  assert.deepEqual(listEvents()[0].change, { type: 'game.updated', gameId: game.id, status: 'live' });
});

test('publishes nothing for a repeated event', async context => {
  const host = await server.createUser();
  const game = await startGame(host);
  const events = [buildTeamEvent('A', 1)];
  await sendEvents(host, game, events);
  const listEvents = recordEvents(context, 'game.updated');

  await sendEvents(host, game, events);

  assert.deepEqual(listEvents(), []);
});

test('publishes an update to the player and the squad that it removes', async context => {
  const { host, ana, squad } = await createSquadFixture(server);
  const game = await startGame(host, { squadId: squad.id, teamA: [ana, host] });
  const listEvents = recordEvents(context, 'game.updated');

  await updateGame(host, game, { squadId: null, players: game.players.slice(1) });

  const [userEvent, squadEvent] = listEvents();
  assert.deepEqual(new Set(userEvent.audience.userIds), new Set([host.id, ana.id]));
  assert.deepEqual(squadEvent.audience, { squadId: squad.id });
});

test('publishes the run of a final game', async context => {
  const { host, squad, run } = await createRunFixture(server);
  const listEvents = recordEvents(context, 'run.updated');

  await playGame(host, { runId: run.id });

  assert.deepEqual(listEvents(), [
    { audience: { squadId: squad.id }, change: { type: 'run.updated', runId: run.id, squadId: squad.id } },
  ]);
});

test('publishes the season of an edited game once', async context => {
  const { admin, squad } = await createSquadFixture(server);
  const season = await startSeason(admin, squad);
  const game = await playGame(admin, { squadId: squad.id });
  const listEvents = recordEvents(context, 'season.updated');

  await sendEvents(admin, game, [buildTeamEvent('A', 1)]);

  assert.deepEqual(
    listEvents().map(event => event.change.seasonId),
    [season.id],
  );
});

test('notifies each drafted user once, and not the host', async () => {
  const { host, ana, ben } = await createSquadFixture(server);
  const game = await startGame(host, { teamB: [ana] });

  await updateGame(host, game, { players: [...game.players, buildPlayer(ben, 'A')] });

  assert.deepEqual(await listDraftedUserIds(game), [ana.id, ben.id].sort());
});
