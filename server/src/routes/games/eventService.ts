import DataLoader from 'dataloader';
import { LIMITS } from '../../catalog/limits.ts';
import type { Dependencies } from '../../dependencies.ts';
import { createFieldError, type ApiError } from '../../lib/errors.ts';
import { propagateGameChanges } from './changes.ts';
import { insertEvents, type EventInsertResult, type EventRequest } from './eventInsertion.ts';
import { filterUnstoredEvents, replaceEventWithTombstone } from './eventQueries.ts';
import { lockHostedGame, requireOpenEditWindow } from './guards.ts';
import type { GameRequest } from './queries.ts';

const MAX_REQUESTS_PER_STATEMENT = 8;

function createInsertError({ gameId, events }: EventRequest, result: EventInsertResult | undefined): ApiError {
  const unknownPlayerIndex = events.findIndex(event => event.id === result?.unknownPlayerEventId);
  if (unknownPlayerIndex !== -1) {
    return createFieldError(`events.${unknownPlayerIndex}.playerRef`, `expected a player of game ${gameId}`);
  }
  const unknownStatIndex = events.findIndex(event => event.id === result?.unknownStatEventId);
  if (unknownStatIndex !== -1) {
    return createFieldError(`events.${unknownStatIndex}.statKey`, `expected a stat of the sport of game ${gameId}`);
  }
  return createFieldError('events', `a game holds at most ${LIMITS.game.maxEventCount} events`, 'event_limit_reached');
}

function appendEventsInTransaction(
  { database, clock, eventPublisher }: Dependencies,
  request: EventRequest,
): Promise<void> {
  const now = clock.getCurrentTime();
  return database.runTransaction(async transaction => {
    const game = await lockHostedGame(transaction, request);
    // A stored event must not fail its retry, although its player may be gone or the game full.
    const events = await filterUnstoredEvents(transaction, game.id, request.events);
    if (events.length === 0) {
      return;
    }
    requireOpenEditWindow(game, now);

    const [result] = await insertEvents(transaction, [{ ...request, events }], game.status, now);
    if (!result?.isAccepted) {
      throw createInsertError(request, result);
    }
    await propagateGameChanges(transaction, eventPublisher, [game]);
  });
}

/**
 * A live game has no result rows to rewrite, so valid events for it need no transaction, and concurrent requests share
 * one statement. A request that this statement does not accept is repeated in a transaction of its own.
 */
export function createEventAppender(dependencies: Dependencies): (request: EventRequest) => Promise<void> {
  const { database, clock, eventPublisher } = dependencies;
  const insertLoader = new DataLoader(
    (requests: readonly EventRequest[]) => insertEvents(database, requests, 'live', clock.getCurrentTime()),
    { cache: false, maxBatchSize: MAX_REQUESTS_PER_STATEMENT, batchScheduleFn: setImmediate },
  );

  return async request => {
    const result = await insertLoader.load(request);
    if (!result?.isAccepted) {
      await appendEventsInTransaction(dependencies, request);
    } else if (result.hasNewEvents) {
      eventPublisher.publishEvent({
        audience: { squadId: result.squadId, userIds: result.participantIds },
        change: { type: 'game.updated', gameId: request.gameId, status: 'live' },
      });
    }
  };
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
