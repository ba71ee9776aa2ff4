import getPort from 'get-port';
import { afterAll, beforeAll, expect, onTestFinished, test } from 'vitest';
import { createTemporaryDatabase, dropDatabase } from '../../dev/databases';
import { runScript } from '../test/run-script';
import { startTestServer } from '../test/test-server';

let server;

beforeAll(async () => {
  server = await startTestServer();
});
afterAll(() => server.close());

async function getStartFailure(overrides) {
  const environment = { ...server.environment, ...overrides };
  const { exitCode, stdout, stderr } = await runScript(['backend/src/main.ts'], environment);
  expect(exitCode).toBe(1);
  return (stdout + stderr).trim();
}

test('missing settings are named in one message', async () => {
  expect(await getStartFailure({ SMTP_URL: '', MEDIA_DIR: '' })).toBe(
    'Invalid settings: SMTP_URL is not set; MEDIA_DIR is not set.',
  );
});

test('an unreachable database gives one message without the password', async () => {
  const port = await getPort({ host: '127.0.0.1' });
  expect(await getStartFailure({ DATABASE_URL: `postgres://a:secret@127.0.0.1:${port}/a` })).toBe(
    `Cannot connect to PostgreSQL (connect ECONNREFUSED 127.0.0.1:${port}). Start the server, or set DATABASE_URL to its address.`,
  );
});

test('a malformed SMTP_URL gives one message without the password', async () => {
  expect(await getStartFailure({ SMTP_URL: 'smtp://user:sec#ret@127.0.0.1' })).toBe(
    'Invalid settings: SMTP_URL must be a URL with its user and password percent-encoded.',
  );
});

test('a port in use gives one message', async () => {
  const { port } = new URL(server.url);
  expect(await getStartFailure({ PORT: port })).toBe(
    `Port ${port} is in use. Set PORT to a free port.`,
  );
});

test('a database with pending migrations is refused', async () => {
  const databaseUrl = await createTemporaryDatabase();
  onTestFinished(() => dropDatabase(databaseUrl));
  expect(await getStartFailure({ DATABASE_URL: databaseUrl })).toContain('admin -- migrate');
});
