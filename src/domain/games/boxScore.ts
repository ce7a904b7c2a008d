import type { Game, GamePlayer, Team } from '../generated/api';
import { getSportConfig, type StatType } from '../sports';
import { getTeamScore } from './score';
import { findStatType } from './statTypes';

const MIN_STAT_COLUMN_COUNT = 3;

export interface BoxScoreRow {
  player: GamePlayer;
  /** Excludes the points that the player gave to the other team. */
  points: number;
  /** Event count by `statKey`. A stat without events is absent. */
  statCounts: Record<string, number>;
}

/** Returns one row for each player, in draft order. */
export function calculateBoxScore({ players, events }: Pick<Game, 'players' | 'events'>): BoxScoreRow[] {
  const rowsByPlayerId = new Map<string | null, BoxScoreRow>(
    players.map(player => [player.id, { player, points: 0, statCounts: {} }]),
  );
  for (const event of events) {
    const row = rowsByPlayerId.get(event.playerRef);
    if (row) {
      row.points += event.team === row.player.team ? event.points : 0;
      row.statCounts[event.statKey] = (row.statCounts[event.statKey] ?? 0) + 1;
    }
  }
  return [...rowsByPlayerId.values()];
}

/** False for a game that was logged from its score, or scored only with the team buttons. */
export function hasPlayerStats({ events }: Game): boolean {
  return events.some(event => event.playerRef !== null);
}

export interface TeamBoxScore {
  /** Highest scorer first. */
  rows: BoxScoreRow[];
  /** Set in a sport whose points are goals. It then names the points, and is not among `columns`. */
  goalStatType: StatType | undefined;
  columns: StatType[];
  /** From team events and the opponents' own goals. */
  uncreditedPoints: number;
  total: Omit<BoxScoreRow, 'player'>;
}

/** The sport's leading non-scoring stats, and every other stat that occurred in `game`. */
function listColumns({ sport, events }: Game): StatType[] {
  const { statTypes } = getSportConfig(sport);
  const recordedKeys = new Set(events.map(event => event.statKey));
  const orderedStatTypes = [
    ...statTypes.filter(({ points }) => points === 0),
    ...statTypes.filter(({ points }) => points > 0),
  ];
  return orderedStatTypes.filter(({ key }, index) => index < MIN_STAT_COLUMN_COUNT || recordedKeys.has(key));
}

export function calculateTeamBoxScore(game: Game, team: Team): TeamBoxScore {
  const rows = calculateBoxScore(game)
    .filter(row => row.player.team === team)
    .sort((first, second) => second.points - first.points);
  const goalStatType = findStatType(game.sport, 'goal');
  const columns = listColumns(game).filter(column => column !== goalStatType);
  const points = getTeamScore(game, team);
  const sumCounts = (statKey: string): number => rows.reduce((sum, row) => sum + (row.statCounts[statKey] ?? 0), 0);
  return {
    rows,
    goalStatType,
    columns,
    uncreditedPoints: rows.reduce((remainder, row) => remainder - row.points, points),
    total: { points, statCounts: Object.fromEntries(columns.map(({ key }) => [key, sumCounts(key)])) },
  };
}
