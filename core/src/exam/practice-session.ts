import type { Question } from './question';

/** One question of a practice session. `selection` is null until it is answered. */
export interface PracticeEntry {
  question: Question;
  /** Seeds the order of the options. */
  seed: number;
  selection: number[] | null;
}

export interface PracticeSession {
  entries: PracticeEntry[];
  index: number;
}

export interface SavedEntry extends Omit<PracticeEntry, 'question'> {
  id: string;
  revision: number;
}

export interface SavedSession {
  entries: SavedEntry[];
  index: number;
}

interface ResumeOptions {
  /** What a new session of the same scope would contain now. */
  freshEntries: PracticeEntry[];
  findQuestion(id: string): Question | undefined;
  /** A sample keeps its own questions instead of following `freshEntries`. */
  isSample: boolean;
}

export function createEntries(questions: readonly Question[], seed: number): PracticeEntry[] {
  return questions.map((question, index) => ({
    question,
    seed: (seed + index) >>> 0,
    selection: null,
  }));
}

/**
 * Continues `saved` at the same question, or at the next one if that was retired. Questions that
 * have joined the scope are appended, and a revised question is asked again.
 */
export function resumeSession(
  saved: SavedSession,
  { freshEntries, findQuestion, isSample }: ResumeOptions,
): PracticeSession {
  const freshIds = new Set(freshEntries.map(entry => entry.question.id));
  const entries: PracticeEntry[] = [];
  let index = 0;
  saved.entries.forEach(({ id, revision, seed, selection }, savedIndex) => {
    const isCurrent = savedIndex === saved.index;
    if (isCurrent) index = entries.length;
    const question = findQuestion(id);
    if (question && (isSample || isCurrent || selection || freshIds.has(id))) {
      entries.push({
        question,
        seed,
        selection: question.revision === revision ? selection : null,
      });
    }
  });

  const unansweredCount = entries.filter(entry => !entry.selection).length;
  const isRelevant = (entry: PracticeEntry) =>
    !entry.selection && (isSample || freshIds.has(entry.question.id));
  if (!entries.some(isRelevant)) return { entries: freshEntries, index: 0 };
  if (isSample) return { entries, index: Math.min(index, entries.length - 1) };

  const savedIds = new Set(saved.entries.map(entry => entry.id));
  const addedEntries = freshEntries
    .filter(entry => !savedIds.has(entry.question.id))
    .slice(0, Math.max(0, freshEntries.length - unansweredCount));
  const allEntries = [...entries, ...addedEntries];
  return { entries: allEntries, index: Math.min(index, allEntries.length - 1) };
}
