import { TEAMS } from '../games/score';
import type { Game, Team } from '../generated/api';
import { assignParticipants, getTeamSize, removeParticipant, resizeTeams, type Draft } from './draft';
import { toParticipant, type Participant } from './participants';

type GamePlayers = Pick<Game, 'players'>;

function countGames(participant: Participant, games: GamePlayers[]): number {
  return games.filter(game => game.players.some(player => toParticipant(player).id === participant.id)).length;
}

/**
 * Replaces `losingTeam` with the front of the queue, and appends the replaced players to the queue. When the queue is
 * shorter than the team, the losers with the fewest `todaysGames` stay. Whoever still waits then evens the teams.
 */
export function rotateLosingTeam(draft: Draft, losingTeam: Team, todaysGames: GamePlayers[]): Draft {
  const losers = [...draft[losingTeam]].sort(
    (first, second) => countGames(first, todaysGames) - countGames(second, todaysGames),
  );
  const playerQueue = [...draft.playerQueue, ...losers];
  const rotatedDraft = {
    ...draft,
    [losingTeam]: playerQueue.slice(0, losers.length),
    playerQueue: playerQueue.slice(losers.length),
  };
  return resizeTeams(rotatedDraft, getTeamSize(draft));
}

/** Removes `participant`. When they were on a team, the first of the queue replaces them. */
export function replaceFromQueue(draft: Draft, participant: Participant): Draft {
  const vacatedTeam = TEAMS.find(team => draft[team].some(({ id }) => id === participant.id));
  const remainder = removeParticipant(draft, participant);
  return vacatedTeam ? assignParticipants(remainder, draft.playerQueue.slice(0, 1), vacatedTeam) : remainder;
}
