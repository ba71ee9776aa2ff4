import { CHAPTER_NAMES, CHAPTERS } from '@hoverbook/core/exam/chapters';
import { DATUM_NAMES, DATUMS } from '@hoverbook/core/geo/datums';
import {
  countRecordsToSave,
  createDefaultsSchema,
  DEFAULT_FIELD_NAMES,
  type ImportDefaults,
  type ImportJob,
} from '@hoverbook/core/import/import-job';
import { Button } from '../../components/Button';
import { useSchemaForm } from '../../components/form/useSchemaForm';
import { Notice } from '../../components/Notice';
import { createOptions } from '../../components/options';
import { Screen, ScrollContent } from '../../components/Screen';
import { importKindStrings, importStrings } from '../../i18n/importStrings';
import { useLanguage, useStrings } from '../../i18n/strings';
import { useIsOnline } from '../../store/hooks';
import { CategoriesField } from '../editor/fields/CategoriesField';
import { FormSection } from '../editor/fields/FormSection';
import { SelectField } from '../editor/fields/SelectField';

interface DefaultsStepProps {
  job: ImportJob;
  initialValues: ImportDefaults;
  onBack(): void;
  onSubmit(defaults: ImportDefaults): void;
}

export function DefaultsStep({ job, initialValues, onBack, onSubmit }: DefaultsStepProps) {
  const t = useStrings(importStrings);
  const tKind = useStrings(importKindStrings[job.kind]);
  const language = useLanguage();
  const isOnline = useIsOnline();
  const { missingCounts } = job;
  const { control, handleSubmit } = useSchemaForm(createDefaultsSchema(job), {
    categories: missingCounts.categories > 0 ? [] : undefined,
    ...initialValues,
  });
  const getFieldProps = (name: keyof ImportDefaults) => ({
    control,
    name,
    label: DEFAULT_FIELD_NAMES[name][language],
    hint: tKind('missingCount', { count: missingCounts[name] }),
  });

  return (
    <Screen
      title={tKind('title')}
      footer={
        <>
          <Button label={t('preview')} variant="secondary" onPress={onBack} />
          <Button
            label={tKind('commit', { count: countRecordsToSave(job) })}
            flex={1}
            disabled={!isOnline}
            onPress={handleSubmit(defaults => onSubmit(defaults))}
          />
        </>
      }
    >
      <ScrollContent>
        <FormSection title={t('defaultsHeading')}>
          {missingCounts.categories > 0 && <CategoriesField {...getFieldProps('categories')} />}
          {missingCounts.chapter > 0 && (
            <SelectField
              {...getFieldProps('chapter')}
              options={createOptions(CHAPTERS, CHAPTER_NAMES, language)}
            />
          )}
          {missingCounts.datum > 0 && (
            <>
              <SelectField
                {...getFieldProps('datum')}
                options={createOptions(DATUMS, DATUM_NAMES, language)}
              />
              <Notice message={t('datumHelp')} />
            </>
          )}
        </FormSection>
      </ScrollContent>
    </Screen>
  );
}
