import { afterAll, beforeAll, expect, onTestFinished, test } from 'vitest';
import { startTestServer } from '../../test/test-server';

let server;
let member;

beforeAll(async () => {
  server = await startTestServer();
  member = await server.signInMember();
});
afterAll(() => server.close());

test('a refusal has a code, a message and the request id of its header', async () => {
  const { status, body, headers } = await member.get('/no-such-route');
  expect(status).toBe(404);
  expect(body).toEqual({
    code: 'not_found',
    message: 'This does not exist or has been removed',
    requestId: headers.get('x-request-id'),
  });
});

test('a validation message names the field in the language of the request', async () => {
  const headers = { 'accept-language': 'zh-CN' };
  const { body } = await member.post('/auth/code', { email: 'pilot' }, headers);
  expect(body.message).toBe('email: 请输入有效的邮箱地址');
});

test.each(['a\0b', 'a\ud800b'])(
  'text that PostgreSQL cannot store gives 400: %j',
  async nickname => {
    const { status, body } = await member.patch('/me', { nickname });
    expect([status, body.code]).toEqual([400, 'invalid_input']);
  },
);

test('malformed JSON gives 400', async () => {
  const response = await fetch(`${server.url}/auth/code`, {
    method: 'POST',
    headers: { 'content-type': 'application/json' },
    body: '{"email":',
  });
  expect([response.status, (await response.json()).code]).toEqual([400, 'invalid_request']);
});

test('a body over the limit gives 413', async () => {
  const { status, body } = await member.patch('/me', { nickname: 'x'.repeat(1024 * 1024) });
  expect([status, body.code]).toEqual([413, 'body_too_large']);
});

test('the request log omits the query string', async () => {
  await member.get('/health?lat=22.54321');
  await expect.poll(() => server.logLines.at(-1)).toContain('"route":"/health"');
  expect(server.logLines.join()).not.toContain('22.54321');
});

test('no origin is allowed by default', async () => {
  const { headers } = await member.get('/health', { origin: 'https://example.test' });
  expect(headers.get('access-control-allow-origin')).toBeNull();
});

test('the OpenAPI document describes bodies from the schemas in core', async () => {
  const { body } = await member.get('/openapi.json');
  const { requestBody, responses } = body.paths['/auth/login'].post;
  expect(requestBody.content['application/json'].schema.required).toEqual(['email', 'code']);
  expect(responses[200].content['application/json'].schema.required).toEqual(['token', 'user']);
});

test("the rate limit counts a member apart from the member's address", async () => {
  const limitedServer = await startTestServer({ environment: { RATE_LIMIT_PER_MINUTE: '2' } });
  onTestFinished(() => limitedServer.close());
  const limitedMember = await limitedServer.signInMember();

  expect((await limitedServer.createVisitor().get('/health')).status).toBe(429);
  expect((await limitedMember.get('/me')).status).toBe(200);
});
