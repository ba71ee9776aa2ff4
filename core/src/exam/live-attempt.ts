import type { Random } from '../common/random';
import type { Attempt } from './attempt';
import { type AttemptClock, hasExpired, startClock } from './attempt-clock';
import { createOptionOrder } from './option-order';
import type { PaperRule } from './paper-rule';
import type { Question } from './question';
import { scorePaper } from './scoring';
import { toggleAnswer } from './selection';

export interface PaperDefinition {
  rule: PaperRule;
  predictedPaperId: string | null;
  questions: Question[];
}

/** Fixed at the start, so that later changes to the bank or the rule do not affect the attempt. */
export interface AttemptPaper extends PaperDefinition {
  id: string;
  optionOrders: number[][];
}

export interface AttemptSheet {
  answers: number[][];
  flagged: number[];
  questionIndex: number;
  clock: AttemptClock;
}

/** An attempt in progress. */
export interface LiveAttempt {
  paper: AttemptPaper;
  sheet: AttemptSheet;
}

export function startAttempt(
  id: string,
  definition: PaperDefinition,
  nowMs: number,
  random: Random,
): LiveAttempt {
  const { questions, rule } = definition;
  return {
    paper: {
      ...definition,
      id,
      optionOrders: questions.map(question => createOptionOrder(question, random)),
    },
    sheet: {
      answers: questions.map(() => []),
      flagged: [],
      questionIndex: 0,
      clock: startClock(rule.durationMin, nowMs),
    },
  };
}

/** Applies a tap on the stored option `optionIndex` of the current question. */
export function selectOption({ paper, sheet }: LiveAttempt, optionIndex: number): AttemptSheet {
  const { type } = paper.questions[sheet.questionIndex]!;
  const answers = sheet.answers.map((selection, index) =>
    index === sheet.questionIndex ? toggleAnswer(type, selection, optionIndex) : selection,
  );
  return { ...sheet, answers };
}

export function countBlanks(answers: number[][]): number {
  return answers.filter(selection => selection.length === 0).length;
}

/** Scores the attempt as of the new reading `clock` or the deadline, whichever is earlier. */
export function finishAttempt(
  { paper, sheet }: LiveAttempt,
  clock: AttemptClock,
  logicalTime: number,
): Attempt {
  const { category, format, durationMin, passScore } = paper.rule;
  return {
    kind: 'attempt',
    id: paper.id,
    category,
    rule: { format, durationMin, passScore },
    predictedPaperId: paper.predictedPaperId,
    questionIds: paper.questions.map(question => question.id),
    revisions: paper.questions.map(question => question.revision),
    optionOrders: paper.optionOrders,
    answers: sheet.answers,
    flagged: sheet.flagged,
    startedAt: new Date(clock.startMs).toISOString(),
    submittedAt: new Date(Math.min(clock.observedMs, clock.deadlineMs)).toISOString(),
    logicalTime,
    status: hasExpired(sheet.clock, clock) ? 'expired' : 'submitted',
    ...scorePaper(paper.questions, sheet.answers, passScore),
  };
}
