import type { ImportKind, PastedImport } from '@hoverbook/core/import/import-job';
import { PLACE_KIND_NAMES, PLACE_KINDS } from '@hoverbook/core/places/place';
import { useState } from 'react';
import type { UseFormReturn } from 'react-hook-form';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { FormTextField } from '../../components/form/FormTextField';
import { Notice } from '../../components/Notice';
import { createOptions } from '../../components/options';
import { Screen, ScrollContent } from '../../components/Screen';
import { SegmentedControl } from '../../components/SegmentedControl';
import { importKindStrings, importStrings } from '../../i18n/importStrings';
import { useLanguage, useStrings } from '../../i18n/strings';
import { useIsOnline } from '../../store/hooks';
import { SelectField } from '../editor/fields/SelectField';
import { FileCard } from './FileCard';
import { TemplateSection } from './TemplateSection';
import { type ImportPreview, usePreviewRequest } from './usePreviewRequest';

const SOURCES = ['fromFile', 'fromText'] as const;
// Without a limit the field would grow to the height of a whole bank.
const PASTE_FIELD_LINE_COUNT = 10;

interface SourceStepProps {
  kind: ImportKind;
  form: UseFormReturn<PastedImport, unknown, PastedImport>;
  onPreview(preview: ImportPreview): void;
}

export function SourceStep({ kind, form, onPreview }: SourceStepProps) {
  const t = useStrings(importStrings);
  const tKind = useStrings(importKindStrings[kind]);
  const language = useLanguage();
  const isOnline = useIsOnline();
  const [source, setSource] = useState<(typeof SOURCES)[number]>(
    form.getValues('text') ? 'fromText' : 'fromFile',
  );
  const { upload, errorMessage, submitFile, submitText } = usePreviewRequest(onPreview);
  const isFile = source === 'fromFile';
  const chooseFile = () => submitFile({ kind, placeKind: form.getValues('placeKind') });

  return (
    <Screen
      title={tKind('title')}
      footer={
        <Button
          label={t(isFile ? 'chooseFile' : 'preview')}
          flex={1}
          disabled={!isOnline}
          loading={upload !== undefined || form.formState.isSubmitting}
          onPress={isFile ? chooseFile : form.handleSubmit(submitText)}
        />
      }
    >
      <ScrollContent>
        <SegmentedControl
          options={SOURCES.map(value => ({ value, label: t(value) }))}
          value={source}
          onChange={value => setSource(value)}
        />
        {errorMessage ? <Notice tone="red" message={errorMessage} /> : null}
        {isFile ? (
          <FileCard kind={kind} upload={upload} />
        ) : (
          <Card>
            <FormTextField
              control={form.control}
              name="text"
              label={tKind('textLabel')}
              hint={tKind('textHint')}
              placeholder={tKind('textExample')}
              autoCapitalize="none"
              autoCorrect={false}
              multiline
              numberOfLines={PASTE_FIELD_LINE_COUNT}
            />
          </Card>
        )}
        {kind === 'places' && (
          <Card>
            <SelectField
              control={form.control}
              name="placeKind"
              label={t('placeKind')}
              hint={t('placeKindHint')}
              options={createOptions(PLACE_KINDS, PLACE_KIND_NAMES, language)}
            />
          </Card>
        )}
        <TemplateSection kind={kind} />
      </ScrollContent>
    </Screen>
  );
}
