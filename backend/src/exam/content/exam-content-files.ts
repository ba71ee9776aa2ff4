import { readFile } from 'node:fs/promises';
import path from 'node:path';
import { contentIdSchema } from '@hoverbook/core/common/schemas';
import { AIRCRAFT_TYPES, joinCategory, LICENCE_LEVELS } from '@hoverbook/core/exam/categories';
import { CHAPTERS } from '@hoverbook/core/exam/chapters';
import { guideSchema } from '@hoverbook/core/exam/guide';
import { predictedPaperSchema } from '@hoverbook/core/exam/predicted-paper';
import { questionInputSchema } from '@hoverbook/core/exam/question';
import {
  chapterSummarySchema,
  type Figure,
  figureSchema,
  keyPointSchema,
  ruleChangeSchema,
} from '@hoverbook/core/exam/study-notes';
import * as z from 'zod';
import { listFiles, readYamlDirectory, readYamlFile } from '../../content/content-files';

/** Files narrow their categories with `aircraft` and `levels`; an omitted list means all. */
const scopedFieldsSchema = z
  .looseObject({
    aircraft: z.array(z.enum(AIRCRAFT_TYPES)).default([...AIRCRAFT_TYPES]),
    levels: z.array(z.enum(LICENCE_LEVELS)).default([...LICENCE_LEVELS]),
  })
  .transform(({ aircraft, levels, ...fields }): unknown => ({
    ...fields,
    categories: aircraft.flatMap(type => levels.map(level => joinCategory(type, level))),
  }));

/** A key point and its questions, which inherit its chapter and categories. */
const keyPointFileSchema = scopedFieldsSchema
  .pipe(keyPointSchema.extend({ questions: z.array(z.looseObject({})) }))
  .transform(({ questions, ...keyPoint }): unknown => {
    const { id: keyPointId, chapter, categories } = keyPoint;
    return {
      keyPoint,
      questions: questions.map(fields => ({ ...fields, keyPointId, chapter, categories })),
    };
  })
  .pipe(
    z.object({
      keyPoint: keyPointSchema,
      questions: z.array(questionInputSchema.safeExtend({ id: contentIdSchema })),
    }),
  );

const ruleChangesFileSchema = z
  .array(ruleChangeSchema.omit({ order: true }))
  .transform(ruleChanges => ruleChanges.map((ruleChange, order) => ({ ...ruleChange, order })));

/** `{id, order, title, reason, sections: [{aircraft?, levels?, questionIds}]}` */
const predictedPaperFileSchema = z
  .looseObject({ sections: z.array(scopedFieldsSchema) })
  .transform((fields): unknown => fields)
  .pipe(predictedPaperSchema);

async function readFigures(directory: string): Promise<Figure[]> {
  const filePaths = await listFiles(directory, '.svg');
  return Promise.all(
    filePaths.map(async filePath =>
      figureSchema.parse({
        id: path.basename(filePath, '.svg'),
        svg: await readFile(filePath, 'utf8'),
      }),
    ),
  );
}

/** Reads and validates content/exam. Questions are in syllabus order. */
export async function readExamContent(contentDirectory: string) {
  const resolvePath = (name: string) => path.join(contentDirectory, 'exam', name);
  const keyPointFiles = await readYamlDirectory(resolvePath('key-points'), keyPointFileSchema);
  keyPointFiles.sort(
    ({ keyPoint: left }, { keyPoint: right }) =>
      CHAPTERS.indexOf(left.chapter) - CHAPTERS.indexOf(right.chapter) || left.order - right.order,
  );
  return {
    questions: keyPointFiles.flatMap(file => file.questions),
    keyPoints: keyPointFiles.map(file => file.keyPoint),
    summaries: await readYamlDirectory(
      resolvePath('summaries'),
      scopedFieldsSchema.pipe(chapterSummarySchema),
    ),
    ruleChanges: await readYamlFile(resolvePath('rule-changes.yaml'), ruleChangesFileSchema),
    figures: await readFigures(resolvePath('figures')),
    guides: await readYamlDirectory(resolvePath('guides'), guideSchema),
    predictedPapers: await readYamlDirectory(
      resolvePath('predicted-papers'),
      predictedPaperFileSchema,
    ),
  };
}
