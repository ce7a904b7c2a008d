import sql from 'sql-template-tag';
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

/** Aggregates `game_results` rows into the fields of a WinLossRecord. */
export const WIN_LOSS_RECORD_COLUMNS = sql`
  count(*) AS "gameCount",
  count(*) FILTER (WHERE game_results.outcome = 'win') AS "winCount",
  count(*) FILTER (WHERE game_results.outcome = 'loss') AS "lossCount",
  count(*) FILTER (WHERE game_results.outcome = 'tie') AS "tieCount",
  round(100 * avg((game_results.outcome = 'win')::int) FILTER (WHERE game_results.outcome <> 'tie'), 1) AS "winPercentage"`;

/** Aggregates `game_results` rows into `pointsPerGame` (null without an averaged game) and `averagedGameCount`. */
export const POINTS_PER_GAME_COLUMNS = sql`
  round(avg(game_results.points) FILTER (WHERE game_results.counts_toward_averages), 1) AS "pointsPerGame",
  count(*) FILTER (WHERE game_results.counts_toward_averages) AS "averagedGameCount"`;
