import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useSquad } from '@data/squads/queries';
import type { Squad } from '@domain/generated/api';
import { getVisibleData, QueryFallback, Screen, ScreenHeader, ScrollContent, Skeleton } from '@ui/shared/components';

interface SquadBoundaryProps {
  squadId: string;
  children: (squad: Squad) => ReactNode;
}

/** Renders a screen of a squad. Without the squad, it renders a loading, offline, error or gone screen instead. */
export function SquadBoundary({ squadId, children }: SquadBoundaryProps): ReactNode {
  const { t } = useTranslation();
  const query = useSquad(squadId);
  const squad = getVisibleData(query);
  if (squad) {
    return children(squad);
  }
  return (
    <Screen header={<ScreenHeader />} offlineMessage={null}>
      <ScrollContent>
        <QueryFallback
          query={query}
          goneTitle={t('squads.goneTitle')}
          skeleton={<Skeleton cardHeights={[44]} rowCount={6} />}
        />
      </ScrollContent>
    </Screen>
  );
}
