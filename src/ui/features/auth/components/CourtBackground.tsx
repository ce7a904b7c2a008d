import type { ReactNode } from 'react';
import { StyleSheet, View, type DimensionValue } from 'react-native';
import { CourtLines } from '@ui/shared/artwork/CourtLines';
import { Gradient } from '@ui/shared/artwork/Gradient';
import { useTheme } from '@ui/shared/theme';

/** A court at the top of the screen, which fades into the background over `height`. */
export function CourtBackground({ height }: { height: DimensionValue }): ReactNode {
  const { colors, colorScheme } = useTheme();
  return (
    <View style={[styles.background, { height }]}>
      <Gradient
        color={colors.brand}
        direction="vertical"
        startOpacity={colorScheme === 'dark' ? 0.85 : 0.5}
        endOpacity={0.2}
      />
      <CourtLines sport="basketball" placement="halfCourt" color="text" />
      <Gradient color={colors.background} direction="vertical" startOpacity={0} endOpacity={1} />
    </View>
  );
}

const styles = StyleSheet.create({ background: { position: 'absolute', top: 0, left: 0, right: 0 } });
