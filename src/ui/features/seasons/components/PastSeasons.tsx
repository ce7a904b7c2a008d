import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useTranslation } from 'react-i18next';
import type { SeasonSummary } from '@domain/generated/api';
import {
  Badge,
  CardList,
  Icon,
  ListRow,
  QueryContent,
  SectionHeader,
  Skeleton,
  type QueryState,
} from '@ui/shared/components';
import { formatRecord } from '@ui/shared/format/stats';
import { mdiCrown, mdiTrophyOutline } from '@ui/shared/generated/icons';
import { useIsNarrowLayout } from '@ui/shared/hooks/useIsNarrowLayout';
import { useAppNavigation } from '@ui/shared/navigation/useAppNavigation';
import { createThemedStyles, radius, spacing } from '@ui/shared/theme';
import { getStandingName } from '../seasonText';
import { ChampionAvatar } from './ChampionAvatar';

function PastSeasonRow({ season: { id, name, champion } }: { season: SeasonSummary }): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const navigation = useAppNavigation();
  const isNarrow = useIsNarrowLayout();

  function openSeason(): void {
    navigation.push('SeasonDetail', { seasonId: id });
  }

  if (!champion) {
    const icon = (
      <View style={styles.iconCircle}>
        <Icon path={mdiTrophyOutline} color="textSecondary" />
      </View>
    );
    return <ListRow title={name} subtitle={t('seasons.noChampion')} leading={icon} hasChevron onPress={openSeason} />;
  }

  const championName = getStandingName(champion);
  return (
    <ListRow
      title={name}
      subtitle={`${championName} · ${formatRecord(champion)}`}
      accessibilityLabel={`${name}, ${t('seasons.championResult', { result: championName })}`}
      leading={<ChampionAvatar champion={champion} />}
      trailing={!isNarrow && <Badge label={t('seasons.championBadge')} icon={mdiCrown} color="warning" />}
      onPress={openSeason}
    />
  );
}

export function PastSeasons({ query }: { query: QueryState<SeasonSummary[]> }): ReactNode {
  const { t } = useTranslation();
  if (query.data?.length === 0) {
    return null;
  }
  return (
    <>
      <SectionHeader title={t('seasons.pastSeasons')} />
      <QueryContent query={query} skeleton={<Skeleton rowCount={1} />} isCompact>
        {seasons => (
          <CardList>
            {seasons.map(season => (
              <PastSeasonRow key={season.id} season={season} />
            ))}
          </CardList>
        )}
      </QueryContent>
    </>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  iconCircle: { padding: spacing.md, borderRadius: radius.round, backgroundColor: colors.surfaceRaised },
}));
