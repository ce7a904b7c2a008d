import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { SeasonTitle } from '@domain/generated/api';
import { getSportConfig } from '@domain/sports';
import { CardList, IconTile, ListRow, SectionHeader } from '@ui/shared/components';
import { formatDate } from '@ui/shared/format/dates';
import { mdiTrophy } from '@ui/shared/generated/icons';
import { useAppNavigation } from '@ui/shared/navigation/useAppNavigation';

const COLLAPSED_TITLE_COUNT = 3;

/** `season` is null for a viewer outside the squad, who sees only the sport and the dates. */
function SeasonTitleRow({ season, sport, startsOn, endsOn }: SeasonTitle): ReactNode {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const dates = `${formatDate(startsOn)} – ${formatDate(endsOn)}`;
  return (
    <ListRow
      title={season ? t('profile.titles.champion', { seasonName: season.name }) : t('profile.titles.privateSeason')}
      subtitle={[season?.squadName ?? dates, sport && getSportConfig(sport).label].filter(Boolean).join(' · ')}
      leading={<IconTile icon={mdiTrophy} color="warning" size={40} />}
      hasChevron={season !== null}
      onPress={season ? () => navigation.push('SeasonDetail', { seasonId: season.id }) : undefined}
    />
  );
}

export function SeasonTitles({ titles = [] }: { titles?: SeasonTitle[] }): ReactNode {
  const { t } = useTranslation();
  const [isExpanded, setIsExpanded] = useState(false);
  if (titles.length === 0) {
    return null;
  }
  const visibleTitles = isExpanded ? titles : titles.slice(0, COLLAPSED_TITLE_COUNT);
  const expandAction = { label: t('common.seeAll'), onPress: () => setIsExpanded(true) };
  return (
    <>
      <SectionHeader
        title={t('profile.titles.title')}
        action={visibleTitles.length < titles.length ? expandAction : undefined}
      />
      <CardList>
        {visibleTitles.map((title, index) => (
          <SeasonTitleRow key={index} {...title} />
        ))}
      </CardList>
    </>
  );
}
