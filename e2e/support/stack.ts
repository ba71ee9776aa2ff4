import { createApiClient, signInClient } from '../../backend/test/api-client';
import { queryDatabase } from '../../dev/databases';

/** `{apiUrl, previewUrl, databaseUrl}` of the stack that all browser tests share. */
export const getStack = () => JSON.parse(process.env.STACK_ADDRESSES);

export const runSql = (sql: string, parameters?: unknown[]) =>
  queryDatabase(getStack().databaseUrl, sql, parameters);

export async function findLatestCode(email: string) {
  const messages = await (await fetch(`${getStack().previewUrl}/inbox`)).json();
  return messages.find(message => message.recipient === email)?.code;
}

export const createVisitorClient = () => createApiClient(getStack().apiUrl);

/** Creates an account through the API, and returns an API client signed in to it. */
export async function createMember({ nickname = 'Test pilot', role = 'member' } = {}) {
  const member = await signInClient(getStack().apiUrl, findLatestCode);
  await member.patch('/me', { nickname });
  await runSql('UPDATE users SET role = $1 WHERE id = $2', [role, member.id]);
  return member;
}
