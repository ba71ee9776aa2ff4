import { randomInt, randomUUID } from 'node:crypto';
import { diagnosticReportSchema } from '@hoverbook/core/account/diagnostics';
import { signInRefusals } from '@hoverbook/core/account/refusals';
import { codeRequestSchema, loginRequestSchema } from '@hoverbook/core/account/sign-in';
import type { User } from '@hoverbook/core/account/user';
import { getToken, parseBody, requireUser, type ServerContext } from './serverContext';

function createUser(email: string): User {
  return {
    id: randomUUID(),
    email,
    nickname: 'Pilot 1000',
    needsNickname: true,
    avatarUrl: null,
    role: 'member',
    city: null,
    ownedModelIds: [],
    interests: [],
    shareLocation: false,
    createdAt: new Date().toISOString(),
  };
}

export function addAccountRoutes(server: ServerContext) {
  const { app, users, sessions } = server;
  const codes = new Map<string, string>();
  const diagnosticReports = [];

  /** Signs `email` in without a code. `profile` overrides fields of the account. */
  function createSession(email: string, profile: Partial<User> = {}) {
    const user = [...users.values()].find(user => user.email === email) ?? createUser(email);
    users.set(user.id, Object.assign(user, profile));
    const token = randomUUID();
    sessions.set(token, user.id);
    return { token, user: { ...user } };
  }

  app.post('/auth/code', async request => {
    const { email } = await parseBody(codeRequestSchema, request);
    codes.set(email, String(randomInt(100_000, 1_000_000)));
    return request.body(null, 204);
  });

  app.post('/auth/login', async request => {
    const { email, code } = await parseBody(loginRequestSchema, request);
    if (!codes.has(email)) throw signInRefusals.expiredCode();
    if (codes.get(email) !== code) throw signInRefusals.wrongCode();
    codes.delete(email);
    return request.json(createSession(email));
  });

  app.post('/auth/logout', request => {
    sessions.delete(getToken(request));
    return request.body(null, 204);
  });

  app.get('/me', request => request.json(requireUser(server, request)));

  app.post('/diagnostics', async request => {
    diagnosticReports.push(await parseBody(diagnosticReportSchema, request));
    return request.body(null, 204);
  });

  return { createSession, diagnosticReports, inbox: { findLatestCode: email => codes.get(email) } };
}
