import type { DrillKind } from '@hoverbook/core/exam/drills/drill';
import type { PracticeScope } from '@hoverbook/core/exam/practice';
import type { RouteTable } from '../../navigation/routeTable';

export type ReviewFilter = 'wrong' | 'flagged' | 'all';

export type ExamParamList = {
  /** With `questionId`, a new session starts at that question; otherwise the saved one resumes. */
  Practice: PracticeScope & { questionId?: string };
  PracticeModes: undefined;
  QuestionSearch: undefined;
  WrongAnswers: undefined;
  NewQuestions: undefined;
  Drill: { kind: DrillKind };
  PredictedPapers: undefined;
  StudyPlan: undefined;
  MockStart: undefined;
  Mock: undefined;
  MockResult: { id: string };
  MockReview: { id: string; filter: ReviewFilter };
  ExamHistory: undefined;
};

export const examRoutes: RouteTable<ExamParamList> = {};
