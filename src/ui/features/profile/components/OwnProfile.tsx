import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useCurrentUser } from '@data/currentUser/queries';
import { useUserProfile } from '@data/people/queries';
import { IconButton } from '@ui/shared/components';
import { mdiCogOutline, mdiPencilOutline } from '@ui/shared/generated/icons';
import { HighlightReel } from '@ui/shared/highlights/HighlightReel';
import { useAppNavigation } from '@ui/shared/navigation/useAppNavigation';
import { CareerSection } from './CareerSection';
import { LeaderboardCard } from './LeaderboardCard';
import { FriendsButton, GuestOfferNotice, PeopleSection, UpgradeCard } from './OwnProfileLinks';
import { ProfileLayout } from './ProfileLayout';
import { SeasonTitles } from './SeasonTitles';
import { TrendsSection } from './TrendsSection';
import { UnsyncedGamesNotice } from './UnsyncedGamesNotice';

/** The signed-in user's profile, as the Profile tab or pushed from their own avatar. */
export function OwnProfile({ isPushed }: { isPushed: boolean }): ReactNode {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const user = useCurrentUser();
  const { data: profile } = useUserProfile(user.id);

  const actions = (
    <>
      {!isPushed && <FriendsButton />}
      <IconButton
        icon={mdiPencilOutline}
        label={t('profileEditor.editTitle')}
        color="onArtwork"
        onPress={() => navigation.navigate('EditProfile')}
      />
      <IconButton
        icon={mdiCogOutline}
        label={t('settings.title')}
        color="onArtwork"
        onPress={() => navigation.navigate('Settings')}
      />
    </>
  );

  return (
    <ProfileLayout userId={user.id} identity={{ ...profile, ...user }} hasBackButton={isPushed} actions={actions}>
      <UnsyncedGamesNotice />
      <GuestOfferNotice />
      <CareerSection userId={user.id} />
      <LeaderboardCard />
      {!user.isPro && <UpgradeCard />}
      <HighlightReel userId={user.id} />
      <SeasonTitles titles={profile?.titles} />
      <TrendsSection userId={user.id} />
      <PeopleSection friendCount={profile?.friendCount} />
    </ProfileLayout>
  );
}
