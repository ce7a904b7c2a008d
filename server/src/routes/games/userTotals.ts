import sql from 'sql-template-tag';
import type { Transaction } from '../../lib/database.ts';
import { RESULT_COUNTS } from '../../lib/winLossRecord.ts';
import type { GameState } from './queries.ts';

/**
 * Recounts the `user_totals` rows of the participants of each final game in `games`. The first statement locks the
 * rows, in key order to avoid deadlocks, so that the second sees the results of every earlier holder of those locks.
 */
export async function recountUserTotals(transaction: Transaction, games: GameState[]): Promise<void> {
  const keys = games
    .filter(game => game.status === 'final')
    .flatMap(({ participantIds, sport }) => participantIds.map(userId => ({ userId, sport })));
  if (keys.length === 0) {
    return;
  }

  const changedKeys = sql`
    SELECT DISTINCT "userId", sport
    FROM json_to_recordset(${JSON.stringify(keys)}) AS changed ("userId" uuid, sport text)
    JOIN users ON users.id = "userId"
    ORDER BY "userId", sport`;
  const { winCount, lossCount, tieCount } = RESULT_COUNTS;
  await transaction.executeStatement(sql`
    INSERT INTO user_totals (user_id, sport) ${changedKeys}
    ON CONFLICT (user_id, sport) DO UPDATE SET win_count = user_totals.win_count`);
  await transaction.executeStatement(sql`
    UPDATE user_totals SET (win_count, loss_count, tie_count) = (
      SELECT ${winCount}, ${lossCount}, ${tieCount}
      FROM game_results
      WHERE user_id = user_totals.user_id AND sport = user_totals.sport
    )
    WHERE (user_id, sport) IN (${changedKeys})`);
}
