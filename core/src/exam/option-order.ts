import { type Random, shuffleItems } from '../common/random';
import { OPTION_LETTERS, type Question } from './question';

type ShuffledQuestion = Pick<Question, 'type' | 'stem' | 'options' | 'explanation' | 'en'>;

// 以上都对 and "None of the above" refer to the other options; 120米以上 does not.
const SUMMARY_OPTION_PATTERN =
  /^(以上|上述|前述|前?[两二三四]者)|^(全部?都?|都|均|皆)不?(对|是|正确|错误?|可以?|包括)。?$|\b(all|none|both|neither|any) of (the above|these|them)\b|^(both|neither)\.?$/i;

const POSITION_REFERENCE_PATTERN =
  /(第[一二三四五六\d]|最后一|前[两二三])个?选项|\b(first|second|third|last) option/i;

const NAMED_LETTER_PATTERN = /(选|选项|答案[是为:]?|\boption) ?[a-h]\b(?![类级型])/i;

const LETTER_RUN_PATTERN = /\b[A-H]+\b/g;

// Letters that belong to a term or a unit, and the English article.
const TERM_PATTERN =
  /[A-H](类|级|型|区|点|波段)|[\d°] ?[A-H]\b|\b([Cc]lass|[Cc]ategory) [A-H]\b|\bA (?!(and|or|is)\b)[a-z\d]/g;

const FIGURE_LABEL_PATTERN = /[①-⑳]|\b[P-S]\b/g;

/** Whether the options differ only in the labels of a figure, as 位置① and 位置② do. */
function areFigureLabels(options: string[]): boolean {
  return new Set(options.map(option => option.replace(FIGURE_LABEL_PATTERN, ''))).size === 1;
}

/** Whether `text` names an option by letter or position, as 故选B and A和B do. */
function hasOptionReference(text: string, optionCount: number): boolean {
  const optionLetters = OPTION_LETTERS.slice(0, optionCount);
  const normalizedText = text.normalize('NFKC');
  if (POSITION_REFERENCE_PATTERN.test(normalizedText) || NAMED_LETTER_PATTERN.test(normalizedText))
    return true;
  const letterRuns = normalizedText.replace(TERM_PATTERN, ' ').match(LETTER_RUN_PATTERN);
  // A key such as ABD lists letters in order; an abbreviation such as CAAC does not.
  const isKey = (run: string) =>
    [...optionLetters].filter(letter => run.includes(letter)).join('') === run;
  return (letterRuns ?? []).some(isKey);
}

/**
 * The stored option indexes in display order. A question that names its options anywhere keeps the
 * stored order, so its text never needs rewriting. Figure labels are sorted instead of shuffled.
 * Trailing summary options stay last.
 */
export function createOptionOrder(question: ShuffledQuestion, random: Random): number[] {
  const indexes = [...question.options.keys()];
  const versions = question.en ? [question, question.en] : [question];
  const texts = versions.flatMap(version => [
    version.stem,
    version.explanation,
    ...version.options,
  ]);
  if (question.type === 'judge' || texts.some(text => hasOptionReference(text, indexes.length)))
    return indexes;

  const isSummary = (index: number) =>
    versions.some(version => SUMMARY_OPTION_PATTERN.test(version.options[index] ?? ''));
  const movableCount = indexes.find(isSummary) ?? indexes.length;
  const { options } = question;
  const movableIndexes = indexes.slice(0, movableCount);
  const leadingIndexes = areFigureLabels(options.slice(0, movableCount))
    ? movableIndexes.sort((left, right) => (options[left]! < options[right]! ? -1 : 1))
    : shuffleItems(random, movableIndexes);
  return [...leadingIndexes, ...indexes.slice(movableCount)];
}
