import type { QuestionInput } from '../../exam/question';
import { OUTDATED_RULES, type OutdatedRule } from './outdated-rules';

type Statement = Pick<QuestionInput, 'type' | 'stem' | 'options' | 'answer'>;

// A question that calls the rule old teaches the change, not the old rule.
const HISTORY_PATTERN = /[旧老](版|题库|教材|资料|规|讲义|笔记|说法|分类)|已废止|2024年[以之]?前/;
const NEGATIVE_STEM_PATTERN = /不正确|错误的|不属于|不包括|不符合/;

const normalizeStatement = (text: string) => text.normalize('NFKC').replace(/\s/g, '');

/** The superseded rule that `question` teaches. An old value in a wrong option is harmless. */
export function findOutdatedRule(question: Statement): OutdatedRule | undefined {
  const { type, options, answer } = question;
  const stem = normalizeStatement(question.stem);
  if (HISTORY_PATTERN.test(stem)) return undefined;

  const isNegative = NEGATIVE_STEM_PATTERN.test(stem);
  const trueOptions = options.filter((_, index) => answer.includes(index) !== isNegative);
  const assertion = [stem, ...trueOptions.map(normalizeStatement)].join('→');
  const isDenied = type === 'judge' && answer.includes(1);
  return OUTDATED_RULES.find(
    rule =>
      (!isDenied || rule.isTerminology) &&
      rule.patterns.every(pattern => pattern.test(assertion)) &&
      !rule.exception?.test(assertion),
  );
}
