import { SQUAD_ID } from './squads';
import { buildUserSummary } from './users';

export const SEASON_ID = '77777777-7777-4777-8777-777777777777';

/** A 3–1 record. The id and the handle of the user are `displayName` in lowercase. */
export function buildStanding(displayName, rank) {
  const id = displayName.toLowerCase();
  const user = buildUserSummary({ id, handle: id, displayName });
  return { rank, user, gameCount: 4, winCount: 3, lossCount: 1, tieCount: 0, winPercentage: 75 };
}

/** An active season that Sam leads ahead of Jo. */
export function buildSeason(overrides = {}) {
  return {
    id: SEASON_ID,
    squadId: SQUAD_ID,
    squadName: 'Tuesday Hoops',
    name: 'Winter League',
    sport: null,
    startsOn: '2020-12-01',
    endsOn: '2021-02-28',
    status: 'active',
    endedAt: null,
    gameCount: 4,
    progress: { phase: 'in_progress', remainingDayCount: 48, elapsedFraction: 0.46 },
    championUserId: null,
    champion: null,
    standings: [buildStanding('Sam', 1), buildStanding('Jo', 2)],
    liveGameCount: 0,
    ...overrides,
  };
}
