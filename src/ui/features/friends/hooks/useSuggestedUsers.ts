import { useRosterQuery } from '@data/roster/queries';
import type { UserSummary } from '@domain/generated/api';
import { useRelationships } from './useRelationships';

const MAX_SUGGESTION_COUNT = 5;

/** Squad members with whom the user has no friendship, request or block, in the order of the roster. */
export function useSuggestedUsers(): UserSummary[] {
  const relationships = useRelationships();
  const { data: roster = [] } = useRosterQuery();
  return roster
    .flatMap(({ user, squadIds }) => (user && squadIds.length > 0 && !relationships.has(user.id) ? [user] : []))
    .slice(0, MAX_SUGGESTION_COUNT);
}
