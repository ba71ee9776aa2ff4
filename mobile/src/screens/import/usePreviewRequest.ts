import type { ImportJob, ImportOptions, PastedImport } from '@hoverbook/core/import/import-job';
import { MAX_FILE_BYTES } from '@hoverbook/core/import/limits';
import { importRefusals } from '@hoverbook/core/import/refusals';
import { useState } from 'react';
import { useDevice } from '../../device/DeviceContext';
import { describeError } from '../../i18n/describeError';
import { useLanguage } from '../../i18n/strings';
import { useAppDispatch } from '../../store/hooks';
import { previewFile, previewText } from '../../store/import/importThunks';

export interface ImportPreview {
  job: ImportJob;
  /** Null for pasted text. */
  fileName: string | null;
}

export interface FileUpload {
  fileName: string;
  fraction: number;
}

export function usePreviewRequest(onPreview: (preview: ImportPreview) => void) {
  const dispatch = useAppDispatch();
  const device = useDevice();
  const language = useLanguage();
  const [upload, setUpload] = useState<FileUpload>();
  const [errorMessage, setErrorMessage] = useState<string>();

  async function submitFile(options: ImportOptions) {
    try {
      const file = await device.pickFile();
      if (!file) return;
      const isTooLarge = (file.sizeBytes ?? 0) > MAX_FILE_BYTES;
      setErrorMessage(isTooLarge ? importRefusals.tooManyBytes().text[language] : undefined);
      if (isTooLarge) return;

      setUpload({ fileName: file.name, fraction: 0 });
      const showProgress = (fraction: number) =>
        setUpload(current => current && { ...current, fraction });
      onPreview({
        job: await dispatch(previewFile(file, options, showProgress)),
        fileName: file.name,
      });
    } catch (error) {
      setErrorMessage(describeError(error, language));
    } finally {
      setUpload(undefined);
    }
  }

  async function submitText(request: PastedImport) {
    setErrorMessage(undefined);
    try {
      onPreview({ job: await dispatch(previewText(request)), fileName: null });
    } catch (error) {
      setErrorMessage(describeError(error, language));
    }
  }

  return { upload, errorMessage, submitFile, submitText };
}
