/**
 * `teamA` and `teamB` list users, guest names, or guests as `{ guestId, guestName }`.
 * By default the host plays basketball against one guest.
 */
import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import sql from 'sql-template-tag';
import { START_TIME } from './testServer.ts';

function requireBody(response, expectedStatus) {
  assert.equal(response.status, expectedStatus, JSON.stringify(response.body));
  return response.body;
}

export function buildGuest(guestName = 'Big Mike') {
  return { guestId: randomUUID(), guestName };
}

export function buildPlayer(participant, team) {
  const { id: userId, guestId, guestName } = typeof participant === 'string' ? buildGuest(participant) : participant;
  return { id: randomUUID(), team, userId, guestId, guestName };
}

export function buildNewGame(host, { teamA = [host], teamB = ['Guest'], ...fields } = {}) {
  const { id = randomUUID(), sport = 'basketball', startedAt = START_TIME } = fields;
  const players = [...teamA.map(entry => buildPlayer(entry, 'A')), ...teamB.map(entry => buildPlayer(entry, 'B'))];
  return { players, ...fields, id, sport, startedAt };
}

/** `participant` is a user, a guest or a guest name. */
export function findPlayer(game, participant) {
  const key = participant.id ?? participant.guestId ?? participant;
  return game.players.find(player => [player.user?.id, player.guestId, player.guestName].includes(key));
}

export function buildPlayerEvent(player, statKey, fields = {}) {
  return { id: randomUUID(), sequenceNumber: 1, playerRef: player.id, statKey, atSec: 0, ...fields };
}

export function buildTeamEvent(team, points, fields = {}) {
  return buildPlayerEvent({ id: null }, 'team_points', { team, points, ...fields });
}

export async function getGame(viewer, game) {
  return requireBody(await viewer.get(`/games/${game.id}`), 200);
}

export function sendEvents(host, game, events) {
  return host.post(`/games/${game.id}/events`, { events });
}

/** Returns the live game. `options` holds `teamA`, `teamB` and any field of `POST /games`. */
export async function startGame(host, options = {}) {
  return requireBody(await host.post('/games', buildNewGame(host, options)), 201);
}

export async function finalizeGame(host, game) {
  return requireBody(await host.post(`/games/${game.id}/final`, { endedAt: game.startedAt, elapsedSec: 600 }), 200);
}

/**
 * Returns the final game. Beyond the options of `startGame`:
 * - `stats` lists player events as `[participant, statKey, count = 1]`.
 * - `scoreA` and `scoreB` are team points, added to the players' points.
 * Without any of them the game ends 0-0.
 */
export async function playGame(host, { stats = [], scoreA = 0, scoreB = 0, ...options } = {}) {
  const game = await startGame(host, options);
  const playerEvents = stats.flatMap(([participant, statKey, count = 1]) =>
    Array.from({ length: count }, () => buildPlayerEvent(findPlayer(game, participant), statKey)),
  );
  const teamEvents = [buildTeamEvent('A', scoreA), buildTeamEvent('B', scoreB)].filter(event => event.points > 0);
  const events = [...playerEvents, ...teamEvents].map((event, index) => ({ ...event, sequenceNumber: index + 1 }));
  requireBody(await sendEvents(host, game, events), 204);
  return finalizeGame(host, game);
}

/** Sends the next revision of `game`, as `GET /games/:id` returned it, with `changes` applied. */
export function updateGame(host, game, changes = {}) {
  const update = { ...game, revision: game.revision + 1, ...changes };
  const players = update.players.map(player => ({ userId: player.user?.id, ...player }));
  return host.put(`/games/${game.id}`, { ...update, players });
}

export function deleteEvent(host, game, event) {
  return host.delete(`/games/${game.id}/events/${event.id}`);
}

export function withdrawFromGame(user, game) {
  return user.delete(`/games/${game.id}/players/me`);
}

export async function getScore(viewer, game) {
  const { scoreA, scoreB } = await getGame(viewer, game);
  return [scoreA, scoreB];
}

export async function listGames(viewer, query = '') {
  return requireBody(await viewer.get(`/games?${query}`), 200).items;
}

/** The stored result rows of `game`, in draft order. */
export function listResultRows(server, game) {
  return server.dependencies.database.queryRows(sql`
    SELECT outcome, points, stat_counts AS "statCounts", counts_toward_averages AS "countsTowardAverages"
    FROM game_results
    JOIN game_players ON game_players.game_id = game_results.game_id AND game_players.id = player_id
    WHERE game_results.game_id = ${game.id}
    ORDER BY draft_index`);
}
