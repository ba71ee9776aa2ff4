import { HOUR_MS } from '../common/time';
import type { Memory } from './memory';
import type { Question } from './question';
import type { AnswerEvent, DrillEvent, StudyEvent } from './study-event';

/** An answer given sooner than this after seeing the question is a repeat, not a test. */
export const MIN_TEST_INTERVAL_MS = 6 * HOUR_MS;

/** What one question's events add up to. A time or revision of 0 means never. */
export interface QuestionProgress {
  answerCount: number;
  wrongCount: number;
  correctStreak: number;
  firstAnswerMs: number;
  lastAnswerMs: number;
  lastSeenMs: number;
  /** The revision whose key the candidate learnt. */
  revision: number;
  lastWrong: Pick<AnswerEvent, 'timeMs' | 'revision' | 'selection'> | null;
  isBookmarked: boolean;
  memory: Memory | null;
}

export type GetProgress = (questionId: string) => QuestionProgress;

export const EMPTY_PROGRESS: QuestionProgress = {
  answerCount: 0,
  wrongCount: 0,
  correctStreak: 0,
  firstAnswerMs: 0,
  lastAnswerMs: 0,
  lastSeenMs: 0,
  revision: 0,
  lastWrong: null,
  isBookmarked: false,
  memory: null,
};

/** A drill's progress is kept beside the questions', under an id that no question can have. */
export function getDrillProgressId(drillKind: DrillEvent['drillKind']): string {
  return `drill:${drillKind}`;
}

export function getProgressId(event: StudyEvent): string {
  return event.kind === 'drill' ? getDrillProgressId(event.drillKind) : event.questionId;
}

/** Whether an editor has corrected the key since the candidate learnt it. */
export function hasChangedKey(question: Question, progress: QuestionProgress): boolean {
  return progress.revision > 0 && progress.revision < question.keyRevision;
}
