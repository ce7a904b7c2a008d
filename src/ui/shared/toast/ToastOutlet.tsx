import { useCallback, useContext, useId, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { useFocusEffect } from '@react-navigation/native';
import { ScrollInsetContext } from '../components/ScrollInset';
import { spacing } from '../theme';
import { ToastCard } from './ToastCard';
import { registerOutlet, useActiveOutletId } from './toastPlacement';
import { useToastStore, type Toast } from './toastStore';

interface ToastOutletProps {
  /** Takes space in the layout, on a screen where the toast may cover nothing. */
  isInline?: boolean;
}

function OutletToast({ toast, outletId, isInline }: ToastOutletProps & { toast: Toast; outletId: string }): ReactNode {
  const isActive = useActiveOutletId() === outletId;
  const bottom = useContext(ScrollInsetContext);
  return isActive && <ToastCard toast={toast} style={[styles.outlet, !isInline && [styles.overlay, { bottom }]]} />;
}

/** Draws the toast over the bottom of its parent, while its screen is focused. */
export function ToastOutlet({ isInline }: ToastOutletProps): ReactNode {
  const outletId = useId();
  const toast = useToastStore(state => state.toast);

  useFocusEffect(useCallback(() => registerOutlet(outletId), [outletId]));

  return toast && <OutletToast toast={toast} outletId={outletId} isInline={isInline} />;
}

const styles = StyleSheet.create({
  outlet: { marginBottom: spacing.sm },
  overlay: { position: 'absolute', left: 0, right: 0 },
});
