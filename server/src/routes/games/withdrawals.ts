import sql, { type Sql } from 'sql-template-tag';
import type { Dependencies } from '../../dependencies.ts';
import { buildFriendCondition, buildGameVisibilityCondition, buildMemberCondition } from '../../lib/access.ts';
import { addMilliseconds } from '../../lib/clock.ts';
import type { Transaction } from '../../lib/database.ts';
import { ApiError, createNotFoundError } from '../../lib/errors.ts';
import { propagateGameChanges } from './changes.ts';
import { EDIT_WINDOW_MS } from './guards.ts';
import { lockGame } from './locks.ts';
import type { GameRequest } from './queries.ts';

interface WithdrawalAccess {
  isVisible: boolean;
  isAllowed: boolean;
  hasWithdrawn: boolean;
}

/**
 * True when `userId` may leave the `games` row in scope. The period is the host's edit window, and never shorter than
 * a whole window from the player's own draft, because the host can add a player in its last minute.
 */
export function buildWithdrawalCondition(userId: string, now: Date): Sql {
  return sql`(
    games.host_id IS DISTINCT FROM ${userId}
    AND NOT ${buildFriendCondition(userId, sql`games.host_id`)}
    AND NOT ${buildMemberCondition(sql`games.squad_id`, userId)}
    AND EXISTS (
      SELECT FROM game_players
      WHERE game_id = games.id AND user_id = ${userId}
        AND (is_live OR games.editable_until > ${now} OR drafted_at > ${addMilliseconds(now, -EDIT_WINDOW_MS)})
    )
  )`;
}

function getWithdrawalAccess(
  transaction: Transaction,
  { gameId, userId }: GameRequest,
  now: Date,
): Promise<WithdrawalAccess> {
  return transaction.queryRow(sql`
    SELECT ${buildGameVisibilityCondition(userId)} IS TRUE AS "isVisible",
      ${buildWithdrawalCondition(userId, now)} AS "isAllowed",
      EXISTS (SELECT FROM game_withdrawals WHERE game_id = games.id AND user_id = ${userId}) AS "hasWithdrawn"
    FROM games
    WHERE id = ${gameId}`);
}

async function replaceUserWithUnnamedGuest(transaction: Transaction, { gameId, userId }: GameRequest): Promise<void> {
  await transaction.executeStatement(sql`
    UPDATE game_players SET user_id = NULL, guest_id = gen_random_uuid()
    WHERE game_id = ${gameId} AND user_id = ${userId}`);
  await transaction.executeStatement(
    sql`INSERT INTO game_withdrawals (game_id, user_id) VALUES (${gameId}, ${userId}) ON CONFLICT DO NOTHING`,
  );
}

export function withdrawFromGame(
  { database, clock, eventPublisher }: Dependencies,
  request: GameRequest,
): Promise<void> {
  const { gameId, userId } = request;
  return database.runTransaction(async transaction => {
    const game = await lockGame(transaction, gameId);
    if (!game) {
      throw createNotFoundError('game', gameId);
    }
    const access = await getWithdrawalAccess(transaction, request, clock.getCurrentTime());
    if (access.hasWithdrawn && !game.participantIds.includes(userId)) {
      return;
    }
    if (!access.isVisible) {
      throw createNotFoundError('game', gameId);
    }
    if (!access.isAllowed) {
      throw new ApiError('forbidden', `game ${gameId} has canRemoveSelf false for user ${userId}`);
    }

    await replaceUserWithUnnamedGuest(transaction, request);
    await propagateGameChanges(transaction, eventPublisher, [game]);
  });
}
