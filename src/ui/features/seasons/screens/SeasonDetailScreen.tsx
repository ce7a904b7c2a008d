import type { ReactNode } from 'react';
import { Screen, ScreenHeader } from '@ui/shared/components';

export function SeasonDetailScreen(): ReactNode {
  return <Screen header={<ScreenHeader title="SeasonDetail" />} />;
}
