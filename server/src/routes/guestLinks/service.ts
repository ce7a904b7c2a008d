import type { Dependencies } from '../../dependencies.ts';
import type { Queryable, Transaction } from '../../lib/database.ts';
import { ApiError, createNotFoundError } from '../../lib/errors.ts';
import { createPage, type Page } from '../../lib/pagination.ts';
import type { UrlSigner } from '../../lib/urlSigner.ts';
import { toUserSummary } from '../../lib/userSummary.ts';
import { runPairTransaction } from '../friends/pairTransaction.ts';
import { getPairState } from '../friends/queries.ts';
import { propagateGameChanges } from '../games/changes.ts';
import { lockGames, lockParticipants } from '../games/locks.ts';
import { createNotifications } from '../notifications/service.ts';
import { findHostedGuestName, listLinkableGameIds, replaceGuestWithUser } from './guestQueries.ts';
import {
  findGuestLink,
  isFriendOrSquadMember,
  listPendingGuestLinks,
  markGuestLinkAccepted,
  markGuestLinkCancelled,
  replacePendingGuestLink,
  type GuestLinkRow,
} from './queries.ts';
import type { GuestLink, GuestLinkQuery, NewGuestLink } from './schemas.ts';

function toGuestLink(urlSigner: UrlSigner, row: GuestLinkRow): GuestLink {
  return { ...row, host: toUserSummary(urlSigner, row.host), user: toUserSummary(urlSigner, row.user) };
}

/** Throws not_found unless `viewerId` sent or received the link. */
async function requireGuestLink(database: Queryable, linkId: string, viewerId: string): Promise<GuestLinkRow> {
  const link = await findGuestLink(database, linkId);
  if (!link || ![link.host.id, link.user.id].includes(viewerId)) {
    throw createNotFoundError('guest link', linkId);
  }
  return link;
}

async function requireRecipient(database: Queryable, hostId: string, userId: string): Promise<void> {
  const { isBlocked } = await getPairState(database, { userId: hostId, otherUserId: userId });
  if (isBlocked || !(await isFriendOrSquadMember(database, hostId, userId))) {
    throw new ApiError('user_unavailable', `user ${userId} cannot receive a guest link from user ${hostId}`);
  }
}

export async function getGuestLink(
  { database, urlSigner }: Dependencies,
  linkId: string,
  viewerId: string,
): Promise<GuestLink> {
  return toGuestLink(urlSigner, await requireGuestLink(database, linkId, viewerId));
}

export async function listGuestLinks(
  { database, urlSigner }: Dependencies,
  viewerId: string,
  query: GuestLinkQuery,
): Promise<Page<GuestLink>> {
  const rows = await listPendingGuestLinks(database, viewerId, query);
  const links = rows.map(row => toGuestLink(urlSigner, row));
  return createPage(links, query.limit, link => ({ timestamp: link.createdAt, id: link.id }));
}

export function createGuestLink(dependencies: Dependencies, hostId: string, link: NewGuestLink): Promise<void> {
  const { id, userId, guestId } = link;
  const now = dependencies.clock.getCurrentTime();
  return runPairTransaction(dependencies, { userId: hostId, otherUserId: userId }, async transaction => {
    const existingLink = await findGuestLink(transaction, id);
    if (existingLink?.host.id === hostId) {
      return;
    }
    const guestName = await findHostedGuestName(transaction, hostId, guestId);
    if (guestName === undefined) {
      throw createNotFoundError('guest', guestId);
    }
    await requireRecipient(transaction, hostId, userId);

    if (!(await replacePendingGuestLink(transaction, { ...link, hostId, guestName }, now))) {
      throw new ApiError('id_in_use', `guest link ${id} belongs to another user`);
    }
    await createNotifications(transaction, { kind: 'guest_link', userIds: [userId], actorId: hostId, createdAt: now });
  });
}

/** Calls `callback` with the link as it is once its users are locked. Every change to a link locks its host. */
async function runLinkTransaction(
  dependencies: Dependencies,
  linkId: string,
  viewerId: string,
  callback: (transaction: Transaction, link: GuestLinkRow) => Promise<void>,
): Promise<void> {
  const { host, user } = await requireGuestLink(dependencies.database, linkId, viewerId);
  await runPairTransaction(dependencies, { userId: host.id, otherUserId: user.id }, async transaction => {
    await callback(transaction, await requireGuestLink(transaction, linkId, viewerId));
  });
}

export function acceptGuestLink(dependencies: Dependencies, linkId: string, userId: string): Promise<void> {
  return runLinkTransaction(dependencies, linkId, userId, async (transaction, link) => {
    if (link.user.id !== userId) {
      throw new ApiError('forbidden', `user ${userId} is not the recipient of guest link ${linkId}`);
    }
    if (link.status === 'cancelled') {
      throw new ApiError('conflict', `guest link ${linkId} has status cancelled`);
    }
    if (link.status === 'accepted') {
      return;
    }

    const gameIds = await listLinkableGameIds(transaction, linkId);
    await lockParticipants(transaction, gameIds);
    const games = await lockGames(transaction, gameIds);
    const gameCount = await replaceGuestWithUser(transaction, linkId, gameIds);
    await markGuestLinkAccepted(transaction, linkId, gameCount);
    await propagateGameChanges(transaction, dependencies.eventPublisher, games);
  });
}

export function cancelGuestLink(dependencies: Dependencies, linkId: string, userId: string): Promise<void> {
  return runLinkTransaction(dependencies, linkId, userId, async (transaction, link) => {
    if (link.status === 'accepted') {
      throw new ApiError('conflict', `guest link ${linkId} has status accepted`);
    }
    await markGuestLinkCancelled(transaction, linkId);
  });
}
