import type { Dependencies } from '../dependencies.ts';
import type { Queryable } from '../lib/database.ts';
import { listMessages } from '../routes/messages/queries.ts';
import { toMessage, toTombstone } from '../routes/messages/responses.ts';
import { closeSocket, sendFrame, type Connection } from './connection.ts';
import type { ConnectionRegistry } from './connectionRegistry.ts';
import type { MessageChange, RealtimeEvent } from './events.ts';
import type { ServerFrame } from './frames.ts';
import { findExistingTokenIds, getMemberIdsBySquadId } from './queries.ts';
import type { SequenceTracker } from './sequenceTracker.ts';

interface DeliveryContext extends Pick<Dependencies, 'database' | 'urlSigner'> {
  registry: ConnectionRegistry;
  sequenceTracker: SequenceTracker;
}

interface Delivery {
  connections: Connection[];
  frame: ServerFrame;
}

export async function closeRevokedConnections(database: Queryable, connections: Connection[]): Promise<void> {
  if (connections.length === 0) {
    return;
  }
  const authTokenIds = connections.map(connection => connection.authTokenId);
  const existingTokenIds = await findExistingTokenIds(database, authTokenIds);
  for (const { socket, authTokenId } of connections) {
    if (!existingTokenIds.has(authTokenId)) {
      closeSocket(socket, 'token_revoked');
    }
  }
}

async function loadMessageDeliveries(
  { database, urlSigner, sequenceTracker }: DeliveryContext,
  { type, channelId, sequenceNumber }: MessageChange,
  connections: Connection[],
): Promise<Delivery[]> {
  const range =
    type === 'message.new'
      ? sequenceTracker.claimRange(channelId, sequenceNumber)
      : { first: sequenceNumber, last: sequenceNumber };
  if (!range || connections.length === 0) {
    return [];
  }

  const viewerIds = connections.map(connection => connection.userId);
  const rows = await listMessages(database, channelId, range, viewerIds);
  return rows.flatMap(row => [
    {
      connections: connections.filter(({ userId }) => !row.blockingViewerIds.includes(userId)),
      frame: { type, message: toMessage(urlSigner, row) },
    },
    {
      connections: connections.filter(({ userId }) => row.blockingViewerIds.includes(userId)),
      frame: { type, message: toTombstone(row) },
    },
  ]);
}

async function handleChange(
  context: DeliveryContext,
  change: RealtimeEvent['change'],
  connections: Connection[],
): Promise<Delivery[]> {
  switch (change.type) {
    case 'token.revoked':
      await closeRevokedConnections(context.database, connections);
      return [];
    case 'message.new':
    case 'message.deleted':
      return loadMessageDeliveries(context, change, connections);
    default:
      return [{ connections, frame: change }];
  }
}

/** Loads the frames of `events` in parallel, and sends them in order to the current members of each audience. */
export async function deliverEvents(context: DeliveryContext, events: RealtimeEvent[]): Promise<void> {
  const squadIds = events.flatMap(({ audience }) => audience.squadId ?? []);
  const memberIdsBySquadId = await getMemberIdsBySquadId(context.database, squadIds);

  const deliveries = await Promise.all(
    events.map(({ audience: { squadId, userIds = [] }, change }) => {
      const memberIds = squadId ? (memberIdsBySquadId.get(squadId) ?? []) : [];
      return handleChange(context, change, context.registry.listConnectionsOfUsers([...userIds, ...memberIds]));
    }),
  );
  for (const { connections, frame } of deliveries.flat()) {
    if (connections.length > 0) {
      sendFrame(connections, frame);
    }
  }
}
