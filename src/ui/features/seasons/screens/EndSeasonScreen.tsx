import { useEffect, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useSeason } from '@data/seasons/queries';
import { findChampion } from '@domain/seasons';
import { getVisibleData, QueryFallback, Screen, ScreenHeader, ScrollContent, Skeleton } from '@ui/shared/components';
import type { ScreenProps } from '@ui/shared/navigation/types';
import { ChampionPicker } from '../components/ChampionPicker';
import { EndSeasonButton } from '../components/EndSeasonButton';

export function EndSeasonScreen({ route, navigation }: ScreenProps<'EndSeason'>): ReactNode {
  const { t } = useTranslation();
  const { seasonId } = route.params;
  const query = useSeason(seasonId);
  const season = getVisibleData(query);
  const [selectedUserId, setSelectedUserId] = useState<string | null>(null);
  const champion = findChampion(season?.standings ?? [], selectedUserId);
  const hasEnded = season?.status === 'ended';

  // This also runs when another admin ends the season first.
  useEffect(() => {
    if (hasEnded) {
      navigation.replace('SeasonDetail', { seasonId });
    }
  }, [hasEnded, navigation, seasonId]);

  return (
    <Screen
      header={<ScreenHeader title={t('seasons.end.title')} subtitle={season?.name} backButton="close" />}
      footer={season && <EndSeasonButton season={season} champion={champion} />}
      offlineMessage={t('common.states.offlineForm')}
    >
      {season ? (
        <ChampionPicker season={season} query={query} selectedUserId={champion?.id} onSelect={setSelectedUserId} />
      ) : (
        <ScrollContent>
          <QueryFallback
            query={query}
            goneTitle={t('seasons.goneTitle')}
            skeleton={<Skeleton cardHeights={[102]} rowCount={5} />}
          />
        </ScrollContent>
      )}
    </Screen>
  );
}
