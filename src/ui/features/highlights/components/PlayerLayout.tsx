import type { PropsWithChildren, ReactNode } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Gradient } from '@ui/shared/artwork/Gradient';
import { applyOpacity, createThemedStyles, spacing, useTheme } from '@ui/shared/theme';

/** White text on this much black has a contrast of 4.5 or more over any video. */
const SCRIM_OPACITY = 0.56;

interface PlayerLayoutProps {
  header: ReactNode;
  footer: ReactNode;
  areControlsHidden?: boolean;
}

/** Fills the screen with `children`, under a header and a footer. Touches between the two reach `children`. */
export function PlayerLayout({
  header,
  footer,
  areControlsHidden,
  children,
}: PropsWithChildren<PlayerLayoutProps>): ReactNode {
  const { colors } = useTheme();
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const sideInsets = { paddingLeft: insets.left, paddingRight: insets.right };
  return (
    <View style={styles.screen}>
      {children}
      {!areControlsHidden && (
        <>
          <View style={[styles.bar, sideInsets, { paddingTop: insets.top }]}>
            <Gradient color={colors.scrim} direction="vertical" startOpacity={1} endOpacity={0} />
            {header}
          </View>
          <View style={styles.middle}>
            <View style={styles.fade}>
              <Gradient color={colors.scrim} direction="vertical" startOpacity={SCRIM_OPACITY} endOpacity={0} />
            </View>
            <View style={styles.fade}>
              <Gradient color={colors.scrim} direction="vertical" startOpacity={0} endOpacity={SCRIM_OPACITY} />
            </View>
          </View>
          <View style={[styles.bar, styles.footer, sideInsets, { paddingBottom: insets.bottom + spacing.sm }]}>
            <Gradient color={colors.scrim} direction="vertical" startOpacity={0} endOpacity={1} />
            {footer}
          </View>
        </>
      )}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  screen: { flex: 1, backgroundColor: colors.scrim },
  bar: { backgroundColor: applyOpacity(colors.scrim, SCRIM_OPACITY) },
  footer: { flexShrink: 1 },
  middle: { flex: 1, justifyContent: 'space-between', pointerEvents: 'none' },
  fade: { height: 56, flexShrink: 1 },
}));
