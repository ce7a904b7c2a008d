import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useSession } from '@data/session/contexts';
import { leaveSquad } from '@data/squads/mutations';
import { useSquadMembers } from '@data/squads/queries';
import type { Squad } from '@domain/generated/api';
import { isLastAdmin } from '@domain/squads/members';
import { ConfirmationSheet } from '@ui/shared/components';
import { useAppNavigation } from '@ui/shared/navigation/useAppNavigation';
import { showSuccessToast } from '@ui/shared/toast/toastStore';
import { DeleteSquadSheet } from './DeleteSquadSheet';

/** Confirms leaving. Where the server would answer `last_admin`, it offers the step that resolves that instead. */
export function LeaveSquadSheet({ squad, onClose }: { squad: Squad; onClose: () => void }): ReactNode {
  const { t } = useTranslation();
  const session = useSession();
  const navigation = useAppNavigation();
  const members = useSquadMembers(squad.id).data ?? [];

  async function confirmLeaving(): Promise<void> {
    await leaveSquad(session, squad);
    navigation.popTo('Tabs', { screen: 'Squads' });
    showSuccessToast(t('squads.leave.done', { name: squad.name }));
  }

  if (squad.memberCount === 1) {
    return (
      <DeleteSquadSheet
        squad={squad}
        title={t('squads.leave.soleMemberTitle')}
        message={t('squads.leave.soleMemberMessage')}
        onClose={onClose}
      />
    );
  }
  if (isLastAdmin(members, session.userId)) {
    return (
      <ConfirmationSheet
        title={t('squads.leave.lastAdminTitle')}
        message={t('squads.leave.lastAdminMessage')}
        confirmLabel={t('squads.leave.lastAdminAction')}
        variant="primary"
        onConfirm={() => navigation.navigate('SquadDetail', { squadId: squad.id, tab: 'members' })}
        onClose={onClose}
      />
    );
  }
  return (
    <ConfirmationSheet
      title={t('squads.leave.title', { name: squad.name })}
      message={t('squads.leave.message')}
      confirmLabel={t('squads.leave.action')}
      onConfirm={confirmLeaving}
      onClose={onClose}
    />
  );
}
