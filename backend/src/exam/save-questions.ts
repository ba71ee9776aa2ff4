import { isDeepStrictEqual } from 'node:util';
import type { Question, QuestionInput } from '@hoverbook/core/exam/question';
import { createFirstRevision, createNextRevision } from '@hoverbook/core/exam/question-revision';
import { getSearchText } from '@hoverbook/core/exam/question-search';
import { Any, type EntityManager } from 'typeorm';
import { splitIntoBatches } from '../database/batches';
import { QuestionEntity } from './question.entity';
import { appendRevisions, type ContentWrite, lockStudyContent } from './study-revisions';

export type QuestionWrite = ContentWrite<QuestionInput>;

async function createRevisions(
  manager: EntityManager,
  writes: QuestionWrite[],
): Promise<Question[]> {
  const rows = await manager.findBy(QuestionEntity, { id: Any(writes.map(({ id }) => id)) });
  const currentById = new Map(rows.map(row => [row.id, row.content]));
  const lastOrder = (await manager.maximum(QuestionEntity, 'sortOrder')) ?? 0;
  return writes.flatMap((write, index) => {
    const current = currentById.get(write.id);
    if (!current) return [createFirstRevision(write.id, write.content, lastOrder + index + 1)];
    const isUnchanged = isDeepStrictEqual(current, { ...current, ...write.content });
    return isUnchanged ? [] : [createNextRevision(current, write.content)];
  });
}

async function insertRevisions(manager: EntityManager, questions: Question[]): Promise<void> {
  const revisions = questions.map(content => ({
    id: content.id,
    revision: content.revision,
    content,
  }));
  await appendRevisions(manager, 'question', revisions);
  const rows = questions.map(content => ({
    id: content.id,
    content,
    search_text: getSearchText(content),
  }));
  await manager.query(
    `INSERT INTO questions (id, content, search_text)
     SELECT * FROM jsonb_to_recordset($1) AS (id text, content jsonb, search_text text)
     ON CONFLICT (id) DO UPDATE SET content = excluded.content, search_text = excluded.search_text`,
    [JSON.stringify(rows)],
  );
}

/**
 * Saves any number of validated questions and returns their new revisions. An unchanged question
 * gets none. Call it in a transaction, with distinct ids.
 */
export async function saveQuestions(
  manager: EntityManager,
  writes: QuestionWrite[],
): Promise<Question[]> {
  await lockStudyContent(manager);
  const savedQuestions: Question[] = [];
  for (const batch of splitIntoBatches(writes)) {
    const questions = await createRevisions(manager, batch);
    await insertRevisions(manager, questions);
    savedQuestions.push(...questions);
  }
  return savedQuestions;
}
