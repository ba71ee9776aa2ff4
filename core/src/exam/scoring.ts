import type { Question } from './question';

/** Every question type is scored by exact match: a multiple choice earns no partial credit. */
export function isCorrectSelection(
  { answer }: Pick<Question, 'answer'>,
  selection: readonly number[],
): boolean {
  return selection.length === answer.length && answer.every(index => selection.includes(index));
}

/** The fewest correct answers whose unrounded percentage reaches `passScore`. */
export function countRequiredAnswers(questionCount: number, passScore: number): number {
  return Math.ceil((passScore * questionCount) / 100);
}

export function scorePaper(
  questions: Pick<Question, 'answer'>[],
  answers: number[][],
  passScore: number,
) {
  const verdicts = questions.map((question, index) =>
    isCorrectSelection(question, answers[index] ?? []),
  );
  const correctCount = verdicts.filter(Boolean).length;
  return {
    verdicts,
    // Rounded down, so a failed paper never shows the pass score.
    score: Math.floor((correctCount * 100) / questions.length),
    passed: correctCount >= countRequiredAnswers(questions.length, passScore),
  };
}
