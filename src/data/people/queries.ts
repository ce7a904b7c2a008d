import { keepPreviousData, useQuery, type UseQueryResult } from '@tanstack/react-query';
import type { Block, FriendRequest, Guest, GuestLink, UserProfile, UserSummary } from '@domain/generated/api';
import { LIMITS } from '@domain/generated/catalog';
import { normalizeIdentifier } from '@domain/text';
import { readBody } from '../api/client';
import { queryKeys } from '../query/queryKeys';
import { usePagedQuery, type PagedQuery } from '../query/usePagedQuery';
import { useSession } from '../session/contexts';
import type { SessionContext } from '../session/sessionContext';

export type Direction = 'incoming' | 'outgoing';

export function isSearchable(searchText: string): boolean {
  return normalizeIdentifier(searchText).length >= LIMITS.search.minLength;
}

/** Takes `searchText` as typed. The query is idle and has no data until `isSearchable(searchText)` is true. */
export function useUserSearch(searchText: string): UseQueryResult<UserSummary[]> {
  const { api } = useSession();
  const handle = normalizeIdentifier(searchText);
  const isEnabled = isSearchable(searchText);
  return useQuery({
    queryKey: queryKeys.userSearch(handle),
    queryFn: async () => (await readBody(api.GET('/users', { params: { query: { handle } } }))).items,
    enabled: isEnabled,
    placeholderData: isEnabled ? keepPreviousData : undefined,
  });
}

export function useUserProfile(userId: string): UseQueryResult<UserProfile> {
  const { api } = useSession();
  return useQuery({
    queryKey: queryKeys.people.profile(userId),
    queryFn: () => readBody(api.GET('/users/{id}', { params: { path: { id: userId } } })),
  });
}

export function useFriends(): UseQueryResult<UserSummary[]> {
  const { api } = useSession();
  return useQuery({
    queryKey: queryKeys.people.friends,
    queryFn: async () => (await readBody(api.GET('/friends'))).items,
  });
}

export function useFriendRequests(direction: Direction): PagedQuery<FriendRequest> {
  const { api } = useSession();
  return usePagedQuery([...queryKeys.people.friendRequests, direction], cursor =>
    readBody(api.GET('/friend-requests', { params: { query: { direction, cursor } } })),
  );
}

export function useBlockedUsers(): PagedQuery<Block> {
  const { api } = useSession();
  return usePagedQuery(queryKeys.people.blockedUsers, cursor =>
    readBody(api.GET('/blocks', { params: { query: { cursor } } })),
  );
}

export function useGuests(): PagedQuery<Guest> {
  const { api } = useSession();
  return usePagedQuery(queryKeys.people.guests, cursor =>
    readBody(api.GET('/guests', { params: { query: { cursor } } })),
  );
}

export function useGuestLinks(direction: Direction): PagedQuery<GuestLink> {
  const { api } = useSession();
  return usePagedQuery([...queryKeys.people.guestLinks, direction], cursor =>
    readBody(api.GET('/guest-links', { params: { query: { direction, cursor } } })),
  );
}

/** Refetches what a profile shows. Its sections own their queries, so the screen cannot list them. */
export async function refetchProfileQueries({ queryClient }: SessionContext): Promise<void> {
  const profileKeys = [queryKeys.currentUser, queryKeys.people.all, queryKeys.stats.all, queryKeys.highlights.lists];
  await Promise.all(profileKeys.map(queryKey => queryClient.refetchQueries({ queryKey, type: 'active' })));
}
