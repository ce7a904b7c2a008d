import { addMilliseconds, DAY_MS } from '../../src/lib/clock.ts';
import { playGame } from './games.ts';

const SCORES_BY_OUTCOME_LETTER = { W: { scoreA: 1 }, L: { scoreB: 1 }, T: {} };

/**
 * Plays one game a day from `firstDate`. `outcomes` spells the results of team A, such as 'WWLT'.
 * The other options are those of `playGame`.
 */
export async function playOutcomes(host, outcomes, { firstDate = '2026-01-01', ...options } = {}) {
  for (const [index, letter] of outcomes.split('').entries()) {
    const startedAt = addMilliseconds(new Date(firstDate), index * DAY_MS).toISOString();
    await playGame(host, { ...options, ...SCORES_BY_OUTCOME_LETTER[letter], startedAt });
  }
}

export async function getCareer(user) {
  return (await user.get(`/users/${user.id}/career`)).body;
}

export async function getInsights(user, { viewer = user, query = '' } = {}) {
  return (await viewer.get(`/users/${user.id}/insights?${query}`)).body;
}
