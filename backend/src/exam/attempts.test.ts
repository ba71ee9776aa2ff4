import { randomUUID } from 'node:crypto';
import { afterAll, beforeAll, beforeEach, expect, test } from 'vitest';
import { createAnswerEvent, createAttemptInput } from '../../../core/test/exam-factories';
import { waitForBlockedQueries } from '../../test/database-locks';
import { saveQuestion } from '../../test/seed-questions';
import { startTestServer } from '../../test/test-server';
import { appendStudyRecords } from './append-study-records';
import { QuestionReportEntity } from './question-report.entity';

let server;
let member;
let question;

beforeAll(async () => {
  server = await startTestServer();
});
afterAll(() => server.close());
beforeEach(async () => {
  member = await server.signInMember();
  question = await saveQuestion(server.dataSource, randomUUID());
});

test('an attempt is scored on the revision that it was sat on (scenario 15)', async () => {
  await saveQuestion(server.dataSource, question.id, { answer: [1] });
  await member.post('/attempts', { attempts: [createAttemptInput([question], [[0]])] });
  expect((await member.get('/attempts')).body.items).toMatchObject([{ score: 100 }]);
});

test('an upload waits for an earlier uncommitted one, so the cursor cannot skip it', async () => {
  const [earlier, later] = [createAnswerEvent(question, [0]), createAnswerEvent(question, [1])];
  let laterUpload;
  await server.dataSource.transaction(async manager => {
    await appendStudyRecords(manager, member.id, [earlier]);
    laterUpload = member.post('/attempts', { events: [later] });
    await waitForBlockedQueries(server.dataSource);
    expect((await member.get('/attempts/changes')).body.items).toEqual([]);
  });
  await laterUpload;
  expect((await member.get('/attempts/changes')).body.items).toEqual([earlier, later]);
});

test('a long log downloads in pages', async () => {
  const events = Array.from({ length: 1200 }, () => createAnswerEvent(question, [0]));
  await member.post('/attempts', { events: events.slice(0, 600) });
  await member.post('/attempts', { events: events.slice(600) });
  const firstPage = (await member.get('/attempts/changes')).body;
  const lastPage = (await member.get(`/attempts/changes?cursor=${firstPage.nextCursor}`)).body;
  expect([firstPage.hasMore, lastPage.hasMore]).toEqual([true, false]);
  expect([...firstPage.items, ...lastPage.items]).toEqual(events);
});

test('a report that is sent twice is stored once, with its reporter', async () => {
  const report = {
    id: randomUUID(),
    questionId: question.id,
    revision: 1,
    reason: 'typo',
    text: '',
  };
  await member.post('/question-reports', report);
  await member.post('/question-reports', report);
  const rows = await server.dataSource.manager.findBy(QuestionReportEntity, {
    questionId: question.id,
  });
  expect(rows).toMatchObject([{ ...report, reporterId: member.id }]);
});
