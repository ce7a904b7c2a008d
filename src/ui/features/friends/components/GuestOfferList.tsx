import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { cancelGuestLink } from '@data/people/mutations';
import { useGuestLinks, type Direction } from '@data/people/queries';
import { useSession } from '@data/session/contexts';
import type { GuestLink } from '@domain/generated/api';
import { Button, QueryList, StateView, UserRow } from '@ui/shared/components';
import { mdiAccountSwitchOutline } from '@ui/shared/generated/icons';
import { useAction } from '@ui/shared/hooks/useAction';
import { ReceivedOffer } from './ReceivedOffer';

function SentOffer({ link: { id, user, guestName, gameCount } }: { link: GuestLink }): ReactNode {
  const { t } = useTranslation();
  const session = useSession();
  const withdrawOffer = useAction(() => cancelGuestLink(session, id));
  return (
    <UserRow
      user={user}
      subtitle={t('friends.guests.sent.summary', { guestName, count: gameCount })}
      actions={
        <Button
          label={t('friends.guests.sent.withdraw')}
          accessibilityLabel={t('friends.guests.sent.withdrawLabel', { guestName })}
          variant="secondary"
          isCompact
          onPress={withdrawOffer.run}
          isPending={withdrawOffer.isPending}
        />
      }
    />
  );
}

export function GuestOfferList({ direction }: { direction: Direction }): ReactNode {
  const { t } = useTranslation();
  const linksQuery = useGuestLinks(direction);
  const Offer = direction === 'incoming' ? ReceivedOffer : SentOffer;
  return (
    <QueryList
      query={linksQuery}
      getKey={link => link.id}
      renderItem={link => <Offer key={link.id} link={link} />}
      emptyState={
        <StateView
          icon={mdiAccountSwitchOutline}
          title={t(`friends.guests.emptyOffers.${direction}.title`)}
          message={t(`friends.guests.emptyOffers.${direction}.message`)}
        />
      }
    />
  );
}
