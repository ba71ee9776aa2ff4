import { PENDING_UPLOAD_LIFETIME_MS, uploadRefusals } from '@hoverbook/core/community/upload';
import { type EntityManager, In, MoreThan } from 'typeorm';
import { UploadEntity } from './upload.entity';

export interface UploadReplacement {
  uploaderId: string;
  /** The images that the row holds now. They may include shipped images, which are not uploads. */
  previousUrls: string[];
  /** The images that the row will hold. Each new one must be a pending upload of `uploaderId`. */
  urls: string[];
  nowMs: number;
}

/** Marks the uploads for removal. Call `UploadService.removeReleasedFiles` after the commit. */
export async function releaseUploads(manager: EntityManager, urls: string[]): Promise<void> {
  if (urls.length === 0) return;
  await manager.update(UploadEntity, { url: In(urls) }, { status: 'released' });
}

export async function releasePendingUploads(
  manager: EntityManager,
  uploaderId: string,
): Promise<void> {
  await manager.update(UploadEntity, { uploaderId, status: 'pending' }, { status: 'released' });
}

/**
 * Attaches the added images and releases the removed ones. Call it in the transaction that locks and
 * saves the row. An upload is attached only once, so releasing it cannot affect another row.
 */
export async function replaceUploads(
  manager: EntityManager,
  { uploaderId, previousUrls, urls, nowMs }: UploadReplacement,
): Promise<void> {
  const createdAt = MoreThan(new Date(nowMs - PENDING_UPLOAD_LIFETIME_MS));
  for (const [index, url] of urls.entries()) {
    if (previousUrls.includes(url)) continue;
    const { affected } = await manager.update(
      UploadEntity,
      { url, uploaderId, status: 'pending', createdAt },
      { status: 'attached' },
    );
    if (!affected) throw uploadRefusals.unavailable(index);
  }
  const removedUrls = previousUrls.filter(url => !urls.includes(url));
  await releaseUploads(manager, removedUrls);
}
