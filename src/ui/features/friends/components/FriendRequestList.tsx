import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useFriendRequests, type Direction } from '@data/people/queries';
import { QueryList, StateView } from '@ui/shared/components';
import { mdiAccountClockOutline } from '@ui/shared/generated/icons';
import { RelationshipRow } from './RelationshipRow';

export function FriendRequestList({ direction }: { direction: Direction }): ReactNode {
  const { t } = useTranslation();
  const requestsQuery = useFriendRequests(direction);
  const relationship = direction === 'incoming' ? 'request_received' : 'request_sent';
  return (
    <QueryList
      query={requestsQuery}
      getKey={({ user }) => user.id}
      renderItem={({ user }) => <RelationshipRow user={user} relationship={relationship} />}
      emptyState={
        <StateView
          icon={mdiAccountClockOutline}
          title={t(`friends.requests.${direction}.emptyTitle`)}
          message={t(`friends.requests.${direction}.emptyMessage`)}
        />
      }
    />
  );
}
