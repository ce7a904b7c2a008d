import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle, G, Path, Rect } from 'react-native-svg';
import { mdiTrophy } from '@ui/shared/generated/icons';
import { useTheme } from '@ui/shared/theme';

const TEAM_SLOTS = [
  { x: 0, y: 4, isWinner: true },
  { x: 0, y: 68, isWinner: false },
  { x: 232, y: 4, isWinner: false },
  { x: 232, y: 68, isWinner: true },
];

const CONNECTOR_PATH = 'M88 20h14v64h-14M102 52h22M232 20h-14v64h14M218 52h-22';

/** Four teams whose lines meet at a trophy. */
export function BracketArtwork(): ReactNode {
  const { colors } = useTheme();
  return (
    <View aria-hidden style={styles.artwork}>
      <Svg width="100%" height="100%" viewBox="0 0 320 104">
        <Path
          d={CONNECTOR_PATH}
          fill="none"
          stroke={colors.onArtwork}
          strokeOpacity={0.45}
          strokeWidth={2}
          strokeLinejoin="round"
        />
        {TEAM_SLOTS.map(({ x, y, isWinner }, index) => (
          <G key={index} transform={`translate(${x} ${y})`} fill={colors.onArtwork} opacity={isWinner ? 1 : 0.55}>
            <Rect width={88} height={32} rx={10} fillOpacity={0.18} />
            <Circle cx={17} cy={16} r={8} />
            <Rect x={32} y={13} width={44} height={6} rx={3} />
          </G>
        ))}
        <Circle
          cx={160}
          cy={52}
          r={35}
          fill={colors.artworkShade}
          fillOpacity={0.45}
          stroke={colors.gold}
          strokeWidth={2}
        />
        <Path d={mdiTrophy} transform="translate(140.8 33.8) scale(1.6)" fill={colors.gold} />
      </Svg>
    </View>
  );
}

const styles = StyleSheet.create({ artwork: { width: '100%', aspectRatio: 320 / 104 } });
