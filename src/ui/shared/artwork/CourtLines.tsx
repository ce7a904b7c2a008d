import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Path } from 'react-native-svg';
import type { Sport } from '@domain/generated/api';
import { useTheme, type ColorName } from '../theme';

function buildCirclePath(centerX: number, radius: number): string {
  return `M${centerX - radius} 0a${radius} ${radius} 0 1 0 ${2 * radius} 0a${radius} ${radius} 0 1 0 ${-2 * radius} 0`;
}

function buildCrossLinesPath(positions: number[]): string {
  return positions.map(x => `M${x} -60v120`).join('');
}

/** Every court is 200 by 120, centered on the origin. */
const BOUNDARY_PATH = 'M-100 -60h200v120h-200z';

const MARKING_PATHS: Record<Sport, string[]> = {
  basketball: [
    buildCrossLinesPath([0]),
    buildCirclePath(0, 16),
    buildCirclePath(-64, 13),
    buildCirclePath(64, 13),
    'M-100 -15h36v30h-36M100 -15h-36v30h36',
    'M-100 -50h10a50 50 0 0 1 0 100h-10M100 -50h-10a50 50 0 0 0 0 100h10',
  ],
  soccer: [
    buildCrossLinesPath([0]),
    buildCirclePath(0, 20),
    'M-100 -34h32v68h-32M100 -34h-32v68h32M-100 -15h12v30h-12M100 -15h-12v30h12',
    'M-68 -13a17 17 0 0 1 0 26M68 -13a17 17 0 0 0 0 26',
  ],
  volleyball: [buildCrossLinesPath([-34, 34]), 'M0 -72v144'],
  pickleball: [buildCrossLinesPath([-32, 32]), 'M0 -68v136M-100 0h68M32 0h68'],
  football: [buildCrossLinesPath([-80, -60, -40, -20, 0, 20, 40, 60, 80])],
  ultimate: [buildCrossLinesPath([-64, 64]), 'M-32 -4l8 8m0 -8l-8 8M24 -4l8 8m0 -8l-8 8'],
};

const PLACEMENTS = {
  corner: { viewBox: '-300 -52 350 136', preserveAspectRatio: 'xMaxYMid slice' },
  center: { viewBox: '-85 -55 170 110', preserveAspectRatio: 'xMidYMid slice' },
  halfCourt: { viewBox: '-96 -62 135 190', preserveAspectRatio: 'xMidYMin slice' },
};

export type CourtPlacement = keyof typeof PLACEMENTS;

interface CourtLinesProps {
  sport: Sport;
  placement: CourtPlacement;
  color?: ColorName;
}

/** Fills its parent with the tilted markings of a sport's court. */
export function CourtLines({ sport, placement, color = 'onArtwork' }: CourtLinesProps): ReactNode {
  const { colors } = useTheme();
  const markingPaths = MARKING_PATHS[sport] ?? [];
  return (
    <View aria-hidden style={styles.overlay}>
      <Svg width="100%" height="100%" {...PLACEMENTS[placement]}>
        <Path
          d={BOUNDARY_PATH + markingPaths.join('')}
          transform="rotate(-14)"
          fill="none"
          stroke={colors[color]}
          strokeOpacity={0.16}
          strokeWidth={1.3}
        />
      </Svg>
    </View>
  );
}

const styles = StyleSheet.create({ overlay: { position: 'absolute', inset: 0, pointerEvents: 'none' } });
