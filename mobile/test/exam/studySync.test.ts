import { applyEvent } from '@hoverbook/core/exam/apply-event';
import { randomUUID } from 'node:crypto';
import { DAY_MS, HOUR_MS } from '@hoverbook/core/common/time';
import { listAttemptAnswers } from '@hoverbook/core/exam/attempt';
import { EMPTY_PROGRESS } from '@hoverbook/core/exam/progress';
import { compareEvents } from '@hoverbook/core/exam/study-event';
import fc from 'fast-check';
import { recordEvent } from '../../src/store/exam/studyThunks';
import { FEED_PAGE_SIZE } from '../server/examRoutes';
import { CORRECT_OPTION, createPhone, startExamServer, WRONG_OPTION } from './examPhone';

let server;
let questions;

beforeEach(async () => {
  server = await startExamServer(36);
  questions = server.questions;
});
afterEach(() => server.close());

async function createMemberPhone(email?) {
  const phone = await createPhone(server);
  return Object.assign(phone, { user: await phone.signIn(email) });
}

/** Syncs over a network that fails from the request with the index `firstFailureIndex` onwards. */
async function runInterruptedSync(phone, firstFailureIndex, fault) {
  let requestIndex = 0;
  server.network.chooseFault = () => (requestIndex++ >= firstFailureIndex ? fault : undefined);
  await phone.syncLog();
  server.network.chooseFault = () => undefined;
}

function replayServerLog(userId) {
  const events = server.exam
    .listRecords(userId)
    .flatMap(record => (record.kind === 'attempt' ? listAttemptAnswers(record) : record))
    .sort(compareEvents);
  return questions.map(({ id }) =>
    events.filter(event => event.questionId === id).reduce(applyEvent, EMPTY_PROGRESS),
  );
}

test.each([[[0, 1, 0]], [[1, 0, 1]]])(
  'two offline phones that sync in the order %j agree (scenario 5)',
  async syncOrder => {
    const phones = [await createMemberPhone(), await createMemberPhone()];
    const [cleared, stillWrong] = questions.filter(({ chapter }) => chapter === 'law');
    await phones[0].practiseQuestions([cleared, stillWrong], WRONG_OPTION);
    phones[1].advanceTime(HOUR_MS);
    await phones[1].practiseQuestions([cleared, cleared, stillWrong], CORRECT_OPTION);
    for (const phone of phones) await phone.sitShortMock();
    for (const index of syncOrder) await phones[index].syncLog();

    for (const phone of phones) {
      expect(phone.getAttempts()).toHaveLength(2);
      expect(phone.listWrongIds()).toEqual([stillWrong.id]);
    }
  },
);

test("a new phone's 5 answers join an account's 500 (scenario 6)", async () => {
  const oldPhone = await createMemberPhone();
  await oldPhone.practiseQuestions(
    Array.from({ length: 500 }, (_, index) => questions[index % 20]),
    CORRECT_OPTION,
  );
  await oldPhone.syncLog();
  const newPhone = await createPhone(server);
  await newPhone.practiseQuestions(questions.slice(0, 5), WRONG_OPTION);
  await newPhone.signIn();
  await newPhone.syncLog();
  await oldPhone.syncLog();

  const serverCount = server.exam.listRecords(oldPhone.user.id).length;
  expect([oldPhone.countAnswers(), newPhone.countAnswers(), serverCount]).toEqual([505, 505, 505]);
});

test('a download interrupted after its first page keeps that page', async () => {
  const oldPhone = await createMemberPhone();
  await oldPhone.practiseQuestions(
    Array.from({ length: FEED_PAGE_SIZE + 1 }, (_, index) => questions[index % questions.length]),
    CORRECT_OPTION,
  );
  await oldPhone.syncLog();
  const newPhone = await createMemberPhone();
  await runInterruptedSync(newPhone, 1, 'dropRequest');

  expect(newPhone.countAnswers()).toBe(FEED_PAGE_SIZE);
});

describe.each(['dropRequest', 'dropResponse'])('with the fault %s', fault => {
  test.each([0, 1, 2, 3])(
    'a sync interrupted at request %i delivers everything later, once (scenario 7)',
    async firstFailureIndex => {
      const phone = await createMemberPhone();
      // One more than an upload may carry, so the sync takes four requests.
      for (let count = 0; count < 21; count++) await phone.sitShortMock();
      await runInterruptedSync(phone, firstFailureIndex, fault);
      await phone.restartApp();
      await phone.syncLog();

      expect(server.exam.listRecords(phone.user.id)).toHaveLength(21);
      expect([phone.countAnswers(), phone.getState().study.pendingCount]).toEqual([210, 0]);
    },
  );
});

