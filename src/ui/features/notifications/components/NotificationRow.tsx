import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useTranslation } from 'react-i18next';
import { useSession } from '@data/session/contexts';
import type { Notification } from '@domain/generated/api';
import { Column, Row, Text, Touchable } from '@ui/shared/components';
import { formatTime } from '@ui/shared/format/dates';
import { useIsNarrowLayout } from '@ui/shared/hooks/useIsNarrowLayout';
import { createThemedStyles, radius, spacing } from '@ui/shared/theme';
import { notificationFormatter } from '../notificationFormatter';
import { NotificationIcon } from './NotificationIcon';

interface NotificationRowProps {
  notification: Notification;
  isNew: boolean;
  onPress: () => void;
}

export function NotificationRow({ notification, isNew, onPress }: NotificationRowProps): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const { userId } = useSession();
  const isNarrow = useIsNarrowLayout();
  const { title, body } = notificationFormatter.formatNotification(notification, userId);
  const time = formatTime(notification.createdAt);
  const label = [isNew && t('notifications.unread'), title, body, time].filter(Boolean).join(', ');
  const timestamp = (
    <Row gap="xs" style={styles.timestamp}>
      <Text variant="caption" color={isNew ? 'primary' : 'textSecondary'}>
        {time}
      </Text>
      {isNew && <View style={styles.unreadMark} />}
    </Row>
  );
  return (
    <Touchable role="button" label={label} onPress={onPress} style={styles.row}>
      <NotificationIcon notification={notification} />
      <Column fill gap="xxs">
        <Row gap="sm" align="flex-start">
          <Text variant="bodyStrong" style={styles.title}>
            {title}
          </Text>
          {!isNarrow && timestamp}
        </Row>
        <Text variant="secondary" color={isNew ? 'text' : 'textSecondary'} numberOfLines={4}>
          {body}
        </Text>
        {isNarrow && timestamp}
      </Column>
    </Touchable>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  row: {
    flexDirection: 'row',
    alignItems: 'flex-start',
    gap: spacing.lg,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md + spacing.xxs,
  },
  title: { flex: 1 },
  timestamp: { paddingTop: spacing.xxs },
  unreadMark: { width: spacing.sm, height: spacing.sm, borderRadius: radius.round, backgroundColor: colors.primary },
}));
