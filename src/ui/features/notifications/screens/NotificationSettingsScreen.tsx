import type { ReactNode } from 'react';
import { Screen, ScreenHeader } from '@ui/shared/components';

export function NotificationSettingsScreen(): ReactNode {
  return <Screen header={<ScreenHeader title="NotificationSettings" />} />;
}
