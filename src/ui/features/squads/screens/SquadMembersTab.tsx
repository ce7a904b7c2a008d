import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useTranslation } from 'react-i18next';
import { useSession } from '@data/session/contexts';
import { useSquad, useSquadMembers } from '@data/squads/queries';
import type { SquadMember } from '@domain/generated/api';
import { isLastAdmin } from '@domain/squads/members';
import { Badge, Button, IconButton, QueryList, StateView, UserRow } from '@ui/shared/components';
import { mdiAccountGroup, mdiAccountPlusOutline, mdiDotsHorizontal } from '@ui/shared/generated/icons';
import { useAppNavigation } from '@ui/shared/navigation/useAppNavigation';
import { spacing } from '@ui/shared/theme';
import { MemberChangeSheet, MemberMenuSheet, type MemberChangeRequest } from '../components/MemberSheets';

function MemberRow({
  member: { user, role },
  onOpenMenu,
}: {
  member: SquadMember;
  onOpenMenu?: () => void;
}): ReactNode {
  const { t } = useTranslation();
  const { userId } = useSession();
  const subtitle = user.id === userId ? `@${user.handle} · ${t('common.you')}` : `@${user.handle}`;
  const roleLabel = role === 'admin' ? t('squads.members.admin') : undefined;
  return (
    <UserRow
      user={user}
      subtitle={subtitle}
      accessibilityLabel={[user.displayName, subtitle, roleLabel].filter(Boolean).join(', ')}
      trailing={roleLabel !== undefined && <Badge label={roleLabel} color="primary" />}
      actions={
        onOpenMenu && (
          <View style={styles.menuButton}>
            <IconButton
              icon={mdiDotsHorizontal}
              color="textSecondary"
              label={t('squads.members.optionsLabel', { name: user.displayName })}
              onPress={onOpenMenu}
            />
          </View>
        )
      }
    />
  );
}

export function SquadMembersTab({ squadId }: { squadId: string }): ReactNode {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const isAdmin = useSquad(squadId).data?.role === 'admin';
  const membersQuery = useSquadMembers(squadId);
  const members = membersQuery.data ?? [];
  const [menuMember, setMenuMember] = useState<SquadMember | null>(null);
  const [changeRequest, setChangeRequest] = useState<MemberChangeRequest | null>(null);
  const inviteAction = {
    icon: mdiAccountPlusOutline,
    label: t('squads.members.invite'),
    onPress: () => navigation.navigate('SquadInvite', { squadId }),
  };

  return (
    <>
      <QueryList
        query={membersQuery}
        getKey={member => member.user.id}
        header={members.length > 1 && <Button variant="secondary" {...inviteAction} />}
        footer={
          members.length === 1 && (
            <StateView
              icon={mdiAccountGroup}
              title={t('squads.members.aloneTitle')}
              message={t('squads.members.aloneMessage')}
              action={inviteAction}
            />
          )
        }
        renderItem={member => {
          const isChangeable = isAdmin && !isLastAdmin(members, member.user.id);
          return <MemberRow member={member} onOpenMenu={isChangeable ? () => setMenuMember(member) : undefined} />;
        }}
        // The signed-in user is always a member.
        emptyState={null}
      />
      {menuMember && (
        <MemberMenuSheet member={menuMember} onSelect={setChangeRequest} onClose={() => setMenuMember(null)} />
      )}
      {changeRequest && (
        <MemberChangeSheet squadId={squadId} {...changeRequest} onClose={() => setChangeRequest(null)} />
      )}
    </>
  );
}

const styles = StyleSheet.create({ menuButton: { marginRight: -spacing.sm } });
