import { buildSquadMember } from '@testing/builders/squads';
import { buildUserSummary, USER_ID } from '@testing/builders/users';
import { isLastAdmin, listInviteCandidates, listMemberChanges } from './members';

const nikola = buildUserSummary({ id: 'nikola', handle: 'center15', displayName: 'Nikola Jokić' });
const jo = buildUserSummary({ id: 'jo', handle: 'joreyes', displayName: 'Jo Reyes' });

function listCandidates(sources) {
  const defaults = { searchText: '', friends: [nikola, jo], searchResults: [], members: [], invites: [] };
  return listInviteCandidates({ ...defaults, ...sources }).map(({ user, status }) => `${user.id} ${status}`);
}

test.each([
  ['member', true],
  ['admin', false],
])('with one other %s, isLastAdmin is %s', (role, expected) => {
  expect(isLastAdmin([buildSquadMember(), buildSquadMember({ user: jo, role })], USER_ID)).toBe(expected);
});

test.each([
  ['a member', { user: jo, role: 'member' }, ['promote', 'remove']],
  ['another admin', { user: jo }, ['demote', 'remove']],
  ['themselves', {}, ['demoteSelf']],
])('lists the changes that an admin can make to %s', (_description, fields, expected) => {
  expect(listMemberChanges(buildSquadMember(fields), USER_ID)).toEqual(expected);
});

test('omits a friend who is a member while the search is empty', () => {
  expect(listCandidates({ members: [{ user: jo }] })).toEqual(['nikola invitable']);
});

test('marks a member that a search finds', () => {
  expect(listCandidates({ searchText: '@JoRe', members: [{ user: jo }] })).toEqual(['jo member']);
});

test('marks a friend with a pending invite', () => {
  expect(listCandidates({ invites: [{ user: jo }] })).toEqual(['nikola invitable', 'jo invited']);
});

test('finds a friend by name without regard to accents', () => {
  expect(listCandidates({ searchText: 'jokic' })).toEqual(['nikola invitable']);
});

test('lists a friend who is also a search result once', () => {
  expect(listCandidates({ searchText: 'joreyes', searchResults: [jo] })).toEqual(['jo invitable']);
});
