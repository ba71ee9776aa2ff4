import type { JsonStorage } from './JsonStorage';
import { SerialQueue } from './SerialQueue';
import { CACHE_KEY_PREFIX } from './storageKeys';

const INDEX_KEY = `${CACHE_KEY_PREFIX}index`;
const MAX_TOTAL_LENGTH = 4_000_000;
// Three bytes a character stays under the 2 MB that Android reads from one row.
const MAX_ENTRY_LENGTH = 500_000;

interface IndexEntry {
  key: string;
  length: number;
}

/** Stored copies of responses, bounded in size. The least recently written are evicted first. */
export class ResponseCache {
  private readonly writeQueue = new SerialQueue();

  constructor(private readonly storage: JsonStorage) {}

  /** A cache is optional, so a failed read counts as a miss. */
  readResponse<Data>(key: string): Promise<Data | undefined> {
    return this.storage.readValue<Data>(key).catch(() => undefined);
  }

  writeResponse(key: string, data: unknown): Promise<void> {
    return this.enqueueWrite(() => this.storeAndEvict(key, data));
  }

  removeResponse(key: string): Promise<void> {
    return this.enqueueWrite(() => this.storage.removeKeys([key]));
  }

  /** Also removes the index entries, whose keys hold the owner's id and search terms. */
  removeByPrefix(prefix: string): Promise<void> {
    return this.enqueueWrite(async () => {
      await this.storage.removeByPrefix(prefix);
      const index = (await this.storage.readValue<IndexEntry[]>(INDEX_KEY)) ?? [];
      const keptEntries = index.filter(entry => !entry.key.startsWith(prefix));
      await this.storage.writeValues({ [INDEX_KEY]: keptEntries });
    });
  }

  /** A cache is optional, so a failed write is ignored. */
  private enqueueWrite(runWrite: () => Promise<void>): Promise<void> {
    return this.writeQueue.runTask(runWrite).catch(() => undefined);
  }

  private async storeAndEvict(key: string, data: unknown): Promise<void> {
    const length = key.length + JSON.stringify(data).length;
    if (length > MAX_ENTRY_LENGTH) return;

    const storedIndex = (await this.storage.readValue<IndexEntry[]>(INDEX_KEY)) ?? [];
    const index = [{ key, length }, ...storedIndex.filter(entry => entry.key !== key)];
    const keptEntries: IndexEntry[] = [];
    let totalLength = 0;
    for (const entry of index) {
      totalLength += entry.length;
      if (totalLength <= MAX_TOTAL_LENGTH) keptEntries.push(entry);
    }
    await this.storage.removeKeys(index.slice(keptEntries.length).map(entry => entry.key));
    await this.storage.writeValues({ [key]: data, [INDEX_KEY]: keptEntries });
  }
}
