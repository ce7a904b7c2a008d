import { v4 as createId } from 'uuid';
import { addEvent, deleteEvent, insertEvent, reassignEvent, undoLastEvent } from '@domain/games/events';
import type { EditContext, EventInput, EventPosition } from '@domain/games/events';
import { createFinishedGame, createLiveGame, endGame, rewindAbandonedTimer, updateGame } from '@domain/games/lifecycle';
import type { FinishedGameSetup, GameChanges, GameHost, GameSetup } from '@domain/games/lifecycle';
import { isValidPlayerList } from '@domain/games/players';
import { getPlayerState, isSamePlayerState } from '@domain/games/playerStates';
import type { Score } from '@domain/games/score';
import type { Game, GamePlayer, GameTimer } from '@domain/generated/api';
import { LIMITS } from '@domain/generated/catalog';
import { RequestError } from '../api/errors';
import type { UserWithProfile } from '../currentUser/queries';
import { queryKeys } from '../query/queryKeys';
import type { SessionContext } from '../session/sessionContext';
import { applyGameEdit, createSyncedRecord, createUnsentRecord, type GameRecord } from './gameRecord';
import { fetchGame } from './requests';

type PlayersChange = (players: GamePlayer[]) => GamePlayer[];

/**
 * A write to a game that has a record on this phone takes effect synchronously. A write to any other game fetches it
 * first, and rejects without a connection. No write waits for the server's acknowledgement.
 */
export interface GameWrites {
  /** Does nothing when `setup.id` already has a record. */
  startGame: (setup: GameSetup) => void;
  /** Does nothing when `setup.id` already has a record. */
  logFinishedGame: (setup: FinishedGameSetup) => void;
  addEvent: (gameId: string, input: EventInput) => Promise<void>;
  insertEvent: (gameId: string, position: EventPosition, input: EventInput) => Promise<void>;
  undoLastEvent: (gameId: string) => Promise<void>;
  deleteEvent: (gameId: string, eventId: string) => Promise<void>;
  reassignEvent: (gameId: string, eventId: string, input: EventInput) => Promise<void>;
  updateGame: (gameId: string, changes: Omit<GameChanges, 'players' | 'timer'>) => Promise<void>;
  /** `changePlayers` receives the current players, which can be newer than the ones on screen. */
  updatePlayers: (gameId: string, changePlayers: PlayersChange) => Promise<void>;
  /** For a change to one player. Rejects with edit_conflict when the current game no longer has `shownPlayer` as shown. */
  updatePlayer: (gameId: string, shownPlayer: GamePlayer, changePlayers: PlayersChange) => Promise<void>;
  updateTimer: (gameId: string, changeTimer: (timer: GameTimer, now: Date) => GameTimer) => Promise<void>;
  /** `finalScore` can raise the score of either team. */
  endGame: (gameId: string, finalScore?: Score) => Promise<void>;
  deleteGame: (gameId: string) => Promise<void>;
}

interface RecordAccess {
  getRecord: (gameId: string) => GameRecord | undefined;
  submitRecord: (record: GameRecord) => void;
}

function getHost({ userId, queryClient }: SessionContext): GameHost {
  const user = queryClient.getQueryData<UserWithProfile>(queryKeys.currentUser);
  return {
    hostId: userId,
    host: user ? { id: user.id, handle: user.handle, displayName: user.displayName, avatarUrl: user.avatarUrl } : null,
  };
}

function requireEventLimit({ id, events }: Game): void {
  if (events.length > LIMITS.game.maxEventCount) {
    throw new RequestError('event_limit_reached', `game ${id} exceeds ${LIMITS.game.maxEventCount} events`, 409);
  }
}

function requireValidPlayers(gameId: string, players: GamePlayer[]): void {
  if (!isValidPlayerList(players)) {
    throw new RequestError('conflict', `game ${gameId} would have an empty team, a duplicate or too many players`, 409);
  }
}

function requireUnchangedPlayer(players: GamePlayer[], shownPlayer: GamePlayer): void {
  if (!isSamePlayerState(getPlayerState(players, shownPlayer.id), shownPlayer)) {
    throw new RequestError('edit_conflict', `player ${shownPlayer.id} was changed on another phone`, 409);
  }
}

export function createGameWrites(context: SessionContext, { getRecord, submitRecord }: RecordAccess): GameWrites {
  function insertGame(game: Game): void {
    if (!getRecord(game.id)) {
      submitRecord(createUnsentRecord(game));
    }
  }

  async function editFetchedRecord(gameId: string, edit: (record: GameRecord) => GameRecord): Promise<void> {
    const fetchedGame = await fetchGame(context.api, gameId);
    // When `edit` throws, the screen must show the game that it was refused for.
    context.queryClient.setQueryData(queryKeys.games.detail(gameId), fetchedGame);
    // A concurrent write can have created the record during the request.
    const record = edit(getRecord(gameId) ?? createSyncedRecord(fetchedGame));
    if (record.game.status === 'live' && !record.isDeleted) {
      throw new RequestError(
        'forbidden',
        `game ${gameId} is live on another phone: expected it to end or be deleted`,
        403,
      );
    }
    submitRecord(record);
  }

  async function editRecord(gameId: string, edit: (record: GameRecord) => GameRecord): Promise<void> {
    const record = getRecord(gameId);
    if (record) {
      submitRecord(edit(record));
    } else {
      await editFetchedRecord(gameId, edit);
    }
  }

  function editGame(gameId: string, edit: (game: Game, editContext: EditContext) => Game): Promise<void> {
    return editRecord(gameId, record => {
      const game = edit(record.game, { now: new Date(), createId });
      requireEventLimit(game);
      return applyGameEdit(record, game);
    });
  }

  function updatePlayers(gameId: string, changePlayers: PlayersChange): Promise<void> {
    return editGame(gameId, game => {
      const players = changePlayers(game.players);
      requireValidPlayers(gameId, players);
      return updateGame(game, { players });
    });
  }

  return {
    startGame: setup => insertGame(createLiveGame(setup, getHost(context), new Date())),
    logFinishedGame: setup => insertGame(createFinishedGame(setup, getHost(context), createId)),
    addEvent: (gameId, input) =>
      editGame(gameId, (game, editContext) =>
        addEvent(rewindAbandonedTimer(game, editContext.now), input, editContext),
      ),
    insertEvent: (gameId, position, input) =>
      editGame(gameId, (game, editContext) => insertEvent(game, position, input, editContext)),
    undoLastEvent: gameId => editGame(gameId, undoLastEvent),
    deleteEvent: (gameId, eventId) => editGame(gameId, game => deleteEvent(game, eventId)),
    reassignEvent: (gameId, eventId, input) => editGame(gameId, game => reassignEvent(game, eventId, input)),
    updateGame: (gameId, changes) => editGame(gameId, game => updateGame(game, changes)),
    updatePlayers,
    updatePlayer: (gameId, shownPlayer, changePlayers) =>
      updatePlayers(gameId, players => {
        requireUnchangedPlayer(players, shownPlayer);
        return changePlayers(players);
      }),
    updateTimer: (gameId, changeTimer) =>
      editGame(gameId, (game, { now }) => updateGame(game, { timer: changeTimer(game.timer, now) })),
    endGame: (gameId, finalScore) =>
      editGame(gameId, (game, editContext) => endGame(game, finalScore ?? game, editContext)),
    deleteGame: gameId => editRecord(gameId, record => ({ ...record, isDeleted: true, rejectionCode: null })),
  };
}
