import type { TextLine } from './lines';

const MIN_HEADER_LENGTH = 6;
const MIN_REPEAT_COUNT = 2;

/**
 * Finds a printed file's running header and the page numbers beside it. A header is text that
 * repeats in `ignoredLines`. Its occurrences inside questions are then matched too.
 */
export function findPageHeaders(lines: TextLine[], ignoredLines: TextLine[]): Set<TextLine> {
  const countsByText = new Map<string, number>();
  for (const { kind, text } of ignoredLines) {
    if (kind === 'text' && text.length >= MIN_HEADER_LENGTH) {
      countsByText.set(text, (countsByText.get(text) ?? 0) + 1);
    }
  }
  const isHeader = (line?: TextLine) =>
    (countsByText.get(line?.text ?? '') ?? 0) >= MIN_REPEAT_COUNT;
  const isPageNumber = (line: TextLine, index: number) =>
    /^\d+$/.test(line.text) && (isHeader(lines[index - 1]) || isHeader(lines[index + 1]));
  return new Set(lines.filter((line, index) => isHeader(line) || isPageNumber(line, index)));
}
