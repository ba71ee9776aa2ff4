import type { GetProgress, QuestionProgress } from './progress';
import type { Question } from './question';

export const CORRECT_STREAK_TO_LEAVE = 2;

export type WrongAnswerSort = 'most-missed' | 'most-recent';

export function isInWrongAnswerBook({ wrongCount, correctStreak }: QuestionProgress): boolean {
  return wrongCount > 0 && correctStreak < CORRECT_STREAK_TO_LEAVE;
}

export function listWrongAnswers(
  questions: readonly Question[],
  getProgress: GetProgress,
  sort: WrongAnswerSort,
): Question[] {
  return questions
    .map(question => ({ question, progress: getProgress(question.id) }))
    .filter(({ progress }) => isInWrongAnswerBook(progress))
    .sort(({ progress: left }, { progress: right }) => {
      const countOrder = right.wrongCount - left.wrongCount;
      const timeOrder = (right.lastWrong?.timeMs ?? 0) - (left.lastWrong?.timeMs ?? 0);
      return sort === 'most-missed' ? countOrder || timeOrder : timeOrder || countOrder;
    })
    .map(({ question }) => question);
}
