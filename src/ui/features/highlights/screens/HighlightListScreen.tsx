import type { ReactNode } from 'react';
import { Screen, ScreenHeader } from '@ui/shared/components';

export function HighlightListScreen(): ReactNode {
  return <Screen header={<ScreenHeader title="HighlightList" />} />;
}
