import {
  type DocumentPickerResponse,
  errorCodes,
  isErrorWithCode,
  keepLocalCopy,
  pick,
} from '@react-native-documents/picker';
import type { LocalFile } from '../Device';

/** A picked URI is temporary: a content:// grant on Android, a short-lived file on iOS. */
async function copyToCache(document: DocumentPickerResponse): Promise<LocalFile> {
  const name = document.name ?? 'document';
  const [copy] = await keepLocalCopy({
    files: [{ uri: document.uri, fileName: name }],
    destination: 'cachesDirectory',
  });
  if (copy.status === 'error') {
    throw new Error(`keepLocalCopy failed for "${name}": ${copy.copyError}`);
  }
  return {
    uri: copy.localUri,
    name,
    mimeType: document.type ?? 'application/octet-stream',
    sizeBytes: document.size,
  };
}

export async function pickFile(): Promise<LocalFile | null> {
  try {
    const [document] = await pick();
    return await copyToCache(document);
  } catch (error) {
    if (isErrorWithCode(error) && error.code === errorCodes.OPERATION_CANCELED) return null;
    throw error;
  }
}

/** React Native reads the file from its URI when it sends the request. */
export async function appendFormFile(
  form: FormData,
  fieldName: string,
  file: LocalFile,
): Promise<void> {
  form.append(fieldName, { uri: file.uri, name: file.name, type: file.mimeType });
}
