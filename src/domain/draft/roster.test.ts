import { buildGuest, buildGuestEntry, buildUserEntry, listNames } from '@testing/builders/draft';
import { buildEvent, buildFinalGame, buildGuestPlayer, buildPlayer } from '@testing/builders/games';
import { buildRsvp, buildRun } from '@testing/builders/runs';
import { buildUserSummary } from '@testing/builders/users';
import { createUserParticipant } from './participants';
import { createRoster, filterRoster, getSportRecords, listGoingMembers } from './roster';

/** Ana Bell beats the guest Ben. */
const GAME = buildFinalGame({ events: [buildEvent()] });
const RECORDS = [{ sport: 'basketball', winCount: 3, lossCount: 1 }];

function buildRoster(sources = {}) {
  const host = createUserParticipant(buildUserSummary());
  return createRoster({ host, entries: [], newerGames: [], playerQueue: [], ...sources });
}

test('holds the host when nothing is stored', () => {
  expect(listNames(buildRoster())).toEqual(['Ana Bell']);
});

test('lists the guest of an unsynced game before older teammates', () => {
  const roster = buildRoster({ entries: [buildGuestEntry('Cy')], newerGames: [GAME] });

  expect(listNames(roster)).toEqual(['Ana Bell', 'Ben', 'Cy']);
});

test('keeps the guestId of a guest from an unsynced game', () => {
  expect(buildRoster({ newerGames: [GAME] })[1].guestId).toBe('guest-ben');
});

test('lists a guest who has only waited in the queue', () => {
  expect(listNames(buildRoster({ playerQueue: [buildGuest('Di')] }))).toEqual(['Ana Bell', 'Di']);
});

test('lists two guests who share a name', () => {
  const roster = buildRoster({ entries: [buildGuestEntry('Ben', { guestId: 'other-ben' })], newerGames: [GAME] });

  expect(listNames(roster)).toEqual(['Ana Bell', 'Ben', 'Ben']);
});

test('omits players without a name', () => {
  const players = [buildPlayer({ user: null, isDeletedUser: true }), { ...buildGuestPlayer('Ben'), guestName: null }];

  expect(listNames(buildRoster({ newerGames: [buildFinalGame({ players })] }))).toEqual(['Ana Bell']);
});

test("adds the result of an unsynced game to a player's record", () => {
  const roster = buildRoster({ entries: [buildGuestEntry('Ben', { records: RECORDS })], newerGames: [GAME] });

  expect(getSportRecords(roster, 'basketball').get('guest-ben')).toMatchObject({ winCount: 3, lossCount: 2 });
});

test('does not count a game again that the stored roster covers', () => {
  const entries = [buildGuestEntry('Ben', { records: RECORDS, lastPlayedAt: GAME.startedAt })];

  const roster = buildRoster({ entries, newerGames: [GAME] });

  expect(getSportRecords(roster, 'basketball').get('guest-ben')).toMatchObject({ winCount: 3, lossCount: 1 });
});

test.each([
  ['their latest game', GAME.startedAt, 'Ben'],
  ['an earlier game', '2100-01-01T00:00:00.000Z', 'Bne'],
])('names a guest who was renamed in %s', (_description, lastPlayedAt, expectedName) => {
  const entries = [buildGuestEntry('Bne', { guestId: 'guest-ben', lastPlayedAt })];

  expect(listNames(buildRoster({ entries, newerGames: [GAME] }))).toEqual(['Ana Bell', expectedName]);
});

test('ignores the record in another sport', () => {
  const roster = buildRoster({ entries: [buildGuestEntry('Ben', { records: RECORDS })] });

  expect(getSportRecords(roster, 'soccer').get('guest-ben')).toEqual({ winCount: 0, lossCount: 0 });
});

test.each([
  ['jokic', ['Jokić']],
  [' DÍAZ ', ['Omar Diaz']],
  ['@Big_O', ['Omar Diaz']],
  ['zed', []],
])('filters by %j', (searchText, expectedNames) => {
  const roster = buildRoster({ entries: [buildGuestEntry('Jokić'), buildUserEntry('Omar Diaz', 'big_o')] });

  expect(listNames(filterRoster(roster, searchText))).toEqual(expectedNames);
});

test('lists the members of a run who are going and not waitlisted', () => {
  const user = buildUserSummary({ displayName: 'Omar Diaz' });
  const rsvps = [buildRsvp(), buildRsvp({ user, answer: 'maybe' }), buildRsvp({ user, waitlistPosition: 1 })];

  expect(listNames(listGoingMembers(buildRun({ rsvps })))).toEqual(['Ana Bell']);
});
