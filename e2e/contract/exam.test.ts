import { randomUUID } from 'node:crypto';
import { createDrill } from '@hoverbook/core/exam/drills/drill';
import { listedQuestionSchema } from '@hoverbook/core/exam/question';
import { MAX_UPLOAD_EVENTS } from '@hoverbook/core/exam/study-upload';
import { beforeEach, expect, test } from 'vitest';
import { saveQuestions } from '../../backend/src/exam/save-questions';
import { saveStudyContent } from '../../backend/src/exam/study-revisions';
import {
  createAnswerEvent,
  createAttemptInput,
  createQuestion,
} from '../../core/test/exam-factories';
import { describeContract } from './servers';

const single = createQuestion({ id: 'single' });
const multi = createQuestion({
  id: 'multi',
  type: 'multi',
  chapter: 'weather',
  categories: ['vtol-bvlos'],
  stem: '哪些现象会出现在 METAR 中？',
  options: ['雷暴', '晴空颠簸', '雾', '急流'],
  answer: [0, 2],
  yearTag: 2027,
});
const questions = [single, multi, createQuestion({ id: 'draft', status: 'draft' })];
const paper = {
  id: 'paper',
  order: 1,
  title: { zh: '预测卷', en: '' },
  reason: { zh: '高频考点', en: '' },
  sections: [{ categories: ['vtol-bvlos'], questionIds: ['multi'] }],
};

const seeders = {
  seedBackend: backend =>
    backend.dataSource.transaction(async manager => {
      await saveQuestions(
        manager,
        questions.map(content => ({ id: content.id, content })),
      );
      await saveStudyContent(manager, 'predicted-paper', [{ id: paper.id, content: paper }]);
    }),
  seedInMemoryServer({ exam }) {
    for (const question of questions) exam.saveQuestion(question.id, question);
    exam.saveContent('predicted-paper', paper.id, paper);
  },
};

function defineContentTests({ createVisitor }) {
  test.each([
    ['', ['single', 'multi']],
    ['category=multirotor-vlos', ['single']],
    ['chapter=weather', ['multi']],
    ['type=multi', ['multi']],
    ['yearTag=2027', ['multi']],
    ['isPredicted=true', ['multi']],
    ['isPredicted=false', ['single']],
    ['q=ｍｅｔａｒ　雷暴', ['multi']],
    ['q=%25', []],
    ['page=2&pageSize=1', ['multi']],
  ])('GET /questions?%s lists %j', async (query, expectedIds) => {
    const { body } = await createVisitor().get(`/questions?${query}`);
    expect(body.items.map(item => listedQuestionSchema.strict().parse(item).id)).toEqual(
      expectedIds,
    );
  });

  test.each([
    ['/questions?status=draft', 403],
    ['/questions?chapter=cooking', 400],
    ['/questions/single/revisions/1', 200],
    ['/questions/single/revisions/2', 404],
    ['/questions/single/revisions/99999999999', 400],
    ['/questions/draft/revisions/1', 404],
    [`/study-content/changes?cursor=1.${'-'.repeat(36)}`, 400],
    ['/attempts', 401],
    ['/attempts/changes', 401],
  ])('a visitor who gets %s receives %i', async (path, expectedStatus) => {
    expect((await createVisitor().get(path)).status).toBe(expectedStatus);
  });

  test('the feed is empty after its latest cursor', async () => {
    const { nextCursor } = (await createVisitor().get('/study-content/changes')).body;
    const { body } = await createVisitor().get(`/study-content/changes?cursor=${nextCursor}`);
    expect(body).toEqual({ items: [], nextCursor, hasMore: false, isReset: false });
  });

  test('a cursor from another database restarts the feed', async () => {
    const { body } = await createVisitor().get(`/study-content/changes?cursor=2.${randomUUID()}`);
    expect([body.isReset, body.items[0].id]).toEqual([true, 'single']);
  });

  test.each([
    [{}, 204],
    [{ reason: 'other' }, 400],
    [{ questionId: 'draft' }, 404],
  ])('a question report with %j receives %i', async (overrides, expectedStatus) => {
    const report = {
      id: randomUUID(),
      questionId: 'single',
      revision: 1,
      reason: 'typo',
      text: '',
    };
    const { status } = await createVisitor().post('/question-reports', { ...report, ...overrides });
    expect(status).toBe(expectedStatus);
  });
}

