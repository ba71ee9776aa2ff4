import type { Upload } from '@hoverbook/core/community/upload';
import type { LocalFile } from '../device/Device';
import { getResponseData } from '../services/httpClient';
import type { AppThunk } from './createAppStore';

/** A picture in a form. It is plain data, so a draft can store it. */
export interface FormImage {
  id: string;
  /** The URI of `pendingFile`, then the picture's `/media/…` path on the server. */
  url: string;
  /** Null once the picture is uploaded. */
  pendingFile: LocalFile | null;
}

export function createFormImages(urls: string[]): FormImage[] {
  return urls.map(url => ({ id: url, url, pendingFile: null }));
}

export function hasPendingUploads(images: FormImage[]): boolean {
  return images.some(image => image.pendingFile !== null);
}

interface UploadOptions {
  signal: AbortSignal;
  onProgress(fraction: number): void;
}

/** Resolves to the picture's path on the server. */
export function uploadImage(file: LocalFile, options: UploadOptions): AppThunk<Promise<string>> {
  return async (_dispatch, _getState, { device, http }) => {
    const form = new FormData();
    await device.appendFormFile(form, 'file', file);
    const upload = await getResponseData(
      http.postForm<Upload>('/uploads', form, {
        signal: options.signal,
        onUploadProgress: event => options.onProgress(event.progress ?? 0),
      }),
    );
    return upload.url;
  };
}
