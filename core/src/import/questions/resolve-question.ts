import type { LocalizedText } from '../../common/language';
import { contentIdSchema } from '../../common/schemas';
import { DEFAULT_CATEGORY } from '../../exam/categories';
import { CHAPTERS } from '../../exam/chapters';
import { QUESTION_STATUSES, questionInputSchema } from '../../exam/question';
import { createEntry, describeIssues } from '../entries';
import type { ImportEntry } from '../import-job';
import { parseCategories } from '../licence-names';
import { entryMessages } from '../messages';
import { foldWidth, hasDamagedCharacters, normalizeName } from '../text';
import type { AnswerStyle } from './answers';
import { QUESTION_COLUMNS } from './columns';
import { readOptionList } from './option-values';
import { findOutdatedRule } from './outdated-law';
import type { RawQuestion } from './raw-question';
import { resolveContent, resolveExportedContent } from './resolve-content';
import { parseChapter, parseTruth } from './vocabulary';

/** The year of the current Regulation. The present year would list a whole old bank as new. */
const DEFAULT_YEAR_TAG = 2024;

function readDetails({ fields }: RawQuestion) {
  return {
    yearTag: fields.yearTag
      ? Number(foldWidth(fields.yearTag).replace(/年$/, ''))
      : DEFAULT_YEAR_TAG,
    status: QUESTION_STATUSES.find(status => status === normalizeName(fields.status ?? '')),
    topic: fields.topic,
    source: fields.source,
    keyPointId: fields.keyPointId || null,
    figureId: fields.figureId || null,
    isScenario: parseTruth(fields.isScenario ?? ''),
    en: fields.enStem
      ? {
          stem: fields.enStem,
          options: readOptionList(fields.enOptions).options,
          explanation: fields.enExplanation,
          source: fields.enSource,
        }
      : null,
  };
}

/** Many banks keep their chapters in a column named 类别 or category. */
export function readScope({ fields, section }: RawQuestion) {
  const categories = parseCategories(fields.categories ?? '');
  const chapterName = fields.chapter || (categories ? '' : fields.categories) || section.chapter;
  return { categories, chapter: parseChapter(chapterName ?? '') };
}

/** Returns the question's entry, followed by any notes on it. */
export function resolveQuestion(raw: RawQuestion, style: AnswerStyle): ImportEntry[] {
  const texts = [raw.stem, ...raw.options, raw.explanation, ...Object.values(raw.fields)];
  const refuseQuestion = (message: LocalizedText) => [
    createEntry(raw, 'refused', raw.stem || texts.join(' '), message),
  ];
  if (texts.some(hasDamagedCharacters)) return refuseQuestion(entryMessages.damagedText);

  const id = raw.fields.hoverbookId || undefined;
  if (id && !contentIdSchema.safeParse(id).success) {
    return refuseQuestion(entryMessages.unknownValue(QUESTION_COLUMNS.hoverbookId.title, id));
  }
  const result = id ? resolveExportedContent(raw) : resolveContent(raw, style);
  if ('error' in result) return refuseQuestion(result.error);

  // The scope may be chosen after the preview, and any scope gives the same validation result.
  const { data, error } = questionInputSchema.safeParse({
    ...result.content,
    ...readDetails(raw),
    categories: [DEFAULT_CATEGORY],
    chapter: CHAPTERS[0],
  });
  if (error) return refuseQuestion(describeIssues(error.issues, QUESTION_COLUMNS));
  const question = { ...data, ...readScope(raw), id };

  // An exported row has the status that an editor gave it.
  const rule = id ? undefined : findOutdatedRule(question);
  const entry: ImportEntry = rule
    ? {
        ...createEntry(raw, 'outdated', question.stem, entryMessages.outdatedLaw(rule.currentRule)),
        question: { ...question, status: 'draft' },
      }
    : { ...createEntry(raw, 'added', question.stem), question };
  return [entry, ...result.notes.map(note => createEntry(raw, 'note', question.stem, note))];
}
