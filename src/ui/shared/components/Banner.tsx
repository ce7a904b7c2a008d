import type { ReactNode } from 'react';
import { StyleSheet, type StyleProp, type ViewStyle } from 'react-native';
import { getTint, radius, spacing, useTheme, type ColorName } from '../theme';
import { Icon } from './Icon';
import { Row } from './Stack';
import { Text } from './Text';

interface BannerProps {
  icon: string;
  message: string;
  color?: ColorName;
  style?: StyleProp<ViewStyle>;
}

export function Banner({ icon, message, color = 'warning', style }: BannerProps): ReactNode {
  const { colors } = useTheme();
  return (
    <Row
      aria-live="polite"
      gap="sm"
      justify="center"
      style={[styles.banner, { backgroundColor: getTint(colors[color]) }, style]}
    >
      <Icon path={icon} size={16} color={color} />
      <Text variant="secondaryStrong" color={color} style={styles.message}>
        {message}
      </Text>
    </Row>
  );
}

const styles = StyleSheet.create({
  banner: { paddingHorizontal: spacing.md, paddingVertical: spacing.sm, borderRadius: radius.badge },
  message: { flexShrink: 1 },
});
