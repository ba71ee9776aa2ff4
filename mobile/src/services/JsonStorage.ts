import { type KeyValueStorage, MAX_KEYS_PER_STORAGE_CALL } from '../device/Device';
import { splitIntoBatches } from './lists';
import { SerialQueue } from './SerialQueue';
import { CACHE_KEY_PREFIX } from './storageKeys';

const splitKeys = (keys: string[]) => splitIntoBatches(keys, MAX_KEYS_PER_STORAGE_CALL);

/** JSON values in the device's storage. Operations run in the order in which they were called. */
export class JsonStorage {
  private readonly writeQueue = new SerialQueue();

  constructor(private readonly storage: KeyValueStorage) {}

  async readValues<Value>(keys: string[]): Promise<(Value | undefined)[]> {
    await this.writeQueue.waitForTasks();
    const reads = splitKeys(keys).map(batch => this.readBatch<Value>(batch));
    return (await Promise.all(reads)).flat();
  }

  async readValue<Value>(key: string): Promise<Value | undefined> {
    const [value] = await this.readValues<Value>([key]);
    return value;
  }

  async listKeys(prefix: string): Promise<string[]> {
    await this.writeQueue.waitForTasks();
    return this.findKeys(prefix);
  }

  /**
   * Writes every entry or none, so it takes at most `MAX_KEYS_PER_STORAGE_CALL` entries.
   * After a failure it evicts the caches and tries once more.
   */
  writeValues(values: Record<string, unknown>): Promise<void> {
    const entries = Object.fromEntries(
      Object.entries(values).map(([key, value]) => [key, JSON.stringify(value)]),
    );
    return this.writeQueue.runTask(async () => {
      try {
        await this.storage.setMany(entries);
      } catch {
        await this.removeInBatches(await this.findKeys(CACHE_KEY_PREFIX));
        await this.storage.setMany(entries);
      }
    });
  }

  /** Writes any number of entries, in order. A failure leaves the earlier ones written. */
  async writeInBatches(values: Record<string, unknown>): Promise<void> {
    for (const batch of splitKeys(Object.keys(values))) {
      await this.writeValues(Object.fromEntries(batch.map(key => [key, values[key]])));
    }
  }

  removeKeys(keys: string[]): Promise<void> {
    return this.writeQueue.runTask(() => this.removeInBatches(keys));
  }

  removeByPrefix(prefix: string): Promise<void> {
    return this.writeQueue.runTask(async () => this.removeInBatches(await this.findKeys(prefix)));
  }

  private async readBatch<Value>(keys: string[]): Promise<(Value | undefined)[]> {
    const entries = await this.storage.getMany(keys);
    return keys.map(key => {
      const json = entries[key];
      return json ? (JSON.parse(json) as Value) : undefined;
    });
  }

  private async removeInBatches(keys: string[]): Promise<void> {
    for (const batch of splitKeys(keys)) await this.storage.removeMany(batch);
  }

  private async findKeys(prefix: string): Promise<string[]> {
    const keys = await this.storage.getAllKeys();
    return keys.filter(key => key.startsWith(prefix));
  }
}
