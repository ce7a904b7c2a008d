import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useGuestLinks, useGuests } from '@data/people/queries';
import type { Guest } from '@domain/generated/api';
import { Avatar, Badge, Button, CardList, ListRow, QueryList, SectionIntro, StateView } from '@ui/shared/components';
import { formatRelativeDay } from '@ui/shared/format/dates';
import { mdiAccountSwitchOutline, mdiClockOutline } from '@ui/shared/generated/icons';
import { GuestOfferSheet } from './GuestOfferSheet';
import { ReceivedOffer } from './ReceivedOffer';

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

/** The guests of the user's games, under the newest offer that the user received. */
export function GuestList(): ReactNode {
  const { t } = useTranslation();
  const guestsQuery = useGuests();
  const linksQuery = useGuestLinks('incoming');
  const [selectedGuest, setSelectedGuest] = useState<Guest | null>(null);
  const newestLink = linksQuery.data?.[0];
  const hasGuests = Boolean(guestsQuery.data?.length);

  const header = (
    <>
      {newestLink && (
        <CardList>
          <ReceivedOffer key={newestLink.id} link={newestLink} />
        </CardList>
      )}
      {hasGuests && <SectionIntro title={t('friends.guests.introTitle')} message={t('friends.guests.introMessage')} />}
    </>
  );

  return (
    <>
      <QueryList
        query={guestsQuery}
        otherQueries={[linksQuery]}
        header={header}
        getKey={guest => guest.guestId}
        renderItem={guest => <GuestRow guest={guest} onOffer={() => setSelectedGuest(guest)} />}
        emptyState={
          <StateView
            icon={mdiAccountSwitchOutline}
            title={t('friends.guests.emptyTitle')}
            message={t('friends.guests.emptyMessage')}
          />
        }
      />
      {selectedGuest && <GuestOfferSheet guest={selectedGuest} onClose={() => setSelectedGuest(null)} />}
    </>
  );
}
