import sql from 'sql-template-tag';
import { LIMITS } from '../../catalog/limits.ts';
import { buildBlockCondition } from '../../lib/access.ts';
import { addMilliseconds, DAY_MS } from '../../lib/clock.ts';
import type { Queryable, Transaction } from '../../lib/database.ts';
import { buildProCondition } from '../../lib/pro.ts';
import type { NewHighlight, UploadState } from './schemas.ts';

export type PlanLimits = (typeof LIMITS.plans)[keyof typeof LIMITS.plans];

/** Limits apply per uploader per game. */
export interface UploadScope {
  gameId: string;
  uploaderId: string;
}

export interface UploadRow extends UploadScope {
  id: string;
  uploadState: UploadState;
}

/** A game that started during the uploader's subscription keeps the Pro limits for a grace period after its end. */
export async function getPlanLimits(
  database: Queryable,
  { gameId, uploaderId }: UploadScope,
  now: Date,
): Promise<PlanLimits> {
  const minExpiresAt = addMilliseconds(now, -LIMITS.highlight.proGracePeriodDays * DAY_MS);
  const isInGracePeriod = sql`users.pro_expires_at > ${minExpiresAt}
    AND games.started_at >= users.pro_started_at AND games.started_at < users.pro_expires_at`;
  const hasProLimits = await database.hasRow(sql`
    SELECT FROM users, games
    WHERE users.id = ${uploaderId} AND games.id = ${gameId} AND (${buildProCondition(now)} OR (${isInGracePeriod}))`);
  return hasProLimits ? LIMITS.plans.pro : LIMITS.plans.free;
}

export async function countActiveHighlights(database: Queryable, { gameId, uploaderId }: UploadScope): Promise<number> {
  const { count } = await database.queryRow<{ count: number }>(sql`
    SELECT count(*) FROM highlights
    WHERE game_id = ${gameId} AND uploader_id = ${uploaderId} AND upload_state <> 'failed'`);
  return count;
}

export function findUpload(database: Queryable, highlightId: string): Promise<UploadRow | undefined> {
  return database.queryOptionalRow(sql`
    SELECT id, game_id AS "gameId", uploader_id AS "uploaderId", upload_state AS "uploadState"
    FROM highlights WHERE id = ${highlightId}`);
}

/** Creates the highlight as pending, or makes it pending again. Returns false when `id` has another game or uploader. */
export async function upsertPendingHighlight(
  transaction: Transaction,
  uploaderId: string,
  { id, gameId, durationSec, recordedAt }: NewHighlight,
  now: Date,
): Promise<boolean> {
  const rowCount = await transaction.executeStatement(sql`
    INSERT INTO highlights (
      id, game_id, uploader_id, upload_state, duration_sec, recorded_at, upload_requested_at, created_at
    )
    VALUES (
      ${id}, ${gameId}, ${uploaderId}, 'pending', ${Math.round(durationSec)},
      least(${recordedAt}::timestamptz, ${now}), ${now}, ${now}
    )
    ON CONFLICT (id) DO UPDATE SET upload_state = 'pending', upload_requested_at = excluded.upload_requested_at
    WHERE highlights.game_id = excluded.game_id AND highlights.uploader_id = excluded.uploader_id`);
  return rowCount > 0;
}

export async function insertReelEntries(
  transaction: Transaction,
  uploaderId: string,
  { id, gameId, taggedUserIds }: NewHighlight,
): Promise<void> {
  await transaction.executeStatement(sql`
    WITH tagged_users AS (
      SELECT user_id FROM game_players
      WHERE game_id = ${gameId} AND user_id = ANY(${taggedUserIds})
        AND NOT ${buildBlockCondition(sql`game_players.user_id`, uploaderId)}
    ), reel_owners AS (
      SELECT user_id FROM tagged_users UNION SELECT ${uploaderId}
    )
    INSERT INTO reel_entries (highlight_id, user_id, is_tagged, recorded_at, game_id, sport, uploader_id, upload_state)
    SELECT highlights.id, user_id, user_id IN (SELECT user_id FROM tagged_users), recorded_at,
      game_id, sport, uploader_id, upload_state
    FROM highlights JOIN games ON games.id = highlights.game_id, reel_owners
    WHERE highlights.id = ${id}`);
}

export function listTaggedUserIds(database: Queryable, highlightId: string): Promise<string[]> {
  return database.queryIds(
    sql`SELECT user_id AS id FROM reel_entries WHERE highlight_id = ${highlightId} AND is_tagged`,
  );
}

/** Returns false when the highlight was deleted. */
export async function markUploaded(
  transaction: Transaction,
  highlightId: string,
  durationSec: number,
): Promise<boolean> {
  const rowCount = await transaction.executeStatement(sql`
    UPDATE highlights SET upload_state = 'uploaded', duration_sec = ${Math.max(Math.round(durationSec), 1)}
    WHERE id = ${highlightId}`);
  return rowCount > 0;
}

export async function markUploadFailed(database: Queryable, highlightId: string): Promise<void> {
  await database.executeStatement(
    sql`UPDATE highlights SET upload_state = 'failed' WHERE id = ${highlightId} AND upload_state = 'pending'`,
  );
}
