import { buildGuest } from '@testing/builders/draft';
import { balanceTeams } from './balance';
import { shuffleTeams } from './draft';

const SEED = 2027;
const GROUP_COUNT = 100;
const GROUP_SIZE = 20;
const PLAYER_COUNT = 10;
const DRAFTS_PER_GROUP = 20;

/** Skills have standard deviation 1. This is the standard deviation of one player's performance around their skill. */
const PERFORMANCE_DEVIATION = 0.5;

/** The Park–Miller generator. */
function createRandomSource(seed) {
  const modulus = 2 ** 31 - 1;
  let state = seed;
  return () => {
    state = (state * 48_271) % modulus;
    return state / modulus;
  };
}

/** The Box–Muller transform. */
function sampleNormal(getRandomNumber) {
  return Math.sqrt(-2 * Math.log(getRandomNumber())) * Math.cos(2 * Math.PI * getRandomNumber());
}

function sumValues(values) {
  return values.reduce((sum, value) => sum + value, 0);
}

function calculateLead({ A, B }, getValue) {
  return sumValues(A.map(getValue)) - sumValues(B.map(getValue));
}

/** Draws PLAYER_COUNT of `players`, weighted by attendance, and splits them at random. */
function sampleDraft(players, getRandomNumber) {
  const attendees = players
    .map(player => ({ ...player, sortKey: getRandomNumber() ** (1 / player.attendance) }))
    .sort((first, second) => second.sortKey - first.sortKey)
    .slice(0, PLAYER_COUNT);
  return shuffleTeams({ A: attendees, B: [], playerQueue: [] }, getRandomNumber);
}

function simulateRecords(players, gameCount, getRandomNumber) {
  const records = new Map(players.map(({ id }) => [id, { winCount: 0, lossCount: 0 }]));
  for (let gameIndex = 0; gameIndex < gameCount; gameIndex += 1) {
    const draft = sampleDraft(players, getRandomNumber);
    const lead = calculateLead(draft, ({ skill }) => skill + PERFORMANCE_DEVIATION * sampleNormal(getRandomNumber));
    const [winners, losers] = lead > 0 ? [draft.A, draft.B] : [draft.B, draft.A];
    winners.forEach(({ id }) => (records.get(id).winCount += 1));
    losers.forEach(({ id }) => (records.get(id).lossCount += 1));
  }
  return records;
}

/** Plays the history of one group, and then returns random drafts of it, each with its balanced counterpart. */
function simulateGroup(meanGamesPerPlayer, getRandomNumber) {
  const players = Array.from({ length: GROUP_SIZE }, (_, index) => ({
    ...buildGuest(`Player ${index}`),
    skill: sampleNormal(getRandomNumber),
    attendance: 0.2 + 0.8 * getRandomNumber(),
  }));
  const records = simulateRecords(players, (meanGamesPerPlayer * GROUP_SIZE) / PLAYER_COUNT, getRandomNumber);
  return Array.from({ length: DRAFTS_PER_GROUP }, () => {
    const randomDraft = sampleDraft(players, getRandomNumber);
    return { randomDraft, balancedDraft: balanceTeams(randomDraft, records) };
  });
}

/** Returns the mean gap in true skill between balanced teams, as a fraction of that between random teams. */
function measureGapRatio(meanGamesPerPlayer) {
  const getRandomNumber = createRandomSource(SEED);
  const trials = Array.from({ length: GROUP_COUNT }, () => simulateGroup(meanGamesPerPlayer, getRandomNumber)).flat();
  const sumGaps = key => sumValues(trials.map(trial => Math.abs(calculateLead(trial[key], ({ skill }) => skill))));
  return sumGaps('balancedDraft') / sumGaps('randomDraft');
}

test.each([
  [10, 0.85],
  [30, 0.65],
  [60, 0.5],
])(
  'after %i games a player, balanced teams have at most %f of the skill gap of random teams',
  (gameCount, maxRatio) => {
    expect(measureGapRatio(gameCount)).toBeLessThanOrEqual(maxRatio);
  },
);
