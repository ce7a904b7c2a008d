import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useUnreadNotificationCount } from '@data/notifications/queries';
import { mdiBellOutline } from '../generated/icons';
import { useAppNavigation } from '../navigation/useAppNavigation';
import { BadgedIconButton } from './BadgedIconButton';
import { formatUnreadCount } from './unreadCount';

export function NotificationsButton(): ReactNode {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const unreadCount = useUnreadNotificationCount();
  const countText = formatUnreadCount(unreadCount);
  return (
    <BadgedIconButton
      icon={mdiBellOutline}
      label={unreadCount > 0 ? t('notifications.titleWithUnreadCount', { countText }) : t('notifications.title')}
      badgeCount={unreadCount}
      onPress={() => navigation.navigate('Notifications')}
    />
  );
}
