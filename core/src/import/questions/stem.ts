import { foldWidth } from '../text';
import { parseTruth, parseTypeName } from './vocabulary';

const SCORES = String.raw`(?:[[【(（]\s?\d+(?:\.\d+)?\s?分\s?[\]】)）]\s?){1,2}`;
const SCORE_PATTERN = new RegExp(`^${SCORES}|${SCORES}$`, 'g');
const LEADING_TAG_PATTERN = /^[[【(（]([^\]】)）,，]{2,8})(?:[,，][^\]】)）]{1,12})?[\]】)）]\s*/;
const TRAILING_TAG_PATTERN = /[[【(（]([^[【(（]{2,8})[\]】)）]\s?\*?$/;

const BRACKETED_PATTERN = /(?<=[([【])[^()[\]【】]{1,40}(?=[)\]】])|(?<=_)[^_]{1,10}(?=_)/g;
const TRAILING_PATTERN = /(?<=[。?):]\s{0,8})(?:[A-H]{1,8}|[√×✓✗对错])$|(?<=\s)[√×✓✗]$/;
const LETTERS_PATTERN = /^[A-H](?:[\s,、]*[A-H])*$/;
const EMPTY_BLANK_PATTERN = /\(\s*\)/;
const CLOSING_PATTERN = /^[)\]】_\s。.?:]*$/;

export interface InlineAnswer {
  text: string;
  start: number;
  end: number;
  /** Only punctuation follows it. */
  isTrailing: boolean;
}

/** Removes a score such as [1分] and a type tag such as 【单选题】, and returns the tag's type. */
export function removeStemTags(text: string): { stem: string; type?: string } {
  const removeScore = (stem: string) => stem.trim().replace(SCORE_PATTERN, '').trim();
  const stem = removeScore(text);
  for (const pattern of [LEADING_TAG_PATTERN, TRAILING_TAG_PATTERN]) {
    const type = pattern.exec(stem)?.[1];
    if (type && parseTypeName(type)) return { stem: removeScore(stem.replace(pattern, '')), type };
  }
  return { stem };
}

/** Abbreviations such as (CAAC) and (DC) are made of option letters too, but not in order. */
function isLetterAnswer(text: string): boolean {
  const letters = text.match(/[A-H]/g) ?? [];
  return LETTERS_PATTERN.test(text) && letters.join() === [...new Set(letters)].sort().join();
}

/** Finds what may be an answer written into the stem: （B）, __B__, or a final （√）. */
export function findInlineAnswers(stem: string): InlineAnswer[] {
  const folded = foldWidth(stem);
  const trailingMatch = TRAILING_PATTERN.exec(folded);
  const matches = [
    ...folded.matchAll(BRACKETED_PATTERN),
    ...(trailingMatch ? [trailingMatch] : []),
  ];
  return matches.flatMap(({ 0: match, index: start }) => {
    const text = match.trim();
    const end = start + match.length;
    const isTrailing = CLOSING_PATTERN.test(folded.slice(end));
    // The unit dB(A).
    if (folded.endsWith('dB(', start)) return [];
    const isAnswer = isLetterAnswer(isTrailing ? text.toUpperCase() : text)
      ? isTrailing || !EMPTY_BLANK_PATTERN.test(folded)
      : (isTrailing || start === 1) && parseTruth(text) !== undefined;
    return isAnswer ? { text, start, end, isTrailing } : [];
  });
}

export function hasInlineAnswer(text: string): boolean {
  return findInlineAnswers(removeStemTags(text).stem).length > 0;
}

export function removeInlineAnswer(stem: string, { start, end }: InlineAnswer): string {
  const blank = stem.charAt(end) === '_' ? '_' : ' ';
  return `${stem.slice(0, start)}${blank}${stem.slice(end)}`.trim();
}
