import { useEffect, useId, type PropsWithChildren, type ReactNode } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';
import { BottomSheetModalProvider } from '@gorhom/bottom-sheet';
import { create } from 'zustand';

/** The sheets on screen, from the lowest to the topmost. */
const useSheetStore = create<{ sheetIds: string[] }>(() => ({ sheetIds: [] }));

/** Screen readers skip a covered layer. */
function Layer({ isCovered, ...props }: ViewProps & { isCovered: boolean }): ReactNode {
  return (
    <View
      // Otherwise a change of `isCovered` moves the children to another native parent.
      collapsable={false}
      accessibilityElementsHidden={isCovered}
      importantForAccessibility={isCovered ? 'no-hide-descendants' : 'auto'}
      {...props}
    />
  );
}

/** Holds one sheet and its backdrop. */
export function SheetLayer({ children }: PropsWithChildren): ReactNode {
  const sheetId = useId();
  const isCovered = useSheetStore(({ sheetIds }) => sheetIds.slice(0, -1).includes(sheetId));

  useEffect(() => {
    useSheetStore.setState(({ sheetIds }) => ({ sheetIds: [...sheetIds, sheetId] }));
    return () => useSheetStore.setState(({ sheetIds }) => ({ sheetIds: sheetIds.filter(id => id !== sheetId) }));
  }, [sheetId]);

  return (
    <Layer isCovered={isCovered} style={styles.sheet}>
      {children}
    </Layer>
  );
}

/** Draws every open sheet over `children`, which are the screens. */
export function SheetHost({ children }: PropsWithChildren): ReactNode {
  const isCovered = useSheetStore(({ sheetIds }) => sheetIds.length > 0);
  return (
    <BottomSheetModalProvider>
      <Layer isCovered={isCovered} style={styles.screens}>
        {children}
      </Layer>
    </BottomSheetModalProvider>
  );
}

const styles = StyleSheet.create({
  screens: { flex: 1 },
  sheet: { position: 'absolute', inset: 0, pointerEvents: 'box-none' },
});
