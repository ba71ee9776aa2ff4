import fc from 'fast-check';
import { defineStrings } from './strings';

const strings = defineStrings({
  greeting: { zh: '你好，{{name}}', en: 'Hello, {{name}}' },
  questionCount: { zh: '{{count}} 题', en: '{{count}} questions', enSingular: '1 question' },
});

test('English uses the singular for a count of 1 only', () => {
  const texts = [0, 1, 2].map(count => strings.en('questionCount', { count }));
  expect(texts).toEqual(['0 questions', '1 question', '2 questions']);
});

test('a value is inserted as plain text', () => {
  fc.assert(
    fc.property(fc.string(), name => {
      expect(strings.zh('greeting', { name })).toBe(`你好，${name}`);
    }),
    { examples: [['{{name}}'], ['$&'], ['<b>']] },
  );
});
