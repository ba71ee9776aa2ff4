import { getChinaDate, getChinaDayStartMs } from '@hoverbook/core/common/time';
import {
  MAX_UPLOADS_PER_DAY,
  PENDING_UPLOAD_LIFETIME_MS,
  type Upload,
  uploadRefusals,
} from '@hoverbook/core/community/upload';
import { Inject, Injectable, Logger, type OnApplicationBootstrap } from '@nestjs/common';
import { Cron, CronExpression } from '@nestjs/schedule';
import { DataSource, LessThanOrEqual, MoreThanOrEqual } from 'typeorm';
import { lockUser } from '../account/lock-user';
import { Clock } from '../platform/clock';
import { serializeError } from '../platform/logging';
import { SETTINGS, type Settings } from '../settings';
import { encodeImage } from './encode-image';
import { createUploadUrl, removeImageFiles, writeImageFiles } from './image-files';
import { UploadEntity } from './upload.entity';

@Injectable()
export class UploadService implements OnApplicationBootstrap {
  private readonly logger = new Logger();

  constructor(
    private readonly dataSource: DataSource,
    private readonly clock: Clock,
    @Inject(SETTINGS) private readonly settings: Settings,
  ) {}

  onApplicationBootstrap(): Promise<void> {
    return this.removeUnusedUploads();
  }

  async createUpload(uploaderId: string, input: Buffer): Promise<Upload> {
    const image = await encodeImage(input);
    const url = createUploadUrl();
    await this.insertPendingUpload(uploaderId, url);
    await writeImageFiles(this.settings.MEDIA_DIR, url, image);
    return { url, width: image.width, height: image.height };
  }

  /** A file that cannot be removed keeps its row, so the next call tries it again. */
  async removeReleasedFiles(): Promise<void> {
    const { manager } = this.dataSource;
    for (const { url } of await manager.findBy(UploadEntity, { status: 'released' })) {
      try {
        await removeImageFiles(this.settings.MEDIA_DIR, url);
        await manager.delete(UploadEntity, { url });
      } catch (error) {
        this.logger.error({ event: 'upload_removal_failed', error: serializeError(error) });
      }
    }
  }

  /** Removes abandoned uploads, and completes any removal that a crash interrupted. */
  @Cron(CronExpression.EVERY_HOUR)
  async removeUnusedUploads(): Promise<void> {
    const expiryDate = new Date(this.clock.getTimeMs() - PENDING_UPLOAD_LIFETIME_MS);
    await this.dataSource.manager.update(
      UploadEntity,
      { status: 'pending', createdAt: LessThanOrEqual(expiryDate) },
      { status: 'released' },
    );
    await this.removeReleasedFiles();
  }

  private insertPendingUpload(uploaderId: string, url: string): Promise<void> {
    const createdAt = this.clock.getDate();
    const dayStart = new Date(getChinaDayStartMs(getChinaDate(createdAt.getTime())));
    return this.dataSource.transaction(async manager => {
      await lockUser(manager, uploaderId, 'for_no_key_update');
      const dailyCount = await manager.countBy(UploadEntity, {
        uploaderId,
        createdAt: MoreThanOrEqual(dayStart),
      });
      if (dailyCount >= MAX_UPLOADS_PER_DAY) throw uploadRefusals.dailyLimit();
      await manager.insert(UploadEntity, { url, uploaderId, status: 'pending', createdAt });
    });
  }
}
