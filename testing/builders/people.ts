import { buildUserSummary } from './users';

export const SAM = buildUserSummary({
  id: '77777777-7777-4777-8777-777777777777',
  handle: 'sam',
  displayName: 'Sam Okafor',
});

export function buildUserProfile(overrides = {}) {
  return {
    ...SAM,
    sports: [],
    isPro: false,
    bannerColor: null,
    friendCount: 0,
    relationship: 'none',
    titles: [],
    ...overrides,
  };
}

export function buildRecord(overrides = {}) {
  return { gameCount: 5, winCount: 3, lossCount: 2, tieCount: 0, winPercentage: 60, ...overrides };
}

export function buildCareerSplit(overrides = {}) {
  return {
    ...buildRecord(),
    recentOutcomes: [],
    sport: 'basketball',
    averagedGameCount: 5,
    pointsPerGame: 8.4,
    statsPerGame: {},
    ...overrides,
  };
}

/** A career in one sport. */
export function buildCareer(splitOverrides = {}) {
  const split = buildCareerSplit(splitOverrides);
  return { overall: split, splits: [split] };
}

export function buildPersonalBest(overrides = {}) {
  return {
    sport: 'basketball',
    statKey: 'points',
    value: 21,
    startedAt: '2027-01-08T18:00:00.000Z',
    gameId: null,
    ...overrides,
  };
}

export function buildCareerInsights(overrides = {}) {
  return {
    currentStreak: null,
    longestWinStreak: null,
    personalBests: [],
    winPercentageHistory: [],
    bestTeammate: null,
    headToHead: null,
    ...overrides,
  };
}

/** The signed-in user, in first place. */
export function buildLeaderboardEntry(overrides = {}) {
  return { ...buildRecord(), user: buildUserSummary(), rank: 1, missingGameCount: 0, ...overrides };
}

export function buildGuest(overrides = {}) {
  return {
    guestId: 'guest-mike',
    guestName: 'Mike',
    gameCount: 2,
    lastPlayedAt: '2027-01-08T18:00:00.000Z',
    pendingLinkId: null,
    ...overrides,
  };
}

/** Sam's pending offer to the signed-in user. */
export function buildGuestLink(overrides = {}) {
  return {
    id: 'link-id',
    status: 'pending',
    host: SAM,
    user: buildUserSummary(),
    guestId: 'guest-mike',
    guestName: 'Mike',
    gameCount: 2,
    createdAt: '2027-01-08T18:00:00.000Z',
    ...overrides,
  };
}
