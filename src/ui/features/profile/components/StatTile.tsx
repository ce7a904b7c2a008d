import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Card, Icon, Row, Text } from '@ui/shared/components';
import { useHasLargeText } from '@ui/shared/hooks/useHasLargeText';
import { useIsNarrowLayout } from '@ui/shared/hooks/useIsNarrowLayout';
import { spacing, type ColorName } from '@ui/shared/theme';

interface StatTileProps {
  label: string;
  value: string;
  caption?: string;
  icon: string;
  iconColor: ColorName;
}

/** One of the equally wide cards of a wrapping row. With large text, it takes a whole line. */
export function StatTile({ label, value, caption, icon, iconColor }: StatTileProps): ReactNode {
  const valueVariant = useIsNarrowLayout() ? 'stat' : 'statLarge';
  const hasLargeText = useHasLargeText();
  return (
    <Card accessible style={[styles.tile, hasLargeText && styles.fullWidth]}>
      <Text variant="label" color="textSecondary">
        {label}
      </Text>
      <Row wrap justify="space-between">
        <Text variant={valueVariant} style={styles.value}>
          {value}
        </Text>
        <Icon path={icon} color={iconColor} />
      </Row>
      {caption ? (
        <Text variant="secondary" color="textSecondary">
          {caption}
        </Text>
      ) : null}
    </Card>
  );
}

const styles = StyleSheet.create({
  tile: { flex: 1, gap: spacing.xxs, padding: spacing.md + spacing.xxs },
  fullWidth: { minWidth: '100%' },
  value: { flexShrink: 1 },
});
