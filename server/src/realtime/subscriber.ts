import type { Dependencies } from '../dependencies.ts';
import { MINUTE_MS } from '../lib/clock.ts';
import { createBatchQueue } from './batchQueue.ts';
import { closeSocket, isConnectionOpen, sendFrame, type Connection } from './connection.ts';
import { createConnectionRegistry } from './connectionRegistry.ts';
import { closeRevokedConnections, deliverEvents } from './delivery.ts';
import type { RealtimeEvent } from './events.ts';
import { createEventListener } from './listener.ts';
import { listChannelPositions } from './queries.ts';
import { createSequenceTracker } from './sequenceTracker.ts';

/** Covers a token that was deleted without a `token.revoked` event, as when a process ends just after its commit. */
const TOKEN_CHECK_INTERVAL_MS = 5 * MINUTE_MS;

interface EventSubscriber {
  startDelivery(): void;
  /** Sends `ready`, then every event for the user. The socket is closed when an event may have been missed. */
  subscribeConnection(connection: Connection): Promise<void>;
  stopDelivery(): Promise<void>;
}

/** Delivers the events that any instance publishes to the sockets of this instance. */
export function createEventSubscriber(dependencies: Dependencies): EventSubscriber {
  const { database, urlSigner, logger } = dependencies;
  const registry = createConnectionRegistry();
  const sequenceTracker = createSequenceTracker();
  const queue = createBatchQueue(deliverPayloads, handleDeliveryError);
  const listener = createEventListener(dependencies, { onConnect: forceResync, onPayload: handlePayload });
  let tokenCheckTimer: NodeJS.Timeout | undefined;

  function handlePayload(payload: string): void {
    if (!registry.isEmpty()) {
      queue.addItem(payload);
    }
  }

  function deliverPayloads(payloads: string[]): Promise<void> {
    const events = payloads.map(payload => JSON.parse(payload) as RealtimeEvent);
    return deliverEvents({ database, urlSigner, registry, sequenceTracker }, events);
  }

  function handleDeliveryError(error: unknown): void {
    logger.error({ err: error }, 'failed to deliver realtime events');
    forceResync();
  }

  function forceResync(): void {
    for (const { socket } of registry.listConnections()) {
      closeSocket(socket, 'resync_required');
    }
  }

  function checkTokens(): void {
    closeRevokedConnections(database, registry.listConnections()).catch((error: unknown) =>
      logger.error({ err: error }, 'failed to check the auth tokens of open sockets'),
    );
  }

  async function subscribeConnection(connection: Connection): Promise<void> {
    await listener.ensureListening();
    const channels = await listChannelPositions(database, connection.userId);
    if (!isConnectionOpen(connection)) {
      return;
    }
    if (registry.isEmpty()) {
      // Events were skipped while there was no socket, so the tracked ranges are stale.
      sequenceTracker.clearRanges();
    }
    for (const { id, lastSequenceNumber } of channels) {
      sequenceTracker.trackChannel(id, lastSequenceNumber);
    }
    registry.addConnection(connection);
    sendFrame([connection], { type: 'ready' });
    // A `token.revoked` event that arrived during the handshake did not reach this connection.
    await closeRevokedConnections(database, [connection]);
  }

  return {
    startDelivery() {
      listener.startListening();
      tokenCheckTimer = setInterval(checkTokens, TOKEN_CHECK_INTERVAL_MS);
    },
    subscribeConnection,
    async stopDelivery() {
      clearInterval(tokenCheckTimer);
      await listener.stopListening();
      await queue.flushItems();
    },
  };
}
