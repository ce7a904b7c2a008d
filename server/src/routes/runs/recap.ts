import sql from 'sql-template-tag';
import { LIMITS } from '../../catalog/limits.ts';
import type { Dependencies } from '../../dependencies.ts';
import type { Queryable } from '../../lib/database.ts';
import { buildUserSummaryJson, toUserSummary, type UserSummaryRow } from '../../lib/userSummary.ts';
import { WIN_LOSS_RECORD_COLUMNS } from '../../lib/winLossRecord.ts';
import { listGames } from '../games/list.ts';
import type { RunRecap, RunRecapPlayer } from './schemas.ts';

type PlayerRow = Omit<RunRecapPlayer, 'user'> & { user: UserSummaryRow | null };

/** Omits deleted users, whose rows in different games can no longer be matched to each other. */
function listPlayerRows(database: Queryable, runId: string): Promise<PlayerRow[]> {
  return database.queryRowsAsJson(sql`
    SELECT ${buildUserSummaryJson('users')} AS "user", game_results.guest_id AS "guestId",
      (array_agg(game_players.guest_name ORDER BY games.started_at DESC))[1] AS "guestName",
      ${WIN_LOSS_RECORD_COLUMNS}, sum(game_results.points) AS points
    FROM games
    JOIN game_results ON game_results.game_id = games.id
    JOIN game_players ON game_players.game_id = games.id AND game_players.id = game_results.player_id
    LEFT JOIN users ON users.id = game_results.user_id
    WHERE games.run_id = ${runId} AND (game_results.user_id IS NOT NULL OR game_results.guest_id IS NOT NULL)
    GROUP BY users.id, game_results.guest_id
    ORDER BY "winCount" DESC, "lossCount", points DESC, users.display_name, "guestName"`);
}

/** Throws not_found unless `viewerId` is a member of the run's squad. */
export async function getRunRecap(
  { database, urlSigner }: Dependencies,
  viewerId: string,
  runId: string,
): Promise<RunRecap> {
  const gamePage = await listGames(database, viewerId, { runId, status: 'final', limit: LIMITS.page.maxSize });
  const rows = await listPlayerRows(database, runId);
  const players = rows.map(row => ({ ...row, user: row.user && toUserSummary(urlSigner, row.user) }));
  const maxPoints = Math.max(...players.map(player => player.points));
  return {
    games: gamePage.items.toReversed(),
    players,
    topScorers: players.filter(player => player.points > 0 && player.points === maxPoints),
  };
}
