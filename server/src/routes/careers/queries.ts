import sql, { type Sql } from 'sql-template-tag';
import type { Sport } from '../../catalog/sports.ts';
import type { Queryable } from '../../lib/database.ts';
import { POINTS_PER_GAME_COLUMNS, WIN_LOSS_RECORD_COLUMNS } from '../../lib/winLossRecord.ts';
import { RECENT_OUTCOME_COUNT, type Career, type CareerSplit } from './schemas.ts';

export interface CareerSplitRow extends Omit<CareerSplit, 'statsPerGame'> {
  /** The event count by statKey of each averaged game. Summing them in SQL with jsonb_each is several times slower. */
  statCountsByGame: Record<string, number>[];
}

const CAREER_RECORD_COLUMNS = sql`${WIN_LOSS_RECORD_COLUMNS},
  coalesce(
    (array_agg(outcome ORDER BY started_at DESC, game_id DESC))[1:${RECENT_OUTCOME_COUNT}], '{}'
  ) AS "recentOutcomes"`;

/** Matches the `game_results` rows of `sport`, or every row when `sport` is undefined. */
export function buildSportCondition(sport: Sport | undefined): Sql {
  return sport ? sql`game_results.sport = ${sport}` : sql`true`;
}

export function findCareer(
  database: Queryable,
  userId: string,
): Promise<{ overall: Career['overall']; splits: CareerSplitRow[] } | undefined> {
  return database.queryOptionalRow(sql`
    WITH overall AS (
      SELECT ${CAREER_RECORD_COLUMNS} FROM game_results WHERE user_id = ${userId}
    ), splits AS (
      SELECT sport, ${CAREER_RECORD_COLUMNS}, ${POINTS_PER_GAME_COLUMNS},
        coalesce(json_agg(stat_counts) FILTER (WHERE counts_toward_averages), '[]') AS "statCountsByGame"
      FROM game_results
      WHERE user_id = ${userId}
      GROUP BY sport
    )
    SELECT to_json(overall) AS overall,
      (SELECT coalesce(json_agg(splits ORDER BY "gameCount" DESC, sport), '[]') FROM splits) AS splits
    FROM users, overall
    WHERE users.id = ${userId}`);
}
