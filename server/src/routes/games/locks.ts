import sql from 'sql-template-tag';
import type { Transaction } from '../../lib/database.ts';
import { ApiError } from '../../lib/errors.ts';
import { listGameStates, NO_PARENTS, type GameParents, type GameState } from './queries.ts';

/** The rows that a request makes a game refer to. */
export interface GameReferences extends GameParents {
  userIds?: string[];
}

/**
 * Account deletion locks a user before their squads and games. A foreign key check would lock them in the opposite
 * order and deadlock, so its lock is taken here, before `lockGames`.
 */
export async function lockParticipants(
  transaction: Transaction,
  gameIds: string[],
  newUserIds: string[] = [],
): Promise<void> {
  await transaction.executeStatement(sql`
    SELECT FROM users
    WHERE id = ANY(
      ARRAY(SELECT unnest(participant_ids) FROM games WHERE id = ANY(${gameIds})) || ${newUserIds}::uuid[]
    )
    ORDER BY id FOR KEY SHARE`);
}

function isLocked(lockedIds: string[], id: string | null): boolean {
  return id === null || lockedIds.includes(id);
}

/** Locks squads, then runs, then games, each in id order. `newParents` are the rows that a game is moving to. */
export async function lockGames(
  transaction: Transaction,
  gameIds: string[],
  newParents = NO_PARENTS,
): Promise<GameState[]> {
  const squadIds = await transaction.queryIds(sql`
    SELECT id FROM squads
    WHERE id = ANY(ARRAY(SELECT squad_id FROM games WHERE id = ANY(${gameIds})) || ${newParents.squadId}::uuid)
    ORDER BY id FOR NO KEY UPDATE`);
  const runIds = await transaction.queryIds(sql`
    SELECT id FROM runs
    WHERE id = ANY(ARRAY(SELECT run_id FROM games WHERE id = ANY(${gameIds})) || ${newParents.runId}::uuid)
    ORDER BY id FOR NO KEY UPDATE`);
  await transaction.executeStatement(sql`SELECT FROM games WHERE id = ANY(${gameIds}) ORDER BY id FOR NO KEY UPDATE`);

  const games = await listGameStates(transaction, gameIds);
  const movedGame = games.find(game => !isLocked(squadIds, game.squadId) || !isLocked(runIds, game.runId));
  if (movedGame) {
    throw new ApiError('service_unavailable', `game ${movedGame.id} changed squad or run during the request; retry it`);
  }
  return games;
}

/** The advisory lock also serializes the creation and the deletion of a `gameId` that has no row. */
export async function lockGame(
  transaction: Transaction,
  gameId: string,
  newReferences?: GameReferences,
): Promise<GameState | undefined> {
  await transaction.executeStatement(sql`SELECT pg_advisory_xact_lock(hashtextextended(${`game:${gameId}`}, 0))`);
  await lockParticipants(transaction, [gameId], newReferences?.userIds);
  const [game] = await lockGames(transaction, [gameId], newReferences);
  return game;
}
