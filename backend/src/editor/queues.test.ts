import { randomUUID } from 'node:crypto';
import { afterAll, beforeAll, expect, test } from 'vitest';
import { createAnswerEvent, createAttemptInput, START_MS } from '../../../core/test/exam-factories';
import { createPost } from '../../test/community';
import { createRecord, updateRecord } from '../../test/editor-records';
import { startTestServer } from '../../test/test-server';

let server;
let editor;
let visitor;

const createQuestion = async () => ({ ...(await createRecord(editor, 'questions')), revision: 1 });
const getFeedback = async ({ id }) => (await editor.get(`/editor/questions/${id}/feedback`)).body;

async function reportQuestion({ id: questionId }) {
  const report = { id: randomUUID(), questionId, revision: 1, reason: 'wrong-key', text: '' };
  await visitor.post('/question-reports', report);
  return report.id;
}

async function uploadAsNewMember(upload) {
  const member = await server.signInMember();
  await member.post('/attempts', { attempts: [], events: [], ...upload });
}

async function listQueuedIds() {
  const { body } = await editor.get('/reported-questions');
  return body.items.map(item => item.question.id);
}

beforeAll(async () => {
  server = await startTestServer();
  editor = await server.signInEditor();
  visitor = server.createVisitor();
});
afterAll(() => server.close());

test('a corrected key reaches phones as a new revision', async () => {
  const question = await createQuestion();
  const { nextCursor } = (await visitor.get('/study-content/changes')).body;
  await updateRecord(editor, 'questions', question, { answer: [1] });
  const { body } = await visitor.get(`/study-content/changes?cursor=${nextCursor}`);
  expect(body.items).toMatchObject([
    { id: question.id, content: { answer: [1], revision: 2, keyRevision: 2 } },
  ]);
});

test('the most reported question is queued first', async () => {
  const [reportedOnce, reportedTwice] = [await createQuestion(), await createQuestion()];
  for (const question of [reportedOnce, reportedTwice, reportedTwice])
    await reportQuestion(question);
  const expectedIds = [reportedTwice.id, reportedOnce.id];
  expect((await listQueuedIds()).filter(id => expectedIds.includes(id))).toEqual(expectedIds);
});

test('a question leaves the queue when its reports are resolved', async () => {
  const question = await createQuestion();
  await editor.post('/question-reports/resolve', { reportIds: [await reportQuestion(question)] });
  expect(await listQueuedIds()).not.toContain(question.id);
});

test('a report that the editor has not seen stays open', async () => {
  const question = await createQuestion();
  const [seenId, unseenId] = [await reportQuestion(question), await reportQuestion(question)];
  await editor.post('/question-reports/resolve', { reportIds: [seenId] });
  expect((await getFeedback(question)).reports).toMatchObject([{ id: unseenId }]);
});

test('option counts take only each member’s first answer', async () => {
  const question = await createQuestion();
  await uploadAsNewMember({
    events: [createAnswerEvent(question, [0], START_MS + 1), createAnswerEvent(question, [1])],
  });
  expect(await getFeedback(question)).toMatchObject({ candidateCount: 1, optionCounts: [0, 1, 0] });
});

test('option counts include answers in mock exams, but not blanks', async () => {
  const questions = [await createQuestion(), await createQuestion()];
  await uploadAsNewMember({ attempts: [createAttemptInput(questions, [[0], [2]])] });
  await uploadAsNewMember({ attempts: [createAttemptInput(questions, [[0], []])] });
  expect(await getFeedback(questions[1])).toMatchObject({
    candidateCount: 1,
    optionCounts: [0, 0, 1],
  });
});

test.each([
  ['are kept after a corrected key', { answer: [1] }, [0, 1, 0]],
  ['restart when the options change', { options: ['150米', '120米', '500米'] }, [0, 0, 0]],
])('option counts %s', async (_, changes, expectedCounts) => {
  const question = await createQuestion();
  await uploadAsNewMember({ events: [createAnswerEvent(question, [1])] });
  await updateRecord(editor, 'questions', question, changes);
  expect((await getFeedback(question)).optionCounts).toEqual(expectedCounts);
});

test('the overview counts a draft apart from published questions', async () => {
  const { body: before } = await editor.get('/editor/overview');
  await createRecord(editor, 'questions', { status: 'draft' });
  const { body: after } = await editor.get('/editor/overview');
  expect(after).toEqual({ ...before, draftCount: before.draftCount + 1 });
});

test('an editor finds a false price report and removes it', async () => {
  const { id: modelId } = await createRecord(editor, 'models');
  const member = await server.signInMember();
  await member.post('/purchase-prices', { modelId, priceCny: 1600, purchasedOn: '2027-01-02' });
  const listReports = async () =>
    (await editor.get(`/purchase-prices?modelId=${modelId}`)).body.items;

  const reports = await listReports();
  expect(reports).toMatchObject([
    { priceCny: 1600, retailPriceCny: 5000, purchasedOn: '2027-01-02' },
  ]);
  await editor.delete(`/purchase-prices/${reports[0].id}`);
  expect(await listReports()).toEqual([]);
});

test('a comment that an editor removes leaves the post’s count', async () => {
  const member = await server.signInMember();
  const post = await createPost(member);
  const { body: comment } = await member.post('/comments', { postId: post.id, text: 'Spam' });
  expect((await editor.delete(`/comments/${comment.id}`)).status).toBe(204);
  expect((await member.get(`/posts/${post.id}`)).body.commentCount).toBe(0);
});
