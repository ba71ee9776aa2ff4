import { type GetProgress, hasChangedKey } from './progress';
import type { Question } from './question';
import { isInWrongAnswerBook } from './wrong-answer-book';

export interface Mastery {
  questionCount: number;
  answeredCount: number;
  /** Answered, out of the wrong-answer book, and with the key unchanged since. */
  masteredCount: number;
  /** In the wrong-answer book. */
  wrongCount: number;
  bookmarkCount: number;
  changedKeyCount: number;
}

export function getMastery(questions: readonly Question[], getProgress: GetProgress): Mastery {
  const mastery: Mastery = {
    questionCount: questions.length,
    answeredCount: 0,
    masteredCount: 0,
    wrongCount: 0,
    bookmarkCount: 0,
    changedKeyCount: 0,
  };
  for (const question of questions) {
    const progress = getProgress(question.id);
    const isAnswered = progress.answerCount > 0;
    const isWrong = isInWrongAnswerBook(progress);
    const isKeyChanged = hasChangedKey(question, progress);
    if (isAnswered) mastery.answeredCount += 1;
    if (isAnswered && !isWrong && !isKeyChanged) mastery.masteredCount += 1;
    if (isWrong) mastery.wrongCount += 1;
    if (isKeyChanged) mastery.changedKeyCount += 1;
    if (progress.isBookmarked) mastery.bookmarkCount += 1;
  }
  return mastery;
}
