import type { ComponentType, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useSquad } from '@data/squads/queries';
import {
  getVisibleData,
  QueryFallback,
  Screen,
  ScreenHeader,
  ScrollContent,
  Skeleton,
  Tabs,
} from '@ui/shared/components';
import type { ScreenProps, SquadTab } from '@ui/shared/navigation/types';
import { SquadHeader } from '../components/SquadHeader';

const TAB_KEYS: SquadTab[] = ['chat', 'runs', 'stats', 'members', 'seasons'];

interface SquadDetailScreenProps extends ScreenProps<'SquadDetail'> {
  /** Only the selected tab is mounted. It fills the space under the tab bar, above the keyboard. */
  tabs: Partial<Record<SquadTab, ComponentType<{ squadId: string }>>>;
}

export function SquadDetailScreen({ route, navigation, tabs }: SquadDetailScreenProps): ReactNode {
  const { t } = useTranslation();
  const { squadId, tab: selectedTab = 'chat' } = route.params;
  const squadQuery = useSquad(squadId);
  const squad = getVisibleData(squadQuery);

  if (!squad) {
    return (
      <Screen header={<ScreenHeader />} offlineMessage={null}>
        <ScrollContent>
          <QueryFallback
            query={squadQuery}
            goneTitle={t('squads.goneTitle')}
            skeleton={<Skeleton cardHeights={[44]} rowCount={6} />}
          />
        </ScrollContent>
      </Screen>
    );
  }

  const TabContent = tabs[selectedTab];
  return (
    <Screen
      offlineMessage={selectedTab === 'chat' ? t('squads.chatOffline') : undefined}
      header={
        <>
          <SquadHeader squad={squad} />
          <Tabs
            tabs={TAB_KEYS.map(key => ({ key, label: t(`squads.tabs.${key}`) }))}
            selectedKey={selectedTab}
            onSelect={tab => navigation.setParams({ tab })}
          />
        </>
      }
    >
      {TabContent && <TabContent key={squadId} squadId={squadId} />}
    </Screen>
  );
}
