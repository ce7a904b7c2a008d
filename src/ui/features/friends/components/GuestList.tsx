import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { PagedQuery } from '@data/query/usePagedQuery';
import type { Guest } from '@domain/generated/api';
import { Avatar, Badge, Button, ListRow, QueryList, SectionIntro, StateView } from '@ui/shared/components';
import { formatRelativeDay } from '@ui/shared/format/dates';
import { mdiAccountSwitchOutline, mdiClockOutline } from '@ui/shared/generated/icons';
import { useAppNavigation } from '@ui/shared/navigation/useAppNavigation';
import { GuestOfferSheet } from './GuestOfferSheet';

function GuestRow({ guest, onOffer }: { guest: Guest; onOffer: () => void }): ReactNode {
  const { t } = useTranslation();
  const { guestName, gameCount, lastPlayedAt, pendingLinkId } = guest;
  return (
    <ListRow
      title={guestName}
      subtitle={t('friends.guests.summary', { count: gameCount, date: formatRelativeDay(lastPlayedAt) })}
      leading={<Avatar name={guestName} />}
      actions={
        pendingLinkId ? (
          <Badge label={t('friends.guests.offer.pending')} icon={mdiClockOutline} color="warning" />
        ) : (
          <Button
            label={t('friends.guests.offer.action')}
            accessibilityLabel={t('friends.guests.offer.label', { guestName })}
            variant="secondary"
            isCompact
            onPress={onOffer}
          />
        )
      }
    />
  );
}

export function GuestList({ guestsQuery }: { guestsQuery: PagedQuery<Guest> }): ReactNode {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const [selectedGuest, setSelectedGuest] = useState<Guest | null>(null);
  const hasGuests = Boolean(guestsQuery.data?.length);
  return (
    <>
      <QueryList
        query={guestsQuery}
        header={
          hasGuests && (
            <SectionIntro title={t('friends.guests.introTitle')} message={t('friends.guests.introMessage')} />
          )
        }
        getKey={guest => guest.guestId}
        renderItem={guest => <GuestRow guest={guest} onOffer={() => setSelectedGuest(guest)} />}
        emptyState={
          <StateView
            icon={mdiAccountSwitchOutline}
            title={t('friends.guests.emptyTitle')}
            message={t('friends.guests.emptyMessage')}
            action={{ label: t('home.startGame'), onPress: () => navigation.navigate('StartGame') }}
          />
        }
      />
      {selectedGuest && <GuestOfferSheet guest={selectedGuest} onClose={() => setSelectedGuest(null)} />}
    </>
  );
}
