import { LIMITS } from '../../catalog/limits.ts';
import { HOUR_MS } from '../../lib/clock.ts';
import type { Transaction } from '../../lib/database.ts';
import { ApiError, createNotFoundError } from '../../lib/errors.ts';
import { lockGame, type GameReferences } from './locks.ts';
import { hasGameTombstone, isGameVisible, type GameRequest, type GameState } from './queries.ts';

export const EDIT_WINDOW_MS = LIMITS.game.editWindowHours * HOUR_MS;

/** Throws game_deleted when the requesting user has deleted the game. */
export async function requireNoTombstone(transaction: Transaction, request: GameRequest): Promise<void> {
  if (await hasGameTombstone(transaction, request)) {
    throw new ApiError('game_deleted', `game ${request.gameId} was deleted`);
  }
}

/** Throws not_found when `userId` may not see `game`, and host_required when `userId` is not its host. */
export async function requireHost(transaction: Transaction, game: GameState, userId: string): Promise<void> {
  if (game.hostId === userId) {
    return;
  }
  if (await isGameVisible(transaction, { gameId: game.id, userId })) {
    throw new ApiError('host_required', `user ${userId} is not the host of game ${game.id}`);
  }
  throw createNotFoundError('game', game.id);
}

export function requireOpenEditWindow({ id, editableUntil }: GameState, now: Date): void {
  if (editableUntil !== null && now >= new Date(editableUntil)) {
    throw new ApiError('edit_window_expired', `game ${id} has editableUntil ${editableUntil}`);
  }
}

export function requireBaseRevision({ id, revision }: GameState, baseRevision: number | undefined): void {
  if (baseRevision !== undefined && baseRevision !== revision) {
    throw new ApiError('conflict', `game ${id} has revision ${revision}, expected baseRevision ${baseRevision}`);
  }
}

/** Locks a game that the requesting user hosts. Throws not_found, host_required or game_deleted. */
export async function lockHostedGame(
  transaction: Transaction,
  request: GameRequest,
  newReferences?: GameReferences,
): Promise<GameState> {
  const game = await lockGame(transaction, request.gameId, newReferences);
  if (!game) {
    await requireNoTombstone(transaction, request);
    throw createNotFoundError('game', request.gameId);
  }
  await requireHost(transaction, game, request.userId);
  return game;
}
