import type { ImportDefaults } from '@hoverbook/core/import/import-job';
import { updateBank } from '../exam/bankThunks';
import { useAppDispatch } from '../hooks';
import { useCommitImportMutation, useGetImportJobQuery } from './importApi';

const PROGRESS_INTERVAL_MS = 1000;

export function useImportCommit(id: string) {
  const dispatch = useAppDispatch();
  const [sendCommit, { data: committedJob, isLoading }] = useCommitImportMutation();
  const { currentData: runningJob } = useGetImportJobQuery(id, {
    skip: !isLoading,
    pollingInterval: PROGRESS_INTERVAL_MS,
  });

  return {
    isSaving: isLoading,
    processedCount: runningJob?.processedCount ?? 0,
    savedCount: committedJob?.savedCount ?? null,
    async commitImport(defaults: ImportDefaults): Promise<void> {
      const job = await sendCommit({ id, defaults }).unwrap();
      if (job.kind === 'questions') void dispatch(updateBank());
    },
  };
}
