import { createAnswerEvent, START_MS } from '../../../core/test/exam-factories';
import { getExamServices } from '../../src/services/exam/ExamServices';
import { getCacheKey } from '../../src/services/storageKeys';
import { countBytes } from '../fakeDevice';
import { CORRECT_OPTION, createPhone, startExamServer, WRONG_OPTION } from './examPhone';

let server;
let phone;
let storage;

beforeEach(async () => {
  server = await startExamServer(5000);
  phone = await createPhone(server);
  storage = phone.device.storage;
});
afterEach(() => server.close());

const getPhoneServices = () =>
  phone.dispatch((_dispatch, _getState, services) => getExamServices(services));
const listRevisions = () => [
  ...new Set(phone.getBank().questions.map(question => question.revision)),
];

function reviseAllQuestions() {
  for (const { id } of server.questions) server.exam.saveQuestion(id, { answer: [2] });
}

async function countWrittenBytes(action) {
  const setMany = jest.spyOn(storage, 'setMany');
  await action();
  return countBytes(setMany.mock.calls.flatMap(([entries]) => Object.values(entries)));
}

async function storeLongLog() {
  const events = Array.from({ length: 10_000 }, (_, index) =>
    createAnswerEvent(
      server.questions[index < 5000 ? index : index % 10],
      [0],
      START_MS - 10_000 + index,
    ),
  );
  await getPhoneServices().studyLog.addDownloadedRecords('visitor', events, null);
}

test('5,000 questions read back offline from rows of at most 500 kB (scenario 20)', async () => {
  server.network.chooseFault = () => 'dropRequest';
  await phone.restartApp();

  expect(phone.getBank().questions).toHaveLength(5000);
  expect(
    Math.max(...[...storage.entries.values()].map(value => countBytes([value]))),
  ).toBeLessThanOrEqual(500_000);
});

test('a download that is interrupted leaves the old bank whole (scenario 20)', async () => {
  reviseAllQuestions();
  let requestIndex = 0;
  server.network.chooseFault = () => (requestIndex++ >= 3 ? 'dropRequest' : undefined);
  await phone.updateBank();
  await phone.restartApp();

  expect([phone.getBank().questions.length, listRevisions()]).toEqual([5000, [1]]);
});

test('an update that fills the phone midway leaves the old bank whole (scenario 20)', async () => {
  reviseAllQuestions();
  storage.capacityBytes = countBytes(storage.entries.values()) + 600_000;
  await phone.updateBank();
  await phone.restartApp();

  expect([phone.getBank().questions.length, listRevisions()]).toEqual([5000, [1]]);
});

test('a full phone evicts caches to save an answer (scenario 20)', async () => {
  await storage.setMany({ [getCacheKey('visitor', 'page')]: JSON.stringify('x'.repeat(10_000)) });
  storage.capacityBytes = countBytes(storage.entries.values());
  await phone.practiseQuestions([server.questions[0]], WRONG_OPTION);
  await phone.restartApp();

  expect(phone.listWrongIds()).toEqual(['q-0']);
});

test('an answer that cannot be saved is reported (scenario 20)', async () => {
  storage.capacityBytes = 0;
  await phone.practiseQuestions([server.questions[0]], WRONG_OPTION);
  expect(phone.getState().toast.current.message.en).toMatch('Could not save');
});

test('an answer that could not be saved is saved with the next one', async () => {
  storage.capacityBytes = 0;
  await phone.practiseQuestions([server.questions[0]], WRONG_OPTION);
  storage.capacityBytes = Infinity;
  await phone.practiseQuestions([server.questions[1]], WRONG_OPTION);
  await phone.restartApp();

  expect(phone.countAnswers()).toBe(2);
});

test('correcting one question rewrites a small part of the bank', async () => {
  server.exam.saveQuestion('q-7', { answer: [2] });
  expect(await countWrittenBytes(phone.updateBank)).toBeLessThan(
    countBytes(storage.entries.values()) / 5,
  );
});

test('a superseded revision stays readable offline (scenario 15)', async () => {
  server.exam.saveQuestion('q-7', { status: 'retired' });
  await phone.updateBank();
  server.network.chooseFault = () => 'dropRequest';
  await phone.restartApp();

  expect(
    await getPhoneServices().bankRepository.loadRevisions([{ id: 'q-7', revision: 1 }]),
  ).toEqual([server.questions[7]]);
});

test('the bank follows a server that was restored from a backup', async () => {
  server.exam.contentRows.length = 100;
  await phone.updateBank();
  expect(phone.getBank().questions).toHaveLength(100);
});

test('an answer writes under 10 kB with 10,000 answers in the log', async () => {
  await storeLongLog();
  expect(
    await countWrittenBytes(() => phone.practiseQuestions([server.questions[0]], CORRECT_OPTION)),
  ).toBeLessThan(10_000);
});

test('start-up restores progress without reading the log', async () => {
  await storeLongLog();
  const getMany = jest.spyOn(storage, 'getMany');
  await phone.restartApp();

  expect(phone.countAnswers()).toBe(10_000);
  expect(getMany.mock.calls.flat(2).filter(key => key.includes('/history/'))).toEqual([]);
});

test('a bank with a missing chunk downloads again', async () => {
  storage.entries.delete([...storage.entries.keys()].find(key => key.includes('bank/chunk/')));
  await phone.restartApp();
  await phone.updateBank();

  expect(phone.getBank().questions.length).toBe(5000);
});