test("a visitor's work goes to the first account only (scenario 8)", async () => {
  const phone = await createPhone(server);
  const countAttemptsAndWrongAnswers = () => [
    phone.getAttempts().length,
    phone.listWrongIds().length,
  ];
  await phone.sitShortMock();
  await phone.practiseQuestions(questions.slice(0, 30), WRONG_OPTION);
  await phone.signIn('first@example.test');
  await phone.signOut();

  await phone.signIn('second@example.test');
  expect(countAttemptsAndWrongAnswers()).toEqual([0, 0]);
  await phone.signOut();
  await phone.signIn('first@example.test');
  expect(countAttemptsAndWrongAnswers()).toEqual([1, 30]);
});

test("a sync that is under way at sign-out never uploads under the next member's token", async () => {
  const phone = await createMemberPhone();
  for (let count = 0; count < 21; count++) await phone.sitShortMock();
  const sync = phone.syncLog();
  await phone.signOut();
  const nextUser = await phone.signIn('next@example.test');
  await sync;

  expect(server.exam.listRecords(nextUser.id)).toEqual([]);
});

test('a bookmark removed on a phone with a slow clock is removed everywhere', async () => {
  const [phone, slowPhone] = [await createMemberPhone(), await createMemberPhone()];
  slowPhone.clocks.wallMs -= DAY_MS;
  await phone.dispatch(recordEvent({ kind: 'bookmark', questionId: 'q-0', isBookmarked: true }));
  await phone.syncLog();
  await slowPhone.syncLog();
  await slowPhone.dispatch(
    recordEvent({ kind: 'bookmark', questionId: 'q-0', isBookmarked: false }),
  );
  await slowPhone.syncLog();
  await phone.syncLog();

  expect(phone.getProgress('q-0').isBookmarked).toBe(false);
});

test('a refused answer does not block the outbox', async () => {
  const phone = await createMemberPhone();
  await phone.practiseQuestions([{ ...questions[0], revision: 99 }, questions[1]], WRONG_OPTION);
  await phone.syncLog();

  expect(server.exam.listRecords(phone.user.id)).toMatchObject([{ questionId: 'q-1' }]);
  expect(phone.getState().study.pendingCount).toBe(0);
});

test('a phone uploads its log again after the server is restored from a backup', async () => {
  const phone = await createMemberPhone();
  await phone.practiseQuestions(questions.slice(0, 3), WRONG_OPTION);
  await phone.sitShortMock();
  await phone.syncLog();
  server.exam.recordRows.length = 1;
  await phone.syncLog();

  expect(server.exam.listRecords(phone.user.id)).toHaveLength(4);
});

test('any interleaving of devices, retries, interruptions and restores ends in the same state', async () => {
  const optionIndex = fc.constantFrom(CORRECT_OPTION, WRONG_OPTION);
  const step = fc.record({
    action: fc.constantFrom(
      'answer',
      'answer',
      'bookmark',
      'mock',
      'sync',
      'sync',
      'interruptedSync',
      'restart',
      'shiftClock',
      'restore',
    ),
    phoneIndex: fc.nat(2),
    questionIndex: fc.nat(2),
    optionIndex,
    firstFailureIndex: fc.nat(1),
    fault: fc.constantFrom('dropRequest', 'dropResponse', 'unavailable'),
    offsetMs: fc.integer({ min: -2 * DAY_MS, max: 2 * DAY_MS }),
  });
  const actions = {
    answer: (phone, { questionIndex, optionIndex }) =>
      phone.practiseQuestions([questions[questionIndex]], optionIndex),
    bookmark: (phone, { questionIndex, optionIndex }) =>
      phone.dispatch(
        recordEvent({
          kind: 'bookmark',
          questionId: `q-${questionIndex}`,
          isBookmarked: optionIndex === 0,
        }),
      ),
    mock: (phone, { optionIndex }) => phone.sitShortMock(optionIndex),
    sync: phone => phone.syncLog(),
    interruptedSync: (phone, { firstFailureIndex, fault }) =>
      runInterruptedSync(phone, firstFailureIndex, fault),
    restart: phone => phone.restartApp(),
    shiftClock: (phone, { offsetMs }) => (phone.clocks.wallMs += offsetMs),
    restore: () => server.exam.recordRows.splice(-2),
  };

  await fc.assert(
    fc.asyncProperty(fc.array(step, { minLength: 15, maxLength: 30 }), async steps => {
      const email = `${randomUUID()}@example.test`;
      const phones = await Promise.all([email, email, email].map(createMemberPhone));
      const userId = phones[0].user.id;
      for (const values of steps) await actions[values.action](phones[values.phoneIndex], values);
      for (const phone of [...phones, ...phones]) await phone.syncLog();

      const recordingSteps = steps.filter(({ action }) =>
        ['answer', 'bookmark', 'mock'].includes(action),
      );
      expect(server.exam.listRecords(userId)).toHaveLength(recordingSteps.length);
      for (const phone of phones) {
        expect(phone.listProgress()).toEqual(replayServerLog(userId));
        expect(phone.getAttempts()).toEqual(phones[0].getAttempts());
      }
    }),
    { numRuns: 25 },
  );
});
