import { randomUUID } from 'node:crypto';
import { createQuestionInput } from '../../core/test/exam-factories';
import { saveQuestions } from '../src/exam/save-questions';

/** Publishes `count` questions whose correct selection is `[0]`. */
export function seedQuestions(dataSource, count: number) {
  const content = createQuestionInput();
  const writes = Array.from({ length: count }, () => ({ id: randomUUID(), content }));
  return dataSource.transaction(manager => saveQuestions(manager, writes));
}

/** Saves one question and returns its new revision, or undefined if it is unchanged. */
export async function saveQuestion(dataSource, id: string, overrides = {}) {
  const writes = [{ id, content: createQuestionInput(overrides) }];
  const [question] = await dataSource.transaction(manager => saveQuestions(manager, writes));
  return question;
}
