import type { ReactNode } from 'react';
import { Screen, ScreenHeader } from '@ui/shared/components';

export function StartGameScreen(): ReactNode {
  return <Screen header={<ScreenHeader title="StartGame" />} />;
}
