import type { ReactNode } from 'react';
import { Screen, ScreenHeader } from '@ui/shared/components';

export function GameSummaryScreen(_props: { gameId: string }): ReactNode {
  return <Screen header={<ScreenHeader title="GameSummary" />} />;
}
