import type { StudyChange } from '@hoverbook/core/exam/study-content';
import { splitIntoBatches } from '../lists';
import { getItemKey } from './Bank';

const MAX_CHUNK_BYTES = 500_000;
const MAX_UTF8_BYTES_PER_CODE_UNIT = 3;
const MAX_CHUNK_LENGTH = MAX_CHUNK_BYTES / MAX_UTF8_BYTES_PER_CODE_UNIT;

export interface BankChunk {
  /** Identifies the chunk's storage key. */
  slot: number;
  items: StudyChange[];
}

function splitBySize(items: StudyChange[]): StudyChange[][] {
  return splitIntoBatches(items, MAX_CHUNK_LENGTH, item => JSON.stringify([item]).length);
}

/**
 * Works out which chunks `changes` replace. Added chunks never use the slot of a current one, so
 * the stored bank stays intact until the manifest switches to them.
 */
export function planChunkUpdate(chunks: BankChunk[], changes: StudyChange[]) {
  const changesByKey = new Map(changes.map(change => [getItemKey(change), change]));
  const isChanged = (item: StudyChange) => changesByKey.has(getItemKey(item));
  // The last chunk is always repacked, so small updates do not accumulate small chunks.
  const removed = chunks.filter(chunk => chunk === chunks.at(-1) || chunk.items.some(isChanged));
  const removedItems = removed.flatMap(chunk => chunk.items);
  const groups = splitBySize([
    ...removedItems.filter(item => !isChanged(item)),
    ...[...changesByKey.values()].filter(change => change.content !== null),
  ]);
  const firstSlot = Math.max(-1, ...chunks.map(chunk => chunk.slot)) + 1;
  return {
    kept: chunks.filter(chunk => !removed.includes(chunk)),
    removed,
    added: groups.map((items, index): BankChunk => ({ slot: firstSlot + index, items })),
    supersededItems: removedItems.filter(isChanged),
  };
}
