import sql, { empty } from 'sql-template-tag';
import { LIMITS } from '../../catalog/limits.ts';
import type { Sport } from '../../catalog/sports.ts';
import { buildFriendIdsQuery } from '../../lib/access.ts';
import type { Queryable } from '../../lib/database.ts';
import { buildUserSummaryJson, type UserSummaryRow } from '../../lib/userSummary.ts';
import { TOTAL_RECORD_COLUMNS } from '../../lib/winLossRecord.ts';
import type { LeaderboardEntry } from './schemas.ts';

type LeaderboardRow = Omit<LeaderboardEntry, 'user'> & { user: UserSummaryRow };

/** Ranked players come first, by win percentage. Unranked players follow, by game count. */
export function listLeaderboardRows(database: Queryable, userId: string, sport?: Sport): Promise<LeaderboardRow[]> {
  return database.queryRowsAsJson(sql`
    WITH players AS (
      SELECT ${userId}::uuid AS id
      UNION ALL
      ${buildFriendIdsQuery(userId)}
    ), entries AS (
      SELECT ${buildUserSummaryJson('users')} AS "user", users.handle, record.*,
        greatest(${LIMITS.friends.minRankedGameCount} - record."gameCount", 0) AS "missingGameCount"
      FROM players
      JOIN users ON users.id = players.id AND users.handle IS NOT NULL
      CROSS JOIN LATERAL (
        SELECT ${TOTAL_RECORD_COLUMNS}
        FROM user_totals
        WHERE user_id = players.id ${sport ? sql`AND sport = ${sport}` : empty}
      ) record
    )
    SELECT *,
      CASE WHEN "missingGameCount" = 0 THEN
        rank() OVER (ORDER BY "missingGameCount", "winPercentage" DESC NULLS LAST)
      END AS rank
    FROM entries
    ORDER BY rank NULLS LAST, "gameCount" DESC, handle`);
}
