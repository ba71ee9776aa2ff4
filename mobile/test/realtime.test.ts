import { SOCKET_CLOSE_CODES } from '@hoverbook/core/common/realtime';
import { connectRealtime } from '../src/services/realtimeConnection';
import { createFakeDevice } from './fakeDevice';

let socket;
let disconnect;

beforeEach(() => {
  jest.useFakeTimers();
  const device = createFakeDevice('https://api.example.test');
  socket = device.socket;
  const listener = { onReady: jest.fn(), onEvent: jest.fn(), onTokenRefused: jest.fn() };
  disconnect = connectRealtime(device, 'secret-token', listener);
});
afterEach(() => jest.useRealTimers());

function measureReconnectDelayMs() {
  const closedAtMs = Date.now();
  socket.closeFromServer();
  jest.advanceTimersToNextTimer();
  expect(socket.listOpenConnections()).toHaveLength(1);
  return Date.now() - closedAtMs;
}

test('the token is a subprotocol and stays out of the URL', () => {
  expect(socket.connections).toMatchObject([
    { url: 'wss://api.example.test/ws', protocols: ['bearer', 'secret-token'] },
  ]);
});

test('the reconnect delay doubles up to 30 seconds', () => {
  for (const maxDelayMs of [1000, 2000, 4000, 8000, 16_000, 30_000, 30_000]) {
    const delayMs = measureReconnectDelayMs();
    expect(delayMs).toBeGreaterThanOrEqual(maxDelayMs / 2);
    expect(delayMs).toBeLessThanOrEqual(maxDelayMs);
  }
});

test('a ready connection resets the reconnect delay', () => {
  for (let count = 0; count < 5; count++) measureReconnectDelayMs();
  socket.emitFrame({ event: 'ready' });
  expect(measureReconnectDelayMs()).toBeLessThanOrEqual(1000);
});

test('a refused token is not tried again', () => {
  socket.closeFromServer(SOCKET_CLOSE_CODES.unauthorized);
  jest.runAllTimers();
  expect(socket.connections).toHaveLength(1);
});

test('disconnecting cancels a scheduled reconnect', () => {
  socket.closeFromServer();
  disconnect();
  jest.runAllTimers();
  expect(socket.connections).toHaveLength(1);
});
