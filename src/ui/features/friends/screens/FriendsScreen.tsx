import type { ReactNode } from 'react';
import { Screen, ScreenHeader } from '@ui/shared/components';

export function FriendsScreen(): ReactNode {
  return <Screen header={<ScreenHeader title="Friends" />} />;
}
