import type { Question, QuestionInput } from './question';

/** Compares the texts of the correct options, so reordering the options is not a new key. */
export function hasSameKey(left: QuestionInput, right: QuestionInput): boolean {
  const serializeKey = ({ answer, options }: QuestionInput) =>
    JSON.stringify(answer.map(index => options[index]).sort());
  return serializeKey(left) === serializeKey(right);
}

export function createFirstRevision(id: string, input: QuestionInput, order: number): Question {
  return { ...input, id, revision: 1, keyRevision: 1, order };
}

export function createNextRevision(previous: Question, input: QuestionInput): Question {
  const revision = previous.revision + 1;
  const keyRevision = hasSameKey(previous, input) ? previous.keyRevision : revision;
  return { ...input, id: previous.id, revision, keyRevision, order: previous.order };
}
