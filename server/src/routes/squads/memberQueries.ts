import sql from 'sql-template-tag';
import { buildMemberCondition, type SquadRole } from '../../lib/access.ts';
import type { Queryable } from '../../lib/database.ts';
import { buildUserSummaryJson, type UserSummaryRow } from '../../lib/userSummary.ts';
import type { SquadMember } from './schemas.ts';

export interface SquadUserKey {
  squadId: string;
  userId: string;
}

type Membership = SquadUserKey & { role: SquadRole };

export type MemberRow = Omit<SquadMember, 'user'> & { user: UserSummaryRow };

const MEMBER_COLUMNS = sql`
  ${buildUserSummaryJson('users')} AS "user", squad_members.role, squad_members.joined_at AS "joinedAt"`;

/** Returns no row unless `viewer.userId` is a member. */
export function listMemberRows(database: Queryable, viewer: SquadUserKey): Promise<MemberRow[]> {
  return database.queryRows(sql`
    SELECT ${MEMBER_COLUMNS}
    FROM squad_members
    JOIN users ON users.id = squad_members.user_id
    WHERE squad_members.squad_id = ${viewer.squadId} AND ${buildMemberCondition(viewer.squadId, viewer.userId)}
    ORDER BY squad_members.role = 'admin' DESC, lower(users.display_name), users.id`);
}

export function listMemberIds(database: Queryable, squadId: string): Promise<string[]> {
  return database.queryIds(sql`SELECT user_id AS id FROM squad_members WHERE squad_id = ${squadId}`);
}

export function countMembers(
  database: Queryable,
  squadId: string,
): Promise<{ memberCount: number; adminCount: number }> {
  return database.queryRow(sql`
    SELECT count(*) AS "memberCount", count(*) FILTER (WHERE role = 'admin') AS "adminCount"
    FROM squad_members
    WHERE squad_id = ${squadId}`);
}

export async function insertMember(
  database: Queryable,
  { squadId, userId, role }: Membership,
  now: Date,
): Promise<void> {
  await database.executeStatement(sql`
    INSERT INTO squad_members (squad_id, user_id, role, joined_at) VALUES (${squadId}, ${userId}, ${role}, ${now})`);
}

export function updateMemberRole(
  database: Queryable,
  { squadId, userId, role }: Membership,
): Promise<MemberRow | undefined> {
  return database.queryOptionalRow(sql`
    UPDATE squad_members SET role = ${role}
    FROM users
    WHERE squad_members.squad_id = ${squadId} AND squad_members.user_id = ${userId} AND users.id = squad_members.user_id
    RETURNING ${MEMBER_COLUMNS}`);
}

export async function promoteEarliestMember(database: Queryable, squadId: string): Promise<void> {
  await database.executeStatement(sql`
    UPDATE squad_members SET role = 'admin'
    WHERE squad_id = ${squadId}
      AND user_id = (SELECT user_id FROM squad_members WHERE squad_id = ${squadId} ORDER BY joined_at, user_id LIMIT 1)`);
}

/** Returns false when the user is not a member. */
export async function deleteMember(database: Queryable, { squadId, userId }: SquadUserKey): Promise<boolean> {
  const rowCount = await database.executeStatement(
    sql`DELETE FROM squad_members WHERE squad_id = ${squadId} AND user_id = ${userId}`,
  );
  return rowCount > 0;
}

export async function insertRemoval(database: Queryable, { squadId, userId }: SquadUserKey): Promise<void> {
  await database.executeStatement(sql`INSERT INTO squad_removals (squad_id, user_id) VALUES (${squadId}, ${userId})`);
}

export function hasRemoval(database: Queryable, { squadId, userId }: SquadUserKey): Promise<boolean> {
  return database.hasRow(sql`SELECT FROM squad_removals WHERE squad_id = ${squadId} AND user_id = ${userId}`);
}

export async function deleteRemoval(database: Queryable, { squadId, userId }: SquadUserKey): Promise<void> {
  await database.executeStatement(sql`DELETE FROM squad_removals WHERE squad_id = ${squadId} AND user_id = ${userId}`);
}
