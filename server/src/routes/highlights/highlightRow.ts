import sql, { type Sql } from 'sql-template-tag';
import { buildGameSquadName, type Viewer } from '../../lib/access.ts';
import { getMediaUrl, type MediaKey } from '../../lib/mediaStore.ts';
import { createPage, type Page } from '../../lib/pagination.ts';
import { buildIsoTimestamp } from '../../lib/timestamps.ts';
import type { UrlSigner } from '../../lib/urlSigner.ts';
import { buildUserSummaryJson, toUserSummary, type UserSummaryRow } from '../../lib/userSummary.ts';
import { buildVisiblePinIds } from './pinQueries.ts';
import type { Highlight, HighlightGame, UploadState } from './schemas.ts';

export interface HighlightRow extends Omit<HighlightGame, 'id'> {
  id: string;
  gameId: string;
  uploadState: UploadState;
  durationSec: number;
  recordedAt: string;
  uploader: UserSummaryRow;
  taggedUsers: UserSummaryRow[];
  isPinned: boolean;
}

/** The fields of a HighlightGame except `id`, from the `games` row in scope. */
export function buildHighlightGameColumns(viewerId: string): Sql {
  return sql`
    games.sport, games.status, ${buildIsoTimestamp(sql`games.started_at`)} AS "startedAt",
    games.score_a AS "scoreA", games.score_b AS "scoreB",
    ${buildGameSquadName(viewerId)} AS "squadName"`;
}

/** Selects a HighlightRow from the `highlights` and `games` rows in scope. */
export function buildHighlightColumns({ viewerId, now }: Viewer): Sql {
  return sql`
    highlights.id, highlights.game_id AS "gameId", highlights.upload_state AS "uploadState",
    highlights.duration_sec AS "durationSec", ${buildIsoTimestamp(sql`highlights.recorded_at`)} AS "recordedAt",
    ${buildHighlightGameColumns(viewerId)},
    (SELECT ${buildUserSummaryJson('users')} FROM users WHERE users.id = highlights.uploader_id) AS uploader,
    (
      SELECT coalesce(json_agg(${buildUserSummaryJson('users')} ORDER BY users.display_name, users.id), '[]')
      FROM reel_entries tags JOIN users ON users.id = tags.user_id
      WHERE tags.highlight_id = highlights.id AND tags.is_tagged
    ) AS "taggedUsers",
    highlights.id = ANY(${buildVisiblePinIds(viewerId, now)}) AS "isPinned"`;
}

/** A QuickTime file has the same name: both formats use one container structure, which players detect. */
export function getClipKey(highlightId: string): MediaKey {
  return { tableName: 'highlights', id: highlightId, fileName: 'clip.mp4' };
}

export function getThumbnailKey(highlightId: string): MediaKey {
  return { tableName: 'highlights', id: highlightId, fileName: 'thumbnail.jpg' };
}

export function toHighlight(urlSigner: UrlSigner, row: HighlightRow): Highlight {
  const { id, uploadState, durationSec, recordedAt, isPinned } = row;
  const { gameId, sport, status, startedAt, scoreA, scoreB, squadName } = row;
  return {
    id,
    uploadState,
    videoUrl: getMediaUrl(urlSigner, getClipKey(id)),
    thumbnailUrl: getMediaUrl(urlSigner, getThumbnailKey(id)),
    durationSec,
    recordedAt,
    game: { id: gameId, sport, status, startedAt, scoreA, scoreB, squadName },
    uploader: toUserSummary(urlSigner, row.uploader),
    taggedUsers: row.taggedUsers.map(user => toUserSummary(urlSigner, user)),
    isPinned,
  };
}

export function createHighlightPage<Item extends Highlight>(highlights: Item[], limit: number): Page<Item> {
  return createPage(highlights, limit, ({ recordedAt, id }) => ({ timestamp: recordedAt, id }));
}
