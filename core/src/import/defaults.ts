import { type QuestionInput, questionInputSchema } from '../exam/question';
import { type PlaceInput, placeInputSchema } from '../places/place-input';
import type { ImportDefaults, ImportedPlace, ImportedQuestion } from './import-job';

export function applyQuestionDefaults(
  question: ImportedQuestion,
  defaults: ImportDefaults,
): QuestionInput {
  const { categories = defaults.categories, chapter = defaults.chapter } = question;
  return questionInputSchema.parse({ ...question, categories, chapter });
}

/** Also converts the coordinates to WGS-84. */
export function applyPlaceDefaults(place: ImportedPlace, defaults: ImportDefaults): PlaceInput {
  return placeInputSchema.parse({ ...place, datum: place.datum ?? defaults.datum });
}
