import { memo, useId, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Defs, RadialGradient, Rect, Stop } from 'react-native-svg';
import { DARK_COLORS } from '@ui/shared/theme';

function CornerGradient({ color, centerX }: { color: string; centerX: '0%' | '100%' }): ReactNode {
  const gradientId = useId();
  return (
    <>
      <Defs>
        <RadialGradient id={gradientId} cx={centerX} cy="0%" fx={centerX} fy="0%" r="80%">
          <Stop offset={0} stopColor={color} stopOpacity={0.36} />
          <Stop offset={1} stopColor={color} stopOpacity={0} />
        </RadialGradient>
      </Defs>
      <Rect width={1} height={1} fill={`url(#${gradientId})`} />
    </>
  );
}

/** Each team's color over its side. Both themes take the bright colors, because a tint of the dark ones looks gray. */
export const ScoreboardBackground = memo(function ScoreboardBackground(): ReactNode {
  return (
    <View aria-hidden style={styles.background}>
      <Svg width="100%" height="100%" viewBox="0 0 1 1" preserveAspectRatio="none">
        <CornerGradient color={DARK_COLORS.teamA} centerX="0%" />
        <CornerGradient color={DARK_COLORS.teamB} centerX="100%" />
      </Svg>
    </View>
  );
});

const styles = StyleSheet.create({
  background: { position: 'absolute', top: 0, left: 0, right: 0, height: 420, pointerEvents: 'none' },
});
