import type { LocalizedText } from '../../common/language';
import { entryMessages } from '../messages';
import { foldWidth } from '../text';
import type { RawQuestion } from './raw-question';
import { parseTruth } from './vocabulary';

/** How a file writes its answers. `numbers` are positions whose base the file does not reveal. */
export type AnswerStyle = 'letters' | 'text' | 'zeroBased' | 'oneBased' | 'numbers';

export type AnswerResult = { indexes: number[]; remark?: string } | { error: LocalizedText };

const PUNCTUATION_PATTERN = /[\s,、;|/.。"'()[\]【】和]+/;
const LETTERS_WITH_REMARK_PATTERN = /^([A-H]+)(?:[\s.、:,。]+|(?=\())(.+)$/s;
const STANDALONE_LETTER_PATTERN = /(?<![A-Za-z])[A-H]+(?![A-Za-z])/;

const splitTokens = (answer: string) =>
  foldWidth(answer).split(PUNCTUATION_PATTERN).filter(Boolean);
const normalizeOption = (text: string) => foldWidth(text).replace(/\s|[。.;]$/g, '');

function parseLetters(answer: string): number[] | undefined {
  const letters = splitTokens(answer)
    .join('')
    .replace(/^选项?/, '')
    .toUpperCase();
  if (!/^[A-H]+$/.test(letters) || new Set(letters).size < letters.length) return undefined;
  return [...letters].map(letter => letter.charCodeAt(0) - 'A'.charCodeAt(0));
}

function parseNumbers(answer: string): number[] | undefined {
  const tokens = splitTokens(answer);
  const isPositionList = tokens.length > 0 && tokens.every(token => /^\d$/.test(token));
  return isPositionList && !/\d\.\d/.test(answer) ? tokens.map(Number) : undefined;
}

function matchOptionText(answer: string, options: string[]): number[] | undefined {
  const texts = options.map(normalizeOption);
  const matchParts = (parts: string[]) => {
    const indexes = parts.map(part => texts.indexOf(normalizeOption(part)));
    return indexes.includes(-1) ? undefined : indexes;
  };
  return (
    matchParts([answer]) ??
    matchParts(answer.split(/[|;；\n]/)) ??
    matchParts(answer.split(/[,，、]/))
  );
}

function matchTruth(answer: string, options: string[]): number[] | undefined {
  const truth = parseTruth(answer);
  if (truth === undefined || options.length !== 2) return undefined;
  const index = options.map(parseTruth).indexOf(truth);
  return index === -1 ? undefined : [index];
}

/** A number alone is ambiguous, so its meaning is taken from the whole file. */
export function detectAnswerStyle(questions: RawQuestion[]): AnswerStyle {
  const samples = questions.flatMap(({ answers: [answer], options }) =>
    answer && options.length > 0 ? { answer, options, numbers: parseNumbers(answer) } : [],
  );
  const isMajority = (count: number) => count > samples.length / 2;
  const others = samples.filter(
    ({ answer }) => !parseLetters(answer) && parseTruth(answer) === undefined,
  );
  const numeric = others.filter(({ numbers }) => numbers);
  const isOptionText = ({ answer, options }: (typeof samples)[number]) =>
    matchOptionText(answer, options);
  const hasApiShape = questions.every(question => question.hasApiShape);

  if (!isMajority(numeric.length) || (!hasApiShape && numeric.every(isOptionText))) {
    return isMajority(others.filter(isOptionText).length) ? 'text' : 'letters';
  }
  const hasZero = numeric.some(({ numbers }) => numbers?.includes(0));
  const hasOptionCount = numeric.some(({ numbers, options }) => numbers?.includes(options.length));
  if (hasZero !== hasOptionCount) return hasZero ? 'zeroBased' : 'oneBased';
  return hasApiShape ? 'zeroBased' : 'numbers';
}

/** Reads "B. 22.2 V" and "B（因为……）", unless the remark points to another option. */
function parseLettersWithRemark(answer: string, options: string[]) {
  const [, letters = '', foldedRemark = ''] =
    LETTERS_WITH_REMARK_PATTERN.exec(foldWidth(answer)) ?? [];
  const indexes = parseLetters(letters);
  if (!indexes) return undefined;
  const remark = answer.slice(-foldedRemark.length);
  const namedIndexes = matchOptionText(foldedRemark.replace(/^\((.*)\)$/, '$1'), options);
  if (namedIndexes) return namedIndexes.join() === indexes.join() ? { indexes } : undefined;
  return STANDALONE_LETTER_PATTERN.test(foldedRemark) ? undefined : { indexes, remark };
}

function findIndexes(answer: string, options: string[], style: AnswerStyle): number[] | undefined {
  const numbers = parseNumbers(answer);
  if (numbers && style === 'zeroBased') return numbers;
  if (numbers && style === 'oneBased') return numbers.map(number => number - 1);
  if (numbers && style === 'numbers') return undefined;
  return (
    (style === 'text' ? matchOptionText(answer, options) : undefined) ??
    matchTruth(answer, options) ??
    parseLetters(answer) ??
    matchOptionText(answer, options)
  );
}

export function parseAnswer(answer: string, options: string[], style: AnswerStyle): AnswerResult {
  const indexes = findIndexes(answer, options, style);
  if (!indexes && parseNumbers(answer)) return { error: entryMessages.ambiguousNumber(answer) };
  const result = indexes ? { indexes } : parseLettersWithRemark(answer, options);
  if (!result || result.indexes.some(index => options[index] === undefined)) {
    return { error: entryMessages.answerNotAnOption(answer) };
  }
  return { ...result, indexes: [...new Set(result.indexes)].sort((left, right) => left - right) };
}
