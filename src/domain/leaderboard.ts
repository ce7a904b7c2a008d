import type { LeaderboardEntry } from './generated/api';

export type RankedEntry = LeaderboardEntry & { rank: number };

export function isRanked(entry: LeaderboardEntry): entry is RankedEntry {
  return entry.rank !== null;
}
