import type { Sport } from '../generated/api';
import { getSportConfig, type StatType } from '../sports';

/** Returns undefined for a team event, and for a stat that a newer server has added. */
export function findStatType(sport: Sport, statKey: string): StatType | undefined {
  return getSportConfig(sport).statTypes.find(statType => statType.key === statKey);
}

/** Returns the stats with which a player scores exactly `points` for their own team. */
export function listScoringStatTypes(sport: Sport, points: number): StatType[] {
  return getSportConfig(sport).statTypes.filter(statType => statType.points === points && !statType.creditsOpponent);
}
