import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useTranslation } from 'react-i18next';
import { useSession } from '@data/session/contexts';
import type { Notification, NotificationKind } from '@domain/generated/api';
import { Column, Icon, Row, Text, Touchable } from '@ui/shared/components';
import { formatTime } from '@ui/shared/format/dates';
import {
  mdiAccountGroup,
  mdiAccountPlus,
  mdiBell,
  mdiCalendarCheck,
  mdiCalendarClock,
  mdiCalendarPlus,
  mdiCalendarRemove,
  mdiCrown,
  mdiLinkVariant,
  mdiMessageText,
  mdiWhistle,
} from '@ui/shared/generated/icons';
import { createThemedStyles, getTint, radius, spacing, useTheme, type ColorName } from '@ui/shared/theme';
import { notificationFormatter } from '../notificationFormatter';

interface KindStyle {
  icon: string;
  color: ColorName;
}

/** A newer server can send a kind that this version of the app does not know. */
const UNKNOWN_KIND_STYLE: KindStyle = { icon: mdiBell, color: 'textSecondary' };

const KIND_STYLES: Record<NotificationKind, KindStyle | undefined> = {
  run_created: { icon: mdiCalendarPlus, color: 'primary' },
  run_changed: { icon: mdiCalendarClock, color: 'warning' },
  run_cancelled: { icon: mdiCalendarRemove, color: 'danger' },
  waitlist_promoted: { icon: mdiCalendarCheck, color: 'primary' },
  friend_request: { icon: mdiAccountPlus, color: 'teamA' },
  squad_invite: { icon: mdiAccountGroup, color: 'teamA' },
  drafted: { icon: mdiWhistle, color: 'teamB' },
  guest_link: { icon: mdiLinkVariant, color: 'teamB' },
  champion: { icon: mdiCrown, color: 'warning' },
  chat: { icon: mdiMessageText, color: 'teamA' },
};

interface NotificationRowProps {
  notification: Notification;
  isNew: boolean;
  onPress: () => void;
}

export function NotificationRow({ notification, isNew, onPress }: NotificationRowProps): ReactNode {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const styles = useStyles();
  const { userId } = useSession();
  const { title, body } = notificationFormatter.formatNotification(notification, userId);
  const { icon, color } = KIND_STYLES[notification.kind] ?? UNKNOWN_KIND_STYLE;
  const time = formatTime(notification.createdAt);
  const label = [isNew && t('notifications.unread'), title, body, time].filter(Boolean).join(', ');
  return (
    <Touchable role="button" label={label} onPress={onPress} style={styles.row}>
      <View style={[styles.iconTile, { backgroundColor: getTint(colors[color]) }]}>
        <Icon path={icon} size={22} color={color} />
      </View>
      <Column fill gap="xxs">
        <Row wrap align="baseline" justify="space-between" style={styles.heading}>
          <Text variant="bodyStrong" style={styles.title}>
            {title}
          </Text>
          <Text variant="caption" color={isNew ? 'primary' : 'textSecondary'}>
            {time}
          </Text>
        </Row>
        <Row gap="sm">
          <Text variant="secondary" color={isNew ? 'text' : 'textSecondary'} numberOfLines={3} style={styles.body}>
            {body}
          </Text>
          {isNew && <View style={styles.unreadMark} />}
        </Row>
      </Column>
    </Touchable>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  row: { flexDirection: 'row', gap: spacing.md, paddingHorizontal: spacing.lg, paddingVertical: spacing.md },
  iconTile: { width: 40, height: 40, alignItems: 'center', justifyContent: 'center', borderRadius: radius.chip },
  heading: { columnGap: spacing.sm },
  title: { flexShrink: 1 },
  body: { flex: 1 },
  unreadMark: { width: 10, height: 10, borderRadius: radius.round, backgroundColor: colors.primary },
}));
