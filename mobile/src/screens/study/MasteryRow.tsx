import type { Mastery } from '@hoverbook/core/exam/mastery';
import { Badge } from '../../components/Badge';
import { ListRow, type ListRowProps } from '../../components/ListRow';
import { useStrings } from '../../i18n/strings';
import { studyStrings } from '../../i18n/studyStrings';
import { CompletionRing } from './CompletionRing';

interface MasteryRowProps extends Pick<ListRowProps, 'title' | 'onPress'> {
  mastery: Mastery | undefined;
}

export function MasteryRow({ mastery, ...rowProps }: MasteryRowProps) {
  const t = useStrings(studyStrings);
  if (!mastery || mastery.questionCount === 0) return <ListRow {...rowProps} />;

  const { questionCount, answeredCount, masteredCount, wrongCount } = mastery;
  const fraction = masteredCount / questionCount;
  return (
    <ListRow
      {...rowProps}
      subtitle={
        answeredCount === 0
          ? t('notPractised', { count: questionCount })
          : t('mastered', { count: masteredCount, total: questionCount })
      }
      leading={<CompletionRing fraction={fraction} label={`${Math.round(fraction * 100)}%`} />}
      trailing={
        wrongCount > 0 && <Badge tone="red" label={t('wrongCount', { count: wrongCount })} />
      }
    />
  );
}
