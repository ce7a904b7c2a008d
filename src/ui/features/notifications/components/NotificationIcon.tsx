import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useTranslation } from 'react-i18next';
import type { Notification, NotificationKind } from '@domain/generated/api';
import { Avatar, Icon, SportTile } from '@ui/shared/components';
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
  mdiVideo,
  mdiWhistle,
} from '@ui/shared/generated/icons';
import { createThemedStyles, radius, spacing, useTheme, type ColorName } from '@ui/shared/theme';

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
  tagged: { icon: mdiVideo, color: 'teamB' },
  guest_link: { icon: mdiLinkVariant, color: 'teamB' },
  champion: { icon: mdiCrown, color: 'warning' },
  chat: { icon: mdiMessageText, color: 'teamA' },
};

/** The sport of a run, or else the person whom `notification` names, with a badge for its kind. */
export function NotificationIcon({ notification }: { notification: Notification }): ReactNode {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const styles = useStyles();
  const { kind, run, season, actor } = notification;
  const user = season ? season.champion : actor;
  const { icon, color } = KIND_STYLES[kind] ?? UNKNOWN_KIND_STYLE;
  return (
    <View>
      {run ? (
        <SportTile sport={run.sport} />
      ) : (
        <Avatar name={user?.displayName ?? t('games.formerPlayer')} url={user?.avatarUrl} />
      )}
      <View style={[styles.badge, { backgroundColor: colors[color] }]}>
        <Icon path={icon} size={12} color="onAccent" hasFixedSize />
      </View>
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  badge: {
    position: 'absolute',
    right: -spacing.sm,
    bottom: -spacing.sm,
    padding: spacing.xs,
    borderRadius: radius.round,
    borderWidth: spacing.xxs,
    borderColor: colors.surface,
  },
}));
