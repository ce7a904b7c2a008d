import sql, { type Sql } from 'sql-template-tag';
import { LIMITS } from '../../catalog/limits.ts';
import type { Transaction } from '../../lib/database.ts';
import { buildProCondition } from '../../lib/pro.ts';
import { buildReelCondition } from './visibility.ts';

export interface ReelEntryKey {
  userId: string;
  highlightId: string;
}

interface PinState {
  visiblePinIds: string[];
  maxPinCount: number;
  isInReel: boolean;
}

function buildMaxPinCount(userId: string, now: Date): Sql {
  const { free, pro } = LIMITS.plans;
  return sql`(
    SELECT CASE WHEN ${buildProCondition(now)} THEN ${pro.maxPinCount}::int ELSE ${free.maxPinCount}::int END
    FROM users WHERE users.id = ${userId}
  )`;
}

/** An array of the highlight ids that show as pins of `userId`, oldest pin first. */
export function buildVisiblePinIds(userId: string, now: Date): Sql {
  return sql`ARRAY(
    SELECT reel_entries.highlight_id
    FROM reel_entries
    JOIN users ON users.id = reel_entries.user_id
    WHERE ${buildReelCondition(userId)} AND reel_entries.pin_order IS NOT NULL
      AND (reel_entries.pin_hidden_at IS NULL OR reel_entries.pin_hidden_at < users.pro_expires_at)
    ORDER BY reel_entries.pin_order
    LIMIT ${buildMaxPinCount(userId, now)}
  )`;
}

export function getPinState(
  transaction: Transaction,
  { userId, highlightId }: ReelEntryKey,
  now: Date,
): Promise<PinState> {
  return transaction.queryRow(sql`
    SELECT ${buildVisiblePinIds(userId, now)} AS "visiblePinIds", ${buildMaxPinCount(userId, now)} AS "maxPinCount",
      EXISTS (
        SELECT FROM reel_entries WHERE highlight_id = ${highlightId} AND ${buildReelCondition(userId)}
      ) AS "isInReel"`);
}

export async function appendPin(transaction: Transaction, { userId, highlightId }: ReelEntryKey): Promise<void> {
  await transaction.executeStatement(sql`
    UPDATE reel_entries
    SET pin_hidden_at = NULL,
      pin_order = (SELECT coalesce(max(pin_order), 0) + 1 FROM reel_entries WHERE user_id = ${userId})
    WHERE highlight_id = ${highlightId} AND user_id = ${userId}`);
}

export async function clearPin(transaction: Transaction, { userId, highlightId }: ReelEntryKey): Promise<void> {
  await transaction.executeStatement(sql`
    UPDATE reel_entries SET pin_order = NULL, pin_hidden_at = NULL
    WHERE highlight_id = ${highlightId} AND user_id = ${userId}`);
}

/** Keeps the pins that are hidden at `now` hidden until `userId` is Pro again. */
export async function markHiddenPins(transaction: Transaction, userId: string, now: Date): Promise<void> {
  await transaction.executeStatement(sql`
    UPDATE reel_entries SET pin_hidden_at = ${now}
    WHERE user_id = ${userId} AND pin_order IS NOT NULL AND highlight_id <> ALL(${buildVisiblePinIds(userId, now)})`);
}
