import { useState, type ReactNode } from 'react';
import { View } from 'react-native';
import { useTranslation } from 'react-i18next';
import { useSession } from '@data/session/contexts';
import { useSquad, useSquadMembers, useSquadStats } from '@data/squads/queries';
import type { SquadMember } from '@domain/generated/api';
import { isLastAdmin } from '@domain/squads/members';
import { Badge, CardList, Icon, IconButton, ListRow, QueryList, StateView, UserRow } from '@ui/shared/components';
import { mdiAccountGroup, mdiAccountPlusOutline, mdiDotsHorizontal } from '@ui/shared/generated/icons';
import { useAppNavigation } from '@ui/shared/navigation/useAppNavigation';
import { createThemedStyles, getTint, radius, spacing } from '@ui/shared/theme';
import { MemberChangeSheet, MemberMenuSheet, type MemberChangeRequest } from '../components/MemberSheets';

interface MemberRowProps {
  member: SquadMember;
  /** Undefined for a member without squad games. */
  gameCount: number | undefined;
  onOpenMenu?: () => void;
}

function MemberRow({ member: { user, role }, gameCount, onOpenMenu }: MemberRowProps): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const { userId } = useSession();
  const subtitle = [
    user.id === userId ? t('common.you') : `@${user.handle}`,
    gameCount && t('common.gameCount', { count: gameCount }),
  ]
    .filter(Boolean)
    .join(' · ');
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

function InviteRow({ onPress }: { onPress: () => void }): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const icon = (
    <View style={styles.inviteIcon}>
      <Icon path={mdiAccountPlusOutline} color="primary" />
    </View>
  );
  return (
    <CardList>
      <ListRow
        title={t('squads.members.invite')}
        titleColor="primary"
        subtitle={t('squads.members.inviteDescription')}
        accessibilityLabel={t('squads.members.invite')}
        leading={icon}
        hasChevron
        onPress={onPress}
      />
    </CardList>
  );
}

export function SquadMembersTab({ squadId }: { squadId: string }): ReactNode {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const isAdmin = useSquad(squadId).data?.role === 'admin';
  const membersQuery = useSquadMembers(squadId);
  const members = membersQuery.data ?? [];
  const contributors = useSquadStats(squadId, null).data?.contributors ?? [];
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
        header={members.length > 1 && <InviteRow onPress={inviteAction.onPress} />}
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
          return (
            <MemberRow
              member={member}
              gameCount={contributors.find(({ user }) => user.id === member.user.id)?.gameCount}
              onOpenMenu={isChangeable ? () => setMenuMember(member) : undefined}
            />
          );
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

const useStyles = createThemedStyles(({ colors }) => ({
  menuButton: { marginRight: -spacing.sm },
  inviteIcon: { padding: spacing.sm, borderRadius: radius.round, backgroundColor: getTint(colors.primary) },
}));
