import type { SquadInvite, SquadMember, UserSummary } from '../generated/api';
import { filterBySearchText, normalizeIdentifier } from '../text';
import { filterUsers, listUserSearchKeys } from '../users';

export type MemberChange = 'promote' | 'demote' | 'demoteSelf' | 'remove';

export interface InviteCandidate {
  user: UserSummary;
  status: 'invitable' | 'invited' | 'member';
}

interface CandidateSources {
  searchText: string;
  friends: UserSummary[];
  searchResults: UserSummary[];
  members: SquadMember[];
  invites: SquadInvite[];
}

export function isLastAdmin(members: SquadMember[], userId: string): boolean {
  const admins = members.filter(member => member.role === 'admin');
  return admins.length === 1 && admins[0]?.user.id === userId;
}

export function filterMembers(members: SquadMember[], searchText: string): SquadMember[] {
  return filterBySearchText(members, searchText, member => listUserSearchKeys(member.user));
}

/** Lists what the admin `actorId` can do to `member`. */
export function listMemberChanges(member: SquadMember, actorId: string): MemberChange[] {
  if (member.user.id === actorId) {
    return ['demoteSelf'];
  }
  return [member.role === 'admin' ? 'demote' : 'promote', 'remove'];
}

/** Lists the friends that match `searchText`, then the other search results. Members appear only during a search. */
export function listInviteCandidates({
  searchText,
  friends,
  searchResults,
  members,
  invites,
}: CandidateSources): InviteCandidate[] {
  const isSearching = normalizeIdentifier(searchText) !== '';
  const matchingFriends = filterUsers(friends, searchText);
  const usersById = new Map([...matchingFriends, ...searchResults].map(user => [user.id, user]));

  const statusByUserId = new Map<string, InviteCandidate['status']>();
  invites.forEach(invite => statusByUserId.set(invite.user.id, 'invited'));
  members.forEach(member => statusByUserId.set(member.user.id, 'member'));

  return Array.from(usersById.values())
    .map(user => ({ user, status: statusByUserId.get(user.id) ?? 'invitable' }))
    .filter(({ status }) => status !== 'member' || isSearching);
}
