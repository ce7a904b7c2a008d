import type { PropsWithChildren, ReactNode } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import { useRefreshControl, type Refetchable } from '../hooks/useRefreshControl';
import { spacing } from '../theme';

interface ScrollContentProps {
  /** Pull to refresh refetches these. */
  queries?: Refetchable[];
  gap?: keyof typeof spacing;
}

/** The scrolling body of a screen, inside the screen gutter. */
export function ScrollContent({
  queries = [],
  gap = 'md',
  children,
}: PropsWithChildren<ScrollContentProps>): ReactNode {
  const refreshControl = useRefreshControl(queries);
  return (
    <ScrollView
      refreshControl={refreshControl}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={[styles.content, { gap: spacing[gap] }]}
    >
      {children}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, paddingHorizontal: spacing.gutter, paddingTop: spacing.md, paddingBottom: spacing.xl },
});
