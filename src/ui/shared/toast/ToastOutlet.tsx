import { useCallback, useContext, useId, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { useFocusEffect } from '@react-navigation/native';
import { ScrollInsetContext } from '../components/ScrollInset';
import { spacing } from '../theme';
import { ToastCard } from './ToastCard';
import { registerOutlet, useActiveOutletId } from './toastPlacement';
import { useToastStore } from './toastStore';

interface ToastOutletProps {
  /** Takes space in the layout, on a screen where the toast may cover nothing. */
  isInline?: boolean;
}

/** Draws the toast over the bottom of its parent, while its screen is focused. */
export function ToastOutlet({ isInline }: ToastOutletProps): ReactNode {
  const outletId = useId();
  const isActive = useActiveOutletId() === outletId;
  const toast = useToastStore(state => state.toast);
  const bottom = useContext(ScrollInsetContext);

  useFocusEffect(useCallback(() => registerOutlet(outletId), [outletId]));

  if (!toast || !isActive) {
    return null;
  }
  return <ToastCard toast={toast} style={[styles.outlet, !isInline && [styles.overlay, { bottom }]]} />;
}

const styles = StyleSheet.create({
  outlet: { marginBottom: spacing.sm },
  overlay: { position: 'absolute', left: 0, right: 0 },
});
