import { afterAll, beforeAll, expect, test } from 'vitest';
import { createPost } from '../../test/community';
import { createInput, createRecord } from '../../test/editor-records';
import { startTestServer } from '../../test/test-server';

let server;
let editor;

beforeAll(async () => {
  server = await startTestServer();
  editor = await server.signInEditor();
});
afterAll(() => server.close());

test.each([
  ['brands', 'models', id => ({ brandId: id, name: 'Dependent' })],
  ['brands', 'places', id => ({ brandIds: [id], name: 'Dependent' })],
  ['models', 'articles', id => ({ modelIds: [id], title: 'Dependent' })],
  ['key-points', 'questions', id => ({ keyPointId: id, stem: 'Dependent' })],
])(
  '%s that %s refer to are kept, and the refusal names them',
  async (resource, dependentResource, createLink) => {
    const { id } = await createRecord(editor, resource);
    await createRecord(editor, dependentResource, createLink(id));
    expect(await editor.delete(`/${resource}/${id}`)).toMatchObject({
      status: 409,
      body: { code: 'has_dependents', message: expect.stringContaining('(1): Dependent') },
    });
  },
);

test('a brand is never deleted while a place that sells it is being created', async () => {
  const brand = await createRecord(editor, 'brands');
  const input = await createInput(editor, 'places', { brandIds: [brand.id] });
  const responses = await Promise.all([
    editor.post('/places', input),
    editor.delete(`/brands/${brand.id}`),
  ]);
  expect(responses.map(({ status }) => status)).toBeOneOf([
    [201, 409],
    [400, 204],
  ]);
});

test('the dependents of a model count the members’ data that would be deleted with it', async () => {
  const { id: modelId } = await createRecord(editor, 'models');
  const member = await server.signInMember();
  await member.post('/reviews', { modelId, stars: 5 });
  await member.post('/favourites', { modelId });
  const { body } = await editor.get(`/editor/models/${modelId}/dependents`);
  expect(body).toEqual([
    { kind: 'reviews', count: 1, titles: [] },
    { kind: 'favourites', count: 1, titles: [] },
  ]);
});

test('a deleted model leaves posts and profiles', async () => {
  const { id } = await createRecord(editor, 'models');
  const member = await server.signInMember();
  await member.patch('/me', { ownedModelIds: [id] });
  const post = await createPost(member, { modelIds: [id] });
  await editor.delete(`/models/${id}`);
  expect((await member.get('/me')).body.ownedModelIds).toEqual([]);
  expect((await member.get(`/posts/${post.id}`)).body.modelIds).toEqual([]);
});

test('the dependents of a question name its predicted papers', async () => {
  const paper = await createRecord(editor, 'predicted-papers');
  const [questionId] = paper.sections[0].questionIds;
  const { body } = await editor.get(`/editor/questions/${questionId}/dependents`);
  expect(body).toEqual([{ kind: 'predicted-papers', count: 1, titles: [paper.title] }]);
});

test('a key point can be deleted once its questions are retired', async () => {
  const keyPoint = await createRecord(editor, 'key-points');
  const question = await createRecord(editor, 'questions', { keyPointId: keyPoint.id });
  await editor.delete(`/questions/${question.id}`);
  expect((await editor.delete(`/key-points/${keyPoint.id}`)).status).toBe(204);
});
