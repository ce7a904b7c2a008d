import { Children, type PropsWithChildren, type ReactNode } from 'react';
import { View, type ViewProps } from 'react-native';
import { createThemedStyles, radius, sizes, spacing } from '../theme';

export function Card({ style, ...props }: ViewProps): ReactNode {
  const styles = useStyles();
  return <View style={[styles.card, style]} {...props} />;
}

/** One row of a card that a virtualized list draws row by row. */
export function CardRow({
  index,
  rowCount,
  children,
}: PropsWithChildren<{ index: number; rowCount: number }>): ReactNode {
  const styles = useStyles();
  return (
    <View style={[styles.row, index === 0 && styles.firstRow, index === rowCount - 1 && styles.lastRow]}>
      {children}
    </View>
  );
}

/** A card with a divider between its children. */
export function CardList({ children }: PropsWithChildren): ReactNode {
  const rows = Children.toArray(children);
  return (
    <View>
      {Children.map(rows, (row, index) => (
        <CardRow index={index} rowCount={rows.length}>
          {row}
        </CardRow>
      ))}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  card: {
    padding: spacing.lg,
    gap: spacing.md,
    borderRadius: radius.card,
    borderWidth: sizes.border,
    borderColor: colors.border,
    backgroundColor: colors.surface,
    overflow: 'hidden',
  },
  row: {
    borderWidth: sizes.border,
    borderTopWidth: 0,
    borderColor: colors.border,
    backgroundColor: colors.surface,
    overflow: 'hidden',
  },
  firstRow: { borderTopWidth: sizes.border, borderTopLeftRadius: radius.card, borderTopRightRadius: radius.card },
  lastRow: { borderBottomLeftRadius: radius.card, borderBottomRightRadius: radius.card },
}));
