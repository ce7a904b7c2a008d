import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useSeason } from '@data/seasons/queries';
import { getVisibleData, QueryFallback, Screen, ScreenHeader, ScrollContent, Skeleton } from '@ui/shared/components';
import type { ScreenProps } from '@ui/shared/navigation/types';
import { StandingsList } from '../components/StandingsList';

export function SeasonDetailScreen({ route }: ScreenProps<'SeasonDetail'>): ReactNode {
  const { t } = useTranslation();
  const query = useSeason(route.params.seasonId);
  const season = getVisibleData(query);
  return (
    <Screen header={<ScreenHeader title={season?.name ?? t('seasons.title')} />}>
      {season ? (
        <StandingsList season={season} query={query} />
      ) : (
        <ScrollContent>
          <QueryFallback
            query={query}
            goneTitle={t('seasons.goneTitle')}
            skeleton={<Skeleton cardHeights={[296]} rowCount={5} />}
          />
        </ScrollContent>
      )}
    </Screen>
  );
}
