import { buildUserSummary } from '@testing/builders/users';
import { filterUsers } from './users';

const USERS = [
  buildUserSummary({ handle: 'ana_b', displayName: 'Ana Bell' }),
  buildUserSummary({ handle: 'icosta', displayName: 'Inês Costa' }),
];

test.each([
  ['', ['ana_b', 'icosta']],
  ['BELL', ['ana_b']],
  ['ines', ['icosta']],
  [' @Ana_ ', ['ana_b']],
  ['%', []],
])('filters users by "%s"', (searchText, expectedHandles) => {
  expect(filterUsers(USERS, searchText).map(user => user.handle)).toEqual(expectedHandles);
});

test('lists a match at the start of a word before one inside a word', () => {
  const users = ['Omar Diaz', 'Jo March'].map(displayName => buildUserSummary({ displayName }));

  expect(filterUsers(users, 'mar').map(user => user.displayName)).toEqual(['Jo March', 'Omar Diaz']);
});
