import type { ReactNode } from 'react';
import { Icon, Text, Touchable } from '@ui/shared/components';
import { mdiArrowDown, mdiArrowUp } from '@ui/shared/generated/icons';
import { createThemedStyles, radius, sizes, spacing } from '@ui/shared/theme';

interface JumpButtonProps {
  direction: 'up' | 'down';
  /** For screen readers, which read it before `text`. */
  label: string;
  text?: string;
  onPress: () => void;
}

/** Floats over the edge of the message list that `direction` points to. */
export function JumpButton({ direction, label, text, onPress }: JumpButtonProps): ReactNode {
  const styles = useStyles();
  return (
    <Touchable
      role="button"
      label={text ? `${label}, ${text}` : label}
      onPress={onPress}
      style={[styles.button, styles[direction]]}
    >
      {text && (
        <Text variant="secondaryStrong" color="primary" style={styles.text}>
          {text}
        </Text>
      )}
      <Icon path={direction === 'up' ? mdiArrowUp : mdiArrowDown} size={22} color="primary" />
    </Touchable>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  button: {
    position: 'absolute',
    right: spacing.gutter,
    flexDirection: 'row',
    alignItems: 'center',
    paddingHorizontal: spacing.sm,
    borderRadius: radius.round,
    borderWidth: sizes.border,
    borderColor: colors.primary,
    backgroundColor: colors.surface,
  },
  up: { top: spacing.sm },
  down: { bottom: spacing.sm },
  text: { paddingLeft: spacing.sm, paddingRight: spacing.xs },
}));
