import type { Dependencies } from '../../dependencies.ts';
import type { Transaction } from '../../lib/database.ts';
import { ApiError, createFieldError, createNotFoundError } from '../../lib/errors.ts';
import { propagateGameChanges } from '../games/changes.ts';
import { requireOpenEditWindow } from '../games/guards.ts';
import { lockGame } from '../games/locks.ts';
import type { GameRequest, GameState } from '../games/queries.ts';
import { getMemberRun, lockManagedRun, requireRunStatus } from './access.ts';
import { publishRunUpdate } from './notifications.ts';
import { moveGameToRun, updateRunStatus, type RunState } from './queries.ts';
import type { RunResolution } from './schemas.ts';
import { hasStarted } from './timing.ts';
import { runWriteTransaction, type WriteContext } from './writeContext.ts';

/** Throws not_found unless `userId` hosts the game or the game belongs to the run's squad. */
async function lockLinkableGame(
  transaction: Transaction,
  runId: string,
  { gameId, userId }: GameRequest,
): Promise<GameState> {
  const { squadId } = await getMemberRun(transaction, runId, userId);
  const game = await lockGame(transaction, gameId, { squadId, runId });
  if (!game || (game.hostId !== userId && game.squadId !== squadId)) {
    throw createNotFoundError('game', gameId);
  }
  return game;
}

async function linkGame(
  { transaction, eventPublisher, now }: WriteContext,
  run: RunState,
  game: GameState,
): Promise<void> {
  if (game.status !== 'final') {
    throw createFieldError('gameId', `game ${game.id} has status ${game.status}`, 'conflict');
  }
  if (game.runId !== null && game.runId !== run.id) {
    throw createFieldError('gameId', `game ${game.id} belongs to another run`, 'conflict');
  }
  // The move takes the game out of the other squad's stats and standings, so it counts as an edit.
  if (game.squadId !== null && game.squadId !== run.squadId) {
    requireOpenEditWindow(game, now);
  }
  await moveGameToRun(transaction, game.id, run);
  await propagateGameChanges(transaction, eventPublisher, [game]);
}

/** Accepts the status that the run already has, so that a retry succeeds and a played run can link further games. */
export function resolveRun(
  dependencies: Dependencies,
  userId: string,
  runId: string,
  resolution: RunResolution,
): Promise<void> {
  const gameId = resolution.status === 'played' ? resolution.gameId : undefined;
  return runWriteTransaction(dependencies, userId, async context => {
    const { transaction, now } = context;
    // The game comes first, because lockGame locks its squad and the run's squad in a fixed order.
    const game = gameId ? await lockLinkableGame(transaction, runId, { gameId, userId }) : undefined;
    const run = await lockManagedRun(transaction, runId, userId);
    requireRunStatus(run, ['scheduled', resolution.status]);
    if (!hasStarted(run, now)) {
      throw new ApiError('conflict', `run ${runId} has startsAt ${run.startsAt}, which is in the future`);
    }

    await updateRunStatus(transaction, runId, resolution.status);
    if (game) {
      await linkGame(context, run, game);
    }
    publishRunUpdate(context, run);
  });
}
