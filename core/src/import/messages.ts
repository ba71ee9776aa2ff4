import type { LocalizedText } from '../common/language';
import type { SourceLocation } from './source';
import { truncateText } from './text';

const MAX_QUOTED_LENGTH = 30;

const quoteChinese = (value: string) => `“${truncateText(value, MAX_QUOTED_LENGTH)}”`;
const quoteEnglish = (value: string) => `"${truncateText(value, MAX_QUOTED_LENGTH)}"`;

function formatLocation({ line, sheet }: SourceLocation): LocalizedText {
  return sheet
    ? { zh: `${quoteChinese(sheet)}第 ${line} 行`, en: `line ${line} of ${quoteEnglish(sheet)}` }
    : { zh: `第 ${line} 行`, en: `line ${line}` };
}

/** Why one record is skipped or refused, or what a note reports. */
export const entryMessages = {
  unsupportedType: (type: string) => ({
    zh: `不支持题型${quoteChinese(type)}，只能导入单选、多选和判断题`,
    en: `The type ${quoteEnglish(type)} is not supported. Use single choice, multiple choice or true/false`,
  }),
  noHeader: {
    zh: '表格缺少“题干”和“答案”表头',
    en: 'The table has no header with both a Question and an Answer column',
  },
  noStem: { zh: '没有题干', en: 'The question has no text' },
  noOptions: { zh: '没有找到至少两个选项', en: 'Fewer than two options were found' },
  emptyOption: (letter: string) => ({ zh: `选项 ${letter} 为空`, en: `Option ${letter} is empty` }),
  disorderedOptions: {
    zh: '选项字母有缺漏、重复或顺序错误',
    en: 'An option letter is missing, repeated or out of order',
  },
  noAnswer: { zh: '没有答案', en: 'There is no answer' },
  answerNotAnOption: (answer: string) => ({
    zh: `答案${quoteChinese(answer)}不在选项之中`,
    en: `The answer ${quoteEnglish(answer)} is not among the options`,
  }),
  ambiguousNumber: (answer: string) => ({
    zh: `无法确定数字答案${quoteChinese(answer)}指哪一项，请改用字母或“对”“错”`,
    en: `The answer ${quoteEnglish(answer)} could count from 0 or from 1. Use letters, or True and False`,
  }),
  conflictingAnswers: (answers: string[]) => ({
    zh: `给出了不一致的答案：${answers.map(quoteChinese).join('、')}`,
    en: `The answers disagree: ${answers.map(quoteEnglish).join(', ')}`,
  }),
  severalAnswers: {
    zh: '单选题或判断题却有多个答案',
    en: 'A single-choice or true/false question has more than one answer',
  },
  notTrueOrFalse: {
    zh: '判断题的选项应为“正确”和“错误”',
    en: 'A true/false question has options other than true and false',
  },
  hasObject: {
    zh: '题干或选项含有图片或公式，无法导入',
    en: 'The question or an option has a picture or an equation, which cannot be imported',
  },
  damagedText: {
    zh: '含有乱码，请将文件另存为 UTF-8 或 xlsx',
    en: 'Some characters are unreadable. Save the file as UTF-8 or xlsx',
  },
  extraCells: {
    zh: '单元格比表头多，含分隔符的内容需要加引号',
    en: 'The row has more cells than the header. Put quotation marks around text that contains the separator',
  },
  repeatedInFile: (location: SourceLocation) => ({
    zh: `与${formatLocation(location).zh}重复`,
    en: `A duplicate of ${formatLocation(location).en}`,
  }),
  conflictInFile: (location: SourceLocation) => ({
    zh: `与${formatLocation(location).zh}题目相同但答案不同，请核对两处`,
    en: `The same question as ${formatLocation(location).en} with a different answer. Check both`,
  }),
  alreadyInBank: { zh: '题库中已有此题', en: 'Already in the bank' },
  conflictInBank: {
    zh: '题库中已有此题但答案不同，保留题库中的答案',
    en: 'Already in the bank with a different answer, which is kept',
  },
  idInUse: {
    zh: '该编号的题目已存在且内容不同。请在应用内修改，或清空编号作为新题导入',
    en: 'A question with this ID exists and reads differently. Edit it in the app, or clear the ID to add a new one',
  },
  outdatedLaw: (rule: LocalizedText) => ({
    zh: `此题依据旧规。现行规定：${rule.zh}`,
    en: `This teaches an outdated rule. Today: ${rule.en}`,
  }),

  alreadyInDirectory: {
    zh: '名录中已有同名同址的网点，保持不变',
    en: 'A place with this name and address is already listed, and is kept as it is',
  },
  noPlaceKind: {
    zh: '未注明类型。请添加“类型”列，或在导入前选择类型',
    en: 'The row has no kind. Add a Kind column, or choose a kind for the import',
  },
  unknownValue: (column: LocalizedText, value: string) => ({
    zh: `${column.zh}：无法识别${quoteChinese(value)}`,
    en: `${column.en}: ${quoteEnglish(value)} is not recognised`,
  }),
  damagedPhone: (phone: string) => ({
    zh: `电话${quoteChinese(phone)}像是被表格当作数字而丢了位数，请把该列设为文本后重填`,
    en: `The phone ${quoteEnglish(phone)} seems to have lost digits as a spreadsheet number. Format the column as text and type it again`,
  }),

  ignoredText: { zh: '这段文字未导入', en: 'This text is not imported' },
  ignoredColumns: { zh: '这些列未导入', en: 'These columns are not imported' },
  ignoredObject: {
    zh: '解析中的图片或公式未导入',
    en: 'A picture or an equation in the explanation is not imported',
  },
  ignoredBrand: (name: string) => ({
    zh: `品牌${quoteChinese(name)}不在机型库中，未关联`,
    en: `The brand ${quoteEnglish(name)} is not in the catalog and is left out`,
  }),
  unknownChapter: {
    zh: '无法对应到章节，相关题目将归入所选章节',
    en: 'This matches no chapter, so its questions go to the chosen one',
  },
  unknownCategories: {
    zh: '无法对应到执照类别，相关题目将归入所选类别',
    en: 'This matches no licence category, so its questions go to the chosen ones',
  },
  letterAsTruth: {
    zh: '判断题没有选项，按 A 为正确、B 为错误读取',
    en: 'This true/false question has no options. A is read as true and B as false',
  },
  letterInStem: (letters: string) => ({
    zh: `题干括号中的${quoteChinese(letters)}与答案不同，已按原文保留，请核对`,
    en: `The bracketed ${quoteEnglish(letters)} in the question differs from the answer and is kept as text. Check it`,
  }),
};
