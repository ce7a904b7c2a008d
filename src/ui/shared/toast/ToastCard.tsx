import type { ReactNode } from 'react';
import type { StyleProp, ViewStyle } from 'react-native';
import { useTranslation } from 'react-i18next';
import Animated, { FadeIn } from 'react-native-reanimated';
import { Icon } from '../components/Icon';
import { IconButton } from '../components/IconButton';
import { Row } from '../components/Stack';
import { Text } from '../components/Text';
import { TextButton } from '../components/TextButton';
import { mdiAlertCircleOutline, mdiCheckCircleOutline, mdiClose } from '../generated/icons';
import { useIsNarrowLayout } from '../hooks/useIsNarrowLayout';
import { applyOpacity, createThemedStyles, radius, sizes, spacing } from '../theme';
import { dismissToast, type Toast } from './toastStore';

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
  const isNarrowLayout = useIsNarrowLayout();

  function handleActionPress(): void {
    dismissToast();
    action?.onPress();
  }

  return (
    <Row role="alert" style={[styles.toast, styles.errorToast]}>
      <Row fill gap="md" style={styles.errorContent}>
        {!isNarrowLayout && <Icon path={mdiAlertCircleOutline} color="danger" />}
        <Text variant="secondaryStrong" style={styles.errorMessage}>
          {message}
        </Text>
      </Row>
      {action && <TextButton label={action.label} onPress={handleActionPress} />}
      <IconButton icon={mdiClose} label={t('common.dismiss')} color="textSecondary" onPress={dismissToast} />
    </Row>
  );
}

export function ToastCard({ toast, style }: { toast: Toast; style: StyleProp<ViewStyle> }): ReactNode {
  const styles = useStyles();
  const isSuccess = toast.tone === 'success';
  return (
    <Animated.View entering={FadeIn.duration(180)} style={[styles.container, isSuccess && styles.passThrough, style]}>
      {isSuccess ? <SuccessToast {...toast} /> : <ErrorToast {...toast} />}
    </Animated.View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  container: { paddingHorizontal: spacing.gutter },
  passThrough: { pointerEvents: 'none' },
  toast: {
    paddingLeft: spacing.md,
    paddingRight: spacing.xs,
    borderRadius: radius.card,
    borderWidth: sizes.border,
    backgroundColor: colors.surfaceRaised,
    boxShadow: `0 4px 16px ${applyOpacity(colors.scrim, 0.24)}`,
  },
  successToast: {
    alignSelf: 'center',
    maxWidth: '100%',
    minHeight: sizes.touchTarget,
    borderRadius: radius.sheet,
    borderColor: applyOpacity(colors.primary, 0.6),
  },
  successMessage: { flexShrink: 1, padding: spacing.sm, paddingRight: spacing.md },
  errorToast: { minHeight: sizes.button, borderColor: applyOpacity(colors.danger, 0.6) },
  errorContent: { paddingVertical: spacing.sm, paddingRight: spacing.md },
  errorMessage: { flex: 1 },
}));
