import { CHAPTER_NAMES, CHAPTERS } from '@hoverbook/core/exam/chapters';
import { type ExportQuery, exportQuerySchema, TABLE_FORMATS } from '@hoverbook/core/import/export';
import FileDown from 'lucide-react-native/icons/file-down';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { useSchemaForm } from '../../components/form/useSchemaForm';
import { createCategoryOptions, createOptions } from '../../components/options';
import { Screen, ScrollContent } from '../../components/Screen';
import { useToast } from '../../components/useToast';
import { commonStrings } from '../../i18n/commonStrings';
import { importStrings } from '../../i18n/importStrings';
import { useLanguage, useStrings } from '../../i18n/strings';
import { useAppDispatch, useIsOnline } from '../../store/hooks';
import { shareQuestionExport } from '../../store/import/importThunks';
import { EditorGate } from '../editor/EditorGate';
import { SelectField } from '../editor/fields/SelectField';
import { IntroCard } from './IntroCard';

function ExportForm() {
  const t = useStrings(importStrings);
  const tCommon = useStrings(commonStrings);
  const language = useLanguage();
  const dispatch = useAppDispatch();
  const toast = useToast();
  const isOnline = useIsOnline();
  const { control, formState, handleSubmit } = useSchemaForm(exportQuerySchema, {
    format: 'xlsx',
    category: null,
    chapter: null,
  });
  const allOption = { value: null, label: tCommon('all') };
  const exportQuestions = (query: ExportQuery) =>
    dispatch(shareQuestionExport(query)).catch(toast.showError);

  return (
    <Screen
      title={t('exportTitle')}
      footer={
        <Button
          label={t('export')}
          flex={1}
          disabled={!isOnline}
          loading={formState.isSubmitting}
          onPress={handleSubmit(exportQuestions)}
        />
      }
    >
      <ScrollContent>
        <IntroCard
          icon={FileDown}
          tone="teal"
          title={t('exportHeading')}
          message={t('exportHelp')}
        />
        <Card gap="lg">
          <SelectField
            control={control}
            name="category"
            label={t('category')}
            options={[allOption, ...createCategoryOptions(language)]}
          />
          <SelectField
            control={control}
            name="chapter"
            label={t('chapter')}
            options={[allOption, ...createOptions(CHAPTERS, CHAPTER_NAMES, language)]}
          />
          <SelectField
            control={control}
            name="format"
            label={t('format')}
            options={TABLE_FORMATS.map(value => ({ value, label: t(value) }))}
          />
        </Card>
      </ScrollContent>
    </Screen>
  );
}

export default function ExportQuestionsScreen() {
  return (
    <EditorGate>
      <ExportForm />
    </EditorGate>
  );
}
