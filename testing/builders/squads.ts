import { buildUserSummary } from './users';

export const SQUAD_ID = '33333333-3333-4333-8333-333333333333';
export const CHANNEL_ID = '44444444-4444-4444-8444-444444444444';

/** A squad whose admin is the signed-in user. */
export function buildSquad(overrides = {}) {
  return {
    id: SQUAD_ID,
    name: 'Tuesday Hoops',
    photoUrl: null,
    sport: 'basketball',
    memberCount: 2,
    role: 'admin',
    timeZone: 'America/New_York',
    chatChannelId: CHANNEL_ID,
    inviteCode: 'K7QM2XWD',
    inviteUrl: 'https://api.runback.test/invite/K7QM2XWD',
    createdAt: '2027-01-01T00:00:00.000Z',
    ...overrides,
  };
}

/** The signed-in user, as an admin. */
export function buildSquadMember(overrides = {}) {
  return { user: buildUserSummary(), role: 'admin', joinedAt: '2027-01-01T00:00:00.000Z', ...overrides };
}
