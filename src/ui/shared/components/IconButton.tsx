import type { ReactNode } from 'react';
import type { StyleProp, ViewStyle } from 'react-native';
import { createThemedStyles, radius, type ColorName } from '../theme';
import { Icon } from './Icon';
import { Touchable } from './Touchable';

interface IconButtonProps {
  icon: string;
  label: string;
  onPress: () => void;
  color?: ColorName;
  iconSize?: number;
  /** Draws a raised circle behind the icon. */
  isFilled?: boolean;
  isDisabled?: boolean;
  style?: StyleProp<ViewStyle>;
}

export function IconButton({
  icon,
  label,
  onPress,
  color,
  iconSize,
  isFilled,
  isDisabled,
  style,
}: IconButtonProps): ReactNode {
  const styles = useStyles();
  return (
    <Touchable
      role="button"
      label={label}
      onPress={onPress}
      disabled={isDisabled}
      style={[styles.button, isFilled && styles.filled, isDisabled && styles.disabled, style]}
    >
      <Icon path={icon} size={iconSize} color={color} />
    </Touchable>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  button: { alignItems: 'center', borderRadius: radius.round },
  filled: { backgroundColor: colors.surfaceRaised },
  disabled: { opacity: 0.4 },
}));
