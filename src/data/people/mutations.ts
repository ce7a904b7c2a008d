import type { QueryClient } from '@tanstack/react-query';
import type { GuestLink, Relationship, Report, UserProfile } from '@domain/generated/api';
import { readBody } from '../api/client';
import { invalidateQueries } from '../query/cacheUpdates';
import { queryKeys } from '../query/queryKeys';
import type { SessionContext } from '../session/sessionContext';

/** A friendship decides which games and clips are visible. A block also hides messages, invites and notifications. */
export const RELATIONSHIP_DEPENDENT_KEYS = [
  queryKeys.roster,
  queryKeys.stats.all,
  queryKeys.games.lists,
  queryKeys.highlights.all,
  queryKeys.channels,
  queryKeys.messages.all,
  queryKeys.squads.receivedInvites,
  queryKeys.notifications.all,
];

/** Resolves once the lists on screen are current, so that a row's button stays pending until the row changes. */
function refreshPeople(queryClient: QueryClient): Promise<void> {
  return queryClient.invalidateQueries({ queryKey: queryKeys.people.all });
}

function applyRelationship(queryClient: QueryClient, userId: string, relationship: Relationship): Promise<void> {
  queryClient.setQueryData<UserProfile>(
    queryKeys.people.profile(userId),
    profile => profile && { ...profile, relationship },
  );
  invalidateQueries(queryClient, ...RELATIONSHIP_DEPENDENT_KEYS);
  return refreshPeople(queryClient);
}

export async function sendFriendRequest({ api, queryClient }: SessionContext, userId: string): Promise<void> {
  const { status } = await readBody(api.POST('/friend-requests', { body: { userId } }));
  await applyRelationship(queryClient, userId, status === 'accepted' ? 'friends' : 'request_sent');
}

export async function cancelFriendRequest({ api, queryClient }: SessionContext, userId: string): Promise<void> {
  await api.DELETE('/friend-requests/{userId}', { params: { path: { userId } } });
  await applyRelationship(queryClient, userId, 'none');
}

export async function acceptFriendRequest({ api, queryClient }: SessionContext, userId: string): Promise<void> {
  await api.POST('/friend-requests/{userId}/accept', { params: { path: { userId } } });
  await applyRelationship(queryClient, userId, 'friends');
}

export async function declineFriendRequest({ api, queryClient }: SessionContext, userId: string): Promise<void> {
  await api.POST('/friend-requests/{userId}/decline', { params: { path: { userId } } });
  await applyRelationship(queryClient, userId, 'none');
}

export async function removeFriend({ api, queryClient }: SessionContext, userId: string): Promise<void> {
  await api.DELETE('/friends/{userId}', { params: { path: { userId } } });
  await applyRelationship(queryClient, userId, 'none');
}

export async function blockUser({ api, queryClient }: SessionContext, userId: string): Promise<void> {
  await api.PUT('/blocks/{userId}', { params: { path: { userId } } });
  await applyRelationship(queryClient, userId, 'blocked');
}

export async function unblockUser({ api, queryClient }: SessionContext, userId: string): Promise<void> {
  await api.DELETE('/blocks/{userId}', { params: { path: { userId } } });
  await applyRelationship(queryClient, userId, 'none');
}

export async function createReport({ api }: SessionContext, body: Omit<Report, 'createdAt'>): Promise<void> {
  await api.POST('/reports', { body });
}

export async function createGuestLink(
  { api, queryClient }: SessionContext,
  body: { id: string; guestId: string; userId: string },
): Promise<void> {
  await api.POST('/guest-links', { body });
  await refreshPeople(queryClient);
}

export async function acceptGuestLink({ api, queryClient }: SessionContext, linkId: string): Promise<GuestLink> {
  const link = await readBody(api.POST('/guest-links/{id}/accept', { params: { path: { id: linkId } } }));
  invalidateQueries(queryClient, queryKeys.stats.all, queryKeys.games.all, queryKeys.seasons.all, queryKeys.roster);
  await refreshPeople(queryClient);
  return link;
}

/** Declines a received link, or withdraws a sent one. */
export async function cancelGuestLink({ api, queryClient }: SessionContext, linkId: string): Promise<void> {
  await api.DELETE('/guest-links/{id}', { params: { path: { id: linkId } } });
  await refreshPeople(queryClient);
}
