import { localizeResource } from '@hoverbook/core/common/language';
import type { QuestionProgress } from '@hoverbook/core/exam/progress';
import type { Question } from '@hoverbook/core/exam/question';
import { CORRECT_STREAK_TO_LEAVE } from '@hoverbook/core/exam/wrong-answer-book';
import { skipToken } from '@reduxjs/toolkit/query';
import { Badge } from '../../../components/Badge';
import { Row } from '../../../components/Layout';
import { Text } from '../../../components/Text';
import { useDevice } from '../../../device/DeviceContext';
import { formatTimeAgo } from '../../../i18n/formatDates';
import { practiceStrings } from '../../../i18n/practiceStrings';
import { useLanguage, useStrings } from '../../../i18n/strings';
import { useGetRevisionsQuery } from '../../../store/exam/attemptApi';
import { useQuestionLanguage } from '../../../store/exam/examHooks';
import { QuestionCard } from '../QuestionCard';

interface WrongAnswerCardProps {
  question: Question;
  progress: QuestionProgress;
  onPress(): void;
}

/** The text of the last wrong choice, taken from the revision on which it was made. */
function useLastWrongChoice(question: Question, { lastWrong }: QuestionProgress): string | null {
  const language = useQuestionLanguage();
  const isOldRevision = lastWrong !== null && lastWrong.revision !== question.revision;
  const { currentData } = useGetRevisionsQuery(
    isOldRevision ? [{ id: question.id, revision: lastWrong.revision }] : skipToken,
  );
  const answeredRevision = isOldRevision ? currentData?.[0] : question;
  if (!lastWrong || !answeredRevision) return null;
  const { options } = localizeResource(answeredRevision, language);
  return lastWrong.selection.map(index => options[index]).join(' / ');
}

export function WrongAnswerCard({ question, progress, onPress }: WrongAnswerCardProps) {
  const { wrongCount, correctStreak, lastWrong } = progress;
  const t = useStrings(practiceStrings);
  const language = useLanguage();
  const device = useDevice();
  const choice = useLastWrongChoice(question, progress);
  return (
    <QuestionCard question={question} onPress={onPress}>
      {choice !== null && (
        <Text variant="footnote" color="secondary" numberOfLines={1}>
          {t('lastChoice', { choice })}
        </Text>
      )}
      <Row gap="sm" wrap>
        <Badge tone="red" label={t('missedCount', { count: wrongCount })} />
        <Badge
          tone={correctStreak > 0 ? 'green' : 'grey'}
          label={t('streakOf', { streak: correctStreak, target: CORRECT_STREAK_TO_LEAVE })}
        />
        {lastWrong && (
          <Text variant="caption" color="hint">
            {formatTimeAgo(lastWrong.timeMs, device.getTimeMs(), language)}
          </Text>
        )}
      </Row>
    </QuestionCard>
  );
}
