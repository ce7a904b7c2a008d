import { createGuestParticipant } from '@domain/draft/participants';
import { buildUserSummary } from './users';

/** The participant of `buildGuestPlayer(name)`. */
export function buildGuest(name) {
  return createGuestParticipant(`guest-${name.toLowerCase()}`, name);
}

/** Each group is a list of guest names. */
export function buildDraft({ A = [], B = [], playerQueue = [] } = {}) {
  return { A: A.map(buildGuest), B: B.map(buildGuest), playerQueue: playerQueue.map(buildGuest) };
}

export function listNames(participants) {
  return participants.map(({ user, guestName }) => user?.displayName ?? guestName);
}

export function getDraftNames({ A, B, playerQueue }) {
  return { A: listNames(A), B: listNames(B), playerQueue: listNames(playerQueue) };
}

export function buildGuestEntry(name, overrides = {}) {
  const { guestId, guestName } = buildGuest(name);
  return { user: null, guestId, guestName, squadIds: [], lastPlayedAt: null, records: [], ...overrides };
}

/** The id of the user is `handle`. */
export function buildUserEntry(displayName, handle, overrides = {}) {
  const user = buildUserSummary({ id: handle, handle, displayName });
  return buildGuestEntry(displayName, { user, guestId: null, guestName: null, ...overrides });
}
