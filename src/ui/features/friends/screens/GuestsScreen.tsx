import type { ReactNode } from 'react';
import { Screen, ScreenHeader } from '@ui/shared/components';

export function GuestsScreen(): ReactNode {
  return <Screen header={<ScreenHeader title="Guests" />} />;
}
