import { convertToQuestionInput } from '@hoverbook/core/editor/question-form';
import type { QuestionInput } from '@hoverbook/core/exam/question';
import { hasSameKey } from '@hoverbook/core/exam/question-revision';
import { findOutdatedRule } from '@hoverbook/core/import/questions/outdated-law';
import { useWatch } from 'react-hook-form';
import { Notice } from '../../../components/Notice';
import { editorFieldStrings } from '../../../i18n/editorFieldStrings';
import { useLanguage, useStrings } from '../../../i18n/strings';
import type { QuestionControlProps } from './OptionsSection';

export function KeyChangeNotice({
  control,
  storedInput,
}: QuestionControlProps & { storedInput: QuestionInput }) {
  const t = useStrings(editorFieldStrings);
  const isKeyChanged = useWatch({
    control,
    compute: values =>
      values.answer.length > 0 && !hasSameKey(storedInput, convertToQuestionInput(values)),
  });
  return isKeyChanged && <Notice tone="orange" message={t('keyChanged')} />;
}

/** The same check that holds an imported question as a draft. It does not prevent a save. */
export function OutdatedRuleNotice({ control }: QuestionControlProps) {
  const t = useStrings(editorFieldStrings);
  const language = useLanguage();
  const currentRule = useWatch({
    control,
    compute: values => findOutdatedRule(convertToQuestionInput(values))?.currentRule ?? null,
  });
  if (!currentRule) return null;
  return (
    <Notice
      tone="orange"
      title={t('outdatedTitle')}
      message={t('currentRule', { rule: currentRule[language] })}
    />
  );
}
