import type { LocalizedText } from '../../common/language';
import { JUDGE_OPTIONS, OPTION_LETTERS } from '../../exam/question';
import { entryMessages } from '../messages';
import { type AnswerStyle, parseAnswer } from './answers';
import type { RawQuestion } from './raw-question';
import { findInlineAnswers, removeInlineAnswer } from './stem';

const CORRECT_MARK_PATTERN = /(?<=\S)\s*(?:[(（【[](?:正确答案|答案|[√✓✔])[)）】\]]|[√✓✔✅])$/u;

type KeySource = Pick<RawQuestion, 'stem' | 'options' | 'answers'>;

export interface ResolvedKey {
  /** The stem and options, without the marks that reveal the answer. */
  stem: string;
  options: string[];
  answer: number[];
  /** Text that followed the answer's letters. */
  remarks: string[];
  notes: LocalizedText[];
}

function extractMarkedOptions({ stem, options, answers }: KeySource): KeySource {
  const letters = options
    .map((option, index) => (CORRECT_MARK_PATTERN.test(option) ? OPTION_LETTERS[index] : ''))
    .join('');
  return {
    stem,
    options: options.map(option => option.replace(CORRECT_MARK_PATTERN, '')),
    answers: letters ? [...answers, letters] : answers,
  };
}

/** Reads the key from everywhere the question gives one, and requires all of them to agree. */
export function resolveKey(
  source: KeySource,
  fileStyle: AnswerStyle,
): ResolvedKey | { error: LocalizedText } {
  const { stem, options: givenOptions, answers: givenAnswers } = extractMarkedOptions(source);
  const hasOptions = givenOptions.length > 0;
  const options = hasOptions ? givenOptions : JUDGE_OPTIONS.zh;
  // Without options, 0 and 1 could be positions or truth values.
  const parseText = (text: string) =>
    parseAnswer(text, options, hasOptions ? fileStyle : 'numbers');

  // Beside a given answer, a bracket inside the sentence may be a unit or a symbol: 电流（A）.
  const inlineAnswers = findInlineAnswers(stem);
  const bindingAnswers = inlineAnswers.filter(
    inline =>
      givenAnswers.length === 0 || (inline.isTrailing && 'indexes' in parseText(inline.text)),
  );
  const answers = [...givenAnswers, ...bindingAnswers.map(inline => inline.text)];

  const keys = [];
  for (const result of answers.map(parseText)) {
    if ('error' in result) return result;
    keys.push(result);
  }
  const answer = keys[0]?.indexes;
  if (!answer) return { error: entryMessages.noAnswer };
  if (keys.some(key => key.indexes.join() !== answer.join())) {
    return { error: entryMessages.conflictingAnswers(answers) };
  }

  const revealedAnswer = [...inlineAnswers].reverse().find(inline => {
    const result = parseText(inline.text);
    return 'indexes' in result && result.indexes.join() === answer.join();
  });
  return {
    stem: revealedAnswer ? removeInlineAnswer(stem, revealedAnswer) : stem,
    options,
    answer,
    remarks: keys.flatMap(key => key.remark ?? []),
    notes: inlineAnswers
      .filter(inline => inline !== revealedAnswer)
      .map(inline => entryMessages.letterInStem(inline.text)),
  };
}
