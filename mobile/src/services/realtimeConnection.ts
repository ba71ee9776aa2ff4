import {
  type RealtimeEvent,
  SOCKET_CLOSE_CODES,
  SOCKET_PATH,
  SOCKET_PROTOCOL,
  type SocketFrame,
} from '@hoverbook/core/common/realtime';
import type { Device, Unsubscribe } from '../device/Device';

const FIRST_RECONNECT_DELAY_MS = 1000;
const MAX_RECONNECT_DELAY_MS = 30_000;

interface RealtimeListener {
  /** Called for each connection. Events raised before it were not received. */
  onReady(): void;
  onEvent(event: RealtimeEvent): void;
  onTokenRefused(): void;
}

/** Exponential backoff with jitter, so that phones do not all return at once after a restart. */
function getReconnectDelayMs(failureCount: number): number {
  const delayMs = Math.min(FIRST_RECONNECT_DELAY_MS * 2 ** failureCount, MAX_RECONNECT_DELAY_MS);
  return delayMs / 2 + (Math.random() * delayMs) / 2;
}

/** Keeps a socket to the API open until the returned function is called or `token` is refused. */
export function connectRealtime(
  device: Device,
  token: string,
  listener: RealtimeListener,
): Unsubscribe {
  const url = device.apiUrl.replace(/^http/, 'ws').replace(/\/$/, '') + SOCKET_PATH;
  let failureCount = 0;
  let reconnectTimer: ReturnType<typeof setTimeout> | undefined;
  let closeSocket: Unsubscribe;

  function handleMessage(text: string) {
    const frame: SocketFrame = JSON.parse(text);
    if (frame.event !== 'ready') return listener.onEvent(frame);
    failureCount = 0;
    listener.onReady();
  }

  function handleClose(code: number | undefined) {
    if (code === SOCKET_CLOSE_CODES.unauthorized) return listener.onTokenRefused();
    reconnectTimer = setTimeout(openSocket, getReconnectDelayMs(failureCount));
    failureCount += 1;
  }

  function openSocket() {
    closeSocket = device.openSocket(url, [SOCKET_PROTOCOL, token], {
      onMessage: handleMessage,
      onClose: handleClose,
    });
  }

  openSocket();
  return () => {
    clearTimeout(reconnectTimer);
    closeSocket();
  };
}
