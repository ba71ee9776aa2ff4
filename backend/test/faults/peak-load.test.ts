import { afterAll, beforeAll, expect, test } from 'vitest';
import { createAttemptInput } from '../../../core/test/exam-factories';
import { loadContent } from '../../src/content/load-content';
import { signInClient } from '../api-client';
import { startBackingServices } from '../backing-services';
import { seedMembers } from '../seed-members';
import { startApiProcess } from './api-process';

const TEST_OPTIONS = { timeout: 300_000 };
const PAPER_SIZE = 100;

let services;
let api;

beforeAll(async () => {
  services = await startBackingServices();
  // RATE_LIMIT_PER_MINUTE is not set, so the default limit applies.
  [api] = await Promise.all([
    startApiProcess(services.environment),
    loadContent(services.dataSource, services.environment.MEDIA_DIR),
  ]);
});
afterAll(async () => {
  await api.stop();
  await services.close();
});

/** Repeats after 503, as the app does: on a busy machine the wait for a connection can time out. */
async function retryWhileUnavailable(sendRequest) {
  const response = await sendRequest();
  return response.status === 503 ? retryWhileUnavailable(sendRequest) : response;
}

async function countDownloadedQuestions(client) {
  let questionCount = 0;
  let page = { hasMore: true, nextCursor: null };
  while (page.hasMore) {
    const query = page.nextCursor ? `?cursor=${page.nextCursor}` : '';
    const { status, body } = await retryWhileUnavailable(() =>
      client.get(`/study-content/changes${query}`),
    );
    expect(status).toBe(200);
    questionCount += body.items.filter(item => item.kind === 'question' && item.content).length;
    page = body;
  }
  return questionCount;
}

async function submitAttempt(member, attempt) {
  const sendRequest = () => api.createClient(member).post('/attempts', { attempts: [attempt] });
  return (await retryWhileUnavailable(sendRequest)).status;
}

test('60 candidates behind one address download the bank and sign in', TEST_OPTIONS, async () => {
  const { total } = (await api.createClient().get('/questions')).body;

  // The download comes first, because only a visitor's requests count against the shared address.
  const visitors = Array.from({ length: 60 }, () => api.createClient());
  const questionCounts = await Promise.all(visitors.map(countDownloadedQuestions));
  const members = await Promise.all(
    visitors.map(() => signInClient(api.url, services.inbox.findLatestCode)),
  );

  expect(questionCounts).toEqual(Array(60).fill(total));
  expect(new Set(members.map(member => member.id)).size).toBe(60);
});

test('500 mocks submitted together are each stored once and scored', TEST_OPTIONS, async () => {
  const { body } = await api.createClient().get(`/questions?pageSize=${PAPER_SIZE}`);
  const members = await seedMembers(services.dataSource, 500);
  const expectedRows = members.map(({ id }, index) => ({ id, score: index % (PAPER_SIZE + 1) }));
  const attempts = expectedRows.map(({ score }) => {
    const answers = body.items.map((question, index) => (index < score ? question.answer : []));
    return createAttemptInput(body.items, answers);
  });

  const statuses = await Promise.all(
    members.map((member, index) => submitAttempt(member, attempts[index])),
  );

  const storedRows = await services.dataSource.query(
    `SELECT user_id AS id, content -> 'score' AS score FROM study_records
     ORDER BY array_position($1, user_id)`,
    [members.map(({ id }) => id)],
  );
  expect(new Set(statuses)).toEqual(new Set([200]));
  expect(storedRows).toEqual(expectedRows);
});
