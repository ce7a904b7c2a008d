import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useSession } from '@data/session/contexts';
import { removeMember, setMemberRole } from '@data/squads/mutations';
import type { SquadMember, UserSummary } from '@domain/generated/api';
import { listMemberChanges, type MemberChange } from '@domain/squads/members';
import { ConfirmationSheet, MenuSheet, Text } from '@ui/shared/components';
import { formatDate } from '@ui/shared/format/dates';
import { mdiAccountRemoveOutline, mdiShieldAccountOutline, mdiShieldOffOutline } from '@ui/shared/generated/icons';

const ICON_BY_CHANGE: Record<MemberChange, string> = {
  promote: mdiShieldAccountOutline,
  demote: mdiShieldOffOutline,
  demoteSelf: mdiShieldOffOutline,
  remove: mdiAccountRemoveOutline,
};

export interface MemberChangeRequest {
  user: UserSummary;
  change: MemberChange;
}

interface MemberMenuSheetProps {
  member: SquadMember;
  onSelect: (request: MemberChangeRequest) => void;
  onClose: () => void;
}

export function MemberMenuSheet({ member, onSelect, onClose }: MemberMenuSheetProps): ReactNode {
  const { t } = useTranslation();
  const { userId } = useSession();
  const items = listMemberChanges(member, userId).map(change => ({
    icon: ICON_BY_CHANGE[change],
    label: t(`squads.members.${change}.action`),
    isDestructive: change === 'remove',
    onPress: () => onSelect({ user: member.user, change }),
  }));
  return (
    <MenuSheet title={member.user.displayName} items={items} onClose={onClose}>
      <Text color="textSecondary">
        {t('squads.members.joinDate', { handle: member.user.handle, date: formatDate(member.joinedAt) })}
      </Text>
    </MenuSheet>
  );
}

interface MemberChangeSheetProps extends MemberChangeRequest {
  squadId: string;
  onClose: () => void;
}

export function MemberChangeSheet({ squadId, user, change, onClose }: MemberChangeSheetProps): ReactNode {
  const { t } = useTranslation();
  const session = useSession();

  function applyChange(): Promise<void> {
    const memberKey = { squadId, userId: user.id };
    if (change === 'remove') {
      return removeMember(session, memberKey);
    }
    return setMemberRole(session, memberKey, change === 'promote' ? 'admin' : 'member');
  }

  return (
    <ConfirmationSheet
      title={t(`squads.members.${change}.title`, { name: user.displayName })}
      message={t(`squads.members.${change}.message`)}
      confirmLabel={t(`squads.members.${change}.action`)}
      variant={change === 'promote' ? 'primary' : 'danger'}
      onConfirm={applyChange}
      onClose={onClose}
    />
  );
}
