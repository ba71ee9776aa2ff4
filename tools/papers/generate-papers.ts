// Writes content/exam/predicted-papers from the bank and its topic weights.
import { mkdir, writeFile } from 'node:fs/promises';
import path from 'node:path';
import {
  LICENCE_CATEGORIES,
  type LicenceCategory,
  splitCategory,
} from '@hoverbook/core/exam/categories';
import { getLatestYear } from '@hoverbook/core/exam/practice';
import type { Question } from '@hoverbook/core/exam/question';
import { createFirstRevision } from '@hoverbook/core/exam/question-revision';
import { dump as formatYaml } from 'js-yaml';
import * as z from 'zod';
import { CONTENT_DIRECTORY, readYamlFile } from '../../backend/src/content/content-files';
import { readExamContent } from '../../backend/src/exam/content/exam-content-files';
import { PAPER_THEMES } from './paper-themes';
import { selectQuestionIds } from './select-questions';

const OUTPUT_DIRECTORY = path.join(CONTENT_DIRECTORY, 'exam/predicted-papers');

interface Section {
  aircraft: string[];
  levels: string[];
  questionIds: string[];
}

/** Lists each question once, in the section of the categories that use it. */
function groupIntoSections(idsByCategory: Map<LicenceCategory, string[]>): Section[] {
  const sections = new Map<string, Section>();
  for (const id of new Set([...idsByCategory.values()].flat())) {
    const categories = LICENCE_CATEGORIES.filter(name => idsByCategory.get(name)?.includes(id));
    const section = sections.get(categories.join()) ?? {
      aircraft: [...new Set(categories.map(category => splitCategory(category).aircraft))],
      levels: [...new Set(categories.map(category => splitCategory(category).level))],
      questionIds: [] as string[],
    };
    section.questionIds.push(id);
    sections.set(categories.join(), section);
  }
  return [...sections.values()];
}

const content = await readExamContent(CONTENT_DIRECTORY);
const questions = content.questions.map((question, order) =>
  createFirstRevision(question.id, question, order),
);
const topicWeights = await readYamlFile(
  path.join(CONTENT_DIRECTORY, 'exam/topics.yaml'),
  z.record(z.string(), z.number()),
);
const latestYear = getLatestYear(questions);
const usedIds = new Set<string>();

await mkdir(OUTPUT_DIRECTORY, { recursive: true });
for (const [order, { isInFocus, ...description }] of PAPER_THEMES.entries()) {
  const criteria = {
    topicWeights,
    usedIds,
    isInFocus: (question: Question) => isInFocus(question, latestYear),
  };
  const idsByCategory = new Map(
    LICENCE_CATEGORIES.map(name => [name, selectQuestionIds(questions, name, criteria)]),
  );
  const sections = groupIntoSections(idsByCategory);
  for (const id of sections.flatMap(section => section.questionIds)) usedIds.add(id);
  await writeFile(
    path.join(OUTPUT_DIRECTORY, `${description.id}.yaml`),
    formatYaml({ ...description, order, sections }, { lineWidth: -1 }),
  );
}
