import type { KeyValueStorage } from '../device/Device';
import { CACHE_KEY_PREFIX } from './storageKeys';

/** JSON values in the device's storage. Operations run in the order in which they were called. */
export class JsonStorage {
  private lastWrite: Promise<unknown> = Promise.resolve();

  constructor(private readonly storage: KeyValueStorage) {}

  async readValues<Value>(keys: string[]): Promise<(Value | undefined)[]> {
    await this.lastWrite;
    const entries = await this.storage.getMany(keys);
    return keys.map(key => {
      const json = entries[key];
      return json ? (JSON.parse(json) as Value) : undefined;
    });
  }

  async readValue<Value>(key: string): Promise<Value | undefined> {
    const [value] = await this.readValues<Value>([key]);
    return value;
  }

  async listKeys(prefix: string): Promise<string[]> {
    await this.lastWrite;
    return this.findKeys(prefix);
  }

  /** Writes every entry or none. After a failure it evicts the caches and tries once more. */
  writeValues(values: Record<string, unknown>): Promise<void> {
    const entries = Object.fromEntries(
      Object.entries(values).map(([key, value]) => [key, JSON.stringify(value)]),
    );
    return this.enqueueWrite(async () => {
      try {
        await this.storage.setMany(entries);
      } catch {
        await this.storage.removeMany(await this.findKeys(CACHE_KEY_PREFIX));
        await this.storage.setMany(entries);
      }
    });
  }

  removeKeys(keys: string[]): Promise<void> {
    return this.enqueueWrite(() => this.storage.removeMany(keys));
  }

  removeByPrefix(prefix: string): Promise<void> {
    return this.enqueueWrite(async () => this.storage.removeMany(await this.findKeys(prefix)));
  }

  private async findKeys(prefix: string): Promise<string[]> {
    const keys = await this.storage.getAllKeys();
    return keys.filter(key => key.startsWith(prefix));
  }

  private enqueueWrite(runWrite: () => Promise<void>): Promise<void> {
    const result = this.lastWrite.then(runWrite);
    // The caller handles a failure; later operations must still run.
    this.lastWrite = result.catch(() => undefined);
    return result;
  }
}
