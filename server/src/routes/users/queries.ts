import sql, { type Sql } from 'sql-template-tag';
import { LIMITS } from '../../catalog/limits.ts';
import { buildBlockCondition, buildFriendCondition, buildMemberCondition } from '../../lib/access.ts';
import type { Queryable } from '../../lib/database.ts';
import { buildProColumns } from '../../lib/pro.ts';
import { buildUserSummaryJson, type UserSummary, type UserSummaryRow } from '../../lib/userSummary.ts';
import type { UserProfile } from './schemas.ts';

type UserProfileRow = Omit<UserProfile, keyof UserSummary> & { user: UserSummaryRow };

/** Sorts after every character that a handle can contain. */
const HANDLE_UPPER_BOUND_SUFFIX = '~';

/** The prefix is matched as a range: the generic plan of a prepared LIKE cannot use the index on `handle`. */
export function searchUsers(
  database: Queryable,
  prefix: string,
  viewerId: string,
): Promise<{ user: UserSummaryRow }[]> {
  return database.queryRows(sql`
    SELECT ${buildUserSummaryJson('users')} AS "user"
    FROM users
    WHERE users.handle >= ${prefix} AND users.handle < ${prefix + HANDLE_UPPER_BOUND_SUFFIX}
      AND NOT ${buildBlockCondition(sql`users.id`, viewerId)}
    ORDER BY users.handle
    LIMIT ${LIMITS.search.maxResultCount}`);
}

function buildRelationshipExpression(viewerId: string): Sql {
  return sql`CASE
    WHEN users.id = ${viewerId} THEN 'self'
    WHEN ${buildBlockCondition(viewerId, sql`users.id`)} THEN 'blocked'
    WHEN ${buildFriendCondition(viewerId, sql`users.id`)} THEN 'friends'
    WHEN EXISTS (SELECT FROM friendships WHERE user_id = ${viewerId} AND friend_id = users.id) THEN 'request_sent'
    WHEN EXISTS (SELECT FROM friendships WHERE user_id = users.id AND friend_id = ${viewerId}) THEN 'request_received'
    ELSE 'none'
  END`;
}

function buildTitlesArray(viewerId: string): Sql {
  return sql`ARRAY(
    SELECT json_build_object(
      'sport', seasons.sport, 'startsOn', seasons.starts_on, 'endsOn', seasons.ends_on,
      'season', CASE WHEN ${buildMemberCondition(sql`squads.id`, viewerId)} THEN json_build_object(
        'id', seasons.id, 'name', seasons.name, 'squadId', squads.id, 'squadName', squads.name
      ) END
    )
    FROM seasons
    JOIN squads ON squads.id = seasons.squad_id
    WHERE seasons.champion_user_id = users.id
    ORDER BY seasons.ends_on DESC, seasons.id
  )`;
}

export function findUserProfile(
  database: Queryable,
  { userId, viewerId, now }: { userId: string; viewerId: string; now: Date },
): Promise<UserProfileRow | undefined> {
  return database.queryOptionalRow(sql`
    SELECT ${buildUserSummaryJson('users')} AS "user", users.sports, ${buildProColumns(now)},
      (SELECT count(*) FROM friendships WHERE user_id = users.id AND status = 'accepted') AS "friendCount",
      ${buildRelationshipExpression(viewerId)} AS relationship,
      ${buildTitlesArray(viewerId)} AS titles
    FROM users
    WHERE users.id = ${userId} AND users.handle IS NOT NULL`);
}
