import { SPORT_CONFIGS } from '../../catalog/sports.ts';
import type { Dependencies } from '../../dependencies.ts';
import { createNotFoundError } from '../../lib/errors.ts';
import { toUserSummary } from '../../lib/userSummary.ts';
import { filterVisibleGameIds, findTeammateRecords, listGameResults, type InsightScope } from './insightQueries.ts';
import { computePersonalBests, computeStreaks, computeWinPercentageHistory } from './insights.ts';
import { findCareer, type CareerSplitRow } from './queries.ts';
import type { Career, CareerInsights, CareerSplit } from './schemas.ts';

function computeStatAverage({ statCountsByGame }: CareerSplitRow, statKey: string): number | null {
  if (statCountsByGame.length === 0) {
    return null;
  }
  const total = statCountsByGame.reduce((sum, statCounts) => sum + (statCounts[statKey] ?? 0), 0);
  return Math.round((10 * total) / statCountsByGame.length) / 10;
}

function toCareerSplit(row: CareerSplitRow): CareerSplit {
  const averages = SPORT_CONFIGS[row.sport].statTypes.map(({ key }) => [key, computeStatAverage(row, key)] as const);
  return { ...row, statsPerGame: Object.fromEntries(averages) };
}

export async function getCareer({ database }: Dependencies, userId: string): Promise<Career> {
  const career = await findCareer(database, userId);
  if (!career) {
    throw createNotFoundError('user', userId);
  }
  return { overall: career.overall, splits: career.splits.map(toCareerSplit) };
}

export async function getCareerInsights(
  { database, urlSigner }: Dependencies,
  scope: InsightScope,
): Promise<CareerInsights> {
  const [results, teammateRecords] = await Promise.all([
    listGameResults(database, scope),
    findTeammateRecords(database, scope),
  ]);
  if (!teammateRecords) {
    throw createNotFoundError('user', scope.userId);
  }
  const { bestTeammate, headToHead } = teammateRecords;
  const personalBests = computePersonalBests(results);
  const gameIds = personalBests.map(best => best.gameId);
  const visibleGameIds =
    scope.userId === scope.viewerId ? gameIds : await filterVisibleGameIds(database, gameIds, scope.viewerId);
  return {
    ...computeStreaks(results),
    personalBests: personalBests.map(best => (visibleGameIds.includes(best.gameId) ? best : { ...best, gameId: null })),
    winPercentageHistory: computeWinPercentageHistory(results),
    bestTeammate: bestTeammate && { ...bestTeammate, user: toUserSummary(urlSigner, bestTeammate.user) },
    headToHead,
  };
}
