import sql, { type Sql } from 'sql-template-tag';
import { TEAM_POINTS_STAT_KEY } from '../../catalog/sports.ts';
import { buildBlockCondition } from '../../lib/access.ts';
import type { Transaction } from '../../lib/database.ts';
import { createNotifications } from '../notifications/service.ts';
import { buildOpposingTeam } from './expressions.ts';
import type { DraftedPlayer } from './requestSchemas.ts';

interface Draft {
  gameId: string;
  hostId: string;
  players: DraftedPlayer[];
}

function buildDraftedTable(players: DraftedPlayer[]): Sql {
  const rows = players.map((player, draftIndex) => ({ ...player, draftIndex }));
  return sql`json_to_recordset(${JSON.stringify(rows)})
    AS drafted (id uuid, team text, "userId" uuid, "guestId" uuid, "guestName" text, "draftIndex" integer)`;
}

/** Their scoring events become team events, so the score does not change. Their other events are deleted. */
async function deleteOmittedPlayers(transaction: Transaction, { gameId, players }: Draft): Promise<void> {
  const playerIds = players.map(player => player.id);
  await transaction.executeStatement(sql`
    UPDATE stat_events SET player_id = NULL, stat_key = ${TEAM_POINTS_STAT_KEY}, is_deleted = is_deleted OR points = 0
    WHERE game_id = ${gameId} AND player_id <> ALL(${playerIds})`);
  await transaction.executeStatement(
    sql`DELETE FROM game_players WHERE game_id = ${gameId} AND id <> ALL(${playerIds})`,
  );
}

/**
 * A stored player keeps user_id and guest_id. The host's phone may not know yet that the user left the game or was
 * deleted, or that the guest was linked to a user.
 */
async function updateStoredPlayers(transaction: Transaction, { gameId, players }: Draft): Promise<void> {
  await transaction.executeStatement(sql`
    UPDATE stat_events SET team = ${buildOpposingTeam(sql`stat_events.team`)}
    FROM ${buildDraftedTable(players)}
    JOIN game_players stored ON stored.game_id = ${gameId} AND stored.id = drafted.id AND stored.team <> drafted.team
    WHERE stat_events.game_id = ${gameId} AND stat_events.player_id = stored.id`);
  await transaction.executeStatement(sql`
    UPDATE game_players SET
      team = drafted.team,
      draft_index = drafted."draftIndex",
      guest_name = coalesce(CASE WHEN guest_id = drafted."guestId" THEN drafted."guestName" END, guest_name)
    FROM ${buildDraftedTable(players)}
    WHERE game_players.game_id = ${gameId} AND game_players.id = drafted.id`);
}

/**
 * An unknown userId is stored as a deleted user. A user who blocked the host, left this game or is already in it is
 * stored as an unnamed guest. Returns the ids of the users who were added.
 */
async function insertNewPlayers(
  transaction: Transaction,
  { gameId, hostId, players }: Draft,
  now: Date,
): Promise<string[]> {
  const rows = await transaction.queryRows<{ userId: string | null }>(sql`
    INSERT INTO game_players (game_id, id, team, user_id, guest_id, guest_name, draft_index, drafted_at)
    SELECT ${gameId}, id, team,
      CASE WHEN NOT is_unavailable THEN user_id END,
      CASE WHEN is_unavailable THEN gen_random_uuid() ELSE "guestId" END,
      "guestName", "draftIndex", ${now}
    FROM (
      SELECT drafted.*,
        (SELECT id FROM users WHERE id = drafted."userId" AND handle IS NOT NULL) AS user_id,
        ${buildBlockCondition(sql`drafted."userId"`, hostId)}
          OR EXISTS (SELECT FROM game_withdrawals WHERE game_id = ${gameId} AND user_id = drafted."userId")
          OR EXISTS (SELECT FROM game_players WHERE game_id = ${gameId} AND user_id = drafted."userId")
          AS is_unavailable
      FROM ${buildDraftedTable(players)}
    ) candidates
    ON CONFLICT (game_id, id) DO NOTHING
    RETURNING user_id AS "userId"`);
  return rows.flatMap(row => row.userId ?? []);
}

/** Makes `draft.players` the players of the locked game, and notifies the users who are new to it. */
export async function replacePlayers(transaction: Transaction, draft: Draft, now: Date): Promise<void> {
  await deleteOmittedPlayers(transaction, draft);
  await updateStoredPlayers(transaction, draft);
  const userIds = await insertNewPlayers(transaction, draft, now);
  await createNotifications(transaction, {
    kind: 'drafted',
    gameId: draft.gameId,
    userIds,
    actorId: draft.hostId,
    createdAt: now,
  });
}
