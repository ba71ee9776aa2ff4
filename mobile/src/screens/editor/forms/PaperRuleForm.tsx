import { summarizePaperRule } from '@hoverbook/core/editor/record-summaries';
import { INPUT_SCHEMAS } from '@hoverbook/core/editor/records';
import { listDefaultPaperRules } from '@hoverbook/core/exam/paper-rule';
import { useSchemaForm } from '../../../components/form/useSchemaForm';
import { editorFieldStrings } from '../../../i18n/editorFieldStrings';
import { useLanguage, useStrings } from '../../../i18n/strings';
import type { ResourceFormProps } from '../editSession';
import { FormSection } from '../fields/FormSection';
import { NumberField } from '../fields/NumberField';
import { RecordForm } from '../RecordForm';

export function PaperRuleForm({ session }: ResourceFormProps<'paper-rules'>) {
  const t = useStrings(editorFieldStrings);
  const language = useLanguage();
  const form = useSchemaForm(INPUT_SCHEMAS['paper-rules'], session.initialInput ?? {});
  const { control } = form;
  const defaultRule = listDefaultPaperRules().find(rule => rule.id === session.record?.id);
  return (
    <RecordForm session={session} form={form} hasTranslations={false}>
      {defaultRule && (
        <FormSection title={summarizePaperRule(defaultRule).title[language]}>
          <NumberField
            control={control}
            name="questionCount"
            label={t('paperLength')}
            hint={t('defaultValue', { value: defaultRule.questionCount })}
          />
          <NumberField
            control={control}
            name="durationMin"
            label={t('duration')}
            hint={t('defaultValue', { value: defaultRule.durationMin })}
          />
          <NumberField
            control={control}
            name="passScore"
            label={t('passScore')}
            hint={t('defaultValue', { value: defaultRule.passScore })}
          />
        </FormSection>
      )}
    </RecordForm>
  );
}
