import type { Game } from '@domain/generated/api';
import { LIMITS } from '@domain/generated/catalog';
import { markEventsSent, type GameRecord } from './gameRecord';

/** One idempotent request. */
export type GameOperation = { game: Game } & (
  | { type: 'createGame' | 'endGame' | 'deleteGame' }
  | { type: 'updateGame'; baseRevision?: number }
  | { type: 'deleteEvent'; eventId: string }
  | { type: 'addEvents'; eventIds: string[] }
);

export type SyncStatus = 'synced' | 'pending' | 'rejected';

/**
 * Players precede the events that refer to them, deletions precede additions so that the server stays within its event
 * limit, and the result is last so that its edit window starts when the server has the whole game.
 */
export function getNextOperation(record: GameRecord): GameOperation | undefined {
  const { game, serverStatus, unsentEventIds } = record;
  const [revision] = record.unsentRevisions;
  const [deletedEventId] = record.unsentDeletedEventIds;
  if (record.isDeleted) {
    return { type: 'deleteGame', game };
  }
  if (serverStatus === null) {
    return { type: 'createGame', game: { ...game, ...revision } };
  }
  if (revision) {
    return { type: 'updateGame', game: { ...game, ...revision }, baseRevision: record.serverRevision };
  }
  if (deletedEventId) {
    return { type: 'deleteEvent', game, eventId: deletedEventId };
  }
  if (unsentEventIds.length > 0) {
    return { type: 'addEvents', game, eventIds: unsentEventIds.slice(0, LIMITS.game.maxEventsPerRequest) };
  }
  return game.status === serverStatus ? undefined : { type: 'endGame', game };
}

/** `record` can have changed while `operation` was in flight. Those changes stay unsent. */
export function acknowledgeOperation(record: GameRecord, operation: GameOperation): GameRecord {
  switch (operation.type) {
    case 'createGame':
      return { ...record, serverStatus: 'live' };
    case 'updateGame':
      return {
        ...record,
        serverRevision: record.serverRevision === undefined ? undefined : operation.game.revision,
        unsentRevisions: record.unsentRevisions.filter(({ revision }) => revision > operation.game.revision),
      };
    case 'deleteEvent':
      return { ...record, unsentDeletedEventIds: record.unsentDeletedEventIds.filter(id => id !== operation.eventId) };
    case 'addEvents':
      return markEventsSent(record, operation.eventIds);
    case 'endGame':
      return { ...record, serverStatus: 'final' };
    case 'deleteGame':
      return record;
  }
}

/** A game without a record is known only from the server. */
export function getSyncStatus(record: GameRecord | undefined): SyncStatus {
  if (record?.rejectionCode) {
    return 'rejected';
  }
  return record && getNextOperation(record) ? 'pending' : 'synced';
}
