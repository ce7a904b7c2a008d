import sql, { type Sql } from 'sql-template-tag';
import type { Queryable } from '../../lib/database.ts';
import { buildUserSummaryJson, type UserSummaryRow } from '../../lib/userSummary.ts';
import { WIN_LOSS_RECORD_COLUMNS } from '../../lib/winLossRecord.ts';
import type { Standing } from './schemas.ts';

export type SeasonStandingRow = Omit<Standing, 'user'> & { user: UserSummaryRow | null };

function buildCurrentStandingsQuery(seasonId: string | Sql): Sql {
  return sql`
    SELECT ${buildUserSummaryJson('users')} AS "user", records.*,
      rank() OVER (ORDER BY "winCount" DESC, "winPercentage" DESC NULLS LAST, "gameCount") AS rank
    FROM (
      SELECT user_id, ${WIN_LOSS_RECORD_COLUMNS}
      FROM game_results
      WHERE season_id = ${seasonId} AND user_id IS NOT NULL
      GROUP BY user_id
    ) records
    JOIN users ON users.id = records.user_id`;
}

const STORED_STANDINGS_QUERY = sql`
  SELECT ${buildUserSummaryJson('users')} AS "user", user_id, rank, is_champion, game_count AS "gameCount",
    win_count AS "winCount", loss_count AS "lossCount", tie_count AS "tieCount", win_percentage AS "winPercentage"
  FROM season_standings
  LEFT JOIN users ON users.id = season_standings.user_id
  WHERE season_id = seasons.id`;

function buildStandingsArray(standingsQuery: Sql): Sql {
  return sql`to_json(ARRAY(
    SELECT standing FROM (${standingsQuery}) standing ORDER BY rank, lower("user" ->> 'displayName'), user_id
  ))`;
}

/** The SeasonStandingRow list of the `seasons` row in scope. */
export const STANDINGS_EXPRESSION = sql`
  CASE seasons.status
    WHEN 'active' THEN ${buildStandingsArray(buildCurrentStandingsQuery(sql`seasons.id`))}
    ELSE ${buildStandingsArray(STORED_STANDINGS_QUERY)}
  END`;

/** The champion's SeasonStandingRow of the `seasons` row in scope, or null. */
export const CHAMPION_EXPRESSION = sql`(
  SELECT to_json(standing) FROM (${STORED_STANDINGS_QUERY}) standing WHERE is_champion
)`;

/** Copies the current standings of `seasonId` into `season_standings`, and returns the stored rows. */
export function storeStandings(
  database: Queryable,
  seasonId: string,
  championUserId: string | null,
): Promise<{ isChampion: boolean }[]> {
  return database.queryRows(sql`
    INSERT INTO season_standings
      (season_id, rank, user_id, is_champion, game_count, win_count, loss_count, tie_count, win_percentage)
    SELECT ${seasonId}, rank, user_id, user_id IS NOT DISTINCT FROM ${championUserId},
      "gameCount", "winCount", "lossCount", "tieCount", "winPercentage"
    FROM (${buildCurrentStandingsQuery(seasonId)}) standing
    RETURNING is_champion AS "isChampion"`);
}
