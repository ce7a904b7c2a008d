import type { ReactNode } from 'react';
import { Screen, TabHeader } from '@ui/shared/components';

export function SquadsScreen(): ReactNode {
  return <Screen header={<TabHeader title="Squads" />} />;
}
