import { getPlayerState, isSamePlayerState, listChangedPlayerIds } from '@domain/games/playerStates';
import type { Game } from '@domain/generated/api';
import { hasSameSquadAndRun, type GameRecord } from './gameRecord';

/** Returns the ids of the players whom this phone and another one changed in different ways. */
export function listConflictingPlayerIds({ game, unsentRevisions }: GameRecord, serverGame: Game): string[] {
  const replacedStates = unsentRevisions.flatMap(revision => revision.replacedPlayerStates);
  return listChangedPlayerIds(serverGame.players, game.players).filter(id => {
    const serverState = getPlayerState(serverGame.players, id);
    const isChangedLocally = replacedStates.some(state => state.id === id);
    return isChangedLocally && !replacedStates.some(state => isSamePlayerState(state, serverState));
  });
}

function hasSquadOrRunConflict({ game, unsentRevisions }: GameRecord, serverGame: Game): boolean {
  const replacedValues = unsentRevisions.flatMap(revision => revision.replacedSquadsAndRuns);
  return replacedValues.length > 0 && ![game, ...replacedValues].some(value => hasSameSquadAndRun(value, serverGame));
}

/** True when the unsent revisions of `record` would overwrite a change that another phone made to `serverGame`. */
export function hasEditConflict(record: GameRecord, serverGame: Game): boolean {
  return listConflictingPlayerIds(record, serverGame).length > 0 || hasSquadOrRunConflict(record, serverGame);
}
