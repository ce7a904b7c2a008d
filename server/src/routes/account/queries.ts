import sql from 'sql-template-tag';
import type { Transaction } from '../../lib/database.ts';

/** What other users' screens show of an account, beyond its squads. */
export interface AccountRelations {
  friendIds: string[];
  highlightGameIds: string[];
}

interface HostedLiveGame {
  id: string;
  elapsedSec: number;
  endedAt: string;
  hasOtherUsersHighlights: boolean;
}

/** FOR UPDATE also blocks every insert that references the user. Returns false when the user does not exist. */
export function lockUserForDeletion(transaction: Transaction, userId: string): Promise<boolean> {
  return transaction.hasRow(sql`SELECT FROM users WHERE id = ${userId} FOR UPDATE`);
}

/** `friendIds` includes the other user of each pending request. */
export function getAccountRelations(transaction: Transaction, userId: string): Promise<AccountRelations> {
  return transaction.queryRow(sql`
    SELECT
      ARRAY(
        SELECT friend_id FROM friendships WHERE user_id = ${userId}
        UNION SELECT user_id FROM friendships WHERE friend_id = ${userId}
      ) AS "friendIds",
      ARRAY(SELECT DISTINCT game_id FROM reel_entries WHERE user_id = ${userId}) AS "highlightGameIds"`);
}

/** `elapsedSec` and `endedAt` describe the last activity that the host's phone sent. */
export function listHostedLiveGames(transaction: Transaction, hostId: string): Promise<HostedLiveGame[]> {
  return transaction.queryRows(sql`
    SELECT games.id, activity.elapsed_sec AS "elapsedSec",
      games.started_at + make_interval(secs => activity.elapsed_sec) AS "endedAt",
      EXISTS (SELECT FROM highlights WHERE game_id = games.id AND uploader_id <> ${hostId}) AS "hasOtherUsersHighlights"
    FROM games
    CROSS JOIN LATERAL (
      SELECT greatest(max(at_sec), games.timer_accumulated_sec) AS elapsed_sec
      FROM stat_events WHERE game_id = games.id AND NOT is_deleted
    ) activity
    WHERE games.host_id = ${hostId} AND games.status = 'live'`);
}

/** The requests that these notifications announce are deleted with their sender. */
export async function deleteRequestNotifications(transaction: Transaction, senderId: string): Promise<void> {
  await transaction.executeStatement(sql`
    DELETE FROM notifications
    WHERE actor_id = ${senderId} AND kind IN ('friend_request', 'guest_link', 'squad_invite')`);
}

/** No foreign key covers the arrays `games.participant_ids` and `game_results.teammate_ids`. */
export async function removeUserFromIdArrays(transaction: Transaction, userId: string): Promise<void> {
  const gameIds = await transaction.queryIds(sql`
    SELECT id FROM games
    WHERE host_id = ${userId} OR id = ANY(ARRAY(SELECT game_id FROM game_players WHERE user_id = ${userId}))
    ORDER BY id
    FOR NO KEY UPDATE`);
  await transaction.executeStatement(
    sql`UPDATE games SET participant_ids = array_remove(participant_ids, ${userId}) WHERE id = ANY(${gameIds})`,
  );
  await transaction.executeStatement(sql`
    UPDATE game_results SET teammate_ids = array_remove(teammate_ids, ${userId})
    WHERE game_id = ANY(${gameIds}) AND ${userId} = ANY(teammate_ids)`);
}

/** Foreign keys delete or anonymize the user's other rows. Sign-in codes have none, because they precede the user. */
export async function deleteUser(transaction: Transaction, userId: string): Promise<void> {
  await transaction.executeStatement(sql`
    WITH deleted_user AS (DELETE FROM users WHERE id = ${userId} RETURNING email)
    DELETE FROM sign_in_codes WHERE email = (SELECT email FROM deleted_user)`);
}
