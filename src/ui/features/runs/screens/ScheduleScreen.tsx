import type { ReactNode } from 'react';
import { Screen, TabHeader } from '@ui/shared/components';

export function ScheduleScreen(): ReactNode {
  return <Screen header={<TabHeader title="Schedule" />} />;
}
