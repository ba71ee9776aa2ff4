import { HOUR_MS, MINUTE_MS } from '@hoverbook/core/common/time';
import { getDefaultPaperRule } from '@hoverbook/core/exam/paper-rule';
import { switchStudyOwner } from '../../src/store/exam/examService';
import { showMockQuestion, tickMock, toggleMockFlag } from '../../src/store/exam/mockThunks';
import { createPhone, startExamServer } from './examPhone';

let server;
let phone;
let user;

beforeEach(async () => {
  server = await startExamServer();
  phone = await createPhone(server);
  user = await phone.signIn();
  await phone.startMock();
});
afterEach(() => server.close());

async function advanceMockClock(durationMs) {
  phone.advanceTime(durationMs);
  await phone.dispatch(tickMock());
}

async function expireSession() {
  server.sessions.clear();
  await phone.syncLog();
  await phone.dispatch(switchStudyOwner());
}

test('a restart restores the paper, option order, answers, flags, position and deadline (scenario 1)', async () => {
  for (const index of [3, 9, 20]) {
    await phone.dispatch(showMockQuestion(index));
    await phone.dispatch(toggleMockFlag());
  }
  await phone.answerMockQuestions(0, 37);
  const expected = phone.getMock();
  await phone.restartApp();

  expect(phone.getMock().sheet).toMatchObject({ flagged: [3, 9, 20], questionIndex: 36 });
  expect(phone.getMock()).toEqual(expected);
});

test('twenty minutes in the background cost twenty minutes (scenario 2)', async () => {
  await advanceMockClock(20 * MINUTE_MS);
  expect(phone.getRemainingMs()).toBe(40 * MINUTE_MS);
});

test('a mock left past its deadline is expired and scored once (scenario 2)', async () => {
  const { deadlineMs } = phone.getMock().sheet.clock;
  await phone.answerMockQuestions(0, 12);
  await advanceMockClock(3 * HOUR_MS);
  await phone.restartApp();

  expect(phone.getAttempts()).toMatchObject([
    { status: 'expired', score: 12, submittedAt: new Date(deadlineMs).toISOString() },
  ]);
});

test('a tap after the deadline does not count', async () => {
  phone.advanceTime(HOUR_MS);
  await phone.answerMockQuestions(0, 1);
  expect(phone.getAttempts()).toMatchObject([{ score: 0 }]);
});

test('setting the clock back while in the background does not stop the countdown (scenario 3)', async () => {
  phone.clocks.wallMs -= HOUR_MS;
  await advanceMockClock(10 * MINUTE_MS);
  expect(phone.getRemainingMs()).toBe(50 * MINUTE_MS);
});

test('setting the clock back while the app is closed adds no time (scenario 3)', async () => {
  await advanceMockClock(10 * MINUTE_MS);
  phone.clocks.wallMs -= HOUR_MS;
  await phone.restartApp();
  expect(phone.getRemainingMs()).toBe(50 * MINUTE_MS);
});

test('an expired mock stays expired when the clock is set back (scenario 3)', async () => {
  await advanceMockClock(2 * HOUR_MS);
  phone.clocks.wallMs -= 2 * HOUR_MS;
  await phone.restartApp();
  expect([phone.getMock(), phone.getAttempts()[0].status]).toEqual([null, 'expired']);
});

test('a double submit with a lost reply and a retry counts once (scenario 4)', async () => {
  await phone.answerMockQuestions(0, 5);
  await Promise.all([phone.finishMock(), phone.finishMock()]);
  server.network.chooseFault = () => 'dropResponse';
  await phone.syncLog();
  server.network.chooseFault = () => undefined;
  await phone.syncLog();

  expect(server.exam.listRecords(user.id)).toHaveLength(1);
  expect([phone.getAttempts().length, phone.countAnswers()]).toEqual([1, 5]);
});

test('a mock goes on after a 401, also across a restart (scenario 9)', async () => {
  await expireSession();
  await phone.restartApp();
  await phone.answerMockQuestions(0, 3);
  await phone.finishMock();

  expect(phone.getState().session.user).toBeNull();
  expect(phone.getState().mock.lastFinished.score).toBe(3);
});

test('a mock finished after a 401 uploads only for the same user (scenario 9)', async () => {
  await expireSession();
  await phone.finishMock();
  const otherUser = await phone.signIn('other@example.test');
  await phone.syncLog();
  await phone.signOut();
  await phone.signIn();
  await phone.syncLog();

  expect(server.exam.listRecords(otherUser.id)).toEqual([]);
  expect(server.exam.listRecords(user.id)).toHaveLength(1);
});

test('a 503 during a mock signs nobody out (scenario 9)', async () => {
  server.network.chooseFault = () => 'unavailable';
  expect(await phone.syncLog()).toBe(false);
  expect(phone.getState().session.user.id).toBe(user.id);
});

test("a signed-out member's running mock is hidden from the visitor", async () => {
  await phone.signOut();
  await phone.restartApp();
  expect(phone.getMock()).toBeNull();
});

test("another member's 401 does not reveal a running mock", async () => {
  await phone.signOut();
  await phone.signIn('other@example.test');
  await expireSession();
  expect(phone.getMock()).toBeNull();
});

test('answers given offline count, and the attempt waits to sync (scenario 10)', async () => {
  await phone.answerMockQuestions(0, 39);
  server.network.chooseFault = () => 'dropRequest';
  await phone.answerMockQuestions(39, 60);
  await phone.finishMock();
  await phone.syncLog();

  expect(phone.getAttempts()).toMatchObject([{ score: 60, syncState: 'waiting' }]);
});

test('a running mock keeps its revisions when questions are corrected and retired (scenario 15)', async () => {
  const [corrected, retired] = phone.getMock().paper.questions;
  server.exam.saveQuestion(corrected.id, { answer: [2] });
  server.exam.saveQuestion(retired.id, { status: 'retired' });
  await phone.updateBank();
  await phone.restartApp();
  await phone.answerMockQuestions(0, 2);
  await phone.finishMock();
  await phone.syncLog();

  expect(phone.getAttempts()).toMatchObject([{ score: 2, syncState: 'synced' }]);
});

test("the next mock follows an editor's paper rule", async () => {
  const rule = {
    ...getDefaultPaperRule('multirotor-vlos', 'standard'),
    questionCount: 200,
    durationMin: 5,
  };
  server.exam.saveContent('paper-rule', rule.id, rule);
  await phone.updateBank();
  await phone.finishMock();
  await phone.startMock();

  expect([phone.getMock().paper.questions.length, phone.getRemainingMs()]).toEqual([
    200,
    5 * MINUTE_MS,
  ]);
});

test('a mock that cannot be saved on a full phone stays running', async () => {
  phone.device.storage.capacityBytes = 0;
  await phone.finishMock();
  expect(phone.getMock()).not.toBeNull();
  expect(phone.getState().toast.current.kind).toBe('error');
});
