import type { ReactElement } from 'react';
import { RefreshControl, type RefreshControlProps } from 'react-native';
import { useIsOnline } from '@data/query/useIsOnline';
import { useTheme, type ColorName } from '../theme';
import { useAction } from './useAction';

export interface Refetchable {
  refetch: () => Promise<unknown>;
}

/** Returns the pull-to-refresh control that refetches `queries`. */
export function useRefreshControl(
  queries: Refetchable[],
  tintColor: ColorName = 'textSecondary',
): ReactElement<RefreshControlProps> | undefined {
  const { colors } = useTheme();
  const isOnline = useIsOnline();
  const refresh = useAction(() => Promise.all(isOnline ? queries.map(query => query.refetch()) : []));
  if (queries.length === 0) {
    return undefined;
  }
  return (
    <RefreshControl
      refreshing={refresh.isPending && isOnline}
      onRefresh={refresh.run}
      tintColor={colors[tintColor]}
      colors={[colors.primary]}
      progressBackgroundColor={colors.surfaceRaised}
    />
  );
}
