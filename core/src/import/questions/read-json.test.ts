import { expect, test } from 'vitest';
import { listMessages, listQuestions, parseJson } from '../../../test/import-sources';

const createItems = answers =>
  answers.map((answer, index) => ({
    question: `第${index}问`,
    options: ['甲', '乙', '丙'],
    answer,
  }));
const readAnswers = json => listQuestions(parseJson(json)).map(question => question.answer);

test('numeric answers count from 0 when one of them is 0', () => {
  expect(readAnswers(createItems([0, 2]))).toEqual([[0], [2]]);
});

test('numeric answers count from 1 when one of them is the number of options', () => {
  expect(readAnswers(createItems([3, 2]))).toEqual([[2], [1]]);
});

test('numeric answers that fit both ways are refused', () => {
  expect(listMessages(parseJson(createItems([1])))).toEqual([
    [1, 'refused', expect.stringContaining('from 0 or from 1')],
  ]);
});

test('one numeric answer among letters is refused', () => {
  expect(parseJson(createItems(['A', 'B', 3])).map(entry => entry.outcome)).toEqual([
    'added',
    'added',
    'refused',
  ]);
});

test('options are ordered by their letters', () => {
  const json = [{ 题目: '单位是？', 选项: { B: '百帕', A: '毫安' }, 答案: 'B' }];
  expect(listQuestions(parseJson(json))).toMatchObject([
    { options: ['毫安', '百帕'], answer: [1] },
  ]);
});

test('an option may carry the answer as a flag', () => {
  expect(
    readAnswers([
      { title: '单位是？', choices: [{ text: '毫安' }, { text: '百帕', correct: true }] },
    ]),
  ).toEqual([[1]]);
});

test('a group’s name gives the chapter', () => {
  const json = { chapters: [{ name: '气象', questions: createItems(['A']) }] };
  expect(listQuestions(parseJson(json))[0].chapter).toBe('weather');
});

test('a malformed item among questions is refused, not dropped', () => {
  const entries = parseJson([...createItems(['A']), { question: '没有答案' }, null]);
  expect(entries.map(entry => entry.outcome)).toEqual(['added', 'refused', 'refused']);
});
