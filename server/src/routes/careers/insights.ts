/** Pure functions over one user's game results, which are ordered oldest first. */
import { SPORT_CONFIGS, SPORTS, type Sport } from '../../catalog/sports.ts';
import type { Outcome } from '../../lib/schemas.ts';
import {
  MAX_HISTORY_POINT_COUNT,
  POINTS_STAT_KEY,
  type CareerInsights,
  type PersonalBest,
  type Streak,
  type WinPercentagePoint,
} from './schemas.ts';

export interface GameResult {
  gameId: string;
  sport: Sport;
  startedAt: string;
  outcome: Outcome;
  points: number;
  statCounts: Record<string, number>;
}

type PersonalBestWithGame = PersonalBest & { gameId: string };

function extendStreak(streak: Streak | null, outcome: Outcome): Streak {
  return { outcome, gameCount: streak?.outcome === outcome ? streak.gameCount + 1 : 1 };
}

export function computeStreaks(results: GameResult[]): Pick<CareerInsights, 'currentStreak' | 'longestWinStreak'> {
  let currentStreak: Streak | null = null;
  let longestWinStreak: Streak | null = null;
  for (const { outcome } of results) {
    currentStreak = extendStreak(currentStreak, outcome);
    if (outcome === 'win' && currentStreak.gameCount > (longestWinStreak?.gameCount ?? 0)) {
      longestWinStreak = currentStreak;
    }
  }
  return { currentStreak, longestWinStreak };
}

function findPersonalBest(results: GameResult[], statKey: string): PersonalBestWithGame | undefined {
  let best: PersonalBestWithGame | undefined;
  for (const { gameId, sport, startedAt, points, statCounts } of results) {
    const value = statKey === POINTS_STAT_KEY ? points : (statCounts[statKey] ?? 0);
    if (value > (best?.value ?? 0)) {
      best = { sport, statKey, value, startedAt, gameId };
    }
  }
  return best;
}

/** Ordered like the sport catalog, with each sport's points first. A stat that never occurred is absent. */
export function computePersonalBests(results: GameResult[]): PersonalBestWithGame[] {
  return SPORTS.flatMap(sport => {
    const sportResults = results.filter(result => result.sport === sport);
    const statTypes = SPORT_CONFIGS[sport].statTypes.filter(statType => !statType.isNegative);
    return [POINTS_STAT_KEY, ...statTypes.map(statType => statType.key)]
      .map(statKey => findPersonalBest(sportResults, statKey))
      .filter(best => best !== undefined);
  });
}

/** Returns at most `maxCount` evenly spaced items, which include the first and the last. */
function sampleItems<Item>(items: Item[], maxCount: number): Item[] {
  const step = (items.length - 1) / (maxCount - 1);
  const sampledIndexes = new Set(Array.from({ length: maxCount }, (_, index) => Math.round(index * step)));
  return items.filter((_, index) => sampledIndexes.has(index));
}

export function computeWinPercentageHistory(results: GameResult[]): WinPercentagePoint[] {
  const counts = { win: 0, loss: 0, tie: 0 };
  const points = [];
  for (const [index, { outcome, startedAt }] of results.entries()) {
    counts[outcome] += 1;
    const decidedGameCount = counts.win + counts.loss;
    if (decidedGameCount > 0) {
      const winPercentage = Math.round((1000 * counts.win) / decidedGameCount) / 10;
      points.push({ startedAt, gameCount: index + 1, winPercentage });
    }
  }
  return sampleItems(points, MAX_HISTORY_POINT_COUNT);
}
