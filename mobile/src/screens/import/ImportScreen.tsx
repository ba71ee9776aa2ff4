import {
  countRecordsToSave,
  type ImportKind,
  pastedImportSchema,
} from '@hoverbook/core/import/import-job';
import { useState } from 'react';
import { useSchemaForm } from '../../components/form/useSchemaForm';
import type { ScreenProps } from '../../navigation/routes';
import { useDiscardGuard } from '../../navigation/useDiscardGuard';
import { EditorGate } from '../editor/EditorGate';
import { ImportReview } from './ImportReview';
import { SourceStep } from './SourceStep';
import type { ImportPreview } from './usePreviewRequest';

function ImportFlow({ kind }: { kind: ImportKind }) {
  // The form lives here so that pasted text is still there after a look at its preview.
  const form = useSchemaForm(pastedImportSchema, { kind, text: '' });
  const [preview, setPreview] = useState<ImportPreview>();
  const [savedPreview, setSavedPreview] = useState<ImportPreview>();
  const hasUnsavedRecords =
    preview !== undefined && preview !== savedPreview && countRecordsToSave(preview.job) > 0;
  useDiscardGuard(form.formState.dirtyFields.text === true || hasUnsavedRecords);

  if (!preview) return <SourceStep kind={kind} form={form} onPreview={setPreview} />;
  return (
    <ImportReview
      preview={preview}
      onRestart={() => setPreview(undefined)}
      onSaved={() => {
        setSavedPreview(preview);
        const isAllTextImported = preview.fileName === null && preview.job.counts.refused === 0;
        if (isAllTextImported) form.reset();
      }}
    />
  );
}

export default function ImportScreen({ route }: ScreenProps<'Import'>) {
  return (
    <EditorGate>
      <ImportFlow key={route.params.kind} kind={route.params.kind} />
    </EditorGate>
  );
}
