import type { ReactNode } from 'react';
import { OwnProfile } from '../components/OwnProfile';

export function ProfileScreen(): ReactNode {
  return <OwnProfile isPushed={false} />;
}
