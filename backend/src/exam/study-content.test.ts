import { randomUUID } from 'node:crypto';
import { getDefaultPaperRule } from '@hoverbook/core/exam/paper-rule';
import { studyChangeSchema } from '@hoverbook/core/exam/study-content';
import { afterAll, beforeAll, expect, test } from 'vitest';
import { saveQuestion } from '../../test/seed-questions';
import { startTestServer } from '../../test/test-server';
import { CONTENT_DIRECTORY } from '../content/content-files';
import { loadExamContent } from './content/load-exam-content';
import { saveStudyContent } from './study-revisions';

let server;
let visitor;
let loadedCounts;

const loadContent = () =>
  server.dataSource.transaction(manager =>
    loadExamContent({ manager, contentDirectory: CONTENT_DIRECTORY }),
  );

async function downloadChanges(cursor?) {
  const { body } = await visitor.get(`/study-content/changes${cursor ? `?cursor=${cursor}` : ''}`);
  if (!body.hasMore) return body;
  const rest = await downloadChanges(body.nextCursor);
  return { ...rest, isReset: body.isReset, items: [...body.items, ...rest.items] };
}

beforeAll(async () => {
  server = await startTestServer();
  visitor = server.createVisitor();
  loadedCounts = await loadContent();
});
afterAll(() => server.close());

test('loading an empty database publishes at least 1,200 questions', async () => {
  expect(loadedCounts.questions).toBeGreaterThanOrEqual(1200);
  expect((await visitor.get('/questions')).body.total).toBeGreaterThanOrEqual(
    loadedCounts.questions,
  );
});

test('loading again writes nothing', async () => {
  expect(new Set(Object.values(await loadContent()))).toEqual(new Set([0]));
});

test('every item of the feed matches the contract', async () => {
  const { items } = await downloadChanges();
  expect(items.length).toBeGreaterThan(loadedCounts.questions);
  expect(items.filter(item => !studyChangeSchema.safeParse(item).success)).toEqual([]);
});

test('the default paper rule is 100 questions, 60 minutes and a pass score of 90', async () => {
  const { body } = await visitor.get('/paper-rules?pageSize=100');
  expect(body.items.find(rule => rule.id === 'multirotor-vlos-standard')).toMatchObject({
    questionCount: 100,
    durationMin: 60,
    passScore: 90,
  });
});

test('the feed sends only the latest revision of what changed after the cursor', async () => {
  const { nextCursor } = await downloadChanges();
  const id = randomUUID();
  await saveQuestion(server.dataSource, id);
  await saveQuestion(server.dataSource, id, { answer: [1] });
  const { items } = await downloadChanges(nextCursor);
  expect(items).toMatchObject([{ kind: 'question', id, content: { revision: 2, keyRevision: 2 } }]);
});

test.each(['draft', 'retired'])('the feed removes a question whose status is %s', async status => {
  const id = randomUUID();
  await saveQuestion(server.dataSource, id);
  const { nextCursor } = await downloadChanges();
  await saveQuestion(server.dataSource, id, { status });
  expect((await downloadChanges(nextCursor)).items).toEqual([
    { kind: 'question', id, content: null },
  ]);
});

test('the feed removes deleted study content', async () => {
  const { id } = getDefaultPaperRule('vtol-bvlos', 'oral');
  const { nextCursor } = await downloadChanges();
  await server.dataSource.transaction(manager =>
    saveStudyContent(manager, 'paper-rule', [{ id, content: null }]),
  );
  expect((await downloadChanges(nextCursor)).items).toEqual([
    { kind: 'paper-rule', id, content: null },
  ]);
});

test('a retired question keeps its published revision (scenario 15)', async () => {
  const id = randomUUID();
  await saveQuestion(server.dataSource, id);
  await saveQuestion(server.dataSource, id, { answer: [1], status: 'retired' });
  expect((await visitor.get(`/questions/${id}/revisions/1`)).body.answer).toEqual([0]);
});

test('a draft revision cannot be fetched', async () => {
  const id = randomUUID();
  await saveQuestion(server.dataSource, id, { status: 'draft' });
  expect((await visitor.get(`/questions/${id}/revisions/1`)).status).toBe(404);
});

test('an editor lists drafts', async () => {
  const id = randomUUID();
  await saveQuestion(server.dataSource, id, { status: 'draft', stem: id });
  const editor = await server.signInEditor();
  expect((await editor.get(`/questions?status=draft&q=${id}`)).body.items).toMatchObject([{ id }]);
});

test('saving an unchanged question adds no revision', async () => {
  const id = randomUUID();
  await saveQuestion(server.dataSource, id);
  expect(await saveQuestion(server.dataSource, id)).toBeUndefined();
});

test('reordering the options is not a change of key', async () => {
  const id = randomUUID();
  await saveQuestion(server.dataSource, id);
  const saved = await saveQuestion(server.dataSource, id, {
    options: ['150米', '120米', '500米'],
    answer: [1],
  });
  expect(saved).toMatchObject({ revision: 2, keyRevision: 1 });
});
