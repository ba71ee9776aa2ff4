import { findInlineAnswers, removeStemTags } from '../stem';
import { parseTruth } from '../vocabulary';
import type { QuestionBlock } from './blocks';
import type { TextLine } from './lines';
import { type Candidate, hasExplicitMarker, scanCandidate } from './lookahead';
import { endsSentence, startsListItem } from './wrapping';

// A shorter line above the first question is a title, not the start of a wrapped stem.
const MIN_WRAPPED_LINE_LENGTH = 20;

interface Context {
  line: TextLine;
  previousLine: TextLine | undefined;
  /** The question that is being read. */
  block: QuestionBlock | undefined;
}

function hasNextNumber(line: TextLine, block: QuestionBlock | undefined): boolean {
  return line.marker?.number === (block?.firstLine.marker?.number ?? 0) + 1;
}

/** Explanations discuss options and restate answers, so there both must be present and new. */
function isCompleteQuestion(candidate: Candidate, { line, block }: Context): boolean {
  const { hasOptions, hasInlineAnswer, labelledAnswer } = candidate;
  const isExpected = !block?.firstLine.marker || hasNextNumber(line, block);
  if (labelledAnswer === undefined) {
    if (hasInlineAnswer)
      return isExpected || (block.hasInlineAnswer && (hasOptions || Boolean(line.marker)));
    return hasOptions && block?.part !== 'explanation';
  }
  if (hasExplicitMarker(line) || hasNextNumber(line, block)) return true;
  if (!hasOptions)
    return isExpected && (labelledAnswer === '' || parseTruth(labelledAnswer) !== undefined);
  const isRestatement =
    block?.part === 'explanation' &&
    block.answers.includes(labelledAnswer) &&
    /[:：]$/.test(line.text);
  return isExpected || !isRestatement;
}

/** A numbered line inside an explanation is either the next question or an item of a list. */
function isNumberedStart(candidate: Candidate, context: Context, block: QuestionBlock): boolean {
  const { line } = context;
  const number = line.marker?.number ?? 0;
  const previousItemPattern = new RegExp(`(?<!\\d)${number - 1}\\s?[.．、](?!\\d)`);
  const isListItem =
    number === 1 || block.explanationLines.some(({ text }) => previousItemPattern.test(text));
  if (!isListItem) return true;
  const hasBlank = /[(（]\s*[)）]|__/.test(line.text);
  if (hasNextNumber(line, block) && (candidate.hasOptions || hasBlank)) return true;
  const isRestatement = !candidate.hasOptions && /^[A-E]/.test(candidate.labelledAnswer ?? '');
  return !isRestatement && isCompleteQuestion(candidate, context);
}

/** Of the lines above a set of options, decides whether the stem starts at this one. */
function isFirstStemLine({ laterStemLines }: Candidate, context: Context): boolean {
  const { line, previousLine, block } = context;
  if (line.marker && (!block || hasNextNumber(line, block))) return true;
  const laterLines = laterStemLines.slice(
    0,
    laterStemLines.map(later => later.kind).lastIndexOf('text') + 1,
  );
  if (laterLines.some(later => later.kind === 'blank')) return false;
  if (laterLines.every(later => startsListItem(later.text))) return true;
  if (laterLines.some(later => hasNextNumber(later, block))) return false;
  if (!block) return line.text.length >= MIN_WRAPPED_LINE_LENGTH && !endsSentence(line.text);
  return previousLine?.kind === 'blank' || block.part === 'answer';
}

/** A wrapped stem goes on after an answer that is written inside it. */
function continuesStem(line: TextLine, block: QuestionBlock): boolean {
  const { firstLine } = block;
  if (hasNextNumber(line, block) || findInlineAnswers(line.text).length > 0) return false;
  const isFinishedStatement = findInlineAnswers(firstLine.text).some(
    ({ text }) => parseTruth(text) !== undefined,
  );
  return firstLine.marker !== undefined || !isFinishedStatement;
}

function isImplicitStart(lines: TextLine[], index: number, context: Context): boolean {
  const { line, previousLine, block } = context;
  const isAfterBlank = previousLine?.kind === 'blank';
  const isAnswered =
    !block || block.part !== 'body' || block.hasInlineAnswer || block.answers.length > 0;
  const isInStem = block?.part === 'body' && !block.bodyLines.some(({ kind }) => kind === 'option');
  if (isInStem && continuesStem(line, block)) return false;
  if (isInStem && !isAnswered) {
    // A stem without an answer ends only where the file's own numbering continues.
    const isSameStyle =
      line.marker?.style === block.firstLine.marker?.style || line.marker?.style === 'decimal';
    return (
      isSameStyle &&
      hasNextNumber(line, block) &&
      (isAfterBlank || endsSentence(previousLine?.text ?? ''))
    );
  }

  const isUnnumberedFile = !block?.firstLine.marker;
  if (isAnswered && isUnnumberedFile && isSelfContained(line.text)) return true;
  // Without numbers, a blank line is all that keeps an unanswered statement out of an explanation.
  const hasExplanation = block?.explanationLines.some(({ value, text }) => value ?? text);
  if (isUnnumberedFile && isAfterBlank && hasExplanation) return true;
  const candidate = scanCandidate(lines, index);
  if (!isAnswered && !candidate.hasOptions) return false;
  const isSeparated = isUnnumberedFile ? isAfterBlank : hasNextNumber(line, block);
  const isQuestion =
    (isSeparated && candidate.hasOptions) || isCompleteQuestion(candidate, context);
  return isQuestion && isFirstStemLine(candidate, context);
}

/** A true/false statement that ends with its answer. */
function isSelfContained(text: string): boolean {
  const bracketText = /[。.]\s*[(（]([^()（）]*)[)）]$/.exec(text)?.[1];
  return bracketText !== undefined && parseTruth(bracketText) !== undefined;
}

/** Whether `block` is only a number or a type tag so far, as in "第1题" above its stem. */
function isAwaitingStem({ firstLine, bodyLines, part }: QuestionBlock): boolean {
  const { stem } = removeStemTags(firstLine.text.slice(firstLine.marker?.length));
  return part === 'body' && bodyLines.length === 0 && stem === '';
}

/** A second set of options after an answer is a question of its own, which has lost its stem. */
function isStemMissing(lines: TextLine[], index: number, block: QuestionBlock): boolean {
  const isComplete =
    block.part === 'answer' && block.bodyLines.some(line => line.optionIndex === 0);
  return isComplete && scanCandidate(lines, index - 1).labelledAnswer !== undefined;
}

export function isQuestionStart(
  lines: TextLine[],
  index: number,
  block: QuestionBlock | undefined,
): boolean {
  const line = lines[index];
  if (block && line?.optionIndex === 0) return isStemMissing(lines, index, block);
  if (line?.kind !== 'text' || block?.stemItems.includes(line)) return false;
  if (block && isAwaitingStem(block) && !hasNextNumber(line, block)) return false;
  const context = { line, previousLine: lines[index - 1], block };
  // Such as "20、25米", the rest of a wrapped enumeration.
  const isEnumeration =
    block?.part === 'body' && /^\d+、\d/.test(line.text) && !hasNextNumber(line, block);
  if (!hasExplicitMarker(line) || isEnumeration) return isImplicitStart(lines, index, context);
  return (
    block?.part !== 'explanation' || isNumberedStart(scanCandidate(lines, index), context, block)
  );
}
