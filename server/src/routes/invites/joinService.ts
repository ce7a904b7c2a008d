import { LIMITS } from '../../catalog/limits.ts';
import type { Dependencies } from '../../dependencies.ts';
import { lockSquad } from '../../lib/access.ts';
import type { Transaction } from '../../lib/database.ts';
import { ApiError, createFieldError } from '../../lib/errors.ts';
import { publishSquadUpdate } from '../squads/events.ts';
import { countMembers, deleteRemoval, hasRemoval, insertMember, type SquadUserKey } from '../squads/memberQueries.ts';
import { findUserSquad } from '../squads/queries.ts';
import type { Squad } from '../squads/schemas.ts';
import { getSquad } from '../squads/service.ts';
import { deleteInvite, findInviterId, lockSquadByInviteCode } from './queries.ts';

export function createInvalidCodeError(): ApiError {
  return createFieldError('inviteCode', 'matches no squad', 'invalid_invite_code');
}

/** Throws squad_full unless `squadId` can take another member. The caller holds the squad lock. */
export async function requireSquadCapacity(transaction: Transaction, squadId: string): Promise<void> {
  const { memberCount } = await countMembers(transaction, squadId);
  if (memberCount >= LIMITS.squad.maxMemberCount) {
    throw new ApiError('squad_full', `squad ${squadId} has the maximum of ${LIMITS.squad.maxMemberCount} members`);
  }
}

async function addMember(
  { clock, eventPublisher }: Dependencies,
  transaction: Transaction,
  member: SquadUserKey,
): Promise<void> {
  await requireSquadCapacity(transaction, member.squadId);
  await insertMember(transaction, { ...member, role: 'member' }, clock.getCurrentTime());
  await deleteInvite(transaction, member);
  await deleteRemoval(transaction, member);
  transaction.runAfterCommit(() => publishSquadUpdate(eventPublisher, member.squadId));
}

/**
 * A user who is already a member keeps their role.
 * A removed user can join only while an invite is pending, and only an admin can create that invite.
 */
export async function joinByInviteCode(dependencies: Dependencies, userId: string, inviteCode: string): Promise<Squad> {
  const squadId = await dependencies.database.runTransaction(async transaction => {
    const squad = await lockSquadByInviteCode(transaction, inviteCode);
    if (!squad) {
      throw createInvalidCodeError();
    }
    const member = { squadId: squad.id, userId };
    if ((await hasRemoval(transaction, member)) && !(await findInviterId(transaction, member))) {
      throw new ApiError('removed_from_squad', `user ${userId} was removed from squad ${squad.id}`);
    }
    if (!(await findUserSquad(transaction, squad.id, userId))) {
      await addMember(dependencies, transaction, member);
    }
    return squad.id;
  });
  return getSquad(dependencies, { squadId, userId });
}

/** A repeated request returns the squad again. Throws not_found for a non-member without an invite. */
export async function acceptInvite(dependencies: Dependencies, invitee: SquadUserKey): Promise<Squad> {
  await dependencies.database.runTransaction(async transaction => {
    await lockSquad(transaction, invitee.squadId);
    if (await findInviterId(transaction, invitee)) {
      await addMember(dependencies, transaction, invitee);
    }
  });
  return getSquad(dependencies, invitee);
}
