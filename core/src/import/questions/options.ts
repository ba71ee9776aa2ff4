import { OPTION_LETTERS } from '../../exam/question';
import { foldWidth } from '../text';
import { parseTruth } from './vocabulary';

interface Label {
  letterIndex: number;
  isLowerCase: boolean;
  /** The punctuation after the letter; empty if there is none. */
  delimiter: string;
  position: 'lineStart' | 'afterSpace' | 'attached';
  start: number;
  end: number;
}

export interface LabelledText {
  /** The text before the first label. */
  leadingText: string;
  options: string[];
  /** An option still contains a label, so one is missing, repeated or out of order. */
  hasMisorderedLabel: boolean;
}

// A letter without punctuation is no label where it starts a word, such as GPS or B类.
const LABEL_PATTERN =
  /[([【][A-Ha-h][)\]】][.、]?|(?<![A-Z°])[A-H](?: ?[.、:)。,]|(?![A-Za-z类级型点区]))|(?<!\S)[a-h][.、:)]/g;
const LEADING_LABEL_PATTERN = /^(?:[([【]([A-H])[)\]】][.、]?|([A-H]) ?[.、:)])\s*/i;
const TRUTH_LABEL_PATTERN = /(?<!\S)(?:true|false)\s?[.．、]/gi;
// The end of "A、" or "A和", which makes the next letter an item of an enumeration.
const ENUMERATION_PATTERN = /[A-H][、,和与或及/]$/;

function getPosition(textBefore: string): Label['position'] {
  if (textBefore === '' || textBefore.endsWith('\n')) return 'lineStart';
  return /[\s|;]$/.test(textBefore) ? 'afterSpace' : 'attached';
}

function findLabels(text: string): Label[] {
  const folded = foldWidth(text);
  return [...folded.matchAll(LABEL_PATTERN)].flatMap(({ 0: match, index: start }) => {
    const textBefore = folded.slice(Math.max(0, start - 2), start);
    if (ENUMERATION_PATTERN.test(textBefore)) return [];
    const letterOffset = match.search(/[a-h]/i);
    const letter = match.charAt(letterOffset);
    return {
      letterIndex: OPTION_LETTERS.indexOf(letter.toUpperCase()),
      isLowerCase: letter !== letter.toUpperCase(),
      delimiter: match.slice(letterOffset + 1).trim(),
      position: getPosition(textBefore),
      start,
      end: start + match.length,
    };
  });
}

/** Lower is more certain. Undefined if `label` cannot follow `previous`. */
function rankLabel(label: Label, previous: Label | undefined): number | undefined {
  if (previous && (label.start < previous.end || label.isLowerCase !== previous.isLowerCase)) {
    return label.position === 'lineStart' && label.start >= previous.end ? 2 : undefined;
  }
  const isConsistent = !previous || previous.delimiter === label.delimiter;
  // A letter before a comma or 。 may be a unit that a wrapped stem put first on its line.
  if (label.position === 'lineStart') return /[^,。]/.test(label.delimiter) ? 0 : 2;
  if (label.position === 'afterSpace' && label.delimiter) return 1;
  if (!isConsistent) return undefined;
  if (label.delimiter) return 3;
  return label.position === 'afterSpace' ? 4 : undefined;
}

function selectLabel(labels: Label[], letterIndex: number, previous?: Label): Label | undefined {
  let best: { label: Label; rank: number } | undefined;
  for (const label of labels) {
    const rank = label.letterIndex === letterIndex ? rankLabel(label, previous) : undefined;
    if (rank !== undefined && rank < (best?.rank ?? Infinity)) best = { label, rank };
  }
  return best?.label;
}

function selectSequence(labels: Label[]): Label[] {
  const sequence: Label[] = [];
  let label = selectLabel(labels, 0);
  while (label) {
    sequence.push(label);
    label = selectLabel(labels, sequence.length, label);
  }
  return sequence;
}

function isMisorderedLabel(label: Label, sequence: Label[]): boolean {
  const owner = sequence.filter(({ start }) => start <= label.start).at(-1);
  // A letter right after the owner's label starts its text, as in "C. A、B都对".
  if (!owner || label.start <= owner.end + 1 || !label.delimiter) return false;
  if (label.position === 'lineStart') return true;
  return (
    label.position === 'afterSpace' &&
    label.delimiter === owner.delimiter &&
    label.isLowerCase === owner.isLowerCase &&
    label.letterIndex >= owner.letterIndex
  );
}

function splitAtLabels(text: string, labels: Label[]): LabelledText {
  const sequence = selectSequence(labels);
  if (sequence.length < 2) return { leadingText: text, options: [], hasMisorderedLabel: false };
  return {
    leadingText: text.slice(0, sequence[0]?.start).trim(),
    options: sequence.map((label, index) =>
      text
        .slice(label.end, sequence[index + 1]?.start)
        .replace(/[|;；] *$/, '')
        .trim(),
    ),
    hasMisorderedLabel: labels.some(label => isMisorderedLabel(label, sequence)),
  };
}

function replaceTruthLabels(text: string): string {
  if (text.match(TRUTH_LABEL_PATTERN)?.length !== 2) return text;
  let labelCount = 0;
  return text.replace(TRUTH_LABEL_PATTERN, () => `${OPTION_LETTERS.charAt(labelCount++)}.`);
}

/** Splits text that holds options only. */
export function splitOptions(optionsText: string): LabelledText {
  const text = replaceTruthLabels(optionsText);
  return splitAtLabels(text, findLabels(text));
}

/**
 * Splits a stem from its options. The stem may start with a letter, as in "A、B两点". When `answer`
 * is a truth value, letters are labels only if they label truth values.
 */
export function splitStemAndOptions(questionText: string, answer = ''): LabelledText {
  const text = replaceTruthLabels(questionText);
  const result = splitAtLabels(
    text,
    findLabels(text).filter(label => label.start > 0),
  );
  const isTruth = (value: string) => parseTruth(value) !== undefined;
  const isStatement = isTruth(answer) && !text.includes('\n') && !result.options.some(isTruth);
  return isStatement ? splitAtLabels(text, []) : result;
}

/** The index of the option whose label starts `text`, if one does. */
export function findLeadingLabel(text: string): number | undefined {
  if (/^true\s?[.．、]/i.test(text)) return 0;
  if (/^false\s?[.．、]/i.test(text)) return 1;
  const match = LEADING_LABEL_PATTERN.exec(foldWidth(text));
  const letter = match?.[1] ?? match?.[2];
  return letter ? OPTION_LETTERS.indexOf(letter.toUpperCase()) : undefined;
}

/** Removes the labels from separate options, if every option starts with its own. */
export function removeLabels(options: string[]): string[] {
  const isLabelled = options.every(
    (option, index) => !option || findLeadingLabel(option) === index,
  );
  if (!isLabelled) return options;
  return options.map(option => {
    const labelLength = LEADING_LABEL_PATTERN.exec(foldWidth(option))?.[0].length;
    return labelLength ? option.slice(labelLength) : option.replace(TRUTH_LABEL_PATTERN, '').trim();
  });
}
