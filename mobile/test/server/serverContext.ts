import type { User } from '@hoverbook/core/account/user';
import { createValidationRefusal } from '@hoverbook/core/common/issue-text';
import { commonRefusals } from '@hoverbook/core/common/refusal';
import type { Context, Hono } from 'hono';

/** What each area's routes share. */
export interface ServerContext {
  app: Hono;
  users: Map<string, User>;
  /** User ids by token. */
  sessions: Map<string, string>;
}

export const getToken = (request: Context) =>
  request.req.header('authorization')?.replace('Bearer ', '');

export const findUser = ({ users, sessions }: ServerContext, request: Context) =>
  users.get(sessions.get(getToken(request)));

export function requireUser(server: ServerContext, request: Context): User {
  const user = findUser(server, request);
  if (!user) throw commonRefusals.signInRequired();
  return user;
}

export function parseInput(schema, input) {
  const result = schema.safeParse(input);
  if (!result.success) throw createValidationRefusal(result.error.issues);
  return result.data;
}

export const parseBody = async (schema, request: Context) =>
  parseInput(schema, await request.req.json());
