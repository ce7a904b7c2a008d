import type { ReactNode } from 'react';
import { Pressable, StyleSheet, type PressableProps, type Role, type StyleProp, type ViewStyle } from 'react-native';
import { sizes } from '../theme';

interface TouchableProps extends Omit<PressableProps, 'role' | 'style' | 'children' | 'onPress'> {
  role: Role;
  label: string;
  onPress?: () => void;
  style?: StyleProp<ViewStyle>;
  children?: ReactNode;
}

/** The base of every control: it has a role, a label, the minimum touch target and a pressed state. */
export function Touchable({ label, style, onPress, ...props }: TouchableProps): ReactNode {
  return (
    <Pressable
      aria-label={label}
      onPress={onPress && (() => onPress())}
      style={({ pressed }) => [styles.target, style, pressed && styles.pressed]}
      {...props}
    />
  );
}

const styles = StyleSheet.create({
  target: { minWidth: sizes.touchTarget, minHeight: sizes.touchTarget, justifyContent: 'center' },
  pressed: { opacity: 0.6 },
});
