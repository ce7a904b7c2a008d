import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useTranslation } from 'react-i18next';
import {
  acceptFriendRequest,
  cancelFriendRequest,
  declineFriendRequest,
  sendFriendRequest,
} from '@data/people/mutations';
import { useSession } from '@data/session/contexts';
import type { Relationship, UserSummary } from '@domain/generated/api';
import { Badge, Button, IconButton, UserRow } from '@ui/shared/components';
import { mdiAccountPlusOutline, mdiClose } from '@ui/shared/generated/icons';
import { useAction } from '@ui/shared/hooks/useAction';
import { useIsNarrowLayout } from '@ui/shared/hooks/useIsNarrowLayout';
import { AcceptDeclineButtons } from '@ui/shared/people/AcceptDeclineButtons';
import { spacing } from '@ui/shared/theme';
import { showSuccessToast } from '@ui/shared/toast/toastStore';

const BADGE_COLORS = { self: 'textSecondary', friends: 'primary', blocked: 'danger' } as const;

function AddButton({ user }: { user: UserSummary }): ReactNode {
  const { t } = useTranslation();
  const session = useSession();
  const name = user.displayName;
  const sendRequest = useAction(async () => {
    await sendFriendRequest(session, user.id);
    showSuccessToast(t('friends.actions.sent', { name }));
  });
  return (
    <Button
      label={t('friends.actions.add')}
      accessibilityLabel={t('friends.actions.addLabel', { name })}
      icon={mdiAccountPlusOutline}
      isCompact
      onPress={sendRequest.run}
      isPending={sendRequest.isPending}
    />
  );
}

function CancelButton({ user }: { user: UserSummary }): ReactNode {
  const { t } = useTranslation();
  const session = useSession();
  const cancelRequest = useAction(() => cancelFriendRequest(session, user.id));
  return (
    <Button
      label={t('common.cancel')}
      accessibilityLabel={t('friends.actions.cancelLabel', { name: user.displayName })}
      variant="secondary"
      isCompact
      onPress={cancelRequest.run}
      isPending={cancelRequest.isPending}
    />
  );
}

function ReceivedRequestRow({ user }: { user: UserSummary }): ReactNode {
  const { t } = useTranslation();
  const session = useSession();
  const name = user.displayName;
  const isNarrow = useIsNarrowLayout();
  const labels = {
    accept: t('friends.actions.acceptLabel', { name }),
    decline: t('friends.actions.declineLabel', { name }),
  };
  const declineRequest = useAction(() => declineFriendRequest(session, user.id));
  const acceptRequest = useAction(async () => {
    await acceptFriendRequest(session, user.id);
    showSuccessToast(t('friends.actions.accepted', { name }));
  });

  if (isNarrow) {
    return (
      <>
        <UserRow user={user} />
        <View style={styles.answers}>
          <AcceptDeclineButtons accept={acceptRequest} decline={declineRequest} accessibilityLabels={labels} />
        </View>
      </>
    );
  }
  const actions = (
    <>
      <IconButton
        icon={mdiClose}
        iconSize={20}
        label={labels.decline}
        isFilled
        onPress={declineRequest.run}
        isDisabled={declineRequest.isPending || acceptRequest.isPending}
      />
      <Button
        label={t('friends.accept')}
        accessibilityLabel={labels.accept}
        isCompact
        onPress={acceptRequest.run}
        isPending={acceptRequest.isPending}
        isDisabled={declineRequest.isPending}
      />
    </>
  );
  return <UserRow user={user} actions={actions} />;
}

/** A user with the buttons that `relationship` allows. Their key keeps a recycled row from inheriting a pending state. */
export function RelationshipRow({ user, relationship }: { user: UserSummary; relationship: Relationship }): ReactNode {
  const { t } = useTranslation();
  switch (relationship) {
    case 'none':
      return <UserRow user={user} actions={<AddButton key={user.id} user={user} />} />;
    case 'request_sent':
      return <UserRow user={user} actions={<CancelButton key={user.id} user={user} />} />;
    case 'request_received':
      return <ReceivedRequestRow key={user.id} user={user} />;
    default: {
      const label = t(`friends.badges.${relationship}`);
      return (
        <UserRow
          user={user}
          accessibilityLabel={`${user.displayName}, @${user.handle}, ${label}`}
          trailing={<Badge label={label} color={BADGE_COLORS[relationship]} />}
        />
      );
    }
  }
}

const styles = StyleSheet.create({ answers: { paddingHorizontal: spacing.lg, paddingBottom: spacing.md } });
