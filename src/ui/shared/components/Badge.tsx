import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { getTint, radius, spacing, useTheme, type ColorName } from '../theme';
import { Icon } from './Icon';
import { Row } from './Stack';
import { Text } from './Text';

interface BadgeProps {
  label: string;
  color?: ColorName;
  icon?: string;
  /** Fills the badge with `color` instead of its tint. */
  isSolid?: boolean;
}

export function Badge({ label, color = 'textSecondary', icon, isSolid }: BadgeProps): ReactNode {
  const { colors } = useTheme();
  const contentColor = isSolid ? 'onAccent' : color;
  return (
    <Row
      gap="xs"
      justify="center"
      style={[styles.badge, { backgroundColor: isSolid ? colors[color] : getTint(colors[color]) }]}
    >
      {icon && <Icon path={icon} size={14} color={contentColor} />}
      <Text variant="badge" color={contentColor} numberOfLines={1}>
        {label}
      </Text>
    </Row>
  );
}

const styles = StyleSheet.create({
  badge: { minWidth: 24, minHeight: 24, paddingHorizontal: spacing.sm - spacing.xxs, borderRadius: radius.badge },
});
