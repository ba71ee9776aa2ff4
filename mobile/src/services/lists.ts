/** The integers from `start` up to, but not including, `end`. */
export function listRange(start: number, end: number): number[] {
  return Array.from({ length: end - start }, (_, index) => start + index);
}

export function groupItems<Key, Item>(
  items: Item[],
  getKey: (item: Item) => Key,
): Map<Key, Item[]> {
  const groups = new Map<Key, Item[]>();
  for (const item of items) {
    const group = groups.get(getKey(item)) ?? [];
    group.push(item);
    groups.set(getKey(item), group);
  }
  return groups;
}

/** Keeps the order of `items`. One that is larger than `maxSize` gets a batch of its own. */
export function splitIntoBatches<Item>(
  items: Item[],
  maxSize: number,
  getSize: (item: Item) => number = () => 1,
): Item[][] {
  const batches: Item[][] = [];
  let batchSize = 0;
  for (const item of items) {
    const lastBatch = batches.at(-1);
    const itemSize = getSize(item);
    if (lastBatch && batchSize + itemSize <= maxSize) {
      lastBatch.push(item);
      batchSize += itemSize;
    } else {
      batches.push([item]);
      batchSize = itemSize;
    }
  }
  return batches;
}
