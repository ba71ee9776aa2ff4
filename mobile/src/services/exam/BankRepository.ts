import type { FeedPage } from '@hoverbook/core/exam/change-feed';
import {
  formatReference,
  type Question,
  type QuestionReference,
} from '@hoverbook/core/exam/question';
import type { StudyChange } from '@hoverbook/core/exam/study-content';
import type { AxiosInstance } from 'axios';
import type { JsonStorage } from '../JsonStorage';
import { SerialQueue } from '../SerialQueue';
import { getDeviceKey } from '../storageKeys';
import { Bank } from './Bank';
import { type BankChunk, planChunkUpdate } from './bankChunks';

const MANIFEST_KEY = getDeviceKey('bank/manifest');
const getChunkKey = (slot: number) => getDeviceKey(`bank/chunk/${slot}`);
const getRevisionKey = (reference: QuestionReference) =>
  getDeviceKey(`bank/revision/${formatReference(reference)}`);

interface Manifest {
  cursor: string | null;
  slots: number[];
}

/** The device's copy of the study content, and of superseded revisions that attempts may need. */
export class BankRepository {
  private readonly queue = new SerialQueue();
  private bank: Bank | null = null;
  private chunks: BankChunk[] = [];
  /** Downloaded but not yet stored, so an interrupted download resumes at `cursor`. */
  private pendingChanges: StudyChange[] = [];
  private cursor: string | null = null;

  constructor(
    private readonly storage: JsonStorage,
    private readonly http: AxiosInstance,
  ) {}

  /** Null unless a whole bank is stored, in which case `updateBank` downloads only changes. */
  loadBank(): Promise<Bank | null> {
    return this.queue.runTask(async () => {
      const manifest = await this.storage.readValue<Manifest>(MANIFEST_KEY);
      if (!manifest) return null;
      const itemLists = await this.storage.readValues<StudyChange[]>(
        manifest.slots.map(getChunkKey),
      );
      if (itemLists.includes(undefined)) return null;
      this.cursor = manifest.cursor;
      return this.activateChunks(
        manifest.slots.map((slot, index) => ({ slot, items: itemLists[index] ?? [] })),
      );
    });
  }

  /** Downloads and stores the changes. Resolves to the same `Bank` if there are none. */
  updateBank(): Promise<Bank> {
    return this.queue.runTask(async () => {
      await this.downloadChanges();
      if (this.bank && this.pendingChanges.length === 0) return this.bank;
      return this.storeChanges();
    });
  }

  /** The exact revisions, from the bank, the stored old revisions, or else the server. */
  loadRevisions(references: QuestionReference[]): Promise<Question[]> {
    return Promise.all(references.map(reference => this.loadRevision(reference)));
  }

  private async loadRevision(reference: QuestionReference): Promise<Question> {
    const { id, revision } = reference;
    const current = this.bank?.findItem('question', id);
    if (current?.revision === revision) return current;
    const stored = await this.storage.readValue<Question>(getRevisionKey(reference));
    if (stored) return stored;
    const { data } = await this.http.get<Question>(`/questions/${id}/revisions/${revision}`);
    await this.storage.writeValues({ [getRevisionKey(reference)]: data });
    return data;
  }

  private activateChunks(chunks: BankChunk[]): Bank {
    this.chunks = chunks;
    this.pendingChanges = [];
    this.bank = new Bank(chunks.flatMap(chunk => chunk.items));
    return this.bank;
  }

  private async downloadChanges(): Promise<void> {
    let hasMore = true;
    while (hasMore) {
      const { data: page } = await this.http.get<FeedPage<StudyChange>>('/study-content/changes', {
        params: { cursor: this.cursor },
      });
      if (page.isReset) {
        const storedItems = this.chunks.flatMap(chunk => chunk.items);
        this.pendingChanges = storedItems.map(item => ({ ...item, content: null }));
      }
      this.pendingChanges.push(...page.items);
      this.cursor = page.nextCursor;
      hasMore = page.hasMore;
    }
  }

  private async storeChanges(): Promise<Bank> {
    const { kept, removed, added, supersededItems } = planChunkUpdate(
      this.chunks,
      this.pendingChanges,
    );
    const chunks = [...kept, ...added];
    const manifest: Manifest = { cursor: this.cursor, slots: chunks.map(chunk => chunk.slot) };
    const oldRevisions = supersededItems.flatMap(item =>
      item.kind === 'question' && item.content
        ? [[getRevisionKey(item.content), item.content]]
        : [],
    );
    try {
      for (const { slot, items } of added)
        await this.storage.writeValues({ [getChunkKey(slot)]: items });
      await this.storage.writeInBatches({
        ...Object.fromEntries(oldRevisions),
        [MANIFEST_KEY]: manifest,
      });
    } catch (error) {
      await this.removeChunks(added);
      throw error;
    }
    const bank = this.activateChunks(chunks);
    await this.removeChunks(removed);
    return bank;
  }

  private removeChunks(chunks: BankChunk[]): Promise<void> {
    return this.storage.removeKeys(chunks.map(chunk => getChunkKey(chunk.slot)));
  }
}
