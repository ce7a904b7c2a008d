import { memo, type ReactNode } from 'react';
import { View } from 'react-native';
import Svg, { Path } from 'react-native-svg';
import { useTheme, type ColorName } from '../theme';

interface IconProps {
  /** SVG path data on a 24 by 24 grid. */
  path: string;
  size?: number;
  color?: ColorName;
}

export const Icon = memo(function Icon({ path, size = 24, color = 'text' }: IconProps): ReactNode {
  const { colors } = useTheme();
  return (
    <View aria-hidden>
      <Svg width={size} height={size} viewBox="0 0 24 24">
        <Path d={path} fill={colors[color]} />
      </Svg>
    </View>
  );
});
