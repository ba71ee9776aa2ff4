import type { LocalizedText } from '../../common/language';
import type { ImportEntry } from '../import-job';
import type { SourceLocation } from '../source';
import type { QuestionField } from './columns';

/** What the headings above a question say, as written. */
export interface Section {
  type?: string;
  chapter?: string;
}

/** A question's parts as the file gives them, whatever its format. */
export interface RawQuestion extends SourceLocation {
  stem: string;
  options: string[];
  /** Every answer given outside the stem. They must agree. */
  answers: string[];
  explanation: string;
  section: Section;
  /** The other cells of a table row, or properties of a JSON object. */
  fields: Partial<Record<QuestionField, string>>;
  /** The JSON object has the shape of this API's questions, whose answers count from 0. */
  hasApiShape?: boolean;
  /** Why the question's layout could not be read. */
  error?: LocalizedText;
}

export interface RawBank {
  questions: RawQuestion[];
  /** The parts of the file that are not in `questions`. */
  entries: ImportEntry[];
}
