import { create } from 'zustand';

interface ToastPlacement {
  /** The `ToastOutlet` of the focused screen, when it has one. */
  outletId: string | null;
  openSheetCount: number;
}

const usePlacementStore = create<ToastPlacement>(() => ({ outletId: null, openSheetCount: 0 }));

/** Returns a function that unregisters `outletId`, unless another outlet has replaced it. */
export function registerOutlet(outletId: string): () => void {
  usePlacementStore.setState({ outletId });
  return () => usePlacementStore.setState(state => (state.outletId === outletId ? { outletId: null } : state));
}

/** Returns a function that unregisters the sheet. */
export function registerOpenSheet(): () => void {
  usePlacementStore.setState(({ openSheetCount }) => ({ openSheetCount: openSheetCount + 1 }));
  return () => usePlacementStore.setState(({ openSheetCount }) => ({ openSheetCount: openSheetCount - 1 }));
}

export function useHasOpenSheet(): boolean {
  return usePlacementStore(({ openSheetCount }) => openSheetCount > 0);
}

/** Returns the outlet that draws the toast, or null when `ToastHost` draws it. A sheet covers every outlet. */
export function useActiveOutletId(): string | null {
  return usePlacementStore(({ outletId, openSheetCount }) => (openSheetCount > 0 ? null : outletId));
}
