import { createHash } from 'node:crypto';
import { isDeepStrictEqual } from 'node:util';
import { commonRefusals } from '@hoverbook/core/common/refusal';
import { type DependentGroup, selectBlockingGroups } from '@hoverbook/core/editor/dependents';
import type { RecordIdentity } from '@hoverbook/core/editor/records';
import { editorRefusals } from '@hoverbook/core/editor/refusals';
import { Injectable } from '@nestjs/common';
import { DataSource, type EntityManager } from 'typeorm';
import { markContentEdited } from '../content/shipped-content';
import { acquireAdvisoryLock } from '../database/advisory-locks';
import { releaseUploads, replaceUploads } from '../media/replace-uploads';
import { UploadService } from '../media/upload.service';
import { Clock } from '../platform/clock';
import type { RecordStore } from './record-store';

interface RecordTarget<Input> {
  store: RecordStore<Input>;
  id: string;
  expectedVersion?: string;
}

interface RecordWrite<Input> extends RecordTarget<Input> {
  input: Input;
  editorId: string;
}

/** A hash rather than a counter, so that it also covers writes by load-content and imports. */
function computeVersion(storedInput: unknown): string {
  return createHash('sha256').update(JSON.stringify(storedInput)).digest('base64url');
}

function assertVersion(storedInput: unknown, expectedVersion: string | undefined): void {
  if (expectedVersion === undefined || expectedVersion === computeVersion(storedInput)) return;
  throw editorRefusals.staleVersion();
}

async function readInput<Input>(manager: EntityManager, { store, id }: RecordTarget<Input>) {
  const input = await store.findInput(manager, id);
  if (!input) throw commonRefusals.notFound();
  return input;
}

async function readRecord<Input>(manager: EntityManager, target: RecordTarget<Input>) {
  const input = await readInput(manager, target);
  return { ...input, id: target.id, version: computeVersion(input) };
}

function listImageUrls<Input>(store: RecordStore<Input>, input: Input | null): string[] {
  return input && store.listImageUrls ? store.listImageUrls(input) : [];
}

/** Editors' reads and writes of any resource. */
@Injectable()
export class RecordService {
  constructor(
    private readonly dataSource: DataSource,
    private readonly clock: Clock,
    private readonly uploads: UploadService,
  ) {}

  getRecord<Input>(target: RecordTarget<Input>): Promise<Input & RecordIdentity> {
    return readRecord(this.dataSource.manager, target);
  }

  async listDependents<Input>({ store, id }: RecordTarget<Input>): Promise<DependentGroup[]> {
    await readInput(this.dataSource.manager, { store, id });
    const groups = (await store.listDependents?.(this.dataSource.manager, id)) ?? [];
    return groups.filter(group => group.count > 0);
  }

  /** A retry has the same id, so it replaces the first try's record with the editor's latest input. */
  createRecord<Input>(write: RecordWrite<Input>): Promise<Input & RecordIdentity> {
    return this.runWrite(write, async manager => {
      await this.saveInput(manager, write, await write.store.findInput(manager, write.id));
      return readRecord(manager, write);
    });
  }

  /** An input that equals the stored one succeeds at any version, so a retry is not a conflict. */
  updateRecord<Input>(write: RecordWrite<Input>): Promise<Input & RecordIdentity> {
    return this.runWrite(write, async manager => {
      const current = await readInput(manager, write);
      if (!isDeepStrictEqual(current, write.input)) {
        assertVersion(current, write.expectedVersion);
        await this.saveInput(manager, write, current);
      }
      return readRecord(manager, write);
    });
  }

  deleteRecord<Input>(target: RecordTarget<Input>): Promise<void> {
    const { store, id, expectedVersion } = target;
    return this.runWrite(target, async manager => {
      const current = await readInput(manager, target);
      assertVersion(current, expectedVersion);
      const dependents = (await store.listDependents?.(manager, id)) ?? [];
      const blockingGroups = selectBlockingGroups(dependents);
      if (blockingGroups.length > 0) throw editorRefusals.hasDependents(blockingGroups);
      await store.deleteRecord(manager, id, current);
      await releaseUploads(manager, listImageUrls(store, current));
    });
  }

  private async saveInput<Input>(
    manager: EntityManager,
    { store, id, input, editorId }: RecordWrite<Input>,
    current: Input | null,
  ): Promise<void> {
    await replaceUploads(manager, {
      uploaderId: editorId,
      previousUrls: listImageUrls(store, current),
      urls: listImageUrls(store, input),
      nowMs: this.clock.getTimeMs(),
    });
    await store.saveInput(manager, id, input);
  }

  private async runWrite<Input, Result>(
    { store, id }: RecordTarget<Input>,
    applyWrite: (manager: EntityManager) => Promise<Result>,
  ): Promise<Result> {
    const result = await this.dataSource.transaction(async manager => {
      // One lock for all resources: references in arrays and JSON have no foreign key, so a delete
      // must not overlap with a save that refers to the deleted record.
      await acquireAdvisoryLock(manager, 'editor-write');
      // In the same order as load-content takes these two locks.
      await store.lockRecords?.(manager);
      if (store.contentKind) await markContentEdited(manager, store.contentKind, id);
      return applyWrite(manager);
    });
    await this.uploads.removeReleasedFiles();
    return result;
  }
}
