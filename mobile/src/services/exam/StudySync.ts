import type { FeedPage } from '@hoverbook/core/exam/change-feed';
import {
  MAX_UPLOAD_ATTEMPTS,
  type StudyRecord,
  type UploadResult,
} from '@hoverbook/core/exam/study-upload';
import { type AxiosInstance, type AxiosRequestConfig, CanceledError } from 'axios';
import { SerialQueue } from '../SerialQueue';
import type { LogUpdate, StudyLog } from './StudyLog';

const UPLOAD_BATCH_SIZE = 500;
// Storing even one page rewrites most progress shards, so a long download stores many at once.
const DOWNLOAD_BATCH_SIZE = 25_000;

type RecordPage = FeedPage<StudyRecord>;

interface SyncTarget {
  userId: string;
  isSignedIn(): boolean;
  onUpdate(update: LogUpdate): void;
}

/** The longest prefix of `records` that one request may carry. */
function takeBatch(records: StudyRecord[]): StudyRecord[] {
  const firstExcessAttempt = records.filter(record => record.kind === 'attempt')[
    MAX_UPLOAD_ATTEMPTS
  ];
  return firstExcessAttempt ? records.slice(0, records.indexOf(firstExcessAttempt)) : records;
}

/** Makes a member's log on the device and on the server equal. Every step is safe to repeat. */
export class StudySync {
  private readonly queue = new SerialQueue();

  constructor(
    private readonly log: StudyLog,
    private readonly http: AxiosInstance,
  ) {}

  syncLog(target: SyncTarget): Promise<void> {
    return this.queue.runTask(async () => {
      let batch = await this.readBatch(target);
      if (batch.length === 0) {
        await this.downloadRecords(target);
        batch = await this.readBatch(target);
      }
      while (batch.length > 0) {
        const { refused } = await this.uploadRecords(target, batch);
        // The cursor must cover a record before it leaves the outbox, or its loss in a restore
        // of the server would go unnoticed.
        await this.downloadRecords(target);
        const refusedIds = new Set(refused.map(item => item.id));
        target.onUpdate(await this.log.acknowledgeOutbox(target.userId, batch, refusedIds));
        batch = await this.readBatch(target);
      }
    });
  }

  private async readBatch({ userId }: SyncTarget): Promise<StudyRecord[]> {
    return takeBatch(await this.log.readOutbox(userId, UPLOAD_BATCH_SIZE));
  }

  private uploadRecords(target: SyncTarget, records: StudyRecord[]): Promise<UploadResult> {
    const attempts = records.filter(record => record.kind === 'attempt');
    const events = records.filter(record => record.kind !== 'attempt');
    return this.sendRequest(target, {
      method: 'post',
      url: '/attempts',
      data: { attempts, events },
    });
  }

  private async downloadRecords(target: SyncTarget): Promise<void> {
    let hasMore = true;
    while (hasMore) {
      const cursor = await this.log.readDownloadCursor(target.userId);
      const page = await this.fetchPages(target, cursor);
      if (page.isReset) await this.log.requeueRecords(target.userId);
      if (page.nextCursor !== cursor) {
        target.onUpdate(
          await this.log.addDownloadedRecords(target.userId, page.items, page.nextCursor),
        );
      }
      hasMore = page.hasMore;
    }
  }

  /** Joins consecutive pages. A later page that fails or resets is left to the next call. */
  private async fetchPages(target: SyncTarget, cursor: string | null): Promise<RecordPage> {
    let page = await this.fetchPage(target, cursor);
    while (page.hasMore && page.items.length < DOWNLOAD_BATCH_SIZE) {
      const nextPage = await this.fetchPage(target, page.nextCursor).catch(() => null);
      if (!nextPage || nextPage.isReset) break;
      page = { ...nextPage, isReset: page.isReset, items: [...page.items, ...nextPage.items] };
    }
    if (!target.isSignedIn()) throw new CanceledError();
    return page;
  }

  private fetchPage(target: SyncTarget, cursor: string | null): Promise<RecordPage> {
    return this.sendRequest(target, { url: '/attempts/changes', params: { cursor } });
  }

  /** Neither sends under another account's token nor stores a response after sign-out. */
  private async sendRequest<Body>(target: SyncTarget, config: AxiosRequestConfig): Promise<Body> {
    if (!target.isSignedIn()) throw new CanceledError();
    const response = await this.http.request<Body>(config);
    if (!target.isSignedIn()) throw new CanceledError();
    return response.data;
  }
}
