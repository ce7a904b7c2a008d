import { once } from 'node:events';
import { connect, createServer } from 'node:net';
import { pipeline } from 'node:stream';

/** Forwards a loopback port to the server of `databaseUrl`, so that a test can cause an outage for one client. */
export async function startDatabaseProxy(databaseUrl) {
  const { hostname, port } = new URL(databaseUrl);
  const sockets = new Set();
  const listener = createServer(socket => {
    sockets.add(socket);
    pipeline(socket, connect(Number(port || 5432), hostname), socket, () => sockets.delete(socket));
  });
  await once(listener.listen(0, '127.0.0.1'), 'listening');

  const proxyPort = listener.address().port;
  const proxyUrl = new URL(databaseUrl);
  proxyUrl.host = `127.0.0.1:${proxyPort}`;

  return {
    databaseUrl: proxyUrl.href,
    stopForwarding() {
      listener.close();
      sockets.forEach(socket => socket.destroy());
    },
    resumeForwarding: () => once(listener.listen(proxyPort, '127.0.0.1'), 'listening'),
  };
}
