import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useTranslation } from 'react-i18next';
import { useSyncStatus } from '@data/games/queries';
import { useIsOnline } from '@data/query/useIsOnline';
import { Icon } from '@ui/shared/components';
import {
  mdiCloudAlertOutline,
  mdiCloudCheckOutline,
  mdiCloudOffOutline,
  mdiCloudSyncOutline,
} from '@ui/shared/generated/icons';
import { spacing } from '@ui/shared/theme';

const ICONS = {
  synced: { path: mdiCloudCheckOutline, color: 'textSecondary' },
  pending: { path: mdiCloudSyncOutline, color: 'textSecondary' },
  offline: { path: mdiCloudOffOutline, color: 'warning' },
  rejected: { path: mdiCloudAlertOutline, color: 'danger' },
} as const;

export function SyncIndicator({ gameId }: { gameId: string }): ReactNode {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  const syncStatus = useSyncStatus(gameId);
  const status = isOnline || syncStatus === 'rejected' ? syncStatus : 'offline';
  return (
    <View accessible role="img" aria-label={t(`scoreboard.sync.${status}`)} style={styles.indicator}>
      <Icon size={22} {...ICONS[status]} />
    </View>
  );
}

const styles = StyleSheet.create({ indicator: { padding: spacing.sm } });
