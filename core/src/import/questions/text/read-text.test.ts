import fc from 'fast-check';
import { describe, expect, test } from 'vitest';
import {
  listMessages,
  listQuestions,
  parseTable,
  parseText,
} from '../../../../test/import-sources';

const readQuestions = text => listQuestions(parseText(text));
const listOutcomes = text => parseText(text).map(entry => [entry.line, entry.outcome]);

const PRESSURE = { stem: '气压的单位是什么？', options: ['百帕', '毫安', '赫兹'], answer: [0] };
const CURRENT = { stem: '电流的单位是什么？', options: ['伏特', '安培'], answer: [1] };
const PRESSURE_TEXT = '1.气压的单位是什么？\nA.百帕\nB.毫安\nC.赫兹';
const CURRENT_TEXT = '2.电流的单位是什么？\nA.伏特\nB.安培\n答案：B';

test.each([
  ['everything on one line', '1.气压的单位是什么？A.百帕B.毫安C.赫兹 答案：A'],
  ['lower-case labels', '1) 气压的单位是什么？\na) 百帕\nb) 毫安\nc) 赫兹\nAnswer: a'],
  ['full-width labels', '１．气压的单位是什么？\nＡ．百帕\nＢ．毫安\nＣ．赫兹\n【答案】Ａ'],
  ['labels without punctuation', '1.气压的单位是什么？\nA 百帕\nB 毫安\nC赫兹\n答案 A'],
  ['a number on its own line', '第1题\n气压的单位是什么？\nA.百帕\nB.毫安\nC.赫兹\n答案：A'],
  [
    'a type tag above the stem',
    '1.【单选题】\n题目：气压的单位是什么？\nA.百帕 B.毫安 C.赫兹\n答案：A',
  ],
  ['no number', '气压的单位是什么？\nA.百帕\nB.毫安\nC.赫兹\n答案：A'],
  ['the answer after its label’s line', `${PRESSURE_TEXT}\n正确答案：\nA`],
  ['the candidate’s answer too', `${PRESSURE_TEXT}\n我的答案：B 正确答案：A`],
  ['both answers after their labels', `${PRESSURE_TEXT}\n我的答案：\nB\n正确答案：\nA`],
  ['the answer with its text', `${PRESSURE_TEXT}\n答案：A.百帕`],
  ['the answer above the options', '1.气压的单位是什么？\n答案：A\nA.百帕\nB.毫安\nC.赫兹'],
  ['a marked option', '1.气压的单位是什么？\nA.百帕(正确答案)\nB.毫安\nC.赫兹'],
  [
    'Kangxi radicals and stray bold marks',
    '1.⽓压的**单位是什么？\nA.百帕\nB.毫安\nC.赫兹\n答案：**A',
  ],
])('reads a question with %s', (_, text) => {
  expect(readQuestions(`${text}\n${CURRENT_TEXT}`)).toMatchObject([PRESSURE, CURRENT]);
});

test('reads options labelled true. and false.', () => {
  expect(readQuestions('1.并联使电压加倍。\ntrue.正确\nfalse.错误\n答案：false')).toMatchObject([
    { type: 'judge', stem: '并联使电压加倍。', answer: [1] },
  ]);
});

test('follows the words when false is option A', () => {
  expect(readQuestions('1.并联使电压加倍。\nA.错 B.对\n答案：A')[0].answer).toEqual([1]);
});

test('reads the answer list at the end of a paper', () => {
  const text = `${PRESSURE_TEXT}\n2.电流的单位是什么？\nA.伏特\nB.安培\n参考答案\n1-2 AB`;
  expect(readQuestions(text)).toMatchObject([PRESSURE, CURRENT]);
});

test('does not pair an answer list with numbers that it cannot tell apart', () => {
  const text = `${PRESSURE_TEXT}\n1.电流的单位是什么？\nA.伏特\nB.安培\n答案\n1.B`;
  expect(readQuestions(text)).toEqual([]);
});

test('reads answers from a column beside pasted text', () => {
  const rows = [['初级', '答案'], ['1、气压的单位是什么？', 'a'], ['(A)百帕 (B)毫安 (C)赫兹']];
  expect(listQuestions(parseTable(rows))).toMatchObject([PRESSURE]);
});

test('takes the chapter from a heading', () => {
  expect(readQuestions(`第三章 航空气象\n${PRESSURE_TEXT}\n答案：A`)[0].chapter).toBe('weather');
});

