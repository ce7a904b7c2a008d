import type { ComponentType, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useSquadChannel } from '@data/chat/queries';
import { Screen, Tabs } from '@ui/shared/components';
import type { ScreenProps, SquadTab } from '@ui/shared/navigation/types';
import { SquadBoundary } from '../components/SquadBoundary';
import { SquadHeader } from '../components/SquadHeader';
import { SquadMembersTab } from './SquadMembersTab';
import { SquadStatsTab } from './SquadStatsTab';

const TAB_KEYS: SquadTab[] = ['chat', 'runs', 'stats', 'members', 'seasons'];

interface SquadDetailScreenProps extends ScreenProps<'SquadDetail'> {
  /** Only the selected tab is mounted. It fills the space under the tab bar, above the keyboard. */
  tabs: Record<'chat' | 'runs' | 'seasons', ComponentType<{ squadId: string }>>;
}

export function SquadDetailScreen({ route, navigation, tabs }: SquadDetailScreenProps): ReactNode {
  const { t } = useTranslation();
  const { squadId, tab: selectedTab = 'chat' } = route.params;
  const componentByTab = { ...tabs, stats: SquadStatsTab, members: SquadMembersTab };
  const TabContent = componentByTab[selectedTab];
  const unreadCount = useSquadChannel(squadId)?.unreadCount ?? 0;

  return (
    <SquadBoundary key={squadId} squadId={squadId}>
      {squad => (
        <Screen
          hasFixedContent={selectedTab === 'chat'}
          offlineMessage={selectedTab === 'chat' ? t('squads.chatOffline') : undefined}
          header={
            <>
              <SquadHeader squad={squad} />
              <Tabs
                tabs={TAB_KEYS.map(key => ({
                  key,
                  label: t(`squads.tabs.${key}`),
                  count: key === 'chat' && key !== selectedTab ? unreadCount : 0,
                  isCountUnread: true,
                }))}
                selectedKey={selectedTab}
                onSelect={tab => navigation.setParams({ tab })}
              />
            </>
          }
        >
          <TabContent squadId={squadId} />
        </Screen>
      )}
    </SquadBoundary>
  );
}
