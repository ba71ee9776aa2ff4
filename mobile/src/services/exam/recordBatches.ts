import type { StudyRecord } from '@hoverbook/core/exam/study-upload';
import { MAX_KEYS_PER_STORAGE_CALL } from '../../device/Device';
import { splitIntoBatches } from '../lists';
import { orderByShard } from './eventHistories';

/** An event writes at most three keys: its outbox entry, a history page and a progress shard. */
export const MAX_EVENTS_PER_WRITE = Math.floor(MAX_KEYS_PER_STORAGE_CALL / 4);

function countEvents(record: StudyRecord): number {
  return record.kind === 'attempt' ? record.questionIds.length + 1 : 1;
}

/** Splits `records` into batches that each fit one atomic write. Their order is not kept. */
export function splitRecords(records: StudyRecord[]): StudyRecord[][] {
  const attempts = records.filter(record => record.kind === 'attempt');
  const events = records.filter(record => record.kind !== 'attempt');
  return splitIntoBatches(
    [...attempts, ...orderByShard(events)],
    MAX_EVENTS_PER_WRITE,
    countEvents,
  );
}
