import { addSeconds } from 'date-fns/addSeconds';
import { secondsInHour } from 'date-fns/constants';
import { max } from 'date-fns/max';
import type { Game, UserSummary } from '../generated/api';
import { addEvent, type EditContext } from './events';
import { replacePlayers } from './players';
import { getTeamScore, getWinner, TEAMS, type Score } from './score';
import { getElapsedSec, resetTimer } from './timer';

const MAX_IDLE_SEC = 2 * secondsInHour;

type GameSettings = Pick<Game, 'players' | 'squadId' | 'squadName' | 'runId' | 'targetScore' | 'winByTwo'>;

/** What the host chooses before a game. `players` needs at least one player on each team. */
export type GameSetup = GameSettings & Pick<Game, 'id' | 'sport'>;

/** Each score is at most LIMITS.game.maxTeamEventPoints. */
export type FinishedGameSetup = GameSetup & Score & Pick<Game, 'startedAt'>;

export type GameChanges = Partial<GameSettings & Pick<Game, 'timer'>>;

export interface GameHost {
  hostId: string;
  host: UserSummary | null;
}

export function createLiveGame(setup: GameSetup, host: GameHost, now: Date): Game {
  return {
    ...setup,
    ...host,
    status: 'live',
    startedAt: now.toISOString(),
    timer: { accumulatedSec: 0, runningSince: now.toISOString() },
    revision: 0,
    events: [],
    scoreA: 0,
    scoreB: 0,
    winner: null,
    endedAt: null,
    elapsedSec: 0,
    editableUntil: null,
    seasonId: null,
    canRemoveSelf: false,
  };
}

export function updateGame(game: Game, { players, ...changes }: GameChanges): Game {
  const updatedGame = { ...game, ...changes, revision: game.revision + 1 };
  return players ? replacePlayers(updatedGame, players) : updatedGame;
}

/** Adds one team event for each team whose score is below `score`. */
function raiseScore(game: Game, score: Score, context: EditContext): Game {
  return TEAMS.map(team => ({ team, points: getTeamScore(score, team) - getTeamScore(game, team) }))
    .filter(({ points }) => points > 0)
    .reduce((raisedGame, input) => addEvent(raisedGame, input, context), game);
}

function getLastEventSec({ events }: Game): number {
  return events.at(-1)?.atSec ?? 0;
}

/** True when the timer has run for more than MAX_IDLE_SEC since the last event. */
export function isTimerAbandoned(game: Game, now: Date): boolean {
  return getElapsedSec(game.timer, now) - getLastEventSec(game) > MAX_IDLE_SEC;
}

/** Sets the abandoned timer of a live game back to its last event. Returns any other game unchanged. */
export function rewindAbandonedTimer(game: Game, now: Date): Game {
  if (game.status === 'final' || !isTimerAbandoned(game, now)) {
    return game;
  }
  const runningSince = game.timer.runningSince === null ? null : now.toISOString();
  return updateGame(game, { timer: { accumulatedSec: getLastEventSec(game), runningSince } });
}

function getGameEnd(game: Game, now: Date): { elapsedSec: number; endedAt: Date } {
  if (isTimerAbandoned(game, now)) {
    const elapsedSec = getLastEventSec(game);
    return { elapsedSec, endedAt: addSeconds(game.startedAt, elapsedSec) };
  }
  return { elapsedSec: Math.floor(getElapsedSec(game.timer, now)), endedAt: max([now, game.startedAt]) };
}

export function endGame(game: Game, finalScore: Score, context: EditContext): Game {
  if (game.status === 'final') {
    return game;
  }
  const { elapsedSec, endedAt } = getGameEnd(game, context.now);
  const timer = { accumulatedSec: elapsedSec, runningSince: null };
  const raisedGame = raiseScore({ ...game, timer }, finalScore, context);
  return { ...raisedGame, status: 'final', winner: getWinner(raisedGame), endedAt: endedAt.toISOString(), elapsedSec };
}

export function createFinishedGame(setup: FinishedGameSetup, host: GameHost, createId: () => string): Game {
  const now = new Date(setup.startedAt);
  return endGame({ ...createLiveGame(setup, host, now), timer: resetTimer() }, setup, { now, createId });
}

/** `editableUntil` is null until the server has received the result. */
export function canEditGame(game: Pick<Game, 'hostId' | 'editableUntil'>, userId: string, now: Date): boolean {
  return game.hostId === userId && (game.editableUntil === null || now.getTime() < Date.parse(game.editableUntil));
}
