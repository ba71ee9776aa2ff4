import { type Random, shuffleItems } from '../common/random';
import { splitCategory } from './categories';
import { type Chapter, groupByChapter } from './chapters';
import type { PaperRule } from './paper-rule';
import type { GetProgress, QuestionProgress } from './progress';
import type { Question } from './question';

type ChapterShares = Partial<Record<Chapter, number>>;

// CAAC publishes no shares, so these are ours.
const THEORY_SHARES = {
  law: 16,
  systems: 10,
  principles: 22,
  weather: 12,
  planning: 6,
  handling: 15,
  manuals: 4,
  aircraft: 15,
};

export interface ChapterQuota {
  chapter: Chapter;
  candidates: Question[];
  drawCount: number;
}

function getChapterShares({
  category,
  format,
}: Pick<PaperRule, 'category' | 'format'>): ChapterShares {
  const { systems, handling, aircraft } = THEORY_SHARES;
  if (format === 'oral') return { systems, handling, aircraft };
  const isInstructor = splitCategory(category).level === 'instructor';
  return isInstructor ? { ...THEORY_SHARES, teaching: 100 } : THEORY_SHARES;
}

/** The questions from which a paper under `rule` may be drawn. */
export function listCandidates(questions: readonly Question[], rule: PaperRule): Question[] {
  const shares = getChapterShares(rule);
  return questions.filter(
    ({ chapter, categories, type }) =>
      chapter in shares &&
      categories.includes(rule.category) &&
      (rule.format !== 'exam-day' || type === 'single'),
  );
}

/** Apportions by the Sainte-Laguë method. A chapter that runs out yields to the others. */
export function allocateQuotas(questions: readonly Question[], rule: PaperRule): ChapterQuota[] {
  const shares = getChapterShares(rule);
  const quotas = [...groupByChapter(listCandidates(questions, rule))].map(
    ([chapter, candidates]) => ({ chapter, candidates, drawCount: 0 }),
  );
  const getPriority = (quota: ChapterQuota) =>
    (shares[quota.chapter] ?? 0) / (2 * quota.drawCount + 1);
  for (let allocatedCount = 0; allocatedCount < rule.questionCount; allocatedCount++) {
    const [nextQuota] = quotas
      .filter(quota => quota.drawCount < quota.candidates.length)
      .sort((left, right) => getPriority(right) - getPriority(left));
    if (nextQuota) nextQuota.drawCount += 1;
  }
  return quotas;
}

/** Repeats within one sitting count once. */
export function getSeenCount(progress: QuestionProgress): number {
  return progress.memory?.testCount ?? 0;
}

/** Draws by chapter shares, least seen first. Null if the bank is too small for `rule`. */
export function drawPaper(
  questions: readonly Question[],
  rule: PaperRule,
  getProgress: GetProgress,
  random: Random,
): Question[] | null {
  const paper = allocateQuotas(questions, rule).flatMap(({ candidates, drawCount }) =>
    shuffleItems(random, candidates)
      .map(question => ({ question, progress: getProgress(question.id) }))
      .sort(
        ({ progress: left }, { progress: right }) =>
          getSeenCount(left) - getSeenCount(right) || left.answerCount - right.answerCount,
      )
      .slice(0, drawCount)
      .map(({ question }) => question),
  );
  return paper.length === rule.questionCount ? shuffleItems(random, paper) : null;
}
