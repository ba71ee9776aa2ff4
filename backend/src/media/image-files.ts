import { randomUUID } from 'node:crypto';
import { mkdir, rm, writeFile } from 'node:fs/promises';
import path from 'node:path';
import { getThumbnailUrl } from '@hoverbook/core/common/media-url';
import type { EncodedImage } from './encode-image';

/** The two-character prefix spreads the files over 256 directories. */
export function createUploadUrl(): string {
  const name = randomUUID();
  return `/media/uploads/${name.slice(0, 2)}/${name}.webp`;
}

function getFilePath(mediaDirectory: string, url: string): string {
  return path.join(mediaDirectory, path.posix.relative('/media', url));
}

export async function writeImageFiles(
  mediaDirectory: string,
  url: string,
  image: EncodedImage,
): Promise<void> {
  const imagePath = getFilePath(mediaDirectory, url);
  const thumbnailPath = getFilePath(mediaDirectory, getThumbnailUrl(url));
  await mkdir(path.dirname(imagePath), { recursive: true });
  await writeFile(imagePath, image.imageBytes, { flush: true });
  await writeFile(thumbnailPath, image.thumbnailBytes, { flush: true });
}

/** Succeeds when the files are already absent. */
export async function removeImageFiles(mediaDirectory: string, url: string): Promise<void> {
  await rm(getFilePath(mediaDirectory, url), { force: true });
  await rm(getFilePath(mediaDirectory, getThumbnailUrl(url)), { force: true });
}
