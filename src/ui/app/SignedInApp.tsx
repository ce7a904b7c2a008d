import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { CurrentUserProvider, hasProfile, useCurrentUserQuery } from '@data/currentUser/queries';
import { useFallbackUser } from '@data/currentUser/useFallbackUser';
import { DraftDataLoader } from '@data/draft/DraftDataLoader';
import { useAuth } from '@data/session/contexts';
import { ProfileSetupScreen } from '@ui/features/profileEditor/screens/ProfileSetupScreen';
import { QueryFallback, Screen, ScrollContent, Skeleton, TabHeader, TextButton, Wordmark } from '@ui/shared/components';
import { useAction } from '@ui/shared/hooks/useAction';
import { SignedInNavigator, type PendingDestinationProps } from './navigation/SignedInNavigator';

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
    <CurrentUserProvider value={user}>
      <DraftDataLoader />
      <SignedInNavigator {...props} />
    </CurrentUserProvider>
  );
}
