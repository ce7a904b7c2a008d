import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useActiveSeason } from '@data/seasons/queries';
import {
  getVisibleData,
  QueryContent,
  Screen,
  ScreenHeader,
  ScrollContent,
  Skeleton,
  StateView,
} from '@ui/shared/components';
import { mdiLockOutline } from '@ui/shared/generated/icons';
import type { ScreenProps } from '@ui/shared/navigation/types';
import { SeasonForm } from '../components/SeasonForm';

function ActiveSeasonEditor({ squadId, seasonId }: { squadId: string; seasonId: string }): ReactNode {
  const { t } = useTranslation();
  const query = useActiveSeason(squadId);
  const season = getVisibleData(query);
  if (season?.id === seasonId) {
    return <SeasonForm squadId={squadId} season={season} />;
  }
  return (
    <Screen header={<ScreenHeader title={t('seasons.editor.editTitle')} backButton="close" />} offlineMessage={null}>
      <ScrollContent>
        <QueryContent
          query={query}
          goneTitle={t('seasons.goneTitle')}
          skeleton={<Skeleton cardHeights={[84, 64, 64, 64]} />}
        >
          {() => (
            <StateView
              icon={mdiLockOutline}
              iconColor="textSecondary"
              title={t('seasons.editor.endedTitle')}
              message={t('seasons.editor.endedMessage')}
            />
          )}
        </QueryContent>
      </ScrollContent>
    </Screen>
  );
}

export function SeasonEditorScreen({ route }: ScreenProps<'SeasonEditor'>): ReactNode {
  const { squadId, seasonId } = route.params;
  return seasonId ? <ActiveSeasonEditor squadId={squadId} seasonId={seasonId} /> : <SeasonForm squadId={squadId} />;
}
