import { OPTION_LETTERS } from '../../exam/question';
import { type Column, createHeaderMatcher, type Header } from '../table';

function createOptionColumn(letter: string): Column {
  const index = OPTION_LETTERS.indexOf(letter);
  const prefixes = [
    '选项',
    '备选项',
    '备选答案',
    '答案',
    'option',
    'opt',
    'choice',
    'item',
    'answer',
  ];
  const suffixes = [letter, String(index + 1), '一二三四五六七八'.charAt(index)];
  return {
    title: { zh: `选项${letter}`, en: `Option ${letter}` },
    aliases: [
      `${letter}选项`,
      `${letter}项`,
      letter,
      ...prefixes.flatMap(prefix => suffixes.map(suffix => prefix + suffix)),
    ],
  };
}

const columns = {
  type: {
    title: { zh: '题型', en: 'Question type' },
    hint: { zh: '单选、多选或判断', en: 'single / multiple / true or false' },
    aliases: ['题目类型', '试题类型', '试题题型', '类型', 'qtype'],
  },
  stem: {
    title: { zh: '题干', en: 'Question' },
    aliases: [
      '试题题干',
      '题干内容',
      '题目内容',
      '试题内容',
      '题目名称',
      '题目描述',
      '试题题目',
      '题目',
      '試題',
      '題目',
      '试题',
      '问题',
      'questiontext',
      '标题',
      'title',
      'content',
      'text',
      'q',
    ],
  },
  optionA: createOptionColumn('A'),
  optionB: createOptionColumn('B'),
  optionC: createOptionColumn('C'),
  optionD: createOptionColumn('D'),
  optionE: createOptionColumn('E'),
  optionF: createOptionColumn('F'),
  optionG: createOptionColumn('G'),
  optionH: createOptionColumn('H'),
  options: {
    title: { zh: '选项', en: 'Options' },
    aliases: [
      '试题选项',
      '题目选项',
      '选项内容',
      '备选项',
      '可选项',
      '备选答案',
      'choices',
      'opts',
      'option',
    ],
  },
  answer: {
    title: { zh: '正确答案', en: 'Correct answer' },
    hint: { zh: '如 B、ABD、对、错', en: 'such as B / ABD / True' },
    aliases: [
      '标准答案',
      '参考答案',
      '正确选项',
      '试题答案',
      '题目答案',
      '答案',
      'rightanswer',
      'correctoption',
      'correctanswers',
      'correct',
      'answerindex',
      'correctindex',
      'answers',
      'ans',
      'key',
    ],
  },
  explanation: {
    title: { zh: '解析', en: 'Explanation' },
    hint: { zh: '选填', en: 'optional' },
    aliases: ['答案解析', '试题解析', '题目解析', '详解', '解释', 'analysis', 'explain'],
  },
  chapter: {
    title: { zh: '章节', en: 'Chapter' },
    hint: { zh: '选填，如 航空气象', en: 'optional / such as Weather' },
    aliases: ['所属章节', '章节名称', '科目', '模块', 'section', 'subject'],
  },
  categories: {
    title: { zh: '执照类别', en: 'Licence categories' },
    hint: { zh: '选填，如 多旋翼视距内', en: 'optional / such as Multirotor VLOS' },
    aliases: ['适用类别', '机型', '类别', '分类', 'category'],
  },
  yearTag: { title: { zh: '年份', en: 'Year' } },
  status: { title: { zh: '发布状态', en: 'Publication status' } },
  source: { title: { zh: '出处', en: 'Source' }, aliases: ['依据', '来源'] },
  topic: { title: { zh: '大纲条目', en: 'Syllabus topic' } },
  keyPointId: { title: { zh: '飞手册考点', en: 'Hoverbook key point' } },
  figureId: { title: { zh: '飞手册插图', en: 'Hoverbook figure' } },
  isScenario: { title: { zh: '情景题', en: 'Scenario question' } },
  picture: {
    title: { zh: '图片', en: 'Picture' },
    aliases: ['题目图片', 'image', 'imageurl', 'img'],
  },
  enStem: { title: { zh: '英文题干', en: 'English question' } },
  enOptions: { title: { zh: '英文选项', en: 'English options' } },
  enExplanation: { title: { zh: '英文解析', en: 'English explanation' } },
  enSource: { title: { zh: '英文出处', en: 'English source' } },
  hoverbookId: { title: { zh: '飞手册编号', en: 'Hoverbook ID' } },
};

export type QuestionField = keyof typeof columns;
export const QUESTION_COLUMNS: Record<QuestionField, Column> = columns;

export const OPTION_FIELDS = [
  'optionA',
  'optionB',
  'optionC',
  'optionD',
  'optionE',
  'optionF',
  'optionG',
  'optionH',
] as const;

export const matchQuestionFields = createHeaderMatcher(QUESTION_COLUMNS);

export function parseQuestionHeader(cells: string[]): Header<QuestionField> | undefined {
  if (cells.length < 2) return undefined;
  const header = matchQuestionFields(cells);
  const hasAnswerOrOptions = (['answer', 'options', 'optionA'] as const).some(field =>
    header.includes(field),
  );
  if (!header.includes('stem') || !hasAnswerOrOptions) return undefined;

  // A title merged across the option columns is in the first of them only.
  for (let index = 1; index < cells.length; index += 1) {
    if (header[index - 1] === 'options' && !cells[index]?.trim()) header[index] = 'options';
  }
  return header;
}
