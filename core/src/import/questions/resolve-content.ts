import type { LocalizedText } from '../../common/language';
import { JUDGE_OPTIONS, OPTION_LETTERS, type QuestionInput } from '../../exam/question';
import { entryMessages } from '../messages';
import { OBJECT_MARKER, removeTrailingEmptyCells } from '../source';
import { cleanText, removeBoldMarks } from '../text';
import { type AnswerStyle, parseAnswer } from './answers';
import { removeLabels } from './options';
import type { RawQuestion } from './raw-question';
import { type ResolvedKey, resolveKey } from './resolve-key';
import { findInlineAnswers, removeStemTags } from './stem';
import { type DeclaredType, parseTruth, parseTypeName } from './vocabulary';

type Content = Pick<QuestionInput, 'type' | 'stem' | 'options' | 'answer' | 'explanation'>;
type Failure = { error: LocalizedText };
export type ContentResult = { content: Content; notes: LocalizedText[] } | Failure;

// The marker, a Markdown or HTML image, or WPS's picture-in-cell formula.
const OBJECT_PATTERN = new RegExp(
  String.raw`${OBJECT_MARKER}|!\[[^\]]{0,200}\]\([^)]*\)|<img\s[^>]*>|=DISPIMG\([^)]*\)`,
  'g',
);

const hasObject = (text: string) => text.search(OBJECT_PATTERN) !== -1;
const cleanPart = (text: string) => cleanText(removeBoldMarks(text));

/** A heading may be stale, so it only decides between single and multiple choice. */
function resolveType(
  { options, answer }: ResolvedKey,
  ownType: DeclaredType | undefined,
  sectionType: DeclaredType | undefined,
): Pick<Content, 'type' | 'options' | 'answer'> | Failure {
  const truths = options.map(parseTruth);
  const isTrueOrFalse = truths.length === 2 && truths.includes(true) && truths.includes(false);
  if (ownType === 'judge' && !isTrueOrFalse) return { error: entryMessages.notTrueOrFalse };

  const isJudge = isTrueOrFalse && ownType !== 'single' && ownType !== 'multi';
  const declaredType = ownType ?? sectionType;
  if (answer.length > 1 && (isJudge || declaredType === 'single')) {
    return { error: entryMessages.severalAnswers };
  }
  if (isJudge) {
    return {
      type: 'judge',
      options: JUDGE_OPTIONS.zh,
      answer: answer.map(index => (truths[index] ? 0 : 1)),
    };
  }
  return {
    type: answer.length > 1 || declaredType === 'multi' ? 'multi' : 'single',
    options,
    answer,
  };
}

/** Cleans a question that people typed, and works out its type and key. */
export function resolveContent(raw: RawQuestion, style: AnswerStyle): ContentResult {
  const { stem, type: taggedType } = removeStemTags(cleanPart(raw.stem));
  const typeName = raw.fields.type || taggedType;
  const ownType = typeName ? (parseTypeName(typeName) ?? 'unsupported') : undefined;
  const sectionType = parseTypeName(raw.section.type ?? '');
  const declaredType = ownType ?? sectionType;
  const options = removeTrailingEmptyCells(removeLabels(raw.options.map(cleanPart)));
  const answers = raw.answers.map(cleanPart).filter(Boolean);
  const notes: LocalizedText[] = [];

  if (ownType === 'unsupported' || (declaredType === 'unsupported' && options.length === 0)) {
    return { error: entryMessages.unsupportedType(typeName ?? raw.section.type ?? '') };
  }
  if (raw.error) return { error: raw.error };
  if (!stem) return { error: entryMessages.noStem };
  if (raw.fields.picture || [stem, ...options].some(hasObject)) {
    return { error: entryMessages.hasObject };
  }
  if (options.includes('')) {
    return { error: entryMessages.emptyOption(OPTION_LETTERS.charAt(options.indexOf(''))) };
  }
  if (options.length === 1) return { error: entryMessages.noOptions };
  if (options.length === 0) {
    if (ownType && ownType !== 'judge') return { error: entryMessages.noOptions };
    const answer = answers[0] ?? findInlineAnswers(stem)[0]?.text;
    if (answer && parseTruth(answer) === undefined) {
      if (declaredType !== 'judge') return { error: entryMessages.noOptions };
      notes.push(entryMessages.letterAsTruth);
    }
  }

  const key = resolveKey({ stem, options, answers }, style);
  if ('error' in key) return key;
  const typed = resolveType(key, ownType, sectionType);
  if ('error' in typed) return typed;

  if (hasObject(raw.explanation)) notes.push(entryMessages.ignoredObject);
  const explanation = [...key.remarks, raw.explanation.replace(OBJECT_PATTERN, '')].join('\n');
  return {
    content: { ...typed, stem: key.stem, explanation: cleanPart(explanation) },
    notes: [...notes, ...key.notes],
  };
}

/** An exported row is taken as it is, so that no clean-up rule can change its text. */
export function resolveExportedContent(raw: RawQuestion): ContentResult {
  const { stem, explanation, fields } = raw;
  const type = parseTypeName(fields.type ?? '');
  if (!type || type === 'choice' || type === 'unsupported') {
    return { error: entryMessages.unsupportedType(fields.type ?? '') };
  }
  const [answer] = raw.answers;
  if (!answer) return { error: entryMessages.noAnswer };
  const key = parseAnswer(answer, raw.options, 'letters');
  if ('error' in key) return key;
  return {
    content: { type, stem, options: raw.options, answer: key.indexes, explanation },
    notes: [],
  };
}
