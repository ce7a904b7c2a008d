import type { Dependencies } from '../../dependencies.ts';
import { lockSquad, requireSquadAdmin, requireSquadMember } from '../../lib/access.ts';
import type { Transaction } from '../../lib/database.ts';
import { ApiError, createFieldError } from '../../lib/errors.ts';
import { getImageUrl } from '../../lib/images.ts';
import type { UrlSigner } from '../../lib/urlSigner.ts';
import { toUserSummary } from '../../lib/userSummary.ts';
import { createNotifications } from '../notifications/service.ts';
import { publishSquadUpdate } from '../squads/events.ts';
import { hasRemoval, type SquadUserKey } from '../squads/memberQueries.ts';
import type { SquadUserAction } from '../squads/memberService.ts';
import { createInvalidCodeError, requireSquadCapacity } from './joinService.ts';
import {
  deleteInvite,
  findInvitee,
  findInviterId,
  findSquadByInviteCode,
  getInvite,
  insertInvite,
  listReceivedInviteRows,
  listSquadInviteRows,
  type InviteRow,
  type SquadPreviewRow,
} from './queries.ts';
import type { InvitePreview, ReceivedInvite, SquadInvite, SquadPreview } from './schemas.ts';

function toSquadPreview(urlSigner: UrlSigner, row: SquadPreviewRow): SquadPreview {
  return { ...row, photoUrl: row.photoImageId && getImageUrl(urlSigner, row.photoImageId) };
}

function toSquadInvite(urlSigner: UrlSigner, row: InviteRow): SquadInvite {
  return { ...row, user: toUserSummary(urlSigner, row.user), inviter: toUserSummary(urlSigner, row.inviter) };
}

/** `viewerId` is null for a visitor of the public page. */
export async function getInvitePreview(
  { database, urlSigner }: Dependencies,
  viewerId: string | null,
  inviteCode: string,
): Promise<InvitePreview> {
  const row = await findSquadByInviteCode(database, inviteCode, viewerId);
  if (!row) {
    throw createInvalidCodeError();
  }
  return { ...toSquadPreview(urlSigner, row), isMember: row.isMember };
}

export async function listSquadInvites(
  { database, urlSigner }: Dependencies,
  { squadId, userId }: SquadUserKey,
): Promise<SquadInvite[]> {
  await requireSquadMember(database, squadId, userId);
  const rows = await listSquadInviteRows(database, squadId);
  return rows.map(row => toSquadInvite(urlSigner, row));
}

export async function listReceivedInvites(
  { database, urlSigner }: Dependencies,
  userId: string,
): Promise<ReceivedInvite[]> {
  const rows = await listReceivedInviteRows(database, userId);
  return rows.map(({ inviter, createdAt, ...squad }) => ({
    squad: toSquadPreview(urlSigner, squad),
    inviter: toUserSummary(urlSigner, inviter),
    createdAt,
  }));
}

/** Returns the id of the user with `handle`. Throws unless `inviter` may invite that user. */
async function requireInvitableUser(transaction: Transaction, inviter: SquadUserKey, handle: string): Promise<string> {
  const { squadId } = inviter;
  const inviterRole = await requireSquadMember(transaction, squadId, inviter.userId);
  const invitee = await findInvitee(transaction, inviter, handle);
  if (!invitee) {
    throw createFieldError('handle', 'matches no user', 'not_found');
  }
  if (invitee.isMember) {
    throw new ApiError('conflict', `user ${invitee.id} is already a member of squad ${squadId}`);
  }
  if (invitee.hasBlockedInviter) {
    throw new ApiError('user_unavailable', `user ${invitee.id} cannot be invited`);
  }
  if (inviterRole !== 'admin' && (await hasRemoval(transaction, { squadId, userId: invitee.id }))) {
    throw new ApiError('removed_from_squad', `user ${invitee.id} was removed, so only an admin can invite them`);
  }
  return invitee.id;
}

/** While an invite for `handle` is pending, a request returns that invite and sends no notification. */
export async function createInvite(
  dependencies: Dependencies,
  inviter: SquadUserKey,
  handle: string,
): Promise<SquadInvite> {
  const { database, clock, eventPublisher, urlSigner } = dependencies;
  const { squadId, userId: inviterId } = inviter;
  const createdAt = clock.getCurrentTime();

  return database.runTransaction(async transaction => {
    await lockSquad(transaction, squadId);
    const userId = await requireInvitableUser(transaction, inviter, handle);
    await requireSquadCapacity(transaction, squadId);
    if (await insertInvite(transaction, { squadId, userId, inviterId }, createdAt)) {
      const userIds = [userId];
      await createNotifications(transaction, { kind: 'squad_invite', squadId, userIds, actorId: inviterId, createdAt });
      transaction.runAfterCommit(() => publishSquadUpdate(eventPublisher, squadId, { squadId, userIds }));
    }
    return toSquadInvite(urlSigner, await getInvite(transaction, { squadId, userId }));
  });
}

/** Does nothing when no invite is pending. */
export async function discardInvite(
  { database, eventPublisher }: Dependencies,
  { squadId, userId }: SquadUserKey,
): Promise<void> {
  if (await deleteInvite(database, { squadId, userId })) {
    publishSquadUpdate(eventPublisher, squadId, { squadId, userIds: [userId] });
  }
}

/** A member can revoke an invite that they sent. An admin can revoke any invite. */
export async function revokeInvite(
  dependencies: Dependencies,
  { actorId, ...invitee }: SquadUserAction,
): Promise<void> {
  const { database } = dependencies;
  await requireSquadMember(database, invitee.squadId, actorId);
  const inviterId = await findInviterId(database, invitee);
  if (inviterId === undefined) {
    return;
  }
  if (inviterId !== actorId) {
    await requireSquadAdmin(database, invitee.squadId, actorId);
  }
  await discardInvite(dependencies, invitee);
}
