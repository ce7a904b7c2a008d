import type { ReactNode } from 'react';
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
import { showSuccessToast } from '@ui/shared/toast/toastStore';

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

function AnswerButtons({ user }: { user: UserSummary }): ReactNode {
  const { t } = useTranslation();
  const session = useSession();
  const name = user.displayName;
  const declineRequest = useAction(() => declineFriendRequest(session, user.id));
  const acceptRequest = useAction(async () => {
    await acceptFriendRequest(session, user.id);
    showSuccessToast(t('friends.actions.accepted', { name }));
  });
  return (
    <>
      <IconButton
        icon={mdiClose}
        iconSize={20}
        label={t('friends.actions.declineLabel', { name })}
        isFilled
        onPress={declineRequest.run}
        isDisabled={declineRequest.isPending || acceptRequest.isPending}
      />
      <Button
        label={t('friends.accept')}
        accessibilityLabel={t('friends.actions.acceptLabel', { name })}
        isCompact
        onPress={acceptRequest.run}
        isPending={acceptRequest.isPending}
        isDisabled={declineRequest.isPending}
      />
    </>
  );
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
      return <UserRow user={user} actions={<AnswerButtons key={user.id} user={user} />} />;
    default:
      return <UserRow user={user} actions={<Badge label={t(`friends.badges.${relationship}`)} />} />;
  }
}
