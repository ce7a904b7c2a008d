import { createContext } from 'react';
import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import type { CurrentUser } from '@domain/generated/api';
import { readBody } from '../api/client';
import { queryKeys } from '../query/queryKeys';
import { useRequiredContext, useSession } from '../session/contexts';

export type UserWithProfile = CurrentUser & { handle: string; displayName: string };

export const CurrentUserProvider = createContext<UserWithProfile | null>(null);

export function hasProfile(user: CurrentUser): user is UserWithProfile {
  return user.handle !== null && user.displayName !== null;
}

export function useCurrentUserQuery(): UseQueryResult<CurrentUser> {
  const { api } = useSession();
  return useQuery({ queryKey: queryKeys.currentUser, queryFn: () => readBody(api.GET('/me')) });
}

/** Available on every screen after profile setup. */
export function useCurrentUser(): UserWithProfile {
  return useRequiredContext(CurrentUserProvider, 'CurrentUserProvider');
}
