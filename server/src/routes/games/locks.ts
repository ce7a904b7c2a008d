import sql from 'sql-template-tag';
import type { Transaction } from '../../lib/database.ts';
import { ApiError } from '../../lib/errors.ts';
import { listGameStates, NO_PARENTS, type GameParents, type GameState } from './queries.ts';

function isLocked(lockedRows: { id: string }[], id: string | null): boolean {
  return id === null || lockedRows.some(row => row.id === id);
}

/** Locks squads, then runs, then games, each in id order. `newParents` are the rows that a game is moving to. */
export async function lockGames(
  transaction: Transaction,
  gameIds: string[],
  newParents = NO_PARENTS,
): Promise<GameState[]> {
  const squads = await transaction.queryRows<{ id: string }>(sql`
    SELECT id FROM squads
    WHERE id = ANY(ARRAY(SELECT squad_id FROM games WHERE id = ANY(${gameIds})) || ${newParents.squadId}::uuid)
    ORDER BY id FOR NO KEY UPDATE`);
  const runs = await transaction.queryRows<{ id: string }>(sql`
    SELECT id FROM runs
    WHERE id = ANY(ARRAY(SELECT run_id FROM games WHERE id = ANY(${gameIds})) || ${newParents.runId}::uuid)
    ORDER BY id FOR NO KEY UPDATE`);
  await transaction.executeStatement(sql`SELECT FROM games WHERE id = ANY(${gameIds}) ORDER BY id FOR NO KEY UPDATE`);

  const games = await listGameStates(transaction, gameIds);
  const movedGame = games.find(game => !isLocked(squads, game.squadId) || !isLocked(runs, game.runId));
  if (movedGame) {
    throw new ApiError('service_unavailable', `game ${movedGame.id} changed squad or run during the request; retry it`);
  }
  return games;
}

/** The advisory lock also serializes the creation and the deletion of a `gameId` that has no row. */
export async function lockGame(
  transaction: Transaction,
  gameId: string,
  newParents?: GameParents,
): Promise<GameState | undefined> {
  await transaction.executeStatement(sql`SELECT pg_advisory_xact_lock(hashtextextended(${`game:${gameId}`}, 0))`);
  const [game] = await lockGames(transaction, [gameId], newParents);
  return game;
}
