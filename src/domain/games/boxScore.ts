import type { Game, GamePlayer } from '../generated/api';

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
