import fc from 'fast-check';
import { expect, test } from 'vitest';
import { createQuestionInput } from '../../test/exam-factories';
import { JUDGE_OPTIONS } from '../exam/question';
import { toggleAnswer } from '../exam/selection';
import {
  convertAnswer,
  createQuestionFormValues,
  questionFormSchema,
  rearrangeOptions,
} from './question-form';

const JUDGE_FIELDS = { type: 'judge', options: JUDGE_OPTIONS.zh };

test.each([
  ['an untranslated question', {}],
  ['a translated question', { en: { stem: 'Stem', options: ['120 m', '150 m', '500 m'] } }],
  ['an untranslated true/false question', JUDGE_FIELDS],
  [
    'a translated true/false question',
    { ...JUDGE_FIELDS, en: { stem: 'Stem', options: JUDGE_OPTIONS.en } },
  ],
])('%s passes through the form unchanged', (_, fields) => {
  const input = createQuestionInput(fields);
  expect(questionFormSchema.parse(createQuestionFormValues(input))).toEqual(input);
});

test('a partial translation is refused at each missing field', () => {
  const values = createQuestionFormValues(createQuestionInput());
  values.en.options = ['120 m', '', '500 m'];
  const paths = questionFormSchema.safeParse(values).error.issues.map(({ path }) => path.join('.'));
  expect(paths).toEqual(['en.stem', 'en.options.1']);
});

test.each([
  [[1], 'single', 'multi', [1]],
  [[0, 1], 'multi', 'single', []],
  [[1], 'single', 'judge', []],
  [[0], 'judge', 'single', []],
])('answer %j changed from %s to %s becomes %j', (answer, from, to, expected) => {
  expect(convertAnswer(answer, from, to)).toEqual(expected);
});

test.each([
  ['single', [0], 2, [2]],
  ['multi', [0], 2, [0, 2]],
  ['multi', [0, 2], 0, [2]],
])(
  'on a %s question with answer %j, marking option %i gives %j',
  (type, answer, index, expected) => {
    expect(toggleAnswer(type, answer, index)).toEqual(expected);
  },
);

test('rearranging options keeps the answer on the same texts', () => {
  const options = ['甲', '乙', '丙', '丁'];
  const answerArbitrary = fc.subarray([0, 1, 2, 3]);
  fc.assert(
    fc.property(answerArbitrary, fc.shuffledSubarray([0, 1, 2, 3, 4]), (answer, sourceIndexes) => {
      const result = rearrangeOptions({ options, translations: options, answer }, sourceIndexes);
      const keptAnswer = answer.filter(index => sourceIndexes.includes(index));
      const expectedTexts = keptAnswer.map(index => options[index]);
      expect(result.answer.map(index => result.options[index])).toEqual(expectedTexts);
      expect(result.translations).toEqual(result.options);
    }),
  );
});
