import { deleteAccount } from '../src/store/account/deleteAccount';
import { createPhone, startExamServer, WRONG_OPTION } from './exam/examPhone';

let server;
let phone;

beforeEach(async () => {
  server = await startExamServer();
  phone = await createPhone(server);
});
afterEach(() => server.close());

test("no trace of a deleted member's study stays in the phone's storage or state", async () => {
  const user = await phone.signIn();
  await phone.practiseQuestions(server.questions.slice(0, 3), WRONG_OPTION);
  await phone.sitShortMock();
  await phone.startMock();
  const ids = [user.id, phone.getAttempts()[0].id, phone.getMock().paper.id];
  await phone.dispatch(deleteAccount(user.id));

  const remainingText = JSON.stringify([[...phone.device.storage.entries], phone.getState()]);
  expect(ids.filter(id => remainingText.includes(id))).toEqual([]);
});

test("another account's running mock survives a deletion on the same phone", async () => {
  await phone.signIn('first@example.test');
  await phone.startMock();
  const { paper } = phone.getMock();
  await phone.signOut();
  const secondUser = await phone.signIn('second@example.test');
  await phone.dispatch(deleteAccount(secondUser.id));

  await phone.signIn('first@example.test');
  expect(phone.getMock().paper).toEqual(paper);
});
