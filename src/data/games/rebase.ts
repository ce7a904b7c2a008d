import { v4 as createId } from 'uuid';
import { isValidPlayerList, replacePlayers } from '@domain/games/players';
import { listChangedPlayerIds, mergePlayers } from '@domain/games/playerStates';
import type { Game, GamePlayer, StatEvent } from '@domain/generated/api';
import { RequestError } from '../api/errors';
import { hasEditConflict, listConflictingPlayerIds } from './editConflicts';
import { applyGameEdit, type GameRecord, type GameRevision } from './gameRecord';

/** With the players, these are all that an update changes in a final game. */
const SETTING_KEYS = ['squadId', 'runId', 'targetScore', 'winByTwo'] as const;

function hasSameStatesAndOrder(first: GamePlayer[], second: GamePlayer[]): boolean {
  return listChangedPlayerIds(first, second).length === 0 && first.every(({ id }, index) => second[index]?.id === id);
}

/** True after an update whose reply was lost. To send it again would fail once the edit window has closed. */
function isAppliedToFinalGame({ game, unsentRevisions }: GameRecord, serverGame: Game): boolean {
  return (
    serverGame.status === 'final' &&
    SETTING_KEYS.every(key => game[key] === serverGame[key]) &&
    unsentRevisions.every(({ players }) => hasSameStatesAndOrder(players, serverGame.players))
  );
}

function rebaseRevisions(revisions: GameRevision[], serverGame: Game): GameRevision[] {
  const rebasedRevisions: GameRevision[] = [];
  for (const revision of revisions) {
    const base = rebasedRevisions.at(-1) ?? serverGame;
    const players = mergePlayers(base.players, revision.players, revision.changedPlayerIds);
    if (!isValidPlayerList(players)) {
      throw new RequestError(
        'conflict',
        `revision ${revision.revision} of game ${serverGame.id} cannot be merged`,
        409,
      );
    }
    rebasedRevisions.push({ ...revision, revision: base.revision + 1, players });
  }
  return rebasedRevisions;
}

/** Another phone's removal of a player detached their stored events, so restoring the player sends them with new ids. */
function recreateDetachedEvents(record: GameRecord, serverGame: Game): StatEvent[] {
  const restoredPlayerIds = listConflictingPlayerIds(record, serverGame).filter(
    playerId => !serverGame.players.some(({ id }) => id === playerId),
  );
  return record.game.events.map(event =>
    restoredPlayerIds.some(playerId => playerId === event.playerRef) ? { ...event, id: createId() } : event,
  );
}

/**
 * Applies the unsent revisions of `record` on top of `serverGame`, which another phone of the host may have edited. The
 * rules and the timer stay as they are, because only the phone that scores a game changes them.
 *
 * A result that overwrites a change of the other phone has `rejectionCode` edit_conflict, so that it is sent only on the
 * user's retry. Throws conflict when the two edits together give an invalid list of players.
 */
export function rebaseRecord(record: GameRecord, serverGame: Game): GameRecord {
  const unappliedRevisions = isAppliedToFinalGame(record, serverGame) ? [] : record.unsentRevisions;
  const unsentRevisions = rebaseRevisions(unappliedRevisions, serverGame);
  const { revision, players } = unsentRevisions.at(-1) ?? serverGame;
  const isSquadOrRunChanged = unsentRevisions.some(unsentRevision => unsentRevision.isSquadOrRunChanged);
  const { squadId, squadName, runId } = isSquadOrRunChanged ? record.game : serverGame;
  const events = recreateDetachedEvents(record, serverGame);
  const game = replacePlayers({ ...record.game, revision, squadId, squadName, runId, events }, players);
  return {
    ...applyGameEdit(record, game),
    serverRevision: serverGame.revision,
    unsentRevisions,
    rejectionCode: !record.isDeleted && hasEditConflict(record, serverGame) ? 'edit_conflict' : null,
  };
}
