import sql from 'sql-template-tag';
import type { Sport } from '../../catalog/sports.ts';
import { buildGameSquadName } from '../../lib/access.ts';
import type { Queryable } from '../../lib/database.ts';
import type { Outcome, Team } from '../../lib/schemas.ts';

export interface ExportedPlayer {
  team: Team;
  /** Null for a deleted user and for an unnamed guest. */
  name: string | null;
  isGuest: boolean;
}

export interface ExportedGame {
  /** YYYY-MM-DD HH:MM in the requested time zone. */
  localStartTime: string;
  sport: Sport;
  squadName: string | null;
  isHost: boolean;
  scores: Record<Team, number>;
  elapsedSec: number;
  /** Null when the user hosted the game and did not play. */
  result: { team: Team; outcome: Outcome; points: number; statCounts: Record<string, number> } | null;
  otherPlayers: ExportedPlayer[];
}

/** Lists the final games that `userId` played or hosted, newest first. */
export function listExportedGames(database: Queryable, userId: string, timeZone: string): Promise<ExportedGame[]> {
  return database.queryRows(sql`
    WITH played AS (
      SELECT game_id,
        json_build_object('team', team, 'outcome', outcome, 'points', points, 'statCounts', stat_counts) AS result
      FROM game_results
      WHERE user_id = ${userId}
    ), hosted AS (
      SELECT id AS game_id FROM games WHERE host_id = ${userId} AND status = 'final'
    )
    SELECT to_char(games.started_at AT TIME ZONE ${timeZone}::text, 'YYYY-MM-DD HH24:MI') AS "localStartTime",
      games.sport, ${buildGameSquadName(userId)} AS "squadName", hosted.game_id IS NOT NULL AS "isHost",
      json_build_object('A', games.score_a, 'B', games.score_b) AS scores, games.elapsed_sec AS "elapsedSec",
      played.result,
      (
        SELECT coalesce(json_agg(player ORDER BY player.name), '[]')
        FROM (
          SELECT team, coalesce(users.display_name, guest_name) AS name, guest_id IS NOT NULL AS "isGuest"
          FROM game_players
          LEFT JOIN users ON users.id = game_players.user_id
          WHERE game_id = games.id AND user_id IS DISTINCT FROM ${userId}
        ) player
      ) AS "otherPlayers"
    FROM played
    FULL JOIN hosted USING (game_id)
    JOIN games ON games.id = game_id
    ORDER BY games.started_at DESC, games.id DESC`);
}
