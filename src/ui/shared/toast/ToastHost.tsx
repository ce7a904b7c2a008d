import { useEffect, type ReactNode } from 'react';
import { AccessibilityInfo, StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { sizes, spacing } from '../theme';
import { ToastCard } from './ToastCard';
import { useActiveOutletId, useHasOpenSheet } from './toastPlacement';
import { dismissToast, useToastStore } from './toastStore';

const DURATION_MS_BY_TONE = { success: 3000, error: 10_000 };

/** Announces and dismisses every toast. While no `ToastOutlet` is active, it draws the toast at the top of the window. */
export function ToastHost(): ReactNode {
  const { top, left, right } = useSafeAreaInsets();
  const toast = useToastStore(state => state.toast);
  const activeOutletId = useActiveOutletId();
  const hasOpenSheet = useHasOpenSheet();

  useEffect(() => {
    if (!toast) {
      return;
    }
    AccessibilityInfo.announceForAccessibility(toast.message);
    const timeout = setTimeout(dismissToast, DURATION_MS_BY_TONE[toast.tone]);
    return () => clearTimeout(timeout);
  }, [toast]);

  if (!toast || activeOutletId !== null) {
    return null;
  }
  // An error toast takes touches, so it covers the header's buttons only when a sheet already blocks them.
  const isUnderHeader = toast.tone === 'error' && !hasOpenSheet;
  return <ToastCard toast={toast} style={[styles.host, isUnderHeader && styles.underHeader, { top, left, right }]} />;
}

const styles = StyleSheet.create({
  host: { position: 'absolute', marginTop: spacing.xs },
  underHeader: { marginTop: sizes.row },
});
