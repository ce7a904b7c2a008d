import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useFriendRequests, useGuestLinks } from '@data/people/queries';
import { Avatar, Badge, CardList, IconTile, ListRow, SectionHeader } from '@ui/shared/components';
import { mdiAccountMultipleOutline, mdiAccountSwitchOutline, mdiCrown } from '@ui/shared/generated/icons';
import { useIsNarrowLayout } from '@ui/shared/hooks/useIsNarrowLayout';
import { useAppNavigation } from '@ui/shared/navigation/useAppNavigation';
import { BadgedIconButton } from '@ui/shared/notifications/BadgedIconButton';

export function FriendsButton(): ReactNode {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const requestCount = useFriendRequests('incoming').data?.length ?? 0;
  return (
    <BadgedIconButton
      icon={mdiAccountMultipleOutline}
      label={requestCount > 0 ? t('friends.titleWithRequestCount', { count: requestCount }) : t('friends.title')}
      color="onArtwork"
      badgeCount={requestCount}
      onPress={() => navigation.navigate('Friends')}
    />
  );
}

/** The newest offer of a guest's games that waits for the user's answer. */
export function GuestOfferNotice(): ReactNode {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const link = useGuestLinks('incoming').data?.[0];
  if (!link) {
    return null;
  }
  return (
    <CardList>
      <ListRow
        title={t('friends.guests.received.title', { guestName: link.guestName })}
        subtitle={t('profile.guestOffer', { hostName: link.host.displayName })}
        leading={<Avatar name={link.guestName} />}
        hasChevron
        onPress={() => navigation.navigate('Guests', { tab: 'incoming' })}
      />
    </CardList>
  );
}

export function UpgradeCard(): ReactNode {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  return (
    <CardList>
      <ListRow
        title={t('profile.upgrade.title')}
        titleColor="warning"
        subtitle={t('profile.upgrade.description')}
        accessibilityLabel={t('profile.upgrade.title')}
        leading={<IconTile icon={mdiCrown} color="warning" size={40} />}
        hasChevron
        onPress={() => navigation.navigate('Paywall')}
      />
    </CardList>
  );
}

export function PeopleSection({ friendCount }: { friendCount: number | undefined }): ReactNode {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const { data: requests = [] } = useFriendRequests('incoming');
  const isNarrow = useIsNarrowLayout();
  const title = t('friends.title');
  const subtitle = friendCount ? t('profile.friendCount', { count: friendCount }) : t('profile.people.findFriends');
  const badgeLabel = requests.length > 0 ? t('profile.people.newRequest', { count: requests.length }) : undefined;
  return (
    <>
      <SectionHeader title={t('profile.people.title')} />
      <CardList>
        <ListRow
          title={title}
          subtitle={subtitle}
          accessibilityLabel={[title, subtitle, badgeLabel].filter(Boolean).join(', ')}
          leading={<IconTile icon={mdiAccountMultipleOutline} size={40} />}
          trailing={
            badgeLabel !== undefined && (
              <Badge label={isNarrow ? String(requests.length) : badgeLabel} color="primary" />
            )
          }
          hasChevron
          onPress={() => navigation.navigate('Friends')}
        />
        <ListRow
          title={t('friends.guests.title')}
          subtitle={t('profile.people.guestsDescription')}
          leading={<IconTile icon={mdiAccountSwitchOutline} size={40} />}
          hasChevron
          onPress={() => navigation.navigate('Guests')}
        />
      </CardList>
    </>
  );
}
