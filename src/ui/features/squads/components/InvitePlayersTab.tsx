import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useTranslation } from 'react-i18next';
import { isSearchable, useFriends, useUserSearch } from '@data/people/queries';
import { useSentInvites, useSquadMembers } from '@data/squads/queries';
import type { Squad } from '@domain/generated/api';
import { listInviteCandidates } from '@domain/squads/members';
import { filterUsers } from '@domain/users';
import { QueryFallback, QueryList, SearchBox, SectionHeader, StateView } from '@ui/shared/components';
import { mdiAccountSearchOutline } from '@ui/shared/generated/icons';
import { spacing } from '@ui/shared/theme';
import { useShareInviteButton } from '../hooks/useShareInviteButton';
import { InviteCandidateRow } from './InviteCandidateRow';

export function InvitePlayersTab({ squad }: { squad: Squad }): ReactNode {
  const { t } = useTranslation();
  const [searchText, setSearchText] = useState('');
  const friendsQuery = useFriends();
  const searchQuery = useUserSearch(searchText);
  const membersQuery = useSquadMembers(squad.id);
  const invitesQuery = useSentInvites(squad.id);
  const shareButton = useShareInviteButton(squad);

  const isSearching = isSearchable(searchText);
  const usersQuery = isSearching ? searchQuery : friendsQuery;
  // Without the members, the list would offer to invite users who are already in the squad.
  const requiredQuery = membersQuery.data ? usersQuery : membersQuery;
  const candidates = listInviteCandidates({
    searchText,
    friends: friendsQuery.data ?? [],
    searchResults: filterUsers(searchQuery.data ?? [], searchText),
    members: membersQuery.data ?? [],
    invites: invitesQuery.data ?? [],
  });
  const isComplete = usersQuery.data !== undefined && !usersQuery.isPlaceholderData;
  const hasResult = membersQuery.data !== undefined && (isComplete || candidates.length > 0);

  return (
    <>
      <View style={styles.search}>
        <SearchBox label={t('squads.invite.search')} value={searchText} onChangeText={setSearchText} />
      </View>
      <QueryList
        query={{ ...requiredQuery, data: hasResult ? candidates : undefined }}
        otherQueries={[invitesQuery]}
        getKey={({ user }) => user.id}
        // The key keeps a recycled row from showing another user's pending state.
        renderItem={candidate => <InviteCandidateRow key={candidate.user.id} squadId={squad.id} {...candidate} />}
        header={!isSearching && candidates.length > 0 && <SectionHeader title={t('squads.invite.friends')} />}
        footer={!isComplete && <QueryFallback query={usersQuery} skeleton={null} isCompact />}
        emptyState={
          <StateView
            isCompact={isSearching}
            icon={mdiAccountSearchOutline}
            title={t(isSearching ? 'squads.invite.noResultsTitle' : 'squads.invite.noFriendsTitle')}
            message={t(isSearching ? 'squads.invite.noResultsMessage' : 'squads.invite.noFriendsMessage')}
            action={isSearching ? shareButton : undefined}
          />
        }
      />
    </>
  );
}

const styles = StyleSheet.create({ search: { paddingHorizontal: spacing.gutter, paddingTop: spacing.md } });
