import { toGameListItem } from '@domain/games/listItems';
import { calculateScore, getWinner } from '@domain/games/score';
import { buildUserSummary, USER_ID } from './users';

export const GAME_ID = '22222222-2222-4222-8222-222222222222';

/** The signed-in user, Ana Bell, on Team A. */
export function buildPlayer(overrides = {}) {
  return {
    id: 'ana',
    team: 'A',
    user: buildUserSummary(),
    guestId: null,
    guestName: null,
    isDeletedUser: false,
    ...overrides,
  };
}

/** The id of the player is `guestName` in lowercase. */
export function buildGuestPlayer(guestName, team = 'B') {
  const id = guestName.toLowerCase();
  return buildPlayer({ id, team, user: null, guestId: `guest-${id}`, guestName });
}

/** A two-pointer by the player 'ana'. */
export function buildEvent(overrides = {}) {
  const sequenceNumber = overrides.sequenceNumber ?? 1;
  return {
    id: `event-${sequenceNumber}`,
    sequenceNumber,
    playerRef: 'ana',
    statKey: 'two_pointer',
    team: 'A',
    points: 2,
    atSec: 30,
    ...overrides,
  };
}

export function buildTeamEvent(overrides = {}) {
  return buildEvent({ playerRef: null, statKey: 'team_points', ...overrides });
}

/** A basketball game of 'ana' against the guest 'ben', for `session.games.startGame`. */
export function buildGameSetup(overrides = {}) {
  return {
    id: GAME_ID,
    sport: 'basketball',
    players: [buildPlayer(), buildGuestPlayer('Ben')],
    squadId: null,
    squadName: null,
    runId: null,
    targetScore: null,
    winByTwo: false,
    ...overrides,
  };
}

/** A live game that the signed-in user hosts. The score follows from `events`. */
export function buildGame({ events = [], ...overrides } = {}) {
  return {
    ...buildGameSetup(),
    ...calculateScore(events),
    events,
    status: 'live',
    hostId: USER_ID,
    host: buildUserSummary(),
    seasonId: null,
    winner: null,
    startedAt: '2027-01-08T18:00:00.000Z',
    endedAt: null,
    elapsedSec: 0,
    editableUntil: null,
    revision: 0,
    timer: { accumulatedSec: 0, runningSince: null },
    canRemoveSelf: false,
    ...overrides,
  };
}

/** A final game whose edit window is open. */
export function buildFinalGame(overrides = {}) {
  return buildGame({
    status: 'final',
    winner: getWinner(buildGame(overrides)),
    endedAt: '2027-01-08T18:12:00.000Z',
    elapsedSec: 720,
    timer: { accumulatedSec: 720, runningSince: null },
    editableUntil: '2100-01-01T00:00:00.000Z',
    ...overrides,
  });
}

/** A 2–0 win of the signed-in user. */
export function buildGameListItem(overrides = {}) {
  return { ...toGameListItem(buildFinalGame({ events: [buildEvent()] }), USER_ID), ...overrides };
}
