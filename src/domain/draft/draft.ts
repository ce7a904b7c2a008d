import { TEAMS } from '../games/score';
import type { GamePlayer, Team } from '../generated/api';
import { LIMITS } from '../generated/catalog';
import { excludeParticipants, toParticipant, type Participant } from './participants';

export type DraftGroup = Team | 'playerQueue';

export const DRAFT_GROUPS: readonly DraftGroup[] = [...TEAMS, 'playerQueue'];

export type DraftDestination = DraftGroup | 'smallerTeam';

/** `playerQueue` holds the participants who are on neither team, the longest-waiting first. */
export type Draft = Record<DraftGroup, Participant[]>;

export function createDraft(players: GamePlayer[], playerQueue: Participant[] = []): Draft {
  return {
    A: players.filter(({ team }) => team === 'A').map(toParticipant),
    B: players.filter(({ team }) => team === 'B').map(toParticipant),
    playerQueue: excludeParticipants(playerQueue, players.map(toParticipant)),
  };
}

/** A player gets a new id, because it outlives the removal of the user from the game. */
export function createGamePlayers(draft: Draft, createId: () => string): GamePlayer[] {
  return TEAMS.flatMap(team => draft[team].map(participant => ({ ...participant, id: createId(), team })));
}

export function listParticipants(draft: Draft): Participant[] {
  return [...draft.A, ...draft.B, ...draft.playerQueue];
}

export function getRemainingCapacity(draft: Draft): number {
  return LIMITS.game.maxPlayerCount - listParticipants(draft).length;
}

export function findEmptyTeam(draft: Draft): Team | undefined {
  return TEAMS.find(team => draft[team].length === 0);
}

export function getTeamSize(draft: Draft): number {
  return Math.max(draft.A.length, draft.B.length);
}

export function getSmallerTeam(draft: Draft): Team {
  return draft.B.length < draft.A.length ? 'B' : 'A';
}

export function removeParticipant(draft: Draft, participant: Participant): Draft {
  return {
    A: excludeParticipants(draft.A, [participant]),
    B: excludeParticipants(draft.B, [participant]),
    playerQueue: excludeParticipants(draft.playerQueue, [participant]),
  };
}

function assignParticipant(draft: Draft, participant: Participant, destination: DraftDestination): Draft {
  const remainder = removeParticipant(draft, participant);
  const group = destination === 'smallerTeam' ? getSmallerTeam(remainder) : destination;
  return { ...remainder, [group]: [...remainder[group], participant] };
}

/** Appends each of `participants` to `destination`. One who is already in `draft` moves there. */
export function assignParticipants(draft: Draft, participants: Participant[], destination: DraftDestination): Draft {
  return participants.reduce((result, participant) => assignParticipant(result, participant, destination), draft);
}

/** Moves the last drafted players above `teamSize` to the front of the queue, then fills both teams from the queue. */
export function resizeTeams(draft: Draft, teamSize: number): Draft {
  const truncated = {
    A: draft.A.slice(0, teamSize),
    B: draft.B.slice(0, teamSize),
    playerQueue: [...draft.A.slice(teamSize), ...draft.B.slice(teamSize), ...draft.playerQueue],
  };
  const vacancyCount = 2 * teamSize - truncated.A.length - truncated.B.length;
  return assignParticipants(truncated, truncated.playerQueue.slice(0, vacancyCount), 'smallerTeam');
}

/** `getRandomNumber` returns values in [0, 1). */
export function shuffleTeams(draft: Draft, getRandomNumber: () => number): Draft {
  const shuffled = [...draft.A, ...draft.B]
    .map(participant => ({ participant, sortKey: getRandomNumber() }))
    .sort((first, second) => first.sortKey - second.sortKey)
    .map(({ participant }) => participant);
  return assignParticipants({ ...draft, A: [], B: [] }, shuffled, 'smallerTeam');
}
