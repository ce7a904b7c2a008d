import type { ReactNode } from 'react';
import { Screen, ScreenHeader } from '@ui/shared/components';

export function RunRecapScreen(): ReactNode {
  return <Screen header={<ScreenHeader title="RunRecap" />} />;
}
