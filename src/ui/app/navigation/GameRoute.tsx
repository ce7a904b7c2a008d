import type { ReactNode } from 'react';
import { GameSummaryScreen } from '@ui/features/summary/screens/GameSummaryScreen';
import type { ScreenProps } from '@ui/shared/navigation/types';

export function GameRoute({ route }: ScreenProps<'Game'>): ReactNode {
  return <GameSummaryScreen gameId={route.params.gameId} />;
}
