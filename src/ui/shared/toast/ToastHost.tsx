import { useEffect, type ReactNode } from 'react';
import { AccessibilityInfo } from 'react-native';
import { useTranslation } from 'react-i18next';
import Animated, { FadeInUp } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Icon, IconButton, Text, TextButton } from '../components';
import { mdiAlertCircleOutline, mdiCheckCircleOutline, mdiClose } from '../generated/icons';
import { applyOpacity, createThemedStyles, radius, sizes, spacing } from '../theme';
import { dismissToast, useToastStore } from './toastStore';

const DURATION_MS_BY_TONE = { success: 3000, error: 10_000 };

/** Toasts appear under the header, where neither the keyboard nor a screen's primary action is. */
export function ToastHost(): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const toast = useToastStore(state => state.toast);

  useEffect(() => {
    if (!toast) {
      return;
    }
    AccessibilityInfo.announceForAccessibility(toast.message);
    const timeout = setTimeout(dismissToast, DURATION_MS_BY_TONE[toast.tone]);
    return () => clearTimeout(timeout);
  }, [toast]);

  if (!toast) {
    return null;
  }

  const { tone, message, action } = toast;

  function handleActionPress(): void {
    dismissToast();
    action?.onPress();
  }

  return (
    <Animated.View
      role="alert"
      entering={FadeInUp.duration(180)}
      style={[styles.toast, { top: insets.top + sizes.row }]}
    >
      {tone === 'error' ? (
        <Icon path={mdiAlertCircleOutline} color="danger" />
      ) : (
        <Icon path={mdiCheckCircleOutline} color="primary" />
      )}
      <Text variant="secondaryStrong" style={styles.message}>
        {message}
      </Text>
      {action && <TextButton label={action.label} onPress={handleActionPress} />}
      <IconButton icon={mdiClose} label={t('common.dismiss')} color="textSecondary" onPress={dismissToast} />
    </Animated.View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  toast: {
    position: 'absolute',
    left: spacing.md,
    right: spacing.md,
    flexDirection: 'row',
    alignItems: 'center',
    minHeight: sizes.row,
    paddingLeft: spacing.md,
    paddingRight: spacing.xs,
    borderRadius: radius.card,
    borderWidth: sizes.border,
    borderColor: colors.border,
    backgroundColor: colors.surfaceRaised,
    boxShadow: `0 8px 24px ${applyOpacity(colors.scrim, 0.28)}`,
  },
  message: { flex: 1, padding: spacing.md },
}));
