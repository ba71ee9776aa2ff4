import { getRowText, type SourceLocation, type SourceRow } from '../../source';
import { cleanText, foldWidth, removeBoldMarks } from '../../text';
import { matchQuestionFields } from '../columns';
import { parseHeading, parseTitle } from '../headings';
import { findLeadingLabel } from '../options';
import type { Section } from '../raw-question';
import { parseTypeName } from '../vocabulary';
import { type Marker, parseMarker } from './markers';

export interface TextLine extends SourceLocation {
  /** `metadata` is a page footer, or a labelled value that questions do not have. */
  kind: 'blank' | 'heading' | 'text' | 'option' | 'answer' | 'explanation' | 'metadata';
  text: string;
  /** For an answer or an explanation, the text after the label. */
  value?: string;
  marker?: Marker;
  optionIndex?: number;
  section?: Section;
}

const MAX_ROWS_ABOVE_TITLES = 10;
const MAX_METADATA_LENGTH = 8;

const ANSWER_LABELS = '(?:正确|参考|标准|本题|试题)?答\\s?案|正确选项|(?:correct )?answer';
const EXPLANATION_LABELS = '(?:答案|试题|题目|参考)?解析|详解|explanation';
const METADATA_LABELS =
  '(?:我的|你的|您的|考生|学生|学员|用户|所选|错误)答案|(?:my|your) answer|得分|分值|难度|难易度|难易程度';

function createLabelPattern(labels: string): RegExp {
  return new RegExp(
    `^(?:[【[](?:${labels})[:：]?[】\\]][:：]?|(?:${labels})[是为]?\\s*(?:[:：]|$))\\s*`,
    'i',
  );
}

const LABEL_PATTERNS = [
  ['metadata', createLabelPattern(METADATA_LABELS)],
  ['explanation', createLabelPattern(EXPLANATION_LABELS)],
  ['answer', createLabelPattern(`${ANSWER_LABELS}|答`)],
  [
    'answer',
    new RegExp(
      `^(?:${ANSWER_LABELS})[是为]?\\s*(?=[(（]?(?:[A-H]+|[对错√×]|正确|错误)[)）]?$)`,
      'i',
    ),
  ],
] as const;

const ALL_LABELS = `${METADATA_LABELS}|${EXPLANATION_LABELS}|${ANSWER_LABELS}`;
const INNER_LABEL_PATTERN = new RegExp(
  `[【[](?:${ALL_LABELS})[:：]?[】\\]]|(?<!\\p{Script=Han})(?:${ALL_LABELS})\\s?[:：]|(?:我的|你的|正确|参考|标准)?答案[:：]|(?<=[对错确误])解析[:：]`,
  'giu',
);
const BRACKETED_ANSWER_PATTERN = new RegExp(
  `[(（【[]((?:${ANSWER_LABELS})[:：][^)）】\\]]{1,20})[)）】\\]]`,
  'i',
);
const PAGE_FOOTER_PATTERN =
  /^(第\s*\d+\s*页[\s,/]*(共\s*\d+\s*页)?|共\s*\d+\s*页[\s,/]*第\s*\d+\s*页|[-—]\s*\d+\s*[-—]|page\s*\d+(\s*of\s*\d+)?|\d+ \/ \d+)$/i;
