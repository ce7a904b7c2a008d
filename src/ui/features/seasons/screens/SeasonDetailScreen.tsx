import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useSeason } from '@data/seasons/queries';
import type { Season } from '@domain/generated/api';
import {
  getVisibleData,
  IconButton,
  QueryFallback,
  Screen,
  ScreenHeader,
  ScrollContent,
  Skeleton,
  Text,
} from '@ui/shared/components';
import { mdiExportVariant } from '@ui/shared/generated/icons';
import type { ScreenProps } from '@ui/shared/navigation/types';
import { ShareImageSheet } from '@ui/shared/sharing/ShareImageSheet';
import { SeasonResultCard } from '../components/SeasonResultCard';
import { StandingsList } from '../components/StandingsList';

function ShareChampionButton({ season }: { season: Season }): ReactNode {
  const { t } = useTranslation();
  const [isSharing, setIsSharing] = useState(false);
  return (
    <>
      <IconButton icon={mdiExportVariant} label={t('seasons.share')} onPress={() => setIsSharing(true)} />
      {isSharing && (
        <ShareImageSheet title={t('seasons.share')} onClose={() => setIsSharing(false)}>
          <SeasonResultCard season={season} />
        </ShareImageSheet>
      )}
    </>
  );
}

export function SeasonDetailScreen({ route }: ScreenProps<'SeasonDetail'>): ReactNode {
  const { t } = useTranslation();
  const query = useSeason(route.params.seasonId);
  const season = getVisibleData(query);
  const shareButton = season?.champion && <ShareChampionButton season={season} />;
  const rankingRule = (
    <Text variant="secondary" color="textSecondary" align="center">
      {t('seasons.rankingRule')}
    </Text>
  );
  return (
    <Screen header={<ScreenHeader title={season?.name ?? t('seasons.title')} actions={shareButton} />}>
      {season ? (
        <StandingsList season={season} query={query} footer={season.standings.length > 0 && rankingRule} />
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
