import { randomUUID } from 'node:crypto';
import { createValidationRefusal } from '@hoverbook/core/common/issue-text';
import { createPage, getPageOffset, type Page } from '@hoverbook/core/common/paging';
import { DAY_MS } from '@hoverbook/core/common/time';
import { summarizeEntries } from '@hoverbook/core/import/entries';
import {
  createDefaultsSchema,
  type EntryQuery,
  type ImportDefaults,
  type ImportJob,
  type ListedEntry,
} from '@hoverbook/core/import/import-job';
import { importRefusals } from '@hoverbook/core/import/refusals';
import { Injectable } from '@nestjs/common';
import { Cron, CronExpression } from '@nestjs/schedule';
import { Between, DataSource, type EntityManager, In, LessThanOrEqual, MoreThan } from 'typeorm';
import { tryAcquireAdvisoryLock } from '../database/advisory-locks';
import { Clock } from '../platform/clock';
import { BATCH_SIZE, splitIntoBatches } from '../database/batches';
import { ImportEntryEntity, ImportJobEntity } from './import-job.entity';
import type { ImportRequest } from './parse-source';
import { commitImport, previewImport } from './run-import';

const PREVIEW_LIFETIME_MS = DAY_MS;

async function* readRecordBatches(manager: EntityManager, job: ImportJob) {
  const entryCount = Object.values(job.counts).reduce((sum, count) => sum + count);
  for (let offset = 0; offset < entryCount; offset += BATCH_SIZE) {
    const rows = await manager.find(ImportEntryEntity, {
      where: {
        jobId: job.id,
        position: Between(offset, offset + BATCH_SIZE - 1),
        outcome: In(['added', 'outdated']),
      },
      order: { position: 'ASC' },
    });
    yield rows.map(row => row.content);
  }
}

/** Refuses instead of waiting, because queued commits would each hold a pooled connection. */
async function lockImports(manager: EntityManager): Promise<void> {
  const isAcquired = await tryAcquireAdvisoryLock(manager, 'import');
  if (!isAcquired) throw importRefusals.importRunning();
}

@Injectable()
export class ImportService {
  constructor(
    private readonly dataSource: DataSource,
    private readonly clock: Clock,
  ) {}

  async createJob(editorId: string, request: ImportRequest): Promise<ImportJob> {
    const { entries, lineUnit } = await previewImport(this.dataSource.manager, request);
    const id = randomUUID();
    const rows = entries.map((content, position) => ({
      position,
      outcome: content.outcome,
      content,
    }));
    await this.dataSource.transaction(async manager => {
      await manager.insert(ImportJobEntity, {
        id,
        editorId,
        kind: request.kind,
        summary: summarizeEntries(entries, lineUnit),
        expiresAt: new Date(this.clock.getTimeMs() + PREVIEW_LIFETIME_MS),
      });
      for (const batch of splitIntoBatches(rows)) {
        await manager.query(
          `INSERT INTO import_entries (job_id, position, outcome, content)
           SELECT $1, * FROM json_to_recordset($2) AS (position integer, outcome text, content json)`,
          [id, JSON.stringify(batch)],
        );
      }
    });
    return this.getJob(editorId, id);
  }

  async getJob(
    editorId: string,
    id: string,
    manager = this.dataSource.manager,
  ): Promise<ImportJob> {
    const expiresAt = MoreThan(this.clock.getDate());
    const job = await manager.findOneBy(ImportJobEntity, { id, editorId, expiresAt });
    if (!job) throw importRefusals.previewExpired();
    const { kind, summary, processedCount, savedCount } = job;
    return { id, kind, processedCount, savedCount, ...summary };
  }

  async listEntries(editorId: string, id: string, query: EntryQuery): Promise<Page<ListedEntry>> {
    await this.getJob(editorId, id);
    const [rows, total] = await this.dataSource.manager.findAndCount(ImportEntryEntity, {
      where: { jobId: id, ...(query.outcome && { outcome: query.outcome }) },
      order: { position: 'ASC' },
      skip: getPageOffset(query),
      take: query.pageSize,
    });
    return createPage(
      query,
      rows.map(({ position, content }) => ({ position, ...content })),
      total,
    );
  }

  /** Safe to repeat: a job that is already committed is returned as it is. */
  commitJob(editorId: string, id: string, defaults: ImportDefaults): Promise<ImportJob> {
    return this.dataSource.transaction(async manager => {
      await lockImports(manager);
      const job = await this.getJob(editorId, id, manager);
      if (job.savedCount !== null) return job;
      const { error } = createDefaultsSchema(job).safeParse(defaults);
      if (error) throw createValidationRefusal(error.issues);

      const savedCount = await commitImport(manager, {
        kind: job.kind,
        batches: readRecordBatches(manager, job),
        defaults,
        // Written outside the transaction, so that other requests can read it.
        onProgress: processedCount =>
          this.dataSource.manager.update(ImportJobEntity, { id }, { processedCount }),
      });
      await manager.update(ImportJobEntity, { id }, { savedCount });
      return this.getJob(editorId, id, manager);
    });
  }

  @Cron(CronExpression.EVERY_HOUR)
  async deleteExpiredJobs(): Promise<void> {
    await this.dataSource.manager.delete(ImportJobEntity, {
      expiresAt: LessThanOrEqual(this.clock.getDate()),
    });
  }
}
