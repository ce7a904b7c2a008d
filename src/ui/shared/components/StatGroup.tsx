import type { ReactElement, ReactNode } from 'react';
import { typography } from '../theme';
import { Column, Row } from './Stack';
import { Text } from './Text';

interface StatGroupProps {
  stats: { label: string; value: string | number | ReactElement }[];
  variant?: 'stat' | 'statLarge';
}

export function StatGroup({ stats, variant = 'statLarge' }: StatGroupProps): ReactNode {
  return (
    <Row wrap gap="md" justify="space-around">
      {stats.map(({ label, value }) => (
        <Column key={label} accessible align="center">
          {typeof value === 'object' ? (
            <Row style={{ minHeight: typography[variant].lineHeight }}>{value}</Row>
          ) : (
            <Text variant={variant}>{value}</Text>
          )}
          <Text variant="label" color="textSecondary">
            {label}
          </Text>
        </Column>
      ))}
    </Row>
  );
}
