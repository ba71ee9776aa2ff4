import { commonRefusals } from '@hoverbook/core/common/refusal';
import { type Attempt, listAttemptReferences } from '@hoverbook/core/exam/attempt';
import type { Question, QuestionReference } from '@hoverbook/core/exam/question';
import { convertToApiError } from '../../services/apiError';
import { getExamServices } from '../../services/exam/ExamServices';
import type { Services } from '../../services/Services';
import { api } from '../api';
import { selectLanguage } from '../preferencesSlice';
import type { RootState } from '../rootReducer';
import { selectOwnerId } from '../sessionSlice';

/** One question of a finished attempt, as it was sat. */
export interface ReviewItem {
  paperIndex: number;
  question: Question;
  optionOrder: number[];
  selection: number[];
  isCorrect: boolean;
  isFlagged: boolean;
}

export interface AttemptReview {
  attempt: Attempt;
  items: ReviewItem[];
}

function createReview(attempt: Attempt, questions: Question[]): AttemptReview {
  const items = questions.map((question, paperIndex) => ({
    paperIndex,
    question,
    optionOrder: attempt.optionOrders[paperIndex] ?? [],
    selection: attempt.answers[paperIndex] ?? [],
    isCorrect: attempt.verdicts[paperIndex] ?? false,
    isFlagged: attempt.flagged.includes(paperIndex),
  }));
  return { attempt, items };
}

/** These read the device first, and the server only for a revision that the device never had. */
const attemptApi = api.injectEndpoints({
  endpoints: build => ({
    getAttemptReview: build.query<AttemptReview, string>({
      async queryFn(id, { getState, extra }) {
        const state = getState() as RootState;
        const { studyLog, bankRepository } = getExamServices(extra as Services);
        const { lastFinished } = state.mock;
        const attempt =
          lastFinished?.id === id
            ? lastFinished
            : await studyLog.findAttempt(selectOwnerId(state), id);
        if (!attempt) {
          const { status, code, text } = commonRefusals.notFound();
          return { error: { status, code, serverMessage: text[selectLanguage(state)] } };
        }
        return bankRepository.loadRevisions(listAttemptReferences(attempt)).then(
          questions => ({ data: createReview(attempt, questions) }),
          error => ({ error: convertToApiError(error) }),
        );
      },
    }),
    getRevisions: build.query<Question[], QuestionReference[]>({
      queryFn: (references, { extra }) =>
        getExamServices(extra as Services)
          .bankRepository.loadRevisions(references)
          .then(
            data => ({ data }),
            error => ({ error: convertToApiError(error) }),
          ),
    }),
  }),
});

export const { useGetAttemptReviewQuery, useGetRevisionsQuery } = attemptApi;
