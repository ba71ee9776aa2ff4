import { entryMessages } from '../messages';
import { removeTrailingEmptyCells, type SourceLocation } from '../source';
import { OPTION_FIELDS } from './columns';
import type { OptionList } from './option-values';
import { splitStemAndOptions } from './options';
import type { RawQuestion, Section } from './raw-question';

const QUESTION_NUMBER_PATTERN = /^\d{1,5}\s?[.．、](?!\d)\s*/;

interface QuestionRecord extends SourceLocation {
  fields: RawQuestion['fields'];
  /** From the field that holds all options together. */
  optionList: OptionList;
  answers: string[];
  section: Section;
}

/** The options are in a field each, together in one field, or else after the stem. */
function locateOptions({ fields, optionList }: QuestionRecord): OptionList & { stem: string } {
  const { stem = '' } = fields;
  const cells = OPTION_FIELDS.map(field => fields[field] ?? '');
  const options = removeTrailingEmptyCells(cells);
  if (options.length > 0) return { stem, options, hasMisorderedLabel: false };
  if (optionList.options.length > 0) return { stem, ...optionList };
  const { leadingText, ...embedded } = splitStemAndOptions(stem, fields.answer);
  return { stem: leadingText, ...embedded };
}

/** Converts a table row or a JSON object. */
export function readQuestionRecord(record: QuestionRecord): RawQuestion {
  const { line, sheet, fields, section } = record;
  const { stem, options, hasMisorderedLabel, flaggedLetters = '' } = locateOptions(record);
  return {
    line,
    sheet,
    stem: fields.hoverbookId ? stem : stem.replace(QUESTION_NUMBER_PATTERN, ''),
    options,
    answers: [...record.answers, flaggedLetters].filter(Boolean),
    explanation: fields.explanation ?? '',
    section,
    fields,
    error: hasMisorderedLabel ? entryMessages.disorderedOptions : undefined,
  };
}
