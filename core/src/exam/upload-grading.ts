import type { Language } from '../common/language';
import { Refusal } from '../common/refusal';
import { type Attempt, type AttemptInput, listAttemptReferences } from './attempt';
import { createDrill } from './drills/drill';
import { formatReference, type Question, type QuestionReference } from './question';
import { examRefusals } from './refusals';
import { isCorrectSelection, scorePaper } from './scoring';
import type { StudyEvent } from './study-event';
import type { RefusedItem, StudyRecord, StudyUpload, UploadResult } from './study-upload';

type UploadItem = AttemptInput | StudyEvent | RefusedItem;
type GetRevision = (reference: QuestionReference) => Question;

/** The question revisions that `gradeUpload` needs. */
export function listUploadReferences({ attempts, events }: StudyUpload): QuestionReference[] {
  return [
    ...attempts.flatMap(item => ('refusal' in item ? [] : listAttemptReferences(item))),
    ...events.flatMap(item =>
      'revision' in item ? [{ id: item.questionId, revision: item.revision }] : [],
    ),
  ];
}

function assertOptionsExist(options: string[], indexes: number[]): void {
  if (indexes.some(index => index >= options.length)) throw examRefusals.unknownOption();
}

function gradeAttempt(input: AttemptInput, getRevision: GetRevision): Attempt {
  const questions = listAttemptReferences(input).map(getRevision);
  questions.forEach(({ options }, index) => {
    const optionOrder = input.optionOrders[index] ?? [];
    const isPermutation =
      optionOrder.length === options.length &&
      options.every((_, optionIndex) => optionOrder.includes(optionIndex));
    if (!isPermutation) throw examRefusals.unknownOption();
    assertOptionsExist(options, input.answers[index] ?? []);
  });
  return {
    kind: 'attempt',
    ...input,
    ...scorePaper(questions, input.answers, input.rule.passScore),
  };
}

function gradeEvent(event: StudyEvent, getRevision: GetRevision): StudyEvent {
  if (event.kind === 'bookmark' || event.kind === 'read') return event;
  const question =
    event.kind === 'drill'
      ? createDrill(event.drillKind, event.seed)
      : getRevision({ id: event.questionId, revision: event.revision });
  assertOptionsExist(question.options, event.selection);
  return { ...event, isCorrect: isCorrectSelection(question, event.selection) };
}

function gradeItem(item: UploadItem, getRevision: GetRevision): StudyRecord | RefusedItem {
  if ('refusal' in item) return item;
  try {
    return 'questionIds' in item ? gradeAttempt(item, getRevision) : gradeEvent(item, getRevision);
  } catch (error) {
    if (error instanceof Refusal) return { id: item.id, refusal: error };
    throw error;
  }
}

/** Scores each item against the server's `revisions`, ignoring the verdicts that the device sent. */
export function gradeUpload(
  upload: StudyUpload,
  revisions: Question[],
  language: Language,
): { records: StudyRecord[]; result: UploadResult } {
  const revisionsByReference = new Map(
    revisions.map(question => [formatReference(question), question]),
  );
  const getRevision: GetRevision = reference => {
    const question = revisionsByReference.get(formatReference(reference));
    if (!question) throw examRefusals.unknownRevision();
    return question;
  };

  const records: StudyRecord[] = [];
  const refused: UploadResult['refused'] = [];
  for (const item of [...upload.attempts, ...upload.events]) {
    const graded = gradeItem(item, getRevision);
    if ('refusal' in graded) {
      refused.push({
        id: graded.id,
        code: graded.refusal.code,
        message: graded.refusal.text[language],
      });
    } else {
      records.push(graded);
    }
  }
  return { records, result: { acceptedCount: records.length, refused } };
}
