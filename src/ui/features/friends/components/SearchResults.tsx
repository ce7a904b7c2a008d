import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { isSearchable, useFriends, useUserSearch } from '@data/people/queries';
import { LIMITS } from '@domain/generated/catalog';
import { normalizeIdentifier } from '@domain/text';
import { filterUsers } from '@domain/users';
import { QueryFallback, QueryList, StateView } from '@ui/shared/components';
import { mdiAccountSearchOutline } from '@ui/shared/generated/icons';
import { useRelationships } from '../hooks/useRelationships';
import { RelationshipRow } from './RelationshipRow';

/** Friends whose name or handle matches, and the other users whose handle starts with `searchText`. */
export function SearchResults({ searchText }: { searchText: string }): ReactNode {
  const { t } = useTranslation();
  const relationships = useRelationships();
  const search = useUserSearch(searchText);
  const friendsQuery = useFriends();
  const friends = friendsQuery.data ?? [];
  const otherUsers = (search.data ?? []).filter(user => !friends.some(friend => friend.id === user.id));
  // Until the response arrives, `search.data` holds the results for the previous text.
  const users = filterUsers([...friends, ...otherUsers], searchText);

  const isTooShort = !isSearchable(searchText);
  const isComplete = isTooShort || (search.isSuccess && !search.isPlaceholderData);
  return (
    <QueryList
      query={{ ...(isTooShort ? friendsQuery : search), data: isComplete || users.length > 0 ? users : undefined }}
      getKey={user => user.id}
      renderItem={user => <RelationshipRow user={user} relationship={relationships.get(user.id) ?? 'none'} />}
      footer={!isComplete && <QueryFallback query={search} skeleton={null} isCompact />}
      emptyState={
        <StateView
          isCompact
          icon={mdiAccountSearchOutline}
          title={t(isTooShort ? 'friends.search.shortTitle' : 'friends.search.emptyTitle')}
          message={
            isTooShort
              ? t('friends.search.shortMessage', LIMITS.search)
              : t('friends.search.emptyMessage', { handle: normalizeIdentifier(searchText) })
          }
        />
      }
    />
  );
}
