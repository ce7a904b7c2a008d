import sql from 'sql-template-tag';
import { buildBlockCondition, buildMemberCondition } from '../../lib/access.ts';
import type { Queryable, Transaction } from '../../lib/database.ts';
import { buildUserSummaryJson, type UserSummaryRow } from '../../lib/userSummary.ts';
import type { SquadUserKey } from '../squads/memberQueries.ts';
import { SQUAD_PREVIEW_COLUMNS } from '../squads/queries.ts';
import type { SquadPreview } from './schemas.ts';

export type SquadPreviewRow = Omit<SquadPreview, 'photoUrl'> & { photoImageId: string | null };

export interface InviteRow {
  user: UserSummaryRow;
  inviter: UserSummaryRow;
  createdAt: string;
}

interface InviteeRow {
  id: string;
  isMember: boolean;
  hasBlockedInviter: boolean;
}

const INVITES_QUERY = sql`
  SELECT ${buildUserSummaryJson('invitee')} AS "user", ${buildUserSummaryJson('inviter')} AS inviter,
    squad_invites.created_at AS "createdAt"
  FROM squad_invites
  JOIN users invitee ON invitee.id = squad_invites.user_id
  JOIN users inviter ON inviter.id = squad_invites.inviter_id`;

const BLOCKED_INVITER_CONDITION = buildBlockCondition(sql`squad_invites.user_id`, sql`squad_invites.inviter_id`);

/** `isMember` is false when `viewerId` is null. */
export function findSquadByInviteCode(
  database: Queryable,
  inviteCode: string,
  viewerId: string | null,
): Promise<(SquadPreviewRow & { isMember: boolean }) | undefined> {
  return database.queryOptionalRow(sql`
    SELECT ${SQUAD_PREVIEW_COLUMNS}, ${buildMemberCondition(sql`squads.id`, sql`${viewerId}`)} AS "isMember"
    FROM squads
    WHERE invite_code = ${inviteCode}`);
}

export function lockSquadByInviteCode(
  transaction: Transaction,
  inviteCode: string,
): Promise<{ id: string } | undefined> {
  return transaction.queryOptionalRow(sql`SELECT id FROM squads WHERE invite_code = ${inviteCode} FOR NO KEY UPDATE`);
}

export function findInvitee(
  database: Queryable,
  inviter: SquadUserKey,
  handle: string,
): Promise<InviteeRow | undefined> {
  return database.queryOptionalRow(sql`
    SELECT id, ${buildMemberCondition(inviter.squadId, sql`users.id`)} AS "isMember",
      ${buildBlockCondition(sql`users.id`, inviter.userId)} AS "hasBlockedInviter"
    FROM users
    WHERE handle = ${handle}`);
}

export function getInvite(database: Queryable, { squadId, userId }: SquadUserKey): Promise<InviteRow> {
  return database.queryRow(
    sql`${INVITES_QUERY} WHERE squad_invites.squad_id = ${squadId} AND squad_invites.user_id = ${userId}`,
  );
}

/** Returns undefined when no invite is pending. */
export async function findInviterId(
  database: Queryable,
  { squadId, userId }: SquadUserKey,
): Promise<string | undefined> {
  const invite = await database.queryOptionalRow<{ inviterId: string }>(
    sql`SELECT inviter_id AS "inviterId" FROM squad_invites WHERE squad_id = ${squadId} AND user_id = ${userId}`,
  );
  return invite?.inviterId;
}

export function listSquadInviteRows(database: Queryable, squadId: string): Promise<InviteRow[]> {
  return database.queryRows(sql`
    ${INVITES_QUERY}
    WHERE squad_invites.squad_id = ${squadId}
    ORDER BY squad_invites.created_at DESC, invitee.handle`);
}

export function listReceivedInviteRows(
  database: Queryable,
  userId: string,
): Promise<(SquadPreviewRow & Omit<InviteRow, 'user'>)[]> {
  return database.queryRows(sql`
    SELECT ${SQUAD_PREVIEW_COLUMNS}, ${buildUserSummaryJson('inviter')} AS inviter,
      squad_invites.created_at AS "createdAt"
    FROM squad_invites
    JOIN squads ON squads.id = squad_invites.squad_id
    JOIN users inviter ON inviter.id = squad_invites.inviter_id
    WHERE squad_invites.user_id = ${userId} AND NOT ${BLOCKED_INVITER_CONDITION}
    ORDER BY squad_invites.created_at DESC, squads.id`);
}

/** Returns false when an invite is already pending. An invite whose inviter the invitee has blocked is replaced. */
export async function insertInvite(
  database: Queryable,
  { squadId, userId, inviterId }: SquadUserKey & { inviterId: string },
  now: Date,
): Promise<boolean> {
  const rowCount = await database.executeStatement(sql`
    INSERT INTO squad_invites (squad_id, user_id, inviter_id, created_at)
    VALUES (${squadId}, ${userId}, ${inviterId}, ${now})
    ON CONFLICT (squad_id, user_id) DO UPDATE SET inviter_id = excluded.inviter_id, created_at = excluded.created_at
    WHERE ${BLOCKED_INVITER_CONDITION}`);
  return rowCount > 0;
}

/** Returns false when no invite is pending. */
export async function deleteInvite(database: Queryable, { squadId, userId }: SquadUserKey): Promise<boolean> {
  const rowCount = await database.executeStatement(
    sql`DELETE FROM squad_invites WHERE squad_id = ${squadId} AND user_id = ${userId}`,
  );
  return rowCount > 0;
}
