import type { CareerSplit, PersonalBest, Sport } from './generated/api';

/** The API's key for a player's total points, which is not a stat type of any sport. */
export const POINTS_STAT_KEY = 'points';

/** The stats by which players of each sport compare themselves, the most important first. */
const FEATURED_STAT_KEYS: Record<Sport, string[]> = {
  basketball: [POINTS_STAT_KEY, 'rebound', 'assist', 'steal'],
  soccer: ['goal', 'assist', 'shot', 'save'],
  volleyball: ['kill', 'ace', 'block', 'dig'],
  pickleball: [POINTS_STAT_KEY, 'ace', 'side_out_won', 'service_fault'],
  football: [POINTS_STAT_KEY, 'touchdown', 'reception', 'interception'],
  ultimate: ['goal', 'assist', 'block', 'throwaway'],
};

export function listFeaturedStatKeys(sport: Sport): string[] {
  return FEATURED_STAT_KEYS[sport] ?? [POINTS_STAT_KEY];
}

export function getStatAverage(split: CareerSplit, statKey: string): number | null {
  return statKey === POINTS_STAT_KEY ? split.pointsPerGame : (split.statsPerGame[statKey] ?? null);
}

function listFeaturedBests(personalBests: PersonalBest[], sport: Sport): PersonalBest[] {
  return listFeaturedStatKeys(sport).flatMap(statKey =>
    personalBests.filter(best => best.sport === sport && best.statKey === statKey),
  );
}

/** Returns every featured best when `personalBests` covers one sport, and otherwise the first of each sport. */
export function selectPersonalBests(personalBests: PersonalBest[]): PersonalBest[] {
  const sports = [...new Set(personalBests.map(best => best.sport))];
  const bestsBySport = sports.map(sport => listFeaturedBests(personalBests, sport));
  return sports.length === 1 ? bestsBySport.flat() : bestsBySport.flatMap(bests => bests.slice(0, 1));
}

export function hasExcludedGames(split: CareerSplit): boolean {
  return split.averagedGameCount < split.gameCount;
}
