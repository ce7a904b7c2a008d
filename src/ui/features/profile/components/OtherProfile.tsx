import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useUserProfile } from '@data/people/queries';
import { getVisibleData, IconButton, QueryFallback, Screen, ScreenHeader, ScrollContent } from '@ui/shared/components';
import { mdiDotsHorizontal } from '@ui/shared/generated/icons';
import { HighlightReel } from '@ui/shared/highlights/HighlightReel';
import { CareerSection } from './CareerSection';
import { FriendshipControls } from './FriendshipControls';
import { HeadToHead } from './HeadToHead';
import { PlayerSheets, type PlayerSheetName } from './PlayerSheets';
import { ProfileLayout } from './ProfileLayout';
import { SeasonTitles } from './SeasonTitles';
import { TrendsSection } from './TrendsSection';

export function OtherProfile({ userId }: { userId: string }): ReactNode {
  const { t } = useTranslation();
  const profileQuery = useUserProfile(userId);
  const [openSheet, setOpenSheet] = useState<PlayerSheetName | null>(null);
  const profile = getVisibleData(profileQuery);

  if (!profile && !profileQuery.isFetching) {
    return (
      <Screen header={<ScreenHeader />} offlineMessage={null}>
        <ScrollContent>
          <QueryFallback query={profileQuery} skeleton={null} goneTitle={t('profile.goneTitle')} />
        </ScrollContent>
      </Screen>
    );
  }

  function openMenu(): void {
    setOpenSheet('menu');
  }

  // The sections mount while the profile loads, so that all requests start together.
  return (
    <ProfileLayout
      userId={userId}
      identity={profile}
      hasBackButton
      actions={
        profile && (
          <IconButton icon={mdiDotsHorizontal} label={t('common.moreOptions')} color="onArtwork" onPress={openMenu} />
        )
      }
    >
      {profile && <FriendshipControls profile={profile} onOpenMenu={openMenu} />}
      <HeadToHead userId={userId} />
      <CareerSection userId={userId} />
      {profile?.relationship !== 'blocked' && <HighlightReel userId={userId} />}
      <SeasonTitles titles={profile?.titles} />
      <TrendsSection userId={userId} />
      {profile && openSheet && <PlayerSheets profile={profile} openSheet={openSheet} onChange={setOpenSheet} />}
    </ProfileLayout>
  );
}
