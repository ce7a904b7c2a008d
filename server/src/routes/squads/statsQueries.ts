import sql, { type Sql } from 'sql-template-tag';
import { LIMITS } from '../../catalog/limits.ts';
import type { Sport } from '../../catalog/sports.ts';
import { buildMemberCondition } from '../../lib/access.ts';
import type { Queryable } from '../../lib/database.ts';
import { buildUserSummaryJson, type UserSummaryRow } from '../../lib/userSummary.ts';
import { POINTS_PER_GAME_COLUMNS, WIN_LOSS_RECORD_COLUMNS } from '../../lib/winLossRecord.ts';
import type { SquadUserKey } from './memberQueries.ts';
import type { SquadContributor, SquadStats } from './schemas.ts';

type SquadStatsRow = Pick<SquadStats, 'sports' | 'gameCount' | 'totalPoints'> & {
  contributors: (Omit<SquadContributor, 'user'> & { user: UserSummaryRow })[];
};

function buildContributorsQuery(squadId: string, sportCondition: Sql): Sql {
  return sql`
    SELECT ${buildUserSummaryJson('users')} AS "user", user_id, "gameCount", "winCount",
      "pointsPerGame", unrounded_average, "averagedGameCount",
      "averagedGameCount" >= ${LIMITS.squad.minTopScorerGameCount} AS "isRanked"
    FROM (
      SELECT user_id, ${WIN_LOSS_RECORD_COLUMNS}, ${POINTS_PER_GAME_COLUMNS},
        avg(points) FILTER (WHERE counts_toward_averages) AS unrounded_average
      FROM game_results
      WHERE squad_id = ${squadId} AND user_id IS NOT NULL AND ${sportCondition}
      GROUP BY user_id
    ) totals
    JOIN users ON users.id = totals.user_id
    WHERE ${buildMemberCondition(squadId, sql`users.id`)}`;
}

/** Returns undefined unless `userId` is a member. An undefined `sport` covers every sport. */
export function findSquadStats(
  database: Queryable,
  { squadId, userId }: SquadUserKey,
  sport: Sport | undefined,
): Promise<SquadStatsRow | undefined> {
  const sportCondition = sport ? sql`sport = ${sport}` : sql`true`;
  return database.queryOptionalRow(sql`
    WITH sport_totals AS (
      SELECT sport, count(*) AS game_count, sum(score_a + score_b) AS points
      FROM games
      WHERE squad_id = ${squadId} AND status = 'final'
      GROUP BY sport
    )
    SELECT
      ARRAY(SELECT sport FROM sport_totals ORDER BY game_count DESC, sport) AS sports,
      (SELECT coalesce(sum(game_count), 0) FROM sport_totals WHERE ${sportCondition}) AS "gameCount",
      (SELECT coalesce(sum(points), 0) FROM sport_totals WHERE ${sportCondition}) AS "totalPoints",
      to_json(ARRAY(
        SELECT contributor
        FROM (${buildContributorsQuery(squadId, sportCondition)}) contributor
        ORDER BY "isRanked" DESC, unrounded_average DESC NULLS LAST, "winCount" DESC, user_id
      )) AS contributors
    WHERE ${buildMemberCondition(squadId, userId)}`);
}
