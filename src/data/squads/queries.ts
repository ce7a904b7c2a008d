import { skipToken, useQuery, type UseQueryResult } from '@tanstack/react-query';
import type {
  InvitePreview,
  ReceivedInvite,
  Sport,
  Squad,
  SquadInvite,
  SquadMember,
  SquadStats,
} from '@domain/generated/api';
import { readBody } from '../api/client';
import { queryKeys } from '../query/queryKeys';
import { useSession } from '../session/contexts';

/** The signed-in user's squads, by name. */
export function useSquads(): UseQueryResult<Squad[]> {
  const { api } = useSession();
  return useQuery({
    queryKey: queryKeys.squads.list,
    queryFn: async () => (await readBody(api.GET('/squads'))).items,
  });
}

/** Starts from the squad's entry in the cached list, so that every listed squad also opens offline. */
export function useSquad(squadId: string): UseQueryResult<Squad> {
  const { api, queryClient } = useSession();
  return useQuery({
    queryKey: queryKeys.squads.detail(squadId),
    queryFn: () => readBody(api.GET('/squads/{id}', { params: { path: { id: squadId } } })),
    initialData: () => queryClient.getQueryData<Squad[]>(queryKeys.squads.list)?.find(squad => squad.id === squadId),
    initialDataUpdatedAt: 0,
  });
}

/** Admins first, then by name. */
export function useSquadMembers(squadId: string): UseQueryResult<SquadMember[]> {
  const { api } = useSession();
  return useQuery({
    queryKey: queryKeys.squads.members(squadId),
    queryFn: async () => (await readBody(api.GET('/squads/{id}/members', { params: { path: { id: squadId } } }))).items,
  });
}

/** A null `sport` covers all sports. */
export function useSquadStats(squadId: string, sport: Sport | null): UseQueryResult<SquadStats> {
  const { api } = useSession();
  const params = { path: { id: squadId }, query: { sport: sport ?? undefined } };
  return useQuery({
    queryKey: queryKeys.stats.squad(squadId, sport),
    queryFn: () => readBody(api.GET('/squads/{id}/stats', { params })),
  });
}

export function useReceivedInvites(): UseQueryResult<ReceivedInvite[]> {
  const { api } = useSession();
  return useQuery({
    queryKey: queryKeys.squads.receivedInvites,
    queryFn: async () => (await readBody(api.GET('/me/invites'))).items,
  });
}

/** The pending invites that any member of the squad has sent. */
export function useSentInvites(squadId: string): UseQueryResult<SquadInvite[]> {
  const { api } = useSession();
  return useQuery({
    queryKey: queryKeys.squads.sentInvites(squadId),
    queryFn: async () => (await readBody(api.GET('/squads/{id}/invites', { params: { path: { id: squadId } } }))).items,
  });
}

/** The query is idle while `code` is null. */
export function useInvitePreview(code: string | null): UseQueryResult<InvitePreview> {
  const { api } = useSession();
  return useQuery({
    queryKey: queryKeys.invitePreview(code ?? ''),
    queryFn:
      code === null ? skipToken : () => readBody(api.GET('/invite-codes/{code}', { params: { path: { code } } })),
    // A cached `isMember` would be wrong after the user joins or leaves.
    gcTime: 0,
  });
}
