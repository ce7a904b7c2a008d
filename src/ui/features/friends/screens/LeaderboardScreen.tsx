import type { ReactNode } from 'react';
import { Screen, ScreenHeader } from '@ui/shared/components';

export function LeaderboardScreen(): ReactNode {
  return <Screen header={<ScreenHeader title="Leaderboard" />} />;
}
