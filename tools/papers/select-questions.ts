import { type LicenceCategory, splitCategory } from '@hoverbook/core/exam/categories';
import { allocateQuotas } from '@hoverbook/core/exam/paper-drawing';
import { getDefaultPaperRule } from '@hoverbook/core/exam/paper-rule';
import type { Question } from '@hoverbook/core/exam/question';

const UNLISTED_TOPIC_WEIGHT = 5;
const FOCUS_FACTOR = 6;
const LEVEL_SPECIFIC_FACTOR = 3;

interface SelectionCriteria {
  topicWeights: Record<string, number>;
  isInFocus(question: Question): boolean;
  /** Questions in earlier papers. They are repeated only when a chapter has no others. */
  usedIds: Set<string>;
}

function isLevelSpecific({ categories }: Question): boolean {
  return categories.every(category => splitCategory(category).level !== 'vlos');
}

function getWeight(question: Question, criteria: SelectionCriteria): number {
  const topicWeight = criteria.topicWeights[question.topic] ?? UNLISTED_TOPIC_WEIGHT;
  const focusFactor = criteria.isInFocus(question) ? FOCUS_FACTOR : 1;
  const levelFactor = isLevelSpecific(question) ? LEVEL_SPECIFIC_FACTOR : 1;
  return topicWeight * focusFactor * levelFactor;
}

/** A topic's nth question counts 1/n of its weight, so that a paper spreads over topics. */
function rankQuestions(questions: Question[], criteria: SelectionCriteria): string[] {
  const countsByTopic = new Map<Question['topic'], number>();
  return questions
    .toSorted((left, right) => getWeight(right, criteria) - getWeight(left, criteria))
    .map(question => {
      const topicCount = (countsByTopic.get(question.topic) ?? 0) + 1;
      countsByTopic.set(question.topic, topicCount);
      return { id: question.id, priority: getWeight(question, criteria) / topicCount };
    })
    .sort((left, right) => right.priority - left.priority)
    .map(({ id }) => id);
}

/** The question ids of one category's paper, in the chapter shares of a mock exam. */
export function selectQuestionIds(
  questions: Question[],
  category: LicenceCategory,
  criteria: SelectionCriteria,
): string[] {
  const quotas = allocateQuotas(questions, getDefaultPaperRule(category, 'standard'));
  return quotas.flatMap(({ candidates, drawCount }) => {
    const unusedQuestions = candidates.filter(({ id }) => !criteria.usedIds.has(id));
    const usedQuestions = candidates.filter(({ id }) => criteria.usedIds.has(id));
    return [
      ...rankQuestions(unusedQuestions, criteria),
      ...rankQuestions(usedQuestions, criteria),
    ].slice(0, drawCount);
  });
}
