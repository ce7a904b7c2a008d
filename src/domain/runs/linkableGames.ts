import { subDays } from 'date-fns/subDays';
import type { GameListItem, RunSummary } from '../generated/api';

/** Allows a day for an early start. There is no upper bound, because a game can be logged days later. */
export function predatesRun(game: GameListItem, run: RunSummary): boolean {
  return new Date(game.startedAt) < subDays(run.startsAt, 1);
}

/** Returns each of `games` that can have been played at `run` once, the closest to its start first. */
export function listLinkableGames<Game extends GameListItem>(games: Game[], run: RunSummary): Game[] {
  const getDistanceMs = (game: Game): number => Math.abs(Date.parse(game.startedAt) - Date.parse(run.startsAt));
  const gamesById = new Map(games.map(game => [game.id, game]));
  return [...gamesById.values()]
    .filter(game => game.runId === null && (game.squadId === null || game.squadId === run.squadId))
    .filter(game => !predatesRun(game, run))
    .sort((first, second) => getDistanceMs(first) - getDistanceMs(second));
}
