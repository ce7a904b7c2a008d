import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useTranslation } from 'react-i18next';
import { useSquad, useSquadMembers, useSquadStats } from '@data/squads/queries';
import type { SquadMember } from '@domain/generated/api';
import { filterMembers, isLastAdmin } from '@domain/squads/members';
import { CardList, IconTile, ListRow, QueryList, SearchBox, StateView } from '@ui/shared/components';
import { mdiAccountGroup, mdiAccountPlusOutline, mdiAccountSearchOutline } from '@ui/shared/generated/icons';
import { useAppNavigation } from '@ui/shared/navigation/useAppNavigation';
import { spacing } from '@ui/shared/theme';
import { MemberRow } from '../components/MemberRow';
import { MemberChangeSheet, MemberMenuSheet, type MemberChangeRequest } from '../components/MemberSheets';

/** A shorter list fits on about one screen. */
const MIN_SEARCHABLE_MEMBER_COUNT = 10;

function InviteRow({ onPress }: { onPress: () => void }): ReactNode {
  const { t } = useTranslation();
  return (
    <CardList>
      <ListRow
        title={t('squads.members.invite')}
        titleColor="primary"
        subtitle={t('squads.members.inviteDescription')}
        accessibilityLabel={t('squads.members.invite')}
        leading={<IconTile icon={mdiAccountPlusOutline} size={40} />}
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
  const [searchText, setSearchText] = useState('');
  const isSearching = searchText !== '';
  const [menuMember, setMenuMember] = useState<SquadMember | null>(null);
  const [changeRequest, setChangeRequest] = useState<MemberChangeRequest | null>(null);
  const inviteAction = {
    icon: mdiAccountPlusOutline,
    label: t('squads.members.invite'),
    onPress: () => navigation.navigate('SquadInvite', { squadId }),
  };

  return (
    <>
      {(isSearching || members.length >= MIN_SEARCHABLE_MEMBER_COUNT) && (
        <View style={styles.search}>
          <SearchBox label={t('squads.members.search')} value={searchText} onChangeText={setSearchText} />
        </View>
      )}
      <QueryList
        query={{ ...membersQuery, data: membersQuery.data && filterMembers(members, searchText) }}
        getKey={member => member.user.id}
        header={members.length > 1 && !isSearching && <InviteRow onPress={inviteAction.onPress} />}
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
        emptyState={
          <StateView
            isCompact
            icon={mdiAccountSearchOutline}
            title={t('squads.members.noMatchTitle')}
            message={t('squads.members.noMatchMessage')}
            action={inviteAction}
          />
        }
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

const styles = StyleSheet.create({ search: { paddingHorizontal: spacing.gutter, paddingTop: spacing.md } });
