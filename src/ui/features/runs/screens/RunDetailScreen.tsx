import type { ReactNode } from 'react';
import { Screen, ScreenHeader } from '@ui/shared/components';

export function RunDetailScreen(): ReactNode {
  return <Screen header={<ScreenHeader title="RunDetail" />} />;
}
