import type { ReactNode } from 'react';
import { SquadChatTab } from '@ui/features/chat/screens/SquadChatTab';
import { SquadRunsTab } from '@ui/features/runs/screens/SquadRunsTab';
import { SquadSeasonsTab } from '@ui/features/seasons/screens/SquadSeasonsTab';
import { SquadDetailScreen } from '@ui/features/squads/screens/SquadDetailScreen';
import type { ScreenProps } from '@ui/shared/navigation/types';

const TABS = { chat: SquadChatTab, runs: SquadRunsTab, seasons: SquadSeasonsTab };

/** Gives Squad Detail the tabs that belong to other features. */
export function SquadDetailRoute(props: ScreenProps<'SquadDetail'>): ReactNode {
  return <SquadDetailScreen {...props} tabs={TABS} />;
}
