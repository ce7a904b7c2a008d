import type { ReactNode, ComponentType } from 'react';
import { Screen, ScreenHeader } from '@ui/shared/components';

export function SquadDetailScreen(_props: {
  tabs: Record<'chat' | 'runs' | 'seasons', ComponentType<{ squadId: string }>>;
}): ReactNode {
  return <Screen header={<ScreenHeader title="SquadDetail" />} />;
}
