import { isCorrectSelection } from '@hoverbook/core/exam/scoring';
import type { ShownQuestion } from './QuestionView';

export function getOutcome(question: Pick<ShownQuestion, 'answer'>, selection: number[] | null) {
  if (!selection?.length) return 'blank';
  return isCorrectSelection(question, selection) ? 'correct' : 'wrong';
}
