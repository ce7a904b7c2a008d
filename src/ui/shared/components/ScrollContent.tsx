import { useContext, type PropsWithChildren, type ReactNode } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import { useRefreshControl, type Refetchable } from '../hooks/useRefreshControl';
import { spacing } from '../theme';
import { ScrollInsetContext } from './ScrollInset';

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
  const paddingBottom = spacing.xl + useContext(ScrollInsetContext);
  return (
    <ScrollView
      refreshControl={refreshControl}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={[styles.content, { gap: spacing[gap], paddingBottom }]}
    >
      {children}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, paddingHorizontal: spacing.gutter, paddingTop: spacing.md },
});
