import { getPlayerState, listChangedPlayerIds, type PlayerState } from '@domain/games/playerStates';
import type { Game, GamePlayer, GameStatus, StatEvent } from '@domain/generated/api';
import type { RequestErrorCode } from '../api/errors';

type SquadAndRun = Pick<Game, 'squadId' | 'runId'>;

/** The players of a game at one `revision`, and what the host changed since the revision before it. */
export interface GameRevision extends Pick<Game, 'revision' | 'players'> {
  changedPlayerIds: string[];
  isSquadOrRunChanged: boolean;
  /** The earlier states of the changed players. Any other state on the server comes from another phone. */
  replacedPlayerStates: PlayerState[];
  /** Likewise for the squad and run. */
  replacedSquadsAndRuns: SquadAndRun[];
}

/** A game that this phone is the source of truth for, and what the server has not acknowledged of it. */
export interface GameRecord {
  game: Game;
  /** Null until the server has acknowledged the creation. */
  serverStatus: GameStatus | null;
  /**
   * The revision that `unsentRevisions` follow. It stays undefined in a record from an earlier version of the app,
   * whose revisions lack `changedPlayerIds` and so cannot be rebased.
   */
  serverRevision?: number;
  unsentRevisions: GameRevision[];
  unsentEventIds: string[];
  unsentDeletedEventIds: string[];
  isDeleted: boolean;
  /** Stops sending until the user retries or discards. */
  rejectionCode: RequestErrorCode | null;
}

/** `game` is new, so all of it is unsent. */
export function createUnsentRecord(game: Game): GameRecord {
  return { ...createSyncedRecord(game), serverStatus: null, unsentEventIds: game.events.map(event => event.id) };
}

/** `game` is a response of the server. */
export function createSyncedRecord(game: Game): GameRecord {
  return {
    game,
    serverStatus: game.status,
    serverRevision: game.revision,
    unsentRevisions: [],
    unsentEventIds: [],
    unsentDeletedEventIds: [],
    isDeleted: false,
    rejectionCode: null,
  };
}

/** A game whose deletion was rejected is shown again, so that the user can see the reason. */
export function isRecordVisible(record: GameRecord): boolean {
  return !record.isDeleted || record.rejectionCode !== null;
}

function hasSameIds(first: GamePlayer[], second: GamePlayer[]): boolean {
  return first.length === second.length && first.every(player => second.some(({ id }) => id === player.id));
}

export function hasSameSquadAndRun(first: SquadAndRun, second: SquadAndRun): boolean {
  return first.squadId === second.squadId && first.runId === second.runId;
}

function createRevision(previousGame: Game, game: Game): GameRevision {
  const changedPlayerIds = listChangedPlayerIds(previousGame.players, game.players);
  const isSquadOrRunChanged = !hasSameSquadAndRun(previousGame, game);
  return {
    revision: game.revision,
    players: game.players,
    changedPlayerIds,
    isSquadOrRunChanged,
    replacedPlayerStates: changedPlayerIds.map(id => getPlayerState(previousGame.players, id)),
    replacedSquadsAndRuns: isSquadOrRunChanged ? [{ squadId: previousGame.squadId, runId: previousGame.runId }] : [],
  };
}

/**
 * A revision absorbs the last unsent one unless it adds or removes a player. The points of a removed player stay with
 * their last team, so the server must receive a team change before the removal that follows it.
 */
function appendRevision(revisions: GameRevision[], newRevision: GameRevision): GameRevision[] {
  const lastRevision = revisions.at(-1);
  if (!lastRevision || !hasSameIds(lastRevision.players, newRevision.players)) {
    return [...revisions, newRevision];
  }
  const combinedRevision = {
    ...newRevision,
    changedPlayerIds: [...new Set([...lastRevision.changedPlayerIds, ...newRevision.changedPlayerIds])],
    isSquadOrRunChanged: lastRevision.isSquadOrRunChanged || newRevision.isSquadOrRunChanged,
    replacedPlayerStates: [...lastRevision.replacedPlayerStates, ...newRevision.replacedPlayerStates],
    replacedSquadsAndRuns: [...lastRevision.replacedSquadsAndRuns, ...newRevision.replacedSquadsAndRuns],
  };
  return [...revisions.slice(0, -1), combinedRevision];
}

function subtractIds(ids: string[], excludedIds: string[]): string[] {
  const excludedIdSet = new Set(excludedIds);
  return ids.filter(id => !excludedIdSet.has(id));
}

/** Skips the events that are identical at the same index, which is all but the last after a tap. */
function listChangedEventIds(events: StatEvent[], otherEvents: StatEvent[]): string[] {
  return events.filter((event, index) => event !== otherEvents[index]).map(event => event.id);
}

/** Replaces the game of `record`, and marks every difference between the two games as unsent. */
export function applyGameEdit(record: GameRecord, game: Game): GameRecord {
  const previousEventIds = listChangedEventIds(record.game.events, game.events);
  const eventIds = listChangedEventIds(game.events, record.game.events);
  const addedIds = subtractIds(eventIds, previousEventIds);
  const deletedIds = subtractIds(previousEventIds, eventIds);
  const hasNewRevision = game.revision !== record.game.revision;
  return {
    ...record,
    game,
    unsentRevisions: hasNewRevision
      ? appendRevision(record.unsentRevisions, createRevision(record.game, game))
      : record.unsentRevisions,
    unsentEventIds: [...subtractIds(record.unsentEventIds, deletedIds), ...addedIds],
    // An unacknowledged event may be on the server, or still on its way there, so its deletion is always sent.
    unsentDeletedEventIds: [...record.unsentDeletedEventIds, ...deletedIds],
  };
}

export function markEventsSent(record: GameRecord, eventIds: string[]): GameRecord {
  return { ...record, unsentEventIds: subtractIds(record.unsentEventIds, eventIds) };
}
