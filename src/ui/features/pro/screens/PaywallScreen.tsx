import type { ReactNode } from 'react';
import { Screen, ScreenHeader } from '@ui/shared/components';

export function PaywallScreen(): ReactNode {
  return <Screen header={<ScreenHeader title="Paywall" />} />;
}
