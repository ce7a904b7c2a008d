import type { ComponentProps, ReactNode } from 'react';
import { View } from 'react-native';
import { IconButton, Text } from '../components';
import { createThemedStyles, radius, spacing } from '../theme';
import { formatUnreadCount } from './unreadCount';

type BadgedIconButtonProps = ComponentProps<typeof IconButton> & { badgeCount: number };

/** The badge is hidden from screen readers, so `label` should include `badgeCount`. */
export function BadgedIconButton({ badgeCount, ...buttonProps }: BadgedIconButtonProps): ReactNode {
  const styles = useStyles();
  return (
    <View>
      <IconButton {...buttonProps} />
      {badgeCount > 0 && (
        <View aria-hidden style={styles.badge}>
          <Text variant="badge" color="onPrimary" allowFontScaling={false}>
            {formatUnreadCount(badgeCount)}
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
