import type { ReactNode } from 'react';
import { Screen, ScreenHeader } from '@ui/shared/components';

export function EndSeasonScreen(): ReactNode {
  return <Screen header={<ScreenHeader title="EndSeason" />} />;
}
