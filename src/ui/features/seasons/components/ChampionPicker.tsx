import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { Season } from '@domain/generated/api';
import { countLeaders } from '@domain/seasons';
import { QueryList, SectionIntro, StateView, type QueryState } from '@ui/shared/components';
import { mdiCrownOutline } from '@ui/shared/generated/icons';
import { useIsNarrowLayout } from '@ui/shared/hooks/useIsNarrowLayout';
import { ChampionOption } from './ChampionOption';
import { SeasonProgressCard } from './SeasonProgressCard';
import { UncountedGameWarnings } from './UncountedGameWarnings';

interface ChampionPickerProps {
  season: Season;
  /** The query that `season` comes from. */
  query: QueryState<unknown>;
  selectedUserId: string | undefined;
  onSelect: (userId: string) => void;
}

export function ChampionPicker({ season, query, selectedUserId, onSelect }: ChampionPickerProps): ReactNode {
  const { t } = useTranslation();
  const isNarrow = useIsNarrowLayout();
  const leaderCount = countLeaders(season.standings);
  const options = season.standings.flatMap(standing => (standing.user ? { standing, userId: standing.user.id } : []));
  return (
    <QueryList
      query={{ ...query, data: options }}
      getKey={option => option.userId}
      header={
        <>
          {season.progress && !isNarrow && <SeasonProgressCard season={season} progress={season.progress} />}
          <UncountedGameWarnings season={season} />
          {options.length > 0 && (
            <SectionIntro
              title={t('seasons.end.pickChampion')}
              message={leaderCount > 1 ? t('seasons.end.tie', { count: leaderCount }) : t('seasons.end.leaderHint')}
            />
          )}
        </>
      }
      renderItem={({ standing, userId }) => (
        <ChampionOption standing={standing} isSelected={userId === selectedUserId} onSelect={() => onSelect(userId)} />
      )}
      emptyState={
        <StateView
          icon={mdiCrownOutline}
          iconColor="warning"
          title={t('seasons.end.noStandingsTitle')}
          message={t('seasons.end.noStandingsMessage')}
        />
      }
    />
  );
}
