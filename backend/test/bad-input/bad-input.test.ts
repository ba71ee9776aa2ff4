import { connect } from 'node:net';
import { text } from 'node:stream/consumers';
import { attemptInputSchema } from '@hoverbook/core/exam/attempt';
import { answerEventSchema } from '@hoverbook/core/exam/study-event';
import { afterAll, describe, expect, test } from 'vitest';
import { z } from 'zod';
import { createAnswerEvent, createAttemptInput } from '../../../core/test/exam-factories';
import { seedQuestions } from '../seed-questions';
import { startTestServer } from '../test-server';
import { listJsonMutations, listParameterMutations } from './mutations';
import { createJsonBlob, sendRequest } from './send-request';
import { createFileBody, createValidRequest, getBodySchema } from './valid-requests';

const MEBIBYTE = 1024 * 1024;
const NESTING_DEPTH = 100_000;

// Started before the tests are collected, because its OpenAPI document defines them.
const server = await startTestServer();
afterAll(() => server.close());

const { body: openApiDocument } = await server.createVisitor().get('/openapi.json');
const routes = Object.entries(openApiDocument.paths).flatMap(([path, operations]) =>
  Object.entries(operations).map(([method, operation]) => ({
    ...operation,
    path,
    method: method.toUpperCase(),
  })),
);

function listRoutes(predicate) {
  return routes.filter(predicate).map(route => [`${route.method} ${route.path}`, route]);
}

/** Every mutation of `request` in one parameter or body field. */
function listMutatedRequests(route, request) {
  const parameterMutations = route.parameters.flatMap(parameter => {
    const values = request[parameter.in];
    return listParameterMutations(parameter, values[parameter.name]).map(mutation => ({
      ...mutation,
      request: { ...request, [parameter.in]: { ...values, [parameter.name]: mutation.value } },
    }));
  });
  const bodyMutations = listJsonMutations(getBodySchema(route) ?? {}, request.body).map(
    mutation => ({ ...mutation, request: { ...request, body: mutation.value } }),
  );
  return [...parameterMutations, ...bodyMutations];
}

function isExpectedResponse({ isInvalid, path }, { status, message, requestId }) {
  if (!isInvalid) return status < 500;
  if (status === 413 || status === 414) return requestId !== undefined;
  return status === 400 && new RegExp(path[0] ?? '', 'i').test(message);
}

async function sendBody(route, body) {
  const request = await createValidRequest(server, route);
  return sendRequest(server.url, route, { ...request, body });
}

describe.each(listRoutes(route => route.parameters.length > 0 || route.requestBody))(
  '%s',
  (_, route) => {
    test('a bad value in any one field gives a 4xx that names the field', async () => {
      const validRequest = await createValidRequest(server, route);
      const failures = [];
      for (const mutation of listMutatedRequests(route, validRequest)) {
        const response = await sendRequest(server.url, route, mutation.request);
        if (isExpectedResponse(mutation, response)) continue;
        failures.push(
          `${mutation.path.join('.')} (${mutation.label}): ${response.status} ${response.message}`,
        );
      }
      expect(failures).toEqual([]);
    });

    // If this fails for a new route, give its field a value in valid-requests.ts.
    test('the request without mutations passes validation', async () => {
      const response = await sendRequest(
        server.url,
        route,
        await createValidRequest(server, route),
      );
      expect(response.code, response.message).not.toBeOneOf(['invalid_input', 'internal_error']);
    });
  },
);

describe.each(listRoutes(getBodySchema))('the JSON body of %s', (_, route) => {
  test.each([
    ['oversized', `"${'x'.repeat(MEBIBYTE)}"`, 413, 'body_too_large'],
    ['truncated', '{"text":', 400, 'invalid_request'],
    ['deeply nested', '['.repeat(NESTING_DEPTH) + ']'.repeat(NESTING_DEPTH), 400, 'invalid_input'],
  ])('is refused when %s', async (_label, json, status, code) => {
    expect(await sendBody(route, createJsonBlob(json))).toMatchObject({ status, code });
  });

  test('is refused when absent', async () => {
    expect(await sendBody(route, undefined)).toMatchObject({ status: 400, code: 'invalid_input' });
  });

  test('is refused when it is a file', async () => {
    expect(await sendBody(route, createFileBody('{}'))).toMatchObject({
      status: 400,
      code: 'invalid_input',
    });
  });
});

describe.each(listRoutes(route => route.requestBody && !getBodySchema(route)))(
  'the file of %s',
  (_, route) => {
    test.each([
      ['oversized', createFileBody(Buffer.alloc(64 * MEBIBYTE)), 413],
      ['empty', createFileBody(''), 400],
      ['all NUL bytes', createFileBody(Buffer.alloc(100)), 400],
      ['JSON', createJsonBlob('{}'), 400],
      ['a truncated form', new Blob(['--a\r\n'], { type: 'multipart/form-data; boundary=a' }), 400],
      ['absent', undefined, 400],
    ])('is refused when %s', async (_label, body, status) => {
      expect(await sendBody(route, body)).toMatchObject({ status, requestId: expect.any(String) });
    });
  },
);

// The document does not describe these items, because one invalid item does not fail the request.
test.each([
  ['attempts', attemptInputSchema, question => createAttemptInput([question], [[0]])],
  ['events', answerEventSchema, question => createAnswerEvent(question, [0])],
])('POST /attempts refuses an item of %s with a bad field', async (name, schema, createItem) => {
  const member = await server.signInMember();
  const [question] = await seedQuestions(server.dataSource, 1);
  const jsonSchema = z.toJSONSchema(schema, { io: 'input', target: 'openapi-3.0' });
  const mutations = listJsonMutations(jsonSchema, createItem(question));

  for (const { path, label, value } of mutations.filter(({ isInvalid }) => isInvalid)) {
    const { body } = await member.post('/attempts', { [name]: [value] });
    expect(body, `${path.join('.')} (${label})`).toMatchObject({
      acceptedCount: 0,
      refused: [{ message: expect.stringContaining(path[0] ?? '') }],
    });
  }
});

test.each(['/models/%E0%A4%A', '/media/%00', `/media/${'x'.repeat(5000)}`, '/media/uploads/'])(
  'malformed URL %# gives a 4xx refusal',
  async path => {
    const { status, body } = await server.createVisitor().get(path);
    expect(status).toBeLessThan(500);
    expect(Object.keys(body)).toEqual(['code', 'message', 'requestId']);
  },
);

test.each([
  'accept-encoding',
  'accept-language',
  'authorization',
  'content-type',
  'x-forwarded-for',
])('a malformed %s header does not cause a server error', async name => {
  const headers = { [name]: `;q=,"%${'x'.repeat(5000)}` };
  const report = { version: '1', platform: 'ios', stack: 'Error' };
  const { status } = await server.createVisitor().post('/diagnostics', report, headers);
  expect(status).toBeLessThan(500);
});

test.each([
  ['a NUL character', 'a\0b', 400],
  ['an oversized value', 'x'.repeat(20_000), 431],
])('a header with %s is refused', async (_, value, status) => {
  const { hostname, port } = new URL(server.url);
  const socket = connect(Number(port), hostname);
  socket.end(`GET /health HTTP/1.1\r\nHost: ${hostname}\r\nX-Device-Id: ${value}\r\n\r\n`);
  expect(await text(socket)).toContain(`HTTP/1.1 ${status}`);
});
