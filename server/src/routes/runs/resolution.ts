import type { Dependencies } from '../../dependencies.ts';
import { ApiError, createFieldError, createNotFoundError } from '../../lib/errors.ts';
import { lockManagedRun, requireRunStatus } from './access.ts';
import { lockLinkableGame, updateGameRun } from './gameQueries.ts';
import { publishRunUpdate } from './notifications.ts';
import { updateRunStatus, type RunState } from './queries.ts';
import type { RunResolution } from './schemas.ts';
import { hasStarted } from './timing.ts';
import { withWriteContext, type WriteContext } from './writeContext.ts';

async function linkGame({ transaction, actorId }: WriteContext, run: RunState, gameId: string): Promise<void> {
  const game = await lockLinkableGame(transaction, { gameId, squadId: run.squadId, hostId: actorId });
  if (!game) {
    throw createNotFoundError('game', gameId);
  }
  if (game.status !== 'final') {
    throw createFieldError('gameId', `game ${gameId} has status ${game.status}`, 'conflict');
  }
  if (game.runId !== null && game.runId !== run.id) {
    throw createFieldError('gameId', `game ${gameId} belongs to another run`, 'conflict');
  }
  await updateGameRun(transaction, gameId, run.id);
}

/** Accepts the status that the run already has, so that a retry succeeds and a played run can link further games. */
export function resolveRun(
  dependencies: Dependencies,
  userId: string,
  runId: string,
  resolution: RunResolution,
): Promise<void> {
  return withWriteContext(dependencies, userId, async context => {
    const run = await lockManagedRun(context.transaction, runId, userId);
    requireRunStatus(run, ['scheduled', resolution.status]);
    if (!hasStarted(run, context.now)) {
      throw new ApiError('conflict', `run ${runId} has startsAt ${run.startsAt}, which is in the future`);
    }

    if (resolution.status === 'played' && resolution.gameId) {
      await linkGame(context, run, resolution.gameId);
    }
    await updateRunStatus(context.transaction, runId, resolution.status);
    publishRunUpdate(context, run);
  });
}
