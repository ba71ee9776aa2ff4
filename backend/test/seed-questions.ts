import { randomUUID } from 'node:crypto';
import { createQuestionInput } from '../../core/test/exam-factories';
import { saveQuestions } from '../src/exam/save-questions';

/** Publishes `count` questions whose correct selection is `[0]`. */
export function seedQuestions(dataSource, count: number) {
  const content = createQuestionInput();
  const writes = Array.from({ length: count }, () => ({ id: randomUUID(), content }));
  return dataSource.transaction(manager => saveQuestions(manager, writes));
}
