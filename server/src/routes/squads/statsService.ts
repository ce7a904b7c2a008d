import type { Sport } from '../../catalog/sports.ts';
import type { Dependencies } from '../../dependencies.ts';
import { createNotFoundError } from '../../lib/errors.ts';
import { toUserSummary } from '../../lib/userSummary.ts';
import type { SquadUserKey } from './memberQueries.ts';
import type { SquadStats } from './schemas.ts';
import { findSquadStats } from './statsQueries.ts';

export async function getSquadStats(
  { database, urlSigner }: Dependencies,
  viewer: SquadUserKey,
  sport: Sport | undefined,
): Promise<SquadStats> {
  const stats = await findSquadStats(database, viewer, sport);
  if (!stats) {
    throw createNotFoundError('squad', viewer.squadId);
  }
  const contributors = stats.contributors.map(row => ({ ...row, user: toUserSummary(urlSigner, row.user) }));
  return {
    ...stats,
    contributors,
    maxWinCount: Math.max(0, ...contributors.map(contributor => contributor.winCount)),
    topScorer: contributors.find(({ isRanked, pointsPerGame }) => isRanked && pointsPerGame !== 0) ?? null,
  };
}