describe('text that only looks like structure', () => {
  test('letters in a stem or an option are not labels', () => {
    const text = '1.A、B两点间哪些空域受管制？\nA.A类\nB.A、B、C类\nC.都不是\n答案：B';
    expect(readQuestions(text)).toMatchObject([
      { stem: 'A、B两点间哪些空域受管制？', options: ['A类', 'A、B、C类', '都不是'] },
    ]);
  });

  test('a unit in brackets is not an answer', () => {
    expect(readQuestions('1.电流（A）用什么测量？\nA.电压表\nB.电流表\n答案：B')).toMatchObject([
      { stem: '电流（A）用什么测量？', answer: [1] },
    ]);
  });

  test('a wrapped line that ends in 对 is not an answered statement', () => {
    expect(
      readQuestions('1.气块正在上升。对\n它而言气温怎样变？\nA.升高\nB.降低\n答案：B'),
    ).toMatchObject([{ stem: '气块正在上升。对它而言气温怎样变？', answer: [1] }]);
  });

  test('a stem wraps after its inline answer', () => {
    expect(readQuestions('1.气温会（B），如果\n气块上升。\nA.升高\nB.降低')).toMatchObject([
      { stem: '气温会（ ），如果气块上升。', answer: [1] },
    ]);
  });

  test('a stem may start with a number', () => {
    const text = `${PRESSURE_TEXT}\n答案：A\n2.5.8GHz常用于图传。\n答案：对`;
    expect(readQuestions(text)[1].stem).toBe('5.8GHz常用于图传。');
  });

  test('a numbered list stays in its explanation', () => {
    const text = `${PRESSURE_TEXT}\n答案：A\n解析：1.毫安是电流\n2.赫兹是频率\n${CURRENT_TEXT}`;
    expect(readQuestions(text)).toMatchObject([
      { explanation: '1.毫安是电流\n2.赫兹是频率' },
      CURRENT,
    ]);
  });

  test('a discussion of the options stays in its explanation', () => {
    const explanation = '逐项来看：\nA.是气压单位\nB.是电流单位';
    const text = `${PRESSURE_TEXT}\n答案：A\n解析：\n${explanation}\n${CURRENT_TEXT}`;
    expect(readQuestions(text)).toMatchObject([{ ...PRESSURE, explanation }, CURRENT]);
  });

  test('numbered statements stay in their stem', () => {
    expect(readQuestions('7.哪些要检查？\n1.电池\n2.桨叶\nA.仅1\nB.1和2\n答案：B')).toMatchObject([
      { stem: '哪些要检查？\n1.电池\n2.桨叶' },
    ]);
  });

  test('a running page header is taken out of an option', () => {
    const header = '秋季班理论考试题库';
    const text = `${header}\n${PRESSURE_TEXT}\n${header}\n答案：A\n${header}\n${CURRENT_TEXT}`;
    expect(readQuestions(text)).toMatchObject([PRESSURE, CURRENT]);
  });
});

describe('a malformed question', () => {
  test.each([
    ['no answer', PRESSURE_TEXT, 'There is no answer'],
    ['two answers', `${PRESSURE_TEXT}\n答案：A\n答案：B`, 'The answers disagree: "A", "B"'],
    [
      'another answer in its stem',
      '1.单位是（B）\nA.百帕\nB.毫安\n答案：A',
      'The answers disagree',
    ],
    [
      'a letter and another option’s text',
      `${PRESSURE_TEXT}\n答案：A.毫安`,
      'is not among the options',
    ],
    ['alternative answers', `${PRESSURE_TEXT}\n答案：A 或 B`, 'is not among the options'],
    ['a repeated label', '1.单位是？\nA.百帕\nB.毫安\nB.赫兹\n答案：B', 'An option letter is'],
    ['a picture', '1.图中是什么？![](a.png)\nA.电机\nB.电调\n答案：A', 'has a picture'],
  ])('with %s is refused with the cause', (_, text, expectedMessage) => {
    expect(listMessages(parseText(`${text}\n${CURRENT_TEXT}`))).toEqual([
      [1, 'refused', expect.stringContaining(expectedMessage)],
    ]);
  });

  test('does not take the answer of the next one', () => {
    expect(listOutcomes('1并联使电压加倍。\n2串联使电压加倍。\n答案：对')).toEqual([
      [1, 'refused'],
      [2, 'added'],
    ]);
  });

  test('without a number is not merged into the previous explanation', () => {
    expect(
      listOutcomes('串联使电压加倍。\n答案：对\n解析：电压相加。\n\n并联使电压加倍。'),
    ).toEqual([
      [1, 'added'],
      [5, 'refused'],
    ]);
  });

  test('without a stem does not affect the previous question', () => {
    expect(listOutcomes(`${PRESSURE_TEXT}\n答案：A\n\nA.伏特\nB.安培\n答案：B`)).toEqual([
      [1, 'added'],
      [7, 'refused'],
    ]);
  });
});

test('every combination of layout conventions gives the same questions', () => {
  const phrase = fc.string({
    unit: fc.constantFrom(...'电池桨叶航向气压高度'),
    minLength: 3,
    maxLength: 12,
  });
  const question = fc
    .tuple(phrase, fc.uniqueArray(phrase, { minLength: 2, maxLength: 6 }), fc.nat())
    .map(([stem, options, seed]) => ({ stem, options, answer: [seed % options.length] }));
  const layout = fc.record({
    number: fc.constantFrom('#.', '#、', '#', '（#）', '第#题 ', ''),
    label: fc.constantFrom('#.', '#、', '(#)', '#：', '#． '),
    optionSeparator: fc.constantFrom('\n', '  ', '\t'),
    answerLabel: fc.constantFrom('答案：', '【正确答案】', '参考答案:\n', '我的答案：A 正确答案：'),
    explanation: fc.constantFrom('', '\n解析：见教材。'),
    questionSeparator: fc.constantFrom('\n', '\n\n', '\n-----\n', '\n第 1 页\n'),
  });
  const bank = fc.uniqueArray(question, { minLength: 2, selector: ({ stem }) => stem });
  fc.assert(
    fc.property(bank, layout, (questions, conventions) => {
      const blocks = questions.map(({ stem, options, answer }, index) =>
        [
          conventions.number.replace('#', index + 1) + stem,
          options
            .map(
              (text, optionIndex) => conventions.label.replace('#', 'ABCDEF'[optionIndex]) + text,
            )
            .join(conventions.optionSeparator),
          conventions.answerLabel + 'ABCDEF'[answer[0]] + conventions.explanation,
        ].join('\n'),
      );
      expect(readQuestions(blocks.join(conventions.questionSeparator))).toMatchObject(questions);
    }),
  );
});
