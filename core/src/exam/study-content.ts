import * as z from 'zod';
import { contentIdSchema } from '../common/schemas';
import { guideSchema } from './guide';
import { paperRuleSchema } from './paper-rule';
import { predictedPaperSchema } from './predicted-paper';
import { questionSchema } from './question';
import {
  chapterSummarySchema,
  figureSchema,
  keyPointSchema,
  ruleChangeSchema,
} from './study-notes';

/** Everything that a phone downloads in order to study offline, by kind. */
const STUDY_CONTENT_SCHEMAS = {
  question: questionSchema,
  'key-point': keyPointSchema,
  summary: chapterSummarySchema,
  'rule-change': ruleChangeSchema,
  figure: figureSchema,
  guide: guideSchema,
  'predicted-paper': predictedPaperSchema,
  'paper-rule': paperRuleSchema,
};
export type StudyContentKind = keyof typeof STUDY_CONTENT_SCHEMAS;

export type StudyContent = {
  [Kind in StudyContentKind]: z.infer<(typeof STUDY_CONTENT_SCHEMAS)[Kind]>;
};

/** One item of the changes feed. A null `content` removes the item. */
export type StudyChange<Kinds extends StudyContentKind = StudyContentKind> = {
  [Kind in Kinds]: { kind: Kind; id: string; content: StudyContent[Kind] | null };
}[Kinds];

export const studyChangeSchema = z.union(
  Object.entries(STUDY_CONTENT_SCHEMAS).map(([kind, schema]) =>
    z.object({ kind: z.literal(kind), id: contentIdSchema, content: schema.nullable() }),
  ),
);
