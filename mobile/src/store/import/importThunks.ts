import { getChinaDate } from '@hoverbook/core/common/time';
import {
  type ExportQuery,
  TABLE_MIME_TYPES,
  type TemplateQuery,
} from '@hoverbook/core/import/export';
import type { ImportJob, ImportOptions, PastedImport } from '@hoverbook/core/import/import-job';
import { fromByteArray as encodeBase64 } from 'base64-js';
import type { LocalFile } from '../../device/Device';
import { getResponseData } from '../../services/httpClient';
import type { AppThunk } from '../createAppStore';
import { IMPORT_TIMEOUT_MS } from './importApi';

export function previewFile(
  file: LocalFile,
  options: ImportOptions,
  onProgress: (fraction: number) => void,
): AppThunk<Promise<ImportJob>> {
  return async (_dispatch, _getState, { device, http }) => {
    const form = new FormData();
    await device.appendFormFile(form, 'file', file);
    return getResponseData(
      http.postForm<ImportJob>('/imports', form, {
        params: options,
        timeout: IMPORT_TIMEOUT_MS,
        onUploadProgress: event => onProgress(event.progress ?? 0),
      }),
    );
  };
}

export function previewText(request: PastedImport): AppThunk<Promise<ImportJob>> {
  return (_dispatch, _getState, { http }) =>
    getResponseData(http.post<ImportJob>('/imports/text', request, { timeout: IMPORT_TIMEOUT_MS }));
}

function shareDownload(
  url: string,
  params: ExportQuery | TemplateQuery,
  baseName: string,
): AppThunk<Promise<void>> {
  return async (_dispatch, _getState, { device, http }) => {
    const bytes = await getResponseData(
      http.get<ArrayBuffer>(url, {
        params,
        responseType: 'arraybuffer',
        timeout: IMPORT_TIMEOUT_MS,
      }),
    );
    await device.shareFile({
      name: `hoverbook-${baseName}.${params.format}`,
      mimeType: TABLE_MIME_TYPES[params.format],
      base64: encodeBase64(new Uint8Array(bytes)),
    });
  };
}

export function shareQuestionExport(query: ExportQuery): AppThunk<Promise<void>> {
  return (dispatch, _getState, { device }) =>
    dispatch(
      shareDownload('/exports/questions', query, `questions-${getChinaDate(device.getTimeMs())}`),
    );
}

export function shareTemplate(query: TemplateQuery): AppThunk<Promise<void>> {
  return shareDownload('/exports/template', query, `${query.kind}-template`);
}
