import type { Logger } from 'pino';
import sql from 'sql-template-tag';
import type { Database } from '../lib/database.ts';
import { createBatchQueue } from './batchQueue.ts';
import type { RealtimeEvent } from './events.ts';

export const REALTIME_CHANNEL = 'runback_events';

export interface EventPublisher {
  /** Sends `event` to every instance. Call it after commit: a NOTIFY inside a transaction serializes commits. */
  publishEvent(event: RealtimeEvent): void;
  /** Resolves when every event published so far has been sent. */
  flushEvents(): Promise<void>;
}

/** Events that are published while a statement is in flight are sent together in the next one. */
export function createEventPublisher(database: Database, logger: Logger): EventPublisher {
  const queue = createBatchQueue<string>(
    payloads =>
      database.executeStatement(
        sql`SELECT pg_notify(${REALTIME_CHANNEL}, payload) FROM unnest(${payloads}::text[]) AS payload`,
      ),
    error => logger.error({ err: error }, 'failed to publish realtime events'),
  );
  return {
    publishEvent: event => queue.addItem(JSON.stringify(event)),
    flushEvents: () => queue.flushItems(),
  };
}
