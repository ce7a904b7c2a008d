import type { ComponentType, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Screen } from '@ui/shared/components';
import type { ScreenProps } from '@ui/shared/navigation/types';
import { SquadBoundary } from '../components/SquadBoundary';
import { SquadHeader } from '../components/SquadHeader';
import { SquadTabs } from '../components/SquadTabs';
import { SquadMembersTab } from './SquadMembersTab';
import { SquadStatsTab } from './SquadStatsTab';

interface SquadDetailScreenProps extends ScreenProps<'SquadDetail'> {
  /** Only the selected tab is mounted. It fills the space under the tab bar, above the keyboard. */
  tabs: Record<'chat' | 'runs' | 'seasons', ComponentType<{ squadId: string }>>;
}

export function SquadDetailScreen({ route, navigation, tabs }: SquadDetailScreenProps): ReactNode {
  const { t } = useTranslation();
  const { squadId, tab: selectedTab = 'chat' } = route.params;
  const componentByTab = { ...tabs, stats: SquadStatsTab, members: SquadMembersTab };
  const TabContent = componentByTab[selectedTab];

  return (
    <SquadBoundary key={squadId} squadId={squadId}>
      {squad => (
        <Screen
          hasFixedContent={selectedTab === 'chat'}
          offlineMessage={selectedTab === 'chat' ? t('squads.chatOffline') : undefined}
          header={
            <>
              <SquadHeader squad={squad} />
              <SquadTabs squad={squad} selectedTab={selectedTab} onSelect={tab => navigation.setParams({ tab })} />
            </>
          }
        >
          <TabContent squadId={squadId} />
        </Screen>
      )}
    </SquadBoundary>
  );
}
