import { fsrs, type Grade, Rating } from 'ts-fsrs';
import { DAY_MS } from '../common/time';

const scheduler = fsrs();

/** Reviews are grouped by the number of correct tests in a row before them: 0, 1, or more. */
export const STREAK_GROUPS = [0, 1, 2] as const;
export type StreakGroup = (typeof STREAK_GROUPS)[number];
export type GroupValues = [number, number, number];

// Guesses and slips make a miss possible even at a retrievability of 1.
const BASE_RISK = 0.25;
// The power law of practice: each test, even a missed one, makes the next miss less likely.
const PRACTICE_EXPONENT = 0.5;

/** What the tests of one question show. A test is an answer given without a recent look. */
export interface Memory {
  stability: number;
  difficulty: number;
  reviewMs: number;
  dueMs: number;
  testCount: number;
  streakGroup: StreakGroup;
  /** Null when the candidate read the answer before trying. */
  isFirstTryCorrect: boolean | null;
  /** By streak group, the reviews missed and the summed risk of all reviews. */
  missCounts: GroupValues;
  riskSums: GroupValues;
}

function getElapsedDays(memory: Memory, timeMs: number): number {
  return Math.max(0, timeMs - memory.reviewMs) / DAY_MS;
}

/** Proportional to the chance of a miss; readiness estimates the factor for each candidate. */
export function getMissRisk(memory: Memory, timeMs: number): number {
  const retrievability = scheduler.forgetting_curve(
    getElapsedDays(memory, timeMs),
    memory.stability,
  );
  return (BASE_RISK + 1 - retrievability) / Math.max(1, memory.testCount) ** PRACTICE_EXPONENT;
}

function scheduleReview(memory: Memory | null, grade: Grade, timeMs: number) {
  const elapsedDays = memory ? getElapsedDays(memory, timeMs) : 0;
  const { stability, difficulty } = scheduler.next_state(memory, elapsedDays, grade);
  const dueMs = timeMs + scheduler.next_interval(stability, elapsedDays) * DAY_MS;
  return { stability, difficulty, reviewMs: timeMs, dueMs };
}

export function createMemory(isFirstTryCorrect: boolean | null, timeMs: number): Memory {
  return {
    // A question answered correctly at first sight was mostly known already.
    ...scheduleReview(null, isFirstTryCorrect ? Rating.Easy : Rating.Again, timeMs),
    testCount: isFirstTryCorrect === null ? 0 : 1,
    streakGroup: isFirstTryCorrect ? 1 : 0,
    isFirstTryCorrect,
    missCounts: [0, 0, 0],
    riskSums: [0, 0, 0],
  };
}

export function reviewMemory(memory: Memory, isCorrect: boolean, timeMs: number): Memory {
  const missCounts: GroupValues = [...memory.missCounts];
  const riskSums: GroupValues = [...memory.riskSums];
  if (!isCorrect) missCounts[memory.streakGroup] += 1;
  riskSums[memory.streakGroup] += getMissRisk(memory, timeMs);
  const promotedGroup = memory.streakGroup === 0 ? 1 : 2;
  return {
    ...scheduleReview(memory, isCorrect ? Rating.Good : Rating.Again, timeMs),
    testCount: memory.testCount + 1,
    streakGroup: isCorrect ? promotedGroup : 0,
    isFirstTryCorrect: memory.isFirstTryCorrect,
    missCounts,
    riskSums,
  };
}
