import type { Dependencies } from '../../dependencies.ts';
import { addMilliseconds } from '../../lib/clock.ts';
import { ApiError, createFieldError } from '../../lib/errors.ts';
import { propagateGameChanges } from './changes.ts';
import {
  EDIT_WINDOW_MS,
  lockHostedGame,
  requireBaseRevision,
  requireHost,
  requireNoTombstone,
  requireOpenEditWindow,
} from './guards.ts';
import { lockGame } from './locks.ts';
import { replacePlayers } from './players.ts';
import {
  insertGame,
  listGameStates,
  markGameFinal,
  replaceGameWithTombstone,
  resolveParents,
  updateGameSettings,
  type GameRequest,
} from './queries.ts';
import type { GameEnd, GameSettings, GameUpdate, NewGame } from './requestSchemas.ts';

function getParticipantIds(hostId: string, { players }: GameSettings): string[] {
  return [hostId, ...players.flatMap(player => player.userId ?? [])];
}

export function createGame(
  { database, clock, eventPublisher }: Dependencies,
  hostId: string,
  game: NewGame,
): Promise<void> {
  const now = clock.getCurrentTime();
  return database.runTransaction(async transaction => {
    const parents = await resolveParents(transaction, { gameId: game.id, userId: hostId }, game);
    const existingGame = await lockGame(transaction, game.id, { ...parents, userIds: getParticipantIds(hostId, game) });
    if (existingGame?.hostId === hostId) {
      return;
    }
    if (existingGame) {
      throw new ApiError('id_in_use', `game ${game.id} belongs to another user`);
    }
    await requireNoTombstone(transaction, { gameId: game.id, userId: hostId });

    await insertGame(transaction, hostId, { ...game, ...parents }, now);
    await replacePlayers(transaction, { gameId: game.id, hostId, players: game.players }, now);
    await propagateGameChanges(transaction, eventPublisher, await listGameStates(transaction, [game.id]));
  });
}

export function updateGame(
  { database, clock, eventPublisher }: Dependencies,
  request: GameRequest,
  update: GameUpdate,
): Promise<void> {
  const now = clock.getCurrentTime();
  return database.runTransaction(async transaction => {
    const parents = await resolveParents(transaction, request, update);
    const userIds = getParticipantIds(request.userId, update);
    const game = await lockHostedGame(transaction, request, { ...parents, userIds });
    requireBaseRevision(game, update.baseRevision);
    if (update.revision <= game.revision) {
      return;
    }
    requireOpenEditWindow(game, now);
    if (update.sport !== game.sport) {
      throw createFieldError('sport', `expected ${game.sport}: the sport of a game is immutable`);
    }

    await updateGameSettings(transaction, game.id, { ...update, ...parents }, now);
    await replacePlayers(transaction, { gameId: game.id, hostId: request.userId, players: update.players }, now);
    await propagateGameChanges(transaction, eventPublisher, [game]);
  });
}

export function finalizeGame(
  { database, clock, eventPublisher }: Dependencies,
  request: GameRequest,
  gameEnd: GameEnd,
): Promise<void> {
  const now = clock.getCurrentTime();
  return database.runTransaction(async transaction => {
    const game = await lockHostedGame(transaction, request);
    if (game.status === 'final') {
      return;
    }
    await markGameFinal(transaction, game.id, { ...gameEnd, editableUntil: addMilliseconds(now, EDIT_WINDOW_MS) }, now);
    await propagateGameChanges(transaction, eventPublisher, [game]);
  });
}

export function deleteGame({ database, clock, eventPublisher }: Dependencies, request: GameRequest): Promise<void> {
  return database.runTransaction(async transaction => {
    const game = await lockGame(transaction, request.gameId);
    if (!game) {
      await replaceGameWithTombstone(transaction, request);
      return;
    }
    await requireHost(transaction, game, request.userId);
    requireOpenEditWindow(game, clock.getCurrentTime());

    await replaceGameWithTombstone(transaction, request);
    await propagateGameChanges(transaction, eventPublisher, [game]);
  });
}
