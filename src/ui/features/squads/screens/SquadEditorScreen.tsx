import type { ReactNode } from 'react';
import { Screen, ScreenHeader } from '@ui/shared/components';

export function SquadEditorScreen(): ReactNode {
  return <Screen header={<ScreenHeader title="SquadEditor" />} />;
}
