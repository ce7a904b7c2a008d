import type { Dependencies } from '../../dependencies.ts';
import { lockSquad, requireSquadAdmin, type SquadRole } from '../../lib/access.ts';
import type { Transaction } from '../../lib/database.ts';
import { ApiError, createNotFoundError } from '../../lib/errors.ts';
import type { UrlSigner } from '../../lib/urlSigner.ts';
import { toUserSummary } from '../../lib/userSummary.ts';
import { publishSquadUpdate } from './events.ts';
import {
  countMembers,
  deleteMember,
  insertRemoval,
  listMemberRows,
  promoteEarliestMember,
  updateMemberRole,
  type MemberRow,
  type SquadUserKey,
} from './memberQueries.ts';
import { deleteSquadRow, lockUserSquads } from './queries.ts';
import type { SquadMember } from './schemas.ts';

/** A request by `actorId` that concerns `userId`. */
export type SquadUserAction = SquadUserKey & { actorId: string };

function toSquadMember(urlSigner: UrlSigner, row: MemberRow): SquadMember {
  return { ...row, user: toUserSummary(urlSigner, row.user) };
}

/** Call it after the write and under the squad lock: the error rolls the write back. */
async function requireRemainingAdmin(transaction: Transaction, squadId: string): Promise<void> {
  const { memberCount, adminCount } = await countMembers(transaction, squadId);
  if (memberCount === 0) {
    throw new ApiError('last_admin', `squad ${squadId} has no other member; delete the squad instead`);
  }
  if (adminCount === 0) {
    throw new ApiError('last_admin', `squad ${squadId} has no other admin; promote a member first`);
  }
}

export async function listMembers({ database, urlSigner }: Dependencies, viewer: SquadUserKey): Promise<SquadMember[]> {
  const rows = await listMemberRows(database, viewer);
  if (rows.length === 0) {
    throw createNotFoundError('squad', viewer.squadId);
  }
  return rows.map(row => toSquadMember(urlSigner, row));
}

export async function setMemberRole(
  { database, eventPublisher, urlSigner }: Dependencies,
  { squadId, userId, actorId }: SquadUserAction,
  role: SquadRole,
): Promise<SquadMember> {
  const member = await database.runTransaction(async transaction => {
    await lockSquad(transaction, squadId);
    await requireSquadAdmin(transaction, squadId, actorId);
    const row = await updateMemberRole(transaction, { squadId, userId, role });
    if (!row) {
      throw createNotFoundError('member', userId);
    }
    await requireRemainingAdmin(transaction, squadId);
    return toSquadMember(urlSigner, row);
  });
  publishSquadUpdate(eventPublisher, squadId);
  return member;
}

/** Any member can leave. Only an admin can remove another member, who then cannot rejoin with the invite code. */
export async function removeMember(
  { database, eventPublisher }: Dependencies,
  { squadId, userId, actorId }: SquadUserAction,
): Promise<void> {
  const isLeaving = userId === actorId;
  await database.runTransaction(async transaction => {
    await lockSquad(transaction, squadId);
    if (!isLeaving) {
      await requireSquadAdmin(transaction, squadId, actorId);
    }
    if (!(await deleteMember(transaction, { squadId, userId }))) {
      throw createNotFoundError('member', userId);
    }
    if (!isLeaving) {
      await insertRemoval(transaction, { squadId, userId });
    }
    await requireRemainingAdmin(transaction, squadId);
  });
  publishSquadUpdate(eventPublisher, squadId, { squadId, userIds: [userId] });
}

/**
 * Removes `userId` from every squad, for account deletion. A squad without a remaining admin promotes its
 * earliest member, and a squad without a remaining member is deleted. Returns the ids of all affected squads.
 */
export async function removeUserFromSquads(transaction: Transaction, userId: string): Promise<string[]> {
  const squadIds = await lockUserSquads(transaction, userId);
  for (const squadId of squadIds) {
    await deleteMember(transaction, { squadId, userId });
    const { memberCount, adminCount } = await countMembers(transaction, squadId);
    if (memberCount === 0) {
      await deleteSquadRow(transaction, squadId);
    } else if (adminCount === 0) {
      await promoteEarliestMember(transaction, squadId);
    }
  }
  return squadIds;
}
