import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import type { Channel } from '@domain/generated/api';
import { readBody } from '../api/client';
import { queryKeys } from '../query/queryKeys';
import { useSession } from '../session/contexts';

/** The channel of each of the user's squads, latest message first. */
export function useChannels(): UseQueryResult<Channel[]> {
  const { api } = useSession();
  return useQuery({ queryKey: queryKeys.channels, queryFn: async () => (await readBody(api.GET('/channels'))).items });
}
