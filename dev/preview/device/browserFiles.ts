import type { FileContent, LocalFile } from '../../../mobile/src/device/Device';

const JPEG_QUALITY = 0.85;

function describeBlob(blob: Blob, name: string): LocalFile {
  return { uri: URL.createObjectURL(blob), name, mimeType: blob.type, sizeBytes: blob.size };
}

async function readBlob(file: LocalFile): Promise<Blob> {
  return (await fetch(file.uri)).blob();
}

function openFileChooser(accept: string, maxCount: number): Promise<LocalFile[]> {
  const input = document.createElement('input');
  Object.assign(input, { type: 'file', accept, multiple: maxCount > 1 });
  return new Promise(resolve => {
    input.oncancel = () => resolve([]);
    input.onchange = () => {
      const files = Array.from(input.files ?? []).slice(0, maxCount);
      resolve(files.map(file => describeBlob(file, file.name)));
    };
    input.click();
  });
}

export function pickImages(maxCount: number): Promise<LocalFile[]> {
  return openFileChooser('image/*', maxCount);
}

export async function pickFile(): Promise<LocalFile | null> {
  const [file] = await openFileChooser('', 1);
  return file ?? null;
}

export async function resizeImage(image: LocalFile, maxSidePx: number): Promise<LocalFile> {
  const bitmap = await createImageBitmap(await readBlob(image));
  const scale = Math.min(1, maxSidePx / Math.max(bitmap.width, bitmap.height));
  const canvas = new OffscreenCanvas(
    Math.round(bitmap.width * scale),
    Math.round(bitmap.height * scale),
  );
  canvas.getContext('2d')?.drawImage(bitmap, 0, 0, canvas.width, canvas.height);
  const jpeg = await canvas.convertToBlob({ type: 'image/jpeg', quality: JPEG_QUALITY });
  return describeBlob(jpeg, image.name);
}

export async function appendFormFile(form: FormData, fieldName: string, file: LocalFile) {
  form.append(fieldName, await readBlob(file), file.name);
}

export async function shareFile({ name, mimeType, base64 }: FileContent): Promise<void> {
  const link = document.createElement('a');
  Object.assign(link, { download: name, href: `data:${mimeType};base64,${base64}` });
  link.click();
}
