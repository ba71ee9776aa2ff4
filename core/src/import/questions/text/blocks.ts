import type { Section } from '../raw-question';
import { hasInlineAnswer } from '../stem';
import type { TextLine } from './lines';
import { hasExplicitMarker, listStemItems } from './lookahead';
import { isQuestionStart } from './question-start';

/** The lines of one question. */
export interface QuestionBlock {
  firstLine: TextLine;
  section: Section;
  /** The part that the next line continues. */
  part: 'body' | 'answer' | 'explanation';
  /** The rest of the stem, and the options. */
  bodyLines: TextLine[];
  stemItems: TextLine[];
  hasInlineAnswer: boolean;
  answers: string[];
  explanationLines: TextLine[];
}

function createBlock(firstLine: TextLine, section: Section, stemItems: TextLine[]): QuestionBlock {
  return {
    firstLine,
    section,
    part: 'body',
    bodyLines: [],
    stemItems,
    hasInlineAnswer: hasInlineAnswer(firstLine.text),
    answers: [],
    explanationLines: [],
  };
}

/** Returns false if `line` is no part of the question. */
function appendLine(block: QuestionBlock, line: TextLine): boolean {
  if (line.kind === 'answer') {
    block.answers.push(line.value ?? '');
    block.part = 'answer';
  } else if (line.kind === 'explanation' || block.part === 'explanation') {
    block.explanationLines.push(line);
    block.part = 'explanation';
  } else if (block.part === 'body' || (line.kind === 'option' && !hasOption(block, line))) {
    block.hasInlineAnswer ||= line.kind === 'text' && hasInlineAnswer(line.text);
    block.bodyLines.push(line);
    block.part = 'body';
  } else {
    return false;
  }
  return true;
}

function hasOption(block: QuestionBlock, { optionIndex }: TextLine): boolean {
  return block.bodyLines.some(line => line.optionIndex === optionIndex);
}

/** Whether `line` is the answer whose label stood alone on the line before. */
function isDeferredAnswer(block: QuestionBlock, line: TextLine): boolean {
  const isValue = line.kind === 'option' || (line.kind === 'text' && !hasExplicitMarker(line));
  return isValue && block.part === 'answer' && block.answers.at(-1) === '';
}

/** An explanation may have subheadings of its own, such as 一、定义. No question follows those. */
function isSubheading(lines: TextLine[], index: number, block: QuestionBlock | undefined): boolean {
  if (block?.part !== 'explanation' || lines[index]?.section?.type) return false;
  const nextKind = lines[index + 1]?.kind;
  const isSetApart =
    lines[index - 1]?.kind === 'blank' || nextKind === 'blank' || nextKind === 'heading';
  return !isSetApart && !isQuestionStart(lines, index + 1, block);
}

export function groupLines(lines: TextLine[], initialSection: Section) {
  const blocks: QuestionBlock[] = [];
  const ignoredLines: TextLine[] = [];
  let section = initialSection;
  let block: QuestionBlock | undefined;

  for (const [index, line] of lines.entries()) {
    if (line.kind === 'blank') continue;
    if (line.kind === 'heading' && !isSubheading(lines, index, block)) {
      section = { ...section, ...line.section };
      block = undefined;
    } else if (block && isDeferredAnswer(block, line)) {
      block.answers.push(line.text);
    } else if (isQuestionStart(lines, index, block)) {
      block = createBlock(line, section, listStemItems(lines, index));
      blocks.push(block);
    } else if (!block || !appendLine(block, line)) {
      ignoredLines.push(line);
    }
  }
  return { blocks, ignoredLines };
}
