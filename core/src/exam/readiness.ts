import { DAY_MS, getChinaDate, getChinaDayStartMs } from '../common/time';
import type { Chapter } from './chapters';
import { type GroupValues, STREAK_GROUPS, type StreakGroup } from './memory';
import { allocateQuotas } from './paper-drawing';
import type { PaperRule } from './paper-rule';
import type { GetProgress } from './progress';
import type { Question } from './question';
import { type ChapterEvidence, collectEvidence } from './readiness-evidence';

const MIN_TESTED_COUNT = 40;
const MIN_CHAPTER_TESTED_COUNT = 3;
/** The share of the paper that must come from chapters with MIN_CHAPTER_TESTED_COUNT tests. */
const MIN_COVERED_SHARE = 0.6;

/** Half the width of a normal distribution's central 80%, in standard deviations. */
const Z_80 = 1.2816;

// Each prior counts as this many observations. docs/exam.md says how they were chosen.
const OVERALL_PRIOR_WEIGHT = 2;
const CHAPTER_PRIOR_WEIGHT = 15;
const REVIEW_PRIOR_WEIGHT = 5;
const OVERALL_PRIOR_MISS_RATE = 0.4;
/** By streak group, the prior misses per unit of risk, relative to the first-try miss rate. */
const REVIEW_PRIOR_FACTORS: GroupValues = [1.4, 1, 0.6];
const SLIP_RATE = 0.05;
// The relative errors of the miss rates that no amount of evidence removes.
const FIRST_TRY_MODEL_ERROR = 0.08;
const REVIEW_MODEL_ERROR = 0.22;

interface MissForecast {
  getMissCount(chapter: ChapterEvidence): number;
  /** The variance of the total that comes from not knowing the candidate's true rates. */
  variance: number;
}

interface ChapterForecast {
  chapter: Chapter;
  /** The expected percentage of the chapter's questions answered correctly. */
  score: number;
}

export type Readiness =
  | { status: 'too-few-answers'; missingCount: number }
  | { status: 'too-few-chapters'; untestedChapters: Chapter[] }
  | {
      status: 'estimated';
      score: number;
      /** The inclusive bounds of the 80% prediction interval. */
      lowScore: number;
      highScore: number;
      /** Weakest first. */
      chapters: ChapterForecast[];
    };

function sumBy<Item>(items: readonly Item[], getValue: (item: Item) => number): number {
  return items.reduce((total, item) => total + getValue(item), 0);
}

/** First-try miss rates under a beta-binomial model that shrinks each chapter to the overall rate. */
function forecastUnseenMisses(evidence: ChapterEvidence[]): MissForecast & { overallRate: number } {
  const getShrinkage = (chapter: ChapterEvidence) =>
    CHAPTER_PRIOR_WEIGHT / (chapter.firstTryWeight + CHAPTER_PRIOR_WEIGHT);
  const overallWeight =
    OVERALL_PRIOR_WEIGHT +
    sumBy(evidence, chapter => getShrinkage(chapter) * chapter.firstTryWeight);
  const overallMissWeight =
    OVERALL_PRIOR_WEIGHT * OVERALL_PRIOR_MISS_RATE +
    sumBy(evidence, chapter => getShrinkage(chapter) * chapter.firstTryMissWeight);
  const overallRate = overallMissWeight / overallWeight;

  const unseenCount = sumBy(evidence, chapter => chapter.drawnUnseenCount);
  const chapterTerm = sumBy(
    evidence,
    chapter => chapter.drawnUnseenCount ** 2 / (chapter.firstTryWeight + CHAPTER_PRIOR_WEIGHT),
  );
  const overallTerm =
    sumBy(evidence, chapter => chapter.drawnUnseenCount * getShrinkage(chapter)) ** 2 /
    overallWeight;
  return {
    overallRate,
    getMissCount: ({ drawnUnseenCount, firstTryMissWeight, firstTryWeight }) =>
      (drawnUnseenCount * (firstTryMissWeight + CHAPTER_PRIOR_WEIGHT * overallRate)) /
      (firstTryWeight + CHAPTER_PRIOR_WEIGHT),
    variance:
      overallRate * (1 - overallRate) * (chapterTerm + overallTerm) +
      (FIRST_TRY_MODEL_ERROR * overallRate * unseenCount) ** 2,
  };
}

