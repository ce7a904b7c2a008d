import type { ReactNode } from 'react';
import { Screen, ScreenHeader } from '@ui/shared/components';

export function FilmRoomScreen(): ReactNode {
  return <Screen header={<ScreenHeader title="FilmRoom" />} />;
}
