import { foldWidth } from '../../text';
import type { QuestionBlock } from './blocks';
import type { TextLine } from './lines';

// "1-5 ABCDA", or "6.ABD".
const ITEM_PATTERN =
  /(\d{1,5})\s?[-~—–]{1,2}\s?(\d{1,5})[\s.、:]{0,4}((?:[A-H√×对错T] ?)+)|(\d{1,5})\s?[.、:]\s?([A-H]+|正确|错误|[√×对错T])/g;

interface SheetAnswer {
  number: number;
  answer: string;
}

/** Reads a line of the answer list at the end of a paper. Empty for any other line. */
export function parseAnswerSheetLine(line: TextLine): SheetAnswer[] {
  const text = foldWidth(line.kind === 'answer' ? (line.value ?? '') : line.text);
  if (!/^\d/.test(text) || /[^\s,;。]/.test(text.replace(ITEM_PATTERN, ''))) return [];
  return [...text.matchAll(ITEM_PATTERN)].flatMap(([, first, last, run, number, answer = '']) => {
    if (!run) return { number: Number(number), answer };
    const answerCount = Number(last) - Number(first) + 1;
    const answers = [run.trim().split(' '), [...run.replaceAll(' ', '')]].find(
      candidates => candidates.length === answerCount,
    );
    return (answers ?? []).map((text, index) => ({ number: Number(first) + index, answer: text }));
  });
}

function groupByNumber<Item>(items: Item[], getNumber: (item: Item) => number | undefined) {
  const groups = new Map<number | undefined, Item[]>();
  for (const item of items) {
    const group = groups.get(getNumber(item)) ?? [];
    group.push(item);
    groups.set(getNumber(item), group);
  }
  return groups;
}

/**
 * Pairs the listed answers with their questions. Numbering may restart in each section, so a number
 * is paired, in order, only when it has as many answers as questions.
 */
export function matchAnswerSheet(blocks: QuestionBlock[], sheetLines: TextLine[]) {
  const answerGroups = groupByNumber(sheetLines.flatMap(parseAnswerSheetLine), item => item.number);
  const blockGroups = groupByNumber(blocks, block => block.firstLine.marker?.number);
  const answersByBlock = new Map<QuestionBlock, string>();
  for (const [number, items] of answerGroups) {
    const group = blockGroups.get(number);
    if (group?.length !== items.length) continue;
    group.forEach((block, index) => answersByBlock.set(block, items[index]?.answer ?? ''));
  }
  return answersByBlock;
}
