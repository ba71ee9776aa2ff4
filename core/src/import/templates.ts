import type { Language } from '../common/language';
import type { ImportKind } from './import-job';
import { PLACE_COLUMNS, type PlaceField } from './places/columns';
import { QUESTION_COLUMNS, type QuestionField } from './questions/columns';

const QUESTION_FIELDS: QuestionField[] = [
  'type',
  'stem',
  'optionA',
  'optionB',
  'optionC',
  'optionD',
  'answer',
  'explanation',
  'chapter',
  'categories',
];
const PLACE_FIELDS: PlaceField[] = [
  'kind',
  'name',
  'phone',
  'province',
  'city',
  'address',
  'lat',
  'lng',
  'datum',
  'brandIds',
  'licenceCategories',
];

const TEMPLATE_COLUMNS = {
  questions: QUESTION_FIELDS.map(field => QUESTION_COLUMNS[field]),
  places: PLACE_FIELDS.map(field => PLACE_COLUMNS[field]),
};

/** The hints are in the header, because an example row could be imported by mistake. */
export function createTemplateHeader(kind: ImportKind, language: Language): string[] {
  return TEMPLATE_COLUMNS[kind].map(({ title, hint }) =>
    hint ? `${title[language]} (${hint[language]})` : title[language],
  );
}
