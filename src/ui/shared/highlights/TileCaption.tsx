import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Column, Row, Text } from '../components';
import { spacing } from '../theme';

interface TileCaptionProps {
  title: string;
  subtitle: string;
  score?: string;
}

export function TileCaption({ title, subtitle, score }: TileCaptionProps): ReactNode {
  return (
    <Column gap="xxs" style={styles.caption}>
      <Row gap="sm">
        <Text variant="secondaryStrong" numberOfLines={1} style={styles.title}>
          {title}
        </Text>
        {score ? <Text variant="secondaryStrong">{score}</Text> : null}
      </Row>
      <Text variant="caption" color="textSecondary" numberOfLines={1}>
        {subtitle}
      </Text>
    </Column>
  );
}

const styles = StyleSheet.create({
  caption: { paddingVertical: spacing.sm, paddingHorizontal: spacing.xxs },
  title: { flexShrink: 1 },
});
