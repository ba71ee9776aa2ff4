import { randomUUID } from 'node:crypto';
import { afterAll, beforeAll, beforeEach, expect, onTestFinished, test } from 'vitest';
import { createAttemptInput } from '../../../core/test/exam-factories';
import { createInvitationInput } from '../../../core/test/nearby-factories';
import { createPost, signInMembers } from '../../test/community';
import { seedCatalog } from '../../test/seed-catalog';
import { seedQuestions } from '../../test/seed-questions';
import { startTestServer } from '../../test/test-server';
import { connectTestSocket } from '../../test/test-socket';
import { uploadImage } from '../../test/upload-image';
import { hashSecret } from './hash-secret';

const modelId = 'dji-mini-4-pro';

let server;
let question;
let member;
let otherMember;

beforeAll(async () => {
  server = await startTestServer();
  await seedCatalog(server);
  [question] = await seedQuestions(server.dataSource, 1);
});
beforeEach(async () => {
  [member, otherMember] = await signInMembers(server, 2);
});
afterAll(() => server.close());

/** Has `member` use every feature, and returns the values that identify them. */
async function createMemberData() {
  const [nickname, city, query] = [1, 2, 3].map(() => randomUUID().slice(-12));
  const avatarUrl = await uploadImage(member);
  const pendingUrl = await uploadImage(member);
  const { id: postId } = await createPost(otherMember);
  const purchasedOn = server.clock.getToday();
  const questionReport = { questionId: question.id, revision: 1, reason: 'other', text: 'Unclear' };

  const responses = [
    await member.patch('/me', { nickname, city, avatarUrl, shareLocation: true }),
    await member.post('/attempts', { attempts: [createAttemptInput([question], [[0]])] }),
    await member.post('/question-reports', { id: randomUUID(), ...questionReport }),
    await member.post(`/models/${modelId}/views`),
    await member.post('/favourites', { modelId }),
    await member.post('/reviews', { modelId, stars: 5, text: 'Quiet' }),
    await member.post('/purchase-prices', { modelId, priceCny: 4500, purchasedOn }),
    await member.post('/search-history', { query }),
    await member.post('/posts', { text: 'Dawn', images: [await uploadImage(member)] }),
    await member.put(`/posts/${postId}/like`),
    await member.post('/comments', { postId, text: 'Nice' }),
    await member.post('/reports', { postId, reason: 'spam' }),
    await member.put('/location', { lat: 22.54, lng: 114.05 }),
    await member.post('/invitations', createInvitationInput(otherMember.id)),
    await otherMember.post('/invitations', createInvitationInput(member.id)),
    await member.put(`/blocks/${otherMember.id}`),
    await otherMember.put(`/blocks/${member.id}`),
  ];
  expect(responses.filter(response => response.status >= 300)).toEqual([]);
  await server.dataSource.query(
    `INSERT INTO import_jobs (id, editor_id, kind, summary, expires_at)
     VALUES (gen_random_uuid(), $1, 'questions', '{}', 'infinity')`,
    [member.id],
  );
  const { id, email, deviceId, token } = member;
  return [id, email, deviceId, hashSecret(token), nickname, city, query, avatarUrl, pendingUrl];
}

async function findTablesContaining(values: string[]) {
  const tables = await server.dataSource.query(
    `SELECT tablename FROM pg_tables WHERE schemaname = 'public'`,
  );
  const patterns = values.map(value => `%${value}%`);
  const matchingTables = [];
  for (const { tablename } of tables) {
    const rows = await server.dataSource.query(
      `SELECT FROM "${tablename}" AS whole_row WHERE whole_row::text ILIKE ANY($1)`,
      [patterns],
    );
    if (rows.length > 0) matchingTables.push(tablename);
  }
  return matchingTables.sort();
}

test('createMemberData reaches every table that references a member', async () => {
  await createMemberData();
  const constraints = await server.dataSource.query(
    `SELECT DISTINCT conrelid::regclass::text AS name FROM pg_constraint WHERE confrelid = 'users'::regclass`,
  );
  const expectedTables = constraints.map(constraint => constraint.name);
  expect(await findTablesContaining([member.id])).toEqual(expect.arrayContaining(expectedTables));
});

test('no table holds anything that identifies a deleted member', async () => {
  const identifiers = await createMemberData();
  await member.delete('/me');
  expect(await findTablesContaining(identifiers)).toEqual([]);
});

test('a deletion that fails at its last step changes nothing', async () => {
  const identifiers = await createMemberData();
  await server.dataSource.query(
    `CREATE TABLE deletion_guard (user_id uuid REFERENCES users); INSERT INTO deletion_guard VALUES ('${member.id}')`,
  );
  onTestFinished(() => server.dataSource.query('DROP TABLE deletion_guard'));
  const expectedTables = await findTablesContaining(identifiers);
  await member.delete('/me');
  expect(await findTablesContaining(identifiers)).toEqual(expectedTables);
});

test("a deleted member's post keeps its text and picture, without an author", async () => {
  const post = await createPost(member, { images: [await uploadImage(member)] });
  await member.delete('/me');
  expect((await otherMember.get(`/posts/${post.id}`)).body).toEqual({
    ...post,
    userId: null,
    author: null,
  });
  expect((await otherMember.get(post.images[0])).status).toBe(200);
});

test("a deleted member's review stays, without an author", async () => {
  const { body: review } = await member.post('/reviews', {
    modelId: 'dji-air-3',
    stars: 4,
    text: 'Steady',
  });
  await member.delete('/me');
  const { body } = await otherMember.get('/reviews?modelId=dji-air-3');
  expect(body.items).toMatchObject([{ id: review.id, text: 'Steady', author: null }]);
});

test("a deleted member's avatar and unused uploads are removed", async () => {
  const urls = [await uploadImage(member), await uploadImage(member)];
  await member.patch('/me', { avatarUrl: urls[0] });
  await member.delete('/me');
  const responses = await Promise.all(urls.map(url => otherMember.get(url)));
  expect(responses.map(response => response.status)).toEqual([404, 404]);
});

test('deleting an account closes its sockets', async () => {
  const { closeCode } = await connectTestSocket(server.url, member.token);
  await member.delete('/me');
  expect(await closeCode).toBe(4401);
});

test('the same address then signs in to a new account', async () => {
  await member.delete('/me');
  expect((await server.signInMember(member.email)).id).not.toBe(member.id);
});
