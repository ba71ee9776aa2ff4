import { DAY_MS, MINUTE_MS } from '@hoverbook/core/common/time';
import { afterAll, beforeAll, beforeEach, expect, onTestFinished, test } from 'vitest';
import { createEmail } from '../../test/api-client';
import { startTestServer } from '../../test/test-server';

let server;
let visitor;
let email;

beforeAll(async () => {
  server = await startTestServer();
  visitor = server.createVisitor();
});
afterAll(() => server.close());
beforeEach(() => {
  email = createEmail();
  server.clock.setTime('2027-03-01T09:00:00+08:00');
});

const requestCode = () => visitor.post('/auth/code', { email });
const logIn = code => visitor.post('/auth/login', { email, code });
const getCode = () => server.inbox.findLatestCode(email);
const getWrongCode = () => (getCode() === '000000' ? '000001' : '000000');
const sendWrongCodes = count =>
  Promise.all(Array.from({ length: count }, () => logIn(getWrongCode())));

test('a code works once', async () => {
  await requestCode();
  const responses = await Promise.all([logIn(getCode()), logIn(getCode())]);
  expect(responses.map(response => response.status).sort()).toEqual([200, 400]);
});

test('a code expires after five minutes', async () => {
  await requestCode();
  server.clock.advanceTime(5 * MINUTE_MS);
  expect((await logIn(getCode())).body.code).toBe('expired_code');
});

test('a code stays valid after four failed attempts', async () => {
  await requestCode();
  await sendWrongCodes(4);
  expect((await logIn(getCode())).status).toBe(200);
});

test('only five concurrent tries are checked against a code', async () => {
  await requestCode();
  const responses = await sendWrongCodes(12);
  expect(responses.filter(({ body }) => body.code === 'wrong_code')).toHaveLength(5);
  expect((await logIn(getCode())).body.code).toBe('expired_code');
});

test('concurrent requests for a code send one message', async () => {
  const responses = await Promise.all([requestCode(), requestCode(), requestCode()]);
  expect(responses.map(response => response.status).sort()).toEqual([204, 429, 429]);
  expect(server.inbox.messages.filter(({ recipient }) => recipient === email)).toHaveLength(1);
});

test('an address gets ten codes until midnight in China', async () => {
  for (let index = 0; index < 10; index++) {
    await requestCode();
    server.clock.advanceTime(MINUTE_MS);
  }
  server.clock.setTime('2027-03-01T23:58:00+08:00');
  expect((await requestCode()).body.code).toBe('sign_in_daily_limit');
  server.clock.setTime('2027-03-02T00:00:00+08:00');
  expect((await requestCode()).status).toBe(204);
});

test('twenty wrong tries lock an address for the day', async () => {
  for (let index = 0; index < 5; index++) {
    server.clock.advanceTime(MINUTE_MS);
    await requestCode();
    await sendWrongCodes(4);
  }
  expect((await logIn(getCode())).status).toBe(429);
});

test('an address typed with capitals, spaces and full-width characters is the same account', async () => {
  await visitor.post('/auth/code', { email: ' Ｐilot＠Example。test ' });
  email = 'pilot@example.test';
  expect((await logIn(getCode())).body.user.email).toBe('pilot@example.test');
});

test('the message is in the language of the request', async () => {
  await visitor.post('/auth/code', { email }, { 'accept-language': 'zh-CN,zh;q=0.9' });
  expect(server.inbox.messages[0].subject).toBe('飞手册登录验证码');
});

test('neither the database nor the log holds a token', async () => {
  const member = await server.signInMember();
  await member.get('/me');
  const sessions = await server.dataSource.query('SELECT * FROM sessions');
  expect(JSON.stringify([sessions, server.logLines])).not.toContain(member.token);
});

test('a session ends after a year', async () => {
  const member = await server.signInMember();
  server.clock.advanceTime(365 * DAY_MS);
  expect((await member.get('/me')).status).toBe(401);
});

test('a failed delivery gives 503 and starts no resend delay', async () => {
  const serverWithoutMail = await startTestServer();
  onTestFinished(() => serverWithoutMail.close());
  await serverWithoutMail.inbox.close();
  const client = serverWithoutMail.createVisitor();

  await client.post('/auth/code', { email });
  const { status, body } = await client.post('/auth/code', { email });

  expect([status, body.code]).toEqual([503, 'mail_unavailable']);
});