function defineSyncTests({ signInMember }) {
  let member;
  beforeEach(async () => {
    member = await signInMember();
  });
  const downloadRecords = async () => (await member.get('/attempts/changes')).body.items;

  test('the server scores an attempt itself, by exact match', async () => {
    const attempt = {
      ...createAttemptInput([single, multi], [[0], [0]]),
      score: 100,
      passed: true,
    };
    await member.post('/attempts', { attempts: [attempt] });
    expect((await member.get('/attempts')).body.items).toMatchObject([
      { score: 50, passed: false, verdicts: [true, false] },
    ]);
  });

  test('the server corrects the verdict of an answer', async () => {
    await member.post('/attempts', {
      events: [{ ...createAnswerEvent(single, [1]), isCorrect: true }],
    });
    expect(await downloadRecords()).toMatchObject([{ isCorrect: false }]);
  });

  test('the server grades a drill from its seed', async () => {
    const drill = { kind: 'drill', drillKind: 'battery', seed: 7, isCorrect: false };
    const selection = createDrill('battery', 7).answer;
    await member.post('/attempts', {
      events: [{ ...drill, selection, id: randomUUID(), timeMs: 1, logicalTime: 1 }],
    });
    expect(await downloadRecords()).toMatchObject([{ isCorrect: true }]);
  });

  test('concurrent uploads of one attempt store it once (scenario 4)', async () => {
    const upload = { attempts: [createAttemptInput([single], [[0]])] };
    await Promise.all([member.post('/attempts', upload), member.post('/attempts', upload)]);
    expect(await downloadRecords()).toHaveLength(1);
  });

  test('uploading an attempt again with other answers changes nothing (scenario 11)', async () => {
    const attempt = createAttemptInput([single], [[1]]);
    await member.post('/attempts', { attempts: [attempt] });
    await member.post('/attempts', { attempts: [{ ...attempt, answers: [[0]] }] });
    expect(await downloadRecords()).toMatchObject([{ answers: [[1]], score: 0 }]);
  });

  test.each([
    [{ answers: [] }, 'invalid_input'],
    [{ questionIds: ['\0'] }, 'invalid_input'],
    [{ status: 'in_progress' }, 'invalid_input'],
    [{ revisions: [9] }, 'unknown_revision'],
    [{ answers: [[7]] }, 'unknown_option'],
    [{ optionOrders: [[0, 0, 1]] }, 'unknown_option'],
  ])('an attempt with %j is refused by itself as %s', async (overrides, code) => {
    const malformed = { ...createAttemptInput([single], [[0]]), ...overrides };
    const valid = createAttemptInput([single], [[0]]);
    const { body } = await member.post('/attempts', { attempts: [malformed, valid] });
    expect(body).toMatchObject({ acceptedCount: 1, refused: [{ id: malformed.id, code }] });
    expect(await downloadRecords()).toMatchObject([{ id: valid.id }]);
  });

  test('an item that is not an object is refused by itself', async () => {
    const { body } = await member.post('/attempts', {
      events: [null, createAnswerEvent(single, [0])],
    });
    expect(body).toMatchObject({ acceptedCount: 1, refused: [{ id: null }] });
  });

  test('an upload past the limit is refused whole', async () => {
    const events = Array(MAX_UPLOAD_EVENTS + 1).fill(createAnswerEvent(single, [0]));
    expect((await member.post('/attempts', { events })).status).toBe(400);
  });

  test("a member never receives another member's records", async () => {
    const otherMember = await signInMember();
    await otherMember.post('/attempts', { events: [createAnswerEvent(single, [0])] });
    expect(await downloadRecords()).toEqual([]);
  });
}

describeContract('study content', defineContentTests, seeders);
describeContract('study sync', defineSyncTests, seeders);
