import type { HighlightGame } from '@domain/generated/api';
import { getSportConfig } from '@domain/sports';

/** "Tuesday Hoops", or "Basketball" for a game without a squad. */
export function formatGameName({ squadName, sport }: HighlightGame): string {
  return squadName ?? getSportConfig(sport).label;
}

export function formatGameScore({ scoreA, scoreB }: HighlightGame): string {
  return `${scoreA}–${scoreB}`;
}
