import type { ComponentType, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useSquadChannel } from '@data/chat/queries';
import { useNextSquadRun } from '@data/runs/queries';
import { isRsvpOpen } from '@domain/runs/timing';
import { Screen, Tabs } from '@ui/shared/components';
import { useCurrentTime } from '@ui/shared/hooks/useCurrentTime';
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

/** Counts what awaits the user. Only the next run counts, because a weekly series always has unanswered later ones. */
function useTabCounts(squadId: string): Partial<Record<SquadTab, number>> {
  const now = useCurrentTime();
  const channel = useSquadChannel(squadId);
  const nextRun = useNextSquadRun(squadId, now);
  const isRunUnanswered = nextRun?.viewerAnswer === null && isRsvpOpen(nextRun, now);
  return { chat: channel?.unreadCount, runs: isRunUnanswered ? 1 : 0 };
}

export function SquadDetailScreen({ route, navigation, tabs }: SquadDetailScreenProps): ReactNode {
  const { t } = useTranslation();
  const { squadId, tab: selectedTab = 'chat' } = route.params;
  const componentByTab = { ...tabs, stats: SquadStatsTab, members: SquadMembersTab };
  const TabContent = componentByTab[selectedTab];
  const countByTab = useTabCounts(squadId);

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
                  count: key === selectedTab ? 0 : countByTab[key],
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
