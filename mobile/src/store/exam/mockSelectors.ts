import type { RootState } from '../rootReducer';

// A component's selector runs once more after the mock has finished, just before it unmounts.
const EMPTY_LIST: never[] = [];

export const selectMockAnswers = ({ mock }: RootState) => mock.running?.sheet.answers ?? EMPTY_LIST;

export const selectMockSelection = (state: RootState, questionIndex: number) =>
  selectMockAnswers(state)[questionIndex] ?? EMPTY_LIST;

export const selectMockFlags = ({ mock }: RootState): number[] =>
  mock.running?.sheet.flagged ?? EMPTY_LIST;

export const selectMockQuestionIndex = ({ mock }: RootState) =>
  mock.running?.sheet.questionIndex ?? 0;
