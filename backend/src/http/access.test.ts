import { afterAll, beforeAll, expect, test } from 'vitest';
import { EDITOR_ROUTES } from '../../test/access/editor-routes';
import { MEMBER_ROUTES } from '../../test/access/member-routes';
import { ALLOWED } from '../../test/access/outcomes';
import { createApiClient, createEmail } from '../../test/api-client';
import { startTestServer } from '../../test/test-server';
import { SessionService } from '../account/session.service';
import { UserService } from '../account/user.service';

/**
 * Each entry is a route, the expected outcome for each caller, and optionally a function that
 * creates what a valid request needs and returns its `{params, body}`.
 */
const ROUTE_ENTRIES = [...MEMBER_ROUTES, ...EDITOR_ROUTES];
const CALLER_NAMES = ['visitor', 'member', 'otherMember', 'editor'];

let server;

/** Skips the e-mailed code, because the table needs hundreds of accounts. */
async function createAccountClient(role) {
  const users = server.application.get(UserService);
  const email = createEmail();
  const { id } = await users.findOrCreateUser(email, 'en');
  if (role === 'editor') await users.grantEditorRole(email);
  const token = await server.application.get(SessionService).createSession(id);
  return { ...createApiClient(server.url, token), id };
}

beforeAll(async () => {
  server = await startTestServer();
});
afterAll(() => server.close());

test('every route has an entry in the access table', async () => {
  const { body } = await server.createVisitor().get('/openapi.json');
  const servedRoutes = Object.entries(body.paths).flatMap(([path, operations]) =>
    Object.keys(operations).map(method => `${method.toUpperCase()} ${path}`),
  );
  const listedRoutes = ROUTE_ENTRIES.map(([route]) => route.split('?')[0]);
  expect(new Set(listedRoutes)).toEqual(new Set(servedRoutes));
});

test.each(ROUTE_ENTRIES)(
  '%s gives %j',
  async (route, expectedOutcomes, prepareRequest = () => ({})) => {
    const [method, pathTemplate] = route.split(' ');
    const callers = {
      visitor: server.createVisitor(),
      member: await createAccountClient('member'),
      otherMember: await createAccountClient('member'),
      editor: await createAccountClient('editor'),
    };

    const outcomes = {};
    let request;
    for (const callerName of CALLER_NAMES) {
      request ??= await prepareRequest({ server, ...callers });
      const { params, body } = request;
      const path = pathTemplate.replace(/\{(\w+)\}/g, (_, name) => params[name]);
      const { status } = await callers[callerName].sendRequest(method, path, body);
      outcomes[callerName] = status < 300 ? ALLOWED : status;
      // A successful request may have consumed what was prepared. A refused one must not have.
      if (outcomes[callerName] === ALLOWED) request = undefined;
    }
    expect(outcomes).toEqual(expectedOutcomes);
  },
);
