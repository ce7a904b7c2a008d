const KILOBYTE = 1024;
const MEGABYTE = 1024 * KILOBYTE;

/** `npm run api:generate` copies these limits into the app. */
export const LIMITS = {
  signIn: {
    codeLength: 6,
    codeLifetimeMinutes: 10,
    maxAttemptCount: 5,
    maxHourlyCodesPerEmail: 10,
    maxHourlyCodesPerIpAddress: 200,
    tokenIdleLifetimeDays: 90,
  },
  request: { maxBodyBytes: 256 * KILOBYTE, maxFrameBytes: 16 * KILOBYTE },
  page: { defaultSize: 50, maxSize: 100 },
  email: { maxLength: 254 },
  handle: { minLength: 3, maxLength: 20, pattern: '^[a-z0-9_.]*$' },
  name: { maxLength: 40 },
  search: { minLength: 2, maxResultCount: 20 },
  friends: { maxCount: 1000, minRankedGameCount: 5 },
  game: {
    maxPlayerCount: 60,
    maxEventCount: 3000,
    maxEventsPerRequest: 500,
    maxTargetScore: 999,
    maxTeamEventPoints: 999,
    editWindowHours: 24,
  },
  squad: { minNameLength: 2, maxNameLength: 40, maxMemberCount: 500, minTopScorerGameCount: 3, inviteCodeLength: 8 },
  message: { maxLength: 2000 },
  report: { maxNoteLength: 500 },
  run: {
    maxLocationLength: 200,
    maxNoteLength: 500,
    maxCapacity: 500,
    maxGuestCount: 50,
    overdueAfterHours: 3,
    openAheadDays: 7,
  },
  season: { maxNameLength: 40 },
  image: { maxBytes: 10 * MEGABYTE, maxPixelCount: 50_000_000 },
  highlight: { durationToleranceSec: 1, proGracePeriodDays: 7 },
  plans: {
    free: { maxHighlightsPerGame: 3, maxClipDurationSec: 15, maxClipBytes: 25 * MEGABYTE, maxPinCount: 3 },
    pro: { maxHighlightsPerGame: 10, maxClipDurationSec: 60, maxClipBytes: 100 * MEGABYTE, maxPinCount: 12 },
  },
} as const;
