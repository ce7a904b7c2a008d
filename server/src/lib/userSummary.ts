import sql, { raw, type Sql } from 'sql-template-tag';
import { z } from 'zod';
import { getImageUrl } from './images.ts';
import { responseIdSchema } from './schemas.ts';
import type { UrlSigner } from './urlSigner.ts';

export const userSummarySchema = z
  .object({ id: responseIdSchema, handle: z.string(), displayName: z.string(), avatarUrl: z.string().nullable() })
  .meta({ id: 'UserSummary' });

export type UserSummary = z.infer<typeof userSummarySchema>;

export interface UserSummaryRow {
  id: string;
  handle: string;
  displayName: string;
  avatarImageId: string | null;
}

/** A JSON expression that holds the UserSummaryRow of `tableAlias`, or null when an outer join matched no user. */
export function buildUserSummaryJson(tableAlias: string): Sql {
  const table = raw(tableAlias);
  return sql`CASE WHEN ${table}.id IS NOT NULL THEN json_build_object(
    'id', ${table}.id, 'handle', ${table}.handle,
    'displayName', ${table}.display_name, 'avatarImageId', ${table}.avatar_image_id
  ) END`;
}

export function toUserSummary(urlSigner: UrlSigner, row: UserSummaryRow): UserSummary {
  return {
    id: row.id,
    handle: row.handle,
    displayName: row.displayName,
    avatarUrl: row.avatarImageId && getImageUrl(urlSigner, row.avatarImageId),
  };
}
