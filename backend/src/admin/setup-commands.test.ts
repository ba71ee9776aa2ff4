import { afterAll, beforeAll, expect, test } from 'vitest';
import { runAdminCommand } from '../../test/run-script';
import { startTestServer } from '../../test/test-server';

let server;

beforeAll(async () => {
  server = await startTestServer();
});
afterAll(() => server.close());

test('grant-editor promotes a signed-in member', async () => {
  const member = await server.signInMember();
  await runAdminCommand(['grant-editor', member.email.toUpperCase()], server.environment);
  expect((await member.get('/me')).body.role).toBe('editor');
});

test('grant-editor names a value that is not an address', async () => {
  const result = await runAdminCommand(['grant-editor', 'pilot'], server.environment);
  expect(result).toMatchObject({
    exitCode: 1,
    stderr: 'EMAIL must be an e-mail address, got "pilot".\n',
  });
});

test('migrate changes nothing in a current database', async () => {
  const { stdout } = await runAdminCommand(['migrate'], server.environment);
  expect(stdout).toBe('Migrations applied: 0\n');
});
