import sql, { type Sql } from 'sql-template-tag';
import { LIMITS } from '../../catalog/limits.ts';
import { SPORT_CONFIGS, SPORTS } from '../../catalog/sports.ts';
import type { Queryable } from '../../lib/database.ts';
import { buildOpposingTeam, EVENT_TOTAL_COLUMNS } from './expressions.ts';
import type { GameRequest } from './queries.ts';
import type { NewEvent } from './requestSchemas.ts';
import type { GameStatus } from './schemas.ts';

export interface EventRequest extends GameRequest {
  events: NewEvent[];
}

export interface EventInsertResult extends GameRequest {
  isAccepted: boolean;
  /** The id of an event whose playerRef is not in the game. */
  unknownPlayerEventId: string | null;
  /** The id of an event whose statKey is not in the game's sport. */
  unknownStatEventId: string | null;
  hasNewEvents: boolean;
  squadId: string | null;
  participantIds: string[];
}

const STAT_TYPES = SPORTS.flatMap(sport =>
  SPORT_CONFIGS[sport].statTypes.map(({ key, points, creditsOpponent }) => ({ sport, key, points, creditsOpponent })),
);

/**
 * Locks each requested game that its user hosts. It skips a game that is locked, so that one game never delays another,
 * and one whose revision changed after the statement's snapshot, because the snapshot's players are then stale.
 */
function buildLockedGamesQuery(expectedStatus: GameStatus): Sql {
  return sql`
    SELECT id, host_id, sport, squad_id, event_count, participant_ids,
      (SELECT jsonb_object_agg(id, team) FROM game_players WHERE game_id = games.id) AS teams_by_player_id
    FROM games
    WHERE id = ANY(ARRAY(SELECT game_id FROM requests)) AND status = ${expectedStatus}
      AND host_id IN (SELECT user_id FROM requests WHERE game_id = games.id)
      AND revision = (SELECT revision FROM games snapshot_game WHERE snapshot_game.id = games.id)
    FOR NO KEY UPDATE SKIP LOCKED`;
}

/** A text array of `values`, none of which may contain a comma. pg's escaping took a fifth of Node's time on a batch. */
function buildUnescapedArray(values: (string | number | null | undefined)[]): Sql {
  return sql`string_to_array(${values.join(',')}, ',', '')`;
}

/** Selects the events of `requests` for `locked_games`. An unknown player gives a null team, an unknown stat null points. */
function buildSentEventsQuery(requests: readonly EventRequest[]): Sql {
  const events = requests.flatMap(request => request.events);
  const requestNumbers = requests.flatMap((request, index) => request.events.map(() => index + 1));
  const statKeys = events.map(event => event.statKey);
  const distinctStatKeys = new Set(statKeys);
  const statTypes = STAT_TYPES.filter(statType => distinctStatKeys.has(statType.key));
  const playerTeam = sql`teams_by_player_id ->> player_id::text`;
  return sql`
    SELECT game_id, sent.id, sequence_number, player_id, stat_key, at_sec,
      CASE
        WHEN player_id IS NULL THEN sent.team
        WHEN stat_type."creditsOpponent" THEN ${buildOpposingTeam(playerTeam)}
        ELSE ${playerTeam}
      END AS team,
      CASE WHEN player_id IS NULL THEN sent.points ELSE stat_type.points END AS points
    FROM unnest(
      ${buildUnescapedArray(requestNumbers)}::integer[],
      ${buildUnescapedArray(events.map(event => event.id))}::uuid[],
      ${buildUnescapedArray(events.map(event => event.sequenceNumber))}::integer[],
      ${buildUnescapedArray(events.map(event => event.playerRef))}::uuid[],
      ${statKeys}::text[],
      ${buildUnescapedArray(events.map(event => event.atSec))}::integer[],
      ${buildUnescapedArray(events.map(event => event.team))},
      ${buildUnescapedArray(events.map(event => event.points))}::integer[]
    ) AS sent (request_number, id, sequence_number, player_id, stat_key, at_sec, team, points)
    JOIN requests USING (request_number)
    JOIN locked_games ON (locked_games.id, locked_games.host_id) = (game_id, user_id)
    LEFT JOIN jsonb_to_recordset(${JSON.stringify(statTypes)})
      AS stat_type (sport text, key text, points integer, "creditsOpponent" boolean)
      ON (stat_type.sport, stat_type.key) = (locked_games.sport, stat_key)`;
}

/**
 * For each game of `requests`, stores all new events or none and adds them to the score, in one statement.
 * A request's result is undefined when it has no event or its game was not locked.
 */
export async function insertEvents(
  database: Queryable,
  requests: readonly EventRequest[],
  expectedStatus: GameStatus,
  now: Date,
): Promise<(EventInsertResult | undefined)[]> {
  const results = await database.queryRows<EventInsertResult>(sql`
    WITH requests (game_id, user_id, request_number) AS (
      SELECT * FROM unnest(
        ${requests.map(request => request.gameId)}::uuid[], ${requests.map(request => request.userId)}::uuid[]
      ) WITH ORDINALITY
    ), locked_games AS (${buildLockedGamesQuery(expectedStatus)}
    ), sent_events AS (${buildSentEventsQuery(requests)}
    ), validations AS (
      SELECT game_id, min(id::text) FILTER (WHERE team IS NULL) AS "unknownPlayerEventId",
        min(id::text) FILTER (WHERE points IS NULL) AS "unknownStatEventId",
        every(team IS NOT NULL AND points IS NOT NULL)
          AND count(*) + (SELECT event_count FROM locked_games WHERE id = game_id) <= ${LIMITS.game.maxEventCount}
          AS "isAccepted"
      FROM sent_events
      GROUP BY game_id
    ), inserted_events AS (
      INSERT INTO stat_events (game_id, id, sequence_number, player_id, stat_key, team, points, at_sec, created_at)
      SELECT game_id, id, sequence_number, player_id, stat_key, team, points, at_sec, ${now}
      FROM sent_events
      WHERE game_id = ANY(ARRAY(SELECT game_id FROM validations WHERE "isAccepted"))
      ON CONFLICT DO NOTHING
      RETURNING game_id, team, points
    ), added AS (
      SELECT game_id, ${EVENT_TOTAL_COLUMNS} FROM inserted_events GROUP BY game_id
    ), updated_games AS (
      UPDATE games SET score_a = games.score_a + added.score_a, score_b = games.score_b + added.score_b,
        event_count = games.event_count + added.event_count
      FROM added
      WHERE games.id = added.game_id
    )
    SELECT id AS "gameId", host_id AS "userId", "isAccepted", "unknownPlayerEventId", "unknownStatEventId",
      id IN (SELECT game_id FROM added) AS "hasNewEvents",
      squad_id AS "squadId", to_json(participant_ids) AS "participantIds"
    FROM locked_games JOIN validations ON validations.game_id = locked_games.id`);
  return requests.map(({ gameId, userId }) => results.find(row => row.gameId === gameId && row.userId === userId));
}
