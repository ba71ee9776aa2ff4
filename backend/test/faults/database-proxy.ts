import { once } from 'node:events';
import { connect, createServer } from 'node:net';
import { pipeline } from 'node:stream';
import pg from 'pg';

export const PROXIED_APPLICATION_NAME = 'hoverbook-proxied';
const READY_FOR_QUERY_MESSAGE = 'Z\0\0\0\x05I';

/** A loopback TCP proxy, so that a test can make PostgreSQL unreachable for its own API alone. */
export async function startDatabaseProxy(databaseUrl: string) {
  const { host, port } = new pg.Client(databaseUrl);
  const target = host.startsWith('/') ? { path: `${host}/.s.PGSQL.${port}` } : { host, port };
  const sockets = new Set();
  let isReachable = true;
  let onSessionBuffered;

  const server = createServer({ noDelay: true }, socket => {
    if (!isReachable) return socket.destroy();
    sockets.add(socket);
    const upstream = connect(target).on('data', chunk => {
      if (!onSessionBuffered || !chunk.includes(READY_FOR_QUERY_MESSAGE)) return;
      socket.cork();
      onSessionBuffered();
      onSessionBuffered = undefined;
    });
    pipeline(socket, upstream, socket, () => sockets.delete(socket));
  });
  await once(server.listen(0, '127.0.0.1'), 'listening');

  const proxyUrl = new URL(databaseUrl);
  proxyUrl.host = `127.0.0.1:${server.address().port}`;
  proxyUrl.searchParams.delete('host');
  proxyUrl.searchParams.set('application_name', PROXIED_APPLICATION_NAME);

  return {
    databaseUrl: proxyUrl.href,
    startOutage() {
      isReachable = false;
      for (const socket of sockets) socket.destroy();
    },
    endOutage() {
      isReachable = true;
    },
    /** Buffers the next ReadyForQuery message until its session ends. Resolves once it is buffered. */
    bufferNextSession: () => new Promise(resolve => (onSessionBuffered = resolve)),
    close: () => once(server.close(), 'close'),
  };
}
