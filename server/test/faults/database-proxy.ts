import { once } from 'node:events';
import { connect, createServer } from 'node:net';
import { pipeline } from 'node:stream';
import { onTestFinished } from 'vitest';

const DEFAULT_POSTGRES_PORT = 5432;

/** Forwards a loopback port to the server of `databaseUrl`, so that a test can cause an outage without stopping it. */
export async function startDatabaseProxy(databaseUrl) {
  const url = new URL(databaseUrl);
  const target = { host: url.hostname, port: url.port || DEFAULT_POSTGRES_PORT };
  const sockets = new Set();
  const server = createServer((socket) => {
    sockets.add(socket);
    pipeline(socket, connect(target), socket, () => sockets.delete(socket));
  });

  /** Stops forwarding on the open connections without closing them. */
  function pauseConnections() {
    sockets.forEach((socket) => socket.unpipe());
  }

  function stop() {
    server.close();
    sockets.forEach((socket) => socket.destroy());
  }
  onTestFinished(stop);

  await once(server.listen(0, '127.0.0.1'), 'listening');
  url.host = `127.0.0.1:${server.address().port}`;
  return {
    url: url.href,
    pauseConnections,
    stop,
    restart: () => once(server.listen(url.port, url.hostname), 'listening'),
  };
}
