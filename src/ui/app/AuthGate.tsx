import { useEffect, useState, type ReactNode } from 'react';
import { QueryClientProvider } from '@tanstack/react-query';
import { useStore } from 'zustand';
import { SessionProvider, useAuth, useDevice } from '@data/session/contexts';
import { Screen } from '@ui/shared/components';
import { parseDeepLink, type Destination } from './navigation/deepLinks';
import { SignedOutNavigator } from './navigation/SignedOutNavigator';
import { SignedInApp } from './SignedInApp';

/** Chooses between sign-in and the app. A deep link that arrives while signed out waits here until after sign-in. */
export function AuthGate(): ReactNode {
  const { links } = useDevice();
  const { isRestoring, session } = useStore(useAuth().store);
  const [pendingDestination, setPendingDestination] = useState<Destination | null>(null);

  useEffect(() => links.subscribeToLinks(url => setPendingDestination(parseDeepLink(url))), [links]);

  if (isRestoring) {
    return <Screen offlineMessage={null} />;
  }
  if (!session) {
    return <SignedOutNavigator />;
  }
  return (
    <SessionProvider value={session}>
      <QueryClientProvider client={session.queryClient}>
        <SignedInApp pendingDestination={pendingDestination} onDestinationOpened={() => setPendingDestination(null)} />
      </QueryClientProvider>
    </SessionProvider>
  );
}
