import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useUserSearch } from '@data/people/queries';
import { useRosterQuery } from '@data/roster/queries';
import { Skeleton, StateView, Text, TextButton } from '../components';
import { mdiAccountMultiplePlusOutline, mdiAlertCircleOutline, mdiCloudOffOutline } from '../generated/icons';

/** The loading, offline, error or empty state of the roster. None of them prevents a draft. */
export function RosterStatus({ isEmpty }: { isEmpty: boolean }): ReactNode {
  const { t } = useTranslation();
  const { data, isFetching, isPaused, refetch } = useRosterQuery();
  if (data) {
    return (
      isEmpty && (
        <StateView
          isCompact
          icon={mdiAccountMultiplePlusOutline}
          title={t('startGame.roster.emptyTitle')}
          message={t('startGame.roster.emptyMessage')}
        />
      )
    );
  }
  if (isFetching) {
    return <Skeleton rowCount={4} />;
  }
  return isPaused ? (
    <StateView
      isCompact
      icon={mdiCloudOffOutline}
      iconColor="warning"
      title={t('startGame.roster.offlineTitle')}
      message={t('startGame.roster.unavailableMessage')}
    />
  ) : (
    <StateView
      isCompact
      icon={mdiAlertCircleOutline}
      iconColor="danger"
      title={t('startGame.roster.errorTitle')}
      message={t('startGame.roster.unavailableMessage')}
      action={{ label: t('common.retry'), onPress: () => void refetch() }}
    />
  );
}

export function SearchStatus({ searchText, isEmpty }: { searchText: string; isEmpty: boolean }): ReactNode {
  const { t } = useTranslation();
  const { isFetching, isPaused, isError, refetch } = useUserSearch(searchText);
  if (isFetching) {
    return <Skeleton rowCount={1} />;
  }
  if (isError) {
    return <TextButton label={t('startGame.roster.searchFailed')} onPress={() => void refetch()} />;
  }
  return (
    (isPaused || isEmpty) && (
      <Text variant="secondary" color="textSecondary" align="center">
        {isPaused ? t('startGame.roster.searchOffline') : t('startGame.roster.noMatch', { searchText })}
      </Text>
    )
  );
}
