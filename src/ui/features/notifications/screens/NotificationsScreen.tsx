import type { ReactNode } from 'react';
import { Screen, ScreenHeader } from '@ui/shared/components';

export function NotificationsScreen(): ReactNode {
  return <Screen header={<ScreenHeader title="Notifications" />} />;
}
