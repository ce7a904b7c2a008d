import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import {
  acceptFriendRequest,
  cancelFriendRequest,
  declineFriendRequest,
  sendFriendRequest,
} from '@data/people/mutations';
import { useSession } from '@data/session/contexts';
import type { UserProfile } from '@domain/generated/api';
import { Button, Card, StateView, Text } from '@ui/shared/components';
import {
  mdiAccountCancelOutline,
  mdiAccountCheckOutline,
  mdiAccountClockOutline,
  mdiAccountPlusOutline,
} from '@ui/shared/generated/icons';
import { useAction } from '@ui/shared/hooks/useAction';
import { useUnblock } from '@ui/shared/moderation/useUnblock';
import { AcceptDeclineButtons } from '@ui/shared/people/AcceptDeclineButtons';

interface FriendshipControlsProps {
  profile: UserProfile;
  onOpenMenu: () => void;
}

export function FriendshipControls({ profile, onOpenMenu }: FriendshipControlsProps): ReactNode {
  const { t } = useTranslation();
  const session = useSession();
  const sendRequest = useAction(() => sendFriendRequest(session, profile.id));
  const cancelRequest = useAction(() => cancelFriendRequest(session, profile.id));
  const acceptRequest = useAction(() => acceptFriendRequest(session, profile.id));
  const declineRequest = useAction(() => declineFriendRequest(session, profile.id));
  const unblock = useUnblock(profile);

  switch (profile.relationship) {
    case 'none':
      return (
        <Button
          label={t('profile.friendship.add')}
          icon={mdiAccountPlusOutline}
          onPress={sendRequest.run}
          isPending={sendRequest.isPending}
        />
      );
    case 'request_sent':
      return (
        <Button
          label={t('profile.friendship.cancel')}
          variant="secondary"
          icon={mdiAccountClockOutline}
          onPress={cancelRequest.run}
          isPending={cancelRequest.isPending}
        />
      );
    case 'request_received':
      return (
        <Card>
          <Text variant="bodyStrong">{t('profile.friendship.received', { name: profile.displayName })}</Text>
          <AcceptDeclineButtons accept={acceptRequest} decline={declineRequest} />
        </Card>
      );
    case 'friends':
      return (
        <Button
          label={t('profile.friendship.accepted')}
          variant="secondary"
          icon={mdiAccountCheckOutline}
          iconColor="primary"
          onPress={onOpenMenu}
        />
      );
    case 'blocked':
      return (
        <StateView
          isCompact
          icon={mdiAccountCancelOutline}
          iconColor="danger"
          title={t('moderation.block.profileTitle')}
          message={t('moderation.block.effects')}
          action={{ label: t('moderation.unblock.action'), onPress: unblock.run, isPending: unblock.isPending }}
        />
      );
    case 'self':
      return null;
  }
}
