import { groupByDay } from '../days';
import type { GameListItem, Outcome, WinLossRecord } from '../generated/api';

/** The games of one day in the phone's time zone, newest first. */
export interface GameDay<Item extends GameListItem> {
  date: string;
  games: Item[];
}

/**
 * Groups `games`, which are ordered newest first. With `hasNextPage` the oldest day can be incomplete, so it is omitted
 * unless it is the only one.
 */
export function groupGamesByDay<Item extends GameListItem>(games: Item[], hasNextPage: boolean): GameDay<Item>[] {
  const days = groupByDay(games, game => game.startedAt).map(({ date, items }) => ({ date, games: items }));
  return hasNextPage && days.length > 1 ? days.slice(0, -1) : days;
}

/** Counts the outcomes of the list's subject. A game that they did not play has none. */
export function countOutcomes(games: GameListItem[]): Pick<WinLossRecord, 'winCount' | 'lossCount' | 'tieCount'> {
  const countGames = (outcome: Outcome): number => games.filter(game => game.subject?.outcome === outcome).length;
  return { winCount: countGames('win'), lossCount: countGames('loss'), tieCount: countGames('tie') };
}
