import { buildEvent, buildFinalGame, buildGame, buildGuestPlayer, buildPlayer } from '@testing/builders/games';
import { USER_ID } from '@testing/builders/users';
import { matchesGameFilter, toGameListItem } from './listItems';

test.each([
  [{}, true],
  [{ userId: USER_ID, squadId: 'squad', sport: 'basketball', status: 'live' }, true],
  [{ userId: 'other-user' }, false],
  [{ status: 'final' }, false],
  [{ runId: 'run' }, false],
])('the filter %j matches a live squad game: %s', (filter, isExpectedMatch) => {
  expect(matchesGameFilter(buildGame({ squadId: 'squad' }), filter)).toBe(isExpectedMatch);
});

test("the item of a final game has the subject's outcome and stats", () => {
  const { subject } = toGameListItem(buildFinalGame({ events: [buildEvent()] }), USER_ID);

  expect(subject).toEqual({ team: 'A', outcome: 'win', points: 2, statCounts: { two_pointer: 1 } });
});

test('an item has no subject for a user who did not play', () => {
  expect(toGameListItem(buildFinalGame(), 'other-user').subject).toBeNull();
});

test('an item names a teammate before an opponent', () => {
  const players = [buildPlayer(), buildGuestPlayer('Ben', 'B'), buildGuestPlayer('Cy', 'A')];

  expect(toGameListItem(buildGame({ players }), USER_ID).otherPlayerName).toBe('Cy');
});
