import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useSquadChannel } from '@data/chat/queries';
import { useNextSquadRun } from '@data/runs/queries';
import { useActiveSeason } from '@data/seasons/queries';
import type { Squad } from '@domain/generated/api';
import { isRsvpOpen } from '@domain/runs/timing';
import { Tabs } from '@ui/shared/components';
import { useCurrentTime } from '@ui/shared/hooks/useCurrentTime';
import type { SquadTab } from '@ui/shared/navigation/types';

const TAB_KEYS: SquadTab[] = ['chat', 'runs', 'stats', 'members', 'seasons'];

/** Counts what awaits the user. Only the next run counts, because a weekly series always has unanswered later ones. */
function useTabCounts(squad: Squad): Partial<Record<SquadTab, number>> {
  const now = useCurrentTime();
  const isAdmin = squad.role === 'admin';
  const channel = useSquadChannel(squad.id);
  const nextRun = useNextSquadRun(squad.id, now);
  const season = useActiveSeason(squad.id, { enabled: isAdmin }).data;
  return {
    chat: channel?.unreadCount,
    runs: nextRun?.viewerAnswer === null && isRsvpOpen(nextRun, now) ? 1 : 0,
    seasons: isAdmin && season?.progress?.phase === 'overdue' ? 1 : 0,
  };
}

interface SquadTabsProps {
  squad: Squad;
  selectedTab: SquadTab;
  onSelect: (tab: SquadTab) => void;
}

export function SquadTabs({ squad, selectedTab, onSelect }: SquadTabsProps): ReactNode {
  const { t } = useTranslation();
  const countByTab = useTabCounts(squad);
  const tabs = TAB_KEYS.map(key => ({
    key,
    label: t(`squads.tabs.${key}`),
    count: key === selectedTab ? 0 : countByTab[key],
    isCountUnread: true,
  }));
  return <Tabs tabs={tabs} selectedKey={selectedTab} onSelect={onSelect} />;
}