/** The candidate's misses per unit of risk in one streak group, under a gamma-Poisson model. */
function forecastReviewMisses(
  evidence: ChapterEvidence[],
  group: StreakGroup,
  firstTryMissRate: number,
): MissForecast {
  const priorRate = REVIEW_PRIOR_FACTORS[group] * (SLIP_RATE + firstTryMissRate);
  const missCount =
    REVIEW_PRIOR_WEIGHT * priorRate + sumBy(evidence, chapter => chapter.reviewMissCounts[group]);
  const riskSum = REVIEW_PRIOR_WEIGHT + sumBy(evidence, chapter => chapter.reviewRiskSums[group]);
  const getMissCount = (chapter: ChapterEvidence) =>
    (chapter.drawnRiskSums[group] * missCount) / riskSum;
  return {
    getMissCount,
    variance: sumBy(evidence, getMissCount) ** 2 * (1 / missCount + REVIEW_MODEL_ERROR ** 2),
  };
}

/** The expected misses in each chapter of the next paper, and the variance of their total. */
function forecastMisses(evidence: ChapterEvidence[]) {
  const unseenForecast = forecastUnseenMisses(evidence);
  const forecasts = [
    unseenForecast,
    ...STREAK_GROUPS.map(group =>
      forecastReviewMisses(evidence, group, unseenForecast.overallRate),
    ),
  ];
  const chapters = evidence.map(chapter => {
    const missCount = sumBy(forecasts, forecast => forecast.getMissCount(chapter));
    return { ...chapter, missCount: Math.min(chapter.drawCount, missCount) };
  });
  const samplingVariance = sumBy(
    chapters,
    ({ missCount, drawCount }) => missCount * (1 - missCount / drawCount),
  );
  return { chapters, variance: samplingVariance + sumBy(forecasts, forecast => forecast.variance) };
}

function findEvidenceGap(evidence: ChapterEvidence[], questionCount: number): Readiness | null {
  const missingCount = MIN_TESTED_COUNT - sumBy(evidence, chapter => chapter.testedCount);
  if (missingCount > 0) return { status: 'too-few-answers', missingCount };
  const untested = evidence.filter(
    ({ testedCount, drawCount }) => testedCount < Math.min(drawCount, MIN_CHAPTER_TESTED_COUNT),
  );
  const coveredShare = 1 - sumBy(untested, chapter => chapter.drawCount) / questionCount;
  if (coveredShare >= MIN_COVERED_SHARE) return null;
  return { status: 'too-few-chapters', untestedChapters: untested.map(({ chapter }) => chapter) };
}

export function getOutlook(lowScore: number, highScore: number, passScore: number) {
  if (lowScore >= passScore) return 'likely';
  return highScore >= passScore ? 'borderline' : 'unlikely';
}

/** Predicts the score of a mock exam under `rule`, sat at the end of today. */
export function estimateReadiness(
  questions: readonly Question[],
  rule: PaperRule,
  getProgress: GetProgress,
  nowMs: number,
): Readiness {
  const dayEndMs = getChinaDayStartMs(getChinaDate(nowMs)) + DAY_MS;
  const evidence = allocateQuotas(questions, rule)
    .filter(quota => quota.drawCount > 0)
    .map(quota => collectEvidence(quota, getProgress, dayEndMs));
  const questionCount = sumBy(evidence, chapter => chapter.drawCount);
  const evidenceGap = findEvidenceGap(evidence, questionCount);
  if (evidenceGap) return evidenceGap;

  const { chapters, variance } = forecastMisses(evidence);
  const score = 100 * (1 - sumBy(chapters, chapter => chapter.missCount) / questionCount);
  const margin = (100 * Z_80 * Math.sqrt(variance)) / questionCount;
  // An inclusive integer bound covers half a point beyond itself.
  const integerMargin = Math.max(0, margin - 0.5);
  const lowScore = Math.max(0, Math.round(score - integerMargin));
  const highScore = Math.min(100, Math.round(score + integerMargin));
  return {
    status: 'estimated',
    score: Math.round(score),
    lowScore,
    highScore,
    chapters: chapters
      .map(({ chapter, missCount, drawCount }) => ({
        chapter,
        score: Math.round(100 * (1 - missCount / drawCount)),
      }))
      .sort((left, right) => left.score - right.score),
  };
}
