import { createEntry } from '../../entries';
import { entryMessages } from '../../messages';
import { assertRecordCount, type SourceSheet } from '../../source';
import { parseTitle } from '../headings';
import { splitStemAndOptions } from '../options';
import type { RawBank, RawQuestion, Section } from '../raw-question';
import { matchAnswerSheet, parseAnswerSheetLine } from './answer-sheet';
import { groupLines, type QuestionBlock } from './blocks';
import { classifyLines, type TextLine } from './lines';
import { STEM_LABEL_PATTERN } from './markers';
import { findPageHeaders } from './page-headers';
import { endsSentence, startsListItem, unwrapLines } from './wrapping';

const MIN_WRAPPED_STEM_SHARE = 0.1;

/** The conventions of the whole file, which resolve what is ambiguous in a single question. */
function detectLayout(blocks: QuestionBlock[]) {
  const getShare = (isCounted: (block: QuestionBlock) => unknown) =>
    blocks.filter(isCounted).length / blocks.length;
  const hasWrappedStem = ({ firstLine, bodyLines: [next] }: QuestionBlock) =>
    next?.kind === 'text' && !endsSentence(firstLine.text) && !startsListItem(next.text);
  return {
    isNumbered: getShare(block => block.firstLine.marker) > 0.5,
    hasBareNumbers:
      blocks.length > 1 && getShare(block => block.firstLine.marker?.style === 'bare') > 0.5,
    isWrapped: getShare(hasWrappedStem) > MIN_WRAPPED_STEM_SHARE,
  };
}
type Layout = ReturnType<typeof detectLayout>;

/** The first line of each block without its number. A stem may itself start with digits: 6S电池. */
function removeNumbers(blocks: QuestionBlock[], layout: Layout): string[] {
  let expectedNumber = 1;
  return blocks.map(({ firstLine: { text, marker } }) => {
    if (!marker) return text;
    const { style, length, number = expectedNumber } = marker;
    const expectedDigits = String(expectedNumber);
    const isInSequence = layout.isNumbered && (number === expectedNumber || number === 1);
    if (
      style === 'bare' &&
      layout.hasBareNumbers &&
      !isInSequence &&
      text.startsWith(expectedDigits)
    ) {
      expectedNumber += 1;
      return text.slice(expectedDigits.length);
    }
    const isNumber = {
      explicit: true,
      bracket: true,
      decimal: isInSequence || (layout.isNumbered && blocks.length > 1),
      bare: isInSequence || layout.hasBareNumbers,
    }[style];
    expectedNumber = (isNumber ? number : expectedNumber) + 1;
    return isNumber ? text.slice(length) : text;
  });
}

function readBlock(
  block: QuestionBlock,
  firstText: string,
  answers: string[],
  layout: Layout,
): RawQuestion {
  const body = [firstText, ...block.bodyLines.map(line => line.text)].join('\n').trim();
  const { leadingText, options, hasMisorderedLabel } = splitStemAndOptions(
    body.replace(STEM_LABEL_PATTERN, ''),
    answers[0],
  );
  const labelError = hasMisorderedLabel ? entryMessages.disorderedOptions : undefined;
  const explanation = block.explanationLines.map(line => line.value ?? line.text).join('\n');
  return {
    line: block.firstLine.line,
    sheet: block.firstLine.sheet,
    stem: unwrapLines(leadingText),
    options: options.map(unwrapLines),
    answers,
    explanation: layout.isWrapped ? unwrapLines(explanation) : explanation,
    section: block.section,
    fields: {},
    error: block.firstLine.kind === 'option' ? entryMessages.noStem : labelError,
  };
}

function groupWithoutPageHeaders(lines: TextLine[], section: Section) {
  const firstPass = groupLines(lines, section);
  const headers = findPageHeaders(lines, firstPass.ignoredLines);
  if (headers.size === 0) return firstPass;
  const { blocks, ignoredLines } = groupLines(
    lines.filter(line => !headers.has(line)),
    section,
  );
  return { blocks, ignoredLines: [...ignoredLines, ...headers] };
}

/** Reads questions that are laid out as running text. */
export function readQuestionText(sheet: SourceSheet): RawBank {
  const allLines = classifyLines(sheet.rows);
  const answerSheetLines = new Set(allLines.filter(line => parseAnswerSheetLine(line).length > 0));
  const { blocks, ignoredLines } = groupWithoutPageHeaders(
    allLines.filter(line => line.kind !== 'metadata' && !answerSheetLines.has(line)),
    parseTitle(sheet.name ?? ''),
  );
  assertRecordCount(blocks.length);

  const layout = detectLayout(blocks);
  const firstTexts = removeNumbers(blocks, layout);
  const listedAnswers = matchAnswerSheet(blocks, [...answerSheetLines]);
  return {
    questions: blocks.map((block, index) => {
      const answers = [...block.answers, listedAnswers.get(block) ?? ''].filter(Boolean);
      return readBlock(block, firstTexts[index] ?? '', answers, layout);
    }),
    entries: [...ignoredLines, ...allLines.filter(line => line.kind === 'metadata')].map(line =>
      createEntry(line, 'note', line.text, entryMessages.ignoredText),
    ),
  };
}
