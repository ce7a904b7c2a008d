import { LIMITS } from '../../catalog/limits.ts';
import type { Dependencies } from '../../dependencies.ts';
import { lockSquad } from '../../lib/access.ts';
import type { Transaction } from '../../lib/database.ts';
import { ApiError, createFieldError } from '../../lib/errors.ts';
import { publishSquadUpdate } from '../squads/events.ts';
import { countMembers, deleteRemoval, hasRemoval, insertMember, type SquadUserKey } from '../squads/memberQueries.ts';
import type { Squad } from '../squads/schemas.ts';
import { getSquad } from '../squads/service.ts';
import { deleteInvite, findInvite, lockSquadByInviteCode } from './queries.ts';

/** The caller holds the squad lock. A user who is already a member keeps their role. */
async function addMember(
  { clock, eventPublisher }: Dependencies,
  transaction: Transaction,
  member: SquadUserKey,
): Promise<void> {
  if (!(await insertMember(transaction, { ...member, role: 'member' }, clock.getCurrentTime()))) {
    return;
  }
  const { memberCount } = await countMembers(transaction, member.squadId);
  if (memberCount > LIMITS.squad.maxMemberCount) {
    throw new ApiError(
      'squad_full',
      `squad ${member.squadId} has the maximum of ${LIMITS.squad.maxMemberCount} members`,
    );
  }
  await deleteInvite(transaction, member);
  await deleteRemoval(transaction, member);
  transaction.runAfterCommit(() => publishSquadUpdate(eventPublisher, member.squadId));
}

/** A removed user can join only while an invite is pending, and only an admin can create that invite. */
export async function joinByInviteCode(dependencies: Dependencies, userId: string, inviteCode: string): Promise<Squad> {
  const squadId = await dependencies.database.runTransaction(async transaction => {
    const squad = await lockSquadByInviteCode(transaction, inviteCode);
    if (!squad) {
      throw createFieldError('inviteCode', 'matches no squad', 'invalid_invite_code');
    }
    const member = { squadId: squad.id, userId };
    if ((await hasRemoval(transaction, member)) && !(await findInvite(transaction, member))) {
      throw new ApiError('removed_from_squad', `user ${userId} was removed from squad ${squad.id}`);
    }
    await addMember(dependencies, transaction, member);
    return squad.id;
  });
  return getSquad(dependencies, { squadId, userId });
}

/** A repeated request returns the squad again. Throws not_found for a non-member without an invite. */
export async function acceptInvite(dependencies: Dependencies, invitee: SquadUserKey): Promise<Squad> {
  await dependencies.database.runTransaction(async transaction => {
    await lockSquad(transaction, invitee.squadId);
    if (await findInvite(transaction, invitee)) {
      await addMember(dependencies, transaction, invitee);
    }
  });
  return getSquad(dependencies, invitee);
}
