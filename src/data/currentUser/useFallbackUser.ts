import { useMemo } from 'react';
import { useStore } from 'zustand';
import type { UserSummary } from '@domain/generated/api';
import { useSession } from '../session/contexts';
import type { UserWithProfile } from './queries';

function createFreeUser(profile: UserSummary): UserWithProfile {
  return {
    ...profile,
    email: '',
    sports: [],
    isPro: false,
    proExpiresAt: null,
    bannerColor: null,
    pinnedHighlightIds: [],
    createdAt: new Date().toISOString(),
  };
}

/**
 * The signed-in user, as far as a game that they host on this phone describes them. It keeps that game reachable without
 * a connection after the query cache was lost, or discarded by an app update.
 */
export function useFallbackUser(): UserWithProfile | undefined {
  const host = useStore(useSession().games.listedRecords, records => Object.values(records)[0]?.game.host);
  return useMemo(() => (host ? createFreeUser(host) : undefined), [host]);
}
