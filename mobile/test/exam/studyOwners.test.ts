import { getPositionValues } from '../../src/services/exam/practiceStorage';
import { saveExamDate } from '../../src/store/exam/examDateThunks';
import { openPractice } from '../../src/store/exam/practiceThunks';
import { saveValues } from '../../src/store/saveValues';
import { startSession } from '../../src/store/sessionThunks';
import { CORRECT_OPTION, createPhone, startExamServer } from './examPhone';

const EXAM_DATE = '2027-03-01';

let server;
let phone;

beforeEach(async () => {
  server = await startExamServer(36);
  phone = await createPhone(server);
});
afterEach(() => server.close());

const openInOrderPractice = () => phone.dispatch(openPractice({ mode: 'in-order' }));
const getResumedIndex = async () => (await openInOrderPractice()).session.index;

async function practiseUpTo(index) {
  const { location, session } = await openInOrderPractice();
  const questions = session.entries.slice(0, index).map(entry => entry.question);
  await phone.practiseQuestions(questions, CORRECT_OPTION);
  await phone.dispatch(saveValues(getPositionValues(location, { ...session, index })));
}

test.each([
  { memberIndex: 20, visitorIndex: 1 },
  { memberIndex: 1, visitorIndex: 20 },
])(
  'sign-in keeps the further practice position: member $memberIndex, visitor $visitorIndex',
  async ({ memberIndex, visitorIndex }) => {
    await phone.signIn();
    await practiseUpTo(memberIndex);
    await phone.signOut();
    await practiseUpTo(visitorIndex);
    await phone.signIn();

    expect(await getResumedIndex()).toBe(20);
  },
);

test("a visitor's practice position moves into an account that has none", async () => {
  await practiseUpTo(3);
  await phone.signIn();

  expect(await getResumedIndex()).toBe(3);
});

test("a member's exam date is hidden from the next member", async () => {
  await phone.signIn();
  await phone.dispatch(saveExamDate(EXAM_DATE));
  await phone.signOut();
  await phone.signIn('other@example.test');

  expect(phone.getState().study.examDate).toBeNull();
});

test("a member's exam date returns at their next sign-in", async () => {
  await phone.signIn();
  await phone.dispatch(saveExamDate(EXAM_DATE));
  await phone.signOut();
  await phone.signIn();

  expect(phone.getState().study.examDate).toBe(EXAM_DATE);
});

test("a visitor's exam date moves into the account", async () => {
  await phone.dispatch(saveExamDate(EXAM_DATE));
  await phone.signIn();
  expect(phone.getState().study.examDate).toBe(EXAM_DATE);

  await phone.signOut();
  expect(phone.getState().study.examDate).toBeNull();
});

test('a mock that is restored after another member has signed in is hidden', async () => {
  await phone.signIn();
  await phone.startMock('oral');
  await phone.dispatch(startSession(server.createSession('other@example.test')));
  await phone.restartApp();

  expect(phone.getMock()).toBeNull();
});

test("a visitor's attempt is synced once after a move that was interrupted and repeated", async () => {
  const { storage } = phone.device;
  await phone.sitShortMock();
  jest.spyOn(storage, 'removeMany').mockRejectedValueOnce(new Error('disk I/O error'));
  await phone.signIn();
  await phone.syncLog();
  await phone.restartApp();
  await phone.syncLog();

  expect(phone.getAttempts().map(attempt => attempt.syncState)).toEqual(['synced']);
});
