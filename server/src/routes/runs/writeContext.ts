import type { Dependencies } from '../../dependencies.ts';
import type { Transaction } from '../../lib/database.ts';
import type { EventPublisher } from '../../realtime/publisher.ts';

export interface WriteContext {
  transaction: Transaction;
  eventPublisher: EventPublisher;
  /** The user who makes the change and is not notified of it. */
  actorId: string | null;
  now: Date;
}

export function runWriteTransaction(
  { database, eventPublisher, clock }: Dependencies,
  actorId: string | null,
  callback: (context: WriteContext) => Promise<void>,
): Promise<void> {
  return database.runTransaction(transaction =>
    callback({ transaction, eventPublisher, actorId, now: clock.getCurrentTime() }),
  );
}
