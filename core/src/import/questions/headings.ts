import { foldWidth } from '../text';
import type { Section } from './raw-question';
import { parseTypeName } from './vocabulary';

const MAX_HEADING_LENGTH = 100;
const MAX_CHAPTER_LENGTH = 30;

const ORDINAL_PATTERN =
  /^(第\s*[\d一二三四五六七八九十]+\s*(章|节|讲|篇|部分|单元)|\(?[一二三四五六七八九十]+[、.)\s]|chapter\s*\d+)[\s、.:]*/i;
const NUMBER_PATTERN = /^\(?\d+[、.)]\s*/;
// Such as "(共20题，每题1分)" or ":20道".
const TYPE_REMARK_PATTERN = /\s*(\([^()]+\)[\s:。]*|[:,。\s]\s*(本大题|每|共|\d+\s*[题道]).*)$/;

/** Recognises headings such as 一、单选题（共20题） and 第三章 航空气象. */
export function parseHeading(text: string): Section | undefined {
  if (text.length > MAX_HEADING_LENGTH) return undefined;
  const folded = foldWidth(text);
  const title = folded.replace(ORDINAL_PATTERN, '');
  const type = title.replace(NUMBER_PATTERN, '').replace(TYPE_REMARK_PATTERN, '');
  if (parseTypeName(type)) return { type };
  const isChapter =
    title !== folded && title.length <= MAX_CHAPTER_LENGTH && !/[,。?;:]/.test(title);
  return isChapter ? { chapter: text } : undefined;
}

/** For text that is known to be a title: a sheet's name, or a Markdown heading. */
export function parseTitle(text: string): Section {
  return parseHeading(text) ?? { chapter: text };
}
