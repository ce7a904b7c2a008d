import type { ReactNode } from 'react';
import { Screen, ScreenHeader } from '@ui/shared/components';

export function HighlightPlayerScreen(): ReactNode {
  return <Screen header={<ScreenHeader title="HighlightPlayer" />} />;
}
