import { localizeResource } from '@hoverbook/core/common/language';
import { OPTION_LETTERS, type Question, QUESTION_TYPE_NAMES } from '@hoverbook/core/exam/question';
import { memo } from 'react';
import { Badge } from '../../../components/Badge';
import { Card } from '../../../components/Card';
import { Column, Row } from '../../../components/Layout';
import { StudyFigure } from '../../../components/StudyFigure';
import { Text } from '../../../components/Text';
import { questionStrings } from '../../../i18n/questionStrings';
import { useLanguage, useStrings } from '../../../i18n/strings';
import { useBank, useQuestionLanguage } from '../../../store/exam/examHooks';
import { OptionButton, type OptionState } from './OptionButton';
import { useQuestionTextStyles } from './useQuestionTextStyles';

const TYPE_TONES = { single: 'blue', multi: 'purple', judge: 'teal' } as const;

/** What a bank question and a generated drill have in common. */
export type ShownQuestion = Pick<
  Question,
  'type' | 'stem' | 'options' | 'answer' | 'explanation' | 'keyPointId'
> &
  Partial<Pick<Question, 'figureId' | 'isScenario' | 'source'>> & { en: object | null };

interface QuestionStemProps {
  question: ShownQuestion;
  caption?: string;
}

interface QuestionOptionsProps {
  question: ShownQuestion;
  optionOrder: number[];
  selection: number[];
  isRevealed: boolean;
  onSelect?(optionIndex: number): void;
}

function getOptionState(
  { question, selection, isRevealed }: QuestionOptionsProps,
  optionIndex: number,
): OptionState {
  const isSelected = selection.includes(optionIndex);
  if (!isRevealed) return isSelected ? 'selected' : 'idle';
  if (!question.answer.includes(optionIndex)) return isSelected ? 'wrong' : 'idle';
  return question.type === 'multi' && selection.length > 0 && !isSelected ? 'missed' : 'correct';
}

export const QuestionStem = memo(function QuestionStem({ question, caption }: QuestionStemProps) {
  const t = useStrings(questionStrings);
  const language = useLanguage();
  const questionLanguage = useQuestionLanguage();
  const textStyles = useQuestionTextStyles();
  const figure = useBank().findItem('figure', question.figureId);
  return (
    <>
      <Row gap="sm" wrap>
        <Badge
          label={QUESTION_TYPE_NAMES[question.type][language]}
          tone={TYPE_TONES[question.type]}
        />
        {question.isScenario && <Badge label={t('scenario')} tone="orange" />}
        <Text variant="caption" color="hint">
          {caption}
        </Text>
      </Row>
      <Text testID="question-stem" style={textStyles.stem}>
        {localizeResource(question, questionLanguage).stem}
      </Text>
      {figure && (
        <Card>
          <StudyFigure svg={figure.svg} language={questionLanguage} />
        </Card>
      )}
      {question.type === 'multi' && (
        <Text variant="caption" color="hint">
          {t('multiHint')}
        </Text>
      )}
    </>
  );
});

export const QuestionOptions = memo(function QuestionOptions(props: QuestionOptionsProps) {
  const { question, optionOrder, selection, isRevealed, onSelect } = props;
  const textStyles = useQuestionTextStyles();
  const { options } = localizeResource(question, useQuestionLanguage());
  return (
    <Column gap="sm">
      {optionOrder.map((optionIndex, displayIndex) => (
        <OptionButton
          key={optionIndex}
          optionIndex={optionIndex}
          letter={OPTION_LETTERS.charAt(displayIndex)}
          text={options[optionIndex] ?? ''}
          textStyle={textStyles.option}
          state={getOptionState(props, optionIndex)}
          isMulti={question.type === 'multi'}
          isSelected={selection.includes(optionIndex)}
          onSelect={isRevealed ? undefined : onSelect}
        />
      ))}
    </Column>
  );
});

export function QuestionView({ caption, ...props }: QuestionStemProps & QuestionOptionsProps) {
  return (
    <Column gap="md">
      <QuestionStem question={props.question} caption={caption} />
      <QuestionOptions {...props} />
    </Column>
  );
}
