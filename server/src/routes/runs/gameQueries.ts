import sql from 'sql-template-tag';
import type { Transaction } from '../../lib/database.ts';

interface LinkableGame {
  status: 'live' | 'final';
  runId: string | null;
}

/** Returns undefined unless the game belongs to `squadId` or is hosted by `hostId`. */
export function lockLinkableGame(
  transaction: Transaction,
  { gameId, squadId, hostId }: { gameId: string; squadId: string; hostId: string | null },
): Promise<LinkableGame | undefined> {
  return transaction.queryOptionalRow(sql`
    SELECT status, run_id AS "runId" FROM games
    WHERE id = ${gameId} AND (squad_id = ${squadId} OR host_id = ${hostId})
    FOR NO KEY UPDATE`);
}

export async function updateGameRun(transaction: Transaction, gameId: string, runId: string): Promise<void> {
  await transaction.executeStatement(sql`UPDATE games SET run_id = ${runId} WHERE id = ${gameId}`);
}
