import sql, { type Sql } from 'sql-template-tag';
import type { Viewer } from '../../lib/access.ts';
import type { Queryable } from '../../lib/database.ts';
import { DESCENDING_START_CURSOR } from '../../lib/pagination.ts';
import { buildUserSummaryJson, type UserSummaryRow } from '../../lib/userSummary.ts';
import { buildHighlightColumns, buildHighlightGameColumns, type HighlightRow } from './highlightRow.ts';
import { buildReelPageStatement } from './queries.ts';
import type { FilmRoomFilters, FilmRoomGame, FilmRoomQuery } from './schemas.ts';
import { buildReelCondition } from './visibility.ts';

interface FilmRoomFiltersRow {
  sports: FilmRoomFilters['sports'];
  taggedUsers: { user: UserSummaryRow; highlightCount: number }[];
}

function buildTagCondition(userId: string): Sql {
  return sql`EXISTS (
    SELECT FROM reel_entries tags
    WHERE tags.highlight_id = reel_entries.highlight_id AND tags.user_id = ${userId} AND tags.is_tagged
  )`;
}

function buildFilterCondition(userId: string, { sport, gameId, taggedUserId }: FilmRoomQuery): Sql {
  return sql`${buildReelCondition(userId)}
    AND ${sport ? sql`reel_entries.sport = ${sport}` : sql`true`}
    AND ${gameId ? sql`reel_entries.game_id = ${gameId}` : sql`true`}
    AND ${taggedUserId ? buildTagCondition(taggedUserId) : sql`true`}`;
}

export function listFilmRoomRows(database: Queryable, viewer: Viewer, query: FilmRoomQuery): Promise<HighlightRow[]> {
  return database.queryRowsAsJson(sql`
    WITH page AS (${buildReelPageStatement(buildFilterCondition(viewer.viewerId, query), query)})
    SELECT ${buildHighlightColumns(viewer)}
    FROM page JOIN highlights ON highlights.id = page.highlight_id JOIN games ON games.id = highlights.game_id
    ORDER BY highlights.recorded_at DESC, highlights.id DESC`);
}

export function listFilmRoomGameRows(
  database: Queryable,
  userId: string,
  query: FilmRoomQuery,
): Promise<FilmRoomGame[]> {
  const { limit, cursor = DESCENDING_START_CURSOR } = query;
  return database.queryRowsAsJson(sql`
    WITH page AS (
      SELECT games.id, highlight_count
      FROM (
        SELECT game_id, count(*) AS highlight_count FROM reel_entries WHERE ${buildFilterCondition(userId, query)}
        GROUP BY game_id
      ) counts
      JOIN games ON games.id = counts.game_id
      WHERE (games.started_at, games.id) < (${cursor.timestamp}, ${cursor.id})
      ORDER BY games.started_at DESC, games.id DESC
      LIMIT ${limit + 1}
    )
    SELECT games.id, ${buildHighlightGameColumns(userId)}, highlight_count AS "highlightCount"
    FROM page JOIN games USING (id)
    ORDER BY games.started_at DESC, games.id DESC`);
}

export function getFilmRoomFiltersRow(database: Queryable, userId: string): Promise<FilmRoomFiltersRow> {
  return database.queryRow(sql`
    WITH reel AS (
      SELECT highlight_id AS id, sport FROM reel_entries WHERE ${buildReelCondition(userId)}
    ), sport_counts AS (
      SELECT sport, count(*) AS highlight_count FROM reel GROUP BY sport
    ), tag_counts AS (
      SELECT user_id, count(*) AS highlight_count
      FROM reel JOIN reel_entries ON reel_entries.highlight_id = reel.id
      WHERE is_tagged
      GROUP BY user_id
    )
    SELECT
      to_json(ARRAY(
        SELECT json_build_object('sport', sport, 'highlightCount', highlight_count)
        FROM sport_counts
        ORDER BY highlight_count DESC, sport
      )) AS sports,
      to_json(ARRAY(
        SELECT json_build_object('user', ${buildUserSummaryJson('users')}, 'highlightCount', highlight_count)
        FROM tag_counts JOIN users ON users.id = tag_counts.user_id
        ORDER BY highlight_count DESC, users.display_name, users.id
      )) AS "taggedUsers"`);
}
