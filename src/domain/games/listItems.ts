import { addHours } from 'date-fns/addHours';
import type { Game, GameListItem, GamePlayer, GameStatus, GameSubject, Sport } from '../generated/api';
import { calculateBoxScore } from './boxScore';
import { findPlayerByUserId } from './players';
import { getOpposingTeam, getOutcome } from './score';

export interface GameFilter {
  /** Games that this user plays in. */
  userId?: string;
  squadId?: string;
  seasonId?: string;
  runId?: string;
  sport?: Sport;
  status?: GameStatus;
}

const FILTERED_FIELDS = ['squadId', 'seasonId', 'runId', 'sport', 'status'] as const;

const MAX_LIVE_HOURS = 4;

/** True for a game that is still live only because its host never ended it. */
export function isUnfinished({ status, startedAt }: Pick<Game, 'status' | 'startedAt'>, now: Date): boolean {
  return status === 'live' && addHours(startedAt, MAX_LIVE_HOURS) < now;
}

/** `game` is hosted by the viewer, so an empty `filter` matches it. */
export function matchesGameFilter(game: Game, filter: GameFilter): boolean {
  return (
    FILTERED_FIELDS.every(field => filter[field] === undefined || filter[field] === game[field]) &&
    (filter.userId === undefined || findPlayerByUserId(game, filter.userId) !== undefined)
  );
}

function createSubject(game: Game, subjectUserId: string): GameSubject | null {
  const row = calculateBoxScore(game).find(({ player }) => player.user?.id === subjectUserId);
  if (!row) {
    return null;
  }
  const { player, points, statCounts } = row;
  return game.winner === null
    ? { team: player.team, outcome: null, points: null, statCounts: {} }
    : { team: player.team, outcome: getOutcome(game.winner, player.team), points, statCounts };
}

/** Returns the first teammate of `subject` who has a name, or else the first other player who has one. */
function findOtherPlayer(game: Game, subject: GamePlayer | undefined): GamePlayer | undefined {
  const namedPlayers = game.players.filter(player => player !== subject && (player.user ?? player.guestName) !== null);
  return namedPlayers.find(player => player.team === subject?.team) ?? namedPlayers[0];
}

/** Returns what the API lists for `game`, from the point of view of `subjectUserId`. */
export function toGameListItem(game: Game, subjectUserId: string): GameListItem {
  const subjectPlayer = findPlayerByUserId(game, subjectUserId);
  const otherPlayer = game.squadName === null ? findOtherPlayer(game, subjectPlayer) : undefined;
  return {
    id: game.id,
    sport: game.sport,
    status: game.status,
    hostId: game.hostId,
    squadId: game.squadId,
    squadName: game.squadName,
    runId: game.runId,
    seasonId: game.seasonId,
    scoreA: game.scoreA,
    scoreB: game.scoreB,
    winner: game.winner,
    targetScore: game.targetScore,
    winByTwo: game.winByTwo,
    startedAt: game.startedAt,
    subject: createSubject(game, subjectUserId),
    otherPlayerName: otherPlayer?.user?.displayName.split(' ')[0] ?? otherPlayer?.guestName ?? null,
    isOtherPlayerOpponent: subjectPlayer !== undefined && otherPlayer?.team === getOpposingTeam(subjectPlayer.team),
  };
}
