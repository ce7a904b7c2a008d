import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import type { SeasonProgress, SeasonSummary } from '@domain/generated/api';
import { HeroCard, ProgressBar, Row, Text } from '@ui/shared/components';
import { spacing } from '@ui/shared/theme';
import { formatProgress, formatSeasonDetails } from '../seasonText';

export function SeasonProgressCard({
  season,
  progress,
}: {
  season: SeasonSummary;
  progress: SeasonProgress;
}): ReactNode {
  return (
    <HeroCard sport={season.sport} courtPlacement={season.sport ? 'corner' : 'none'} style={styles.card}>
      <Row wrap justify="space-between" style={styles.titleRow}>
        <Text role="heading" variant="cardTitle" color="onArtwork" style={styles.name}>
          {season.name}
        </Text>
        <Text variant="secondaryStrong" color="onArtwork">
          {formatProgress(progress, season.startsOn)}
        </Text>
      </Row>
      <ProgressBar fraction={progress.elapsedFraction} color="onArtwork" />
      <Text variant="secondary" color="onArtwork">
        {formatSeasonDetails(season)}
      </Text>
    </HeroCard>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.sm, paddingTop: spacing.md },
  titleRow: { columnGap: spacing.md },
  name: { flexShrink: 1 },
});
