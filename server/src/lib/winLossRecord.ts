import sql, { type Sql } from 'sql-template-tag';
import { z } from 'zod';

export const winLossRecordSchema = z
  .object({
    gameCount: z.int(),
    winCount: z.int(),
    lossCount: z.int(),
    tieCount: z.int(),
    winPercentage: z.number().nullable().describe('Ties are excluded. Null without a win or a loss.'),
  })
  .meta({ id: 'WinLossRecord' });

export type WinLossRecord = z.infer<typeof winLossRecordSchema>;

type OutcomeCounts = Record<'winCount' | 'lossCount' | 'tieCount', Sql>;

/** Aggregates over `game_results` rows. */
export const RESULT_COUNTS: OutcomeCounts = {
  winCount: sql`count(*) FILTER (WHERE game_results.outcome = 'win')`,
  lossCount: sql`count(*) FILTER (WHERE game_results.outcome = 'loss')`,
  tieCount: sql`count(*) FILTER (WHERE game_results.outcome = 'tie')`,
};

/** PostgreSQL computes an aggregate once, however often a statement repeats it. */
function buildWinLossRecordColumns({ winCount, lossCount, tieCount }: OutcomeCounts): Sql {
  return sql`
    ${winCount} + ${lossCount} + ${tieCount} AS "gameCount",
    ${winCount} AS "winCount", ${lossCount} AS "lossCount", ${tieCount} AS "tieCount",
    round(100.0 * ${winCount} / nullif(${winCount} + ${lossCount}, 0), 1) AS "winPercentage"`;
}

/** Aggregates `game_results` rows into the fields of a WinLossRecord. */
export const WIN_LOSS_RECORD_COLUMNS = buildWinLossRecordColumns(RESULT_COUNTS);

/** Aggregates `user_totals` rows into the fields of a WinLossRecord. */
export const TOTAL_RECORD_COLUMNS = buildWinLossRecordColumns({
  winCount: sql`coalesce(sum(user_totals.win_count), 0)`,
  lossCount: sql`coalesce(sum(user_totals.loss_count), 0)`,
  tieCount: sql`coalesce(sum(user_totals.tie_count), 0)`,
});

/** Aggregates `game_results` rows into `pointsPerGame` (null without an averaged game) and `averagedGameCount`. */
export const POINTS_PER_GAME_COLUMNS = sql`
  round(avg(game_results.points) FILTER (WHERE game_results.counts_toward_averages), 1) AS "pointsPerGame",
  count(*) FILTER (WHERE game_results.counts_toward_averages) AS "averagedGameCount"`;
