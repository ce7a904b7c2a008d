import type { ReactNode } from 'react';
import { Screen, ScreenHeader } from '@ui/shared/components';

export function JoinSquadScreen(): ReactNode {
  return <Screen header={<ScreenHeader title="JoinSquad" />} />;
}
