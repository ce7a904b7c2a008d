import { addHours } from 'date-fns/addHours';
import type { GameRules } from '../games/score';
import type { Game, GameListItem, RunSummary, Sport, Squad } from '../generated/api';
import { hasStarted, isActive, isUpcoming } from '../runs/timing';
import { getSportConfig } from '../sports';
import { isSamePlayDay } from './playDay';

/** A game that starts up to this long before a run is preselected for it. */
const EARLY_START_HOURS = 1;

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

/** Returns the id of the squad's run of `sport` on the day of `date`, or null. */
export function preselectRunId(
  runs: RunSummary[],
  { squadId, sport }: Pick<Game, 'squadId' | 'sport'>,
  date: Date,
): string | null {
  const squadRuns = listAttachableRuns(runs, squadId, date);
  return squadRuns.find(run => run.sport === sport && isSamePlayDay(run.startsAt, date))?.id ?? null;
}

/** Returns the first of `ownRuns` with `sport` that is in progress at `date` or about to start. */
export function findCurrentRun(ownRuns: RunSummary[], sport: Sport, date: Date): RunSummary | undefined {
  const latestStart = addHours(date, EARLY_START_HOURS);
  return ownRuns.find(
    run => run.sport === sport && isActive(run) && isUpcoming(run, date) && hasStarted(run, latestStart),
  );
}
