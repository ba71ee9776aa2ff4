import { DAY_MS } from '../common/time';
import type { Chapter } from './chapters';
import { getMissRisk, type GroupValues, type Memory, STREAK_GROUPS } from './memory';
import { type ChapterQuota, getSeenCount } from './paper-drawing';
import { type GetProgress, hasChangedKey } from './progress';

/** Candidates improve as they study, so older first tries count for less. */
const FIRST_TRY_HALF_LIFE_MS = 14 * DAY_MS;

/** One chapter's past results, and the composition of its part of the next paper. */
export interface ChapterEvidence {
  chapter: Chapter;
  drawCount: number;
  testedCount: number;
  firstTryWeight: number;
  firstTryMissWeight: number;
  reviewMissCounts: GroupValues;
  reviewRiskSums: GroupValues;
  /** The expected number of drawn questions that are new to the candidate. */
  drawnUnseenCount: number;
  /** By streak group, the expected total risk of the other drawn questions. */
  drawnRiskSums: GroupValues;
}

/** Mirrors `drawPaper`: tiers of equal seen count are exhausted in ascending order. */
function getExpectedDraw(tiers: Map<number, (Memory | null)[]>, drawCount: number, timeMs: number) {
  const drawnRiskSums: GroupValues = [0, 0, 0];
  let drawnUnseenCount = 0;
  let remainingCount = drawCount;
  for (const [, memories] of [...tiers].sort(([left], [right]) => left - right)) {
    if (remainingCount <= 0) break;
    const drawProbability = Math.min(1, remainingCount / memories.length);
    for (const memory of memories) {
      if (memory)
        drawnRiskSums[memory.streakGroup] += drawProbability * getMissRisk(memory, timeMs);
      else drawnUnseenCount += drawProbability;
    }
    remainingCount -= memories.length;
  }
  return { drawnUnseenCount, drawnRiskSums };
}

export function collectEvidence(
  { chapter, candidates, drawCount }: ChapterQuota,
  getProgress: GetProgress,
  timeMs: number,
): ChapterEvidence {
  const tiers = new Map<number, (Memory | null)[]>();
  const reviewMissCounts: GroupValues = [0, 0, 0];
  const reviewRiskSums: GroupValues = [0, 0, 0];
  let testedCount = 0;
  let firstTryWeight = 0;
  let firstTryMissWeight = 0;

  for (const question of candidates) {
    const progress = getProgress(question.id);
    const { memory } = progress;
    const tier = tiers.get(getSeenCount(progress)) ?? [];
    tier.push(hasChangedKey(question, progress) ? null : memory);
    tiers.set(getSeenCount(progress), tier);
    if (!memory || memory.testCount === 0) continue;

    testedCount += 1;
    if (memory.isFirstTryCorrect !== null) {
      const weight = 0.5 ** (Math.abs(timeMs - progress.firstAnswerMs) / FIRST_TRY_HALF_LIFE_MS);
      firstTryWeight += weight;
      if (!memory.isFirstTryCorrect) firstTryMissWeight += weight;
    }
    for (const group of STREAK_GROUPS) {
      reviewMissCounts[group] += memory.missCounts[group];
      reviewRiskSums[group] += memory.riskSums[group];
    }
  }

  return {
    chapter,
    drawCount,
    testedCount,
    firstTryWeight,
    firstTryMissWeight,
    reviewMissCounts,
    reviewRiskSums,
    ...getExpectedDraw(tiers, drawCount, timeMs),
  };
}
