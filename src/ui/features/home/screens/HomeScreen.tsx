import type { ReactNode } from 'react';
import { Screen, TabHeader } from '@ui/shared/components';

export function HomeScreen(): ReactNode {
  return <Screen header={<TabHeader title="Home" />} />;
}
