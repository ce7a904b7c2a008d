import type { ReactNode } from 'react';
import { ActivityIndicator, StyleSheet, type StyleProp, type ViewStyle } from 'react-native';
import { useHasLargeText } from '../hooks/useHasLargeText';
import { radius, sizes, spacing, useTheme, type ColorName } from '../theme';
import { Icon } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

const VARIANTS = {
  primary: { background: 'primary', border: 'primary', content: 'onPrimary' },
  secondary: { background: 'surfaceRaised', border: 'border', content: 'text' },
  danger: { background: 'danger', border: 'danger', content: 'onAccent' },
  pro: { background: 'gold', border: 'gold', content: 'onGold' },
  onArtwork: { background: 'onArtwork', border: 'onArtwork', content: 'artworkShade' },
} satisfies Record<string, Record<'background' | 'border' | 'content', ColorName>>;

export interface ButtonProps {
  label: string;
  onPress: () => void;
  /** Replaces `label` for screen readers, where the label alone is ambiguous. */
  accessibilityLabel?: string;
  variant?: keyof typeof VARIANTS;
  /** Omitted with large text, where the label needs its space. */
  icon?: string;
  iconColor?: ColorName;
  isCompact?: boolean;
  isPending?: boolean;
  isDisabled?: boolean;
  style?: StyleProp<ViewStyle>;
}

export function Button({
  label,
  onPress,
  accessibilityLabel = label,
  variant = 'primary',
  icon,
  iconColor,
  isCompact,
  isPending,
  isDisabled,
  style,
}: ButtonProps): ReactNode {
  const { colors } = useTheme();
  const hasLargeText = useHasLargeText();
  const { background, border, content } = VARIANTS[variant];
  return (
    <Touchable
      role="button"
      label={accessibilityLabel}
      onPress={onPress}
      disabled={isDisabled || isPending}
      aria-busy={isPending}
      style={[
        styles.button,
        { backgroundColor: colors[background], borderColor: colors[border] },
        isCompact && styles.compact,
        isDisabled && styles.disabled,
        style,
      ]}
    >
      {isPending && <ActivityIndicator aria-hidden color={colors[content]} />}
      {!isPending && !hasLargeText && icon && (
        <Icon path={icon} size={isCompact ? 18 : 22} color={iconColor ?? content} />
      )}
      <Text variant={isCompact ? 'secondaryStrong' : 'button'} color={content} align="center" style={styles.label}>
        {label}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    minHeight: sizes.button,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.xs,
    borderRadius: radius.control,
    borderWidth: sizes.border,
  },
  compact: { minHeight: sizes.touchTarget, gap: spacing.xs + spacing.xxs, borderRadius: radius.chip },
  disabled: { opacity: 0.4 },
  label: { flexShrink: 1 },
});
