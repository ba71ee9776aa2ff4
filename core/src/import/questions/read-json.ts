import { isJsonObject } from '../../common/json';
import { QUESTION_TYPES } from '../../exam/question';
import { createEntry } from '../entries';
import { entryMessages } from '../messages';
import { matchQuestionFields, type QuestionField } from './columns';
import { parseHeading } from './headings';
import { formatJsonValue, readOptionList } from './option-values';
import type { RawBank, RawQuestion, Section } from './raw-question';
import { readQuestionRecord } from './read-record';
import { parseChapter } from './vocabulary';

const TITLE_KEYS = ['title', 'name', 'chapter', 'type'];

interface JsonItem {
  value: unknown;
  section: Section;
}

function matchProperties(value: unknown) {
  const properties = Object.entries(isJsonObject(value) ? value : { stem: value });
  const header = matchQuestionFields(properties.map(([key]) => key));
  const values: Partial<Record<QuestionField, unknown>> = {};
  const ignoredKeys: string[] = [];
  properties.forEach(([key, propertyValue], index) => {
    const field = header[index];
    if (field) values[field] = propertyValue;
    else ignoredKeys.push(key);
  });
  return { values, ignoredKeys };
}

function isQuestion(value: unknown): boolean {
  if (!isJsonObject(value)) return false;
  const { values, ignoredKeys } = matchProperties(value);
  const hasAnswerOrOptions = 'answer' in values || 'options' in values || 'optionA' in values;
  // A chapter such as {title, key, questions} has the property names of a question too.
  const isGroup = ignoredKeys.some(key => Array.isArray(value[key]) && value[key].some(isQuestion));
  return 'stem' in values && hasAnswerOrOptions && !isGroup;
}

function enterSection(section: Section, title: unknown): Section {
  if (typeof title !== 'string') return section;
  return { ...section, ...(parseChapter(title) ? { chapter: title } : parseHeading(title)) };
}

/** Every item of a list that holds a question is taken as one, so a malformed item is reported. */
function findItems(value: unknown, section: Section): JsonItem[] {
  if (Array.isArray(value)) {
    return value.some(isQuestion)
      ? value.map(item => ({ value: item, section }))
      : value.flatMap(item => findItems(item, section));
  }
  if (!isJsonObject(value)) return [];
  if (isQuestion(value)) return [{ value, section }];
  const groupSection = TITLE_KEYS.map(key => value[key]).reduce(enterSection, section);
  return Object.entries(value).flatMap(([key, child]) =>
    findItems(child, enterSection(groupSection, key)),
  );
}

/** A question's `line` is its position among the file's questions, from 1. */
export function readQuestionJson(json: unknown): RawBank {
  const allIgnoredKeys = new Set<string>();
  const questions = findItems(json, {}).map(({ value, section }, index): RawQuestion => {
    const { values, ignoredKeys } = matchProperties(value);
    ignoredKeys.forEach(key => allIgnoredKeys.add(key));
    const fields = Object.fromEntries(
      Object.entries(values).map(([field, fieldValue]) => [field, formatJsonValue(fieldValue)]),
    );
    const optionList = readOptionList(values.options);
    const answers = [formatJsonValue(values.answer)];
    return {
      ...readQuestionRecord({ line: index + 1, fields, optionList, answers, section }),
      hasApiShape:
        Array.isArray(values.answer) && QUESTION_TYPES.some(type => type === values.type),
    };
  });
  const keyList = [...allIgnoredKeys].join(', ');
  const note = createEntry({ line: 1 }, 'note', keyList, entryMessages.ignoredColumns);
  return { questions, entries: keyList ? [note] : [] };
}
