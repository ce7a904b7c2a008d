import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { selectPersonalBests } from '@domain/career';
import type { PersonalBest } from '@domain/generated/api';
import { getSportConfig } from '@domain/sports';
import { CardList, ListRow, SectionHeader, SportTile, Text } from '@ui/shared/components';
import { formatDate } from '@ui/shared/format/dates';
import { useIsNarrowLayout } from '@ui/shared/hooks/useIsNarrowLayout';
import { useAppNavigation } from '@ui/shared/navigation/useAppNavigation';
import { formatStatName } from '../careerText';

function PersonalBestRow({ sport, statKey, value, startedAt, gameId }: PersonalBest): ReactNode {
  const navigation = useAppNavigation();
  const isNarrow = useIsNarrowLayout();
  const title = formatStatName(statKey);
  const subtitle = `${getSportConfig(sport).label} · ${formatDate(startedAt)}`;
  return (
    <ListRow
      title={title}
      subtitle={isNarrow ? formatDate(startedAt) : subtitle}
      accessibilityLabel={`${title}: ${value}, ${subtitle}`}
      leading={<SportTile sport={sport} />}
      trailing={<Text variant="stat">{value}</Text>}
      hasChevron={gameId !== null}
      onPress={gameId === null ? undefined : () => navigation.push('Game', { gameId })}
    />
  );
}

export function PersonalBests({ personalBests }: { personalBests: PersonalBest[] }): ReactNode {
  const { t } = useTranslation();
  const selectedBests = selectPersonalBests(personalBests);
  if (selectedBests.length === 0) {
    return null;
  }
  return (
    <>
      <SectionHeader title={t('profile.trends.personalBests')} />
      <CardList>
        {selectedBests.map(best => (
          <PersonalBestRow key={`${best.sport}.${best.statKey}`} {...best} />
        ))}
      </CardList>
    </>
  );
}
