import type { ReactNode } from 'react';
import { Screen, ScreenHeader } from '@ui/shared/components';

export function GameEditorScreen(): ReactNode {
  return <Screen header={<ScreenHeader title="GameEditor" />} />;
}
