import { splitStemAndOptions } from '../options';
import { hasInlineAnswer } from '../stem';
import type { TextLine } from './lines';

// No question is longer, and the bound keeps parsing linear in the length of the file.
const MAX_LOOKAHEAD_LINES = 40;

/** What a question would consist of, if one started at a given line. */
export interface Candidate {
  /** The lines after the first, up to the options or the answer. Blank lines are included. */
  laterStemLines: TextLine[];
  hasOptions: boolean;
  hasInlineAnswer: boolean;
  labelledAnswer?: string;
}

const listLinesAfter = (lines: TextLine[], index: number) =>
  lines.slice(index + 1, index + MAX_LOOKAHEAD_LINES);

function takeUntil(lines: TextLine[], isEnd: (line: TextLine) => boolean): TextLine[] {
  const endIndex = lines.findIndex(isEnd);
  return endIndex === -1 ? lines : lines.slice(0, endIndex);
}

const isProse = (line: TextLine) => line.kind === 'text' || line.kind === 'blank';
export const hasExplicitMarker = (line: TextLine) => line.marker?.style === 'explicit';

export function scanCandidate(lines: TextLine[], index: number): Candidate {
  const firstText = lines[index]?.text ?? '';
  const following = takeUntil(
    listLinesAfter(lines, index),
    line => line.kind === 'heading' || hasExplicitMarker(line),
  );
  const body = takeUntil(following, line => line.kind === 'answer' || line.kind === 'explanation');
  const laterStemLines = takeUntil(body, line => !isProse(line));
  const firstOptionIndex = body[laterStemLines.length]?.optionIndex;
  const { leadingText, options } = splitStemAndOptions(
    [firstText, ...body.map(line => line.text)].join('\n'),
  );
  const hasOptions = options.length > 0;
  // Options that continue from B or later belong to the question above.
  const isContinuation = !hasOptions && Boolean(firstOptionIndex);
  return {
    laterStemLines,
    hasOptions,
    hasInlineAnswer: hasInlineAnswer(firstText) || hasInlineAnswer(leadingText.trim()),
    labelledAnswer: isContinuation
      ? undefined
      : following.find(line => line.kind === 'answer')?.value,
  };
}

/** The statements numbered 1, 2, … between the stem that starts at `index` and its options. */
export function listStemItems(lines: TextLine[], index: number): TextLine[] {
  const following = listLinesAfter(lines, index);
  const prose = takeUntil(following, line => !isProse(line));
  const items = prose.filter(hasExplicitMarker);
  const isList =
    items.length > 1 &&
    following[prose.length]?.optionIndex === 0 &&
    items.every(
      (item, itemIndex) => item.marker?.number === itemIndex + 1 && !hasInlineAnswer(item.text),
    );
  return isList ? items : [];
}
