import { expect, test } from 'vitest';
import { createQuestionInput } from '../../test/exam-factories';
import { questionInputSchema } from './question';

test.each([
  [{ answer: [] }, 'answer'],
  [{ answer: [3] }, 'answer'],
  [{ answer: [0, 1] }, 'answer'],
  [{ type: 'judge' }, 'options'],
  [{ categories: [] }, 'categories'],
  [{ en: { stem: 'Ceiling?', options: ['120 m'] } }, 'en.options'],
])('a question with %j is refused at %s', (overrides, expectedPath) => {
  const { error } = questionInputSchema.safeParse({ ...createQuestionInput(), ...overrides });
  expect(error.issues.map(issue => issue.path.join('.'))).toEqual([expectedPath]);
});

test('a key is stored sorted and without repeats', () => {
  expect(createQuestionInput({ type: 'multi', answer: [2, 0, 2] }).answer).toEqual([0, 2]);
});
