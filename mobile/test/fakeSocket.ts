import type { SocketFrame } from '@hoverbook/core/common/realtime';
import type { SocketListener } from '../src/device/Device';

const ABNORMAL_CLOSE_CODE = 1006;

/** A stand-in for the phone's WebSocket. The test sends what the server would. */
export function createFakeSocket() {
  /** Every connection that the app has opened, oldest first. */
  const connections = [];
  const listOpenConnections = () => connections.filter(connection => connection.isOpen);

  return {
    connections,
    listOpenConnections,
    openSocket(url: string, protocols: string[], listener: SocketListener) {
      const connection = { url, protocols, listener, isOpen: true };
      connections.push(connection);
      return () => void (connection.isOpen = false);
    },
    emitFrame(frame: SocketFrame) {
      for (const { listener } of listOpenConnections()) listener.onMessage(JSON.stringify(frame));
    },
    closeFromServer(code = ABNORMAL_CLOSE_CODE) {
      for (const connection of listOpenConnections()) {
        connection.isOpen = false;
        connection.listener.onClose(code);
      }
    },
  };
}
