import { createMemory, type Memory, reviewMemory } from './memory';
import { MIN_TEST_INTERVAL_MS, type QuestionProgress } from './progress';
import type { AnswerEvent, DrillEvent, StudyEvent } from './study-event';

function countAnswer(
  progress: QuestionProgress,
  { isCorrect, timeMs }: AnswerEvent | DrillEvent,
): QuestionProgress {
  return {
    ...progress,
    answerCount: progress.answerCount + 1,
    wrongCount: progress.wrongCount + (isCorrect ? 0 : 1),
    correctStreak: isCorrect ? progress.correctStreak + 1 : 0,
    firstAnswerMs: progress.firstAnswerMs || timeMs,
    lastAnswerMs: timeMs,
    lastSeenMs: timeMs,
  };
}

function getNextMemory(
  { memory, lastSeenMs }: QuestionProgress,
  { isCorrect, timeMs }: AnswerEvent,
): Memory {
  if (!memory) return createMemory(isCorrect, timeMs);
  // The absolute value lets a test follow an answer that a wrong clock dated in the future.
  const isRepeat = Math.abs(timeMs - lastSeenMs) < MIN_TEST_INTERVAL_MS;
  return isRepeat ? memory : reviewMemory(memory, isCorrect, timeMs);
}

/** One step of the derivation. Events must be applied in `compareEvents` order. */
export function applyEvent(progress: QuestionProgress, event: StudyEvent): QuestionProgress {
  switch (event.kind) {
    case 'answer': {
      const { timeMs, revision, selection } = event;
      return {
        ...countAnswer(progress, event),
        revision,
        lastWrong: event.isCorrect ? progress.lastWrong : { timeMs, revision, selection },
        memory: getNextMemory(progress, event),
      };
    }
    case 'read':
      return {
        ...progress,
        lastSeenMs: event.timeMs,
        revision: progress.revision || event.revision,
        memory: progress.memory ?? createMemory(null, event.timeMs),
      };
    case 'bookmark':
      return { ...progress, isBookmarked: event.isBookmarked };
    case 'drill':
      return countAnswer(progress, event);
  }
}
