import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useSession } from '@data/session/contexts';
import { revokeInvite } from '@data/squads/inviteMutations';
import { useSentInvites } from '@data/squads/queries';
import type { Squad, SquadInvite } from '@domain/generated/api';
import { Button, QueryList, StateView, UserRow } from '@ui/shared/components';
import { formatRelativeDay } from '@ui/shared/format/dates';
import { mdiEmailOutline } from '@ui/shared/generated/icons';
import { useAction } from '@ui/shared/hooks/useAction';

function PendingInviteRow({
  squad,
  invite: { user, inviter, createdAt },
}: {
  squad: Squad;
  invite: SquadInvite;
}): ReactNode {
  const { t } = useTranslation();
  const session = useSession();
  const revoke = useAction(() => revokeInvite(session, { squadId: squad.id, userId: user.id }));
  const isOwnInvite = inviter.id === session.userId;
  const inviterText = isOwnInvite
    ? t('squads.invite.invitedByYou')
    : t('squads.invite.invitedBy', { name: inviter.displayName });
  return (
    <UserRow
      user={user}
      subtitle={`${inviterText} · ${formatRelativeDay(createdAt)}`}
      actions={
        (isOwnInvite || squad.role === 'admin') && (
          <Button
            isCompact
            variant="secondary"
            label={t('common.cancel')}
            accessibilityLabel={t('squads.invite.revokeLabel', { name: user.displayName })}
            onPress={revoke.run}
            isPending={revoke.isPending}
          />
        )
      }
    />
  );
}

export function PendingInvitesTab({ squad, onFindPlayers }: { squad: Squad; onFindPlayers: () => void }): ReactNode {
  const { t } = useTranslation();
  const invitesQuery = useSentInvites(squad.id);
  return (
    <QueryList
      query={invitesQuery}
      getKey={invite => invite.user.id}
      renderItem={invite => <PendingInviteRow key={invite.user.id} squad={squad} invite={invite} />}
      emptyState={
        <StateView
          icon={mdiEmailOutline}
          title={t('squads.invite.noPendingTitle')}
          message={t('squads.invite.noPendingMessage')}
          action={{ label: t('squads.invite.tabs.players'), onPress: onFindPlayers }}
        />
      }
    />
  );
}
