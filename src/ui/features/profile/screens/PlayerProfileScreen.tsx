import type { ReactNode } from 'react';
import { Screen, ScreenHeader } from '@ui/shared/components';

export function PlayerProfileScreen(): ReactNode {
  return <Screen header={<ScreenHeader title="PlayerProfile" />} />;
}
