import { addHours } from 'date-fns/addHours';
import { SQUAD_ID } from './squads';
import { buildUserSummary } from './users';

export const RUN_ID = '77777777-7777-4777-8777-777777777777';

/** The signed-in user's `going` answer. */
export function buildRsvp(overrides = {}) {
  return { user: buildUserSummary(), answer: 'going', waitlistPosition: null, ...overrides };
}

/** A run that starts in 24 hours, hosted by the signed-in user. It also serves as a RunSummary. */
export function buildRun(overrides = {}) {
  return {
    id: RUN_ID,
    squadId: SQUAD_ID,
    squadName: 'Tuesday Hoops',
    host: buildUserSummary(),
    sport: 'basketball',
    startsAt: addHours(new Date(), 24).toISOString(),
    locationText: 'Riverside Park, Court 2',
    status: 'scheduled',
    isOverdue: false,
    repeatsWeekly: false,
    capacity: null,
    headcount: 1,
    firstGoingUsers: [buildUserSummary()],
    viewerAnswer: 'going',
    viewerWaitlistPosition: null,
    lat: null,
    lng: null,
    note: null,
    guestCount: 0,
    nextWeekStartsAt: null,
    rsvps: [buildRsvp()],
    membersWithoutRsvp: [],
    gameId: null,
    gameCount: 0,
    canManage: true,
    ...overrides,
  };
}

/** The editor's fields of `run`. */
export function buildRunFields(run, overrides = {}) {
  const { sport, startsAt, locationText, lat, lng, note, capacity, guestCount, repeatsWeekly } = run;
  return { sport, startsAt, locationText, lat, lng, note, capacity, guestCount, repeatsWeekly, ...overrides };
}
