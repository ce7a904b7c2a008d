import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useTranslation } from 'react-i18next';
import { useNotifications } from '@data/notifications/queries';
import { CardRow, IconButton, QueryList, Screen, ScreenHeader, StateView, Text } from '@ui/shared/components';
import { formatRelativeDay, formatWeekdayDate } from '@ui/shared/format/dates';
import { mdiBellOutline, mdiCogOutline } from '@ui/shared/generated/icons';
import type { ScreenProps } from '@ui/shared/navigation/types';
import { spacing } from '@ui/shared/theme';
import { NotificationRow } from '../components/NotificationRow';
import { PermissionNotice } from '../components/PermissionNotice';
import { useNewNotificationIds } from '../hooks/useNewNotificationIds';
import { useNotificationPermission } from '../hooks/useNotificationPermission';
import { listNotificationItems, type NotificationItem } from '../notificationItems';
import { getNotificationTarget } from '../notificationTarget';

export function NotificationsScreen({ navigation }: ScreenProps<'Notifications'>): ReactNode {
  const { t } = useTranslation();
  const notificationsQuery = useNotifications();
  const newIds = useNewNotificationIds(notificationsQuery);
  const permission = useNotificationPermission();
  const settingsButton = (
    <IconButton
      icon={mdiCogOutline}
      label={t('notifications.settings.open')}
      onPress={() => navigation.navigate('NotificationSettings')}
    />
  );

  function renderItem({ notification, index, rowCount }: NotificationItem): ReactElement {
    return (
      <View style={index === rowCount - 1 && styles.lastOfDay}>
        {index === 0 && (
          <Text role="heading" variant="sectionTitle" style={styles.dayTitle}>
            {formatRelativeDay(notification.createdAt, formatWeekdayDate)}
          </Text>
        )}
        <CardRow index={index} rowCount={rowCount}>
          <NotificationRow
            notification={notification}
            isNew={newIds.includes(notification.id)}
            onPress={() => getNotificationTarget(notification).openScreen(navigation)}
          />
        </CardRow>
      </View>
    );
  }

  return (
    <Screen header={<ScreenHeader title={t('notifications.title')} actions={settingsButton} />}>
      <QueryList
        query={{
          ...notificationsQuery,
          data: notificationsQuery.data && listNotificationItems(notificationsQuery.data),
        }}
        header={permission.isMissing && <PermissionNotice onRequest={permission.requestPermission} />}
        layout="plain"
        getKey={item => item.notification.id}
        renderItem={renderItem}
        emptyState={
          <StateView
            icon={mdiBellOutline}
            title={t('notifications.emptyTitle')}
            message={t('notifications.emptyMessage')}
          />
        }
      />
    </Screen>
  );
}

const styles = StyleSheet.create({ dayTitle: { paddingBottom: spacing.md }, lastOfDay: { paddingBottom: spacing.lg } });
