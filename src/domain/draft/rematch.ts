import type { EditContext } from '../games/events';
import type { GameSetup } from '../games/lifecycle';
import type { Game, RunSummary } from '../generated/api';
import { isSamePlayDay } from './playDay';

/**
 * Copies the teams, rules and squad of `game`, and its run if that is today's. A run that is not in `runs` is taken to
 * be on the day of `game`.
 */
export function createRematch(game: Game, runs: RunSummary[], { now, createId }: EditContext): Omit<GameSetup, 'id'> {
  const { sport, squadId, squadName, targetScore, winByTwo } = game;
  const runStartsAt = runs.find(run => run.id === game.runId)?.startsAt ?? game.startedAt;
  return {
    sport,
    squadId,
    squadName,
    targetScore,
    winByTwo,
    runId: isSamePlayDay(runStartsAt, now) ? game.runId : null,
    players: game.players.map(player => ({ ...player, id: createId() })),
  };
}
