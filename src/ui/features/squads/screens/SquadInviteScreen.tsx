import type { ReactNode } from 'react';
import { Screen, ScreenHeader } from '@ui/shared/components';

export function SquadInviteScreen(): ReactNode {
  return <Screen header={<ScreenHeader title="SquadInvite" />} />;
}
