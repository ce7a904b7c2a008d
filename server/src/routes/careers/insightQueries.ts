import sql, { type Sql } from 'sql-template-tag';
import { LIMITS } from '../../catalog/limits.ts';
import type { Sport } from '../../catalog/sports.ts';
import { buildBlockCondition, buildGameVisibilityCondition } from '../../lib/access.ts';
import type { Queryable } from '../../lib/database.ts';
import type { Outcome } from '../../lib/schemas.ts';
import { buildIsoTimestamp } from '../../lib/timestamps.ts';
import { buildUserSummaryJson, type UserSummaryRow } from '../../lib/userSummary.ts';
import { WIN_LOSS_RECORD_COLUMNS, type WinLossRecord } from '../../lib/winLossRecord.ts';
import type { GameResult } from './insights.ts';
import { buildSportCondition } from './queries.ts';
import type { CareerInsights } from './schemas.ts';

export interface InsightScope {
  userId: string;
  viewerId: string;
  sport?: Sport;
}

/** For a long career, JSON arrays take a quarter less time to build and parse than objects. */
type GameResultTuple = [
  gameId: string,
  sport: Sport,
  startedAt: string,
  outcome: Outcome,
  points: number,
  statCounts: Record<string, number>,
];

interface TeammateRecords {
  bestTeammate: { user: UserSummaryRow; record: WinLossRecord } | null;
  headToHead: CareerInsights['headToHead'];
}

function toGameResult([gameId, sport, startedAt, outcome, points, statCounts]: GameResultTuple): GameResult {
  return { gameId, sport, startedAt, outcome, points, statCounts };
}

export async function listGameResults(database: Queryable, { userId, sport }: InsightScope): Promise<GameResult[]> {
  const { tuples } = await database.queryRow<{ tuples: GameResultTuple[] }>(sql`
    SELECT to_json(ARRAY(
      SELECT json_build_array(game_id, sport, ${buildIsoTimestamp(sql`started_at`)}, outcome, points, stat_counts)
      FROM game_results
      WHERE user_id = ${userId} AND ${buildSportCondition(sport)}
      ORDER BY started_at, game_id
    )) AS tuples`);
  return tuples.map(toGameResult);
}

/** Skips a teammate whom the user has blocked, and one who has blocked the viewer. */
function buildBestTeammateJson({ userId, viewerId, sport }: InsightScope): Sql {
  return sql`(
    SELECT json_build_object('user', ${buildUserSummaryJson('teammate')}, 'record', record)
    FROM (
      SELECT teammate_id, ${WIN_LOSS_RECORD_COLUMNS}
      FROM (
        SELECT unnest(teammate_ids) AS teammate_id, outcome
        FROM game_results
        WHERE user_id = ${userId} AND ${buildSportCondition(sport)}
      ) game_results
      GROUP BY teammate_id
    ) record
    JOIN users teammate ON teammate.id = record.teammate_id
    WHERE record."gameCount" >= ${LIMITS.friends.minRankedGameCount} AND record."winCount" > 0
      AND NOT ${buildBlockCondition(userId, sql`teammate.id`)}
      AND NOT ${buildBlockCondition(sql`teammate.id`, viewerId)}
    ORDER BY record."winPercentage" DESC, record."winCount" DESC, teammate.handle
    LIMIT 1
  )`;
}

function buildHeadToHeadJson({ userId, viewerId, sport }: InsightScope): Sql {
  return sql`(
    WITH shared_results AS (
      SELECT game_results.outcome, game_results.team = other_result.team AS is_same_team
      FROM game_results
      JOIN game_results other_result USING (started_at, game_id)
      WHERE game_results.user_id = ${viewerId} AND other_result.user_id = ${userId} AND ${buildSportCondition(sport)}
    )
    SELECT json_build_object('asTeammates', as_teammates, 'asOpponents', as_opponents)
    FROM
      (SELECT ${WIN_LOSS_RECORD_COLUMNS} FROM shared_results game_results WHERE is_same_team) as_teammates,
      (SELECT ${WIN_LOSS_RECORD_COLUMNS} FROM shared_results game_results WHERE NOT is_same_team) as_opponents
  )`;
}

/** Returns undefined when `scope.userId` does not exist. */
export function findTeammateRecords(database: Queryable, scope: InsightScope): Promise<TeammateRecords | undefined> {
  const headToHeadJson = scope.userId === scope.viewerId ? sql`NULL` : buildHeadToHeadJson(scope);
  return database.queryOptionalRow(sql`
    SELECT ${buildBestTeammateJson(scope)} AS "bestTeammate", ${headToHeadJson} AS "headToHead"
    FROM users
    WHERE users.id = ${scope.userId}`);
}

export function filterVisibleGameIds(database: Queryable, gameIds: string[], viewerId: string): Promise<string[]> {
  return database.queryIds(
    sql`SELECT id FROM games WHERE id = ANY(${gameIds}) AND ${buildGameVisibilityCondition(viewerId)}`,
  );
}
