import { isValidPlayerList, mergePlayers, replacePlayers } from '@domain/games/players';
import type { Game } from '@domain/generated/api';
import { RequestError } from '../api/errors';
import { applyGameEdit, type GameRecord, type GameRevision } from './gameRecord';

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

/**
 * Applies the unsent revisions of `record` on top of `serverGame`, which another phone of the host may have edited. The
 * rules and the timer stay as they are, because only the phone that scores a game changes them.
 *
 * Throws conflict when the two edits together give an invalid list of players.
 */
export function rebaseRecord(record: GameRecord, serverGame: Game): GameRecord {
  const unsentRevisions = rebaseRevisions(record.unsentRevisions, serverGame);
  const { revision, players } = unsentRevisions.at(-1) ?? serverGame;
  const isSquadOrRunChanged = unsentRevisions.some(unsentRevision => unsentRevision.isSquadOrRunChanged);
  const { squadId, squadName, runId } = isSquadOrRunChanged ? record.game : serverGame;
  const game = replacePlayers({ ...record.game, revision, squadId, squadName, runId }, players);
  return { ...applyGameEdit(record, game), serverRevision: serverGame.revision, unsentRevisions };
}
