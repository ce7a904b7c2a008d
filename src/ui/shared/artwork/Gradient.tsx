import { useId, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Defs, LinearGradient, Rect, Stop } from 'react-native-svg';

interface GradientProps {
  color: string;
  direction: 'vertical' | 'diagonal';
  startOpacity: number;
  endOpacity: number;
}

/** Fills its parent with `color` at a changing opacity. */
export function Gradient({ color, direction, startOpacity, endOpacity }: GradientProps): ReactNode {
  const gradientId = useId();
  return (
    <View aria-hidden style={styles.overlay}>
      <Svg width="100%" height="100%" viewBox="0 0 1 1" preserveAspectRatio="none">
        <Defs>
          <LinearGradient id={gradientId} x1={0} y1={0} x2={direction === 'diagonal' ? 1 : 0} y2={1}>
            <Stop offset={0} stopColor={color} stopOpacity={startOpacity} />
            <Stop offset={1} stopColor={color} stopOpacity={endOpacity} />
          </LinearGradient>
        </Defs>
        <Rect width={1} height={1} fill={`url(#${gradientId})`} />
      </Svg>
    </View>
  );
}

const styles = StyleSheet.create({ overlay: { position: 'absolute', inset: 0, pointerEvents: 'none' } });
