import {
  countRecordsToSave,
  type ImportDefaults,
  listRequiredDefaults,
} from '@hoverbook/core/import/import-job';
import { useState } from 'react';
import { Button } from '../../components/Button';
import { Screen } from '../../components/Screen';
import { useToast } from '../../components/useToast';
import { importKindStrings, importStrings } from '../../i18n/importStrings';
import { useStrings } from '../../i18n/strings';
import { useIsOnline } from '../../store/hooks';
import { useImportCommit } from '../../store/import/useImportCommit';
import { DefaultsStep } from './DefaultsStep';
import { PreviewList } from './PreviewList';
import { ProgressStep } from './ProgressStep';
import { ResultStep } from './ResultStep';
import type { ImportPreview } from './usePreviewRequest';

interface ImportReviewProps {
  preview: ImportPreview;
  onRestart(): void;
  onSaved(): void;
}

/** The steps from a preview to its result. */
export function ImportReview({ preview, onRestart, onSaved }: ImportReviewProps) {
  const { job } = preview;
  const t = useStrings(importStrings);
  const tKind = useStrings(importKindStrings[job.kind]);
  const toast = useToast();
  const isOnline = useIsOnline();
  const { commitImport, isSaving, processedCount, savedCount } = useImportCommit(job.id);
  const [isChoosingDefaults, setIsChoosingDefaults] = useState(false);
  const [lastDefaults, setLastDefaults] = useState<ImportDefaults>({});

  function submitImport(defaults: ImportDefaults) {
    setLastDefaults(defaults);
    commitImport(defaults).then(onSaved, toast.showError);
  }

  if (savedCount !== null)
    return <ResultStep job={job} savedCount={savedCount} onRestart={onRestart} />;
  if (isSaving) return <ProgressStep job={job} processedCount={processedCount} />;
  if (isChoosingDefaults) {
    return (
      <DefaultsStep
        job={job}
        initialValues={lastDefaults}
        onBack={() => setIsChoosingDefaults(false)}
        onSubmit={submitImport}
      />
    );
  }

  const count = countRecordsToSave(job);
  const footer =
    listRequiredDefaults(job).length > 0 ? (
      <Button label={t('next')} flex={1} onPress={() => setIsChoosingDefaults(true)} />
    ) : (
      <Button
        label={count > 0 ? tKind('commit', { count }) : t('nothingToImport')}
        flex={1}
        disabled={count === 0 || !isOnline}
        onPress={() => submitImport({})}
      />
    );
  return (
    <Screen title={t('previewTitle')} footer={footer}>
      <PreviewList preview={preview} onRestart={onRestart} />
    </Screen>
  );
}
