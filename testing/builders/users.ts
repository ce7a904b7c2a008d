export const USER_ID = '11111111-1111-4111-8111-111111111111';

export function buildUserSummary(overrides = {}) {
  return { id: USER_ID, handle: 'ana', displayName: 'Ana Bell', avatarUrl: null, ...overrides };
}

export function buildCurrentUser(overrides = {}) {
  return {
    ...buildUserSummary(),
    email: 'ana@example.com',
    sports: [],
    isPro: false,
    proExpiresAt: null,
    bannerColor: null,
    pinnedHighlightIds: [],
    createdAt: '2027-01-01T00:00:00.000Z',
    ...overrides,
  };
}
