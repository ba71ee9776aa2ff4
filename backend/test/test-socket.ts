import { once } from 'node:events';
import { SOCKET_PATH, SOCKET_PROTOCOL, type SocketFrame } from '@hoverbook/core/common/realtime';
import { WebSocket } from 'ws';

/** A client of /ws that records the frames it receives. */
export function openTestSocket(baseUrl: string, token?: string, query = '') {
  const socket = new WebSocket(
    baseUrl + SOCKET_PATH + query,
    token ? [SOCKET_PROTOCOL, token] : [],
  );
  const unreadFrames: SocketFrame[] = [];
  socket.on('message', text => unreadFrames.push(JSON.parse(String(text))));
  return {
    socket,
    closeCode: once(socket, 'close').then(([code]) => code),
    async readFrame() {
      if (unreadFrames.length === 0) await once(socket, 'message');
      return unreadFrames.shift();
    },
  };
}

/** Resolves once the server has sent `ready`. */
export async function connectTestSocket(baseUrl: string, token: string) {
  const client = openTestSocket(baseUrl, token);
  await client.readFrame();
  return client;
}
