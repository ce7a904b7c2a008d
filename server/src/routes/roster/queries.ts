import sql, { type Sql } from 'sql-template-tag';
import { LIMITS } from '../../catalog/limits.ts';
import { buildBlockCondition, buildSquadIdsQuery } from '../../lib/access.ts';
import type { Queryable } from '../../lib/database.ts';
import { buildIsoTimestamp } from '../../lib/timestamps.ts';
import { buildUserSummaryJson, type UserSummaryRow } from '../../lib/userSummary.ts';
import { RESULT_COUNTS } from '../../lib/winLossRecord.ts';
import type { RosterEntry } from './schemas.ts';

type RosterRow = Omit<RosterEntry, 'user'> & { user: UserSummaryRow | null };

/** The order of the roster considers this many games that the viewer hosted, and as many that they played. */
export const RECENT_GAME_COUNT = 30;
/** The number of `guest_appearances` rows that are read of the viewer as host, and of each squad. */
export const RECENT_APPEARANCE_COUNT = 300;
export const MAX_ROSTER_SIZE = LIMITS.friends.maxCount + 1;

function buildRecordsJson(recordsQuery: Sql): Sql {
  return sql`to_json(ARRAY(SELECT record FROM (${recordsQuery}) record))`;
}

function buildRecentGamesQuery(viewerId: string): Sql {
  const newestFirst = sql`ORDER BY started_at DESC LIMIT ${RECENT_GAME_COUNT}`;
  return sql`
    SELECT id, started_at, participant_ids FROM games
    WHERE id = ANY(
      ARRAY(SELECT id FROM games WHERE host_id = ${viewerId} ${newestFirst})
      || ARRAY(SELECT game_id FROM game_results WHERE user_id = ${viewerId} ${newestFirst})
    )`;
}

function buildUserEntriesQuery(viewerId: string): Sql {
  return sql`
    SELECT users.id, users.display_name AS name, ${buildUserSummaryJson('users')} AS "user", squad_ids,
      last_shared_at AS last_played_at, last_shared_at,
      ${buildRecordsJson(sql`
        SELECT sport, win_count AS "winCount", loss_count AS "lossCount"
        FROM user_totals
        WHERE user_id = users.id AND win_count + loss_count + tie_count > 0
        ORDER BY sport`)} AS records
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
    LEFT JOIN (
      SELECT user_id, max(started_at) AS last_shared_at
      FROM recent_games, unnest(participant_ids) AS user_id
      GROUP BY user_id
    ) recency USING (user_id)
    WHERE NOT ${buildBlockCondition(viewerId, sql`users.id`)} AND NOT ${buildBlockCondition(sql`users.id`, viewerId)}`;
}

function buildRecentAppearancesQuery(viewerId: string): Sql {
  const buildScan = (condition: Sql): Sql => sql`(
    SELECT game_id, guest_id, guest_name, squad_id, sport, started_at, outcome
    FROM guest_appearances
    WHERE ${condition}
    ORDER BY started_at DESC
    LIMIT ${RECENT_APPEARANCE_COUNT}
  )`;
  return sql`
    ${buildScan(sql`host_id = ${viewerId}`)}
    UNION SELECT scan.* FROM viewer_squads, LATERAL ${buildScan(sql`squad_id = viewer_squads.id`)} scan`;
}

function buildGuestEntriesQuery(viewerId: string): Sql {
  const { winCount, lossCount } = RESULT_COUNTS;
  return sql`
    SELECT guest_id AS id, (array_agg(guest_name ORDER BY started_at DESC))[1] AS name, NULL::json AS "user",
      coalesce(array_agg(DISTINCT squad_id) FILTER (WHERE squad_id IN (SELECT id FROM viewer_squads)), '{}') AS squad_ids,
      max(started_at) AS last_played_at,
      max(started_at) FILTER (WHERE game_id IN (SELECT id FROM recent_games)) AS last_shared_at,
      ${buildRecordsJson(sql`
        SELECT sport, ${winCount} AS "winCount", ${lossCount} AS "lossCount"
        FROM unnest(array_agg(appearances.sport), array_agg(appearances.outcome)) AS game_results (sport, outcome)
        WHERE outcome IS NOT NULL
        GROUP BY sport
        ORDER BY sport`)} AS records
    FROM (${buildRecentAppearancesQuery(viewerId)}) appearances
    GROUP BY guest_id`;
}

export function listRosterRows(database: Queryable, viewerId: string): Promise<RosterRow[]> {
  return database.queryRowsAsJson(sql`
    WITH viewer_squads (id) AS (${buildSquadIdsQuery(viewerId)}), recent_games AS (${buildRecentGamesQuery(viewerId)})
    SELECT "user", CASE WHEN "user" IS NULL THEN id END AS "guestId", CASE WHEN "user" IS NULL THEN name END AS "guestName",
      to_json(squad_ids) AS "squadIds", ${buildIsoTimestamp(sql`last_played_at`)} AS "lastPlayedAt", records
    FROM (${buildUserEntriesQuery(viewerId)} UNION ALL ${buildGuestEntriesQuery(viewerId)}) entries
    ORDER BY id <> ${viewerId}, last_shared_at DESC NULLS LAST, lower(name), id
    LIMIT ${MAX_ROSTER_SIZE}`);
}
