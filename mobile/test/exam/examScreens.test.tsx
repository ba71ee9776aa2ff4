import { HOUR_MS, SECOND_MS } from '@hoverbook/core/common/time';
import { act, fireEvent, screen } from '@testing-library/react-native';
import { START_MS } from '../../../core/test/exam-factories';
import { createFakeDevice } from '../fakeDevice';
import { chooseOption, openTab, pressButton, renderApp, storeSession } from '../renderApp';
import { startExamServer } from './examPhone';

const CORRECT_TEXT = /120米/;
const WRONG_TEXT = /150米/;

let server;
let device;
let elapsedMs;

beforeEach(async () => {
  server = await startExamServer(36);
  elapsedMs = 0;
  device = createFakeDevice(server.url, {
    getTimeMs: () => START_MS + elapsedMs,
    getMonotonicTimeMs: () => elapsedMs,
  });
});
afterEach(() => server.close());

async function openExamTab() {
  await renderApp(device);
  await openTab('Exam');
}

async function restartApp() {
  screen.unmount();
  await openExamTab();
}

async function returnToForegroundAt(nextElapsedMs) {
  await act(async () => device.setForeground(false));
  elapsedMs = nextElapsedMs;
  await act(async () => device.setForeground(true));
}

async function startShortMock() {
  await pressButton(/^Mock exam/);
  await chooseOption(/Comprehensive Q&A/);
  await pressButton('Start exam');
  await screen.findByText('Question 1 of 10');
}

test('a wrong answer shows the explanation at once, with an error haptic', async () => {
  await openExamTab();
  await pressButton('In order');
  await chooseOption(WRONG_TEXT);

  expect(screen.getByText('真高120米以上是管制空域。')).toBeVisible();
  expect(device.triggerHaptic).toHaveBeenLastCalledWith('error');
});

test('a multiple choice is graded only when it is confirmed', async () => {
  server.exam.saveQuestion('q-0', { type: 'multi', answer: [0, 1] });
  await openExamTab();
  await pressButton('In order');
  await chooseOption(/120米/, 'checkbox');
  await chooseOption(/150米/, 'checkbox');
  expect(screen.queryByText('Correct')).toBeNull();

  await pressButton('Confirm');
  expect(screen.getByText('Correct')).toBeVisible();
});

test.each(['In order', 'Random', 'Unseen', 'Read-through', /^Weather/, 'Start studying'])(
  '%s resumes at the same question after a restart and a bank update (scenario 18)',
  async buttonName => {
    await openExamTab();
    await pressButton(buttonName);
    const firstStem = (await screen.findByTestId('question-stem')).props.children;
    await pressButton('Next');
    await pressButton('Next');
    const expectedStem = screen.getByTestId('question-stem').props.children;
    server.exam.saveQuestion(firstStem.replace('Stem of ', ''), { status: 'retired' });
    await restartApp();
    await screen.findByText('0/3');
    await pressButton(buttonName);

    expect(await screen.findByTestId('question-stem')).toHaveTextContent(expectedStem);
  },
);

test('a candidate who learnt a key that is then corrected is told and asked again (scenario 15)', async () => {
  await openExamTab();
  await pressButton('In order');
  await chooseOption(CORRECT_TEXT);
  server.exam.saveQuestion('q-0', { answer: [1] });
  await pressButton('Back');

  expect(await screen.findByText('1 answer was corrected')).toBeVisible();
  await pressButton('Answer again');
  expect(await screen.findByText('Stem of q-0')).toBeVisible();
});

test('a bank too small for the paper says so', async () => {
  await openExamTab();
  await pressButton(/^Mock exam/);

  expect(await screen.findByText(/needs 100 questions and the bank has only 32/)).toBeVisible();
  expect(screen.getByRole('button', { name: 'Start exam' })).toBeDisabled();
});

test('submitting warns about blanks', async () => {
  await openExamTab();
  await startShortMock();
  await chooseOption(CORRECT_TEXT);
  await pressButton('Submit');

  expect(await screen.findByText('9 questions are blank and will score nothing.')).toBeVisible();
});

test('a mock that is open at zero submits itself', async () => {
  await openExamTab();
  await startShortMock();
  await returnToForegroundAt(HOUR_MS / 3 - SECOND_MS);
  elapsedMs += SECOND_MS;

  expect(await screen.findByText('Not passed')).toBeVisible();
  expect(screen.queryByText('Expired')).toBeNull();
});

test('history shows an offline mock as waiting until the network returns (scenario 10)', async () => {
  await storeSession(server, device);
  await openExamTab();
  await startShortMock();
  server.network.chooseFault = () => 'dropRequest';
  await act(async () => device.setConnected(false));
  await pressButton('Submit');
  await pressButton('Submit now');
  await screen.findByText('Not passed');
  await pressButton('Back');
  await pressButton(/^Exam history/);
  expect(await screen.findByText('Waiting to sync')).toBeVisible();

  server.network.chooseFault = () => undefined;
  await act(async () => device.setConnected(true));
  expect(await screen.findByText('Synced')).toBeVisible();
});

test('a first launch without a network offers to try again', async () => {
  server.network.chooseFault = () => 'dropRequest';
  await openExamTab();
  expect(await screen.findByText('No connection')).toBeVisible();
  expect(screen.getByRole('button', { name: 'Try again' })).toBeEnabled();
});

test('a double tap on Finish does not submit the mock', async () => {
  await openExamTab();
  await startShortMock();
  for (let count = 0; count < 9; count++) await pressButton('Next');
  fireEvent.press(screen.getByRole('button', { name: 'Finish' }));

  expect(screen.getByRole('button', { name: 'Submit now' })).toBeDisabled();
});

test('a double tap on Confirm does not skip the explanation', async () => {
  server.exam.saveQuestion('q-0', { type: 'multi', answer: [0, 1] });
  await openExamTab();
  await pressButton('In order');
  await chooseOption(/120米/, 'checkbox');
  fireEvent.press(screen.getByRole('button', { name: 'Confirm' }));
  fireEvent.press(screen.getByRole('button', { name: 'Next' }));

  expect(screen.getByText('Incorrect')).toBeVisible();
});

test.each(['bank/manifest', 'mock/paper', 'study/head', 'study-preferences'])(
  'a failed read of %s at launch can be retried',
  async keySuffix => {
    const { getMany } = device.storage;
    device.storage.getMany = async keys => {
      if (keys.some(key => key.endsWith(keySuffix))) throw new Error('disk I/O error');
      return getMany(keys);
    };
    await openExamTab();
    await screen.findByText('Your study data could not be read');

    device.storage.getMany = getMany;
    await pressButton('Try again');
    expect(await screen.findByRole('button', { name: 'Start studying' })).toBeVisible();
  },
);
