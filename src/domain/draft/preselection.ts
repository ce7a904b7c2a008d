import type { GameRules } from '../games/score';
import type { Game, GameListItem, RunSummary, Sport, Squad } from '../generated/api';
import { isActive, isCurrentRun } from '../runs/timing';
import { getSportConfig } from '../sports';
import { isSamePlayDay } from './playDay';

export type GameSquad = Pick<Game, 'squadId' | 'squadName'>;

export function toGameSquad(squad: Squad | null | undefined): GameSquad {
  return { squadId: squad?.id ?? null, squadName: squad?.name ?? null };
}

/** `lastGame` is the latest game of `sport` that the user hosted. */
export function preselectRules(sport: Sport, lastGame: GameListItem | undefined): GameRules {
  if (lastGame) {
    return { targetScore: lastGame.targetScore, winByTwo: lastGame.winByTwo };
  }
  const { defaultTargetScore } = getSportConfig(sport);
  return { targetScore: defaultTargetScore, winByTwo: defaultTargetScore !== null };
}

/** Drops `candidate` when the user has left that squad. `squads` is undefined until the list has loaded. */
export function preselectSquad(candidate: GameSquad | undefined, squads: Squad[] | undefined): GameSquad {
  if (candidate && !squads) {
    return { squadId: candidate.squadId, squadName: candidate.squadName };
  }
  return toGameSquad(squads?.find(squad => squad.id === candidate?.squadId));
}

function getDistanceMs(run: RunSummary, date: Date): number {
  return Math.abs(Date.parse(run.startsAt) - date.getTime());
}

/** Returns the runs of `squadId` that a game can belong to, the nearest to `date` first. */
export function listAttachableRuns(runs: RunSummary[], squadId: string | null, date: Date): RunSummary[] {
  return runs
    .filter(run => run.squadId === squadId && isActive(run))
    .sort((first, second) => getDistanceMs(first, date) - getDistanceMs(second, date));
}

/** Returns the id of the squad's run of `sport` that is current at `date` or on its play day, or null. */
export function preselectRunId(
  runs: RunSummary[],
  { squadId, sport }: Pick<Game, 'squadId' | 'sport'>,
  date: Date,
): string | null {
  const squadRuns = listAttachableRuns(runs, squadId, date).filter(run => run.sport === sport);
  return squadRuns.find(run => isCurrentRun(run, date) || isSamePlayDay(run.startsAt, date))?.id ?? null;
}

/** Returns the first of `ownRuns` with `sport` that is in progress at `date` or about to start. */
export function findCurrentRun(ownRuns: RunSummary[], sport: Sport, date: Date): RunSummary | undefined {
  return ownRuns.find(run => run.sport === sport && isCurrentRun(run, date));
}
