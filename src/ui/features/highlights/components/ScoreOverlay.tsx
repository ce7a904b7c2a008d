import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { Game } from '@domain/generated/api';
import { Badge, Row, Text } from '@ui/shared/components';
import { createThemedStyles, radius, sizes, spacing } from '@ui/shared/theme';

export function ScoreOverlay({ game: { scoreA, scoreB } }: { game: Game }): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  return (
    <Row
      accessible
      role="heading"
      aria-label={t('highlights.capture.score', { scoreA, scoreB })}
      gap="sm"
      style={styles.overlay}
    >
      <Badge label="A" color="teamA" isSolid />
      <Text variant="stat">{`${scoreA} – ${scoreB}`}</Text>
      <Badge label="B" color="teamB" isSolid />
    </Row>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  overlay: {
    minHeight: sizes.touchTarget,
    paddingHorizontal: spacing.md,
    borderRadius: radius.card,
    backgroundColor: colors.background,
  },
}));
