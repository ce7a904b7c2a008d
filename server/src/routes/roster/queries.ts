import sql, { type Sql } from 'sql-template-tag';
import { LIMITS } from '../../catalog/limits.ts';
import { buildBlockCondition, buildSquadIdsQuery } from '../../lib/access.ts';
import type { Queryable } from '../../lib/database.ts';
import { buildUserSummaryJson, type UserSummaryRow } from '../../lib/userSummary.ts';
import { WIN_LOSS_RECORD_COLUMNS } from '../../lib/winLossRecord.ts';
import type { RosterEntry } from './schemas.ts';

type RosterRow = Omit<RosterEntry, 'user'> & { user: UserSummaryRow | null };

/** The number of games that are read of each source: those the viewer hosted, those they played, and each squad's. */
export const RECENT_GAME_COUNT = 100;
export const MAX_ROSTER_SIZE = LIMITS.friends.maxCount + 1;

/** `has_viewer`: the viewer hosted or played. `supplies_guests`: the viewer hosted, or it belongs to their squad. */
function buildRecentGamesQuery(viewerId: string): Sql {
  const newestFirst = sql`ORDER BY started_at DESC LIMIT ${RECENT_GAME_COUNT}`;
  return sql`
    SELECT id, squad_id, started_at,
      bool_or(source <> 'squad') AS has_viewer, bool_or(source <> 'played') AS supplies_guests
    FROM (
      (SELECT id, squad_id, started_at, 'hosted' AS source FROM games WHERE host_id = ${viewerId} ${newestFirst})
      UNION ALL
      (SELECT game_id, squad_id, started_at, 'played' FROM game_results WHERE user_id = ${viewerId} ${newestFirst})
      UNION ALL
      SELECT squad_games.*, 'squad'
      FROM viewer_squads, LATERAL (
        SELECT id, squad_id, started_at FROM games WHERE squad_id = viewer_squads.id ${newestFirst}
      ) squad_games
    ) sources
    GROUP BY id, squad_id, started_at`;
}

/** Aggregates the `game_results` rows that match `condition` into a JSON array of RosterRecord. */
function buildRecordsJson(condition: Sql): Sql {
  return sql`(
    SELECT coalesce(json_agg(json_build_object('sport', sport, 'winCount', "winCount", 'lossCount', "lossCount")), '[]')
    FROM (
      SELECT sport, ${WIN_LOSS_RECORD_COLUMNS} FROM game_results WHERE ${condition} GROUP BY sport ORDER BY sport
    ) records
  )`;
}

const RECENT_PLAYERS = sql`recent_games JOIN game_players ON game_players.game_id = recent_games.id`;

const RECENCY_COLUMNS = sql`
  max(started_at) AS last_played_at, max(started_at) FILTER (WHERE has_viewer) AS last_shared_at`;

function buildUserCandidatesQuery(viewerId: string): Sql {
  return sql`
    SELECT contacts.user_id, NULL::uuid AS guest_id, users.display_name AS name, squad_ids, NULL::uuid[] AS game_ids,
      last_played_at, last_shared_at
    FROM (
      SELECT user_id, array_remove(array_agg(squad_id ORDER BY squad_id), NULL) AS squad_ids
      FROM (
        SELECT user_id, squad_id FROM squad_members WHERE squad_id IN (SELECT id FROM viewer_squads)
        UNION ALL SELECT friend_id, NULL FROM friendships WHERE user_id = ${viewerId} AND status = 'accepted'
        UNION ALL SELECT ${viewerId}, NULL
      ) relationships
      GROUP BY user_id
    ) contacts
    JOIN users ON users.id = contacts.user_id AND users.handle IS NOT NULL
    LEFT JOIN (SELECT user_id, ${RECENCY_COLUMNS} FROM ${RECENT_PLAYERS} GROUP BY user_id) recency USING (user_id)
    WHERE NOT ${buildBlockCondition(viewerId, sql`users.id`)} AND NOT ${buildBlockCondition(sql`users.id`, viewerId)}`;
}

const GUEST_CANDIDATES_QUERY = sql`
  SELECT NULL AS user_id, guest_id, (array_agg(guest_name ORDER BY started_at DESC))[1] AS name,
    coalesce(array_agg(DISTINCT squad_id) FILTER (WHERE squad_id IN (SELECT id FROM viewer_squads)), '{}') AS squad_ids,
    array_agg(game_id) AS game_ids, ${RECENCY_COLUMNS}
  FROM ${RECENT_PLAYERS}
  WHERE supplies_guests AND guest_name IS NOT NULL
  GROUP BY guest_id`;

export function listRosterRows(database: Queryable, viewerId: string): Promise<RosterRow[]> {
  return database.queryRows(sql`
    WITH viewer_squads (id) AS (${buildSquadIdsQuery(viewerId)}), recent_games AS (${buildRecentGamesQuery(viewerId)})
    SELECT (SELECT ${buildUserSummaryJson('users')} FROM users WHERE id = entries.user_id) AS "user",
      guest_id AS "guestId", CASE WHEN guest_id IS NOT NULL THEN name END AS "guestName",
      squad_ids AS "squadIds", last_played_at AS "lastPlayedAt",
      CASE WHEN guest_id IS NULL
        THEN ${buildRecordsJson(sql`user_id = entries.user_id`)}
        ELSE ${buildRecordsJson(sql`guest_id = entries.guest_id AND game_id = ANY(entries.game_ids)`)}
      END AS records
    FROM (${buildUserCandidatesQuery(viewerId)} UNION ALL ${GUEST_CANDIDATES_QUERY}) entries
    ORDER BY user_id IS DISTINCT FROM ${viewerId}, last_shared_at DESC NULLS LAST, lower(name), user_id, guest_id
    LIMIT ${MAX_ROSTER_SIZE}`);
}
