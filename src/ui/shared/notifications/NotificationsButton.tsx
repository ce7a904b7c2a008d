import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useTranslation } from 'react-i18next';
import { useUnreadNotificationCount } from '@data/notifications/queries';
import { IconButton, Text } from '../components';
import { mdiBellOutline } from '../generated/icons';
import { useAppNavigation } from '../navigation/useAppNavigation';
import { createThemedStyles, radius, spacing } from '../theme';
import { formatUnreadCount } from './unreadCount';

export function NotificationsButton(): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const navigation = useAppNavigation();
  const unreadCount = useUnreadNotificationCount();
  const countText = formatUnreadCount(unreadCount);
  return (
    <View>
      <IconButton
        icon={mdiBellOutline}
        label={unreadCount > 0 ? t('notifications.titleWithUnreadCount', { countText }) : t('notifications.title')}
        onPress={() => navigation.navigate('Notifications')}
      />
      {unreadCount > 0 && (
        <View aria-hidden style={styles.badge}>
          <Text variant="badge" color="onPrimary" allowFontScaling={false}>
            {countText}
          </Text>
        </View>
      )}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  badge: {
    position: 'absolute',
    top: spacing.xxs,
    right: 0,
    minWidth: 20,
    alignItems: 'center',
    paddingHorizontal: spacing.xs,
    borderRadius: radius.round,
    borderWidth: spacing.xxs,
    borderColor: colors.background,
    backgroundColor: colors.primary,
    pointerEvents: 'none',
  },
}));
