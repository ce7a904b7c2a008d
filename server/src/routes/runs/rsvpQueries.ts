import sql from 'sql-template-tag';
import type { Queryable, Transaction } from '../../lib/database.ts';
import { HEADCOUNT, type RunReference } from './queries.ts';
import type { RsvpAnswer } from './schemas.ts';

interface NewRsvp {
  run: RunReference;
  userId: string;
  answer: RsvpAnswer;
  isWaitlisted: boolean;
}

export function listAttendeeIds(database: Queryable, runId: string): Promise<string[]> {
  return database.queryIds(
    sql`SELECT user_id AS id FROM rsvps WHERE run_id = ${runId} AND answer IN ('going', 'maybe')`,
  );
}

/** A repeated answer changes nothing, so it keeps its waitlist position. */
export async function upsertRsvp(transaction: Transaction, rsvp: NewRsvp, now: Date): Promise<void> {
  await transaction.executeStatement(sql`
    INSERT INTO rsvps (run_id, squad_id, user_id, answer, is_waitlisted, updated_at)
    VALUES (${rsvp.run.id}, ${rsvp.run.squadId}, ${rsvp.userId}, ${rsvp.answer}, ${rsvp.isWaitlisted}, ${now})
    ON CONFLICT (run_id, user_id) DO UPDATE
    SET answer = excluded.answer, is_waitlisted = excluded.is_waitlisted, updated_at = excluded.updated_at,
      sequence_number = DEFAULT
    WHERE rsvps.answer <> excluded.answer`);
}

/** Fills the free capacity from the waitlist and returns the promoted users. A null capacity gives a null LIMIT: no limit. */
export function promoteWaitlistedRsvps(transaction: Transaction, runId: string): Promise<string[]> {
  return transaction.queryIds(sql`
    UPDATE rsvps SET is_waitlisted = false
    WHERE run_id = ${runId} AND user_id IN (
      SELECT user_id FROM rsvps
      WHERE run_id = ${runId} AND is_waitlisted
      ORDER BY sequence_number
      LIMIT (SELECT runs.capacity - ${HEADCOUNT} FROM runs WHERE runs.id = ${runId})
    )
    RETURNING user_id AS id`);
}
