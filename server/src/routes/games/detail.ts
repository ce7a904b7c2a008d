import sql from 'sql-template-tag';
import type { Dependencies } from '../../dependencies.ts';
import { buildGameVisibilityCondition } from '../../lib/access.ts';
import type { Queryable } from '../../lib/database.ts';
import { createNotFoundError } from '../../lib/errors.ts';
import { buildUserSummaryJson, toUserSummary, type UserSummaryRow } from '../../lib/userSummary.ts';
import { buildGameColumns } from './expressions.ts';
import type { GameRequest } from './queries.ts';
import type { Game, GamePlayer, GameTimer } from './schemas.ts';
import { buildWithdrawalCondition } from './withdrawals.ts';

interface GameRow extends Omit<Game, 'host' | 'players' | 'timer'>, GameTimer {
  host: UserSummaryRow | null;
  players: (Omit<GamePlayer, 'user'> & { user: UserSummaryRow | null })[];
}

const PLAYERS_JSON = sql`(
  SELECT json_agg(json_build_object(
    'id', id, 'team', team, 'guestId', guest_id, 'guestName', guest_name,
    'user', (SELECT ${buildUserSummaryJson('users')} FROM users WHERE users.id = user_id),
    'isDeletedUser', user_id IS NULL AND guest_id IS NULL
  ) ORDER BY draft_index)
  FROM game_players
  WHERE game_id = games.id
)`;

const EVENTS_JSON = sql`(
  SELECT coalesce(json_agg(event ORDER BY "sequenceNumber", id), '[]')
  FROM (
    SELECT id, sequence_number AS "sequenceNumber", player_id AS "playerRef", stat_key AS "statKey", team, points,
      at_sec AS "atSec"
    FROM stat_events
    WHERE game_id = games.id AND NOT is_deleted
  ) event
)`;

function findVisibleGame(
  database: Queryable,
  { gameId, userId }: GameRequest,
  now: Date,
): Promise<GameRow | undefined> {
  return database.queryOptionalRow(sql`
    SELECT ${buildGameColumns(userId)}, games.ended_at AS "endedAt", games.elapsed_sec AS "elapsedSec",
      games.editable_until AS "editableUntil", games.revision,
      games.timer_accumulated_sec AS "accumulatedSec", games.timer_running_since AS "runningSince",
      ${buildUserSummaryJson('host')} AS host, ${PLAYERS_JSON} AS players, ${EVENTS_JSON} AS events,
      ${buildWithdrawalCondition(userId, now)} AS "canRemoveSelf"
    FROM games
    LEFT JOIN users host ON host.id = games.host_id
    WHERE games.id = ${gameId} AND ${buildGameVisibilityCondition(userId)}`);
}

export async function getGame({ database, clock, urlSigner }: Dependencies, request: GameRequest): Promise<Game> {
  const row = await findVisibleGame(database, request, clock.getCurrentTime());
  if (!row) {
    throw createNotFoundError('game', request.gameId);
  }
  const { accumulatedSec, runningSince, host, players, ...fields } = row;
  return {
    ...fields,
    timer: { accumulatedSec, runningSince },
    host: host && toUserSummary(urlSigner, host),
    players: players.map(player => ({ ...player, user: player.user && toUserSummary(urlSigner, player.user) })),
  };
}
