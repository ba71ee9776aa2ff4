import { applyEvent } from '@hoverbook/core/exam/apply-event';
import { randomUUID } from 'node:crypto';
import { createRandom, pickInteger } from '@hoverbook/core/common/random';
import { DAY_MS, MINUTE_MS, SECOND_MS } from '@hoverbook/core/common/time';
import { listAttemptAnswers } from '@hoverbook/core/exam/attempt';
import { advanceClock } from '@hoverbook/core/exam/attempt-clock';
import { DEFAULT_CATEGORY } from '@hoverbook/core/exam/categories';
import { createDailyPlan, listPlanQuestions } from '@hoverbook/core/exam/daily-plan';
import { finishAttempt, startAttempt } from '@hoverbook/core/exam/live-attempt';
import { drawPaper, listCandidates } from '@hoverbook/core/exam/paper-drawing';
import { getDefaultPaperRule } from '@hoverbook/core/exam/paper-rule';
import {
  EMPTY_PROGRESS,
  getProgressId,
  type QuestionProgress,
} from '@hoverbook/core/exam/progress';
import type { Question } from '@hoverbook/core/exam/question';
import { isCorrectSelection } from '@hoverbook/core/exam/scoring';
import type { StudyRecord } from '@hoverbook/core/exam/study-upload';
import { appendStudyRecords } from '../../backend/src/exam/append-study-records';
import { QuestionEntity } from '../../backend/src/exam/question.entity';
import type { DemoContext } from './seed-demo-data';

const RANDOM_SEED = 8;
/** The share of correct answers on each day, up to yesterday. Every second day has a mock exam. */
const DAILY_CORRECT_PERCENTS = [68, 70, 78, 86, 86, 89, 92, 96];
const RULE = getDefaultPaperRule(DEFAULT_CATEGORY, 'standard');

function simulateStudy(bank: Question[], nowMs: number): StudyRecord[] {
  const random = createRandom(RANDOM_SEED);
  const records: StudyRecord[] = [];
  const progressById = new Map<string, QuestionProgress>();
  const getProgress = (id: string) => progressById.get(id) ?? EMPTY_PROGRESS;
  let timeMs = 0;

  function addRecord(record: StudyRecord) {
    records.push(record);
    for (const event of record.kind === 'attempt' ? listAttemptAnswers(record) : [record]) {
      progressById.set(getProgressId(event), applyEvent(getProgress(getProgressId(event)), event));
    }
  }

  function createStamp() {
    timeMs += 20 * SECOND_MS;
    return { id: randomUUID(), timeMs, logicalTime: timeMs };
  }

  function pickSelection({ answer, options }: Question, correctPercent: number): number[] {
    const wrongIndex = [...options.keys()].find(index => !answer.includes(index)) ?? 0;
    return pickInteger(random, 1, 100) <= correctPercent ? answer : [wrongIndex];
  }

  function simulateDailyPlan(correctPercent: number) {
    const questions = listPlanQuestions(createDailyPlan(bank, getProgress, null, timeMs));
    for (const question of questions) {
      const { id: questionId, revision } = question;
      const selection = pickSelection(question, correctPercent);
      const isCorrect = isCorrectSelection(question, selection);
      addRecord({ ...createStamp(), kind: 'answer', questionId, revision, selection, isCorrect });
    }
    addRecord({
      ...createStamp(),
      kind: 'bookmark',
      questionId: questions[0]!.id,
      isBookmarked: true,
    });
  }

  function simulateMockExam(correctPercent: number) {
    const questions = drawPaper(bank, RULE, getProgress, random)!;
    const { paper, sheet } = startAttempt(
      randomUUID(),
      { rule: RULE, predictedPaperId: null, questions },
      timeMs,
      random,
    );
    const answers = questions.map(question => pickSelection(question, correctPercent));
    timeMs += 35 * MINUTE_MS + pickInteger(random, 0, 900) * SECOND_MS;
    addRecord(
      finishAttempt(
        { paper, sheet: { ...sheet, answers, flagged: [6, 41] } },
        advanceClock(sheet.clock, timeMs, 0),
        timeMs,
      ),
    );
  }

  DAILY_CORRECT_PERCENTS.forEach((correctPercent, dayIndex) => {
    timeMs = nowMs - (DAILY_CORRECT_PERCENTS.length - dayIndex) * DAY_MS;
    simulateDailyPlan(correctPercent);
    if (dayIndex % 2 === 1) simulateMockExam(correctPercent);
  });
  return records;
}

/** Eight days of study for the first test login. */
export async function seedDemoStudyHistory({ manager, nowMs, users }: DemoContext): Promise<void> {
  const rows = await manager.find(QuestionEntity, {
    where: { status: 'published' },
    order: { sortOrder: 'ASC' },
  });
  const bank = listCandidates(
    rows.map(row => row.content),
    RULE,
  );
  await appendStudyRecords(manager, users[0]!.id, simulateStudy(bank, nowMs));
}
