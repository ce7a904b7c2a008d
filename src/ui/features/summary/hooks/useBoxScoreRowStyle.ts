import { useWindowDimensions, type StyleProp, type ViewStyle } from 'react-native';
import { useSession } from '@data/session/contexts';
import type { GamePlayer } from '@domain/generated/api';
import { applyOpacity, createThemedStyles, sizes } from '@ui/shared/theme';

const MIN_ROW_HEIGHT = 46;
/** One line of text with its padding, at the default text size. */
const TEXT_ROW_HEIGHT = 28;

interface BoxScoreRowStyle {
  headerStyle: StyleProp<ViewStyle>;
  getRowStyle: (player?: GamePlayer) => StyleProp<ViewStyle>;
}

/** The names and the stats are separate views, so their rows line up only at one fixed height. */
export function useBoxScoreRowStyle(): BoxScoreRowStyle {
  const styles = useStyles();
  const { userId } = useSession();
  const height = Math.max(MIN_ROW_HEIGHT, TEXT_ROW_HEIGHT * useWindowDimensions().fontScale);
  return {
    headerStyle: [styles.row, { height }],
    getRowStyle: player => [styles.row, styles.divider, { height }, player?.user?.id === userId && styles.ownRow],
  };
}

const useStyles = createThemedStyles(({ colors }) => ({
  row: { flexDirection: 'row', alignItems: 'center' },
  divider: { borderTopWidth: sizes.border, borderColor: colors.border },
  ownRow: { backgroundColor: applyOpacity(colors.primary, 0.08) },
}));
