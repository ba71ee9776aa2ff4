import { localizeResource } from '@hoverbook/core/common/language';
import { CHAPTER_NAMES } from '@hoverbook/core/exam/chapters';
import { type Question, QUESTION_TYPE_NAMES } from '@hoverbook/core/exam/question';
import type { PropsWithChildren } from 'react';
import { Card } from '../../components/Card';
import { Text } from '../../components/Text';
import { useLanguage } from '../../i18n/strings';
import { useQuestionLanguage } from '../../store/exam/examHooks';

interface QuestionCardProps extends PropsWithChildren {
  question: Question;
  onPress(): void;
}

/** A question in a list. Children replace the line that names its chapter and type. */
export function QuestionCard({ question, onPress, children }: QuestionCardProps) {
  const language = useLanguage();
  const { stem } = localizeResource(question, useQuestionLanguage());
  return (
    <Card gap="xs" onPress={onPress}>
      <Text numberOfLines={2}>{stem}</Text>
      {children ?? (
        <Text variant="caption" color="hint">
          {CHAPTER_NAMES[question.chapter][language]} ·{' '}
          {QUESTION_TYPE_NAMES[question.type][language]}
        </Text>
      )}
    </Card>
  );
}
