import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useCurrentUser } from '@data/currentUser/queries';
import { useFriendRequests, useFriends } from '@data/people/queries';
import { useLeaderboard } from '@data/stats/queries';
import type { UserSummary, WinLossRecord } from '@domain/generated/api';
import { CardList, Column, QueryList, SectionHeader, StateView, Text, UserRow } from '@ui/shared/components';
import { formatPercentage, formatRecord } from '@ui/shared/format/stats';
import { mdiAccountMultipleOutline, mdiExportVariant } from '@ui/shared/generated/icons';
import { describeRecord } from '@ui/shared/stats/recordText';
import { useShareHandle } from '../hooks/useShareHandle';
import { useSuggestedUsers } from '../hooks/useSuggestedUsers';
import { RelationshipRow } from './RelationshipRow';

const PREVIEW_REQUEST_COUNT = 3;

function EmptyFriendList({ isCompact }: { isCompact: boolean }): ReactNode {
  const { t } = useTranslation();
  const { handle } = useCurrentUser();
  const shareHandle = useShareHandle();
  return (
    <StateView
      icon={mdiAccountMultipleOutline}
      title={t('friends.list.emptyTitle')}
      message={t('friends.list.emptyMessage', { handle })}
      action={{ label: t('friends.list.shareHandle'), icon: mdiExportVariant, onPress: shareHandle.run }}
      isCompact={isCompact}
    />
  );
}

function FriendRow({ user, record }: { user: UserSummary; record: WinLossRecord | undefined }): ReactNode {
  if (!record?.gameCount) {
    return <UserRow user={user} hasChevron />;
  }
  return (
    <UserRow
      user={user}
      accessibilityLabel={`${user.displayName}, @${user.handle}, ${describeRecord(record)}`}
      trailing={
        <Column align="flex-end">
          <Text variant="tableCellStrong">{formatPercentage(record.winPercentage)}</Text>
          <Text variant="secondary" color="textSecondary">
            {formatRecord(record)}
          </Text>
        </Column>
      }
    />
  );
}

function Suggestions({ users }: { users: UserSummary[] }): ReactNode {
  const { t } = useTranslation();
  if (users.length === 0) {
    return null;
  }
  return (
    <>
      <SectionHeader title={t('friends.list.suggestions')} />
      <CardList>
        {users.map(user => (
          <RelationshipRow key={user.id} user={user} relationship="none" />
        ))}
      </CardList>
    </>
  );
}

/** Every friend, between the incoming requests and the suggestions. */
export function FriendList(): ReactNode {
  const { t } = useTranslation();
  const friendsQuery = useFriends();
  const requestsQuery = useFriendRequests('incoming');
  const recordsQuery = useLeaderboard(null);
  const suggestedUsers = useSuggestedUsers();
  const requests = requestsQuery.data ?? [];
  const [areRequestsExpanded, setAreRequestsExpanded] = useState(false);
  const visibleRequests = areRequestsExpanded ? requests : requests.slice(0, PREVIEW_REQUEST_COUNT);
  const hasHiddenRequests = visibleRequests.length < requests.length || requestsQuery.hasNextPage;
  const friendCount = friendsQuery.data?.length ?? 0;

  function showMoreRequests(): void {
    setAreRequestsExpanded(true);
    if (requestsQuery.hasNextPage) {
      void requestsQuery.fetchNextPage();
    }
  }

  const header = (
    <>
      {requests.length > 0 && (
        <>
          <SectionHeader
            title={t('friends.list.requests')}
            action={
              hasHiddenRequests ? { label: t('friends.list.moreRequests'), onPress: showMoreRequests } : undefined
            }
          />
          <CardList>
            {visibleRequests.map(({ user }) => (
              <RelationshipRow key={user.id} user={user} relationship="request_received" />
            ))}
          </CardList>
        </>
      )}
      {friendCount > 0 && <SectionHeader title={t('profile.friendCount', { count: friendCount })} />}
    </>
  );

  return (
    <QueryList
      query={friendsQuery}
      otherQueries={[requestsQuery, recordsQuery]}
      header={header}
      getKey={user => user.id}
      renderItem={user => (
        <FriendRow user={user} record={recordsQuery.data?.find(entry => entry.user.id === user.id)} />
      )}
      footer={<Suggestions users={suggestedUsers} />}
      emptyState={
        <>
          <Suggestions users={suggestedUsers} />
          <EmptyFriendList isCompact={requests.length + suggestedUsers.length > 0} />
        </>
      }
    />
  );
}
