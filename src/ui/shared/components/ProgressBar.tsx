import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { applyOpacity, radius, useTheme, type ColorName } from '../theme';

/** Decorative: show the value as text beside it. `fraction` runs from 0 to 1. */
export function ProgressBar({ fraction, color = 'primary' }: { fraction: number; color?: ColorName }): ReactNode {
  const { colors } = useTheme();
  return (
    <View style={[styles.bar, { backgroundColor: applyOpacity(colors[color], 0.18) }]}>
      <View style={[styles.bar, { width: `${fraction * 100}%`, backgroundColor: colors[color] }]} />
    </View>
  );
}

const styles = StyleSheet.create({ bar: { height: 6, borderRadius: radius.bar, overflow: 'hidden' } });
