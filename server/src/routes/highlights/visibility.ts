import sql, { raw, type Sql } from 'sql-template-tag';
import { buildBlockCondition, buildGameVisibilityCondition } from '../../lib/access.ts';

/** Both tables have the `upload_state` and the `uploader_id` of a highlight. */
type HighlightTableName = 'highlights' | 'reel_entries';

/** True when the highlight of the `tableName` row in scope is uploaded, by a user whom `userId` has not blocked. */
export function buildListedCondition(tableName: HighlightTableName, userId: string): Sql {
  const table = raw(tableName);
  return sql`(${table}.upload_state = 'uploaded' AND NOT ${buildBlockCondition(userId, sql`${table}.uploader_id`)})`;
}

/** True when the `reel_entries` row in scope is in the reel of `ownerId`. */
export function buildReelCondition(ownerId: string): Sql {
  return sql`(reel_entries.user_id = ${ownerId} AND ${buildListedCondition('reel_entries', ownerId)})`;
}

/**
 * Needs the highlight's `games` row in scope. The uploader keeps access to a highlight after being removed from its
 * game, in order to delete it.
 */
export function buildVisibilityCondition(tableName: HighlightTableName, viewerId: string): Sql {
  return sql`(
    ${raw(tableName)}.uploader_id = ${viewerId}
    OR (${buildGameVisibilityCondition(viewerId)} AND ${buildListedCondition(tableName, viewerId)})
  )`;
}
