import sql, { type Sql } from 'sql-template-tag';
import { buildMemberCondition } from '../../lib/access.ts';
import type { Queryable, Transaction } from '../../lib/database.ts';
import type { NewSquad, Squad, SquadUpdate } from './schemas.ts';

export type SquadRow = Omit<Squad, 'photoUrl' | 'inviteUrl'> & { photoImageId: string | null };

/** The fields of the `squads` row in scope that an invite shows to a non-member. */
export const SQUAD_PREVIEW_COLUMNS = sql`
  squads.id, squads.name, squads.photo_image_id AS "photoImageId",
  (SELECT sport FROM games WHERE games.squad_id = squads.id ORDER BY games.started_at DESC LIMIT 1) AS sport,
  (SELECT count(*) FROM squad_members counted_member WHERE counted_member.squad_id = squads.id) AS "memberCount"`;

function buildUserSquadsQuery(userId: string): Sql {
  return sql`
    SELECT ${SQUAD_PREVIEW_COLUMNS}, squad_members.role, squads.time_zone AS "timeZone",
      squads.chat_channel_id AS "chatChannelId", squads.invite_code AS "inviteCode", squads.created_at AS "createdAt"
    FROM squads
    JOIN squad_members ON squad_members.squad_id = squads.id AND squad_members.user_id = ${userId}`;
}

export function listUserSquadRows(database: Queryable, userId: string): Promise<SquadRow[]> {
  return database.queryRows(sql`${buildUserSquadsQuery(userId)} ORDER BY lower(squads.name), squads.id`);
}

export function findUserSquad(database: Queryable, squadId: string, userId: string): Promise<SquadRow | undefined> {
  return database.queryOptionalRow(sql`${buildUserSquadsQuery(userId)} WHERE squads.id = ${squadId}`);
}

/** Returns false when `squad.id` already exists. */
export async function insertSquad(
  database: Queryable,
  squad: NewSquad & { inviteCode: string; createdBy: string },
  now: Date,
): Promise<boolean> {
  const { id, name, photoImageId, timeZone, inviteCode, createdBy } = squad;
  const rowCount = await database.executeStatement(sql`
    INSERT INTO squads (id, name, photo_image_id, time_zone, invite_code, created_by, created_at)
    VALUES (${id}, ${name}, ${photoImageId}, ${timeZone}, ${inviteCode}, ${createdBy}, ${now})
    ON CONFLICT (id) DO NOTHING`);
  return rowCount > 0;
}

/** An undefined field of `update` keeps its stored value. */
export async function updateSquadRow(
  database: Queryable,
  squadId: string,
  update: SquadUpdate & { inviteCode?: string },
): Promise<void> {
  const { name, timeZone, photoImageId, inviteCode } = update;
  await database.executeStatement(sql`
    UPDATE squads SET
      name = coalesce(${name}, name),
      time_zone = coalesce(${timeZone}, time_zone),
      invite_code = coalesce(${inviteCode}, invite_code),
      photo_image_id = CASE WHEN ${photoImageId === undefined} THEN photo_image_id ELSE ${photoImageId} END
    WHERE id = ${squadId}`);
}

export async function deleteSquadRow(database: Queryable, squadId: string): Promise<void> {
  await database.executeStatement(sql`DELETE FROM squads WHERE id = ${squadId}`);
}

export function isSquadCreator(database: Queryable, squadId: string, userId: string): Promise<boolean> {
  return database.hasRow(sql`SELECT FROM squads WHERE id = ${squadId} AND created_by = ${userId}`);
}

/** Locks every squad of `userId` and returns their ids. The id order prevents a deadlock between two callers. */
export function lockUserSquads(transaction: Transaction, userId: string): Promise<string[]> {
  return transaction.queryIds(
    sql`SELECT id FROM squads WHERE ${buildMemberCondition(sql`squads.id`, userId)} ORDER BY id FOR NO KEY UPDATE`,
  );
}
