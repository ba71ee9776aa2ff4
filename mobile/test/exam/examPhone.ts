import { getRemainingMs } from '@hoverbook/core/exam/attempt-clock';
import { listWrongAnswers } from '@hoverbook/core/exam/wrong-answer-book';
import { createQuestions, START_MS } from '../../../core/test/exam-factories';
import { createAppStore } from '../../src/store/createAppStore';
import { updateBank } from '../../src/store/exam/bankThunks';
import { restoreExamData, switchStudyOwner } from '../../src/store/exam/examService';
import { selectVisibleMock } from '../../src/store/exam/mockSlice';
import {
  drawMockPaper,
  finishMock,
  chooseMockOption,
  showMockQuestion,
  startMock,
} from '../../src/store/exam/mockThunks';
import { recordAnswer } from '../../src/store/exam/studyThunks';
import { syncStudyLog } from '../../src/store/exam/syncThunks';
import { restoreApp } from '../../src/store/restoreApp';
import { clearSession, startSession } from '../../src/store/sessionThunks';
import { createFakeDevice } from '../fakeDevice';
import { startInMemoryServer } from '../server/inMemoryServer';

// The key of every generated question is its first option.
export const CORRECT_OPTION = 0;
export const WRONG_OPTION = 1;

export async function startExamServer(questionCount = 270) {
  const server = await startInMemoryServer();
  const questions = createQuestions(questionCount).map(question =>
    server.exam.saveQuestion(question.id, { ...question, stem: `Stem of ${question.id}` }),
  );
  return { ...server, questions };
}

/** The app's store without screens or timers: clocks move and syncs run only when a test says so. */
export async function createPhone(server) {
  const clocks = { wallMs: START_MS, monotonicMs: 0 };
  const device = createFakeDevice(server.url, {
    getTimeMs: () => clocks.wallMs,
    getMonotonicTimeMs: () => clocks.monotonicMs,
  });
  let store;

  const phone = {
    device,
    clocks,
    dispatch: action => store.dispatch(action),
    getState: () => store.getState(),
    getBank: () => store.getState().bank.bank,
    getMock: () => selectVisibleMock(store.getState()),
    getRemainingMs: () => getRemainingMs(phone.getMock().sheet.clock),
    getAttempts: () => store.getState().study.attempts,
    getProgress: id => store.getState().study.progress.getProgress(id),
    listProgress: () => server.questions.map(({ id }) => phone.getProgress(id)),
    countAnswers: () =>
      phone.listProgress().reduce((total, { answerCount }) => total + answerCount, 0),
    listWrongIds: () =>
      listWrongAnswers(server.questions, phone.getProgress, 'most-missed').map(({ id }) => id),
    syncLog: () => store.dispatch(syncStudyLog()),
    updateBank: () => store.dispatch(updateBank()),
    startMock: (format = 'standard') =>
      store.dispatch(startMock(store.dispatch(drawMockPaper(format)))),
    finishMock: () => store.dispatch(finishMock()),

    advanceTime(durationMs: number) {
      clocks.wallMs += durationMs;
      clocks.monotonicMs += durationMs;
    },
    async restartApp() {
      store = createAppStore(device);
      await store.dispatch(restoreApp());
      await store.dispatch(restoreExamData());
    },
    async signIn(email = 'pilot@example.test') {
      const login = server.createSession(email);
      await store.dispatch(startSession(login));
      await store.dispatch(switchStudyOwner());
      return login.user;
    },
    async signOut() {
      await store.dispatch(clearSession());
      await store.dispatch(switchStudyOwner());
    },
    async practiseQuestions(questions, optionIndex: number) {
      for (const question of questions) await store.dispatch(recordAnswer(question, [optionIndex]));
    },
    async answerMockQuestions(startIndex: number, endIndex: number, optionIndex = CORRECT_OPTION) {
      for (let index = startIndex; index < endIndex; index++) {
        await store.dispatch(showMockQuestion(index));
        await store.dispatch(chooseMockOption(optionIndex));
      }
    },
    async sitShortMock(optionIndex = CORRECT_OPTION) {
      await phone.startMock('oral');
      await phone.answerMockQuestions(0, 10, optionIndex);
      await phone.finishMock();
    },
  };

  await phone.restartApp();
  await phone.updateBank();
  return phone;
}
