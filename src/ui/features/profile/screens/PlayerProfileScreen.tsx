import type { ReactNode } from 'react';
import { useSession } from '@data/session/contexts';
import type { ScreenProps } from '@ui/shared/navigation/types';
import { OtherProfile } from '../components/OtherProfile';
import { OwnProfile } from '../components/OwnProfile';

export function PlayerProfileScreen({ route }: ScreenProps<'PlayerProfile'>): ReactNode {
  const session = useSession();
  const { userId } = route.params;
  return userId === session.userId ? <OwnProfile isPushed /> : <OtherProfile key={userId} userId={userId} />;
}
