import { CHAPTER_NAMES } from '../../exam/chapters';
import { OPTION_LETTERS, type Question, QUESTION_TYPE_NAMES } from '../../exam/question';
import { formatCategories } from '../licence-names';
import { OPTION_FIELDS, QUESTION_COLUMNS, type QuestionField } from './columns';

type ExportColumn = [QuestionField, (question: Question) => string | null | undefined];

const EXPORT_COLUMNS: ExportColumn[] = [
  ['type', ({ type }) => QUESTION_TYPE_NAMES[type].zh],
  ['stem', ({ stem }) => stem],
  ...OPTION_FIELDS.map((field, index): ExportColumn => [field, ({ options }) => options[index]]),
  ['answer', ({ answer }) => answer.map(index => OPTION_LETTERS[index]).join('')],
  ['explanation', ({ explanation }) => explanation],
  ['chapter', ({ chapter }) => CHAPTER_NAMES[chapter].zh],
  ['categories', ({ categories }) => formatCategories(categories)],
  ['yearTag', ({ yearTag }) => String(yearTag)],
  ['status', ({ status }) => status],
  ['source', ({ source }) => source],
  ['topic', ({ topic }) => topic],
  ['isScenario', ({ isScenario }) => (isScenario ? '是' : '否')],
  ['enStem', ({ en }) => en?.stem],
  ['enOptions', ({ en }) => en && JSON.stringify(en.options)],
  ['enExplanation', ({ en }) => en?.explanation],
  ['enSource', ({ en }) => en?.source],
  ['keyPointId', ({ keyPointId }) => keyPointId],
  ['figureId', ({ figureId }) => figureId],
  ['hoverbookId', ({ id }) => id],
];

export const EXPORT_HEADER = EXPORT_COLUMNS.map(([field]) => QUESTION_COLUMNS[field].title.zh);

export function createExportRow(question: Question): string[] {
  return EXPORT_COLUMNS.map(([, getText]) => getText(question) ?? '');
}
