import { closeSocket, type Connection } from './connection.ts';

const MAX_CONNECTIONS_PER_USER = 10;

export interface ConnectionRegistry {
  /** Holds `connection` until its socket closes. */
  addConnection(connection: Connection): void;
  listConnections(): Connection[];
  listConnectionsOfUsers(userIds: string[]): Connection[];
  isEmpty(): boolean;
}

/** The open sockets of this instance. */
export function createConnectionRegistry(): ConnectionRegistry {
  const connectionsByUserId = new Map<string, Connection[]>();

  function listConnectionsOfUser(userId: string): Connection[] {
    return connectionsByUserId.get(userId) ?? [];
  }

  function removeConnection(connection: Connection): void {
    const remainingConnections = listConnectionsOfUser(connection.userId).filter(other => other !== connection);
    if (remainingConnections.length === 0) {
      connectionsByUserId.delete(connection.userId);
    } else {
      connectionsByUserId.set(connection.userId, remainingConnections);
    }
  }

  function addConnection(connection: Connection): void {
    const connections = [...listConnectionsOfUser(connection.userId), connection];
    connectionsByUserId.set(connection.userId, connections.slice(-MAX_CONNECTIONS_PER_USER));
    connection.socket.once('close', () => removeConnection(connection));

    // The oldest is closed because a phone that changes networks leaves half-open sockets.
    for (const { socket } of connections.slice(0, -MAX_CONNECTIONS_PER_USER)) {
      closeSocket(socket, 'too_many_sockets');
    }
  }

  return {
    addConnection,
    listConnections: () => [...connectionsByUserId.values()].flat(),
    listConnectionsOfUsers: userIds => [...new Set(userIds)].flatMap(listConnectionsOfUser),
    isEmpty: () => connectionsByUserId.size === 0,
  };
}
