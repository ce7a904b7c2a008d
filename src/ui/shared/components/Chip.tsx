import type { PropsWithChildren, ReactNode } from 'react';
import { ScrollView, View } from 'react-native';
import { createThemedStyles, radius, sizes, spacing } from '../theme';
import { Icon } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

interface ChipProps {
  label: string;
  /** Replaces `label` for screen readers. Set it when `trailing` carries information. */
  accessibilityLabel?: string;
  onPress: () => void;
  /** 'radio' picks one of several, 'checkbox' toggles, and 'button' performs an action. */
  role?: 'radio' | 'checkbox' | 'button';
  isSelected?: boolean;
  icon?: string;
  trailing?: ReactNode;
}

export function Chip({
  label,
  accessibilityLabel = label,
  onPress,
  role = 'radio',
  isSelected = false,
  icon,
  trailing,
}: ChipProps): ReactNode {
  const styles = useStyles();
  const color = isSelected ? 'onPrimary' : 'text';
  return (
    <Touchable
      role={role}
      label={accessibilityLabel}
      onPress={onPress}
      aria-checked={role === 'button' ? undefined : isSelected}
      style={styles.target}
    >
      <View style={[styles.chip, isSelected && styles.selected]}>
        {icon && <Icon path={icon} size={18} color={color} />}
        <Text variant="secondaryStrong" color={color} numberOfLines={1} style={styles.label}>
          {label}
        </Text>
        {trailing}
      </View>
    </Touchable>
  );
}

/** One scrolling line of chips. It extends through the screen gutter of its parent. */
export function ChipRow({ children }: PropsWithChildren): ReactNode {
  const styles = useStyles();
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={styles.row}
      contentContainerStyle={styles.rowContent}
    >
      {children}
    </ScrollView>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  target: { maxWidth: 280, paddingVertical: spacing.xs },
  chip: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.xs + spacing.xxs,
    minHeight: 36,
    paddingVertical: spacing.xs,
    paddingHorizontal: spacing.md + spacing.xxs,
    borderRadius: radius.chip,
    borderWidth: sizes.border,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  selected: { borderColor: colors.primary, backgroundColor: colors.primary },
  label: { flexShrink: 1 },
  row: { flexGrow: 0, flexShrink: 0, marginHorizontal: -spacing.gutter },
  rowContent: { gap: spacing.sm, paddingHorizontal: spacing.gutter },
}));
