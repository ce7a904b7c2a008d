import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { v4 as createId } from 'uuid';
import { createGuestLink } from '@data/people/mutations';
import { useRosterQuery } from '@data/roster/queries';
import { useSession } from '@data/session/contexts';
import type { Guest, RosterEntry, UserSummary } from '@domain/generated/api';
import { filterUsers } from '@domain/users';
import {
  CardList,
  ConfirmationSheet,
  QueryContent,
  SearchBox,
  Sheet,
  Skeleton,
  StateView,
  Text,
  UserRow,
} from '@ui/shared/components';
import { mdiAccountSearchOutline } from '@ui/shared/generated/icons';
import { useAppNavigation } from '@ui/shared/navigation/useAppNavigation';
import { showSuccessToast } from '@ui/shared/toast/toastStore';

/** A sheet is not virtualized. The search box reaches the other users. */
const MAX_RECIPIENT_COUNT = 20;

interface RecipientPickerProps {
  roster: RosterEntry[];
  onSelect: (user: UserSummary) => void;
}

function RecipientPicker({ roster, onSelect }: RecipientPickerProps): ReactNode {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const { userId } = useSession();
  const [searchText, setSearchText] = useState('');
  const recipients = roster.flatMap(({ user }) => (user && user.id !== userId ? [user] : []));
  const matches = filterUsers(recipients, searchText);
  return (
    <>
      {recipients.length > 0 && (
        <SearchBox label={t('friends.guests.offer.search')} value={searchText} onChangeText={setSearchText} />
      )}
      {matches.length > 0 ? (
        <CardList>
          {matches.slice(0, MAX_RECIPIENT_COUNT).map(user => (
            <UserRow key={user.id} user={user} hasChevron onPress={() => onSelect(user)} />
          ))}
        </CardList>
      ) : (
        <StateView
          isCompact
          icon={mdiAccountSearchOutline}
          title={t('friends.guests.offer.noMatchTitle')}
          message={t('friends.guests.offer.noMatchMessage')}
          action={{ label: t('friends.findFriends'), onPress: () => navigation.navigate('Friends') }}
        />
      )}
      {matches.length > MAX_RECIPIENT_COUNT && (
        <Text variant="secondary" color="textSecondary" align="center">
          {t('friends.guests.offer.moreMatches', { count: matches.length - MAX_RECIPIENT_COUNT })}
        </Text>
      )}
    </>
  );
}

/** Asks which user `guest` is, and then confirms the offer. */
export function GuestOfferSheet({ guest, onClose }: { guest: Guest; onClose: () => void }): ReactNode {
  const { t } = useTranslation();
  const session = useSession();
  const rosterQuery = useRosterQuery();
  const [linkId] = useState(() => createId());
  const [recipient, setRecipient] = useState<UserSummary>();
  const { guestId, guestName } = guest;

  async function sendOffer(user: UserSummary): Promise<void> {
    await createGuestLink(session, { id: linkId, guestId, userId: user.id });
    showSuccessToast(t('friends.guests.offer.done', { name: user.displayName }));
  }

  if (recipient) {
    const { displayName: name, handle } = recipient;
    return (
      <ConfirmationSheet
        title={t('friends.guests.offer.confirmTitle', { guestName })}
        message={t('friends.guests.offer.confirmMessage', { guestName, name, handle })}
        confirmLabel={t('friends.guests.offer.confirm')}
        variant="primary"
        onConfirm={() => sendOffer(recipient)}
        onClose={onClose}
      />
    );
  }
  return (
    <Sheet title={t('friends.guests.offer.pickerTitle', { guestName })} onClose={onClose}>
      <Text color="textSecondary">{t('friends.guests.offer.pickerMessage')}</Text>
      <QueryContent query={rosterQuery} skeleton={<Skeleton rowCount={4} />} isCompact>
        {roster => <RecipientPicker roster={roster} onSelect={setRecipient} />}
      </QueryContent>
    </Sheet>
  );
}
