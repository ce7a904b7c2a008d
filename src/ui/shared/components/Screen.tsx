import { useContext, type PropsWithChildren, type ReactNode } from 'react';
import { KeyboardAvoidingView, View } from 'react-native';
import { BottomTabBarHeightContext } from '@react-navigation/bottom-tabs';
import { NavigationContext } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useIsOnline } from '@data/query/useIsOnline';
import { mdiCloudOffOutline } from '../generated/icons';
import { createThemedStyles, spacing } from '../theme';
import { ToastOutlet } from '../toast/ToastOutlet';
import { Banner } from './Banner';
import { ScrollInsetContext } from './ScrollInset';

interface ScreenProps {
  header?: ReactNode;
  /** Stays above the keyboard and the home indicator. It holds the screen's primary action. */
  footer?: ReactNode;
  /** Set it when the content is anchored to the bottom. Neither the home indicator nor a toast then covers it. */
  hasFixedContent?: boolean;
  /** Artwork behind the content, which also extends under the status bar. */
  background?: ReactNode;
  /** Replaces the text of the offline banner. Null hides the banner, on a screen that works fully offline. */
  offlineMessage?: string | null;
}

export function Screen({
  header,
  footer,
  hasFixedContent,
  background,
  offlineMessage,
  children,
}: PropsWithChildren<ScreenProps>): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const isOnline = useIsOnline();
  const isAboveTabBar = useContext(BottomTabBarHeightContext) !== undefined;
  const isInNavigator = useContext(NavigationContext) !== undefined;
  const bottomInset = isAboveTabBar ? 0 : insets.bottom;
  const paddingBottom = footer || hasFixedContent ? bottomInset : 0;
  return (
    <View
      style={[
        styles.screen,
        { paddingTop: insets.top, paddingLeft: insets.left, paddingRight: insets.right, paddingBottom },
      ]}
    >
      {background}
      <KeyboardAvoidingView behavior="padding" style={styles.fill}>
        {header}
        {!isOnline && offlineMessage !== null && (
          <Banner
            icon={mdiCloudOffOutline}
            message={offlineMessage ?? t('common.states.offlineBanner')}
            style={styles.banner}
          />
        )}
        <View style={styles.fill}>
          <ScrollInsetContext value={bottomInset - paddingBottom}>
            {children}
            {isInNavigator && !hasFixedContent && <ToastOutlet />}
          </ScrollInsetContext>
        </View>
        {footer ? <View style={styles.footer}>{footer}</View> : null}
      </KeyboardAvoidingView>
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  screen: { flex: 1, backgroundColor: colors.background },
  fill: { flex: 1 },
  banner: { marginHorizontal: spacing.gutter, marginTop: spacing.sm },
  footer: { gap: spacing.sm, paddingHorizontal: spacing.gutter, paddingTop: spacing.sm, paddingBottom: spacing.md },
}));
