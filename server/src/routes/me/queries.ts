import sql from 'sql-template-tag';
import type { Queryable } from '../../lib/database.ts';
import { buildProColumns } from '../../lib/pro.ts';
import { buildVisiblePinIds } from '../highlights/pinQueries.ts';
import type { CurrentUser, ProfileUpdate } from './schemas.ts';

type CurrentUserRow = Omit<CurrentUser, 'avatarUrl'> & { avatarImageId: string | null };

export function findCurrentUser(database: Queryable, userId: string, now: Date): Promise<CurrentUserRow | undefined> {
  return database.queryOptionalRow(sql`
    SELECT id, email, handle, display_name AS "displayName", avatar_image_id AS "avatarImageId", sports,
      ${buildProColumns(now)}, pro_expires_at AS "proExpiresAt", created_at AS "createdAt",
      ${buildVisiblePinIds(userId, now)} AS "pinnedHighlightIds"
    FROM users
    WHERE id = ${userId}`);
}

/** An undefined field of `update` keeps its stored value. */
export async function updateUser(database: Queryable, userId: string, update: ProfileUpdate): Promise<void> {
  const { handle, displayName, sports, avatarImageId, bannerColor } = update;
  await database.executeStatement(sql`
    UPDATE users SET
      handle = coalesce(${handle}, handle),
      display_name = coalesce(${displayName}, display_name),
      sports = coalesce(${sports}, sports),
      avatar_image_id = CASE WHEN ${avatarImageId === undefined} THEN avatar_image_id ELSE ${avatarImageId} END,
      banner_color = CASE WHEN ${bannerColor === undefined} THEN banner_color ELSE ${bannerColor} END
    WHERE id = ${userId}`);
}
