import { INPUT_SCHEMAS } from '@hoverbook/core/editor/records';
import { RESOURCES } from '@hoverbook/core/editor/resources';
import { afterAll, beforeAll, expect, test } from 'vitest';
import { updateRecord } from '../../test/editor-records';
import { startTestServer } from '../../test/test-server';
import { loadContent } from '../content/load-content';

const SHIPPED_RESOURCES = RESOURCES.filter(resource => resource !== 'places');

let server;
let editor;

async function readRecords(resource, pageSize) {
  const { body } = await editor.get(`/editor/${resource}?pageSize=${pageSize}`);
  const requests = body.items.map(({ id }) => editor.get(`/editor/${resource}/${id}`));
  return (await Promise.all(requests)).map(response => response.body);
}

/** Loads the content as if a release had changed every shipped item of `kind`. */
async function loadChangedContent(kind) {
  await server.dataSource.query(`UPDATE shipped_content SET content_hash = '' WHERE kind = $1`, [
    kind,
  ]);
  await loadContent(server.dataSource, server.settings.MEDIA_DIR);
}

beforeAll(async () => {
  server = await startTestServer();
  editor = await server.signInEditor();
  await loadContent(server.dataSource, server.settings.MEDIA_DIR);
});
afterAll(() => server.close());

test.each(SHIPPED_RESOURCES)('shipped %s are valid input as they are', async resource => {
  const records = await readRecords(resource, 100);
  expect(records).not.toHaveLength(0);
  for (const { id, version, ...input } of records) {
    expect(INPUT_SCHEMAS[resource].parse(input), id).toEqual(input);
  }
});

test('load-content keeps an editor’s change', async () => {
  const [question] = await readRecords('questions', 1);
  await updateRecord(editor, 'questions', question, { explanation: '编辑改写的解析' });
  await loadChangedContent('question');
  expect(await readRecords('questions', 1)).toMatchObject([{ explanation: '编辑改写的解析' }]);
});

test('load-content does not restore a deleted record', async () => {
  const [article] = await readRecords('articles', 1);
  await editor.delete(`/articles/${article.id}`);
  await loadChangedContent('article');
  expect((await editor.get(`/articles/${article.id}`)).status).toBe(404);
});
