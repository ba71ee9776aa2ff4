import type { Device } from '../Device';

export const openSocket: Device['openSocket'] = (url, protocols, listener) => {
  const socket = new WebSocket(url, protocols);
  socket.onmessage = event => listener.onMessage(event.data);
  // A failure to connect also ends with a close event.
  socket.onclose = event => listener.onClose(event.code);
  return () => {
    socket.onmessage = null;
    socket.onclose = null;
    // On Android, close() does nothing to a socket that is still connecting.
    socket.onopen = () => socket.close();
    if (socket.readyState === WebSocket.OPEN) socket.close();
  };
};
