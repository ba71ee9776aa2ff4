import type { LocalizedText } from '@hoverbook/core/common/language';
import { applyQuestionDefaults } from '@hoverbook/core/import/defaults';
import type { ImportEntry } from '@hoverbook/core/import/import-job';
import { entryMessages } from '@hoverbook/core/import/messages';
import {
  type ComparedQuestion,
  getFingerprint,
  getKeyText,
} from '@hoverbook/core/import/questions/duplicates';
import type { EntityManager } from 'typeorm';
import { v5 as createNameBasedUuid } from 'uuid';
import { saveQuestions } from '../exam/save-questions';
import { lockStudyContent } from '../exam/study-revisions';
import type { BatchSaver, DuplicateFinder, ImportTarget } from './import-target';
import { readQuestionBatches } from './read-question-batches';

const ID_NAMESPACE = '8f0c7a52-5d0e-4b7b-9c56-3a1e64d2b7f1';

/** An imported question's id comes from its wording, so it is still recognised after an edit. */
function createWordingId(question: ComparedQuestion): string {
  return createNameBasedUuid(Buffer.from(getFingerprint(question)), ID_NAMESPACE);
}

async function createDuplicateFinder(manager: EntityManager): Promise<DuplicateFinder> {
  const ids = new Set<string>();
  const keyTextsByWordingId = new Map<string, string>();
  for await (const questions of readQuestionBatches(manager)) {
    for (const question of questions) {
      ids.add(question.id);
      keyTextsByWordingId.set(createWordingId(question), getKeyText(question));
    }
  }

  return ({ question }: ImportEntry): LocalizedText | undefined => {
    if (!question) return undefined;
    const wordingId = createWordingId(question);
    const keyText = keyTextsByWordingId.get(wordingId);
    if (keyText && keyText !== getKeyText(question)) return entryMessages.conflictInBank;
    if (keyText || ids.has(wordingId)) return entryMessages.alreadyInBank;
    return question.id && ids.has(question.id) ? entryMessages.idInUse : undefined;
  };
}

async function createBatchSaver(manager: EntityManager): Promise<BatchSaver> {
  // The bank may have changed since the preview.
  await lockStudyContent(manager);
  const findDuplicate = await createDuplicateFinder(manager);

  return async (entries, defaults) => {
    const writes = entries
      .filter(entry => !findDuplicate(entry))
      .flatMap(entry => entry.question ?? [])
      .map(question => ({
        id: question.id ?? createWordingId(question),
        content: applyQuestionDefaults(question, defaults),
      }));
    return (await saveQuestions(manager, writes)).length;
  };
}

export const questionTarget: ImportTarget = { createDuplicateFinder, createBatchSaver };
