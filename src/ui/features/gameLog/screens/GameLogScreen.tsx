import type { ReactNode } from 'react';
import { Screen, ScreenHeader } from '@ui/shared/components';

export function GameLogScreen(): ReactNode {
  return <Screen header={<ScreenHeader title="GameLog" />} />;
}
