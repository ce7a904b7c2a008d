import sql from 'sql-template-tag';
import type { Transaction } from '../lib/database.ts';
import type { JobName, JobPayload } from './handlers.ts';

/** The job runs after `transaction` commits, and is retried with backoff. `payload` holds ids and no personal data. */
export async function enqueueJob<Name extends JobName>(
  transaction: Transaction,
  name: Name,
  payload: JobPayload<Name>,
): Promise<void> {
  await transaction.executeStatement(
    sql`SELECT FROM graphile_worker.add_job(${name}, ${JSON.stringify(payload)}::json)`,
  );
}
