import { type Language, localizeResource } from '@hoverbook/core/common/language';
import type { QuestionInput } from '@hoverbook/core/exam/question';
import { toggleAnswer } from '@hoverbook/core/exam/selection';
import { useState } from 'react';
import { Button } from '../../../components/Button';
import { Card } from '../../../components/Card';
import { editorFieldStrings } from '../../../i18n/editorFieldStrings';
import { useStrings } from '../../../i18n/strings';
import { Explanation } from '../../exam/question/Explanation';
import { QuestionView } from '../../exam/question/QuestionView';
import { Verdict } from '../../exam/question/Verdict';

interface QuestionPreviewProps {
  input: QuestionInput & { id?: string };
  language: Language;
}

/** The candidate's view, with the options in the form's order. No answer is recorded. */
export function QuestionPreview({ input, language }: QuestionPreviewProps) {
  const t = useStrings(editorFieldStrings);
  const [selection, setSelection] = useState<number[]>([]);
  const [isRevealed, setIsRevealed] = useState(false);
  // Without `id`, the explanation does not offer to report the question.
  const { id, ...question } = { ...localizeResource(input, language), en: null };
  const optionOrder = [...question.options.keys()];

  function selectOption(optionIndex: number) {
    setSelection(toggleAnswer(question.type, selection, optionIndex));
    setIsRevealed(question.type !== 'multi');
  }

  function toggleReveal() {
    if (isRevealed) setSelection([]);
    setIsRevealed(!isRevealed);
  }

  return (
    <>
      <QuestionView
        question={question}
        optionOrder={optionOrder}
        selection={selection}
        isRevealed={isRevealed}
        onSelect={selectOption}
      />
      {isRevealed && (
        <Card gap="sm">
          <Verdict
            question={question}
            optionOrder={optionOrder}
            selection={selection.length > 0 ? selection : null}
          />
          <Explanation question={question} />
        </Card>
      )}
      <Button
        label={t(isRevealed ? 'answerAgain' : 'showAnswer')}
        variant="tinted"
        compact
        onPress={toggleReveal}
      />
    </>
  );
}
