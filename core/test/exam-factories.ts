import { randomUUID } from 'node:crypto';
import { applyEvent } from '../src/exam/apply-event';
import { LICENCE_CATEGORIES } from '../src/exam/categories';
import { CHAPTERS } from '../src/exam/chapters';
import { EMPTY_PROGRESS, getProgressId, type QuestionProgress } from '../src/exam/progress';
import { type Question, type QuestionInput, questionInputSchema } from '../src/exam/question';
import { isCorrectSelection } from '../src/exam/scoring';
import type { StudyEvent } from '../src/exam/study-event';

export const START_MS = Date.parse('2027-03-01T09:00:00+08:00');

export function createQuestionInput(overrides: Partial<QuestionInput> = {}): QuestionInput {
  return questionInputSchema.parse({
    categories: LICENCE_CATEGORIES,
    chapter: 'law',
    type: 'single',
    stem: '适飞空域的真高上限是（　）。',
    options: ['120米', '150米', '500米'],
    answer: [0],
    explanation: '真高120米以上是管制空域。',
    yearTag: 2026,
    ...overrides,
  });
}

export function createQuestion(overrides: Partial<Question> = {}): Question {
  return {
    ...createQuestionInput(),
    id: randomUUID(),
    revision: 1,
    keyRevision: 1,
    order: 1,
    ...overrides,
  };
}

/** Questions with the ids q-0, q-1 and so on, spread evenly over the chapters. */
export function createQuestions(count: number): Question[] {
  const template = createQuestion();
  return Array.from({ length: count }, (_, index) => ({
    ...template,
    id: `q-${index}`,
    order: index,
    chapter: CHAPTERS[index % CHAPTERS.length]!,
  }));
}

export function createAnswerEvent(question: Question, selection: number[], timeMs = START_MS) {
  return {
    kind: 'answer' as const,
    id: randomUUID(),
    timeMs,
    logicalTime: timeMs,
    questionId: question.id,
    revision: question.revision,
    selection,
    isCorrect: isCorrectSelection(question, selection),
  };
}

export function createAttemptInput(questions: Question[], answers: number[][]) {
  return {
    id: randomUUID(),
    category: 'multirotor-vlos',
    rule: { format: 'standard', durationMin: 60, passScore: 90 },
    predictedPaperId: null,
    questionIds: questions.map(question => question.id),
    revisions: questions.map(question => question.revision),
    optionOrders: questions.map(question => [...question.options.keys()]),
    answers,
    flagged: [],
    startedAt: new Date(START_MS).toISOString(),
    submittedAt: new Date(START_MS + 60_000).toISOString(),
    logicalTime: START_MS + 60_000,
    status: 'submitted',
  };
}

/** Derives progress from events as they are added. */
export function createProgressTracker() {
  const progressById = new Map<string, QuestionProgress>();
  const getProgress = (id: string) => progressById.get(id) ?? EMPTY_PROGRESS;

  function addEvent(event: StudyEvent) {
    const id = getProgressId(event);
    progressById.set(id, applyEvent(getProgress(id), event));
  }

  function answerQuestions(questions: Question[], isCorrect: boolean, timeMs = START_MS) {
    for (const question of questions)
      addEvent(createAnswerEvent(question, isCorrect ? [0] : [1], timeMs));
  }

  return { getProgress, addEvent, answerQuestions };
}
