import type { ReactNode } from 'react';
import { Screen, ScreenHeader } from '@ui/shared/components';

export function BlockedUsersScreen(): ReactNode {
  return <Screen header={<ScreenHeader title="BlockedUsers" />} />;
}
