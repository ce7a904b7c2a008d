import type { PropsWithChildren, ReactNode } from 'react';
import { View } from 'react-native';
import { useTranslation } from 'react-i18next';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Column, IconButton, Row } from '@ui/shared/components';
import { mdiClose } from '@ui/shared/generated/icons';
import { useAppNavigation } from '@ui/shared/navigation/useAppNavigation';
import { createThemedStyles, radius, sizes, spacing } from '@ui/shared/theme';
import { useIsLandscape } from '../hooks/useIsLandscape';

interface ViewfinderLayoutProps {
  score: ReactNode;
  status: ReactNode;
  recordButton: ReactNode;
  flipButton: ReactNode;
}

/** Floats the controls over `children`, which still receives the touches for focus and zoom. */
export function ViewfinderLayout({
  score,
  status,
  recordButton,
  flipButton,
  children,
}: PropsWithChildren<ViewfinderLayoutProps>): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const navigation = useAppNavigation();
  const insets = useSafeAreaInsets();
  const isLandscape = useIsLandscape();
  return (
    <View style={styles.screen}>
      {children}
      <View style={[styles.overlay, styles.passThrough, insets]}>
        <Row fill align="flex-start" justify="space-between" style={styles.passThrough}>
          <IconButton icon={mdiClose} label={t('common.close')} isFilled onPress={() => navigation.goBack()} />
          {score}
          <View style={styles.spacer} />
        </Row>
        <View style={styles.status}>{status}</View>
        <View style={[styles.controls, styles.passThrough, isLandscape ? styles.rightEdge : styles.bottomEdge]}>
          <View style={styles.spacer} />
          {recordButton}
          <Column style={styles.spacer}>{flipButton}</Column>
        </View>
      </View>
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  screen: { flex: 1, backgroundColor: colors.scrim },
  overlay: { position: 'absolute', gap: spacing.lg, padding: spacing.md },
  passThrough: { pointerEvents: 'box-none' },
  spacer: { width: sizes.touchTarget, height: sizes.touchTarget },
  status: {
    alignSelf: 'center',
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.sm - spacing.xxs,
    borderRadius: radius.sheet,
    backgroundColor: colors.background,
  },
  controls: { alignItems: 'center', justifyContent: 'space-evenly' },
  bottomEdge: { flexDirection: 'row' },
  rightEdge: { position: 'absolute', top: 0, right: spacing.md, bottom: 0 },
}));
