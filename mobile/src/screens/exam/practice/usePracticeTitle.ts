import { pickText } from '@hoverbook/core/common/language';
import { CHAPTER_NAMES } from '@hoverbook/core/exam/chapters';
import type { PracticeScope } from '@hoverbook/core/exam/practice';
import { QUESTION_TYPE_NAMES } from '@hoverbook/core/exam/question';
import { practiceStrings } from '../../../i18n/practiceStrings';
import { useLanguage, useStrings } from '../../../i18n/strings';
import { useBank } from '../../../store/exam/examHooks';

export function usePracticeTitle(scope: PracticeScope): string {
  const t = useStrings(practiceStrings);
  const language = useLanguage();
  const bank = useBank();

  function getItemTitle(kind: 'key-point' | 'predicted-paper', id: string): string {
    const item = bank.findItem(kind, id);
    return item ? pickText(item.title, language) : t('practice');
  }

  switch (scope.mode) {
    case 'chapter':
      return CHAPTER_NAMES[scope.chapter][language];
    case 'type':
      return QUESTION_TYPE_NAMES[scope.type][language];
    case 'key-point':
      return getItemTitle('key-point', scope.keyPointId);
    case 'paper':
      return getItemTitle('predicted-paper', scope.paperId);
    case 'new':
      return t(scope.kind ? `${scope.kind}Kind` : 'newMode');
    default:
      return t(`${scope.mode}Mode`);
  }
}
