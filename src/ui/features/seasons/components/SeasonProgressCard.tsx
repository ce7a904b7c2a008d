import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { useTranslation } from 'react-i18next';
import type { SeasonProgress, SeasonSummary } from '@domain/generated/api';
import { HeroCard, IconButton, ProgressBar, Row, Text } from '@ui/shared/components';
import { mdiPencilOutline } from '@ui/shared/generated/icons';
import { spacing } from '@ui/shared/theme';
import { formatProgress, formatSeasonDetails } from '../seasonText';

interface SeasonProgressCardProps {
  season: SeasonSummary;
  progress: SeasonProgress;
  onEdit?: () => void;
}

export function SeasonProgressCard({ season, progress, onEdit }: SeasonProgressCardProps): ReactNode {
  const { t } = useTranslation();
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
      <Row>
        <Text variant="secondary" color="onArtwork" style={styles.details}>
          {formatSeasonDetails(season)}
        </Text>
        {onEdit && (
          <IconButton
            icon={mdiPencilOutline}
            iconSize={20}
            color="onArtwork"
            label={t('seasons.editor.editTitle')}
            onPress={onEdit}
            style={styles.editButton}
          />
        )}
      </Row>
    </HeroCard>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.sm, paddingTop: spacing.md },
  titleRow: { columnGap: spacing.md },
  name: { flexShrink: 1 },
  details: { flex: 1 },
  // The touch target extends into the card's padding, so the button adds no height.
  editButton: { marginVertical: -spacing.md, marginRight: -spacing.md },
});
