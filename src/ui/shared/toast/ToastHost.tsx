import { useEffect, type ReactNode } from 'react';
import { AccessibilityInfo } from 'react-native';
import { useTranslation } from 'react-i18next';
import Animated, { FadeInUp } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Icon, IconButton, Row, Text, TextButton } from '../components';
import { mdiAlertCircleOutline, mdiCheckCircleOutline, mdiClose } from '../generated/icons';
import { applyOpacity, createThemedStyles, radius, sizes, spacing } from '../theme';
import { dismissToast, useToastStore, type Toast } from './toastStore';

const DURATION_MS_BY_TONE = { success: 3000, error: 10_000 };

function SuccessToast({ message }: Toast): ReactNode {
  const styles = useStyles();
  return (
    <Row role="alert" style={[styles.toast, styles.successToast]}>
      <Icon path={mdiCheckCircleOutline} size={22} color="primary" />
      <Text variant="secondaryStrong" style={styles.successMessage}>
        {message}
      </Text>
    </Row>
  );
}

function ErrorToast({ message, action }: Toast): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();

  function handleActionPress(): void {
    dismissToast();
    action?.onPress();
  }

  return (
    <Row role="alert" style={[styles.toast, styles.errorToast]}>
      <Icon path={mdiAlertCircleOutline} color="danger" />
      <Text variant="secondaryStrong" style={styles.errorMessage}>
        {message}
      </Text>
      {action && <TextButton label={action.label} onPress={handleActionPress} />}
      <IconButton icon={mdiClose} label={t('common.dismiss')} color="textSecondary" onPress={dismissToast} />
    </Row>
  );
}

export function ToastHost(): ReactNode {
  const styles = useStyles();
  const { top, left, right } = useSafeAreaInsets();
  const toast = useToastStore(state => state.toast);

  useEffect(() => {
    if (!toast) {
      return;
    }
    AccessibilityInfo.announceForAccessibility(toast.message);
    const timeout = setTimeout(dismissToast, DURATION_MS_BY_TONE[toast.tone]);
    return () => clearTimeout(timeout);
  }, [toast]);

  return (
    toast && (
      <Animated.View
        entering={FadeInUp.duration(180)}
        style={[styles.host, toast.tone === 'success' ? styles.overHeader : styles.underHeader, { top, left, right }]}
      >
        {toast.tone === 'success' ? <SuccessToast {...toast} /> : <ErrorToast {...toast} />}
      </Animated.View>
    )
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  host: { position: 'absolute', paddingHorizontal: spacing.md },
  // Touches pass through to the header's buttons.
  overHeader: { pointerEvents: 'none' },
  // Neither the back button, the keyboard nor a screen's primary action is here.
  underHeader: { marginTop: sizes.row },
  toast: {
    paddingLeft: spacing.md,
    paddingRight: spacing.xs,
    borderRadius: radius.card,
    borderWidth: sizes.border,
    borderColor: colors.border,
    backgroundColor: colors.surfaceRaised,
    boxShadow: `0 8px 24px ${applyOpacity(colors.scrim, 0.28)}`,
  },
  successToast: {
    alignSelf: 'center',
    maxWidth: '100%',
    minHeight: sizes.touchTarget,
    marginTop: spacing.xs,
    borderRadius: radius.sheet,
  },
  successMessage: { flexShrink: 1, padding: spacing.sm, paddingRight: spacing.md },
  errorToast: { minHeight: sizes.row },
  errorMessage: { flex: 1, padding: spacing.md },
}));
