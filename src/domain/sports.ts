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

const UNKNOWN_SPORT_CONFIG: SportConfig = {
  label: 'Other sport',
  timerMinutes: 30,
  defaultTargetScore: null,
  teamPointValues: [1],
  statTypes: [],
};

/** A newer server can send a sport that this version of the app does not know. */
export function getSportConfig(sport: Sport): SportConfig {
  return SPORT_CONFIGS[sport] ?? UNKNOWN_SPORT_CONFIG;
}
