import type { RunSummary } from '@domain/generated/api';
import { useRuns } from '../runs/queries';

/** The first page of the upcoming runs and of the past runs, in all of the user's squads. */
export function useRecentRuns(): RunSummary[] {
  const upcomingRuns = useRuns({ filter: 'upcoming' }).data ?? [];
  const pastRuns = useRuns({ filter: 'past' }).data ?? [];
  // Lists that were fetched at different times can both hold a run.
  return [...upcomingRuns.filter(run => !pastRuns.some(({ id }) => id === run.id)), ...pastRuns];
}
