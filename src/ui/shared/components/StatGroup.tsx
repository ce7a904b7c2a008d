import type { ReactElement, ReactNode } from 'react';
import { useHasLargeText } from '../hooks/useHasLargeText';
import { createThemedStyles, sizes, spacing, typography } from '../theme';
import { Column, Row } from './Stack';
import { Text } from './Text';

type StatVariant = 'stat' | 'statLarge';

interface Stat {
  label: string;
  value: string | number | ReactElement;
}

function StatValue({ value, variant }: Pick<Stat, 'value'> & { variant: StatVariant }): ReactNode {
  return typeof value === 'object' ? (
    <Row style={{ minHeight: typography[variant].lineHeight }}>{value}</Row>
  ) : (
    <Text variant={variant}>{value}</Text>
  );
}

/** Labelled numbers side by side. With large text, each takes a row of its own. */
export function StatGroup({ stats, variant = 'statLarge' }: { stats: Stat[]; variant?: StatVariant }): ReactNode {
  const styles = useStyles();
  const hasLargeText = useHasLargeText();

  if (hasLargeText) {
    return (
      <Column gap="xs">
        {stats.map(({ label, value }, index) => (
          <Row key={label} accessible gap="md" justify="space-between" style={index > 0 && styles.dividedRow}>
            <Text variant="label" color="textSecondary" style={styles.rowLabel}>
              {label}
            </Text>
            <StatValue value={value} variant={variant} />
          </Row>
        ))}
      </Column>
    );
  }
  return (
    <Row wrap gap="md" justify="space-around">
      {stats.map(({ label, value }) => (
        <Column key={label} accessible align="center">
          <StatValue value={value} variant={variant} />
          <Text variant="label" color="textSecondary">
            {label}
          </Text>
        </Column>
      ))}
    </Row>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  dividedRow: { paddingTop: spacing.xs, borderTopWidth: sizes.border, borderColor: colors.border },
  rowLabel: { flexShrink: 1 },
}));
