import { CODE_RESEND_DELAY_MS, MAX_CODES_PER_DAY } from '@hoverbook/core/account/sign-in';
import { afterEach, beforeEach, expect, onTestFinished, test } from 'vitest';
import { startMailInbox } from '../../../dev/mail-inbox';
import { signInClient } from '../api-client';
import { startTestServer } from '../test-server';

const email = 'candidate@example.test';

let server;

beforeEach(async () => {
  server = await startTestServer();
});
afterEach(() => server.close());

const requestCode = () => server.createVisitor().post('/auth/code', { email });

async function restartMailServer() {
  const inbox = await startMailInbox(Number(new URL(server.inbox.smtpUrl).port));
  onTestFinished(inbox.close);
  return inbox;
}

test('a code request gives 503 while the mail server is down', async () => {
  await server.inbox.close();
  const { status, body } = await requestCode();
  expect([status, body.code]).toEqual([503, 'mail_unavailable']);
});

test('sign-in works once the mail server is back, however many requests failed', async () => {
  await server.inbox.close();
  for (let count = 0; count <= MAX_CODES_PER_DAY; count++) await requestCode();
  const inbox = await restartMailServer();

  const member = await signInClient(server.url, inbox.findLatestCode, email);
  expect((await member.get('/me')).body.email).toBe(email);
});

test('a delivered code stays valid when a resend fails', async () => {
  await requestCode();
  const code = server.inbox.findLatestCode(email);
  await server.inbox.close();
  server.clock.advanceTime(CODE_RESEND_DELAY_MS);
  await requestCode();

  expect((await server.createVisitor().post('/auth/login', { email, code })).status).toBe(200);
});
