import { LIMITS } from '../../catalog/limits.ts';
import type { Dependencies } from '../../dependencies.ts';
import { createFieldError, createNotFoundError, type ApiError } from '../../lib/errors.ts';
import { propagateGameChanges } from './changes.ts';
import { insertEvents, replaceEventWithTombstone, type EventInsertResult } from './eventQueries.ts';
import { lockHostedGame, requireOpenEditWindow } from './guards.ts';
import type { GameRequest } from './queries.ts';
import type { NewEvent } from './requestSchemas.ts';

function createInsertError(gameId: string, result: EventInsertResult | undefined): ApiError {
  if (!result) {
    return createNotFoundError('game', gameId);
  }
  if (result.unknownPlayerIndex !== null) {
    return createFieldError(`events.${result.unknownPlayerIndex}.playerRef`, `expected a player of game ${gameId}`);
  }
  if (result.unknownStatIndex !== null) {
    return createFieldError(
      `events.${result.unknownStatIndex}.statKey`,
      `expected a stat of the sport of game ${gameId}`,
    );
  }
  return createFieldError('events', `a game holds at most ${LIMITS.game.maxEventCount} events`, 'event_limit_reached');
}

function appendEventsInTransaction(
  { database, clock, eventPublisher }: Dependencies,
  request: GameRequest,
  events: NewEvent[],
): Promise<void> {
  const now = clock.getCurrentTime();
  return database.runTransaction(async transaction => {
    const game = await lockHostedGame(transaction, request);
    const result = await insertEvents(transaction, { ...request, expectedStatus: game.status, events }, now);
    if (!result?.isAccepted) {
      throw createInsertError(game.id, result);
    }
    if (result.insertedCount > 0) {
      requireOpenEditWindow(game, now);
      await propagateGameChanges(transaction, eventPublisher, [game]);
    }
  });
}

/** A live game has no result rows to rewrite, so valid events for it need no transaction around their statement. */
export async function appendEvents(
  dependencies: Dependencies,
  request: GameRequest,
  events: NewEvent[],
): Promise<void> {
  const { database, clock, eventPublisher } = dependencies;
  const result = await insertEvents(database, { ...request, expectedStatus: 'live', events }, clock.getCurrentTime());
  if (!result?.isAccepted) {
    await appendEventsInTransaction(dependencies, request, events);
  } else if (result.insertedCount > 0) {
    eventPublisher.publishEvent({
      audience: { squadId: result.squadId, userIds: result.participantIds },
      change: { type: 'game.updated', gameId: request.gameId, status: 'live' },
    });
  }
}

export function deleteEvent(
  { database, clock, eventPublisher }: Dependencies,
  request: GameRequest,
  eventId: string,
): Promise<void> {
  const now = clock.getCurrentTime();
  return database.runTransaction(async transaction => {
    const game = await lockHostedGame(transaction, request);
    const wasStored = await replaceEventWithTombstone(transaction, game.id, eventId, now);
    if (wasStored) {
      requireOpenEditWindow(game, now);
      await propagateGameChanges(transaction, eventPublisher, [game]);
    }
  });
}
