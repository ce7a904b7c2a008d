import { memo, type ReactNode } from 'react';
import { View } from 'react-native';
import Svg, { Path } from 'react-native-svg';
import { encode } from 'uqr';
import { createThemedStyles, radius, useTheme } from '@ui/shared/theme';

/** The blank margin that the QR standard requires. */
const QUIET_ZONE_MODULE_COUNT = 4;

function buildModulePath(modules: boolean[][]): string {
  return modules.flatMap((row, y) => row.map((isDark, x) => (isDark ? `M${x} ${y}h1v1h-1z` : ''))).join('');
}

interface QrCodeProps {
  text: string;
  label: string;
  width: number;
}

/** Dark on white in both themes, because not every scanner reads an inverted code. */
export const QrCode = memo(function QrCode({ text, label, width }: QrCodeProps): ReactNode {
  const { colors } = useTheme();
  const styles = useStyles();
  const { data, size } = encode(text, { ecc: 'M', border: QUIET_ZONE_MODULE_COUNT });
  return (
    <View accessible role="img" aria-label={label} style={[styles.code, { width, height: width }]}>
      <Svg width="100%" height="100%" viewBox={`0 0 ${size} ${size}`}>
        <Path d={buildModulePath(data)} fill={colors.artworkShade} />
      </Svg>
    </View>
  );
});

const useStyles = createThemedStyles(({ colors }) => ({
  code: { borderRadius: radius.card, backgroundColor: colors.onArtwork },
}));
