import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { useTranslation } from 'react-i18next';
import type { SeasonSummary, Standing } from '@domain/generated/api';
import { Column, HeroCard, Icon, Text, Touchable } from '@ui/shared/components';
import { mdiCrown } from '@ui/shared/generated/icons';
import { useIsNarrowLayout } from '@ui/shared/hooks/useIsNarrowLayout';
import { useAppNavigation } from '@ui/shared/navigation/useAppNavigation';
import { describeRecord } from '@ui/shared/stats/recordText';
import { spacing } from '@ui/shared/theme';
import { formatSeasonDetails, formatStandingRecord, getStandingName } from '../seasonText';
import { ChampionAvatar } from './ChampionAvatar';

function Champion({ champion, seasonName }: { champion: Standing; seasonName: string }): ReactNode {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const isNarrow = useIsNarrowLayout();
  const { user } = champion;
  const name = getStandingName(champion);
  return (
    <Touchable
      role="button"
      label={t('seasons.championResult', { result: `${name}, ${describeRecord(champion)}` })}
      disabled={!user}
      onPress={() => user && navigation.push('PlayerProfile', { userId: user.id })}
      style={styles.champion}
    >
      <Icon path={mdiCrown} size={36} color="gold" />
      <ChampionAvatar champion={champion} size={76} />
      <Text variant="label" color="onArtwork" align="center" style={styles.label}>
        {t('seasons.champion', { seasonName })}
      </Text>
      <Text variant={isNarrow ? 'cardTitle' : 'screenTitle'} color="onArtwork" align="center">
        {name}
      </Text>
      <Text variant="bodyStrong" color="onArtwork">
        {formatStandingRecord(champion)}
      </Text>
    </Touchable>
  );
}

/** The top of an ended season. */
export function SeasonResultCard({ season }: { season: SeasonSummary }): ReactNode {
  const { t } = useTranslation();
  return (
    <HeroCard sport={season.sport} courtPlacement="center" style={styles.card}>
      {season.champion ? (
        <Champion champion={season.champion} seasonName={season.name} />
      ) : (
        <Text variant="screenTitle" color="onArtwork" align="center">
          {t('seasons.noChampion')}
        </Text>
      )}
      <Column gap="xxs">
        <Text variant="secondaryStrong" color="onArtwork" align="center">
          {season.squadName}
        </Text>
        <Text variant="secondary" color="onArtwork" align="center">
          {formatSeasonDetails(season)}
        </Text>
      </Column>
    </HeroCard>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.lg },
  champion: { alignItems: 'center' },
  label: { marginTop: spacing.md },
});
