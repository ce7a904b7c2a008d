import sql, { type Sql } from 'sql-template-tag';
import { buildBlockCondition, buildGameVisibilityCondition } from '../../lib/access.ts';

/** The tables that buildReelCondition and buildVisibilityCondition need in scope. */
export const REEL_TABLES = sql`reel_entries
  JOIN highlights ON highlights.id = reel_entries.highlight_id
  JOIN games ON games.id = highlights.game_id`;

/** True when the `highlights` row in scope is uploaded, by a user whom `userId` has not blocked. */
export function buildListedCondition(userId: string): Sql {
  return sql`(highlights.upload_state = 'uploaded' AND NOT ${buildBlockCondition(userId, sql`highlights.uploader_id`)})`;
}

export function buildReelCondition(ownerId: string): Sql {
  return sql`(reel_entries.user_id = ${ownerId} AND ${buildListedCondition(ownerId)})`;
}

/** The uploader keeps access to a highlight after being removed from its game, in order to delete it. */
export function buildVisibilityCondition(viewerId: string): Sql {
  return sql`(
    highlights.uploader_id = ${viewerId}
    OR (${buildListedCondition(viewerId)} AND ${buildGameVisibilityCondition(viewerId)})
  )`;
}
