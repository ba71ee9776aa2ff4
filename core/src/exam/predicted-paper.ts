import * as z from 'zod';
import { contentIdSchema, createIssueOptions, createLocalizedTextSchema } from '../common/schemas';
import { LICENCE_CATEGORIES, type LicenceCategory } from './categories';
import { categoriesSchema } from './category-schemas';
import { MAX_PAPER_QUESTION_COUNT } from './paper-rule';

const paperSectionSchema = z.object({
  categories: categoriesSchema,
  questionIds: z.array(contentIdSchema).min(1).max(MAX_PAPER_QUESTION_COUNT),
});
export type PaperSection = z.infer<typeof paperSectionSchema>;

/** A category's paper consists of the sections that list it. Empty if no section does. */
export function listPaperQuestionIds(
  paper: { sections: PaperSection[] },
  category: LicenceCategory,
): string[] {
  const sections = paper.sections.filter(section => section.categories.includes(category));
  return [...new Set(sections.flatMap(section => section.questionIds))];
}

export const predictedPaperInputSchema = z
  .object({
    order: z.int32().min(0),
    title: createLocalizedTextSchema(120),
    /** Why these questions were chosen. */
    reason: createLocalizedTextSchema(600),
    sections: z.array(paperSectionSchema).min(1).max(50),
  })
  .refine(
    paper =>
      LICENCE_CATEGORIES.every(
        category => listPaperQuestionIds(paper, category).length <= MAX_PAPER_QUESTION_COUNT,
      ),
    createIssueOptions(
      {
        zh: `每个执照类别最多 ${MAX_PAPER_QUESTION_COUNT} 题`,
        en: `Use at most ${MAX_PAPER_QUESTION_COUNT} questions for each licence category`,
      },
      ['sections'],
    ),
  );

export const predictedPaperSchema = predictedPaperInputSchema.safeExtend({ id: contentIdSchema });
export type PredictedPaper = z.infer<typeof predictedPaperSchema>;

/** The ids of the questions whose `isPredicted` is true. */
export function collectPredictedIds(papers: PredictedPaper[]): Set<string> {
  return new Set(papers.flatMap(paper => paper.sections.flatMap(section => section.questionIds)));
}
