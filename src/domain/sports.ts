import type { Sport } from './generated/api';
import { SPORT_CONFIGS } from './generated/catalog';

export interface StatType {
  key: string;
  label: string;
  abbreviation: string;
  points: number;
  /** The points go to the other team and never to the player. */
  creditsOpponent?: boolean;
}

export interface SportConfig {
  label: string;
  timerMinutes: number;
  defaultTargetScore: number | null;
  teamPointValues: readonly number[];
  statTypes: readonly StatType[];
}

export function getSportConfig(sport: Sport): SportConfig {
  return SPORT_CONFIGS[sport];
}
