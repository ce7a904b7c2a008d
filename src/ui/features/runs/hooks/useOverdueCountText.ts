import { useRuns } from '@data/runs/queries';

/** "2", or "50+" when more pages follow. Null when the user hosts no overdue run. */
export function useOverdueCountText(): string | null {
  const { data: runs = [], hasNextPage } = useRuns({ filter: 'overdue' });
  const overdueCount = runs.filter(run => run.isOverdue).length;
  if (overdueCount === 0) {
    return null;
  }
  return hasNextPage ? `${overdueCount}+` : String(overdueCount);
}
