import sql from 'sql-template-tag';
import type { Transaction } from '../../lib/database.ts';
import type { NewEvent } from './requestSchemas.ts';

/** Returns those of `events` of which the game has neither the row nor a tombstone. */
export async function filterUnstoredEvents(
  transaction: Transaction,
  gameId: string,
  events: NewEvent[],
): Promise<NewEvent[]> {
  const storedIds = await transaction.queryIds(
    sql`SELECT id FROM stat_events WHERE game_id = ${gameId} AND id = ANY(${events.map(event => event.id)})`,
  );
  return events.filter(event => !storedIds.includes(event.id));
}

/** Returns false when the game had no such event, or only its tombstone. */
export async function replaceEventWithTombstone(
  transaction: Transaction,
  gameId: string,
  eventId: string,
  now: Date,
): Promise<boolean> {
  const tombstone = await transaction.queryOptionalRow<{ wasStored: boolean }>(sql`
    INSERT INTO stat_events (game_id, id, is_deleted, created_at) VALUES (${gameId}, ${eventId}, true, ${now})
    ON CONFLICT (game_id, id) DO UPDATE SET is_deleted = true WHERE NOT stat_events.is_deleted
    RETURNING stat_key IS NOT NULL AS "wasStored"`);
  return tombstone?.wasStored ?? false;
}
