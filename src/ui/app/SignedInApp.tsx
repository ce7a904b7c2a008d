import { useMemo, type PropsWithChildren, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { CurrentUserProvider, hasProfile, useCurrentUserQuery, type UserWithProfile } from '@data/currentUser/queries';
import { useFallbackUser } from '@data/currentUser/useFallbackUser';
import { DraftDataLoader } from '@data/draft/DraftDataLoader';
import { useAuth } from '@data/session/contexts';
import { hasProExpired } from '@domain/plans';
import { ProfileSetupScreen } from '@ui/features/profileEditor/screens/ProfileSetupScreen';
import { QueryFallback, Screen, ScrollContent, Skeleton, TabHeader, TextButton, Wordmark } from '@ui/shared/components';
import { useAction } from '@ui/shared/hooks/useAction';
import { useCurrentTime } from '@ui/shared/hooks/useCurrentTime';
import { SignedInNavigator, type PendingDestinationProps } from './navigation/SignedInNavigator';

/** Ends Pro on every screen at `proExpiresAt`, also without a connection. */
function UserProvider({ user, children }: PropsWithChildren<{ user: UserWithProfile }>): ReactNode {
  const isExpired = hasProExpired(user, useCurrentTime());
  const value = useMemo(() => (isExpired ? { ...user, isPro: false, bannerColor: null } : user), [user, isExpired]);
  return <CurrentUserProvider value={value}>{children}</CurrentUserProvider>;
}

export function SignedInApp(props: PendingDestinationProps): ReactNode {
  const { t } = useTranslation();
  const signOut = useAction(useAuth().signOut);
  const userQuery = useCurrentUserQuery();
  const fallbackUser = useFallbackUser();
  const user = userQuery.data ?? fallbackUser;

  if (!user) {
    return (
      <Screen
        header={<TabHeader title={<Wordmark />} />}
        footer={!userQuery.isFetching && <TextButton label={t('settings.signOut.action')} onPress={signOut.run} />}
        offlineMessage={null}
      >
        <ScrollContent>
          <QueryFallback query={userQuery} skeleton={<Skeleton cardHeights={[160, 72]} rowCount={4} />} />
        </ScrollContent>
      </Screen>
    );
  }
  if (!hasProfile(user)) {
    return <ProfileSetupScreen user={user} />;
  }
  return (
    <UserProvider user={user}>
      <DraftDataLoader />
      <SignedInNavigator {...props} />
    </UserProvider>
  );
}
