import { memo, type ReactNode } from 'react';
import { View } from 'react-native';
import Svg, { Path } from 'react-native-svg';
import { useFontScale } from '../hooks/useFontScale';
import { useTheme, type ColorName } from '../theme';

const MAX_FONT_SCALE = 1.5;
/** An icon of this size still fits a touch target. A larger one keeps its size. */
const MAX_SCALED_SIZE = 30;

interface IconProps {
  /** SVG path data on a 24 by 24 grid. */
  path: string;
  size?: number;
  color?: ColorName;
  /** Ignores the system text size. Set it inside a frame that does not grow. */
  hasFixedSize?: boolean;
}

function getScaledSize(size: number, fontScale: number): number {
  return Math.max(size, Math.min(size * fontScale, size * MAX_FONT_SCALE, MAX_SCALED_SIZE));
}

export const Icon = memo(function Icon({ path, size = 24, color = 'text', hasFixedSize }: IconProps): ReactNode {
  const { colors } = useTheme();
  const fontScale = useFontScale();
  const scaledSize = hasFixedSize ? size : getScaledSize(size, fontScale);
  return (
    <View aria-hidden>
      <Svg width={scaledSize} height={scaledSize} viewBox="0 0 24 24">
        <Path d={path} fill={colors[color]} />
      </Svg>
    </View>
  );
});
