import type { GameListItem, RunSummary } from '../generated/api';

/** Returns each of `games` that belongs to no run and no other squad once, the closest to the start of `run` first. */
export function listLinkableGames<Game extends GameListItem>(games: Game[], run: RunSummary): Game[] {
  const getDistanceMs = (game: Game): number => Math.abs(Date.parse(game.startedAt) - Date.parse(run.startsAt));
  const gamesById = new Map(games.map(game => [game.id, game]));
  return [...gamesById.values()]
    .filter(game => game.runId === null && (game.squadId === null || game.squadId === run.squadId))
    .sort((first, second) => getDistanceMs(first) - getDistanceMs(second));
}
