import type { ReactNode } from 'react';
import { Screen, ScreenHeader } from '@ui/shared/components';

export function RunEditorScreen(): ReactNode {
  return <Screen header={<ScreenHeader title="RunEditor" />} />;
}
