import { randomUUID } from 'node:crypto';
import { hashSecret } from '../src/account/hash-secret';

/** Inserts signed-in accounts, for tests that need more of them than SMTP delivers quickly. */
export async function seedMembers(dataSource, count: number, role = 'member') {
  const members = Array.from({ length: count }, () => ({ id: randomUUID(), token: randomUUID() }));
  await dataSource.query(
    `WITH inserted_users AS (
       INSERT INTO users (id, email, nickname, role, created_at)
       SELECT id, id || '@example.test', 'Seeded member', $3, now() FROM unnest($1::uuid[]) AS id
     )
     INSERT INTO sessions (user_id, token_hash, expires_at)
     SELECT *, 'infinity' FROM unnest($1::uuid[], $2::text[])`,
    [members.map(({ id }) => id), members.map(({ token }) => hashSecret(token)), role],
  );
  return members;
}
