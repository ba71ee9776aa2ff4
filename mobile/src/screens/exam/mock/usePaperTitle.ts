import { pickText } from '@hoverbook/core/common/language';
import type { Attempt } from '@hoverbook/core/exam/attempt';
import { PAPER_FORMAT_NAMES } from '@hoverbook/core/exam/paper-rule';
import { useLanguage } from '../../../i18n/strings';
import { useBank } from '../../../store/exam/examHooks';

export function usePaperTitle({
  predictedPaperId,
  rule,
}: Pick<Attempt, 'predictedPaperId' | 'rule'>): string {
  const paper = useBank().findItem('predicted-paper', predictedPaperId);
  return pickText(paper?.title ?? PAPER_FORMAT_NAMES[rule.format], useLanguage());
}
