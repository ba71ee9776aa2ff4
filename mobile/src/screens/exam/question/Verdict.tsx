import { OPTION_LETTERS } from '@hoverbook/core/exam/question';
import { Text } from '../../../components/Text';
import { questionStrings } from '../../../i18n/questionStrings';
import { useStrings } from '../../../i18n/strings';
import { Row } from '../../../components/Layout';
import { getOutcome } from './getOutcome';
import type { ShownQuestion } from './QuestionView';

const OUTCOME_TONES = { correct: 'green', wrong: 'red', blank: 'orange' } as const;

interface VerdictProps {
  question: ShownQuestion;
  optionOrder: number[];
  /** Null shows the answer alone, as read-through mode does. */
  selection: number[] | null;
}

export function Verdict({ question, optionOrder, selection }: VerdictProps) {
  const t = useStrings(questionStrings);
  const outcome = getOutcome(question, selection);
  const formatLetters = (indexes: number[]) =>
    optionOrder
      .map((optionIndex, displayIndex) =>
        indexes.includes(optionIndex) ? OPTION_LETTERS[displayIndex] : '',
      )
      .join('');
  return (
    <Row role="status" aria-live="polite" gap="sm" justify="space-between" wrap>
      {selection && (
        <Text variant="subheading" tone={OUTCOME_TONES[outcome]}>
          {t(outcome)}
        </Text>
      )}
      <Text variant={selection ? 'footnote' : 'subheading'} bold>
        {t('answerIs', { letters: formatLetters(question.answer) })}
        {selection &&
          outcome === 'wrong' &&
          ` · ${t('yourAnswerIs', { letters: formatLetters(selection) })}`}
      </Text>
    </Row>
  );
}
