import sql from 'sql-template-tag';
import type { Dependencies } from '../dependencies.ts';
import { addMilliseconds, MINUTE_MS } from '../lib/clock.ts';

const JOB_LOCK_TIMEOUT_MS = 5 * MINUTE_MS;

export const abandonedJobSchedule = '* * * * * unlockAbandonedJobs ?max=1';

/**
 * A job stays locked for 4 hours when its instance is killed or loses the database. graphile-worker unlocks all jobs
 * of an instance together, so an instance that has also locked a job recently is left for a later run.
 */
export async function unlockAbandonedJobs({ database, clock }: Dependencies): Promise<void> {
  const cutoffTime = addMilliseconds(clock.getCurrentTime(), -JOB_LOCK_TIMEOUT_MS);
  await database.executeStatement(sql`
    SELECT FROM graphile_worker.force_unlock_workers(ARRAY(
      SELECT locked_by
      FROM graphile_worker.jobs
      WHERE task_identifier <> 'unlockAbandonedJobs'
      GROUP BY locked_by
      HAVING max(locked_at) <= ${cutoffTime}
    ))`);
}
