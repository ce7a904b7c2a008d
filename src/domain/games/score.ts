import type { Game, GameWinner, Outcome, StatEvent, Team } from '../generated/api';

export const TEAMS: readonly Team[] = ['A', 'B'];

export type Score = Pick<Game, 'scoreA' | 'scoreB'>;

export type GameRules = Pick<Game, 'targetScore' | 'winByTwo'>;

export function getOpposingTeam(team: Team): Team {
  return team === 'A' ? 'B' : 'A';
}

export function getTeamScore(score: Score, team: Team): number {
  return team === 'A' ? score.scoreA : score.scoreB;
}

function sumTeamPoints(events: StatEvent[], team: Team): number {
  return events.reduce((sum, event) => (event.team === team ? sum + event.points : sum), 0);
}

export function calculateScore(events: StatEvent[]): Score {
  return { scoreA: sumTeamPoints(events, 'A'), scoreB: sumTeamPoints(events, 'B') };
}

export function getWinner({ scoreA, scoreB }: Score): GameWinner {
  if (scoreA === scoreB) {
    return 'tie';
  }
  return scoreA > scoreB ? 'A' : 'B';
}

export function getOutcome(winner: GameWinner, team: Team): Outcome {
  if (winner === 'tie') {
    return 'tie';
  }
  return winner === team ? 'win' : 'loss';
}

/** Returns the team that has reached `targetScore` with the required lead, or null. */
export function getTeamAtTarget({ scoreA, scoreB, targetScore, winByTwo }: Score & GameRules): Team | null {
  const requiredLead = winByTwo ? 2 : 1;
  if (targetScore === null || Math.max(scoreA, scoreB) < targetScore || Math.abs(scoreA - scoreB) < requiredLead) {
    return null;
  }
  return scoreA > scoreB ? 'A' : 'B';
}
