import type { PropsWithChildren, ReactNode } from 'react';
import { Screen, ScreenHeader, ScrollContent } from '@ui/shared/components';

/** Replaces the camera or the player with a loading, error or gone state. */
export function StateScreen({ children }: PropsWithChildren): ReactNode {
  return (
    <Screen header={<ScreenHeader backButton="close" />} offlineMessage={null}>
      <ScrollContent>{children}</ScrollContent>
    </Screen>
  );
}
