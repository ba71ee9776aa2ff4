import { isCreatable, RESOURCES } from '@hoverbook/core/editor/resources';
import { afterAll, beforeAll, describe, expect, test } from 'vitest';
import { createInput, createRecord, updateRecord } from '../../test/editor-records';
import { startTestServer } from '../../test/test-server';
import { uploadImage } from '../../test/upload-image';

/** For each resource, a change that differs for each `number`. */
const CHANGE_FACTORIES = {
  questions: number => ({ stem: `题干 ${number}` }),
  'key-points': number => ({ order: 10 + number }),
  guides: number => ({ order: 10 + number }),
  'predicted-papers': number => ({ order: 10 + number }),
  models: number => ({ name: `Model ${number}` }),
  brands: number => ({ name: `Brand ${number}` }),
  articles: number => ({ title: `Article ${number}` }),
  places: number => ({ address: `示例路 ${number} 号` }),
};

let server;
let editor;
let visitor;

beforeAll(async () => {
  server = await startTestServer();
  editor = await server.signInEditor();
  visitor = server.createVisitor();
});
afterAll(() => server.close());

describe.each(RESOURCES.filter(isCreatable))('%s', resource => {
  const createChange = CHANGE_FACTORIES[resource];
  const readRecord = async ({ id }) => (await editor.get(`/editor/${resource}/${id}`)).body;

  test('a saved change is read back', async () => {
    const record = await createRecord(editor, resource);
    const { body } = await updateRecord(editor, resource, record, createChange(1));
    expect(await readRecord(record)).toEqual({
      ...record,
      ...createChange(1),
      version: body.version,
    });
  });

  test('of simultaneous saves at one version, only one is stored', async () => {
    const record = await createRecord(editor, resource);
    const responses = await Promise.all(
      [1, 2, 3].map(number => updateRecord(editor, resource, record, createChange(number))),
    );
    expect(responses.map(({ status }) => status).sort()).toEqual([200, 409, 409]);
    expect(await readRecord(record)).toEqual(responses.find(({ status }) => status === 200).body);
  });

  test('a retried save is not a conflict', async () => {
    const record = await createRecord(editor, resource);
    const first = await updateRecord(editor, resource, record, createChange(1));
    const retry = await updateRecord(editor, resource, record, createChange(1));
    expect(retry).toMatchObject({ status: 200, body: first.body });
  });

  test('a retried create returns the same record', async () => {
    const input = await createInput(editor, resource);
    const sendCreate = () => editor.post(`/${resource}`, input, { 'idempotency-key': 'key-1' });
    const [first, retry] = await Promise.all([sendCreate(), sendCreate()]);
    expect(retry).toMatchObject({ status: 201, body: first.body });
  });

  test('a delete at an outdated version is refused', async () => {
    const record = await createRecord(editor, resource);
    await updateRecord(editor, resource, record, createChange(1));
    const { body } = await editor.delete(`/${resource}/${record.id}?version=${record.version}`);
    expect(body.code).toBe('stale_version');
  });

  test('a deleted record leaves the list', async () => {
    const listIds = async () =>
      (await editor.get(`/editor/${resource}?pageSize=100`)).body.items.map(({ id }) => id);
    const { id } = await createRecord(editor, resource);
    expect(await listIds()).toContain(id);
    await editor.delete(`/${resource}/${id}`);
    expect(await listIds()).not.toContain(id);
  });
});

test.each(RESOURCES)('a save to an unknown id of %s gives 404', async resource => {
  const { status } = await editor.put(`/${resource}/unknown`, await createInput(editor, resource));
  expect(status).toBe(404);
});

test.each([
  ['questions', { keyPointId: 'missing' }],
  ['questions', { figureId: 'missing' }],
  ['key-points', { figureId: 'missing' }],
  ['guides', { figureId: 'missing' }],
  ['predicted-papers', { sections: [{ categories: ['vtol-vlos'], questionIds: ['missing'] }] }],
  ['models', { brandId: 'missing' }],
  ['articles', { modelIds: ['missing'] }],
  ['places', { brandIds: ['missing'] }],
])('%s refuse a reference to a missing record: %j', async (resource, changes) => {
  const response = await editor.post(`/${resource}`, await createInput(editor, resource, changes));
  expect(response).toMatchObject({
    status: 400,
    body: { message: expect.stringContaining('missing') },
  });
});

test.each(['¥4,788', '￥４，７８８', ' 4 788 元'])(
  'the price "%s" is stored as 4788',
  async price => {
    const { id } = await createRecord(editor, 'models', { retailPriceCny: price });
    expect((await visitor.get(`/models/${id}`)).body.retailPriceCny).toBe(4788);
  },
);

test('a search ignores letter case and full-width forms', async () => {
  const { id } = await createRecord(editor, 'brands', { name: '云雀', en: { name: 'Skylark 9' } });
  const { body } = await editor.get('/editor/brands?q=ＳＫＹＬＡＲＫ　９');
  expect(body.items.map(item => item.id)).toEqual([id]);
});

test('coordinates are converted from their datum once, however often the place is saved', async () => {
  const place = await createRecord(editor, 'places', { lat: 22.54, lng: 114.05, datum: 'gcj02' });
  const { body } = await updateRecord(editor, 'places', place, { address: '新地址' });
  expect(body.lat).toBeCloseTo(22.5427, 3);
  expect(body.lng).toBeCloseTo(114.0449, 3);
});

test('a second place with the same kind, name and address is refused', async () => {
  const place = await createRecord(editor, 'places');
  expect(await editor.post('/places', place)).toMatchObject({
    status: 409,
    body: { code: 'duplicate_place' },
  });
});

test('deleting a paper rule restores its default values', async () => {
  const path = '/paper-rules/vtol-vlos-standard';
  await editor.put(path, { questionCount: 50, durationMin: 30, passScore: 80 });
  await editor.delete(path);
  const { body } = await editor.get(`/editor${path}`);
  expect(body).toMatchObject({ questionCount: 100, durationMin: 60, passScore: 90 });
});

describe('pictures', () => {
  const getStatus = async url => (await visitor.get(url)).status;

  test('a replaced picture is removed and its replacement is served', async () => {
    const model = await createRecord(editor, 'models');
    const newUrl = await uploadImage(editor);
    await updateRecord(editor, 'models', model, { images: [newUrl] });
    expect([await getStatus(model.images[0]), await getStatus(newUrl)]).toEqual([404, 200]);
  });

  test('deleting a record removes its pictures', async () => {
    const article = await createRecord(editor, 'articles');
    await editor.delete(`/articles/${article.id}`);
    expect(await getStatus(article.coverUrl)).toBe(404);
  });

  test('an upload stays usable after a refused save', async () => {
    const input = await createInput(editor, 'articles');
    await editor.post('/articles', { ...input, modelIds: ['missing'] });
    expect((await editor.post('/articles', input)).status).toBe(201);
  });

  test('another member’s upload cannot be attached', async () => {
    const logoUrl = await uploadImage(await server.signInMember());
    const { body } = await editor.post('/brands', { name: 'Brand', logoUrl });
    expect(body.code).toBe('upload_unavailable');
  });
});
