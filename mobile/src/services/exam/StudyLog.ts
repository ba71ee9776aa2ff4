import { type Attempt, listAttemptAnswers } from '@hoverbook/core/exam/attempt';
import type { StudyEvent } from '@hoverbook/core/exam/study-event';
import type { StudyRecord } from '@hoverbook/core/exam/study-upload';
import type { JsonStorage } from '../JsonStorage';
import { listRange } from '../lists';
import { SerialQueue } from '../SerialQueue';
import { VISITOR_ID } from '../storageKeys';
import {
  type AttemptSummary,
  mergeSummaries,
  summarizeAttempt,
  type SyncState,
} from './attemptSummary';
import { prepareEventWrites, readAllEvents, readProgress } from './eventHistories';
import { copyPracticeSessions } from './practiceStorage';
import type { ProgressEntry } from './ProgressIndex';
import { MAX_EVENTS_PER_WRITE, splitRecords } from './recordBatches';
import { getStudyKey } from './studyKeys';

interface LogHead {
  /** Records awaiting upload have the indexes from `outboxStart` up to `outboxEnd`. */
  outboxStart: number;
  outboxEnd: number;
  downloadCursor: string | null;
  logicalTime: number;
}

const EMPTY_HEAD: LogHead = { outboxStart: 0, outboxEnd: 0, downloadCursor: null, logicalTime: 0 };

/** What an operation changed in one owner's log. */
export interface LogUpdate {
  ownerId: string;
  progress: ProgressEntry[];
  /** The full list, if any attempt changed. */
  attempts?: AttemptSummary[];
  pendingCount: number;
  logicalTime: number;
}

const getHeadKey = (ownerId: string) => getStudyKey(ownerId, 'head');
const getSummariesKey = (ownerId: string) => getStudyKey(ownerId, 'attempts');
const getAttemptKey = (ownerId: string, id: string) => getStudyKey(ownerId, 'attempt', id);
const getOutboxKey = (ownerId: string, index: number) => getStudyKey(ownerId, 'outbox', index);

function createUpdate(
  ownerId: string,
  head: LogHead,
  changes: Pick<LogUpdate, 'progress' | 'attempts'>,
): LogUpdate {
  return {
    ownerId,
    ...changes,
    pendingCount: head.outboxEnd - head.outboxStart,
    logicalTime: head.logicalTime,
  };
}

/** Each owner's append-only log, with the progress derived from it. Every write is atomic. */
export class StudyLog {
  private readonly queue = new SerialQueue();
  private readonly unsavedEvents = new Map<string, StudyEvent[]>();

  constructor(private readonly storage: JsonStorage) {}

  /** Reads the derived state only, never the events. */
  loadState(ownerId: string): Promise<LogUpdate> {
    return this.queue.runTask(async () => {
      const head = await this.readHead(ownerId);
      const progress = head === EMPTY_HEAD ? [] : await readProgress(this.storage, ownerId);
      return createUpdate(ownerId, head, { progress, attempts: await this.readSummaries(ownerId) });
    });
  }

  /** The latest events that failed to save are written again with the owner's next one. */
  addEvent(ownerId: string, event: StudyEvent): Promise<LogUpdate> {
    return this.queue.runTask(async () => {
      const events = [...(this.unsavedEvents.get(ownerId) ?? []), event].slice(
        -MAX_EVENTS_PER_WRITE,
      );
      this.unsavedEvents.set(ownerId, events);
      const update = await this.writeLocalRecords(ownerId, events);
      this.unsavedEvents.delete(ownerId);
      return update;
    });
  }

  /** `extraValues` are written in the same transaction. */
  addAttempt(
    ownerId: string,
    attempt: Attempt,
    extraValues: Record<string, unknown>,
  ): Promise<LogUpdate> {
    return this.queue.runTask(() => this.writeLocalRecords(ownerId, [attempt], extraValues));
  }

  addDownloadedRecords(
    ownerId: string,
    records: StudyRecord[],
    downloadCursor: string | null,
  ): Promise<LogUpdate> {
    return this.queue.runTask(async () => {
      const updates: LogUpdate[] = [];
      for (const batch of splitRecords(records)) {
        const head = await this.readHead(ownerId);
        updates.push(
          await this.writeRecords(ownerId, batch, { head, syncState: 'synced', values: {} }),
        );
      }
      const head = { ...(await this.readHead(ownerId)), downloadCursor };
      await this.storage.writeValues({ [getHeadKey(ownerId)]: head });
      const progress = updates.flatMap(update => update.progress);
      return createUpdate(ownerId, head, { progress, attempts: await this.readSummaries(ownerId) });
    });
  }

  findAttempt(ownerId: string, id: string): Promise<Attempt | undefined> {
    return this.queue.runTask(() => this.storage.readValue(getAttemptKey(ownerId, id)));
  }

  readDownloadCursor(ownerId: string): Promise<string | null> {
    return this.queue.runTask(async () => (await this.readHead(ownerId)).downloadCursor);
  }

  readOutbox(ownerId: string, maxCount: number): Promise<StudyRecord[]> {
    return this.queue.runTask(async () => {
      const { outboxStart, outboxEnd } = await this.readHead(ownerId);
      const indexes = listRange(outboxStart, Math.min(outboxEnd, outboxStart + maxCount));
      return this.readExisting(indexes.map(index => getOutboxKey(ownerId, index)));
    });
  }

