import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { hasErrorCode } from '@data/api/errors';
import { useSession } from '@data/session/contexts';
import { sendInvite } from '@data/squads/inviteMutations';
import type { InviteCandidate } from '@domain/squads/members';
import { Badge, Button, UserRow } from '@ui/shared/components';
import { useAction } from '@ui/shared/hooks/useAction';
import { showToast } from '@ui/shared/toast/toastStore';

export function InviteCandidateRow({ squadId, user, status }: InviteCandidate & { squadId: string }): ReactNode {
  const { t } = useTranslation();
  const session = useSession();
  const name = user.displayName;
  const invite = useAction(async () => {
    try {
      await sendInvite(session, { squadId, handle: user.handle });
    } catch (error) {
      if (!hasErrorCode(error, 'removed_from_squad')) {
        throw error;
      }
      // The general text of this error addresses the removed user.
      showToast({ tone: 'error', message: t('squads.invite.removedUser', { name }) });
    }
  });

  if (status !== 'invitable') {
    const statusLabel = t(`squads.invite.status.${status}`);
    return (
      <UserRow
        user={user}
        actions={<Badge label={statusLabel} color={status === 'invited' ? 'primary' : 'textSecondary'} />}
      />
    );
  }
  return (
    <UserRow
      user={user}
      actions={
        <Button
          isCompact
          label={t('squads.invite.send')}
          accessibilityLabel={t('squads.invite.sendLabel', { name })}
          onPress={invite.run}
          isPending={invite.isPending}
        />
      }
    />
  );
}
