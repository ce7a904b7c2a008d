import { useState, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { useTranslation } from 'react-i18next';
import { acceptGuestLink, cancelGuestLink } from '@data/people/mutations';
import { useSession } from '@data/session/contexts';
import type { GuestLink } from '@domain/generated/api';
import { Column, ConfirmationSheet, Text, UserRow } from '@ui/shared/components';
import { formatRelativeDay } from '@ui/shared/format/dates';
import { useAction } from '@ui/shared/hooks/useAction';
import { AcceptDeclineButtons } from '@ui/shared/people/AcceptDeclineButtons';
import { spacing } from '@ui/shared/theme';
import { showSuccessToast } from '@ui/shared/toast/toastStore';

export function ReceivedOffer({ link }: { link: GuestLink }): ReactNode {
  const { t } = useTranslation();
  const session = useSession();
  const [isConfirming, setIsConfirming] = useState(false);
  const declineOffer = useAction(() => cancelGuestLink(session, link.id));
  const { host, guestName } = link;

  async function acceptOffer(): Promise<void> {
    const { gameCount } = await acceptGuestLink(session, link.id);
    showSuccessToast(t('friends.guests.received.done', { count: gameCount }));
  }

  return (
    <>
      <UserRow
        user={host}
        title={t('friends.guests.received.title', { guestName })}
        subtitle={t('friends.guests.received.sender', {
          hostName: host.displayName,
          date: formatRelativeDay(link.createdAt),
        })}
      />
      <Column gap="md" style={styles.body}>
        <Text color="textSecondary">{t('friends.guests.received.message', { count: link.gameCount })}</Text>
        <AcceptDeclineButtons accept={{ run: () => setIsConfirming(true), isPending: false }} decline={declineOffer} />
      </Column>
      {isConfirming && (
        <ConfirmationSheet
          title={t('friends.guests.received.confirmTitle', { guestName })}
          message={t('friends.guests.received.confirmMessage')}
          confirmLabel={t('friends.guests.received.confirm')}
          variant="primary"
          onConfirm={acceptOffer}
          onClose={() => setIsConfirming(false)}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  body: { paddingHorizontal: spacing.lg, paddingBottom: spacing.lg },
});
