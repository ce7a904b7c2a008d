import sql, { type Sql } from 'sql-template-tag';
import { buildGameVisibilityCondition, type Viewer } from '../../lib/access.ts';
import type { Queryable } from '../../lib/database.ts';
import { ASCENDING_START_CURSOR, DESCENDING_START_CURSOR, type PageQuery } from '../../lib/pagination.ts';
import { buildHighlightColumns, type HighlightRow } from './highlightRow.ts';
import { buildVisiblePinIds, type ReelEntryKey } from './pinQueries.ts';
import { buildListedCondition, buildReelCondition, buildVisibilityCondition } from './visibility.ts';

interface ReelRow extends HighlightRow {
  isPinnedByOwner: boolean;
}

export function findHighlight(
  database: Queryable,
  viewer: Viewer,
  highlightId: string,
): Promise<HighlightRow | undefined> {
  return database.queryOptionalRow(sql`
    SELECT ${buildHighlightColumns(viewer)}
    FROM highlights JOIN games ON games.id = highlights.game_id
    WHERE highlights.id = ${highlightId} AND ${buildVisibilityCondition('highlights', viewer.viewerId)}`);
}

export function listGameHighlightRows(
  database: Queryable,
  viewer: Viewer,
  gameId: string,
  { limit, cursor = ASCENDING_START_CURSOR }: PageQuery,
): Promise<HighlightRow[]> {
  return database.queryRowsAsJson(sql`
    SELECT ${buildHighlightColumns(viewer)}
    FROM games JOIN highlights ON highlights.game_id = games.id
    WHERE games.id = ${gameId} AND ${buildGameVisibilityCondition(viewer.viewerId)}
      AND ${buildListedCondition('highlights', viewer.viewerId)}
      AND (highlights.recorded_at, highlights.id) > (${cursor.timestamp}, ${cursor.id})
    ORDER BY highlights.recorded_at, highlights.id
    LIMIT ${limit + 1}`);
}

/**
 * Selects the `highlight_id` of `limit + 1` reel entries that match `condition`, newest first. PostgreSQL omits the
 * LEFT JOIN unless `condition` reads `games`.
 */
export function buildReelPageStatement(condition: Sql, { limit, cursor = DESCENDING_START_CURSOR }: PageQuery): Sql {
  return sql`
    SELECT reel_entries.highlight_id FROM reel_entries LEFT JOIN games ON games.id = reel_entries.game_id
    WHERE ${condition} AND (reel_entries.recorded_at, reel_entries.highlight_id) < (${cursor.timestamp}, ${cursor.id})
    ORDER BY reel_entries.recorded_at DESC, reel_entries.highlight_id DESC
    LIMIT ${limit + 1}`;
}

/** Returns the visible pins, on the first page only, followed by up to `limit + 1` other rows. */
export function listReelRows(
  database: Queryable,
  viewer: Viewer,
  ownerId: string,
  page: PageQuery,
): Promise<ReelRow[]> {
  const { viewerId, now } = viewer;
  const pinPosition = sql`array_position((SELECT ids FROM pins), highlight_id)`;
  const isUnpinnedEntry = sql`${buildReelCondition(ownerId)} AND ${pinPosition} IS NULL`;
  const isVisibleEntry = ownerId === viewerId ? sql`true` : buildVisibilityCondition('reel_entries', viewerId);
  const isVisibleHighlight = ownerId === viewerId ? sql`true` : buildVisibilityCondition('highlights', viewerId);
  return database.queryRowsAsJson(sql`
    WITH pins AS (
      SELECT ${buildVisiblePinIds(ownerId, now)} AS ids
    ), page AS (
      SELECT unnest(ids) AS highlight_id FROM pins WHERE ${page.cursor === undefined}
      UNION ALL (${buildReelPageStatement(sql`${isUnpinnedEntry} AND ${isVisibleEntry}`, page)})
    )
    SELECT ${buildHighlightColumns(viewer)}, ${pinPosition} IS NOT NULL AS "isPinnedByOwner"
    FROM page JOIN highlights ON highlights.id = page.highlight_id JOIN games ON games.id = highlights.game_id
    WHERE ${isVisibleHighlight}
    ORDER BY ${pinPosition} NULLS LAST, highlights.recorded_at DESC, highlights.id DESC`);
}

export function hasProfile(database: Queryable, userId: string): Promise<boolean> {
  return database.hasRow(sql`SELECT FROM users WHERE id = ${userId} AND handle IS NOT NULL`);
}

export function deleteHighlightRow(database: Queryable, highlightId: string): Promise<{ gameId: string } | undefined> {
  return database.queryOptionalRow(sql`DELETE FROM highlights WHERE id = ${highlightId} RETURNING game_id AS "gameId"`);
}

export async function clearTag(database: Queryable, { userId, highlightId }: ReelEntryKey): Promise<void> {
  await database.executeStatement(
    sql`UPDATE reel_entries SET is_tagged = false WHERE highlight_id = ${highlightId} AND user_id = ${userId}`,
  );
}

export async function deleteReelEntry(database: Queryable, { userId, highlightId }: ReelEntryKey): Promise<void> {
  await database.executeStatement(
    sql`DELETE FROM reel_entries WHERE highlight_id = ${highlightId} AND user_id = ${userId}`,
  );
}
