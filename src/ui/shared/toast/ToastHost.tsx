import { useEffect, type ReactNode } from 'react';
import { AccessibilityInfo, StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { sizes, spacing } from '../theme';
import { ToastCard } from './ToastCard';
import { useActiveOutletId, useHasOpenSheet } from './toastPlacement';
import { dismissToast, useToastStore, type Toast } from './toastStore';

const DURATION_MS_BY_TONE = { success: 3000, error: 10_000 };

function WindowToast({ toast }: { toast: Toast }): ReactNode {
  const { top, left, right } = useSafeAreaInsets();
  const activeOutletId = useActiveOutletId();
  const hasOpenSheet = useHasOpenSheet();

  if (activeOutletId !== null) {
    return null;
  }
  // An error toast takes touches, so it covers the header's buttons only when a sheet already blocks them.
  const isUnderHeader = toast.tone === 'error' && !hasOpenSheet;
  return <ToastCard toast={toast} style={[styles.host, isUnderHeader && styles.underHeader, { top, left, right }]} />;
}

/** Announces and dismisses every toast. While no `ToastOutlet` is active, it draws the toast at the top of the window. */
export function ToastHost(): ReactNode {
  const toast = useToastStore(state => state.toast);

  useEffect(() => {
    if (!toast) {
      return;
    }
    AccessibilityInfo.announceForAccessibility(toast.message);
    const timeout = setTimeout(dismissToast, DURATION_MS_BY_TONE[toast.tone]);
    return () => clearTimeout(timeout);
  }, [toast]);

  return toast && <WindowToast toast={toast} />;
}

const styles = StyleSheet.create({
  host: { position: 'absolute', marginTop: spacing.xs },
  underHeader: { marginTop: sizes.row },
});
