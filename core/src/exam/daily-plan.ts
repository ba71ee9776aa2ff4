import { DAY_MS, getChinaDate, getChinaDayStartMs } from '../common/time';
import { groupByChapter } from './chapters';
import { type GetProgress, hasChangedKey, type QuestionProgress } from './progress';
import type { Question } from './question';
import { isInWrongAnswerBook } from './wrong-answer-book';

const DEFAULT_DAILY_UNSEEN_COUNT = 40;
const MIN_DAILY_UNSEEN_COUNT = 10;
const MIN_DAILY_REVIEW_LIMIT = 100;
/** The last fifth of the days before the exam is kept for reviews and mock exams. */
const LEARNING_SHARE_OF_DAYS = 0.8;

export interface DailyPlan {
  /** Questions whose key changed, then those that FSRS schedules for today or earlier. */
  due: Question[];
  /** The rest of the wrong-answer book. */
  weak: Question[];
  unseen: Question[];
  answeredTodayCount: number;
}

/** 0 on the day of the exam. Null without an exam date or after it. */
export function countDaysToExam(examDate: string | null, nowMs: number): number | null {
  if (examDate === null) return null;
  const dayCount = (Date.parse(examDate) - Date.parse(getChinaDate(nowMs))) / DAY_MS;
  return dayCount < 0 ? null : dayCount;
}

/** Takes from each chapter in proportion to its size, keeping each chapter's own order. */
function takeAcrossChapters(questions: Question[], count: number): Question[] {
  const chapters = [...groupByChapter(questions).values()];
  let cumulativeSize = 0;
  let takenCount = 0;
  return chapters.flatMap(chapterQuestions => {
    cumulativeSize += chapterQuestions.length;
    const takeCount = Math.round((count * cumulativeSize) / questions.length) - takenCount;
    takenCount += takeCount;
    return chapterQuestions.slice(0, takeCount);
  });
}

function getDueMs({ memory }: QuestionProgress, dayEndMs: number): number {
  // A review dated in the future came from a wrong clock, so its schedule is void.
  return memory && memory.reviewMs < dayEndMs ? memory.dueMs : 0;
}

function classifyQuestions(
  questions: readonly Question[],
  getProgress: GetProgress,
  nowMs: number,
) {
  const dayStartMs = getChinaDayStartMs(getChinaDate(nowMs));
  const dayEndMs = dayStartMs + DAY_MS;
  const isToday = (timeMs: number) => timeMs >= dayStartMs && timeMs < dayEndMs;
  const changed: Question[] = [];
  const due: { question: Question; dueMs: number }[] = [];
  const weak: Question[] = [];
  const unseen: Question[] = [];
  let learntCount = 0;
  let reviewedCount = 0;
  for (const question of questions) {
    const progress = getProgress(question.id);
    const dueMs = getDueMs(progress, dayEndMs);
    if (hasChangedKey(question, progress)) changed.push(question);
    else if (progress.answerCount === 0) unseen.push(question);
    else if (isToday(progress.firstAnswerMs)) learntCount += 1;
    else if (isToday(progress.lastAnswerMs)) reviewedCount += 1;
    else if (dueMs < dayEndMs) due.push({ question, dueMs });
    else if (isInWrongAnswerBook(progress)) weak.push(question);
  }
  due.sort((left, right) => left.dueMs - right.dueMs);
  return { changed, due, weak, unseen, learntCount, reviewedCount };
}

/** What is left to do today. Answers given in any mode count towards it. */
export function createDailyPlan(
  questions: readonly Question[],
  getProgress: GetProgress,
  examDate: string | null,
  nowMs: number,
): DailyPlan {
  const { changed, due, weak, unseen, learntCount, reviewedCount } = classifyQuestions(
    questions,
    getProgress,
    nowMs,
  );
  let unseenLimit = DEFAULT_DAILY_UNSEEN_COUNT;
  let reviewLimit = MIN_DAILY_REVIEW_LIMIT;
  const daysToExam = countDaysToExam(examDate, nowMs);
  if (daysToExam !== null) {
    const dayCount = Math.max(1, Math.floor(daysToExam * LEARNING_SHARE_OF_DAYS));
    unseenLimit = Math.max(
      MIN_DAILY_UNSEEN_COUNT,
      Math.ceil((unseen.length + learntCount) / dayCount),
    );
    reviewLimit = Math.max(
      reviewLimit,
      Math.ceil((due.length + weak.length + reviewedCount) / dayCount),
    );
  }

  const reviewCount = Math.max(0, reviewLimit - reviewedCount);
  const dueToday = due.slice(0, reviewCount).map(({ question }) => question);
  return {
    due: [...changed, ...dueToday],
    weak: weak.slice(0, reviewCount - dueToday.length),
    unseen: takeAcrossChapters(unseen, Math.max(0, unseenLimit - learntCount)),
    answeredTodayCount: learntCount + reviewedCount,
  };
}

export function listPlanQuestions({ due, weak, unseen }: DailyPlan): Question[] {
  return [...due, ...weak, ...unseen];
}
