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
  MockReview: { id: string; filter: ReviewFilter; questionId?: string };
  ExamHistory: undefined;
};

export const examRoutes: RouteTable<ExamParamList> = {
  Practice: { path: 'exam/practice/:mode', load: () => import('./practice/PracticeScreen') },
  PracticeModes: { path: 'exam/practice', load: () => import('./practice/PracticeModesScreen') },
  QuestionSearch: { path: 'exam/search', load: () => import('./practice/QuestionSearchScreen') },
  WrongAnswers: { path: 'exam/wrong-answers', load: () => import('./practice/WrongAnswersScreen') },
  NewQuestions: { path: 'exam/new', load: () => import('./practice/NewQuestionsScreen') },
  Drill: { path: 'exam/drills/:kind', load: () => import('./practice/DrillScreen') },
  PredictedPapers: {
    path: 'exam/predicted-papers',
    load: () => import('./mock/PredictedPapersScreen'),
  },
  StudyPlan: { path: 'exam/plan', load: () => import('./home/StudyPlanScreen') },
  MockStart: { path: 'exam/mock/start', load: () => import('./mock/MockStartScreen') },
  Mock: { path: 'exam/mock', load: () => import('./mock/MockScreen'), defersPrompts: true },
  MockResult: { path: 'exam/history/:id', load: () => import('./mock/MockResultScreen') },
  MockReview: { path: 'exam/history/:id/:filter', load: () => import('./mock/MockReviewScreen') },
  ExamHistory: { path: 'exam/history', load: () => import('./mock/ExamHistoryScreen') },
};
