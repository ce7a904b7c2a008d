import sql, { type Sql } from 'sql-template-tag';
import { LIMITS } from '../../catalog/limits.ts';
import { SPORT_CONFIGS, SPORTS } from '../../catalog/sports.ts';
import type { Queryable, Transaction } from '../../lib/database.ts';
import { buildOpposingTeam, EVENT_TOTAL_COLUMNS } from './expressions.ts';
import type { GameRequest } from './queries.ts';
import type { NewEvent } from './requestSchemas.ts';
import type { GameStatus } from './schemas.ts';

interface EventBatch extends GameRequest {
  expectedStatus: GameStatus;
  events: NewEvent[];
}

export interface EventInsertResult {
  isAccepted: boolean;
  /** The index of the first new event whose playerRef is not in the game. */
  unknownPlayerIndex: number | null;
  /** The index of the first new event whose statKey is not in the game's sport. */
  unknownStatIndex: number | null;
  insertedCount: number;
  squadId: string | null;
  participantIds: string[];
}

const STAT_TYPES = SPORTS.flatMap(sport =>
  SPORT_CONFIGS[sport].statTypes.map(({ key, points, creditsOpponent }) => ({ sport, key, points, creditsOpponent })),
);

/** Selects the `events` that `locked_game` lacks. An unknown player gives a null team, an unknown stat null points. */
function buildNewEventsQuery(events: NewEvent[]): Sql {
  const rows = events.map((event, index) => ({ ...event, index }));
  const statTypes = STAT_TYPES.filter(statType => events.some(event => event.statKey === statType.key));
  return sql`
    SELECT sent.index, sent.id, sent."sequenceNumber", sent."playerRef", sent."statKey", sent."atSec",
      CASE
        WHEN sent."playerRef" IS NULL THEN sent.team
        WHEN stat_type."creditsOpponent" THEN ${buildOpposingTeam(sql`player.team`)}
        ELSE player.team
      END AS team,
      CASE WHEN sent."playerRef" IS NULL THEN sent.points ELSE stat_type.points END AS points
    FROM locked_game
    CROSS JOIN json_to_recordset(${JSON.stringify(rows)}) AS sent (
      index integer, id uuid, "sequenceNumber" integer, "playerRef" uuid, "statKey" text, "atSec" integer,
      team text, points integer
    )
    LEFT JOIN game_players player ON player.game_id = locked_game.id AND player.id = sent."playerRef"
    LEFT JOIN json_to_recordset(${JSON.stringify(statTypes)})
      AS stat_type (sport text, key text, points integer, "creditsOpponent" boolean)
      ON stat_type.sport = locked_game.sport AND stat_type.key = sent."statKey"
    WHERE (SELECT id FROM stat_events WHERE game_id = locked_game.id AND id = sent.id) IS NULL`;
}

/**
 * Stores all new events of `batch` or none, and adds them to the score, in one statement.
 *
 * Returns undefined unless the user hosts the game and it has `expectedStatus`. It also returns undefined when the
 * revision changed while the statement waited for the row lock, because its snapshot of the players is then stale.
 */
export function insertEvents(
  database: Queryable,
  batch: EventBatch,
  now: Date,
): Promise<EventInsertResult | undefined> {
  const { gameId, userId, expectedStatus, events } = batch;
  return database.queryOptionalRow(sql`
    WITH locked_game AS (
      SELECT id, sport, squad_id, event_count, participant_ids
      FROM games
      WHERE id = ${gameId} AND host_id = ${userId} AND status = ${expectedStatus}
        AND revision = (SELECT revision FROM games WHERE id = ${gameId})
      FOR NO KEY UPDATE
    ), new_events AS (${buildNewEventsQuery(events)}
    ), validation AS (
      SELECT min(index) FILTER (WHERE team IS NULL) AS "unknownPlayerIndex",
        min(index) FILTER (WHERE points IS NULL) AS "unknownStatIndex",
        count(*) FILTER (WHERE team IS NULL OR points IS NULL) = 0
          AND count(*) + (SELECT event_count FROM locked_game) <= ${LIMITS.game.maxEventCount} AS "isAccepted"
      FROM new_events
    ), inserted_events AS (
      INSERT INTO stat_events (game_id, id, sequence_number, player_id, stat_key, team, points, at_sec, created_at)
      SELECT ${gameId}, id, "sequenceNumber", "playerRef", "statKey", team, points, "atSec", ${now}
      FROM new_events
      WHERE (SELECT "isAccepted" FROM validation)
      ON CONFLICT DO NOTHING
      RETURNING team, points
    ), added AS (
      SELECT ${EVENT_TOTAL_COLUMNS} FROM inserted_events
    ), updated_game AS (
      UPDATE games SET score_a = games.score_a + added.score_a, score_b = games.score_b + added.score_b,
        event_count = games.event_count + added.event_count
      FROM added
      WHERE games.id = ${gameId} AND added.event_count > 0
    )
    SELECT validation.*, added.event_count AS "insertedCount",
      squad_id AS "squadId", to_json(participant_ids) AS "participantIds"
    FROM locked_game, validation, added`);
}

/** Returns false when the game had no such event, or only its tombstone. */
export async function replaceEventWithTombstone(
  transaction: Transaction,
  gameId: string,
  eventId: string,
  now: Date,
): Promise<boolean> {
  const tombstone = await transaction.queryOptionalRow<{ wasStored: boolean }>(sql`
    INSERT INTO stat_events (game_id, id, is_deleted, created_at) VALUES (${gameId}, ${eventId}, true, ${now})
    ON CONFLICT (game_id, id) DO UPDATE SET is_deleted = true WHERE NOT stat_events.is_deleted
    RETURNING stat_key IS NOT NULL AS "wasStored"`);
  return tombstone?.wasStored ?? false;
}
