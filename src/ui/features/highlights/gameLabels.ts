import type { HighlightGame } from '@domain/generated/api';
import { getSportConfig } from '@domain/sports';

/** "Tuesday Hoops · 21–17", or "Basketball · 21–17" for a game without a squad. */
export function formatGameLabel({ squadName, sport, scoreA, scoreB }: HighlightGame): string {
  return `${squadName ?? getSportConfig(sport).label} · ${scoreA}–${scoreB}`;
}
