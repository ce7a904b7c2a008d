import { buildGuestPlayer, buildPlayer } from '@testing/builders/games';
import { buildUserSummary } from '@testing/builders/users';
import { initializeI18n } from '../i18n';
import { getPlayerName, getShortPlayerName } from './playerNames';

beforeAll(initializeI18n);

function buildUserPlayer(displayName) {
  return buildPlayer({ id: displayName, user: buildUserSummary({ displayName }) });
}

function listShortNames(players) {
  return players.map(player => getShortPlayerName(player, players));
}

test('names a deleted user "Former player"', () => {
  expect(getPlayerName(buildPlayer({ user: null, isDeletedUser: true }))).toBe('Former player');
});

test('names an unnamed guest "Guest"', () => {
  expect(getPlayerName(buildPlayer({ user: null, guestId: 'guest' }))).toBe('Guest');
});

test.each([
  [
    ['Maya Chen', 'Dev Patel'],
    ['Maya', 'Dev'],
  ],
  [
    ['Maya Chen', 'Maya Patel'],
    ['Maya C.', 'Maya P.'],
  ],
  [
    ['Maya Chen', 'Maya Cruz'],
    ['Maya Chen', 'Maya Cruz'],
  ],
  [
    ['Maya Chen', 'maya'],
    ['Maya C.', 'maya'],
  ],
])('shortens the users %j to %j', (displayNames, expectedNames) => {
  expect(listShortNames(displayNames.map(buildUserPlayer))).toEqual(expectedNames);
});

test("keeps a guest's whole name", () => {
  expect(listShortNames([buildGuestPlayer('Big Mike')])).toEqual(['Big Mike']);
});

test('numbers guests who have the same name', () => {
  const players = [buildGuestPlayer('Mike'), { ...buildGuestPlayer('Mike'), id: 'other-mike' }];

  expect(listShortNames(players)).toEqual(['Mike 1', 'Mike 2']);
});
