import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useNotifications } from '@data/notifications/queries';
import { IconButton, QueryList, Screen, ScreenHeader, StateView } from '@ui/shared/components';
import { mdiBellOutline, mdiCogOutline } from '@ui/shared/generated/icons';
import type { ScreenProps } from '@ui/shared/navigation/types';
import { NotificationRow } from '../components/NotificationRow';
import { PermissionNotice } from '../components/PermissionNotice';
import { useNewNotificationIds } from '../hooks/useNewNotificationIds';
import { useNotificationPermission } from '../hooks/useNotificationPermission';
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
  return (
    <Screen header={<ScreenHeader title={t('notifications.title')} actions={settingsButton} />}>
      <QueryList
        query={notificationsQuery}
        header={permission.isMissing && <PermissionNotice onRequest={permission.requestPermission} />}
        getKey={notification => notification.id}
        renderItem={notification => (
          <NotificationRow
            notification={notification}
            isNew={newIds.includes(notification.id)}
            onPress={() => getNotificationTarget(notification).openScreen(navigation)}
          />
        )}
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
