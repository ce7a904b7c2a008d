import { getOpposingTeam } from '../games/score';
import type { RosterRecord } from '../generated/api';
import { assignParticipants, getSmallerTeam, type Draft } from './draft';
import type { Participant } from './participants';

export type WinLossCounts = Pick<RosterRecord, 'winCount' | 'lossCount'>;

/** Records in one sport, by participant id. */
export type RecordsByParticipant = ReadonlyMap<string, WinLossCounts>;

const MEAN_WIN_RATE = 0.5;

/** A record weighs as much as the mean after this many games. */
const PRIOR_GAME_COUNT = 15;

/** A smaller reduction of the gap is floating-point error. */
const MIN_GAP_REDUCTION = 1e-9;

export const EMPTY_RECORD: WinLossCounts = { winCount: 0, lossCount: 0 };

/** Returns the win rate, with shrinkage toward MEAN_WIN_RATE for few games. */
export function calculateRating({ winCount, lossCount }: WinLossCounts): number {
  return (winCount + PRIOR_GAME_COUNT * MEAN_WIN_RATE) / (winCount + lossCount + PRIOR_GAME_COUNT);
}

function sumRatings(team: Participant[], records: RecordsByParticipant): number {
  return team.reduce((sum, { id }) => sum + calculateRating(records.get(id) ?? EMPTY_RECORD), 0);
}

function calculateGap(draft: Draft, records: RecordsByParticipant): number {
  return Math.abs(sumRatings(draft.A, records) - sumRatings(draft.B, records));
}

function equalizeTeamSizes(draft: Draft): Draft {
  const smallerTeam = getSmallerTeam(draft);
  const maxTeamSize = Math.ceil((draft.A.length + draft.B.length) / 2);
  return assignParticipants(draft, draft[getOpposingTeam(smallerTeam)].slice(maxTeamSize), smallerTeam);
}

/** Returns every draft that results from exchanging one player of each team. */
function listSwaps(draft: Draft): Draft[] {
  return draft.A.flatMap(playerA =>
    draft.B.map(playerB => ({
      ...draft,
      A: draft.A.map(player => (player === playerA ? playerB : player)),
      B: draft.B.map(player => (player === playerB ? playerA : player)),
    })),
  );
}

function minimizeGap(draft: Draft, records: RecordsByParticipant): Draft {
  const [bestSwap] = listSwaps(draft)
    .map(swappedDraft => ({ swappedDraft, gap: calculateGap(swappedDraft, records) }))
    .sort((first, second) => first.gap - second.gap);
  const isImprovement = bestSwap && bestSwap.gap < calculateGap(draft, records) - MIN_GAP_REDUCTION;
  return isImprovement ? minimizeGap(bestSwap.swappedDraft, records) : draft;
}

/** Evens the team sizes, then swaps players for as long as a swap reduces the gap between the teams' rating sums. */
export function balanceTeams(draft: Draft, records: RecordsByParticipant): Draft {
  return minimizeGap(equalizeTeamSizes(draft), records);
}
