import { startInMemoryServer } from '../../test/server/inMemoryServer';
import { createHttpClient } from './httpClient';

let server;
let hooks;

beforeEach(async () => {
  server = await startInMemoryServer();
  server.network.chooseFault = () => 'unavailable';
  hooks = {
    getRequestContext: () => ({ token: 'token', deviceId: 'device', language: 'en' }),
    onTokenRefused: jest.fn(),
    onReachabilityChange: jest.fn(),
  };
});
afterEach(() => server.close());

test('a failed read is retried once', async () => {
  await expect(createHttpClient(server.url, hooks).get('/me')).rejects.toThrow('503');
  expect(server.network.requests).toEqual(['GET /me', 'GET /me']);
});

test('a failed write is not retried', async () => {
  await expect(createHttpClient(server.url, hooks).patch('/me', {})).rejects.toThrow('503');
  expect(server.network.requests).toEqual(['PATCH /me']);
});

test('a 503 does not end the session', async () => {
  await expect(createHttpClient(server.url, hooks).get('/me')).rejects.toThrow('503');
  expect(hooks.onTokenRefused).not.toHaveBeenCalled();
});

test.each([
  'http://api.example.test',
  'http://localhost.example.test',
  'http://localhost@example.test',
])('the plain HTTP address %s is refused', apiUrl => {
  expect(() => createHttpClient(apiUrl, hooks)).toThrow('must use HTTPS');
});
