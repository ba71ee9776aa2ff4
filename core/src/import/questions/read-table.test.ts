import { expect, test } from 'vitest';
import { createSheet, listMessages, listQuestions, parseTable } from '../../../test/import-sources';
import { createTemplateHeader } from '../templates';
import { parseQuestions } from './parse-questions';

const STEM = '气压的单位是什么？';
const EXPECTED = { type: 'single', stem: STEM, options: ['毫安', '百帕'], answer: [1] };
const HEADER = ['题干', 'A', 'B', '答案'];

const readQuestions = rows => listQuestions(parseTable(rows));

test.each([
  ['English titles', ['QUESTION', 'option_a', 'Option B', 'Answer'], [STEM, '毫安', '百帕', 'b']],
  [
    'remarks in titles',
    ['*题干（必填）', '选项 A', '选项 B', '答案\n(A-H)'],
    [STEM, '毫安', '百帕', 'B'],
  ],
  ['a JSON array of options', ['题目', '选项', '答案'], [STEM, '["毫安","百帕"]', 'B']],
  ['labelled options in one cell', ['题目', '选项', '答案'], [STEM, 'A.毫安|B.百帕', 'B']],
  ['one title over the options', ['题目', '选项', '', '答案'], [STEM, '毫安', '百帕', 'B']],
  ['options in the stem’s cell', ['题目', '答案'], [`${STEM}\nA.毫安\nB.百帕`, 'B']],
  ['numbers and labels in the cells', HEADER, [`12、${STEM}`, 'A. 毫安', 'B. 百帕', 'B']],
  ['the answer as text', HEADER, [STEM, '毫安', '百帕', '百帕']],
  [
    'the candidate’s answer too',
    ['题干', 'A', 'B', '我的答案', '正确答案'],
    [STEM, '毫安', '百帕', 'A', 'B'],
  ],
])('reads a table with %s', (_, header, row) => {
  expect(readQuestions([header, row])).toMatchObject([EXPECTED]);
});

test('F is the sixth option, not "false"', () => {
  const rows = [
    ['题干', ...'ABCDEF', '答案'],
    [STEM, '否', '是', '丙', '丁', '戊', '己', 'F'],
  ];
  expect(readQuestions(rows)[0].answer).toEqual([5]);
});

test('reads sheets of different layouts', () => {
  const sheets = [
    createSheet([HEADER, [STEM, '毫安', '百帕', 'B']], '气象'),
    createSheet([['1.并联使电压加倍。（×）']], '判断题'),
  ];
  expect(parseQuestions({ sheets })).toMatchObject([
    { sheet: '气象', line: 2, question: { chapter: 'weather' } },
    { sheet: '判断题', line: 1, question: { type: 'judge', answer: [1] } },
  ]);
});

test.each(['zh', 'en'])('reads the %s template', language => {
  const row = ['单选', STEM, '毫安', '百帕', '', '', 'B', '', 'Weather', 'Multirotor VLOS'];
  expect(parseTable([createTemplateHeader('questions', language), row])).toMatchObject([
    { question: { ...EXPECTED, chapter: 'weather', categories: ['multirotor-vlos'] } },
  ]);
});

test('an unknown chapter is reported and left to the editor', () => {
  expect(
    parseTable([
      [...HEADER, '章节'],
      [STEM, '毫安', '百帕', 'B', '综合'],
    ]),
  ).toMatchObject([{ question: { chapter: undefined } }, { outcome: 'note', excerpt: '综合' }]);
});

test('columns that are not imported are named', () => {
  const [note] = parseTable([
    [...HEADER, '难度'],
    [STEM, '毫安', '百帕', 'B', '易'],
  ]);
  expect(note).toMatchObject({ line: 1, outcome: 'note', excerpt: '难度' });
});

test('an empty option before a filled one is refused', () => {
  const rows = [
    ['题干', 'A', 'B', 'C', '答案'],
    [STEM, '毫安', '', '百帕', 'C'],
  ];
  expect(listMessages(parseTable(rows))).toEqual([[2, 'refused', 'Option B is empty']]);
});

test('a repeat with shuffled options is a duplicate', () => {
  const rows = [HEADER, [STEM, '毫安', '百帕', 'B'], ['气压的单位是什么?', '百帕', '毫安', 'A']];
  expect(listMessages(parseTable(rows))).toEqual([[3, 'duplicate', 'A duplicate of line 2']]);
});

test('a repeat with another answer is refused', () => {
  const rows = [HEADER, [STEM, '毫安', '百帕', 'B'], [STEM, '毫安', '百帕', 'A']];
  expect(listMessages(parseTable(rows))).toEqual([
    [3, 'refused', expect.stringContaining('line 2 with a different answer')],
  ]);
});

test('the same stem with other options is another question', () => {
  expect(
    readQuestions([HEADER, [STEM, '毫安', '百帕', 'B'], [STEM, '伏特', '毫巴', 'B']]),
  ).toHaveLength(2);
});

test('a table without a header is refused row by row', () => {
  const rows = [
    ['判断题', '对', '反航向相差180°。'],
    ['判断题', '错', '电压不变。'],
  ];
  expect(parseTable(rows).map(entry => entry.outcome)).toEqual(['refused', 'refused']);
});
