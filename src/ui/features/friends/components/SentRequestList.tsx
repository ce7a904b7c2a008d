import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useFriendRequests } from '@data/people/queries';
import { QueryList, StateView } from '@ui/shared/components';
import { mdiAccountClockOutline } from '@ui/shared/generated/icons';
import { RelationshipRow } from './RelationshipRow';

export function SentRequestList(): ReactNode {
  const { t } = useTranslation();
  const requestsQuery = useFriendRequests('outgoing');
  return (
    <QueryList
      query={requestsQuery}
      getKey={({ user }) => user.id}
      renderItem={({ user }) => <RelationshipRow user={user} relationship="request_sent" />}
      emptyState={
        <StateView
          icon={mdiAccountClockOutline}
          title={t('friends.sentRequests.emptyTitle')}
          message={t('friends.sentRequests.emptyMessage')}
        />
      }
    />
  );
}