  /** Removes `records` from the start of the outbox. Refused ones stay in the log. */
  acknowledgeOutbox(
    ownerId: string,
    records: StudyRecord[],
    refusedIds: Set<string | null>,
  ): Promise<LogUpdate> {
    return this.queue.runTask(async () => {
      const previousHead = await this.readHead(ownerId);
      const head = { ...previousHead, outboxStart: previousHead.outboxStart + records.length };
      const values: Record<string, unknown> = { [getHeadKey(ownerId)]: head };
      const attemptIds = records.filter(record => record.kind === 'attempt').map(({ id }) => id);
      let attempts: AttemptSummary[] | undefined;
      if (attemptIds.length > 0) {
        attempts = (await this.readSummaries(ownerId)).map(summary => {
          if (!attemptIds.includes(summary.id)) return summary;
          return { ...summary, syncState: refusedIds.has(summary.id) ? 'refused' : 'synced' };
        });
        values[getSummariesKey(ownerId)] = attempts;
      }
      await this.storage.writeValues(values);
      const indexes = listRange(previousHead.outboxStart, head.outboxStart);
      await this.storage.removeKeys(indexes.map(index => getOutboxKey(ownerId, index)));
      return createUpdate(ownerId, head, { progress: [], attempts });
    });
  }

  /** Puts the whole log in the outbox, for a server that was restored from a backup. */
  requeueRecords(ownerId: string): Promise<void> {
    return this.queue.runTask(() => this.copyRecords(ownerId, ownerId));
  }

  /** Deletes the visitor's head last, so running it again completes an interrupted move. */
  moveVisitorRecords(userId: string): Promise<void> {
    return this.queue.runTask(async () => {
      if ((await this.readHead(VISITOR_ID)) === EMPTY_HEAD) return;
      await this.copyRecords(VISITOR_ID, userId);
      await copyPracticeSessions(this.storage, VISITOR_ID, userId);
      const headKey = getHeadKey(VISITOR_ID);
      const keys = await this.storage.listKeys(getStudyKey(VISITOR_ID));
      await this.storage.removeKeys([...keys.filter(key => key !== headKey), headKey]);
    });
  }

  /** Runs after the queued writes, so none of them can restore part of the log. */
  eraseLog(ownerId: string): Promise<void> {
    return this.queue.runTask(() => {
      this.unsavedEvents.delete(ownerId);
      return this.storage.removeByPrefix(getStudyKey(ownerId));
    });
  }

  private async copyRecords(sourceOwnerId: string, targetOwnerId: string): Promise<void> {
    const attemptIds = new Set((await this.readSummaries(sourceOwnerId)).map(({ id }) => id));
    const attempts = await this.readExisting(
      [...attemptIds].map(id => getAttemptKey(sourceOwnerId, id)),
    );
    const events = await readAllEvents(this.storage, sourceOwnerId);
    // An attempt's answers are derived from it again.
    const records = [...attempts, ...events.filter(event => !attemptIds.has(event.id))];
    for (const batch of splitRecords(records)) await this.writeLocalRecords(targetOwnerId, batch);
  }

  private async writeLocalRecords(
    ownerId: string,
    records: StudyRecord[],
    extraValues: Record<string, unknown> = {},
  ) {
    const previousHead = await this.readHead(ownerId);
    const values = { ...extraValues };
    records.forEach((record, index) => {
      values[getOutboxKey(ownerId, previousHead.outboxEnd + index)] = record;
    });
    const head = { ...previousHead, outboxEnd: previousHead.outboxEnd + records.length };
    return this.writeRecords(ownerId, records, { head, syncState: 'waiting', values });
  }

  private async writeRecords(
    ownerId: string,
    records: StudyRecord[],
    write: { head: LogHead; syncState: SyncState; values: Record<string, unknown> },
  ): Promise<LogUpdate> {
    const logicalTime = Math.max(
      write.head.logicalTime,
      ...records.map(record => record.logicalTime),
    );
    const head = { ...write.head, logicalTime };
    const events = records.flatMap<StudyEvent>(record =>
      record.kind === 'attempt' ? listAttemptAnswers(record) : record,
    );
    const eventWrites = await prepareEventWrites(this.storage, ownerId, events);
    const values = { ...write.values, ...eventWrites.values, [getHeadKey(ownerId)]: head };

    const newAttempts = records.filter(record => record.kind === 'attempt');
    let attempts: AttemptSummary[] | undefined;
    if (newAttempts.length > 0) {
      const summaries = newAttempts.map(attempt => summarizeAttempt(attempt, write.syncState));
      attempts = mergeSummaries(await this.readSummaries(ownerId), summaries);
      values[getSummariesKey(ownerId)] = attempts;
      for (const attempt of newAttempts) values[getAttemptKey(ownerId, attempt.id)] = attempt;
    }

    await this.storage.writeValues(values);
    return createUpdate(ownerId, head, { progress: eventWrites.changedProgress, attempts });
  }

  private async readHead(ownerId: string): Promise<LogHead> {
    return (await this.storage.readValue<LogHead>(getHeadKey(ownerId))) ?? EMPTY_HEAD;
  }

  private async readSummaries(ownerId: string): Promise<AttemptSummary[]> {
    return (await this.storage.readValue<AttemptSummary[]>(getSummariesKey(ownerId))) ?? [];
  }

  private async readExisting(keys: string[]): Promise<StudyRecord[]> {
    const records = await this.storage.readValues<StudyRecord>(keys);
    return records.filter(record => record !== undefined);
  }
}
