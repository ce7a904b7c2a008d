import { useContext, type ReactNode } from 'react';
import { NavigationContext } from '@react-navigation/native';
import type { UseQueryResult } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import { isRejection } from '@data/api/errors';
import { formatError } from '../format/errors';
import { mdiAlertCircleOutline, mdiCloudOffOutline, mdiEyeOffOutline } from '../generated/icons';
import type { Refetchable } from '../hooks/useRefreshControl';
import { StateView } from './StateView';

export type QueryState<Data> = Pick<UseQueryResult<Data>, 'error' | 'fetchStatus'> &
  Refetchable & { data: Data | undefined };

interface QueryFallbackProps {
  query: QueryState<unknown>;
  skeleton: ReactNode;
  /** Names the resource, when the server answers that it is gone or not visible. */
  goneTitle?: string;
  isCompact?: boolean;
}

/** Cached data stays on screen through network failures, and disappears when the server denies access to it. */
export function getVisibleData<Data>(query: QueryState<Data>): Data | undefined {
  return isRejection(query.error) ? undefined : query.data;
}

/** The loading, offline, error or gone state of a query that has no visible data. */
export function QueryFallback({ query, skeleton, goneTitle, isCompact }: QueryFallbackProps): ReactNode {
  const { t } = useTranslation();
  const navigation = useContext(NavigationContext);

  if (isRejection(query.error)) {
    const canGoBack = !isCompact && navigation?.canGoBack();
    return (
      <StateView
        icon={mdiEyeOffOutline}
        iconColor="textSecondary"
        title={goneTitle ?? t('common.states.goneTitle')}
        message={t('common.states.goneMessage')}
        action={canGoBack ? { label: t('common.goBack'), onPress: () => navigation?.goBack() } : undefined}
        isCompact={isCompact}
      />
    );
  }
  if (query.fetchStatus === 'paused') {
    return (
      <StateView
        icon={mdiCloudOffOutline}
        iconColor="warning"
        title={t('common.states.offlineTitle')}
        message={t('common.states.offlineMessage')}
        isCompact={isCompact}
      />
    );
  }
  if (query.error && query.fetchStatus === 'idle') {
    return (
      <StateView
        icon={mdiAlertCircleOutline}
        iconColor="danger"
        title={t('common.states.errorTitle')}
        message={formatError(query.error)}
        action={{ label: t('common.retry'), onPress: () => void query.refetch() }}
        isCompact={isCompact}
      />
    );
  }
  return skeleton;
}

interface QueryContentProps<Data> extends QueryFallbackProps {
  query: QueryState<Data>;
  children: (data: Data) => ReactNode;
}

export function QueryContent<Data>({ children, ...props }: QueryContentProps<Data>): ReactNode {
  const data = getVisibleData(props.query);
  return data === undefined ? <QueryFallback {...props} /> : children(data);
}
