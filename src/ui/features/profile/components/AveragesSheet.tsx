import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { getStatAverage, hasExcludedGames, POINTS_STAT_KEY } from '@domain/career';
import type { CareerSplit } from '@domain/generated/api';
import { getSportConfig } from '@domain/sports';
import { Column, HeroCard, Row, Sheet, Text } from '@ui/shared/components';
import { formatDecimal } from '@ui/shared/format/stats';
import { useHasLargeText } from '@ui/shared/hooks/useHasLargeText';
import { createThemedStyles, radius, spacing } from '@ui/shared/theme';
import { formatAveragesCaption, formatStatName } from '../careerText';

export function AveragesSheet({ split, onClose }: { split: CareerSplit; onClose: () => void }): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const flexBasis = useHasLargeText() ? '45%' : '30%';
  const { label, statTypes } = getSportConfig(split.sport);
  return (
    <Sheet title={t('profile.career.averagesTitle', { sport: label })} onClose={onClose}>
      <Text color="textSecondary">{formatAveragesCaption(split)}</Text>
      <Row wrap gap="sm" align="stretch">
        <HeroCard accessible sport={split.sport} style={styles.points}>
          <Text variant="timer" color="onArtwork">
            {formatDecimal(getStatAverage(split, POINTS_STAT_KEY))}
          </Text>
          <Text variant="bodyStrong" color="onArtwork">
            {formatStatName(POINTS_STAT_KEY)}
          </Text>
        </HeroCard>
        {statTypes.map(({ key }) => (
          <Column key={key} accessible align="center" style={[styles.tile, { flexBasis }]}>
            <Text variant="stat">{formatDecimal(getStatAverage(split, key))}</Text>
            <Text variant="caption" color="textSecondary" align="center">
              {formatStatName(key)}
            </Text>
          </Column>
        ))}
      </Row>
      {hasExcludedGames(split) && (
        <Text variant="secondary" color="textSecondary">
          {t('profile.career.excludedGames')}
        </Text>
      )}
    </Sheet>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  points: { width: '100%', paddingTop: spacing.sm },
  tile: {
    flexGrow: 1,
    paddingHorizontal: spacing.xs,
    paddingVertical: spacing.md,
    borderRadius: radius.control,
    backgroundColor: colors.surfaceRaised,
  },
}));
