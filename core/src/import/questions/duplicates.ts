import type { QuestionInput } from '../../exam/question';
import { createEntry } from '../entries';
import type { ImportEntry } from '../import-job';
import { entryMessages } from '../messages';
import { foldWidth } from '../text';

export type ComparedQuestion = Pick<QuestionInput, 'stem' | 'options' | 'answer' | 'figureId'>;

// Letter case and superscripts are kept: mW is not MW, and 10² is not 102.
function normalizeWording(text: string): string {
  return foldWidth(text)
    .replace(/\s/g, '')
    .replace(/\(\)|_/g, '')
    .replace(/[。.?:;]{1,3}$/, '');
}

/** Equal for questions that differ only in spacing, blanks, final punctuation or option order. */
export function getFingerprint({ stem, options, figureId }: ComparedQuestion): string {
  return JSON.stringify([normalizeWording(stem), options.map(normalizeWording).sort(), figureId]);
}

export function getKeyText({ options, answer }: ComparedQuestion): string {
  return JSON.stringify(answer.map(index => normalizeWording(options[index] ?? '')).sort());
}

/** Keeps the first occurrence of each question in a file. */
export function markRepeatedQuestions(entries: ImportEntry[]): ImportEntry[] {
  const originals = new Map<string, { entry: ImportEntry; keyText: string }>();
  const usedIds = new Set<string>();
  return entries.map(entry => {
    const { question, excerpt } = entry;
    if (!question) return entry;
    const fingerprint = getFingerprint(question);
    const keyText = getKeyText(question);
    const original = originals.get(fingerprint);
    if (original) {
      return original.keyText === keyText
        ? createEntry(entry, 'duplicate', excerpt, entryMessages.repeatedInFile(original.entry))
        : createEntry(entry, 'refused', excerpt, entryMessages.conflictInFile(original.entry));
    }
    if (question.id) {
      if (usedIds.has(question.id))
        return createEntry(entry, 'refused', excerpt, entryMessages.idInUse);
      usedIds.add(question.id);
    }
    originals.set(fingerprint, { entry, keyText });
    return entry;
  });
}
