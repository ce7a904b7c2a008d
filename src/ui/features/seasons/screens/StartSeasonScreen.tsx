import type { ReactNode } from 'react';
import { Screen, ScreenHeader } from '@ui/shared/components';

export function StartSeasonScreen(): ReactNode {
  return <Screen header={<ScreenHeader title="StartSeason" />} />;
}