const SCORE_REPORT_PATTERN = /^(\d+\.\d+ ?分|知识点:)$/;
const RULE_PATTERN = /^([-=*—─~]{3,}|```\w*)?$/;
const MARKDOWN_PREFIX_PATTERN = /^(?:(?:#{1,6}|[-*+>•])\s+)+/;

/** Splits "我的答案：A 正确答案：B" at its labels. An explanation runs to the end of the line. */
function splitAtLabels(line: string): string[] {
  const text = line.replace(BRACKETED_ANSWER_PATTERN, ' $1 ');
  const starts = [0];
  for (const { 0: label, index } of text.matchAll(INNER_LABEL_PATTERN)) {
    if (index > 0) starts.push(index);
    if (/解析|详解|explanation/i.test(label)) break;
  }
  return starts.map((start, index) => text.slice(start, starts[index + 1]).trim());
}

function classifyText(text: string, isMarkdownHeading: boolean): Omit<TextLine, 'line'> {
  if (RULE_PATTERN.test(text)) return { kind: 'blank', text };
  for (const [kind, pattern] of LABEL_PATTERNS) {
    if (pattern.test(text)) return { kind, text, value: text.replace(pattern, '') };
  }
  const optionIndex = findLeadingLabel(text);
  if (optionIndex !== undefined) return { kind: 'option', text, optionIndex };

  const marker = parseMarker(text);
  // "1.【单选题】" starts a question whose stem is on the next line.
  const isTaggedNumber =
    marker?.number !== undefined &&
    /[】\])）]$/.test(text) &&
    parseTypeName(text.slice(marker.length));
  const section = isMarkdownHeading && !marker ? parseTitle(text) : parseHeading(text);
  // A lone 判断 is more often the end of a wrapped line than a heading.
  const isLoneWord = !isMarkdownHeading && text.length <= 2;
  return section && !isTaggedNumber && !isLoneWord
    ? { kind: 'heading', text, section }
    : { kind: 'text', text, marker };
}

function classifyLine(rawLine: string): Omit<TextLine, 'line'>[] {
  const line = cleanText(removeBoldMarks(rawLine));
  const isMetadata = [PAGE_FOOTER_PATTERN, SCORE_REPORT_PATTERN].some(pattern =>
    pattern.test(foldWidth(line)),
  );
  if (isMetadata) return [{ kind: 'metadata', text: line }];
  return splitAtLabels(line.replace(MARKDOWN_PREFIX_PATTERN, '')).map(text =>
    classifyText(text, /^#+\s/.test(line)),
  );
}

/** Text pasted into a sheet may have its answers beside it, in a column titled 答案. */
function findAnswerColumn(rows: SourceRow[]): number | undefined {
  return rows
    .slice(0, MAX_ROWS_ABOVE_TITLES)
    .map(row => matchQuestionFields(row.cells).indexOf('answer'))
    .find(columnIndex => columnIndex > 0);
}

/** Whether `line` is the value of a label such as 我的答案： that stood alone on the line before. */
function isDeferredMetadata(line: TextLine, previous: TextLine | undefined): boolean {
  const isValue =
    line.kind === 'option' ||
    (line.kind === 'text' &&
      line.marker?.style !== 'explicit' &&
      line.text.length <= MAX_METADATA_LENGTH);
  return isValue && previous?.kind === 'metadata' && previous.value === '';
}

function applyContext(line: TextLine, index: number, lines: TextLine[]): TextLine {
  if (isDeferredMetadata(line, lines[index - 1])) return { ...line, kind: 'metadata' };
  // A stem's final （B） that was wrapped onto a line of its own, above option A.
  const isWrappedAnswer =
    /^[(（][A-H][)）]。?$/.test(line.text) && lines[index + 1]?.optionIndex === 0;
  return isWrappedAnswer
    ? { ...line, kind: 'answer', value: line.text, optionIndex: undefined }
    : line;
}

export function classifyLines(rows: SourceRow[]): TextLine[] {
  const answerColumn = findAnswerColumn(rows) ?? -1;
  const classifiedLines = rows.flatMap(({ cells, ...location }) => {
    const text = getRowText({
      ...location,
      cells: cells.filter((_, index) => index !== answerColumn),
    });
    const lines = text.split('\n').flatMap(classifyLine);
    const answer = cells[answerColumn]?.trim();
    if (answer) lines.push({ kind: 'answer', text: answer, value: answer });
    return lines.map(line => ({ ...location, ...line }));
  });
  return classifiedLines.map(applyContext);
}
