import { isJsonObject } from '../../common/json';
import { OPTION_LETTERS } from '../../exam/question';
import { normalizeName } from '../text';
import { splitOptions } from './options';

export interface OptionList {
  options: string[];
  hasMisorderedLabel: boolean;
  /** The letters of the options that have a property such as `correct: true`. */
  flaggedLetters?: string;
}

const LABEL_KEYS = ['key', 'letter', 'label', 'id', 'value', 'option', 'name'];
const TEXT_KEYS = ['text', 'content', 'title', 'value', 'label', 'option', 'name'];
const FLAG_KEYS = ['correct', 'isCorrect', 'is_correct', 'isRight'];
const SEPARATORS = ['$;$', '\n', '|', '###', '；', ';'];

/** A JSON value as the text that a table cell would hold. */
export function formatJsonValue(value: unknown): string {
  if (Array.isArray(value)) return value.map(formatJsonValue).join(',');
  return isJsonObject(value) ? JSON.stringify(value) : String(value ?? '').trim();
}

function findLetterIndex(label: unknown): number | undefined {
  const letter = normalizeName(formatJsonValue(label)).toUpperCase();
  return /^[A-H]$/.test(letter) ? OPTION_LETTERS.indexOf(letter) : undefined;
}

function readOption(value: unknown, label: string) {
  if (!isJsonObject(value)) {
    return { letterIndex: findLetterIndex(label), text: formatJsonValue(value), isFlagged: false };
  }
  const labelKey = LABEL_KEYS.find(key => findLetterIndex(value[key]) !== undefined);
  const textKey = TEXT_KEYS.find(key => key !== labelKey && key in value);
  return {
    letterIndex: findLetterIndex(labelKey ? value[labelKey] : label),
    text: textKey ? formatJsonValue(value[textKey]) : '',
    isFlagged: FLAG_KEYS.some(key => value[key] === true),
  };
}

/** Options that carry letters are ordered by them, because the answer refers to the letters. */
function readJsonOptions(collection: object): OptionList {
  const items = Object.entries(collection)
    .map(([label, value]) => readOption(value, label))
    .map((item, index) => ({ ...item, letterIndex: item.letterIndex ?? index }))
    .sort((left, right) => left.letterIndex - right.letterIndex);
  return {
    options: items.map(item => item.text),
    hasMisorderedLabel: items.some((item, index) => item.letterIndex !== index),
    flaggedLetters: items
      .map((item, index) => (item.isFlagged ? OPTION_LETTERS[index] : ''))
      .join(''),
  };
}

export function parseJsonCollection(text: string): object | undefined {
  if (!/^[[{]/.test(text)) return undefined;
  try {
    return JSON.parse(text);
  } catch {
    return undefined;
  }
}

/** Reads all of a question's options from one cell or one JSON property. */
export function readOptionList(value: unknown): OptionList {
  if (typeof value === 'object' && value !== null) return readJsonOptions(value);
  const text = formatJsonValue(value);
  const collection = parseJsonCollection(text);
  if (collection) return readJsonOptions(collection);

  const labelled = splitOptions(text);
  if (labelled.leadingText === '') return labelled;
  const separator = SEPARATORS.find(candidate => text.includes(candidate));
  return { options: separator ? text.split(separator) : [text], hasMisorderedLabel: false };
}
