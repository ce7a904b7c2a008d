import type { ReactNode } from 'react';
import { Screen, ScreenHeader } from '@ui/shared/components';

export function NextGameScreen(): ReactNode {
  return <Screen header={<ScreenHeader title="NextGame" />} />;
}
